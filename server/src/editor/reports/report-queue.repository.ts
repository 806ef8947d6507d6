import { and, count, countDistinct, desc, eq, isNotNull, ne, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/database.js';
import { answers, attempts, snapshotQuestions } from '../../database/schema/attempts.js';
import { questions, questionVersions } from '../../database/schema/content.js';
import { reports } from '../../database/schema/reports.js';
import type { QuestionContent } from '../../questions/question-content.js';
import { isCurrentVersion, stemColumn } from '../../questions/questions.repository.js';
import type { ReportQueueItem } from './report-queue.schemas.js';

const MAX_QUEUE_LENGTH = 100;

/** Each attempt costs a random read of `answers`. This many give each share within 5 points. */
const MAX_SPLIT_ATTEMPT_COUNT = 500;

const isOpen = eq(reports.status, 'open');

export interface ChoiceCount {
  /** The version of the question that these attempts showed. */
  content: QuestionContent;
  chosenIndex: number | null;
  attemptCount: number;
}

export function matchOpenReports(questionId: string): SQL {
  return and(eq(reports.questionId, questionId), isOpen) as SQL;
}

export async function countReportedQuestions(executor: Executor): Promise<number> {
  const [row] = await executor
    .select({ questionCount: countDistinct(reports.questionId) })
    .from(reports)
    .where(isOpen);
  return row.questionCount;
}

export function listReportQueue(executor: Executor): Promise<ReportQueueItem[]> {
  const firstReportedAt = sql`min(${reports.createdAt})`.mapWith(reports.createdAt);
  return executor
    .select({
      questionId: questionVersions.questionId,
      stem: stemColumn,
      reportCount: count(),
      topReason: sql<
        ReportQueueItem['topReason']
      >`mode() within group (order by ${reports.reason})`,
      firstReportedAt,
    })
    .from(reports)
    .innerJoin(questions, eq(questions.id, reports.questionId))
    .innerJoin(questionVersions, isCurrentVersion)
    .where(isOpen)
    .groupBy(questionVersions.questionId, questionVersions.version)
    .orderBy(desc(count()), firstReportedAt, questionVersions.questionId)
    .limit(MAX_QUEUE_LENGTH);
}

/** Counts the latest scored attempts. A retry is left out, because it follows the solutions. */
export function listChoiceCounts(executor: Executor, questionId: string): Promise<ChoiceCount[]> {
  const { questionIndex, questionVersion } = snapshotQuestions;
  const latest = executor
    .select({ id: attempts.id, questionIndex, questionVersion })
    .from(snapshotQuestions)
    .innerJoin(attempts, eq(attempts.snapshotId, snapshotQuestions.snapshotId))
    .where(
      and(
        eq(snapshotQuestions.questionId, questionId),
        isNotNull(attempts.scoreUnits),
        ne(attempts.kind, 'retry'),
      ),
    )
    .orderBy(desc(attempts.submittedAt))
    .limit(MAX_SPLIT_ATTEMPT_COUNT)
    .as('latest');
  return executor
    .select({
      content: questionVersions.content,
      chosenIndex: answers.chosenIndex,
      attemptCount: count(),
    })
    .from(latest)
    .innerJoin(
      questionVersions,
      and(
        eq(questionVersions.questionId, questionId),
        eq(questionVersions.version, latest.questionVersion),
      ),
    )
    .leftJoin(
      answers,
      and(eq(answers.attemptId, latest.id), eq(answers.questionIndex, latest.questionIndex)),
    )
    .groupBy(questionVersions.questionId, questionVersions.version, answers.chosenIndex);
}
