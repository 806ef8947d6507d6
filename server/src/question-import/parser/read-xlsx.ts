import { read, SSF, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { finished } from 'node:stream/promises';
import { fromBufferPromise } from 'yauzl';
import { UnreadableFileError, type IssueCode } from '../import-issues.js';
import { MAX_FILE_BYTES } from '../import-limits.js';
import { convertScriptRuns } from './script-runs.js';
import { hasText, type Sheet, type SheetRow } from './sheet.js';

/** A spreadsheet keeps this many significant digits of a number. */
const NUMBER_PRECISION = 15;

interface CellValue {
  text: string;
  defect?: IssueCode;
}

export async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  const workbook = await openWorkbook(bytes);
  return workbook.SheetNames.map((name, index) => ({
    name: workbook.SheetNames.length > 1 ? name : undefined,
    rows: workbook.Workbook?.Sheets?.[index]?.Hidden ? [] : readRows(workbook.Sheets[name]),
    isDelimited: false,
  }));
}

async function openWorkbook(bytes: Buffer): Promise<WorkBook> {
  try {
    await checkArchive(bytes);
    // WTF makes the library throw on a damaged sheet, which it would otherwise omit.
    return read(bytes, { dense: true, cellNF: true, cellFormula: false, WTF: true });
  } catch (error) {
    if (error instanceof UnreadableFileError) throw error;
    throw new UnreadableFileError({ code: 'unsupported_format' });
  }
}

/** Each entry is inflated and discarded: yauzl fails at the first byte beyond its declared size. */
async function checkArchive(bytes: Buffer): Promise<void> {
  const archive = await fromBufferPromise(bytes);
  let unpackedBytes = 0;
  let hasWorkbook = false;
  for await (const entry of archive.eachEntry()) {
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > MAX_FILE_BYTES) throw new UnreadableFileError({ code: 'file_too_large' });
    hasWorkbook ||= /workbook\d*\.xml$/i.test(entry.fileName);
    await finished((await archive.openReadStreamPromise(entry)).resume());
  }
  if (!hasWorkbook) throw new UnreadableFileError({ code: 'unsupported_format' });
}

function readRows(worksheet: WorkSheet): SheetRow[] {
  const cellRows: (CellObject[] | undefined)[] = worksheet['!data'] ?? [];
  // A cell merged down several rows, such as a chapter or a passage, applies to each of them.
  for (const { s: start, e: end } of worksheet['!merges'] ?? []) {
    const cell = cellRows[start.r]?.[start.c];
    for (const cells of cellRows.slice(start.r, end.r + 1)) {
      if (cell && cells?.length) cells[start.c] = cell;
    }
  }
  return cellRows.flatMap((cells = [], rowIndex) => {
    const row: SheetRow = { rowNumber: rowIndex + 1, texts: [] };
    // `texts` stays as sparse as `cells`, so a cell in a distant column costs no memory.
    cells.forEach((cell, columnIndex) => {
      const { text, defect } = readCell(cell);
      row.texts[columnIndex] = text;
      if (defect) (row.defects ??= new Map()).set(columnIndex, defect);
    });
    return hasText(row.texts) ? [row] : [];
  });
}

function readCell(cell: CellObject): CellValue {
  const text = cell.w ?? String(cell.v ?? '');
  if (cell.t === 'e') return { text, defect: 'formula_error' };
  if (typeof cell.v === 'number') return readNumber(cell.v, String(cell.z ?? 'General'), text);
  if (typeof cell.v !== 'string') return { text };

  const converted = convertScriptRuns(cell.v, cell.h);
  return converted === undefined ? { text, defect: 'lost_superscript' } : { text: converted };
}

/** A formatted number, such as 12.50 or 25%, is read as it is displayed. */
function readNumber(value: number, format: string, displayedText: string): CellValue {
  if (SSF.is_date(format)) return { text: displayedText, defect: 'date_cell' };
  if (Math.abs(value) >= 10 ** NUMBER_PRECISION) {
    return { text: displayedText, defect: 'rounded_number' };
  }
  if (!/^(general|@)$/i.test(format)) return { text: displayedText.replace(/ +/g, ' ') };
  const options = { useGrouping: false, maximumSignificantDigits: NUMBER_PRECISION };
  return { text: Number.isInteger(value) ? String(value) : value.toLocaleString('en', options) };
}
