import type { ImportIssue, IssueCode, IssueLog } from '../import-issues.js';
import type { Cells, Column } from './columns.js';
import type { Header } from './header.js';
import type { SheetRow } from './sheet.js';
import { findTextDamage, hasFlattenedPower, LITERAL_PREFIX } from './text-damage.js';

const MAX_NAME_LENGTH = 200;
const MAX_TEXT_LENGTHS: [columnPrefix: string, maxLength: number][] = [
  ['question', 5000],
  ['option', 1000],
  ['answer', 1000],
  ['solution', 10_000],
  ['passage', 10_000],
  ['table', 30_000],
  ['figure_svg', 20_000],
  ['figure_description', 2000],
];
/** Control characters other than tab and line feed, and lone surrogates. */
const UNSTORABLE_PATTERN = /[^\P{Cc}\t\n]|\p{Surrogate}/u;

/** The cleaned cells of one question row, and the means to log an issue at one of them. */
export class SourceRow {
  readonly cells: Cells = {};
  private readonly literalColumns: Column[] = [];
  private readonly failedColumns: Column[] = [];

  constructor(
    private readonly sheetRow: SheetRow,
    readonly header: Header,
    private readonly log: IssueLog,
  ) {
    for (const [index, column] of header.columnsByIndex) {
      if (!sheetRow.texts[index]) continue;
      let text = cleanText(sheetRow.texts[index]);
      if (text.startsWith(LITERAL_PREFIX)) {
        text = text.slice(LITERAL_PREFIX.length).trim();
        this.literalColumns.push(column);
      }
      // Data tools write the id 12 as 12.0 when its column has an empty cell.
      if (column === 'external_id') text = text.replace(/^(\d+)\.0$/, '$1');
      if (text) this.cells[column] = text;
    }
  }

  get hasErrors(): boolean {
    return this.failedColumns.length > 0;
  }

  createIssue(code: IssueCode, column?: Column): ImportIssue {
    return {
      code,
      sheet: this.header.sheetName,
      row: this.sheetRow.rowNumber,
      column: column && this.header.getText(column),
      value: column && this.cells[this.header.resolveColumn(column)],
    };
  }

  /** A cell gets one error: the first, which is the closest to the cause. */
  addError(code: IssueCode, column: Column): void {
    const sourceColumn = this.header.resolveColumn(column);
    if (this.failedColumns.includes(sourceColumn)) return;
    this.failedColumns.push(sourceColumn);
    this.log.errors.add(this.createIssue(code, column));
  }

  addWarning(code: IssueCode, column?: Column): void {
    this.log.warnings.add(this.createIssue(code, column));
  }

  /** Logs the cells that are damaged or too long. */
  checkCells(): void {
    for (const [index, column] of this.header.columnsByIndex) {
      const text = this.cells[column];
      if (!text) continue;
      const isLiteral = this.literalColumns.includes(column);
      const code =
        this.sheetRow.defects?.get(index) ??
        findStorageDefect(column, text) ??
        (isLiteral ? undefined : findTextDamage(column, this.cells));
      if (code) this.addError(code, column);
      else if (!isLiteral && column !== 'figure_svg' && hasFlattenedPower(text)) {
        this.addWarning('lost_superscript', column);
      }
    }
  }
}

function cleanText(text: string): string {
  return text
    .replace(/\r\n?|\v/g, '\n')
    .replace(/[\u200B\uFEFF]/g, '')
    .trim()
    .normalize('NFC');
}

function findStorageDefect(column: Column, text: string): IssueCode | undefined {
  const maxLength = MAX_TEXT_LENGTHS.find(([prefix]) => column.startsWith(prefix))?.[1];
  if (text.length > (maxLength ?? MAX_NAME_LENGTH)) return 'text_too_long';
  return UNSTORABLE_PATTERN.test(text) ? 'damaged_text' : undefined;
}
