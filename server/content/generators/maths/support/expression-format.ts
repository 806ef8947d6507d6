import type { BilingualText } from '../../../../src/common/localized-text.js';
import { formatNumber } from '../../number-format.js';

type Term = [coefficient: number, symbol: string];

const POWER_SYMBOLS = ['', '', '²', '³'];

/** Formats [[2, 'x'], [−1, 'y'], [0, 'z'], [5, '']] as "2x − y + 5". */
export function formatTerms(...terms: Term[]): string {
  return terms
    .filter(([coefficient]) => coefficient !== 0)
    .map(([coefficient, symbol], index) => {
      const magnitude = Math.abs(coefficient) === 1 && symbol ? '' : Math.abs(coefficient);
      if (index === 0) return `${coefficient < 0 ? '−' : ''}${magnitude}${symbol}`;
      return ` ${coefficient < 0 ? '−' : '+'} ${magnitude}${symbol}`;
    })
    .join('');
}

/** `coefficients` are in descending order of degree, which is at most 3. */
export function formatPolynomial(coefficients: number[], variable = 'x'): string {
  return formatTerms(
    ...coefficients.map((coefficient, index): Term => {
      const degree = coefficients.length - 1 - index;
      return [coefficient, degree === 0 ? '' : variable + POWER_SYMBOLS[degree]];
    }),
  );
}

export function formatSum(...values: number[]): string {
  return formatTerms(...values.map((value): Term => [value, '']));
}

/** Parenthesises a negative value. */
export function formatOperand(value: number): string {
  return value < 0 ? `(${formatNumber(value)})` : formatNumber(value);
}

/** The stem "If `given`, find the value of `target`", for language-neutral expressions. */
export function askValue(given: string | string[], target: string): BilingualText {
  const conditions = [given].flat();
  return {
    en: `If ${conditions.join(' and ')}, find the value of ${target}.`,
    hi: `यदि ${conditions.join(' और ')} है, तो ${target} का मान ज्ञात कीजिए।`,
  };
}
