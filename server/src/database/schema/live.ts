import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  numeric,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { FrozenSnapshot } from '../../live/freeze-live-exam.js';
import type { RankingSummary } from '../../live/ranking-summary.js';
import { users } from './accounts.js';
import { attempts } from './attempts.js';
import { timestamptz } from './columns.js';
import { auditColumns, mockTests } from './content.js';

/** The API's `open` status is `scheduled` between `startsAt` and `endsAt`. */
export const liveExamStageEnum = pgEnum('live_exam_stage', [
  'scheduled',
  'closed',
  'ranked',
  'cancelled',
]);

export const liveExams = pgTable(
  'live_exams',
  {
    id: uuid().primaryKey().defaultRandom(),
    mockTestId: text()
      .notNull()
      .references(() => mockTests.id),
    startsAt: timestamptz().notNull(),
    endsAt: timestamptz().notNull(),
    stage: liveExamStageEnum().notNull().default('scheduled'),
    /** Null until the exam opens. */
    snapshots: jsonb().$type<FrozenSnapshot[]>(),
    rankingSummary: jsonb().$type<RankingSummary>(),
    ...auditColumns,
  },
  (table) => [
    index().on(table.stage, table.endsAt),
    check('live_exams_positive_duration', sql`ends_at > starts_at`),
  ],
);
export type LiveExam = typeof liveExams.$inferSelect;

export const liveRegistrations = pgTable(
  'live_registrations',
  {
    liveExamId: uuid()
      .notNull()
      .references(() => liveExams.id),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Whether a cancellation returns a free live exam to the user. */
    usedFreeQuota: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.liveExamId, table.userId] }), index().on(table.userId)],
);

/** A published ranking. Deleting an account leaves its row with a null `attemptId`. */
export const liveRankings = pgTable(
  'live_rankings',
  {
    liveExamId: uuid()
      .notNull()
      .references(() => liveExams.id),
    attemptId: uuid()
      .unique('live_rankings_attempt_id_unique')
      .references(() => attempts.id, { onDelete: 'set null' }),
    scoreUnits: integer().notNull(),
    rank: integer().notNull(),
    percentile: numeric({ precision: 5, scale: 2, mode: 'number' }).notNull(),
  },
  (table) => [index().on(table.liveExamId)],
);
