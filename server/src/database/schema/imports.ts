import {
  customType,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { ImportReport } from '../../question-import/question-import.schemas.js';
import { users } from './accounts.js';
import { timestamptz } from './columns.js';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const importStateEnum = pgEnum('import_state', [
  'uploaded',
  'running',
  'completed',
  'rejected',
  'failed',
]);

/** An uploaded spreadsheet and the state of its import, which any replica can read. */
export const questionImports = pgTable(
  'question_imports',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    state: importStateEnum().notNull().default('uploaded'),
    processedRowCount: integer().notNull().default(0),
    rowCount: integer(),
    report: jsonb().$type<ImportReport>(),
    /** The questions that the completed import created or updated. */
    questionIds: text().array(),
    /** Renewed by the process that runs the import. */
    heartbeatAt: timestamptz().notNull(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.userId)],
);
export type QuestionImportRow = typeof questionImports.$inferSelect;

/** The file is stored in chunks, so that receiving it never buffers it whole. */
export const questionImportChunks = pgTable(
  'question_import_chunks',
  {
    importId: uuid()
      .notNull()
      .references(() => questionImports.id, { onDelete: 'cascade' }),
    chunkIndex: integer().notNull(),
    bytes: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.importId, table.chunkIndex] })],
);
