import { range, sum } from 'es-toolkit';
import { verifyCondition, verifyValue } from '../support/equation-verifiers.test-support.js';
import { isClose } from '../support/option-parsing.test-support.js';
import { verifyKeys } from '../verify-keys.test-support.js';
import generator from './geometry.js';
import { findRoot, toDegrees, toRadians } from './support/numeric-solving.test-support.js';

const getUnitPoint = (degrees) => [Math.cos(toRadians(degrees)), Math.sin(toRadians(degrees))];

function measureAngle([x1, y1]: number[], [x, y]: number[], [x2, y2]: number[]) {
  const turn = Math.abs(toDegrees(Math.atan2(y1 - y, x1 - x) - Math.atan2(y2 - y, x2 - x)));
  return Math.min(turn, 360 - turn);
}

/** Vertex A of the triangle with B at (0, 0) and C at (bc, 0). */
function findApex({ ab, ac, bc }) {
  const x = findRoot((x) => ab ** 2 - x ** 2 - ac ** 2 + (x - bc) ** 2, -100, 100);
  return [x, Math.sqrt(ab ** 2 - x ** 2)];
}

verifyKeys(generator, {
  'exterior-angle': verifyCondition(({ a, b }, exterior) => a + b + (180 - exterior) === 180),
  'right-triangle-side': verifyCondition(({ ab, bc, ac }, side) =>
    isClose(Math.hypot(ab, bc ?? side), ac ?? side),
  ),
  'parallel-lines': verifyValue(({ angle }) => measureAngle(getUnitPoint(angle), [0, 0], [-1, 0])),
  'parallel-segment': verifyCondition(({ ad, db, bc }, de) =>
    isClose(Math.atan2(de, ad), Math.atan2(bc, ad + db)),
  ),
  'polygon-diagonals': verifyValue(({ interior, excess }) => {
    const sideCount = range(3, 100).find((count) =>
      isClose(((count - 2) * 180) / count, interior ?? excess + 360 / count),
    )!;
    return sum(range(sideCount)) - sideCount;
  }),
  'incentre-angle': verifyCondition(({ angle }, a) => 180 - (180 - a) / 2 === angle),
  'angle-bisector': verifyCondition((sides, bd) => {
    const apex = findApex(sides);
    return isClose(measureAngle([0, 0], apex, [bd, 0]), measureAngle([bd, 0], apex, [sides.bc, 0]));
  }),
  'median-length': verifyValue((sides) => {
    const [x, y] = findApex(sides);
    return Math.hypot(x - (x + sides.bc) / 3, y - y / 3);
  }),
  'trapezium-diagonals': verifyValue(({ lowerArea, upperArea }) => {
    // With AB = 1, △AOB has height 2 × lowerArea and the similar △COD has DC times that height.
    const dc = findRoot((dc) => (dc * dc * 2 * lowerArea) / 2 - upperArea, 0, 1);
    return ((1 + dc) / 2) * 2 * lowerArea * (1 + dc);
  }),
  'central-angle': verifyValue(({ central }) =>
    measureAngle(getUnitPoint(0), getUnitPoint(230), getUnitPoint(central)),
  ),
  'chord-length': verifyCondition(({ radius, distance }, chord) =>
    isClose(Math.hypot(chord / 2, distance), radius),
  ),
  'tangent-secant': verifyCondition(({ pa, tangent }, chord) =>
    isClose(Math.hypot(tangent, chord / 2), pa + chord / 2),
  ),
  'cyclic-diameter': verifyCondition(({ angle }, inscribed) =>
    isClose(measureAngle([-1, 0], getUnitPoint(179), getUnitPoint(2 * inscribed)), angle),
  ),
  'transverse-tangent': verifyCondition(({ large, distance, tangent }, small) =>
    isClose(Math.hypot(tangent, large + small), distance),
  ),
  'produced-cyclic-sides': verifyCondition(({ p, q }, a) => {
    // ∠BCP and ∠DCQ equal ∠BAD, so ∠ABC and ∠ADC are exterior angles of △BCP and △DCQ.
    return sum([a, a + p, 180 - a, a + q]) === 360;
  }),
});
