import { and, eq, inArray, notExists } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import { computeSha256 } from '../common/hash.js';
import type { BilingualText } from '../common/localized-text.js';
import type { Executor } from '../database/database.js';
import {
  attempts,
  snapshotQuestions,
  testSnapshots,
  type TestSnapshot,
} from '../database/schema/attempts.js';
import { questionVersions } from '../database/schema/content.js';
import { convertToUnits } from '../exams/marks.js';
import type { TestOutline } from '../exams/test-outline.js';
import type { QuestionContent } from '../questions/question-content.js';
import type { QuestionKey } from '../questions/questions.repository.js';

export interface SnapshotDefinition {
  title: BilingualText;
  outline: TestOutline;
  marksScale: number;
  /** In test order: the `questionCount` questions of each section of `outline` in turn. */
  questions: QuestionKey[];
}

export interface SnapshotQuestion extends QuestionKey {
  sectionIndex: number;
  content: QuestionContent;
}

/** Stores the snapshot unless an equal one exists, and returns its id. */
export async function storeSnapshot(
  transaction: Executor,
  { title, outline, marksScale, questions }: SnapshotDefinition,
): Promise<string> {
  const slots = outline.sections.flatMap((section, sectionIndex) =>
    Array.from({ length: section.questionCount }, () => ({
      sectionIndex,
      timingGroupIndex: section.timingGroupIndex,
      correctUnits: convertToUnits(section.marksCorrect, marksScale),
      wrongUnits: convertToUnits(section.marksWrong, marksScale),
    })),
  );
  const rows = questions.map((question, questionIndex) => ({
    ...slots[questionIndex],
    questionIndex,
    questionId: question.id,
    questionVersion: question.version,
    correctIndex: question.correctIndex,
  }));
  // The id is a hash of the keys, so it must never appear in a response.
  const id = computeSha256(JSON.stringify([title, outline, marksScale, rows])).slice(0, 32);
  const maxScoreUnits = sumBy(rows, (row) => row.correctUnits);

  const { rowCount } = await transaction
    .insert(testSnapshots)
    .values({ id, title, outline, marksScale, maxScoreUnits })
    .onConflictDoNothing();
  if (rowCount === 1 && rows.length > 0) {
    await transaction
      .insert(snapshotQuestions)
      .values(rows.map((row) => ({ ...row, snapshotId: id })));
  }
  return id;
}

/** Stores a set of one section without a fixed duration, scored +1 and 0. */
export function storeUntimedSnapshot(
  transaction: Executor,
  title: BilingualText,
  questions: QuestionKey[],
): Promise<string> {
  const section = {
    id: 'all',
    title,
    shortTitle: title,
    questionCount: questions.length,
    marksCorrect: '1',
    marksWrong: '0',
    timingGroupIndex: 0,
  };
  const outline = { timingGroups: [], sections: [section] };
  return storeSnapshot(transaction, { title, outline, marksScale: 1, questions });
}

/** Deletes those of `snapshotIds` that no attempt references, committed or being inserted. */
export async function deleteUnusedSnapshots(
  transaction: Executor,
  snapshotIds: string[],
): Promise<void> {
  const references = transaction
    .select({ id: attempts.id })
    .from(attempts)
    .where(eq(attempts.snapshotId, testSnapshots.id));
  const rows = await transaction
    .select({ id: testSnapshots.id })
    .from(testSnapshots)
    .where(and(inArray(testSnapshots.id, snapshotIds), notExists(references)))
    .for('update', { skipLocked: true });
  const unusedIds = rows.map((row) => row.id);
  await transaction
    .delete(snapshotQuestions)
    .where(inArray(snapshotQuestions.snapshotId, unusedIds));
  await transaction.delete(testSnapshots).where(inArray(testSnapshots.id, unusedIds));
}

export async function getSnapshot(executor: Executor, snapshotId: string): Promise<TestSnapshot> {
  const [snapshot] = await executor
    .select()
    .from(testSnapshots)
    .where(eq(testSnapshots.id, snapshotId));
  return snapshot;
}

/** Returns the questions in test order, each with the content of the version in the snapshot. */
export function listSnapshotQuestions(
  executor: Executor,
  snapshotId: string,
): Promise<SnapshotQuestion[]> {
  return executor
    .select({
      id: snapshotQuestions.questionId,
      version: snapshotQuestions.questionVersion,
      correctIndex: snapshotQuestions.correctIndex,
      sectionIndex: snapshotQuestions.sectionIndex,
      content: questionVersions.content,
    })
    .from(snapshotQuestions)
    .innerJoin(
      questionVersions,
      and(
        eq(questionVersions.questionId, snapshotQuestions.questionId),
        eq(questionVersions.version, snapshotQuestions.questionVersion),
      ),
    )
    .where(eq(snapshotQuestions.snapshotId, snapshotId))
    .orderBy(snapshotQuestions.questionIndex);
}
