import { eq } from 'drizzle-orm';
import { getAttemptState } from '../attempts/attempt-timing.js';
import { getOwnAttempt, updateAttempt } from '../attempts/attempts.repository.js';
import type { Executor } from '../database/database.js';
import { attempts, type Attempt } from '../database/schema/attempts.js';
import { ApiError } from '../http/api-error.js';
import { scoreAttempts } from '../scoring/scoring.repository.js';

export function requireFinished(attempt: Attempt, now: Date): void {
  if (getAttemptState(attempt, now) === 'in_progress') {
    throw new ApiError('attempt_in_progress', `Attempt ${attempt.id} has not been submitted`);
  }
}

/**
 * Must precede any response that reveals which answers of an attempt are correct. It makes the
 * score current and stops the attempt from accepting late answers.
 */
export async function sealAttempt(
  transaction: Executor,
  userId: string,
  attemptId: string,
  now: Date,
): Promise<Attempt> {
  const attempt = await getOwnAttempt(transaction, userId, attemptId, { forUpdate: true });
  requireFinished(attempt, now);
  if (attempt.answersCloseAt && now <= attempt.answersCloseAt) {
    throw new ApiError('score_pending', `The live exam of attempt ${attemptId} has not closed`);
  }
  if (attempt.dueAt) await scoreAttempts(transaction, eq(attempts.id, attemptId));
  if (!attempt.isSealed) await updateAttempt(transaction, attemptId, { isSealed: true });
  return attempt;
}
