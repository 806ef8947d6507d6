import { utils, write, type CellObject } from '@e965/xlsx';
import { stringify } from 'csv-stringify/sync';
import { FILE_COLUMNS, type Cells, type Column } from '../question-import/parser/columns.js';
import {
  findTextDamage,
  hasFlattenedPower,
  LITERAL_PREFIX,
} from '../question-import/parser/text-damage.js';
import type { SpreadsheetFormat } from './question-export.schemas.js';

/** The characters, full-width forms included, with which a spreadsheet starts a formula. */
const FORMULA_START_PATTERN = /^\s*[=+\-@＝＋－＠]/;
const WIDE_COLUMN_PATTERN = /^(question|solution|passage|table)/;
const TEXT_FORMAT = '@';

/**
 * Returns a file that the importer reads back as `rows`. A workbook also gets `blankRowCount` empty
 * rows in the Text format, in which a spreadsheet keeps 1/3 from becoming a date.
 */
export function writeSpreadsheet(
  rows: Cells[],
  format: SpreadsheetFormat,
  blankRowCount = 0,
): Buffer {
  const records = [
    FILE_COLUMNS,
    ...rows.map((cells) => FILE_COLUMNS.map((column) => escapeCell(column, cells, format))),
  ];
  return format === 'csv' ? writeCsv(records) : writeXlsx(records, blankRowCount);
}

/** The prefix stops a CSV cell from running as a formula, and any cell from being taken as damaged. */
function escapeCell(column: Column, cells: Cells, format: SpreadsheetFormat): string {
  const text = cells[column] ?? '';
  const needsPrefix =
    (format === 'csv' && FORMULA_START_PATTERN.test(text)) ||
    text.startsWith(LITERAL_PREFIX) ||
    findTextDamage(column, cells) !== undefined ||
    (column !== 'figure_svg' && hasFlattenedPower(text));
  return needsPrefix ? LITERAL_PREFIX + text : text;
}

/** Excel reads a CSV file as UTF-8 only if it starts with a byte-order mark. */
function writeCsv(records: string[][]): Buffer {
  return Buffer.from(stringify(records, { bom: true, quoted: true, record_delimiter: 'windows' }));
}

/** Every cell is a string cell, which a spreadsheet never evaluates. */
function writeXlsx(records: string[][], blankRowCount: number): Buffer {
  const cellRows = records.map((texts) =>
    texts.map((text) => (text ? createTextCell(text) : undefined)),
  );
  for (let index = 0; index < blankRowCount; index++)
    cellRows.push(FILE_COLUMNS.map(() => createTextCell('')));
  const worksheet = utils.aoa_to_sheet(cellRows, { dense: true });
  worksheet['!cols'] = FILE_COLUMNS.map((column) => ({
    wch: WIDE_COLUMN_PATTERN.test(column) ? 50 : 18,
  }));
  return write(utils.book_new(worksheet, 'Questions'), {
    type: 'buffer',
    bookSST: true,
    compression: true,
  });
}

/** In a workbook, `_x0041_` encodes a character, so such text has its underscore encoded. */
function createTextCell(text: string): CellObject {
  return { t: 's', v: text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_'), z: TEXT_FORMAT };
}
