import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import {
  chapters,
  questions,
  questionVersions,
  subjects,
  topics,
} from '../database/schema/content.js';
import type { QuestionFilter } from '../editor/questions/editor-questions.schemas.js';
import { createQuestionCondition } from '../editor/questions/question-search.repository.js';
import type { Cells } from '../question-import/parser/columns.js';
import { formatContentCells } from '../question-import/parser/content-cells.js';
import { isCurrentVersion } from '../questions/questions.repository.js';

export function countExportRows(executor: Executor, filter: QuestionFilter): Promise<number> {
  return executor.$count(questions, createQuestionCondition(filter));
}

/** The questions of a group are adjacent and in their order. */
export async function listExportRows(executor: Executor, filter: QuestionFilter): Promise<Cells[]> {
  const externalId = sql<string>`coalesce(${questions.externalId}, ${questions.id})`;
  const rows = await executor
    .select({
      external_id: externalId,
      subject: sql<string>`${subjects.title} ->> 'en'`,
      chapter: sql<string>`${chapters.title} ->> 'en'`,
      topic: sql<string>`${topics.title} ->> 'en'`,
      level: questions.level,
      group: sql<string>`coalesce(${questions.groupId}, '')`,
      status: questions.status,
      content: questionVersions.content,
    })
    .from(questions)
    .innerJoin(questionVersions, isCurrentVersion)
    .innerJoin(topics, eq(topics.id, questions.topicId))
    .innerJoin(chapters, eq(chapters.id, topics.chapterId))
    .innerJoin(subjects, eq(subjects.id, chapters.subjectId))
    .where(createQuestionCondition(filter))
    .orderBy(
      subjects.position,
      chapters.position,
      sql`coalesce(${questions.groupId}, ${externalId})`,
      questions.id,
    );
  return rows.map(({ content, ...cells }) => ({ ...cells, ...formatContentCells(content) }));
}
