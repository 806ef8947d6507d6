import {
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { BilingualText } from '../../common/localized-text.js';
import type { ExamPattern } from '../../exams/exam-pattern.js';
import { LEVELS, type QuestionContent } from '../../questions/question-content.js';
import { users } from './accounts.js';
import { timestamptz, tsvector } from './columns.js';

export const levelEnum = pgEnum('level', LEVELS);
export const questionStatusEnum = pgEnum('question_status', ['draft', 'published', 'withdrawn']);
export const mockStatusEnum = pgEnum('mock_status', ['draft', 'published']);

/** Who last changed a row, and when. `updatedBy` is null for the seed and for a deleted account. */
export const auditColumns = {
  updatedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
  updatedAt: timestamptz().notNull().defaultNow(),
};

export const subjects = pgTable('subjects', {
  id: text().primaryKey(),
  title: jsonb().$type<BilingualText>().notNull(),
  position: smallint().notNull(),
});

export const chapters = pgTable('chapters', {
  id: text().primaryKey(),
  subjectId: text()
    .notNull()
    .references(() => subjects.id),
  title: jsonb().$type<BilingualText>().notNull(),
  position: smallint().notNull(),
  ...auditColumns,
});

export const topics = pgTable('topics', {
  id: text().primaryKey(),
  chapterId: text()
    .notNull()
    .references(() => chapters.id),
  title: jsonb().$type<BilingualText>().notNull(),
  /** Of every status. Triggers on `questions` maintain it (migration 0002). */
  questionCount: integer().notNull().default(0),
  ...auditColumns,
});

export const exams = pgTable('exams', {
  id: text().primaryKey(),
  name: text().notNull(),
  shortName: text().notNull(),
  conductingBody: jsonb().$type<BilingualText>().notNull(),
  officialUrl: text().notNull(),
  pattern: jsonb().$type<ExamPattern>().notNull(),
  position: smallint().notNull(),
  /** The hash of the seeded values. An editor's change sets it to null, so the seed skips the row. */
  seedHash: text(),
  /** Incremented by every edit, so that a concurrent edit is detected. */
  revision: integer().notNull().default(1),
  ...auditColumns,
});
export type Exam = typeof exams.$inferSelect;

export const mockTests = pgTable('mock_tests', {
  id: text().primaryKey(),
  examId: text()
    .notNull()
    .references(() => exams.id),
  title: jsonb().$type<BilingualText>().notNull(),
  isFree: boolean().notNull().default(true),
  status: mockStatusEnum().notNull(),
  /** Whether the mock reserves its questions for a live exam. */
  isReserved: boolean().notNull().default(false),
  position: integer().notNull().generatedByDefaultAsIdentity(),
  ...auditColumns,
});
export type MockTest = typeof mockTests.$inferSelect;

export const questions = pgTable(
  'questions',
  {
    id: text().primaryKey(),
    topicId: text()
      .notNull()
      .references(() => topics.id),
    level: levelEnum().notNull(),
    status: questionStatusEnum().notNull(),
    /** The current row of `question_versions`. */
    version: integer().notNull(),
    /** Shared by the questions of one passage, table or figure, which are ordered by id. */
    groupId: text(),
    problemTypeId: text(),
    /** While set, the question enters no other mock, practice set or daily test. */
    reservedMockId: text().references(() => mockTests.id, { onDelete: 'set null' }),
    /** The hash of the seeded values. An editor's change sets it to null, so the seed skips the row. */
    seedHash: text(),
    /** The question's id in the editor's spreadsheet. */
    externalId: text().unique('questions_external_id_unique'),
    /** Incremented by every edit, so that a concurrent edit is detected. */
    revision: integer().notNull().default(1),
    /** The value of `createSearchTerms` for the current version. */
    searchTerms: tsvector().notNull().default(''),
    ...auditColumns,
  },
  (table) => [
    index().on(table.topicId, table.level),
    index().on(table.reservedMockId),
    index().on(table.groupId),
    index().on(table.status),
    index().on(table.updatedBy),
    index().on(table.updatedAt, table.id),
    index().using('gin', table.searchTerms),
  ],
);

/** Rows are never updated: snapshots refer to them. */
export const questionVersions = pgTable(
  'question_versions',
  {
    questionId: text()
      .notNull()
      .references(() => questions.id),
    version: integer().notNull(),
    content: jsonb().$type<QuestionContent>().notNull(),
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.questionId, table.version] }),
    index().on(table.createdBy),
  ],
);

/** Holds published questions only: withdrawing a question replaces or removes its rows. */
export const mockQuestions = pgTable(
  'mock_questions',
  {
    mockId: text()
      .notNull()
      .references(() => mockTests.id, { onDelete: 'cascade' }),
    sectionId: text().notNull(),
    position: smallint().notNull(),
    questionId: text()
      .notNull()
      .references(() => questions.id),
  },
  (table) => [
    primaryKey({ columns: [table.mockId, table.sectionId, table.position] }),
    unique().on(table.questionId, table.mockId),
  ],
);
