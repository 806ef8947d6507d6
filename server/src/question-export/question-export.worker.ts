import { withDatabase } from '../database/database.js';
import { listExportRows } from './question-export.repository.js';
import type { ExportQuery } from './question-export.schemas.js';
import { TEMPLATE_BLANK_ROW_COUNT, TEMPLATE_ROWS } from './template-rows.js';
import { writeSpreadsheet } from './write-spreadsheet.js';

export interface ExportTask {
  databaseUrl: string;
  action: 'export' | 'template';
  query: ExportQuery;
}

/** Runs in a worker thread, on a connection of its own. */
export default async function runExportTask({
  databaseUrl,
  action,
  query,
}: ExportTask): Promise<Uint8Array> {
  if (action === 'template')
    return writeSpreadsheet(TEMPLATE_ROWS, query.format, TEMPLATE_BLANK_ROW_COUNT);
  const rows = await withDatabase(databaseUrl, (database) => listExportRows(database, query));
  return writeSpreadsheet(rows, query.format);
}
