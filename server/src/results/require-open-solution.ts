import { and, eq, isNotNull, ne, or } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { attempts, snapshotQuestions } from '../database/schema/attempts.js';
import { ApiError } from '../http/api-error.js';

/** Throws unless the question is in a scored attempt of the user that accepts no more answers. */
export async function requireOpenSolution(
  executor: Executor,
  userId: string,
  questionId: string,
): Promise<void> {
  const rows = await executor
    .select({ id: attempts.id })
    .from(attempts)
    .innerJoin(snapshotQuestions, eq(snapshotQuestions.snapshotId, attempts.snapshotId))
    .where(
      and(
        eq(attempts.userId, userId),
        eq(snapshotQuestions.questionId, questionId),
        isNotNull(attempts.scoreUnits),
        or(ne(attempts.state, 'auto_submitted'), eq(attempts.isSealed, true)),
      ),
    )
    .limit(1);
  if (rows.length === 0) {
    throw new ApiError(
      'solution_not_open',
      `The solution of ${questionId} is not open to this user`,
    );
  }
}
