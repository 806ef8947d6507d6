import { LANGUAGES } from '../common/localized-text.js';
import type { QuestionPrompt } from './question-content.js';

/**
 * Returns the index in version `target` of the option at `index` in version `source`. An edit can
 * reorder options, so the text decides; an option whose text was edited keeps its index.
 */
export function mapOptionIndex(
  source: QuestionPrompt,
  target: QuestionPrompt,
  index: number,
): number {
  const option = source.options[index];
  const targetIndex = target.options.findIndex((candidate) =>
    LANGUAGES.some((language) => option[language] && candidate[language] === option[language]),
  );
  return targetIndex === -1 ? index : targetIndex;
}
