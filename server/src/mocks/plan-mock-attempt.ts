import type { AttemptPlan, PlanContext } from '../attempts/attempt-planner.js';
import { computeTimingGroupEnds } from '../attempts/attempt-timing.js';
import { resolveSectionChoices } from '../exams/test-outline.js';
import { ApiError, requireFound } from '../http/api-error.js';
import { consumeQuota } from '../profile/quota.js';
import { storeSnapshot } from '../snapshots/snapshots.repository.js';
import {
  findMockWithPattern,
  hasAttemptedMock,
  isMockVisible,
  loadSnapshotDefinition,
} from './mocks.repository.js';

export async function planMockAttempt(context: PlanContext): Promise<AttemptPlan> {
  const { transaction, account, request, now } = context;
  const visibleMock = await findMockWithPattern(transaction, request.refId, isMockVisible);
  const mock = requireFound(visibleMock, 'mock', request.refId);
  const sectionChoices = resolveSectionChoices(mock.pattern, request.sectionChoices);
  await consumeQuota(transaction, account, 'freeMocksUsed', mock.isFree, now);

  const definition = await loadSnapshotDefinition(transaction, mock, sectionChoices);
  if (definition.questions.length === 0) {
    throw new ApiError('no_questions', `Mock ${mock.id} has no question`);
  }
  return {
    snapshotId: await storeSnapshot(transaction, definition),
    timingGroupEnds: computeTimingGroupEnds(now, definition.outline.timingGroups),
    sectionChoices,
    isCompared: !(await hasAttemptedMock(transaction, account.id, mock.id)),
  };
}
