import { and, count, eq } from 'drizzle-orm';
import { createKeyset } from '../common/pagination.js';
import type { Executor } from '../database/database.js';
import {
  chapters,
  questions,
  questionVersions,
  subjects,
  topics,
} from '../database/schema/content.js';
import { bookmarks } from '../database/schema/study.js';
import { isCurrentVersion } from '../questions/questions.repository.js';
import { createSolvedQuestion, solvedQuestionColumns } from '../questions/solved-question.js';
import type { Bookmark, BookmarkQuery, BookmarkSubject } from './bookmarks.schemas.js';

export async function insertBookmark(
  executor: Executor,
  bookmark: typeof bookmarks.$inferInsert,
): Promise<void> {
  await executor.insert(bookmarks).values(bookmark).onConflictDoNothing();
}

export async function deleteBookmark(
  executor: Executor,
  userId: string,
  questionId: string,
): Promise<void> {
  await executor
    .delete(bookmarks)
    .where(and(eq(bookmarks.userId, userId), eq(bookmarks.questionId, questionId)));
}

export async function listBookmarks(
  executor: Executor,
  userId: string,
  query: BookmarkQuery,
): Promise<Bookmark[]> {
  const keyset = createKeyset(query, bookmarks.createdAt, bookmarks.questionId);
  const isInSubject = query.subjectId ? eq(chapters.subjectId, query.subjectId) : undefined;
  const rows = await executor
    .select({ ...solvedQuestionColumns, createdAt: bookmarks.createdAt })
    .from(bookmarks)
    .innerJoin(questions, eq(questions.id, bookmarks.questionId))
    .innerJoin(questionVersions, isCurrentVersion)
    .innerJoin(topics, eq(topics.id, questions.topicId))
    .innerJoin(chapters, eq(chapters.id, topics.chapterId))
    .where(and(eq(bookmarks.userId, userId), isInSubject, keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);
  return rows.map((row) => ({ question: createSolvedQuestion(row), createdAt: row.createdAt }));
}

export function listBookmarkSubjects(
  executor: Executor,
  userId: string,
): Promise<BookmarkSubject[]> {
  return executor
    .select({ id: subjects.id, title: subjects.title, bookmarkCount: count() })
    .from(bookmarks)
    .innerJoin(questions, eq(questions.id, bookmarks.questionId))
    .innerJoin(topics, eq(topics.id, questions.topicId))
    .innerJoin(chapters, eq(chapters.id, topics.chapterId))
    .innerJoin(subjects, eq(subjects.id, chapters.subjectId))
    .where(eq(bookmarks.userId, userId))
    .groupBy(subjects.id)
    .orderBy(subjects.position);
}
