import type { Executor } from '../database/database.js';
import { advanceLiveExams } from '../live/live-lifecycle.js';
import { scoreDueAttemptBatch } from '../scoring/scoring.repository.js';

/** Does all work that is due at `now`. Due work is rows, so any replica can run this at any time. */
export async function runDueWork(executor: Executor, now: Date): Promise<void> {
  let scoredCount: number;
  do {
    scoredCount = await scoreDueAttemptBatch(executor, now);
  } while (scoredCount > 0);
  await advanceLiveExams(executor, now);
}
