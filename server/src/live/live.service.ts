import { Injectable } from '@nestjs/common';
import { getAttemptState } from '../attempts/attempt-timing.js';
import { Clock } from '../common/clock.js';
import { MINUTE_MS } from '../common/time.js';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { requireFound } from '../http/api-error.js';
import { createDefaultOutlineView, createTestFormat } from '../mocks/test-format.js';
import { describeAccess, GRANTED_ACCESS } from '../profile/quota.js';
import { getAccount, type Account } from '../profile/users.repository.js';
import { listUserLiveExams, lockLiveExam, type UserLiveExam } from './live-exams.repository.js';
import {
  getEntryCloseTime,
  getLiveStatus,
  getRankingTime,
  getSpreadWindowMs,
} from './live-schedule.js';
import type { LiveExamDetail, LiveExamList, LiveExamView } from './live.schemas.js';
import { registerForLiveExam } from './register-for-live-exam.js';

@Injectable()
export class LiveService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async listLiveExams(userId: string): Promise<LiveExamList> {
    const account = await getAccount(this.database, userId);
    const rows = await listUserLiveExams(this.database, userId);
    return { items: rows.map((row) => createLiveExamView(row, account, this.clock.now())) };
  }

  async getLiveExam(userId: string, liveExamId: string): Promise<LiveExamDetail> {
    const account = await getAccount(this.database, userId);
    const rows = await listUserLiveExams(this.database, userId, liveExamId);
    const row = requireFound(rows.at(0), 'live exam', liveExamId);
    return {
      ...createLiveExamView(row, account, this.clock.now()),
      format: createTestFormat(row.pattern, row.sectionCounts),
    };
  }

  async register(userId: string, liveExamId: string): Promise<LiveExamDetail> {
    await this.database.transaction(async (transaction) => {
      const account = await getAccount(transaction, userId, { forUpdate: true });
      const liveExam = await lockLiveExam(transaction, liveExamId, 'key share');
      await registerForLiveExam(transaction, account, liveExam, this.clock.now());
    });
    return this.getLiveExam(userId, liveExamId);
  }
}

function createLiveExamView(row: UserLiveExam, account: Account, now: Date): LiveExamView {
  const { mock, attempt, startsAt, endsAt } = row;
  return {
    ...row,
    ...createDefaultOutlineView(row.pattern, row.sectionCounts),
    ...(row.isRegistered ? GRANTED_ACCESS : describeAccess(account, 'freeLiveUsed', true, now)),
    examId: mock.examId,
    title: mock.title,
    status: getLiveStatus(row, now),
    entryClosesAt: getEntryCloseTime(endsAt),
    rankingAt: getRankingTime(endsAt),
    durationMin: Math.round((endsAt.getTime() - startsAt.getTime()) / MINUTE_MS),
    participantCount: row.rankingSummary?.participantCount ?? null,
    spreadWindowMs: getSpreadWindowMs(row.registeredCount),
    attempt: attempt && { id: attempt.id, state: getAttemptState(attempt, now) },
    rank: row.ranking?.rank ?? null,
    percentile: row.ranking?.percentile ?? null,
  };
}
