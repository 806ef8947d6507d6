import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts.js';
import { timestamptz } from './columns.js';
import { questions } from './content.js';

export const reportReasonEnum = pgEnum('report_reason', [
  'wrong_answer',
  'wrong_question',
  'translation_error',
  'other',
]);
export const reportStatusEnum = pgEnum('report_status', ['open', 'accepted', 'rejected']);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    questionId: text()
      .notNull()
      .references(() => questions.id),
    reason: reportReasonEnum().notNull(),
    note: text().notNull(),
    status: reportStatusEnum().notNull().default('open'),
    editorNote: text(),
    createdAt: timestamptz().notNull(),
    resolvedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    resolvedAt: timestamptz(),
  },
  (table) => [
    uniqueIndex('reports_one_open')
      .on(table.questionId, table.userId)
      .where(sql`status = 'open'`),
    index().on(table.userId, table.createdAt),
    index().on(table.resolvedBy),
  ],
);
