import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import { MAX_LISTED_ISSUE_COUNT } from './import-limits.js';

/** Every stable issue code, with the text that the command prints. The app translates the code. */
export const ISSUE_MESSAGES = {
  file_too_large: 'The file exceeds 50 MB (a workbook counts at its unpacked size). Split it.',
  too_many_rows: 'The file has more than 20,000 question rows. Split it.',
  not_utf8: 'The text is not UTF-8. Save the file as "CSV UTF-8" or as XLSX.',
  unsupported_format:
    'The file is damaged, password-protected, or not CSV or XLSX. Save it again as XLSX.',
  malformed_csv: 'A quotation mark is unmatched. Quote the whole cell and double its inner quotes.',
  header_not_found: 'No row names the question, option and answer columns. Use the template.',
  no_rows: 'There are no questions below the header.',
  missing_column: 'A required column is absent. Add it, or copy its name from the template.',
  duplicate_column: 'Two columns have the same meaning. Remove or rename one.',
  extra_cells: 'The row has more cells than the header. Quote each cell that has a delimiter.',
  extra_option: 'A question has exactly four options. Remove the fifth.',
  missing_question: 'The question text is empty.',
  missing_option: 'The option is empty. A question needs four options in each of its languages.',
  missing_text: 'The text is empty. The question cannot be published without it.',
  duplicate_option: 'The option repeats an earlier one. The question cannot be published.',
  missing_key: 'The answer is empty. Enter A, B, C or D.',
  numeric_key: 'A number can count from 0, count from 1 or be the answer. Enter A, B, C or D.',
  invalid_key: 'The answer is not a single option. Enter A, B, C or D.',
  date_cell:
    'The spreadsheet stored a date or time, probably for a fraction or ratio. Format the column as Text and retype it.',
  rounded_number: 'The spreadsheet rounded a long number. Format the column as Text and retype it.',
  formula_error: 'The cell holds a formula error. Format the column as Text and retype it.',
  legacy_font: 'The text is in a legacy Hindi font such as Kruti Dev. Convert it to Unicode.',
  damaged_text:
    'Characters were lost in a save that was not Unicode. Save the original as "CSV UTF-8" or as XLSX.',
  lost_superscript: 'A superscript or subscript is lost as plain text. Type it as x², H₂O or x^y.',
  text_too_long: 'The text exceeds the length limit of its column.',
  invalid_table: 'Write one table row per line, with | between equally many cells.',
  invalid_figure: 'The figure must be an SVG with a viewBox and only plain shapes in currentColor.',
  invalid_language: 'The language must be hi, en or both.',
  invalid_level: 'The level must be easy, medium, hard or advanced.',
  missing_level: 'There is no level. Fill the cell or choose a default level.',
  missing_chapter: 'There is no chapter. Fill the cell or choose a default chapter.',
  unknown_chapter: 'No chapter has this name. Create it or correct the name.',
  ambiguous_chapter: 'Several chapters have this name. Add a subject column.',
  unknown_topic: 'The chapter has no topic with this name. Create it or correct the name.',
  duplicate_external_id: 'An earlier row has the same external id.',
  conflicting_row: 'An earlier row has the same question and options with another answer.',
  duplicate_row: 'An earlier row has the same question and options, so this row is skipped.',
  group_mismatch: 'The passage, table or figure differs from that of the first row of the group.',
  group_incomplete: 'Changing the material of a group requires all of its questions in the file.',
  would_lose_text: 'The stored question has text for a column that the file lacks. Add the column.',
  published_incomplete: 'The row would make a published question incomplete.',
  stored_version_kept:
    'The question is already stored with other values, which are kept. To change it, import its exported row.',
  status_ignored: 'An import never changes a status, and new questions are drafts.',
  row_skipped: 'The row has neither a question nor an answer, so it is skipped.',
  sheet_skipped: 'The sheet is hidden or has no question header, so it is skipped.',
} as const;
export type IssueCode = keyof typeof ISSUE_MESSAGES;

const MAX_VALUE_LENGTH = 80;

export const importIssueSchema = z
  .object({
    code: z.enum(Object.keys(ISSUE_MESSAGES) as IssueCode[]).meta({ id: 'ImportIssueCode' }),
    sheet: z.string().optional().describe('Present for a workbook with several sheets.'),
    row: z.int().optional().describe('As a spreadsheet numbers it; absent for the whole file.'),
    column: z.string().optional().describe("The file's header text, or else the template's."),
    value: z.string().optional().describe('The start of the cell text.'),
  })
  .meta({ id: 'ImportIssue' });
export type ImportIssue = z.infer<typeof importIssueSchema>;

/** A defect that prevents reading any row of the file. */
export class UnreadableFileError extends Error {
  constructor(readonly issue: ImportIssue) {
    super(ISSUE_MESSAGES[issue.code]);
  }
}

/** Counts every issue and keeps the first `MAX_LISTED_ISSUE_COUNT`. */
export class IssueList {
  count = 0;
  private readonly issues: ImportIssue[] = [];
  private readonly usedKeys = new Set<string>();

  add(issue: ImportIssue): void {
    if (++this.count > MAX_LISTED_ISSUE_COUNT) return;
    this.issues.push({ ...issue, value: issue.value ? abbreviateValue(issue.value) : undefined });
  }

  /** For a cause that many rows share: only the first issue with this code and `key` is added. */
  addOnce(issue: ImportIssue, key = ''): void {
    const fullKey = `${issue.code}:${key}`;
    if (!this.usedKeys.has(fullKey)) this.add(issue);
    this.usedKeys.add(fullKey);
  }

  listInRowOrder(): ImportIssue[] {
    return sortBy(this.issues, [
      (issue): string => issue.sheet ?? '',
      (issue): number => issue.row ?? 0,
    ]);
  }
}

/** An error prevents the import; a warning does not. */
export class IssueLog {
  readonly errors = new IssueList();
  readonly warnings = new IssueList();
}

/** The report is stored as jsonb, which accepts neither NUL nor a lone surrogate. */
function abbreviateValue(value: string): string {
  const start = value.slice(0, MAX_VALUE_LENGTH).replace(/[\0\p{Surrogate}]/gu, '\uFFFD');
  return value.length > MAX_VALUE_LENGTH ? `${start}…` : start;
}
