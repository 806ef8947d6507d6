import { sql } from 'drizzle-orm';
import type { Executor } from './database.js';

/**
 * Held until the end of every transaction that changes questions, mocks, patterns or reservations,
 * on any replica. Their rows can therefore be locked in any order. No aspirant's request takes it.
 */
const editLockKey = sql`hashtext('editor')`;

export async function lockEdits(transaction: Executor): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(${editLockKey})`);
}

/** Returns false, without waiting, while another transaction holds the lock. */
export async function tryLockEdits(transaction: Executor): Promise<boolean> {
  const { rows } = await transaction.execute<{ isLocked: boolean }>(
    sql`select pg_try_advisory_xact_lock(${editLockKey}) as "isLocked"`,
  );
  return rows[0].isLocked;
}
