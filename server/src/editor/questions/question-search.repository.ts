import { and, desc, eq, or, sql, type SQL } from 'drizzle-orm';
import { createKeyset, createPage } from '../../common/pagination.js';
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
import { selectEditorName } from '../editor.schemas.js';
import type {
  EditorQuestion,
  QuestionFilter,
  QuestionPage,
  QuestionQuery,
} from './editor-questions.schemas.js';

type QuestionRow = Omit<EditorQuestion, 'groupSize' | 'mocks'> & { groupId: string | null };

/** Returns a condition on `questions` alone, so it needs no join. */
export function createQuestionCondition(filter: QuestionFilter): SQL | undefined {
  const { search, subjectId, chapterId, topicId, level, status } = filter;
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
  const pageIds = executor
    .select({ id: questions.id })
    .from(questions)
    .where(and(createQuestionCondition(query), scope, keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);
  const rows = await listQuestionSummaries(executor, sql`${questions.id} in ${pageIds}`);
  return createPage(rows, query, (row) => [row.updatedAt, row.id]);
}

/** Returns the questions that match `condition`, last changed first. */
export async function listQuestionSummaries(
  executor: Executor,
  condition: SQL,
): Promise<QuestionRow[]> {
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
