import { createAttemptRow, type AttemptPlanner } from '../attempts/attempt-planner.js';
import { findReusableAttempt, insertAttempt } from '../attempts/attempts.repository.js';
import type { AttemptKind, StartAttemptRequest } from '../attempts/attempts.schemas.js';
import { planDailyAttempt } from '../daily-test/plan-daily-attempt.js';
import type { Executor } from '../database/database.js';
import type { Attempt } from '../database/schema/attempts.js';
import { ApiError } from '../http/api-error.js';
import { planLiveAttempt } from '../live/plan-live-attempt.js';
import { planMockAttempt } from '../mocks/plan-mock-attempt.js';
import { planPracticeAttempt } from '../practice/plan-practice-attempt.js';
import { getAccount } from '../profile/users.repository.js';
import { planRetryAttempt } from '../results/plan-retry-attempt.js';

const PLANNERS: Record<AttemptKind, AttemptPlanner> = {
  mock: planMockAttempt,
  live: planLiveAttempt,
  practice: planPracticeAttempt,
  daily: planDailyAttempt,
  retry: planRetryAttempt,
};

/** Resumes or creates an attempt. The lock on the user makes parallel starts yield one attempt. */
export async function startAttempt(
  transaction: Executor,
  userId: string,
  request: StartAttemptRequest,
  now: Date,
): Promise<Attempt> {
  const { kind, refId, clientId } = request;
  const account = await getAccount(transaction, userId, { forUpdate: true });

  const existing = await findReusableAttempt(transaction, userId, request);
  if (existing && (existing.kind !== kind || existing.refId !== refId)) {
    throw new ApiError('client_id_reused', `clientId ${clientId} belongs to another test`);
  }
  if (existing) return existing;

  const plan = await PLANNERS[kind]({ transaction, account, request, now });
  return insertAttempt(transaction, createAttemptRow(plan, userId, request, now));
}
