import { range, sum } from 'es-toolkit';
import { verifyCondition, verifyValue } from '../support/equation-verifiers.test-support.js';
import { isClose } from '../support/option-parsing.test-support.js';
import { verifyKeys } from '../verify-keys.test-support.js';
import generator from './mensuration.js';
import { findRoot, computeIntegral } from './support/numeric-solving.test-support.js';

const PI = 22 / 7;

const getRevolvedVolume = (getRadius, height) =>
  computeIntegral((z) => PI * getRadius(z) ** 2, 0, height);
const getConeArea = (radius, height) =>
  computeIntegral((r) => 2 * PI * r * Math.hypot(1, height / radius), 0, radius);
const getProjection = (side, height) => Math.sqrt(side ** 2 - height ** 2);

verifyKeys(generator, {
  'rectangle-area': verifyCondition(({ perimeter, length }, area) =>
    isClose(2 * length + (2 * area) / length, perimeter),
  ),
  'circle-circumference': verifyCondition(({ given, isDiameter }, distance) =>
    isClose(distance / PI, isDiameter ? given : 2 * given),
  ),
  'rhombus-area': verifyCondition(({ perimeter, diagonal }, area) =>
    isClose(2 * Math.hypot(diagonal, (2 * area) / diagonal), perimeter),
  ),
  'path-cost': verifyValue(
    ({ length, breadth, width, rate }) => rate * width * (2 * length + 2 * breadth + 4 * width),
  ),
  'triangle-altitude': verifyCondition(({ sides: [a, b, c] }, height) =>
    isClose(getProjection(a, height) + getProjection(b, height), c),
  ),
  'volume-change': verifyCondition(({ increase, decrease }, percent) =>
    isClose(
      getRevolvedVolume(() => 100 + increase, 100 - decrease) / getRevolvedVolume(() => 100, 100),
      1 + percent / 100,
    ),
  ),
  'trapezium-from-sides': verifyCondition(({ top, bottom, firstLeg, secondLeg }, area) => {
    const height = (2 * area) / (top + bottom);
    return isClose(
      top + getProjection(firstLeg, height) + getProjection(secondLeg, height),
      bottom,
    );
  }),
  'cuboid-volume': verifyValue(({ l, b, h }) => sum(range(h).flatMap(() => range(b).map(() => l)))),
  'cube-surface': verifyCondition(({ volume }, area) => isClose((area / 6) ** 1.5, volume)),
  'cylinder-volume': verifyCondition(({ curvedArea, height }, volume) =>
    isClose(2 * Math.sqrt(volume * PI * height), curvedArea),
  ),
  'cone-surface': verifyValue(
    ({ radius, height, isTotal }) =>
      getConeArea(radius, height) + (isTotal ? getConeArea(radius, 0) : 0),
  ),
  'recast-sphere': verifyValue(
    ({ sphereRadius, diameter, height }) =>
      (2 * getRevolvedVolume((z) => getProjection(sphereRadius, z), sphereRadius)) /
      getRevolvedVolume((z) => (z * diameter) / 2 / height, height),
  ),
  'pyramid-surface': verifyValue(
    ({ side, height }) => side ** 2 * (1 + 1 / Math.cos(Math.atan2(height, side / 2))),
  ),
  'frustum-volume': verifyValue(({ small, large, slant }) => {
    const height = findRoot((z) => Math.hypot(z, large - small) - slant, 0, slant);
    return getRevolvedVolume((z) => small + ((large - small) * z) / height, height);
  }),
  'pipe-flow': verifyCondition(({ pipeDiameter, speed, tankDiameter, depth }, minutes) =>
    isClose(
      getRevolvedVolume(() => pipeDiameter / 200, (speed * 1000 * minutes) / 60),
      getRevolvedVolume(() => tankDiameter / 2, depth),
    ),
  ),
  'composite-solid': verifyValue(
    ({ radius, cylinderHeight, totalHeight }) =>
      2 * PI * radius * (radius + cylinderHeight) +
      getConeArea(radius, totalHeight - radius - cylinderHeight),
  ),
});
