import { and, count, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import {
  attemptWithSnapshotColumns,
  isAttemptSnapshot,
  type AttemptWithSnapshot,
} from '../attempts/attempts.repository.js';
import { createKeyset, type PageQuery } from '../common/pagination.js';
import type { Executor } from '../database/database.js';
import {
  attempts,
  gradedQuestions,
  testSnapshots,
  type Attempt,
} from '../database/schema/attempts.js';
import { chapters, questions, questionVersions, topics } from '../database/schema/content.js';
import { bookmarks } from '../database/schema/study.js';
import { roundMarks } from '../exams/marks.js';
import type { QuestionContent } from '../questions/question-content.js';
import { isCurrentVersion } from '../questions/questions.repository.js';
import { solvedQuestionColumns, type SolvedQuestionRow } from '../questions/solved-question.js';
import type { Comparison } from './results.schemas.js';

const MIN_COMPARED_ATTEMPT_COUNT = 10;

type Grade = typeof gradedQuestions.$inferSelect;

export interface SolutionRow extends Grade, SolvedQuestionRow {
  /** The version that the attempt showed, when it is no longer the current one. */
  earlierContent: QuestionContent | null;
  isBookmarked: boolean;
}

const gradeColumns = {
  attemptId: gradedQuestions.attemptId,
  questionIndex: gradedQuestions.questionIndex,
  questionId: gradedQuestions.questionId,
  questionVersion: gradedQuestions.questionVersion,
  sectionIndex: gradedQuestions.sectionIndex,
  correctUnits: gradedQuestions.correctUnits,
  chosenIndex: gradedQuestions.chosenIndex,
  timeSpentMs: gradedQuestions.timeSpentMs,
  outcome: gradedQuestions.outcome,
  scoreUnits: gradedQuestions.scoreUnits,
};

export async function listWrongQuestionIds(
  executor: Executor,
  attemptId: string,
): Promise<string[]> {
  const rows = await executor
    .select({ questionId: gradedQuestions.questionId })
    .from(gradedQuestions)
    .where(and(eq(gradedQuestions.attemptId, attemptId), eq(gradedQuestions.outcome, 'wrong')))
    .orderBy(gradedQuestions.questionIndex);
  return rows.map((row) => row.questionId);
}

export function listSolutionRows(executor: Executor, attempt: Attempt): Promise<SolutionRow[]> {
  const earlierVersions = alias(questionVersions, 'earlier_versions');
  return executor
    .select({
      ...gradeColumns,
      ...solvedQuestionColumns,
      earlierContent: earlierVersions.content,
      isBookmarked: sql<boolean>`${bookmarks.userId} is not null`,
    })
    .from(gradedQuestions)
    .innerJoin(questions, eq(questions.id, gradedQuestions.questionId))
    .innerJoin(questionVersions, isCurrentVersion)
    .innerJoin(topics, eq(topics.id, questions.topicId))
    .innerJoin(chapters, eq(chapters.id, topics.chapterId))
    .leftJoin(
      earlierVersions,
      and(
        eq(earlierVersions.questionId, questions.id),
        eq(earlierVersions.version, gradedQuestions.questionVersion),
        sql`${earlierVersions.version} < ${questions.version}`,
      ),
    )
    .leftJoin(
      bookmarks,
      and(eq(bookmarks.userId, attempt.userId), eq(bookmarks.questionId, questions.id)),
    )
    .where(eq(gradedQuestions.attemptId, attempt.id))
    .orderBy(gradedQuestions.questionIndex);
}

/** Returns the user's scored attempts, newest first, with one row beyond `query.limit`. */
export function listScoredAttempts(
  executor: Executor,
  userId: string,
  query: PageQuery,
  condition?: SQL,
): Promise<AttemptWithSnapshot[]> {
  const keyset = createKeyset(query, attempts.submittedAt, attempts.id);
  return executor
    .select(attemptWithSnapshotColumns)
    .from(attempts)
    .innerJoin(testSnapshots, isAttemptSnapshot)
    .where(
      and(eq(attempts.userId, userId), isNotNull(attempts.scoreUnits), condition, keyset.where),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);
}

/** Returns null until enough first attempts exist for the figures to mean something. */
export async function findMockComparison(
  executor: Executor,
  mockId: string,
): Promise<Comparison | null> {
  const score = sql`${attempts.scoreUnits}::numeric / ${testSnapshots.marksScale}`;
  const [{ attemptCount, average, top }] = await executor
    .select({
      attemptCount: count(),
      average: sql<string>`round(avg(${score}), 6)`,
      top: sql<string>`round(max(${score}), 6)`,
    })
    .from(attempts)
    .innerJoin(testSnapshots, isAttemptSnapshot)
    .where(
      and(
        eq(attempts.refId, mockId),
        eq(attempts.kind, 'mock'),
        eq(attempts.isCompared, true),
        isNotNull(attempts.scoreUnits),
      ),
    );
  if (attemptCount < MIN_COMPARED_ATTEMPT_COUNT) return null;
  return { attemptCount, averageScore: roundMarks(average), topScore: roundMarks(top) };
}
