import { and, desc, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { createKeyset, createPage, type Keyset } from '../../common/pagination.js';
import type { Executor } from '../../database/database.js';
import {
  chapters,
  mockQuestions,
  mockTests,
  questions,
  questionVersions,
  topics,
} from '../../database/schema/content.js';
import { requireFound } from '../../http/api-error.js';
import { findQuestionDefects } from '../../questions/question-defects.js';
import { isCurrentVersion } from '../../questions/questions.repository.js';
import { createSearchQuery } from '../../questions/search-terms.js';
import { selectEditorName } from '../editor-name.js';
import type {
  EditorQuestion,
  QuestionFilter,
  QuestionPage,
  QuestionQuery,
} from './editor-questions.schemas.js';

const LATEST_ROW_COUNT = 2000;

type QuestionRow = Omit<EditorQuestion, 'groupSize' | 'mocks'> & { groupId: string | null };

/** Returns a condition on `questions` alone, so it needs no join. */
export function createQuestionCondition(filter: QuestionFilter): SQL | undefined {
  const { search, subjectId, chapterId, topicId, level, status, importId } = filter;
  return and(
    search ? matchSearchText(search) : undefined,
    subjectId
      ? sql`${questions.topicId} in (select topics.id from topics
          join chapters on chapters.id = topics.chapter_id where subject_id = ${subjectId})`
      : undefined,
    chapterId
      ? sql`${questions.topicId} in (select topics.id from topics where chapter_id = ${chapterId})`
      : undefined,
    topicId ? eq(questions.topicId, topicId) : undefined,
    level && eq(questions.level, level),
    status && eq(questions.status, status),
    importId
      ? sql`${questions.id} in (select unnest(question_ids) from question_imports
          where question_imports.id = ${importId})`
      : undefined,
  );
}

function matchSearchText(searchText: string): SQL | undefined {
  const searchQuery = createSearchQuery(searchText);
  return or(
    searchQuery ? sql`${questions.searchTerms} @@ ${searchQuery}::tsquery` : undefined,
    eq(questions.id, searchText),
    eq(questions.externalId, searchText),
  );
}

export async function searchQuestions(
  executor: Executor,
  query: QuestionQuery,
  scope?: SQL,
): Promise<QuestionPage> {
  const keyset = createKeyset(query, questions.updatedAt, questions.id);
  const ids = await findPageIds(executor, and(createQuestionCondition(query), scope), keyset);
  const rows = await listQuestionSummaries(executor, inArray(questions.id, ids));
  return createPage(rows, query, (row) => [row.updatedAt, row.id]);
}

/**
 * A broad filter fills its page from the latest rows, and a narrow one is found through its indexes.
 * Given one query, PostgreSQL scans every row in page order whenever it overestimates the matches.
 */
async function findPageIds(
  executor: Executor,
  condition: SQL | undefined,
  keyset: Keyset,
): Promise<string[]> {
  const order = sql.join(keyset.orderBy, sql`, `);
  const selectPage = async (candidates: SQL, pageCondition = sql`true`): Promise<string[]> => {
    const { rows } = await executor.execute<{ id: string }>(sql`
      select id from (${candidates}) questions
      where ${pageCondition} order by ${order} limit ${keyset.limit}`);
    return rows.map((row) => row.id);
  };
  const remaining = sql`select * from questions where ${keyset.where ?? sql`true`}`;
  const latestIds = await selectPage(
    sql`${remaining} order by ${order} limit ${LATEST_ROW_COUNT}`,
    condition,
  );
  if (latestIds.length === keyset.limit || !condition) return latestIds;
  // `offset 0` makes PostgreSQL plan the subquery without regard to the order and the limit.
  return selectPage(sql`${remaining} and ${condition} offset 0`);
}

/** Returns the questions that match `condition`, last changed first. */
async function listQuestionSummaries(executor: Executor, condition: SQL): Promise<QuestionRow[]> {
  const { id, externalId, groupId, topicId, level, status, version, revision, updatedAt } =
    questions;
  const rows = await executor
    .select({
      id,
      externalId,
      groupId,
      topicId,
      level,
      status,
      version,
      revision,
      updatedAt,
      updatedByName: selectEditorName(questions.updatedBy),
      isReserved: sql<boolean>`${questions.reservedMockId} is not null`,
      content: questionVersions.content,
      topicTitle: topics.title,
      chapterId: chapters.id,
      chapterTitle: chapters.title,
      subjectId: chapters.subjectId,
    })
    .from(questions)
    .innerJoin(questionVersions, isCurrentVersion)
    .innerJoin(topics, eq(topics.id, topicId))
    .innerJoin(chapters, eq(chapters.id, topics.chapterId))
    .where(condition)
    .orderBy(desc(updatedAt), desc(id));
  return rows.map(({ content, ...row }) => {
    const defects = findQuestionDefects(content);
    return { ...row, ...content, defects, isComplete: defects.length === 0 };
  });
}

export async function getEditorQuestion(
  executor: Executor,
  questionId: string,
): Promise<EditorQuestion> {
  const rows = await listQuestionSummaries(executor, eq(questions.id, questionId));
  const question = requireFound(rows.at(0), 'question', questionId);
  const { groupId } = question;
  const mocks = await executor
    .select({ id: mockTests.id, title: mockTests.title })
    .from(mockQuestions)
    .innerJoin(mockTests, eq(mockTests.id, mockQuestions.mockId))
    .where(eq(mockQuestions.questionId, questionId))
    .orderBy(mockTests.position);
  const groupSize = groupId ? await executor.$count(questions, eq(questions.groupId, groupId)) : 1;
  return { ...question, groupSize, mocks };
}
