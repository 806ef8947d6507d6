import { Injectable } from '@nestjs/common';
import { getAttemptState } from '../attempts/attempt-timing.js';
import { Clock } from '../common/clock.js';
import { MINUTE_MS } from '../common/time.js';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { createOutlineView } from '../exams/outline-view.js';
import { listVariants, type TestVariant } from '../exams/test-outline.js';
import { requireFound } from '../http/api-error.js';
import { createTestFormat } from '../mocks/test-format.js';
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
import { RegistrationCounter } from './registration-counter.js';

@Injectable()
export class LiveService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly clock: Clock,
    private readonly registrationCounter: RegistrationCounter,
  ) {}

  async listLiveExams(userId: string): Promise<LiveExamList> {
    const account = await getAccount(this.database, userId);
    const rows = await listUserLiveExams(this.database, userId);
    return { items: await Promise.all(rows.map((row) => this.createView(row, account))) };
  }

  async getLiveExam(userId: string, liveExamId: string): Promise<LiveExamDetail> {
    const account = await getAccount(this.database, userId);
    const rows = await listUserLiveExams(this.database, userId, liveExamId);
    const row = requireFound(rows.at(0), 'live exam', liveExamId);
    return {
      ...(await this.createView(row, account)),
      format: createTestFormat(row.pattern, listLiveVariants(row)),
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

  private async createView(row: UserLiveExam, account: Account): Promise<LiveExamView> {
    // A ranked exam shows its stored participant count, so its registrations are not counted.
    const registeredCount =
      row.rankingSummary?.participantCount ??
      (await this.registrationCounter.getCounts(row.id)).registeredCount;
    const now = this.clock.now();
    const { mock, attempt, startsAt, endsAt } = row;
    return {
      ...row,
      ...createOutlineView(listLiveVariants(row)[0].outline),
      ...(row.isRegistered ? GRANTED_ACCESS : describeAccess(account, 'freeLiveUsed', true, now)),
      examId: mock.examId,
      title: mock.title,
      status: getLiveStatus(row, now),
      entryClosesAt: getEntryCloseTime(endsAt),
      rankingAt: getRankingTime(endsAt),
      durationMin: Math.round((endsAt.getTime() - startsAt.getTime()) / MINUTE_MS),
      participantCount: row.rankingSummary?.participantCount ?? null,
      registeredCount,
      spreadWindowMs: getSpreadWindowMs(registeredCount),
      attempt: attempt && { id: attempt.id, state: getAttemptState(attempt, now) },
      rank: row.ranking?.rank ?? null,
      percentile: row.ranking?.percentile ?? null,
    };
  }
}

/** Once the exam has opened, its frozen paper counts, whatever the pattern and the mock now hold. */
function listLiveVariants({ frozenVariants, pattern, sectionCounts }: UserLiveExam): TestVariant[] {
  return frozenVariants ?? listVariants(pattern, sectionCounts);
}
