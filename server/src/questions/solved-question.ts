import { z } from 'zod';
import { bilingualTextSchema } from '../common/localized-text.js';
import { chapters, questions, questionVersions, topics } from '../database/schema/content.js';
import { levelSchema, questionContentSchema } from './question-content.js';

/** The current version of a question with its key and solution. */
export const solvedQuestionSchema = questionContentSchema
  .extend({
    id: z.string(),
    subjectId: z.string(),
    chapterId: z.string(),
    topicTitle: bilingualTextSchema,
    level: levelSchema,
    isWithdrawn: z.boolean(),
  })
  .meta({ id: 'SolvedQuestion' });
export type SolvedQuestion = z.infer<typeof solvedQuestionSchema>;

/** For a query that joins `questions`, its current version, `topics` and `chapters`. */
export const solvedQuestionColumns = {
  id: questions.id,
  status: questions.status,
  level: questions.level,
  content: questionVersions.content,
  subjectId: chapters.subjectId,
  chapterId: topics.chapterId,
  topicTitle: topics.title,
};

export type SolvedQuestionRow = {
  [Key in keyof typeof solvedQuestionColumns]: (typeof solvedQuestionColumns)[Key]['_']['data'];
};

export function createSolvedQuestion(row: SolvedQuestionRow): SolvedQuestion {
  const { id, subjectId, chapterId, topicTitle, level, status, content } = row;
  return {
    ...content,
    id,
    subjectId,
    chapterId,
    topicTitle,
    level,
    isWithdrawn: status === 'withdrawn',
  };
}
