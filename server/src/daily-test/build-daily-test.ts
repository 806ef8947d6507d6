import { chunk, difference, uniq } from 'es-toolkit';
import { listTopicTotals, rankWeakTopics } from '../analysis/topic-totals.repository.js';
import { createSeededRandom } from '../common/seeded-random.js';
import { addMs, DAY_MS, getIstDate, getIstDayStart } from '../common/time.js';
import type { Executor } from '../database/database.js';
import type { User } from '../database/schema/accounts.js';
import type { DailyTest } from '../database/schema/study.js';
import { matchesSource, type QuestionSource } from '../exams/exam-pattern.js';
import { listTargetSources } from '../exams/exams.repository.js';
import { listCatalogTopics, type CatalogTopic } from '../questions/catalog.repository.js';
import { LEVELS, type Level } from '../questions/question-content.js';
import { listAvailableKeys } from '../questions/questions.repository.js';
import { recordAnswerHistory } from '../scoring/answer-history.repository.js';
import {
  findDailyTest,
  selectFreshQuestionIds,
  selectLeastRecentQuestionIds,
  storeDailyTest,
} from './daily-test.repository.js';

const QUESTION_COUNT = 15;
const WEAK_QUESTION_COUNT = 10;
const WEAK_TOPIC_COUNT = 3;
const REPEAT_INTERVAL_MS = 30 * DAY_MS;
const NEW_USER_LEVELS: Level[] = ['easy', 'medium'];

/** Fills the test up to `targetCount` questions from `topicIds`, as far as they reach. */
interface FillStep {
  topicIds: string[];
  targetCount: number;
  levels: readonly Level[];
}

/** Returns today's test, building it on first use and again if a question became unavailable. */
export async function prepareDailyTest(
  executor: Executor,
  user: User,
  now: Date,
): Promise<DailyTest> {
  const istDate = getIstDate(now);
  const stored = await findDailyTest(executor, user.id, istDate);
  if (stored && (await listAvailableKeys(executor, stored.questionIds)).length === QUESTION_COUNT) {
    return stored;
  }
  await recordAnswerHistory(executor, user.id, now);
  const test = await buildDailyTest(executor, user, istDate);
  await storeDailyTest(executor, test);
  return test;
}

async function buildDailyTest(executor: Executor, user: User, istDate: string): Promise<DailyTest> {
  const userId = user.id;
  const seed = `${userId}:${istDate}`;
  const dayStart = getIstDayStart(istDate);
  const catalog = await listCatalogTopics(executor);
  const sources = await listTargetSources(executor, user.targetExamIds);
  const weakTopicIds = rankWeakTopics(await listTopicTotals(executor, userId, dayStart))
    .slice(0, WEAK_TOPIC_COUNT)
    .map((topic) => topic.topicId);
  const steps = listFillSteps(catalog, weakTopicIds, orderMixTopics(catalog, sources, seed));

  const questionIds: string[] = [];
  for (const { topicIds, targetCount, levels } of steps) {
    // Small chunks keep each query to a few topics; the first one nearly always suffices.
    for (const topicChunk of chunk(topicIds, Math.max(targetCount - questionIds.length, 1))) {
      if (questionIds.length >= targetCount) break;
      const freshIds = await selectFreshQuestionIds(executor, {
        userId,
        answeredSince: addMs(dayStart, -REPEAT_INTERVAL_MS),
        excludedIds: questionIds,
        topicIds: topicChunk,
        levels,
        questionCount: targetCount - questionIds.length,
        seed,
      });
      questionIds.push(...freshIds);
    }
  }
  const missingCount = QUESTION_COUNT - questionIds.length;
  if (missingCount > 0) {
    questionIds.push(
      ...(await selectLeastRecentQuestionIds(executor, userId, questionIds, missingCount)),
    );
  }
  return { userId, istDate, questionIds, weakTopicIds };
}

function listFillSteps(
  catalog: CatalogTopic[],
  weakTopicIds: string[],
  mixTopicIds: string[],
): FillStep[] {
  const mixStep = { topicIds: mixTopicIds, targetCount: QUESTION_COUNT, levels: LEVELS };
  if (weakTopicIds.length === 0) return [{ ...mixStep, levels: NEW_USER_LEVELS }, mixStep];

  const weakChapterIds = catalog
    .filter((topic) => weakTopicIds.includes(topic.topicId))
    .map((topic) => topic.chapterId);
  const sameChapterTopicIds = catalog
    .filter((topic) => weakChapterIds.includes(topic.chapterId))
    .map((topic) => topic.topicId);
  return [
    { topicIds: weakTopicIds, targetCount: WEAK_QUESTION_COUNT, levels: LEVELS },
    { topicIds: sameChapterTopicIds, targetCount: WEAK_QUESTION_COUNT, levels: LEVELS },
    { ...mixStep, topicIds: difference(mixTopicIds, weakTopicIds) },
    { ...mixStep, topicIds: sameChapterTopicIds },
  ];
}

/** Shuffles the target exams' topics so that one with more questions in an exam tends to be earlier. */
function orderMixTopics(
  catalog: CatalogTopic[],
  sources: QuestionSource[],
  seed: string,
): string[] {
  const random = createSeededRandom(seed);
  const sourceTopics = sources
    .map((source) => ({
      questionCount: source.questionCount,
      topicIds: catalog
        .filter((topic) => matchesSource(source, topic))
        .map((topic) => topic.topicId),
    }))
    .filter(({ topicIds }) => topicIds.length > 0);
  const weightedIds = sourceTopics.flatMap(({ questionCount, topicIds }) =>
    Array.from({ length: questionCount }, () => random.pick(topicIds)),
  );
  return uniq([
    ...random.shuffle(weightedIds),
    ...sourceTopics.flatMap(({ topicIds }) => topicIds),
  ]);
}
