import { and, desc, eq, inArray, notInArray, sql } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { attempts, type Attempt } from '../database/schema/attempts.js';
import { questions } from '../database/schema/content.js';
import { answerHistory, dailyTests, type DailyTest } from '../database/schema/study.js';
import type { Level } from '../questions/question-content.js';
import { createShuffledOrder, isAvailable } from '../questions/questions.repository.js';

export interface FreshQuestionQuery {
  userId: string;
  /** Questions that the user answered at or after this time are left out. */
  answeredSince: Date;
  excludedIds: string[];
  topicIds: string[];
  levels: readonly Level[];
  questionCount: number;
  seed: string;
}

export async function findDailyTest(
  executor: Executor,
  userId: string,
  istDate: string,
): Promise<DailyTest | undefined> {
  const [test] = await executor
    .select()
    .from(dailyTests)
    .where(and(eq(dailyTests.userId, userId), eq(dailyTests.istDate, istDate)));
  return test;
}

export async function storeDailyTest(executor: Executor, test: DailyTest): Promise<void> {
  await executor
    .insert(dailyTests)
    .values(test)
    .onConflictDoUpdate({ target: [dailyTests.userId, dailyTests.istDate], set: test });
}

/** Returns the user's daily attempts, newest first. */
export function listDailyAttempts(
  executor: Executor,
  userId: string,
): Promise<Pick<Attempt, 'id' | 'refId' | 'state' | 'correctCount' | 'wrongCount'>[]> {
  const { id, refId, state, correctCount, wrongCount } = attempts;
  return executor
    .select({ id, refId, state, correctCount, wrongCount })
    .from(attempts)
    .where(and(eq(attempts.userId, userId), eq(attempts.kind, 'daily')))
    .orderBy(desc(refId));
}

export async function listQuestionTopicIds(
  executor: Executor,
  questionIds: string[],
): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ topicId: questions.topicId })
    .from(questions)
    .where(inArray(questions.id, questionIds))
    .orderBy(questions.topicId);
  return rows.map((row) => row.topicId);
}

/** Takes one question from each topic in turn until `questionCount` is reached or none is left. */
export async function selectFreshQuestionIds(
  executor: Executor,
  query: FreshQuestionQuery,
): Promise<string[]> {
  const { rows } = await executor.execute<{ id: string }>(sql`
    select candidate.id
    from unnest(${sql.param(query.topicIds)}::text[]) with ordinality as topic(id, position)
    cross join lateral (
      select id, row_number() over () as turn from (
        select id from questions
        where topic_id = topic.id and ${isAvailable}
          and level = any(${sql.param(query.levels)}) and id <> all(${sql.param(query.excludedIds)})
        order by ${createShuffledOrder(query.seed)}
      ) shuffled
      -- A scalar subquery is evaluated row by row, so the history is probed only up to the limit.
      where (
        select max(answered_at) >= ${query.answeredSince} from answer_history
        where user_id = ${query.userId} and question_id = shuffled.id
      ) is not true
      limit ${query.questionCount}
    ) candidate
    order by candidate.turn, topic.position
    limit ${query.questionCount}`);
  return rows.map((row) => row.id);
}

export async function selectLeastRecentQuestionIds(
  executor: Executor,
  userId: string,
  excludedIds: string[],
  questionCount: number,
): Promise<string[]> {
  const rows = await executor
    .select({ id: questions.id })
    .from(answerHistory)
    .innerJoin(questions, eq(questions.id, answerHistory.questionId))
    .where(
      and(eq(answerHistory.userId, userId), notInArray(questions.id, excludedIds), isAvailable),
    )
    .groupBy(questions.id)
    .orderBy(sql`max(${answerHistory.answeredAt})`, questions.id)
    .limit(questionCount);
  return rows.map((row) => row.id);
}
