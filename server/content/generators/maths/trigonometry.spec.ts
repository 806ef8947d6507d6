import { range, sumBy } from 'es-toolkit';
import { verifyCondition, verifyValue } from '../support/equation-verifiers.test-support.js';
import { isClose, parseNumbers } from '../support/option-parsing.test-support.js';
import { verifyKeys } from '../verify-keys.test-support.js';
import { findRoot, toDegrees, toRadians } from './support/numeric-solving.test-support.js';
import generator from './trigonometry.js';

const { sin, cos, tan } = Math;
const RATIOS = {
  sin,
  cos,
  tan,
  cot: (x) => 1 / tan(x),
  sec: (x) => 1 / cos(x),
  cosec: (x) => 1 / sin(x),
};

const findAcuteRoot = (evaluate) => findRoot(evaluate, 1e-6, Math.PI / 2 - 1e-6);

function parseSurd(optionText) {
  const [coefficient, radicand = 1] = parseNumbers(optionText);
  return coefficient * Math.sqrt(radicand);
}

verifyKeys(generator, {
  'ratio-conversion': verifyValue(({ given, value, target }) =>
    RATIOS[target](findAcuteRoot((x) => RATIOS[given](x) - value[0] / value[1])),
  ),
  'standard-values': verifyValue(({ terms }) =>
    sumBy(terms, ([weight, name, degrees]: any) => weight * RATIOS[name](toRadians(degrees)) ** 2),
  ),
  'complementary-angles': verifyCondition(
    ({ first, second, multiple, offset }, angle) =>
      multiple * angle < 90 &&
      isClose(
        RATIOS[first](toRadians(multiple * angle)),
        RATIOS[second](toRadians(angle - offset)),
      ),
  ),
  'homogeneous-quotient': verifyValue(({ tangent, a, b, c, d }) => {
    const x = Math.atan(tangent);
    return (a * sin(x) - b * cos(x)) / (c * sin(x) + d * cos(x));
  }),
  'conjugate-identity': verifyValue(({ major, minor, target, k }) =>
    RATIOS[target](findAcuteRoot((x) => RATIOS[major](x) + RATIOS[minor](x) - k)),
  ),
  'squared-equation': verifyValue(
    ({ a, b, c }) => tan(findAcuteRoot((x) => a * sin(x) ** 2 + b * cos(x) ** 2 - c)) ** 2,
  ),
  'sum-to-product': verifyValue(({ sign, value }) => {
    const x = findRoot((x) => sin(x) + sign * cos(x) - value, Math.PI / 4, Math.PI / 2);
    return tan(x) + 1 / tan(x);
  }),
  'minimum-value': verifyCondition(({ a, b }, value) => {
    const samples = range(1, 1570).map(
      (index) => a / cos(index / 1000) ** 2 + b / sin(index / 1000) ** 2,
    );
    return isClose(Math.min(...samples), value, 0.01);
  }),
  'linear-combination': verifyValue(({ a, b, c }) => {
    const peak = Math.atan2(a, b);
    const x = findRoot((x) => a * sin(x) + b * cos(x) - c, peak - Math.PI, peak);
    return a * cos(x) - b * sin(x);
  }),
  'sixth-powers': verifyValue(({ fourthPowerSum }) => {
    const x = findRoot((x) => sin(x) ** 4 + cos(x) ** 4 - fourthPowerSum - 1e-12, 0, Math.PI / 4);
    return sin(x) ** 6 + cos(x) ** 6;
  }),
  'ladder-foot': verifyCondition(({ length, distance }, value) =>
    isClose(toDegrees(Math.acos((distance ?? value) / (length ?? value))), 60),
  ),
  'single-elevation': ({ distance, angle }, optionText) =>
    isClose(toDegrees(Math.atan2(parseSurd(optionText), distance)), angle),
  'two-elevations': ({ distance, isOpposite }, optionText) => {
    const [far, near] = [30, 60].map((angle) => parseSurd(optionText) / tan(toRadians(angle)));
    return isClose(isOpposite ? far + near : far - near, distance);
  },
  'cloud-reflection': verifyCondition(({ height }, cloudHeight) => {
    const distance = (cloudHeight - height) / tan(toRadians(30));
    return isClose(toDegrees(Math.atan2(cloudHeight + height, distance)), 60);
  }),
});
