import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import type { LocalizedText } from '../common/localized-text.js';
import type { Executor } from '../database/database.js';
import { questions, questionVersions } from '../database/schema/content.js';

/** The current version of a question, as a snapshot records it. */
export interface QuestionKey {
  id: string;
  version: number;
  correctIndex: number | null;
}

/** The join condition from `questions` to its current `question_versions` row. */
export const isCurrentVersion = and(
  eq(questionVersions.questionId, questions.id),
  eq(questionVersions.version, questions.version),
) as SQL;

/** Whether a question may enter a new mock, practice set or daily test. */
export const isAvailable = and(
  eq(questions.status, 'published'),
  isNull(questions.reservedMockId),
) as SQL;

export const questionKeyColumns = {
  id: questions.id,
  version: questions.version,
  correctIndex: sql<number>`(${questionVersions.content} ->> 'correctIndex')::int`,
};

/** Returns the available questions among `questionIds`, in that order. */
export async function listAvailableKeys(
  executor: Executor,
  questionIds: string[],
): Promise<QuestionKey[]> {
  const keys = await executor
    .select(questionKeyColumns)
    .from(questions)
    .innerJoin(questionVersions, isCurrentVersion)
    .where(and(inArray(questions.id, questionIds), isAvailable));
  return sortBy(keys, [(key): number => questionIds.indexOf(key.id)]);
}

/** An ordering that is pseudo-random, fixed by `seed`, and keeps each question group together. */
export function createShuffledOrder(seed: string): SQL {
  return sql`hashtext(coalesce(${questions.groupId}, ${questions.id}) || ${seed}), ${questions.id}`;
}

export const stemColumn = sql<LocalizedText>`${questionVersions.content} -> 'stem'`;
