import type { BilingualText } from '../../../../src/common/localized-text.js';
import { formatNumber, formatQuantity } from '../../number-format.js';
import { getHcf, getPrimeFactors } from './integer-math.js';

type UnitFormat = (value: number) => BilingualText;

function createUnitFormat(plural: BilingualText, singular = plural): UnitFormat {
  return (value) => formatQuantity(value, formatNumber(value) === '1' ? singular : plural);
}

export const formatYears = createUnitFormat({ en: 'years', hi: 'वर्ष' }, { en: 'year', hi: 'वर्ष' });
export const formatDays = createUnitFormat({ en: 'days', hi: 'दिन' }, { en: 'day', hi: 'दिन' });
export const formatHours = createUnitFormat({ en: 'hours', hi: 'घंटे' }, { en: 'hour', hi: 'घंटा' });
export const formatMinutes = createUnitFormat(
  { en: 'minutes', hi: 'मिनट' },
  { en: 'minute', hi: 'मिनट' },
);
export const formatSeconds = createUnitFormat(
  { en: 'seconds', hi: 'सेकंड' },
  { en: 'second', hi: 'सेकंड' },
);
export const formatLitres = createUnitFormat(
  { en: 'litres', hi: 'लीटर' },
  { en: 'litre', hi: 'लीटर' },
);
export const formatKilograms = createUnitFormat({ en: 'kg', hi: 'किग्रा' });
export const formatKilometres = createUnitFormat({ en: 'km', hi: 'किमी' });
export const formatMetres = createUnitFormat({ en: 'm', hi: 'मीटर' });
export const formatSpeed = createUnitFormat({ en: 'km/h', hi: 'किमी/घंटा' });

/** Formats a fraction of positive integers in lowest terms: 3/4, or 2 when it is whole. */
export function formatFraction(numerator: number, denominator: number): string {
  const hcf = getHcf(numerator, denominator);
  return denominator === hcf ? `${numerator / hcf}` : `${numerator / hcf}/${denominator / hcf}`;
}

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

/** Formats a list as "4, 6 and 9". */
export function formatList(values: (number | string)[]): BilingualText {
  const head = values.slice(0, -1).join(', ');
  return { en: `${head} and ${values.at(-1)}`, hi: `${head} और ${values.at(-1)}` };
}
