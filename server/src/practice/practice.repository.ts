import { and, eq, exists, inArray, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { Executor } from '../database/database.js';
import { chapters, questions, topics } from '../database/schema/content.js';
import { answerHistory } from '../database/schema/study.js';
import type { BilingualText } from '../common/localized-text.js';
import type { Level } from '../questions/question-content.js';
import { createShuffledOrder, isAvailable } from '../questions/questions.repository.js';

export interface PracticeSelection {
  userId: string;
  chapterId: string;
  level: Level;
  preferredTopicId?: string;
  questionCount: number;
  seed: string;
}

export async function findChapterTitle(
  executor: Executor,
  chapterId: string,
): Promise<BilingualText | undefined> {
  const rows = await executor.select().from(chapters).where(eq(chapters.id, chapterId));
  return rows.at(0)?.title;
}

/** Returns the ids of the topics that have a question to practise. */
export async function listPractisableTopicIds(executor: Executor): Promise<string[]> {
  const availableQuestions = executor
    .select({ id: questions.id })
    .from(questions)
    .where(and(eq(questions.topicId, topics.id), isAvailable));
  const rows = await executor
    .select({ id: topics.id })
    .from(topics)
    .where(exists(availableQuestions));
  return rows.map((row) => row.id);
}

/** Takes unseen questions first, then those last answered wrongly, then the least recently seen. */
export async function selectPracticeQuestionIds(
  executor: Executor,
  { userId, chapterId, level, preferredTopicId, questionCount, seed }: PracticeSelection,
): Promise<string[]> {
  const topicIds = executor
    .select({ id: topics.id })
    .from(topics)
    .where(eq(topics.chapterId, chapterId));
  const lastAnswers = executor
    .selectDistinctOn([answerHistory.questionId])
    .from(answerHistory)
    .where(and(eq(answerHistory.userId, userId), inArray(answerHistory.topicId, topicIds)))
    .orderBy(answerHistory.questionId, sql`${answerHistory.answeredAt} desc`)
    .as('last_answers');
  const rows = await executor
    .select({ id: questions.id, groupId: questions.groupId })
    .from(questions)
    .leftJoin(lastAnswers, eq(lastAnswers.questionId, questions.id))
    .where(and(inArray(questions.topicId, topicIds), eq(questions.level, level), isAvailable))
    .orderBy(
      sql`${questions.topicId} <> ${preferredTopicId ?? ''}`,
      sql`${lastAnswers.isCorrect} nulls first`,
      lastAnswers.answeredAt,
      createShuffledOrder(seed),
    )
    .limit(questionCount);
  return Object.values(groupBy(rows, (row) => row.groupId ?? row.id))
    .flat()
    .map((row) => row.id);
}
