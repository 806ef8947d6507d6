import { Injectable } from '@nestjs/common';
import { keyBy } from 'es-toolkit';
import { Clock } from '../common/clock.js';
import { addMs, DAY_MS, getIstDate, getIstDayEnd } from '../common/time.js';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { getAccount } from '../profile/users.repository.js';
import { listCatalogTopics } from '../questions/catalog.repository.js';
import { scoreDueAttemptsOfUser } from '../scoring/scoring.repository.js';
import { prepareDailyTest } from './build-daily-test.js';
import { findDailyTest, listDailyAttempts, listQuestionTopicIds } from './daily-test.repository.js';
import type { DailyTestView } from './daily-test.schemas.js';

@Injectable()
export class DailyTestService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async getDailyTest(userId: string): Promise<DailyTestView> {
    const now = this.clock.now();
    const date = getIstDate(now);
    await scoreDueAttemptsOfUser(this.database, userId, now);
    const [account, dailyAttempts, catalog] = await Promise.all([
      getAccount(this.database, userId),
      listDailyAttempts(this.database, userId),
      listCatalogTopics(this.database),
    ]);
    const attempt = dailyAttempts.find(({ refId }) => refId === date);
    const startedTest = attempt && (await findDailyTest(this.database, userId, date));
    const test = startedTest ?? (await prepareDailyTest(this.database, account, now));

    const isMixed = test.weakTopicIds.length === 0;
    const topicIds = isMixed
      ? await listQuestionTopicIds(this.database, test.questionIds)
      : test.weakTopicIds;
    const topicsById = keyBy(catalog, (topic) => topic.topicId);
    const isDone = attempt !== undefined && attempt.state !== 'in_progress';
    const completedDates = dailyAttempts
      .filter(({ correctCount, wrongCount }) => correctCount + wrongCount > 0)
      .map(({ refId }) => refId);
    return {
      date,
      expiresAt: getIstDayEnd(date),
      state: isDone ? 'done' : attempt ? 'in_progress' : 'not_started',
      attemptId: attempt?.id ?? null,
      questionCount: test.questionIds.length,
      correctCount: isDone ? attempt.correctCount : null,
      isMixed,
      topicTitles: topicIds.map((topicId) => topicsById[topicId].topicTitle),
      streakDayCount: countStreakDays(new Set(completedDates), now),
    };
  }
}

/** Counts consecutive completed days. Today does not break the streak before it has ended. */
function countStreakDays(completedDates: Set<string>, now: Date): number {
  let pastDayCount = 0;
  while (completedDates.has(getIstDate(addMs(now, -(pastDayCount + 1) * DAY_MS)))) pastDayCount++;
  return pastDayCount + Number(completedDates.has(getIstDate(now)));
}
