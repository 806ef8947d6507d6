import type { BilingualText } from '../common/localized-text.js';
import type { Level } from '../questions/question-content.js';
import type { Marks } from './marks.js';

/** A share of a section's topic mix: `questionCount` questions from these chapters. */
export interface QuestionSource {
  chapterIds: string[];
  /** When present, only these topics of the chapters. */
  topicIds?: string[];
  questionCount: number;
}

export interface PatternSection {
  id: string;
  title: BilingualText;
  /** For tabs and table rows. */
  shortTitle: BilingualText;
  questionCount: number;
  marksCorrect: Marks;
  marksWrong: Marks;
  timingGroupIndex: number;
  sources: QuestionSource[];
  /** When true, questions follow the order of `sources` and are not shuffled. */
  isOrderedBySource?: boolean;
}

/** The sections that any option names are replaced by those of the chosen option, in its order. */
export interface PatternChoice {
  id: string;
  title: BilingualText;
  options: {
    id: string;
    title: BilingualText;
    sections: { sectionId: string; title: BilingualText }[];
  }[];
}

export interface ExamPattern {
  year: number;
  /** How the mock differs from the real exam, or what is uncertain. Test Intro shows these. */
  notes: BilingualText[];
  timingGroups: { durationMin: number }[];
  sections: PatternSection[];
  choices: PatternChoice[];
  /** The relative share of each level in a mock. */
  levelWeights: Record<Level, number>;
}

export function matchesSource(
  source: QuestionSource,
  { chapterId, topicId }: { chapterId: string; topicId: string },
): boolean {
  return source.chapterIds.includes(chapterId) && (source.topicIds?.includes(topicId) ?? true);
}
