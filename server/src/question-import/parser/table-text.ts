import { CsvError, parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';

/** Parses one table row per line, with `|` between cells. Returns undefined for a ragged table. */
export function parseTableText(text: string): string[][] | undefined {
  try {
    return parse(text, { delimiter: '|', trim: true, relax_quotes: true, skip_empty_lines: true });
  } catch (error) {
    if (error instanceof CsvError) return undefined;
    throw error;
  }
}

export function formatTableText(rows: string[][]): string {
  return stringify(rows, { delimiter: '|', eof: false, quoted_match: /^\s|\s$/ });
}
