import type { BilingualText } from '../../../../src/common/localized-text.js';
import { formatPercent } from '../../number-format.js';
import { getPrimeFactors, reduceRatio } from '../../support/integer-math.js';

export function formatSuperscript(exponent: number): string {
  return String(exponent).replace(/\d/g, (digit) => '⁰¹²³⁴⁵⁶⁷⁸⁹'[Number(digit)]);
}

/** Formats 7 and 23 as 7²³, and omits an `exponent` of 1. */
export function formatPower(base: number, exponent: number): string {
  return exponent === 1 ? String(base) : `${base}${formatSuperscript(exponent)}`;
}

/** Formats 360 as 2³ × 3² × 5. */
export function formatFactorisation(value: number): string {
  return getPrimeFactors(value)
    .map(([prime, exponent]) => formatPower(prime, exponent))
    .join(' × ');
}

/** Formats integer `terms` in lowest terms: 2 : 3 : 5 */
export function formatRatio(terms: number[]): string {
  return reduceRatio(terms).join(' : ');
}

export function formatChange(percent: number): BilingualText {
  const text = formatPercent(Math.abs(percent));
  return percent > 0
    ? { en: `${text} increase`, hi: `${text} की वृद्धि` }
    : { en: `${text} decrease`, hi: `${text} की कमी` };
}

export function formatProfit(percent: number): BilingualText {
  const text = formatPercent(Math.abs(percent));
  return percent > 0
    ? { en: `${text} profit`, hi: `${text} लाभ` }
    : { en: `${text} loss`, hi: `${text} हानि` };
}
