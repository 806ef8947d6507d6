const PAIR_BASES = [
  () => 0,
  (n) => n * n,
  (n) => 2 * n * n,
  (n) => 3 * n * n,
  (n) => n * n * n,
  (n) => n * n * (n + 1),
  (n) => n * n * (n - 1),
];
const TRIAD_BASES = [
  () => 0,
  (a, b) => a * b,
  (a, b) => 2 * a * b,
  (a) => a * a,
  (_, b) => b * b,
  (a, b) => a * a + b * b,
  (a, b) => (a + b) * (a + b),
];

/** Subtracts each base function and solves for the remaining linear coefficients. */
export function haveSameNumberRule(tuples) {
  if (tuples[0].length === 2) {
    return PAIR_BASES.some((getBase) => {
      const points = tuples.map(([n, value]) => [n, value - getBase(n)]);
      const slope = (points[1][1] - points[0][1]) / (points[1][0] - points[0][0]);
      const intercept = points[0][1] - slope * points[0][0];
      const isSimple = Number.isInteger(slope) && Math.abs(slope) <= 9 && Math.abs(intercept) <= 9;
      return isSimple && points.every(([x, y]) => y === slope * x + intercept);
    });
  }
  return TRIAD_BASES.some((getBase) =>
    [0, 1, 2, 3, 4, 5].some((factorA) => {
      const factorsB = tuples.map(([a, b, value]) => (value - getBase(a, b) - factorA * a) / b);
      return new Set(factorsB).size === 1 && [0, 1, 2, 3, 4, 5].includes(factorsB[0]);
    }),
  );
}
