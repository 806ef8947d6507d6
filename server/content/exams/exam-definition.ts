import type { Exam } from '../../src/database/schema/content.js';
import type { QuestionSource } from '../../src/exams/exam-pattern.js';

export interface ExamDefinition extends Omit<
  Exam,
  'position' | 'seedHash' | 'revision' | 'updatedBy' | 'updatedAt'
> {
  /** Whether the seed adds a draft mock of reserved questions for a live exam. */
  hasLiveMock: boolean;
}

export function takeFromChapters(questionCount: number, ...chapterIds: string[]): QuestionSource {
  return { chapterIds, questionCount };
}

export function takeFromTopic(
  questionCount: number,
  chapterId: string,
  topicId: string,
): QuestionSource {
  return { chapterIds: [chapterId], topicIds: [topicId], questionCount };
}

/** Returns one source per chapter from question counts by chapter id. */
export function createMix(questionCounts: Record<string, number>): QuestionSource[] {
  return Object.entries(questionCounts).map(([chapterId, count]) =>
    takeFromChapters(count, chapterId),
  );
}
