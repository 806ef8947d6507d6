import { uniq } from 'es-toolkit';
import { LANGUAGES } from '../common/localized-text.js';
import type { QuestionPrompt } from './question-content.js';

/** The length is bounded because PostgreSQL rejects a lexeme of 2 KB. */
const TERM_PATTERN = /[\p{L}\p{M}\p{N}]{1,60}/gu;

/**
 * Splits text into terms here, because PostgreSQL's parser depends on the database's locale and
 * can break a Hindi word at a vowel sign. Spelling variants are folded: the nukta and zero-width
 * joiners are removed, and chandrabindu becomes anusvara.
 */
function splitIntoTerms(text: string): string[] {
  const folded = text
    .normalize('NFC')
    .toLowerCase()
    .replace(/\u093c|\u200c|\u200d/g, '')
    .replaceAll('\u0901', '\u0902');
  return uniq(folded.match(TERM_PATTERN) ?? []);
}

/** Returns a `tsvector` literal of the stem, options and passage in both languages. */
export function createSearchTerms({ stem, options, stimulus }: QuestionPrompt): string {
  const texts = [stem, ...options, stimulus?.passage];
  return splitIntoTerms(
    texts.flatMap((text) => LANGUAGES.map((language) => text?.[language])).join(' '),
  ).join(' ');
}

/** Returns a `tsquery` literal that requires every term, the last one as a prefix. */
export function createSearchQuery(searchText: string): string | undefined {
  const terms = splitIntoTerms(searchText);
  return terms.length > 0 ? `${terms.join(' & ')}:*` : undefined;
}
