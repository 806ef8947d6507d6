import type { PaperQuestion } from '@/src/lib/api/api';
import type { LocalAnswer } from '../local-attempt';

export const QUESTION_STATUSES = [
  'answered',
  'skipped',
  'marked',
  'answeredMarked',
  'notVisited',
] as const;

export type QuestionStatus = (typeof QUESTION_STATUSES)[number];

export function getQuestionStatus(answer: LocalAnswer | undefined): QuestionStatus {
  if (!answer) {
    return 'notVisited';
  }
  if (answer.chosenIndex === null) {
    return answer.markedForReview ? 'marked' : 'skipped';
  }
  return answer.markedForReview ? 'answeredMarked' : 'answered';
}

export function countStatuses(
  questions: PaperQuestion[],
  answers: Record<string, LocalAnswer> | undefined,
): Record<QuestionStatus, number> {
  const counts = { answered: 0, skipped: 0, marked: 0, answeredMarked: 0, notVisited: 0 };
  for (const question of questions) {
    counts[getQuestionStatus(answers?.[question.id])] += 1;
  }
  return counts;
}
