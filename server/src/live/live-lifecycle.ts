import { and, eq, isNotNull, lt, lte, sql, type SQL } from 'drizzle-orm';
import { addMs } from '../common/time.js';
import type { Executor } from '../database/database.js';
import { tryLockEdits } from '../database/edit-lock.js';
import { attempts } from '../database/schema/attempts.js';
import { liveExams, type LiveExam } from '../database/schema/live.js';
import { scoreAttempts } from '../scoring/scoring.repository.js';
import { getSnapshot } from '../snapshots/snapshots.repository.js';
import { storeCorrectedSnapshot } from './correct-snapshot.js';
import { freezeLiveExam } from './freeze-live-exam.js';
import {
  claimLiveExam,
  matchUnfrozenOpenExams,
  releaseReservedQuestions,
  updateLiveExam,
} from './live-exams.repository.js';
import { ANSWER_GRACE_MS, RANKING_DELAY_MS } from './live-schedule.js';
import { createRankingSummary } from './ranking-summary.js';
import { insertRankings, listScoreFrequencies, matchLiveAttempts } from './rankings.repository.js';

type Transition = (transaction: Executor, liveExam: LiveExam) => Promise<unknown>;

/**
 * Freezes, closes and ranks the exams that are due. Each transition commits exactly once. An exam
 * that fails does not block the others: the first error is thrown after all have been tried.
 */
export async function advanceLiveExams(executor: Executor, now: Date): Promise<void> {
  const errors: unknown[] = [];
  for (const [isDue, transition] of listTransitions(now)) {
    const dueExams = await executor.select({ id: liveExams.id }).from(liveExams).where(isDue);
    for (const { id } of dueExams) {
      await executor
        .transaction(async (transaction) => {
          const liveExam = await claimLiveExam(transaction, and(eq(liveExams.id, id), isDue));
          if (liveExam) await transition(transaction, liveExam);
        })
        .catch((error: unknown) => errors.push(error));
    }
  }
  if (errors.length > 0) throw errors[0];
}

function listTransitions(now: Date): [isDue: SQL | undefined, transition: Transition][] {
  const { stage, endsAt } = liveExams;
  return [
    [
      matchUnfrozenOpenExams(now),
      (transaction, { id }): Promise<unknown> => freezeLiveExam(transaction, id),
    ],
    [and(eq(stage, 'scheduled'), lt(endsAt, addMs(now, -ANSWER_GRACE_MS))), closeLiveExam],
    [and(eq(stage, 'closed'), lte(endsAt, addMs(now, -RANKING_DELAY_MS))), rankLiveExam],
  ];
}

/** During an edit, which may be waiting for the exam's row, this leaves the exam to the next run. */
async function closeLiveExam(transaction: Executor, liveExam: LiveExam): Promise<void> {
  if (!(await tryLockEdits(transaction))) return;
  await updateLiveExam(transaction, liveExam.id, { stage: 'closed' });
  await releaseReservedQuestions(transaction, liveExam.mockTestId);
}

async function rankLiveExam(transaction: Executor, liveExam: LiveExam): Promise<void> {
  const isExamAttempt = matchLiveAttempts(liveExam.id);
  // Locks in id order, as answer saves do; the statements below lock in no particular order.
  await transaction.execute(sql`
    select count(*) from (select from attempts where ${isExamAttempt} order by id for no key update) locked`);

  const snapshots = await freezeLiveExam(transaction, liveExam.id);
  for (const { snapshotId } of snapshots) {
    const correctedId = await storeCorrectedSnapshot(transaction, snapshotId);
    if (!correctedId) continue;
    await transaction
      .update(attempts)
      .set({ snapshotId: correctedId, dueAt: liveExam.endsAt })
      .where(and(isExamAttempt, eq(attempts.snapshotId, snapshotId)));
  }
  await scoreAttempts(transaction, and(isExamAttempt, isNotNull(attempts.dueAt)) as SQL);
  await transaction.update(attempts).set({ state: 'ranked' }).where(isExamAttempt);
  await insertRankings(transaction, liveExam.id);

  const rankingSummary = createRankingSummary(
    await listScoreFrequencies(transaction, liveExam.id),
    await getSnapshot(transaction, snapshots[0].snapshotId),
  );
  await updateLiveExam(transaction, liveExam.id, { stage: 'ranked', rankingSummary });
}
