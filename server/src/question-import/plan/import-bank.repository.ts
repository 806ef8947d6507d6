import { eq, or, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Executor } from '../../database/database.js';
import {
  chapters,
  questions,
  questionVersions,
  subjects,
  topics,
} from '../../database/schema/content.js';
import type { QuestionContent } from '../../questions/question-content.js';
import { isCurrentVersion } from '../../questions/questions.repository.js';

export interface Catalog {
  subjects: (typeof subjects.$inferSelect)[];
  chapters: (typeof chapters.$inferSelect)[];
  topics: (typeof topics.$inferSelect)[];
}

export type BankQuestion = Pick<
  typeof questions.$inferSelect,
  'id' | 'externalId' | 'groupId' | 'topicId' | 'level' | 'status'
> & { content: QuestionContent };

/** One version of a question. `content` is that of the version. */
export type BankVersion = BankQuestion & { isCurrent: boolean };

const bankQuestionColumns = {
  id: questions.id,
  externalId: questions.externalId,
  groupId: questions.groupId,
  topicId: questions.topicId,
  level: questions.level,
  status: questions.status,
  content: questionVersions.content,
};

export async function loadCatalog(executor: Executor): Promise<Catalog> {
  return {
    subjects: await executor.select().from(subjects),
    chapters: await executor.select().from(chapters).orderBy(chapters.id),
    topics: await executor.select().from(topics).orderBy(topics.id),
  };
}

/** An export writes the id of a question that has no external id, so both identify a question. */
export function listQuestionsByExternalId(
  executor: Executor,
  externalIds: string[],
): Promise<BankQuestion[]> {
  return listQuestions(
    executor,
    or(isAmong(questions.externalId, externalIds), isAmong(questions.id, externalIds)),
  );
}

export function listGroupMembers(executor: Executor, groupIds: string[]): Promise<BankQuestion[]> {
  return listQuestions(executor, isAmong(questions.groupId, groupIds));
}

/** Returns every version, past or current, that has the stem of one of `contents`. */
export async function listVersionsByStem(
  executor: Executor,
  contents: QuestionContent[],
): Promise<BankVersion[]> {
  if (contents.length === 0) return [];
  const stems = contents.map(({ stem }) => (stem.en ?? '') + (stem.hi ?? ''));
  const stem = sql`${questionVersions.content} -> 'stem'`;
  return executor
    .select({
      ...bankQuestionColumns,
      isCurrent: sql<boolean>`${questions.version} = ${questionVersions.version}`,
    })
    .from(questionVersions)
    .innerJoin(questions, eq(questions.id, questionVersions.questionId))
    .where(isAmong(sql`concat(${stem} ->> 'en', ${stem} ->> 'hi')`, stems))
    .orderBy(questions.id);
}

function listQuestions(executor: Executor, condition: SQL | undefined): Promise<BankQuestion[]> {
  return executor
    .select(bankQuestionColumns)
    .from(questions)
    .innerJoin(questionVersions, isCurrentVersion)
    .where(condition);
}

/** Unlike `inArray`, this takes one parameter for any number of values. */
function isAmong(expression: AnyPgColumn | SQL, values: string[]): SQL {
  return sql`${expression} = any(${sql.param(values)}::text[])`;
}
