import { createSeededRandom } from '../src/common/seeded-random.js';
import { OPTION_COUNT } from '../src/questions/question-content.js';

export interface OrderedOptions<Option> {
  options: Option[];
  correctIndex: number;
}

/**
 * Orders options deterministically. Each block of four consecutive `ordinal` values in a
 * `seriesId` uses every `correctIndex` once, so keys are balanced and still unpredictable.
 */
export function orderOptions<Option>(
  seriesId: string,
  ordinal: number,
  answer: Option,
  distractors: Option[],
): OrderedOptions<Option> {
  const blockIndex = Math.floor(ordinal / OPTION_COUNT);
  const keyIndexes = createSeededRandom(`${seriesId}:block:${blockIndex}`).shuffle([0, 1, 2, 3]);
  const correctIndex = keyIndexes[ordinal % OPTION_COUNT];
  const shuffled = createSeededRandom(`${seriesId}:${ordinal}`).shuffle([...distractors]);
  return { options: shuffled.toSpliced(correctIndex, 0, answer), correctIndex };
}
