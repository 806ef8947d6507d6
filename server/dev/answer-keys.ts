import { eq } from 'drizzle-orm';
import type { Executor } from '../src/database/database.js';
import { attempts } from '../src/database/schema/attempts.js';
import { requireFound } from '../src/http/api-error.js';
import { listSnapshotQuestions } from '../src/snapshots/snapshots.repository.js';

export interface AnswerKey {
  questionId: string;
  correctIndex: number | null;
}

export async function listAnswerKeys(executor: Executor, attemptId: string): Promise<AnswerKey[]> {
  const rows = await executor.select().from(attempts).where(eq(attempts.id, attemptId));
  const { snapshotId } = requireFound(rows.at(0), 'attempt', attemptId);
  const questions = await listSnapshotQuestions(executor, snapshotId);
  return questions.map(({ id, correctIndex }) => ({ questionId: id, correctIndex }));
}
