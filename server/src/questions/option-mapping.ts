import { minBy, range } from 'es-toolkit';
import { LANGUAGES, type LocalizedText } from '../common/localized-text.js';
import { OPTION_COUNT, type QuestionPrompt } from './question-content.js';

/** Every order of the option indexes, the unchanged order first. */
const OPTION_ORDERS = listPermutations(range(OPTION_COUNT));

/**
 * Returns the index in version `target` of the option at `index` in version `source`. An edit can
 * reorder options and change their text, so the one-to-one mapping that preserves the most texts
 * decides, and among equals the one that moves the fewest options.
 */
export function mapOptionIndex(
  source: QuestionPrompt,
  target: QuestionPrompt,
  index: number,
): number {
  const computeCost = (order: number[]): number =>
    order.reduce((cost, targetIndex, sourceIndex) => {
      const changeCount = countChangedTexts(
        source.options[sourceIndex],
        target.options[targetIndex],
      );
      // One changed text outweighs moving every option.
      return cost + changeCount * (OPTION_COUNT + 1) + Number(targetIndex !== sourceIndex);
    }, 0);
  return minBy(OPTION_ORDERS, computeCost)?.[index] ?? index;
}

function countChangedTexts(source: LocalizedText, target: LocalizedText): number {
  return LANGUAGES.filter((language) => source[language] !== target[language]).length;
}

function listPermutations(values: number[]): number[][] {
  if (values.length <= 1) return [values];
  return values.flatMap((value, index) =>
    listPermutations(values.toSpliced(index, 1)).map((rest) => [value, ...rest]),
  );
}
