import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { groupBy, mapValues } from 'es-toolkit';
import type { Executor } from '../database/database.js';
import { attempts, testSnapshots } from '../database/schema/attempts.js';
import {
  exams,
  mockQuestions,
  mockTests,
  questions,
  questionVersions,
  type MockTest,
} from '../database/schema/content.js';
import { liveExams } from '../database/schema/live.js';
import type { ExamPattern } from '../exams/exam-pattern.js';
import { computeMarksScale } from '../exams/marks.js';
import { createOutline, type SectionChoices } from '../exams/test-outline.js';
import { isCurrentVersion, questionKeyColumns } from '../questions/questions.repository.js';
import type { SnapshotDefinition } from '../snapshots/snapshots.repository.js';

export interface MockWithPattern extends MockTest {
  pattern: ExamPattern;
}

export interface MockWithCounts extends MockTest {
  /** The number of questions by section id. */
  sectionCounts: Record<string, number>;
}

export interface LatestMockAttempt {
  id: string;
  mockId: string;
  scoreUnits: number | null;
  maxScoreUnits: number;
  marksScale: number;
}

/** Aspirants see a published mock unless it is scheduled as a live exam that has not closed. */
export const isMockVisible = sql`${mockTests.status} = 'published' and ${mockTests.id} not in (
  select ${liveExams.mockTestId} from ${liveExams} where ${liveExams.stage} = 'scheduled')`;

export const sectionCountsColumn = sql<Record<string, number>>`(
  select coalesce(jsonb_object_agg(section_id, question_count), '{}')
  from (
    select section_id, count(*) as question_count from mock_questions
    where mock_id = mock_tests.id group by section_id
  ) section_counts)`;

export function listMocks(executor: Executor, condition?: SQL): Promise<MockWithCounts[]> {
  return executor
    .select({ ...getTableColumns(mockTests), sectionCounts: sectionCountsColumn })
    .from(mockTests)
    .where(condition)
    .orderBy(mockTests.position);
}

export async function findMockWithPattern(
  executor: Executor,
  mockId: string,
  condition?: SQL,
): Promise<MockWithPattern | undefined> {
  const [mock] = await executor
    .select({ ...getTableColumns(mockTests), pattern: exams.pattern })
    .from(mockTests)
    .innerJoin(exams, eq(exams.id, mockTests.examId))
    .where(and(eq(mockTests.id, mockId), condition));
  return mock;
}

/** Returns the user's most recent attempt of each mock. */
export function listLatestMockAttempts(
  executor: Executor,
  userId: string,
): Promise<LatestMockAttempt[]> {
  return executor
    .selectDistinctOn([attempts.refId], {
      id: attempts.id,
      mockId: attempts.refId,
      scoreUnits: attempts.scoreUnits,
      maxScoreUnits: testSnapshots.maxScoreUnits,
      marksScale: testSnapshots.marksScale,
    })
    .from(attempts)
    .innerJoin(testSnapshots, eq(testSnapshots.id, attempts.snapshotId))
    .where(and(eq(attempts.userId, userId), eq(attempts.kind, 'mock')))
    .orderBy(attempts.refId, desc(attempts.startedAt), desc(attempts.submittedAt));
}

export async function hasAttemptedMock(
  executor: Executor,
  userId: string,
  mockId: string,
): Promise<boolean> {
  const isOwnAttempt = and(
    eq(attempts.userId, userId),
    eq(attempts.kind, 'mock'),
    eq(attempts.refId, mockId),
  );
  return (await executor.$count(attempts, isOwnAttempt)) > 0;
}

/** Describes the mock as it is now, with the current version of each question. */
export async function loadSnapshotDefinition(
  executor: Executor,
  { id, title, pattern }: MockWithPattern,
  sectionChoices: SectionChoices,
): Promise<SnapshotDefinition> {
  const rows = await executor
    .select({ ...questionKeyColumns, sectionId: mockQuestions.sectionId })
    .from(mockQuestions)
    .innerJoin(questions, eq(questions.id, mockQuestions.questionId))
    .innerJoin(questionVersions, isCurrentVersion)
    .where(eq(mockQuestions.mockId, id))
    .orderBy(mockQuestions.position);
  const rowsBySection = groupBy(rows, (row) => row.sectionId);
  const sectionCounts = mapValues(rowsBySection, (sectionRows) => sectionRows.length);
  const outline = createOutline(pattern, sectionChoices, sectionCounts);
  return {
    title,
    outline,
    // The scale covers every section of the pattern, so units compare across section choices.
    marksScale: computeMarksScale(
      pattern.sections.flatMap((section) => [section.marksCorrect, section.marksWrong]),
    ),
    questions: outline.sections.flatMap((section) =>
      rowsBySection[section.id].slice(0, section.questionCount),
    ),
  };
}
