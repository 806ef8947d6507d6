import type { Executor } from '../database/database.js';
import { liveExams } from '../database/schema/live.js';
import { listSectionChoices, type SectionChoices } from '../exams/test-outline.js';
import { requireFound } from '../http/api-error.js';
import { findMockWithPattern, loadSnapshotDefinition } from '../mocks/mocks.repository.js';
import { storeSnapshot } from '../snapshots/snapshots.repository.js';
import { lockLiveExam, matchUnfrozenOpenExams, updateLiveExam } from './live-exams.repository.js';

/** The value of `live_exams.snapshots`: one per combination of choices, the default first. */
export interface FrozenSnapshot {
  sectionChoices: SectionChoices;
  snapshotId: string;
  timingGroups: { durationMin: number }[];
}

/** Fixes the paper of an exam that has opened, once, so every participant gets the same one. */
export async function freezeLiveExam(
  transaction: Executor,
  liveExamId: string,
): Promise<FrozenSnapshot[]> {
  const liveExam = await lockLiveExam(transaction, liveExamId, 'no key update');
  if (liveExam.snapshots) return liveExam.snapshots;

  const { mockTestId } = liveExam;
  const mock = requireFound(await findMockWithPattern(transaction, mockTestId), 'mock', mockTestId);
  const snapshots: FrozenSnapshot[] = [];
  for (const sectionChoices of listSectionChoices(mock.pattern)) {
    const definition = await loadSnapshotDefinition(transaction, mock, sectionChoices);
    const snapshotId = await storeSnapshot(transaction, definition);
    snapshots.push({ sectionChoices, snapshotId, timingGroups: definition.outline.timingGroups });
  }
  await updateLiveExam(transaction, liveExamId, { snapshots });
  return snapshots;
}

/** An edit made after `startsAt` must not reach the paper, even if the scheduled job is late. */
export async function freezeOpenedExams(transaction: Executor, now: Date): Promise<void> {
  const openedExams = await transaction
    .select({ id: liveExams.id })
    .from(liveExams)
    .where(matchUnfrozenOpenExams(now));
  for (const liveExam of openedExams) await freezeLiveExam(transaction, liveExam.id);
}
