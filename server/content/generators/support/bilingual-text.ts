import type { BilingualText } from '../../../src/common/localized-text.js';
import { toBilingualText } from '../generate-chapter.js';
import type { OptionText } from '../problem-type.js';

const CARDINALS = {
  en: ['none', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight'],
  hi: ['कोई नहीं', 'एक', 'दो', 'तीन', 'चार', 'पाँच', 'छह', 'सात', 'आठ'],
};
const SMALL_ORDINALS = {
  en: ['first', 'second', 'third', 'fourth', 'fifth', 'sixth'],
  hi: ['पहले', 'दूसरे', 'तीसरे', 'चौथे', 'पाँचवें', 'छठे'],
};
const ORDINAL_SUFFIXES: Record<string, string> = { one: 'st', two: 'nd', few: 'rd', other: 'th' };
const ordinalRules = new Intl.PluralRules('en', { type: 'ordinal' });

export function joinTexts(parts: OptionText[], separator: string): BilingualText {
  const texts = parts.map(toBilingualText);
  return {
    en: texts.map((text) => text.en).join(separator),
    hi: texts.map((text) => text.hi).join(separator),
  };
}

export function joinLines(...lines: OptionText[]): BilingualText {
  return joinTexts(lines, '\n');
}

/** "A, B and C" */
export function joinList(values: (OptionText | number)[]): BilingualText {
  const items = values.map((value) => (typeof value === 'number' ? String(value) : value));
  const last = toBilingualText(items[items.length - 1]);
  if (items.length === 1) return last;
  const leading = joinTexts(items.slice(0, -1), ', ');
  return { en: `${leading.en} and ${last.en}`, hi: `${leading.hi} और ${last.hi}` };
}

/** Template tag that substitutes each bilingual value in the matching language. */
export function composeText(
  literals: TemplateStringsArray,
  ...values: (OptionText | number)[]
): BilingualText {
  const parts = literals.flatMap((literal, index) => {
    const value = values[index] ?? '';
    return [literal, typeof value === 'number' ? String(value) : value];
  });
  return joinTexts(parts, '');
}

export function capitalizeText({ en, hi }: BilingualText): BilingualText {
  return { en: en[0].toUpperCase() + en.slice(1), hi };
}

/** The number word for a `count` from 0 to 8. */
export function formatCardinal(count: number): BilingualText {
  return { en: CARDINALS.en[count], hi: CARDINALS.hi[count] };
}

/** The Hindi form is masculine oblique, as in "12वें स्थान पर". */
export function formatOrdinal(rank: number): BilingualText {
  if (rank <= SMALL_ORDINALS.en.length) {
    return { en: SMALL_ORDINALS.en[rank - 1], hi: SMALL_ORDINALS.hi[rank - 1] };
  }
  return { en: `${rank}${ORDINAL_SUFFIXES[ordinalRules.select(rank)]}`, hi: `${rank}वें` };
}

export function stateAnswer(answer: OptionText | number): BilingualText {
  return composeText`${{ en: 'Answer', hi: 'अतः सही उत्तर' }}: ${answer}`;
}

export function appendFullStop({ en, hi }: BilingualText): BilingualText {
  return { en: `${en}.`, hi: `${hi}।` };
}
