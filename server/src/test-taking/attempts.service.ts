import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { AttemptLoader } from '../attempts/attempt-loader.js';
import {
  createSchedule,
  endTimingGroupEarly,
  getAttemptState,
} from '../attempts/attempt-timing.js';
import {
  getOwnAttempt,
  listOpenAttempts,
  listSavedAnswers,
  updateAttempt,
  type AttemptWithSnapshot,
} from '../attempts/attempts.repository.js';
import type {
  AttemptView,
  FinishTimingGroupRequest,
  OpenAttemptList,
  SavedAnswer,
  StartAttemptRequest,
  SubmitAttemptRequest,
} from '../attempts/attempts.schemas.js';
import { renewSessions, type Session } from '../auth/sessions.repository.js';
import { Batcher, type BatchLimits } from '../common/batcher.js';
import { Clock } from '../common/clock.js';
import { clampTime } from '../common/time.js';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { attempts } from '../database/schema/attempts.js';
import { createOutlineView } from '../exams/outline-view.js';
import { ApiError } from '../http/api-error.js';
import { admitParticipants, type LiveEntry } from '../live/admit-participants.js';
import { recordLevelUnlock } from '../practice/level-progress.repository.js';
import { recordAnswerHistory } from '../scoring/answer-history.repository.js';
import { scoreAttempts, scoreDueAttemptsOfUser } from '../scoring/scoring.repository.js';
import { PaperCache, type EncodedPaper } from '../snapshots/paper-cache.js';
import { startAttempt } from './start-attempt.js';

/** A batch of entries takes six round trips, so it collects for longer than other batches. */
const ENTRY_BATCH_LIMITS: BatchLimits = { windowMs: 40, maxBatchSize: 250 };

@Injectable()
export class AttemptsService {
  private readonly entryBatcher = new Batcher<LiveEntry, string | undefined>(
    (entries) =>
      this.database.transaction((transaction) =>
        admitParticipants(transaction, entries, this.clock.now()),
      ),
    ENTRY_BATCH_LIMITS,
  );

  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly clock: Clock,
    private readonly attemptLoader: AttemptLoader,
    private readonly paperCache: PaperCache,
  ) {}

  async startAttempt(session: Session, request: StartAttemptRequest): Promise<AttemptView> {
    const admittedId =
      request.kind === 'live' && (await this.entryBatcher.run({ session, request }));
    if (admittedId) return this.getAttemptWithoutAnswers(session.userId, admittedId);

    const now = this.clock.now();
    await scoreDueAttemptsOfUser(this.database, session.userId, now);
    const attempt = await this.database.transaction(async (transaction) => {
      const started = await startAttempt(transaction, session.userId, request, now);
      await renewSessions(transaction, [session], now);
      return started;
    });
    return this.getAttempt(session.userId, attempt.id);
  }

  async getAttempt(userId: string, attemptId: string): Promise<AttemptView> {
    const attempt = await this.attemptLoader.getOwnAttempt(userId, attemptId);
    return this.createView(attempt, await listSavedAnswers(this.database, attempt));
  }

  async getAttemptWithoutAnswers(userId: string, attemptId: string): Promise<AttemptView> {
    return this.createView(await this.attemptLoader.getOwnAttempt(userId, attemptId), []);
  }

  async getPaper(userId: string, attemptId: string): Promise<EncodedPaper> {
    const { snapshotId } = await this.attemptLoader.getOwnAttempt(userId, attemptId);
    return this.paperCache.getPaper(snapshotId);
  }

  async listOpenAttempts(userId: string): Promise<OpenAttemptList> {
    const rows = await listOpenAttempts(this.database, userId, this.clock.now());
    return {
      items: rows.map((row) => ({
        ...row,
        title: row.snapshot.title,
        questionCount: createOutlineView(row.snapshot.outline).questionCount,
      })),
    };
  }

  async finishTimingGroup(
    userId: string,
    attemptId: string,
    { timingGroupIndex, finishedAt }: FinishTimingGroupRequest,
  ): Promise<AttemptView> {
    const now = this.clock.now();
    await this.database.transaction(async (transaction) => {
      const attempt = await getOwnAttempt(transaction, userId, attemptId, { forUpdate: true });
      if (attempt.kind !== 'mock' || timingGroupIndex >= attempt.timingGroupEnds.length) {
        throw new ApiError(
          'invalid_request',
          `A ${attempt.kind} attempt cannot finish timingGroupIndex ${timingGroupIndex}`,
        );
      }
      // A queued request can arrive after the auto-submit, when no timer is left to change.
      if (attempt.state !== 'in_progress') return;
      if (timingGroupIndex > 0 && attempt.timingGroupEnds[timingGroupIndex - 1] > now) {
        throw new ApiError(
          'timing_group_locked',
          `Timing group ${timingGroupIndex} has not opened`,
        );
      }
      const endTime = clampTime(finishedAt, attempt.startedAt, now);
      const groupEnds = endTimingGroupEarly(attempt, timingGroupIndex, endTime);
      await updateAttempt(transaction, attemptId, createSchedule(groupEnds));
    });
    return this.getAttempt(userId, attemptId);
  }

  /** Idempotent. A submit made at or after the deadline leaves the attempt to the auto-submit. */
  async submitAttempt(
    userId: string,
    attemptId: string,
    request: SubmitAttemptRequest,
  ): Promise<AttemptView> {
    const now = this.clock.now();
    await this.database.transaction(async (transaction) => {
      const attempt = await getOwnAttempt(transaction, userId, attemptId, { forUpdate: true });
      const submittedAt = clampTime(request.submittedAt ?? now, attempt.startedAt, now);
      const isInTime = attempt.deadline === null || submittedAt < attempt.deadline;
      if (!isInTime || attempt.state === 'submitted' || attempt.state === 'ranked') return;

      await updateAttempt(transaction, attemptId, { state: 'submitted', submittedAt });
      // A live attempt is scored when its exam closes, so an early submit reveals nothing.
      if (attempt.kind !== 'live') await scoreAttempts(transaction, eq(attempts.id, attemptId));
      if (attempt.kind === 'practice') await recordLevelUnlock(transaction, attempt);
    });
    // Recording now spares the next practice set, daily test or analysis that work.
    await recordAnswerHistory(this.database, userId, now);
    return this.getAttempt(userId, attemptId);
  }

  private createView(attempt: AttemptWithSnapshot, answers: SavedAnswer[]): AttemptView {
    const serverTime = this.clock.now();
    const state = getAttemptState(attempt, serverTime);
    return { ...attempt, title: attempt.snapshot.title, state, answers, serverTime };
  }
}
