import type { IssueCode } from '../import-issues.js';
import { OPTION_FIELDS, TEXT_FIELDS, type Cells, type Column } from './columns.js';

/** A cell that starts with this is taken as typed: it is not checked for damage. */
export const LITERAL_PREFIX = "' ";

const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';
/** How a spreadsheet writes `1/3` or `1/30` to CSV once it has read it as a date. */
const SHORT_DATE_PATTERN = new RegExp(`^(\\d{1,2}-${MONTH}|${MONTH}-\\d{1,2})$`, 'i');
const FULL_DATE_PATTERN = new RegExp(
  `^(\\d{1,2}[/-](\\d{1,2}|${MONTH})[/-]\\d{2,4}|\\d{4}-\\d\\d-\\d\\d)([ T]00:00(:00)?)?$`,
  'i',
);
const NUMBER_PATTERN = /^[-−]?[\d. ]+(\/\d+)?$/;
/** A spreadsheet writes a number of 12 or more digits in this form. */
const SCIENTIFIC_PATTERN = /^-?\d(\.\d+)?E\+(1[1-9]|[2-9]\d)$/;
const FORMULA_ERROR_PATTERN = /^(#(NAME\?|VALUE!|REF!|DIV\/0!|NUM!|NULL!|N\/A)|Err:5\d\d|#{4,})$/;
/** Replacement characters, and UTF-8 Devanagari or punctuation that was read as Windows-1252. */
const ENCODING_DAMAGE_PATTERN = /\?{3}|\uFFFD|à[¤¥]|â€|Â[²³°½]|Ã[—·]/;
const DEVANAGARI_PATTERN = /\p{Script=Devanagari}/u;
const FLATTENED_POWER_PATTERN = /\b\d* ?(cm|km|mm)[23]\b|\d ?m[23]\b|\b\d*[xy][23] ?[-+−=]/;

/** Frequent Hindi words as the keys that type them in Kruti Dev and DevLys. */
const LEGACY_WORDS = new Set(
  'gS gSa gksrk gksrh gksxk Fkk Fkh ds dk dh dks esa ls ij vkSj D;k dkSu fdl fdls fdruk fdrus dgk¡ dc ugha ;g ;fn ,d fy, lgh uke esjk Hkkjr fuEu mÙkj'.split(
    ' ',
  ),
);
/** In those fonts, common letters are capitals or semicolons, which English has in no word's middle. */
const LEGACY_SPELLING_PATTERN =
  /\b(?!iP|iO|[mtr]RNA|kWh|kPa)[a-z]+[A-Z;][a-zA-Z]*[a-z]|[a-z]kk|[A-Z]k[a-z]{2}k/;

const OPTION_COLUMN_SETS = ['', '_en', '_hi'].map((suffix) =>
  OPTION_FIELDS.map((field) => (field + suffix) as Column),
);

/** Returns the kind of damage that the text of `column` shows, given the other cells of its row. */
export function findTextDamage(column: Column, cells: Cells): IssueCode | undefined {
  const text = cells[column];
  if (!text) return undefined;
  if (ENCODING_DAMAGE_PATTERN.test(text)) return 'damaged_text';
  if (FORMULA_ERROR_PATTERN.test(text)) return 'formula_error';
  if (SCIENTIFIC_PATTERN.test(text)) return 'rounded_number';
  if (isConvertedFraction(text, column, cells)) return 'date_cell';

  const isText = TEXT_FIELDS.some((field) => column.startsWith(field));
  if (!isText || DEVANAGARI_PATTERN.test(text)) return undefined;
  // A Hindi cell that repeats the English one is a formula, a code or an English term.
  const isHindi = column.endsWith('_hi') && text !== cells[column.replace(/hi$/, 'en') as Column];
  if (isHindi && /^[?\s]{2,}$/.test(text)) return 'damaged_text';
  return isLegacyFont(text, isHindi) ? 'legacy_font' : undefined;
}

/** True for text such as `25 cm2`, which usually had a superscript before it was saved as CSV. */
export function hasFlattenedPower(text: string): boolean {
  return FLATTENED_POWER_PATTERN.test(text);
}

function isConvertedFraction(text: string, column: Column, cells: Cells): boolean {
  const optionColumns = OPTION_COLUMN_SETS.find((columns) => columns.includes(column));
  if (!optionColumns) return false;
  if (SHORT_DATE_PATTERN.test(text)) return true;
  return (
    FULL_DATE_PATTERN.test(text) &&
    optionColumns.some((sibling) => NUMBER_PATTERN.test(cells[sibling] ?? ''))
  );
}

function isLegacyFont(text: string, isHindi: boolean): boolean {
  const words = new Set(text.split(/[\s\\]+/).filter((word) => LEGACY_WORDS.has(word)));
  if (words.size >= 2) return true;
  return isHindi && (words.size === 1 || LEGACY_SPELLING_PATTERN.test(text));
}
