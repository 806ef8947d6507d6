import Fraction from 'fraction.js';

/** Returns `part` ÷ `total` × 100 rounded to 2 decimals, or 0 when `total` is 0. */
export function computePercent(part: number, total: number): number {
  return total === 0 ? 0 : new Fraction(part * 100, total).round(2).valueOf();
}
