/** Bisection; `evaluate` must change sign between `lower` and `upper`. */
export function findRoot(evaluate: (x: number) => number, lower: number, upper: number): number {
  const lowerSign = Math.sign(evaluate(lower));
  if (lowerSign === Math.sign(evaluate(upper))) {
    throw new Error(`No sign change between lower=${lower} and upper=${upper}`);
  }
  let [left, right] = [lower, upper];
  for (let iteration = 0; iteration < 80; iteration++) {
    const middle = (left + right) / 2;
    if (Math.sign(evaluate(middle)) === lowerSign) left = middle;
    else right = middle;
  }
  return left;
}

/** Simpson's rule, which is exact for a polynomial of degree at most 3. */
export function computeIntegral(
  evaluate: (x: number) => number,
  lower: number,
  upper: number,
): number {
  const weightedSum = evaluate(lower) + 4 * evaluate((lower + upper) / 2) + evaluate(upper);
  return ((upper - lower) * weightedSum) / 6;
}

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number): number => (radians * 180) / Math.PI;
