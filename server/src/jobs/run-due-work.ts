import { range } from 'es-toolkit';
import type { Executor } from '../database/database.js';
import { advanceLiveExams } from '../live/live-lifecycle.js';
import { scoreDueAttemptBatch } from '../scoring/scoring.repository.js';

/** Scoring waits on PostgreSQL, which uses one core per connection. */
const SCORING_CONNECTION_COUNT = 2;

/** Does all work that is due at `now`. Due work is rows, so any replica can run this at any time. */
export async function runDueWork(executor: Executor, now: Date): Promise<void> {
  await Promise.all(range(SCORING_CONNECTION_COUNT).map(() => scoreDueAttempts(executor, now)));
  await advanceLiveExams(executor, now);
}

async function scoreDueAttempts(executor: Executor, now: Date): Promise<void> {
  let scoredCount: number;
  do {
    scoredCount = await scoreDueAttemptBatch(executor, now);
  } while (scoredCount > 0);
}
