import type { BilingualText } from '../../src/common/localized-text.js';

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

export function formatQuantity(value: number, unit: BilingualText): BilingualText {
  return { en: `${formatNumber(value)} ${unit.en}`, hi: `${formatNumber(value)} ${unit.hi}` };
}

/** True when `value` has at most `decimalCount` decimals, allowing for floating-point error. */
export function isExact(value: number, decimalCount = 0): boolean {
  const scaled = value * 10 ** decimalCount;
  return Math.abs(scaled - Math.round(scaled)) < 1e-6;
}
