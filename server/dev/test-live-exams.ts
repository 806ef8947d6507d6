import { eq, inArray } from 'drizzle-orm';
import { computeTimingGroupEnds } from '../src/attempts/attempt-timing.js';
import type { Executor } from '../src/database/database.js';
import { mockQuestions, questions } from '../src/database/schema/content.js';
import { liveExams, type LiveExam } from '../src/database/schema/live.js';
import { requireFound } from '../src/http/api-error.js';
import { findMockWithPattern } from '../src/mocks/mocks.repository.js';

/** Schedules a mock without the editor's checks, so `startsAt` can be in the past. */
export async function insertTestLiveExam(
  executor: Executor,
  mockTestId: string,
  startsAt: Date,
  endsAt?: Date,
): Promise<LiveExam> {
  const { pattern } = requireFound(
    await findMockWithPattern(executor, mockTestId),
    'mock',
    mockTestId,
  );
  const [defaultEnd] = computeTimingGroupEnds(startsAt, pattern.timingGroups).slice(-1);
  const [liveExam] = await executor
    .insert(liveExams)
    .values({ mockTestId, startsAt, endsAt: endsAt ?? defaultEnd })
    .returning();
  const questionIds = executor
    .select({ id: mockQuestions.questionId })
    .from(mockQuestions)
    .where(eq(mockQuestions.mockId, mockTestId));
  await executor
    .update(questions)
    .set({ reservedMockId: mockTestId })
    .where(inArray(questions.id, questionIds));
  return liveExam;
}
