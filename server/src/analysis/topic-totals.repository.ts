import { and, count, eq, lt, sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import type { Executor } from '../database/database.js';
import { answerHistory } from '../database/schema/study.js';

export const MIN_WEAK_TOPIC_ANSWER_COUNT = 10;

export interface TopicTotals {
  topicId: string;
  answeredCount: number;
  correctCount: number;
  timeSpentMs: number;
}

export function listTopicTotals(
  executor: Executor,
  userId: string,
  answeredBefore?: Date,
): Promise<TopicTotals[]> {
  return executor
    .select({
      topicId: answerHistory.topicId,
      answeredCount: count(),
      correctCount: sql`count(*) filter (where ${answerHistory.isCorrect})`.mapWith(Number),
      timeSpentMs: sql`sum(${answerHistory.timeSpentMs})`.mapWith(Number),
    })
    .from(answerHistory)
    .where(
      and(
        eq(answerHistory.userId, userId),
        eq(answerHistory.isAnalyzed, true),
        answeredBefore && lt(answerHistory.answeredAt, answeredBefore),
      ),
    )
    .groupBy(answerHistory.topicId);
}

/** Returns the topics with enough answers to judge, lowest accuracy first. */
export function rankWeakTopics(totals: TopicTotals[]): TopicTotals[] {
  return sortBy(
    totals.filter((topic) => topic.answeredCount >= MIN_WEAK_TOPIC_ANSWER_COUNT),
    [
      (topic): number => topic.correctCount / topic.answeredCount,
      (topic): number => -topic.answeredCount,
      'topicId',
    ],
  );
}
