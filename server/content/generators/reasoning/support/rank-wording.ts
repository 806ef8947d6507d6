import type { BilingualText } from '../../../../src/common/localized-text.js';
import { formatOrdinal, joinTexts } from '../../support/bilingual-text.js';

export const LEFT: BilingualText = { en: 'the left end', hi: 'बाएँ छोर' };
export const RIGHT: BilingualText = { en: 'the right end', hi: 'दाएँ छोर' };
export const TOP: BilingualText = { en: 'the top', hi: 'ऊपर' };
export const BOTTOM: BilingualText = { en: 'the bottom', hi: 'नीचे' };
export const TOTAL: BilingualText = { en: 'Total', hi: 'कुल संख्या' };
export const ROW_INTRODUCTION: BilingualText = {
  en: 'Some students stand in a row facing north.',
  hi: 'कुछ विद्यार्थी एक पंक्ति में उत्तर की ओर मुख करके खड़े हैं।',
};
export const TOTAL_QUESTION: BilingualText = {
  en: 'How many students are there in the row?',
  hi: 'पंक्ति में कुल कितने विद्यार्थी हैं?',
};

/** "12th", "12वाँ". All ranks in options are above 6, so each has a numeral. */
export function formatPosition(rank: number): BilingualText {
  const { en, hi } = formatOrdinal(rank);
  return { en, hi: hi.replace('वें', 'वाँ') };
}

export function introduceRow(total: number): BilingualText {
  return {
    en: `${total} students stand in a row facing north.`,
    hi: `${total} विद्यार्थी एक पंक्ति में उत्तर की ओर मुख करके खड़े हैं।`,
  };
}

export function stateRank(person: BilingualText, rank: number, end: BilingualText): BilingualText {
  const { en, hi } = formatOrdinal(rank);
  return {
    en: `${person.en} is ${en} from ${end.en}.`,
    hi: `${person.hi} ${end.hi} से ${hi} स्थान पर है।`,
  };
}

export function labelRank(person: BilingualText, end: BilingualText): BilingualText {
  return { en: `${person.en}’s position from ${end.en}`, hi: `${end.hi} से ${person.hi} का स्थान` };
}

export function askForRank(person: BilingualText, end: BilingualText): BilingualText {
  const { en, hi } = labelRank(person, end);
  return { en: `What is ${en}?`, hi: `${hi} कौन-सा है?` };
}

export function formatStep(label: BilingualText, expression: string, value: number): BilingualText {
  return joinTexts([label, expression, String(value)], ' = ');
}

export function stateGap(
  first: BilingualText,
  second: BilingualText,
  count: number,
): BilingualText {
  return {
    en: `There are ${count} students between ${first.en} and ${second.en}.`,
    hi: `${first.hi} और ${second.hi} के बीच ${count} विद्यार्थी हैं।`,
  };
}

export function stateInterchange(person: BilingualText, rank: number): BilingualText {
  const { en, hi } = stateRank(person, rank, LEFT);
  return { en: `After they swap places, ${en}`, hi: `आपस में स्थान बदलने के बाद ${hi}` };
}
