import Fraction from 'fraction.js';
import type { BilingualText, Language } from '../../../../src/common/localized-text.js';
import { formatNumber, isExact } from '../../number-format.js';

type TemplateValue = number | string | BilingualText;

const TRANSLATION_PATTERN = /\[([^[\]|]*)\|([^[\]|]*)\]/g;

/** Never rounds: a value with more than 2 decimals becomes a mixed number, such as 33 1/3. */
function formatExact(value: number): string {
  if (isExact(value, 2)) return formatNumber(value);
  return new Fraction(value).simplify(1e-9).toFraction(true).replace('-', '−');
}

function interpolateValues(
  language: Language,
  strings: TemplateStringsArray,
  values: TemplateValue[],
): string {
  const texts = values.map((value) => {
    if (typeof value === 'number') return formatExact(value);
    return typeof value === 'string' ? value : value[language];
  });
  return String.raw({ raw: strings }, ...texts);
}

/** Template tag that formats numbers and selects the English text of bilingual values. */
export function formatEn(strings: TemplateStringsArray, ...values: TemplateValue[]): string {
  return interpolateValues('en', strings, values);
}

/** Template tag that formats numbers and selects the Hindi text of bilingual values. */
export function formatHi(strings: TemplateStringsArray, ...values: TemplateValue[]): string {
  return interpolateValues('hi', strings, values);
}

/**
 * Template tag for a solution with one step per line. `[English|हिंदी]` marks translated text; all
 * other text is shared, so each formula is written once. Indentation is removed.
 */
export function formatSteps(
  strings: TemplateStringsArray,
  ...values: TemplateValue[]
): BilingualText {
  const renderLanguage = (language: Language): string =>
    interpolateValues(language, strings, values)
      .replace(TRANSLATION_PATTERN, language === 'en' ? '$1' : '$2')
      .replace(/^ +/gm, '')
      .trim();
  return { en: renderLanguage('en'), hi: renderLanguage('hi') };
}
