import type { Random } from 'random-js';
import type { BilingualText } from '../../src/common/localized-text.js';
import type { Level, Stimulus } from '../../src/questions/question-content.js';
import type { ChapterMetadata } from '../content-types.js';

/** A plain string stands for text that is the same in both languages, such as a number. */
export type OptionText = BilingualText | string;

interface ShuffledChoices {
  answer: OptionText;
  /** Results of typical mistakes. The first three that are distinct are used. */
  distractors: OptionText[];
}

/** For options whose order has a meaning, such as references to numbered figures. */
interface OrderedChoices {
  options: OptionText[];
  correctIndex: number;
}

export type Problem = (ShuffledChoices | OrderedChoices) & {
  /** The values that the stem gives, from which a test derives the key by another method. */
  parameters: Record<string, unknown>;
  stimulus?: Stimulus;
  stem: BilingualText;
  solution: BilingualText;
};

/** Five problems on one passage, table or figure. */
export interface ProblemGroup {
  stimulus: Stimulus;
  problems: Problem[];
}

export interface ProblemType {
  /** Unique in its chapter, and part of the ids of its questions. */
  id: string;
  level: Level;
  /** Defaults to the first topic of the chapter. */
  topicId?: string;
  /** Returns undefined to reject the drawn values; it is then called again. */
  generate(random: Random): Problem | ProblemGroup | undefined;
}

export interface ChapterGenerator extends ChapterMetadata {
  problemTypes: ProblemType[];
}
