import type { CountQuestionsApiArg } from '@/src/lib/api/api';
import { LEVELS, QUESTION_STATUSES } from './question-choices';

export type QuestionFilter = Omit<CountQuestionsApiArg, 'search'>;

/** Reads a filter from route parameters, and drops an unknown level or status. */
export function parseFilter({
  subjectId,
  chapterId,
  topicId,
  level,
  status,
  importId,
}: Partial<Record<keyof QuestionFilter, string>>): QuestionFilter {
  return {
    subjectId,
    chapterId,
    topicId,
    importId,
    level: LEVELS.find((candidate) => candidate === level),
    status: QUESTION_STATUSES.find((candidate) => candidate === status),
  };
}
