import type { IssueCode } from '../import-issues.js';

export interface SheetRow {
  /** Starts at 1, as in a spreadsheet. */
  rowNumber: number;
  texts: string[];
  /** By column index: damage that the file format shows and the text does not. */
  defects?: Map<number, IssueCode>;
}

export interface Sheet {
  /** Undefined when the file has one sheet. */
  name?: string;
  /** Rows that have text. */
  rows: SheetRow[];
  /** True for CSV, where a cell beyond the header means that the cells before it have shifted. */
  isDelimited: boolean;
}

/** The header is among this many leading rows that have text. */
export const HEADER_SEARCH_ROW_COUNT = 50;

export function hasText(texts: string[]): boolean {
  return texts.some((text) => text.trim() !== '');
}
