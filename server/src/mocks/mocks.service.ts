import { Injectable } from '@nestjs/common';
import { and, eq, type SQL } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';
import { Clock } from '../common/clock.js';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { mockTests } from '../database/schema/content.js';
import type { ExamPattern } from '../exams/exam-pattern.js';
import { listExams } from '../exams/exams.repository.js';
import { convertToScore } from '../exams/marks.js';
import { createOutlineView } from '../exams/outline-view.js';
import { listVariants, type TestVariant } from '../exams/test-outline.js';
import { requireFound } from '../http/api-error.js';
import { describeAccess, GRANTED_ACCESS } from '../profile/quota.js';
import { getAccount } from '../profile/users.repository.js';
import { scoreDueAttemptsOfUser } from '../scoring/scoring.repository.js';
import {
  isMockVisible,
  listLatestMockAttempts,
  listMocks,
  type LatestMockAttempt,
} from './mocks.repository.js';
import type { MockDetail, MockList, MockSummary } from './mocks.schemas.js';
import { createTestFormat } from './test-format.js';

type UserMock = MockSummary & { pattern: ExamPattern; variants: TestVariant[] };

@Injectable()
export class MocksService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async listMocks(userId: string): Promise<MockList> {
    const mocks = await this.loadUserMocks(userId);
    // Withdrawals or a pattern edit can leave a published mock without a question.
    return { items: mocks.filter((mock) => mock.questionCount > 0 || mock.openAttemptId !== null) };
  }

  async getMock(userId: string, mockId: string): Promise<MockDetail> {
    const mocks = await this.loadUserMocks(userId, eq(mockTests.id, mockId));
    const mock = requireFound(mocks.at(0), 'mock', mockId);
    return { ...mock, format: createTestFormat(mock.pattern, mock.variants) };
  }

  private async loadUserMocks(userId: string, condition?: SQL): Promise<UserMock[]> {
    const now = this.clock.now();
    await scoreDueAttemptsOfUser(this.database, userId, now);
    const [account, exams, mocks, latestAttempts] = await Promise.all([
      getAccount(this.database, userId),
      listExams(this.database),
      listMocks(this.database, and(isMockVisible, condition)),
      listLatestMockAttempts(this.database, userId),
    ]);
    const examsById = keyBy(exams, (exam) => exam.id);

    return mocks.map((mock) => {
      const { pattern } = examsById[mock.examId];
      const variants = listVariants(pattern, mock.sectionCounts);
      const latest = latestAttempts.find((attempt) => attempt.mockId === mock.id);
      const openAttemptId = latest?.scoreUnits === null ? latest.id : null;
      return {
        ...mock,
        ...createOutlineView(variants[0].outline),
        ...(openAttemptId
          ? GRANTED_ACCESS
          : describeAccess(account, 'freeMocksUsed', mock.isFree, now)),
        pattern,
        variants,
        openAttemptId,
        lastResult: createLastResult(latest),
      };
    });
  }
}

function createLastResult(attempt: LatestMockAttempt | undefined): MockSummary['lastResult'] {
  if (!attempt || attempt.scoreUnits === null) return null;
  return {
    attemptId: attempt.id,
    score: convertToScore(attempt.scoreUnits, attempt.marksScale),
    maxScore: convertToScore(attempt.maxScoreUnits, attempt.marksScale),
  };
}
