import { groupBy } from 'es-toolkit';
import type { Executor } from '../database/database.js';
import { lockEdits } from '../database/edit-lock.js';
import { topics } from '../database/schema/content.js';
import { writeQuestions, type QuestionDraft } from '../editor/questions/write-questions.js';
import { freezeOpenedExams } from '../live/freeze-live-exam.js';
import { planImport } from './plan/plan-import.js';
import type { ImportOptions, ImportReport } from './question-import.schemas.js';

const BATCH_SIZE = 250;

export interface ImportAuthor {
  /** Null for the server command. */
  editorId: string | null;
  now: Date;
}

export interface ImportOutcome {
  report: ImportReport;
  /** The questions that were created or updated. */
  questionIds: string[];
}

export type ProgressListener = (
  processedRowCount: number,
  rowCount: number,
) => Promise<void> | void;

/** Writes every row of the file, or none if the report has errors. */
export async function runImport(
  transaction: Executor,
  bytes: Buffer,
  options: ImportOptions,
  { editorId, now }: ImportAuthor,
  onProgress: ProgressListener,
): Promise<ImportOutcome> {
  // The plan stays valid while the lock is held, and two imports cannot both create a question.
  await lockEdits(transaction);
  const { report, drafts, generalTopics } = await planImport(transaction, bytes, options);
  if (report.errorCount > 0) return { report, questionIds: [] };

  if (report.updatedPublishedCount > 0) await freezeOpenedExams(transaction, now);
  for (const topic of generalTopics) {
    await transaction
      .insert(topics)
      .values({ ...topic, updatedBy: editorId, updatedAt: now })
      .onConflictDoNothing();
  }
  const questionIds: string[] = [];
  let processedRowCount = report.unchangedCount;
  await onProgress(processedRowCount, report.rowCount);
  for (const batch of splitIntoBatches(drafts)) {
    const written = await writeQuestions(transaction, batch, editorId, now);
    questionIds.push(...written.map((question) => question.id));
    processedRowCount += batch.length;
    await onProgress(processedRowCount, report.rowCount);
  }
  return { report, questionIds };
}

/** A group stays in one batch, because the ids that order it ascend only within one write. */
function splitIntoBatches(drafts: QuestionDraft[]): QuestionDraft[][] {
  const groups = groupBy(drafts, ({ groupId }, index) =>
    groupId ? `group ${groupId}` : `row ${index}`,
  );
  const batches: QuestionDraft[][] = [];
  for (const group of Object.values(groups)) {
    const batch = batches.at(-1);
    if (batch && batch.length + group.length <= BATCH_SIZE) batch.push(...group);
    else batches.push(group);
  }
  return batches;
}
