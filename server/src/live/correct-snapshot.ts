import { inArray } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';
import type { Executor } from '../database/database.js';
import { questions, questionVersions } from '../database/schema/content.js';
import { mapOptionIndex } from '../questions/option-mapping.js';
import { isCurrentVersion } from '../questions/questions.repository.js';
import {
  getSnapshot,
  listSnapshotQuestions,
  storeSnapshot,
} from '../snapshots/snapshots.repository.js';

/**
 * Returns the id of a snapshot of the same paper with today's keys, in which a withdrawn question
 * has none; or undefined when no key has changed.
 */
export async function storeCorrectedSnapshot(
  transaction: Executor,
  snapshotId: string,
): Promise<string | undefined> {
  const frozenQuestions = await listSnapshotQuestions(transaction, snapshotId);
  const frozenIds = frozenQuestions.map((question) => question.id);
  const currentQuestions = await transaction
    .select({ id: questions.id, status: questions.status, content: questionVersions.content })
    .from(questions)
    .innerJoin(questionVersions, isCurrentVersion)
    .where(inArray(questions.id, frozenIds));
  const currentById = keyBy(currentQuestions, (question) => question.id);

  const correctedQuestions = frozenQuestions.map((frozen) => {
    const { status, content } = currentById[frozen.id];
    const correctIndex = mapOptionIndex(content, frozen.content, content.correctIndex);
    return { ...frozen, correctIndex: status === 'withdrawn' ? null : correctIndex };
  });
  const isUnchanged = correctedQuestions.every(
    (question, index) => question.correctIndex === frozenQuestions[index].correctIndex,
  );
  if (isUnchanged) return undefined;
  const snapshot = await getSnapshot(transaction, snapshotId);
  return storeSnapshot(transaction, { ...snapshot, questions: correctedQuestions });
}
