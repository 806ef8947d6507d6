import { CsvError, parse, type Options } from 'csv-parse/sync';
import { isUtf8 } from 'node:buffer';
import { UnreadableFileError } from '../import-issues.js';
import { MAX_ROW_COUNT } from '../import-limits.js';
import { isHeaderRow } from './columns.js';
import { hasText, HEADER_SEARCH_ROW_COUNT, type Sheet, type SheetRow } from './sheet.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_BYTES = 32_768;
const CSV_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  trim: true,
};

export function readCsv(bytes: Buffer): Sheet {
  if (!isUtf8(bytes)) throw new UnreadableFileError({ code: 'not_utf8' });
  const start = new TextDecoder().decode(bytes.subarray(0, HEADER_SEARCH_BYTES));
  const delimiter = DELIMITERS.find((candidate) => hasHeader(start, candidate));
  if (!delimiter) throw new UnreadableFileError({ code: 'header_not_found' });

  const rows: SheetRow[] = [];
  let rowNumber = 0;
  const collectRow = (texts: string[]): null => {
    rowNumber++;
    if (hasText(texts)) rows.push({ rowNumber, texts });
    if (rows.length > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) {
      throw new UnreadableFileError({ code: 'too_many_rows' });
    }
    return null;
  };
  try {
    parse(bytes, { ...CSV_OPTIONS, bom: true, delimiter, on_record: collectRow });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new UnreadableFileError({ code: 'malformed_csv', row: rowNumber + 1 });
  }
  return { rows, isDelimited: true };
}

/** Parses each line by itself, so that a title row in another dialect does not hide the header. */
function hasHeader(start: string, delimiter: string): boolean {
  const options = { ...CSV_OPTIONS, delimiter, relax_quotes: true, skip_records_with_error: true };
  return [start, ...start.split(/[\r\n]+/, HEADER_SEARCH_ROW_COUNT)].some((part) =>
    parse(part, options).some(isHeaderRow),
  );
}
