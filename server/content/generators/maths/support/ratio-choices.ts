import { reduceRatio } from '../../support/integer-math.js';
import type { Choices } from '../../support/numeric-choices.js';
import { formatRatio } from './arithmetic-notation.js';

/** Omits `mistakes` whose terms are so large that the key would stand out. */
export function buildRatioChoices(key: number[], mistakes: number[][]): Choices {
  const maxTerm = Math.max(15, 2 * Math.max(...reduceRatio(key)));
  const plausibleMistakes = mistakes.filter((terms) =>
    reduceRatio(terms).every((term) => term > 0 && term <= maxTerm),
  );
  return { answer: formatRatio(key), distractors: plausibleMistakes.map(formatRatio) };
}
