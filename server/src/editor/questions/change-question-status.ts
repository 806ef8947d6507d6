import { inArray, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { questions } from '../../database/schema/content.js';
import { findQuestionDefects } from '../../questions/question-defects.js';
import type { EditContext } from '../edit-runner.js';
import { replaceInAllMocks } from '../mocks/compose-mock.js';
import type { QuestionStatus, StatusChange } from './editor-questions.schemas.js';
import { lockQuestions } from './write-questions.js';

const CHUNK_SIZE = 500;

/** Skips a question that cannot be published, and replaces in every mock one that no longer is. */
export async function changeQuestionStatus(
  context: EditContext,
  questionIds: string[],
  status: QuestionStatus,
): Promise<StatusChange> {
  const { transaction, audit } = context;
  const changedIds: string[] = [];
  let incompleteCount = 0;
  for (const idChunk of chunk(questionIds, CHUNK_SIZE)) {
    const stored = await lockQuestions(transaction, inArray(questions.id, idChunk));
    const differing = stored.filter((question) => question.status !== status);
    const allowedIds = differing
      .filter(({ content }) => status !== 'published' || findQuestionDefects(content).length === 0)
      .map((question) => question.id);
    await transaction
      .update(questions)
      .set({ ...audit, status, seedHash: null, revision: sql`${questions.revision} + 1` })
      .where(inArray(questions.id, allowedIds));
    changedIds.push(...allowedIds);
    incompleteCount += differing.length - allowedIds.length;
  }
  const replacement = await replaceInAllMocks(context, status === 'published' ? [] : changedIds);
  return { changedCount: changedIds.length, incompleteCount, ...replacement };
}
