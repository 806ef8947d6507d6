import { unwrapQueryError } from '../database/database-errors.js';
import { withDatabase } from '../database/database.js';
import { createCatalogEntries } from './create-catalog-entries.js';
import { planImport } from './plan/plan-import.js';
import type { CatalogOptions, ImportReport } from './question-import.schemas.js';
import { runImport, type ImportAuthor } from './run-import.js';
import { loadFile, updateRunningImport } from './uploads.repository.js';

export interface ImportTask {
  databaseUrl: string;
  action: 'dry_run' | 'create_catalog_entries' | 'commit';
  importId: string;
  options: CatalogOptions;
  author: ImportAuthor;
}

/** Runs in a worker thread, on connections of its own. */
export default function runImportTask({
  databaseUrl,
  action,
  importId,
  options,
  author,
}: ImportTask): Promise<ImportReport> {
  return withDatabase(databaseUrl, async (database) => {
    const bytes = await loadFile(database, importId);
    if (action === 'dry_run') return (await planImport(database, bytes, options)).report;

    return database.transaction(async (transaction) => {
      if (action === 'create_catalog_entries')
        return createCatalogEntries(transaction, bytes, options, author);
      // Progress is written outside the transaction, so that it is visible at once. The final
      // state is written inside, so that it commits together with the questions.
      const { report, questionIds } = await runImport(
        transaction,
        bytes,
        options,
        author,
        (processedRowCount, rowCount) =>
          updateRunningImport(database, importId, { processedRowCount, rowCount }),
      );
      const state = report.errorCount > 0 ? 'rejected' : 'completed';
      await updateRunningImport(transaction, importId, { state, report, questionIds });
      return report;
    });
  }).catch((error: unknown) => {
    // An error loses its class between threads, so the main thread could not unwrap it.
    throw unwrapQueryError(error);
  });
}
