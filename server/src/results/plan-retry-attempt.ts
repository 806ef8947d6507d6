import type { AttemptPlan, PlanContext } from '../attempts/attempt-planner.js';
import { ApiError } from '../http/api-error.js';
import { listAvailableKeys } from '../questions/questions.repository.js';
import { getSnapshot, storeUntimedSnapshot } from '../snapshots/snapshots.repository.js';
import { listWrongQuestionIds } from './results.repository.js';
import { sealAttempt } from './seal-attempt.js';

export async function planRetryAttempt(context: PlanContext): Promise<AttemptPlan> {
  const { transaction, account, request, now } = context;
  const source = await sealAttempt(transaction, account.id, request.refId, now);
  const wrongIds = await listWrongQuestionIds(transaction, source.id);
  const questions = await listAvailableKeys(transaction, wrongIds);
  if (questions.length === 0) {
    throw new ApiError('no_questions', `Attempt ${source.id} has no wrong answer to retry`);
  }
  const { title } = await getSnapshot(transaction, source.snapshotId);
  return {
    snapshotId: await storeUntimedSnapshot(transaction, title, questions),
    timingGroupEnds: [],
  };
}
