import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  pgView,
  primaryKey,
  smallint,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { BilingualText } from '../../common/localized-text.js';
import type { SectionChoices, TestOutline } from '../../exams/test-outline.js';
import { users } from './accounts.js';
import { timestamptz } from './columns.js';
import { levelEnum, questions } from './content.js';

export const attemptKindEnum = pgEnum('attempt_kind', [
  'mock',
  'live',
  'practice',
  'daily',
  'retry',
]);
export const attemptStateEnum = pgEnum('attempt_state', [
  'in_progress',
  'submitted',
  'auto_submitted',
  'ranked',
]);

/** An immutable test: pattern, question order, question versions and keys. */
export const testSnapshots = pgTable('test_snapshots', {
  /** Derived from the content, so equal tests share a row. */
  id: uuid().primaryKey(),
  title: jsonb().$type<BilingualText>().notNull(),
  outline: jsonb().$type<TestOutline>().notNull(),
  /** Units per mark. Scores are stored as integer units, so fractional marks add up exactly. */
  marksScale: integer().notNull(),
  maxScoreUnits: integer().notNull(),
});
export type TestSnapshot = typeof testSnapshots.$inferSelect;

export const snapshotQuestions = pgTable(
  'snapshot_questions',
  {
    snapshotId: uuid()
      .notNull()
      .references(() => testSnapshots.id),
    questionIndex: smallint().notNull(),
    questionId: text()
      .notNull()
      .references(() => questions.id),
    questionVersion: integer().notNull(),
    sectionIndex: smallint().notNull(),
    timingGroupIndex: smallint().notNull(),
    /** Null for a question withdrawn before a live exam was ranked: it scores 0 for everyone. */
    correctIndex: smallint(),
    correctUnits: integer().notNull(),
    wrongUnits: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.snapshotId, table.questionIndex] }),
    unique().on(table.questionId, table.snapshotId),
  ],
);

export const attempts = pgTable(
  'attempts',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: attemptKindEnum().notNull(),
    /** The id of the mock, live exam, chapter or retried attempt; for a daily test, the IST date. */
    refId: text().notNull(),
    level: levelEnum(),
    clientId: uuid(),
    snapshotId: uuid()
      .notNull()
      .references(() => testSnapshots.id),
    sectionChoices: jsonb().$type<SectionChoices>().notNull().default({}),
    state: attemptStateEnum().notNull().default('in_progress'),
    startedAt: timestamptz().notNull(),
    /** One end time per timing group; empty for an untimed attempt. */
    timingGroupEnds: timestamptz().array().notNull(),
    deadline: timestamptz(),
    /** For a live exam: the last instant at which answers are received. No score exists until then. */
    answersCloseAt: timestamptz(),
    submittedAt: timestamptz(),
    /** When the attempt must be scored next; null when its score is current. */
    dueAt: timestamptz(),
    scoreUnits: integer(),
    negativeUnits: integer().notNull().default(0),
    correctCount: smallint().notNull().default(0),
    wrongCount: smallint().notNull().default(0),
    /** Set when a response has revealed per-question correctness; late answers then stop counting. */
    isSealed: boolean().notNull().default(false),
    /** Whether the score enters figures that compare users: a mock's average, or a live ranking. */
    isCompared: boolean().notNull().default(false),
    /** Whether `answer_history` reflects the current score. */
    isRecorded: boolean().notNull().default(false),
    /** The practice level that this attempt unlocked. */
    unlockedLevel: levelEnum(),
  },
  (table) => [
    unique().on(table.userId, table.clientId),
    uniqueIndex('attempts_one_in_progress')
      .on(table.userId, table.kind, table.refId)
      .where(sql`state = 'in_progress' and level is null`),
    uniqueIndex('attempts_one_in_progress_per_level')
      .on(table.userId, table.refId, table.level)
      .where(sql`state = 'in_progress' and level is not null`),
    uniqueIndex('attempts_one_live_or_daily')
      .on(table.userId, table.kind, table.refId)
      .where(sql`kind in ('live', 'daily')`),
    index().on(table.userId, table.submittedAt),
    index().on(table.refId, table.kind),
    index().on(table.snapshotId),
    index()
      .on(table.dueAt)
      .where(sql`due_at is not null`),
  ],
);
export type Attempt = typeof attempts.$inferSelect;

export const answers = pgTable(
  'answers',
  {
    attemptId: uuid()
      .notNull()
      .references(() => attempts.id, { onDelete: 'cascade' }),
    answeredAt: timestamptz().notNull(),
    savedAt: timestamptz().notNull(),
    clientSeq: integer().notNull(),
    timeSpentMs: integer().notNull(),
    questionIndex: smallint().notNull(),
    chosenIndex: smallint(),
    markedForReview: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.attemptId, table.questionIndex] }),
    check('answers_chosen_index_range', sql`chosen_index between 0 and 3`),
  ],
);

export const OUTCOMES = ['correct', 'wrong', 'skipped'] as const;

/** The scoring rule: one row per question of every attempt. Every score is a sum over this view. */
export const gradedQuestions = pgView('graded_questions', {
  attemptId: uuid('attempt_id').notNull(),
  questionIndex: smallint('question_index').notNull(),
  questionId: text('question_id').notNull(),
  questionVersion: integer('question_version').notNull(),
  sectionIndex: smallint('section_index').notNull(),
  correctUnits: integer('correct_units').notNull(),
  chosenIndex: smallint('chosen_index'),
  timeSpentMs: integer('time_spent_ms').notNull(),
  outcome: text('outcome', { enum: OUTCOMES }).notNull(),
  scoreUnits: integer('score_units').notNull(),
}).as(sql`
  select attempts.id as attempt_id, question.question_index, question.question_id,
    question.question_version, question.section_index, question.correct_units,
    answers.chosen_index, answers.answered_at, coalesce(answers.time_spent_ms, 0) as time_spent_ms,
    case answers.chosen_index = question.correct_index
      when true then 'correct' when false then 'wrong' else 'skipped' end as outcome,
    case answers.chosen_index = question.correct_index
      when true then question.correct_units when false then -question.wrong_units else 0
    end as score_units
  from attempts
  join snapshot_questions question on question.snapshot_id = attempts.snapshot_id
  left join answers
    on answers.attempt_id = attempts.id and answers.question_index = question.question_index`);
