import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts.js';
import { attempts } from './attempts.js';
import { timestamptz } from './columns.js';
import { questions } from './content.js';

/** A per-user copy of the answered rows of `graded_questions`, which can be rebuilt from it. */
export const answerHistory = pgTable(
  'answer_history',
  {
    attemptId: uuid()
      .notNull()
      .references(() => attempts.id, { onDelete: 'cascade' }),
    userId: uuid().notNull(),
    answeredAt: timestamptz().notNull(),
    timeSpentMs: integer().notNull(),
    isCorrect: boolean().notNull(),
    /** False for a retry of mistakes. */
    isAnalyzed: boolean().notNull(),
    questionId: text().notNull(),
    topicId: text().notNull(),
  },
  (table) => [
    index().on(table.attemptId),
    // Holds every column of the per-topic totals, which then need no table access.
    index('answer_history_topic_totals').on(
      table.userId,
      table.topicId,
      table.isAnalyzed,
      table.isCorrect,
      table.answeredAt,
      table.timeSpentMs,
    ),
    index().on(table.userId, table.questionId, table.answeredAt),
  ],
);

export const dailyTests = pgTable(
  'daily_tests',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    istDate: date().notNull(),
    questionIds: text().array().notNull(),
    /** The weak topics that the test is built around; empty for the new-user mix. */
    weakTopicIds: text().array().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.istDate] })],
);
export type DailyTest = typeof dailyTests.$inferSelect;

export const bookmarks = pgTable(
  'bookmarks',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    questionId: text()
      .notNull()
      .references(() => questions.id),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.questionId] }),
    index().on(table.userId, table.createdAt),
  ],
);
