import { sql } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { liveExams } from '../database/schema/live.js';
import { freezeLiveExam } from '../live/freeze-live-exam.js';
import { matchUnfrozenOpenExams } from '../live/live-exams.repository.js';

/** Waits for the running edit, on any replica, and blocks others until the transaction ends. */
export async function lockEdits(transaction: Executor): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('editor'))`);
}

/** An edit made after `startsAt` must not reach the paper, even if the scheduled job is late. */
export async function freezeOpenedExams(transaction: Executor, now: Date): Promise<void> {
  const openedExams = await transaction
    .select({ id: liveExams.id })
    .from(liveExams)
    .where(matchUnfrozenOpenExams(now));
  for (const liveExam of openedExams) await freezeLiveExam(transaction, liveExam.id);
}
