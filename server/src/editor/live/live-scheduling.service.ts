import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Clock } from '../../common/clock.js';
import { createPage, type PageQuery } from '../../common/pagination.js';
import type { Database, Executor } from '../../database/database.js';
import { InjectDatabase } from '../../database/database.module.js';
import { liveExams, type LiveExam } from '../../database/schema/live.js';
import { ApiError, requireFound } from '../../http/api-error.js';
import {
  lockLiveExam,
  releaseReservedQuestions,
  updateLiveExam,
} from '../../live/live-exams.repository.js';
import { getAnswersCloseTime, getLiveStatus } from '../../live/live-schedule.js';
import { RegistrationCounter } from '../../live/registration-counter.js';
import { EditRunner } from '../edit-runner.js';
import {
  countExposedQuestions,
  getEditorMock,
  reserveMockQuestions,
  updateMock,
} from '../mocks/editor-mocks.repository.js';
import { requireFit } from '../mocks/mock-fit.js';
import {
  deleteLiveAttempts,
  listEditorLiveExams,
  lockRefundedUsers,
  refundFreeQuota,
  type EditorLiveExamRow,
} from './live-scheduling.repository.js';
import type {
  EditorLiveExam,
  EditorLiveExamPage,
  LiveWindowRequest,
  ScheduleLiveExamRequest,
} from './live-scheduling.schemas.js';
import { resolveLiveWindow } from './live-window.js';

@Injectable()
export class LiveSchedulingService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly clock: Clock,
    private readonly editRunner: EditRunner,
    private readonly registrationCounter: RegistrationCounter,
  ) {}

  async listLiveExams(query: PageQuery): Promise<EditorLiveExamPage> {
    const rows = await listEditorLiveExams(this.database, query);
    const views = await Promise.all(rows.map((row) => this.createView(row)));
    return createPage(views, query, (view) => [view.startsAt, view.id]);
  }

  async getLiveExam(liveExamId: string): Promise<EditorLiveExam> {
    const rows = await listEditorLiveExams(
      this.database,
      { limit: 1 },
      eq(liveExams.id, liveExamId),
    );
    return this.createView(requireFound(rows.at(0), 'live exam', liveExamId));
  }

  async scheduleLiveExam(
    editorId: string,
    request: ScheduleLiveExamRequest,
  ): Promise<EditorLiveExam> {
    const liveExamId = await this.editRunner.run(editorId, async ({ transaction, now, audit }) => {
      const { mockTestId, confirmedExposedCount = 0 } = request;
      const mock = await getEditorMock(transaction, mockTestId);
      if (mock.liveExamId) throw new ApiError('mock_in_use', `Mock ${mockTestId} is scheduled`);
      requireFit(mock);
      const window = resolveLiveWindow(request, mock.pattern, now);
      const exposedCount = await countExposedQuestions(transaction, mockTestId);
      if (exposedCount > confirmedExposedCount) {
        throw new ApiError(
          'exposure_not_confirmed',
          `${exposedCount} questions are exposed, but confirmedExposedCount is ${confirmedExposedCount}`,
        );
      }
      await reserveMock(transaction, mockTestId);
      const [{ id }] = await transaction
        .insert(liveExams)
        .values({ mockTestId, ...window, ...audit })
        .returning();
      return id;
    });
    return this.getLiveExam(liveExamId);
  }

  async rescheduleLiveExam(
    editorId: string,
    liveExamId: string,
    request: LiveWindowRequest,
  ): Promise<EditorLiveExam> {
    await this.editRunner.run(editorId, async ({ transaction, now, audit }) => {
      const liveExam = await lockLiveExam(transaction, liveExamId, 'update');
      if (!canReschedule(liveExam, now)) {
        throw new ApiError(
          'live_not_editable',
          `Live exam ${liveExamId} has opened or is cancelled`,
        );
      }
      const { pattern } = await getEditorMock(transaction, liveExam.mockTestId);
      await updateLiveExam(transaction, liveExamId, {
        ...resolveLiveWindow(request, pattern, now),
        ...audit,
      });
    });
    return this.getLiveExam(liveExamId);
  }

  /** Idempotent. Attempts are deleted, since a score would reveal keys of a paper that can run again. */
  async cancelLiveExam(editorId: string, liveExamId: string): Promise<EditorLiveExam> {
    await this.editRunner.runWithoutFreezing(editorId, async ({ transaction, now, audit }) => {
      await lockRefundedUsers(transaction, liveExamId);
      const liveExam = await lockLiveExam(transaction, liveExamId, 'update');
      if (liveExam.stage === 'cancelled') return;
      if (!canCancel(liveExam, now)) {
        throw new ApiError('live_not_editable', `Live exam ${liveExamId} has closed`);
      }
      await updateLiveExam(transaction, liveExamId, { stage: 'cancelled', ...audit });
      await refundFreeQuota(transaction, liveExamId);
      await deleteLiveAttempts(transaction, liveExamId);
      const mock = await getEditorMock(transaction, liveExam.mockTestId);
      await releaseReservedQuestions(transaction, mock.id);
      if (mock.status === 'draft') await reserveMock(transaction, mock.id);
    });
    return this.getLiveExam(liveExamId);
  }

  private async createView(row: EditorLiveExamRow): Promise<EditorLiveExam> {
    const now = this.clock.now();
    return {
      ...row,
      ...(await this.registrationCounter.getCounts(row.id)),
      status: getLiveStatus(row, now),
      canReschedule: canReschedule(row, now),
      canCancel: canCancel(row, now),
    };
  }
}

async function reserveMock(transaction: Executor, mockId: string): Promise<void> {
  await updateMock(transaction, mockId, { isReserved: true });
  await reserveMockQuestions(transaction, mockId);
}

/** `snapshots` covers an exam that opened while this request waited for its lock. */
function canReschedule(liveExam: LiveExam, now: Date): boolean {
  return getLiveStatus(liveExam, now) === 'scheduled' && liveExam.snapshots === null;
}

function canCancel({ stage, endsAt }: LiveExam, now: Date): boolean {
  return stage === 'scheduled' && now <= getAnswersCloseTime(endsAt);
}
