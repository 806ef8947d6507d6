/** Parsers that recover numeric values from the English text of an option. */

/** Matches "1,25,000.5", "−3", "3/4" and the mixed number "2 1/3". */
const NUMBER_PATTERN = /([−-])?₹?(?:(?:(\d+) )?(\d+)\/(\d+)|(\d+(?:,\d{2,3})*(?:\.\d+)?))/g;

/** Returns every number in `text`, ignoring currency signs, percent signs and units. */
export function parseNumbers(text: string): number[] {
  return [...text.matchAll(NUMBER_PATTERN)].map(
    ([, sign, whole, numerator, denominator, decimal]) => {
      const magnitude = decimal
        ? Number(decimal.replaceAll(',', ''))
        : Number(whole ?? 0) + Number(numerator) / Number(denominator);
      return sign ? -magnitude : magnitude;
    },
  );
}

/** Parses text that holds exactly one number: "₹1,250", "12.5%", "3/4", "2 1/3 days". */
export function parseNumber(text: string): number {
  const numbers = parseNumbers(text);
  if (numbers.length !== 1) {
    throw new Error(`Expected 1 number in "${text}", found ${numbers.length}`);
  }
  return numbers[0];
}

/** Parses "3 : 4" or "2 : 3 : 5" into its terms. */
export function parseRatio(text: string): number[] {
  return text.split(':').map(parseNumber);
}

/** Parses "4% loss" or "4% decrease" as −4, and "4% profit" or "4% increase" as 4. */
export function parseSignedChange(text: string): number {
  return /loss|decrease/.test(text) ? -parseNumber(text) : parseNumber(text);
}

/** Equality with an absolute `tolerance` for floating-point error. */
export function isClose(actual: number, expected: number, tolerance = 1e-6): boolean {
  return Math.abs(actual - expected) < tolerance;
}

/** True when the ratio in `text` is proportional to `values`. */
export function matchesRatio(text: string, values: number[]): boolean {
  const terms = parseRatio(text);
  return (
    terms.length === values.length &&
    terms.every((term, index) => isClose(term / terms[0], values[index] / values[0]))
  );
}
