import Fraction from 'fraction.js';

const indianNumberFormat = new Intl.NumberFormat('en-IN', { maximumFractionDigits: 2 });

/** Indian digit grouping, at most 2 decimals and a true minus sign: −1,25,000.5 */
export function formatNumber(value: number): string {
  return indianNumberFormat.format(value === 0 ? 0 : value).replace('-', '−');
}

export function formatRupees(value: number): string {
  return `₹${formatNumber(value)}`;
}

export function formatPercent(value: number): string {
  return `${formatNumber(value)}%`;
}

export function formatDegrees(value: number): string {
  return `${formatNumber(value)}°`;
}

/** Formats a fraction of integers in lowest terms: 3/4, or 2 when it is whole. */
export function formatFraction(numerator: number, denominator: number): string {
  return new Fraction(numerator, denominator).toFraction().replace('-', '−');
}

/** "+3" or "−3" */
export function formatSigned(value: number): string {
  return value < 0 ? `−${-value}` : `+${value}`;
}

/** " + 3" or " − 3" to append to an expression; empty for 0. */
export function formatAddend(value: number): string {
  if (value === 0) return '';
  return value < 0 ? ` − ${-value}` : ` + ${value}`;
}

/** True when `value` has at most `decimalCount` decimals, allowing for floating-point error. */
export function isExact(value: number, decimalCount = 0): boolean {
  const scaled = value * 10 ** decimalCount;
  return Math.abs(scaled - Math.round(scaled)) < 1e-6;
}
