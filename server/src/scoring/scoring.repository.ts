import { and, eq, inArray, lte, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { attempts } from '../database/schema/attempts.js';

const JOB_BATCH_SIZE = 500;

/**
 * Stores the score of the attempts that match `condition`, and auto-submits those in progress.
 * The caller must have locked them in an earlier statement: this one then sees every answer that
 * was committed while it waited for the locks.
 */
export async function scoreAttempts(transaction: Executor, condition: SQL): Promise<void> {
  await transaction.execute(sql`
    update attempts set
      state = case when state = 'in_progress' then 'auto_submitted' else state end,
      submitted_at = coalesce(submitted_at, deadline),
      due_at = null,
      is_recorded = false,
      (score_units, negative_units, correct_count, wrong_count) = (
        select coalesce(sum(graded.score_units), 0),
          coalesce(-sum(least(graded.score_units, 0)), 0),
          count(*) filter (where graded.outcome = 'correct'),
          count(*) filter (where graded.outcome = 'wrong')
        from graded_questions graded
        where graded.attempt_id = attempts.id and graded.chosen_index is not null
      )
    where ${condition}`);
}

/** Locks the attempts that match `condition` in id order, as answer saves do, and scores them. */
export async function lockAndScoreAttempts(transaction: Executor, condition: SQL): Promise<void> {
  const rows = await transaction
    .select({ id: attempts.id })
    .from(attempts)
    .where(condition)
    .orderBy(attempts.id)
    .for('no key update');
  await scoreAttemptRows(transaction, rows);
}

/** Brings one user's attempts up to date, so that a read does not depend on the scheduled job. */
export async function scoreDueAttemptsOfUser(
  executor: Executor,
  userId: string,
  now: Date,
): Promise<void> {
  const isDue = and(eq(attempts.userId, userId), lte(attempts.dueAt, now)) as SQL;
  if ((await executor.$count(attempts, isDue)) === 0) return;
  await executor.transaction((transaction) => lockAndScoreAttempts(transaction, isDue));
}

export function scoreDueAttemptsById(
  executor: Executor,
  attemptIds: readonly string[],
  now: Date,
): Promise<void> {
  const isDue = and(inArray(attempts.id, attemptIds), lte(attempts.dueAt, now)) as SQL;
  return executor.transaction((transaction) => lockAndScoreAttempts(transaction, isDue));
}

/** Scores one batch of due attempts that no other replica holds, and returns its size. */
export function scoreDueAttemptBatch(executor: Executor, now: Date): Promise<number> {
  return executor.transaction(async (transaction) => {
    const rows = await transaction
      .select({ id: attempts.id })
      .from(attempts)
      .where(lte(attempts.dueAt, now))
      .orderBy(attempts.dueAt)
      .limit(JOB_BATCH_SIZE)
      .for('no key update', { skipLocked: true });
    await scoreAttemptRows(transaction, rows);
    return rows.length;
  });
}

async function scoreAttemptRows(transaction: Executor, rows: { id: string }[]): Promise<void> {
  if (rows.length === 0) return;
  const ids = rows.map((row) => row.id);
  await scoreAttempts(transaction, sql`${attempts.id} = any(${sql.param(ids)})`);
}
