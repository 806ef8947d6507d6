import { and, desc, eq, getTableColumns, isNull, lte, ne, sql, type SQL } from 'drizzle-orm';
import type { LockStrength } from 'drizzle-orm/pg-core';
import type { Executor } from '../database/database.js';
import { attempts, type Attempt } from '../database/schema/attempts.js';
import { exams, mockTests, type MockTest } from '../database/schema/content.js';
import {
  liveExams,
  liveRankings,
  liveRegistrations,
  type LiveExam,
} from '../database/schema/live.js';
import type { ExamPattern } from '../exams/exam-pattern.js';
import type { TestVariant } from '../exams/test-outline.js';
import { requireFound } from '../http/api-error.js';
import { sectionCountsColumn } from '../mocks/mocks.repository.js';

const MAX_LISTED_COUNT = 100;

const frozenVariantsColumn = sql<TestVariant[] | null>`(
  select json_agg(
    json_build_object('sectionChoices', frozen -> 'sectionChoices', 'outline', outline)
    order by variant_index)
  from jsonb_array_elements(live_exams.snapshots) with ordinality as variant(frozen, variant_index)
  join test_snapshots on test_snapshots.id = (frozen ->> 'snapshotId')::uuid)`;

export interface UserLiveExam extends LiveExam {
  mock: MockTest;
  pattern: ExamPattern;
  sectionCounts: Record<string, number>;
  /** Null until the exam opens. */
  frozenVariants: TestVariant[] | null;
  isRegistered: boolean;
  attempt: Pick<Attempt, 'id' | 'state' | 'deadline'> | null;
  ranking: { rank: number; percentile: number } | null;
}

/**
 * Registration and entry take `key share`, which does not block other participants. Rescheduling
 * and cancelling must take `update`, which waits for them.
 */
export async function lockLiveExam(
  transaction: Executor,
  liveExamId: string,
  strength: LockStrength,
): Promise<LiveExam> {
  const [liveExam] = await transaction
    .select()
    .from(liveExams)
    .where(eq(liveExams.id, liveExamId))
    .for(strength);
  return requireFound(liveExam, 'live exam', liveExamId);
}

export function matchUnfrozenOpenExams(now: Date): SQL | undefined {
  const { stage, startsAt, snapshots } = liveExams;
  return and(eq(stage, 'scheduled'), lte(startsAt, now), isNull(snapshots));
}

/** Locks one exam that matches `condition` and that no other replica is processing. */
export async function claimLiveExam(
  transaction: Executor,
  condition: SQL | undefined,
): Promise<LiveExam | undefined> {
  const [liveExam] = await transaction
    .select()
    .from(liveExams)
    .where(condition)
    .limit(1)
    .for('no key update', { skipLocked: true });
  return liveExam;
}

export async function updateLiveExam(
  executor: Executor,
  liveExamId: string,
  values: Partial<LiveExam>,
): Promise<void> {
  await executor.update(liveExams).set(values).where(eq(liveExams.id, liveExamId));
}

/** Returns the exam `liveExamId`, or without it the latest exams that are not cancelled. */
export function listUserLiveExams(
  executor: Executor,
  userId: string,
  liveExamId?: string,
): Promise<UserLiveExam[]> {
  const isExamRegistration = eq(liveRegistrations.liveExamId, liveExams.id);
  return executor
    .select({
      ...getTableColumns(liveExams),
      mock: mockTests,
      pattern: exams.pattern,
      sectionCounts: sectionCountsColumn,
      frozenVariants: frozenVariantsColumn,
      isRegistered: sql<boolean>`${liveRegistrations.userId} is not null`,
      attempt: { id: attempts.id, state: attempts.state, deadline: attempts.deadline },
      ranking: { rank: liveRankings.rank, percentile: liveRankings.percentile },
    })
    .from(liveExams)
    .innerJoin(mockTests, eq(mockTests.id, liveExams.mockTestId))
    .innerJoin(exams, eq(exams.id, mockTests.examId))
    .leftJoin(liveRegistrations, and(isExamRegistration, eq(liveRegistrations.userId, userId)))
    .leftJoin(
      attempts,
      and(
        eq(attempts.userId, userId),
        eq(attempts.kind, 'live'),
        eq(attempts.refId, sql`${liveExams.id}::text`),
      ),
    )
    .leftJoin(liveRankings, eq(liveRankings.attemptId, attempts.id))
    .where(liveExamId ? eq(liveExams.id, liveExamId) : ne(liveExams.stage, 'cancelled'))
    .orderBy(desc(liveExams.startsAt))
    .limit(MAX_LISTED_COUNT);
}

/** For a row of `questions`: a mock that holds it and has a scheduled live exam, or null. */
export const scheduledMockIdColumn = sql<string | null>`(
  select mock_questions.mock_id from mock_questions
  join live_exams on live_exams.mock_test_id = mock_questions.mock_id
  where mock_questions.question_id = questions.id and live_exams.stage = 'scheduled'
  limit 1)`;

/** Ends the reservation of a mock's questions, unless another scheduled live exam holds them. */
export async function releaseReservedQuestions(executor: Executor, mockId: string): Promise<void> {
  await executor.update(mockTests).set({ isReserved: false }).where(eq(mockTests.id, mockId));
  await executor.execute(sql`
    update questions set reserved_mock_id = ${scheduledMockIdColumn}
    where reserved_mock_id = ${mockId}`);
}
