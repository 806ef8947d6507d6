import { createReadStream } from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { SystemClock } from '../common/clock.js';
import { parseDatabaseUrl } from '../config/server-config.js';
import { unwrapQueryError } from '../database/database-errors.js';
import { withDatabase, type Database } from '../database/database.js';
import { createCatalogEntries } from '../question-import/create-catalog-entries.js';
import { formatReport } from '../question-import/format-report.js';
import { MAX_FILE_BYTES } from '../question-import/import-limits.js';
import { planImport } from '../question-import/plan/plan-import.js';
import {
  catalogOptionsSchema,
  type ImportReport,
} from '../question-import/question-import.schemas.js';
import { runImport } from '../question-import/run-import.js';

const USAGE = `Usage: npm run questions:import -- FILE [options]
  --dry-run         check the file and write nothing
  --chapter ID      the chapter of new questions that have none
  --level LEVEL     the level of new questions that have none: easy, medium, hard or advanced
  --create-missing  first create the unknown chapters and topics (not with --dry-run)
  --subject ID      the subject of created chapters whose rows name none
  --json            print the report as JSON`;

async function importQuestions(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'dry-run': { type: 'boolean', default: false },
      chapter: { type: 'string' },
      level: { type: 'string' },
      'create-missing': { type: 'boolean', default: false },
      subject: { type: 'string' },
      json: { type: 'boolean', default: false },
    },
  });
  const { 'dry-run': isDryRun, 'create-missing': createsMissing } = values;
  const { data: options } = catalogOptionsSchema.safeParse({
    defaultChapterId: values.chapter,
    defaultLevel: values.level,
    subjectId: values.subject,
  });
  if (!options || positionals.length !== 1 || (isDryRun && createsMissing)) throw new Error(USAGE);

  // npm runs a script in the package directory; INIT_CWD is the directory of the caller.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', positionals[0]);
  // `end` is inclusive: one byte beyond the limit is enough for the parser to refuse the file.
  const bytes = await buffer(createReadStream(filePath, { end: MAX_FILE_BYTES }));
  const author = { editorId: null, now: new SystemClock().now() };

  const importFile = async (database: Database): Promise<ImportReport> => {
    if (isDryRun) return (await planImport(database, bytes, options)).report;
    return database.transaction(async (transaction) => {
      if (createsMissing) await createCatalogEntries(transaction, bytes, options, author);
      return (await runImport(transaction, bytes, options, author, printProgress)).report;
    });
  };
  const report = await withDatabase(parseDatabaseUrl(process.env), importFile);
  console.log(values.json ? JSON.stringify(report, null, 2) : formatReport(report, isDryRun));
  if (report.errorCount > 0) process.exitCode = 1;
}

function printProgress(processedRowCount: number, rowCount: number): void {
  if (!process.stderr.isTTY) return;
  process.stderr.write(
    `${processedRowCount} of ${rowCount} rows${processedRowCount < rowCount ? '\r' : '\n'}`,
  );
}

try {
  await importQuestions();
} catch (error) {
  const cause = unwrapQueryError(error);
  console.error(cause instanceof Error ? cause.message : cause);
  process.exitCode = 2;
}
