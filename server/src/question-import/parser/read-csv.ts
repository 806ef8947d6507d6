import { CsvError, parse, type Options } from 'csv-parse/sync';
import { UnreadableFileError } from '../import-issues.js';
import { MAX_ROW_COUNT } from '../import-limits.js';
import { isHeaderRow } from './columns.js';
import { hasText, HEADER_SEARCH_ROW_COUNT, type Sheet, type SheetRow } from './sheet.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 16_384;
const CSV_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  trim: true,
};

export function readCsv(bytes: Uint8Array): Sheet {
  const text = decodeUtf8(bytes);
  const delimiter = DELIMITERS.find((candidate) => hasHeader(text, candidate));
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
    parse(text, { ...CSV_OPTIONS, delimiter, on_record: collectRow });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new UnreadableFileError({ code: 'malformed_csv', row: rowNumber + 1 });
  }
  return { rows, isDelimited: true };
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UnreadableFileError({ code: 'not_utf8' });
  }
}

/** Parses each line by itself, so that a title row in another dialect does not hide the header. */
function hasHeader(text: string, delimiter: string): boolean {
  const start = text.slice(0, HEADER_SEARCH_LENGTH);
  const options = { ...CSV_OPTIONS, delimiter, relax_quotes: true, skip_records_with_error: true };
  return [start, ...start.split(/[\r\n]+/, HEADER_SEARCH_ROW_COUNT)].some((part) =>
    parse(part, options).some(isHeaderRow),
  );
}
