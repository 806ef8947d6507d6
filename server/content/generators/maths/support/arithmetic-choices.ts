import type { Random } from 'random-js';
import type { BilingualText } from '../../../../src/common/localized-text.js';
import { formatNumber, formatPercent, isExact } from '../../number-format.js';
import type { OptionText } from '../../problem-type.js';
import { reduceRatio } from './integer-math.js';

/** `distractors` is empty for an unusable key, which makes the framework reject the draw. */
export interface Choices {
  answer: OptionText;
  distractors: OptionText[];
}

interface ChoiceSettings {
  /** The maximum number of decimals in the key. Defaults to 0. */
  decimalCount?: number;
  /** The interval between the key and its neighbouring values. Defaults to about key / 10. */
  step?: number;
  /** Exclusive bounds on every option. */
  min?: number;
  max?: number;
}

const DISTRACTOR_COUNT = 3;
const STEPS = [0.1, 0.25, 0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000, 10000];

/** Keeps neighbouring values as round as the key. */
function getDefaultStep(key: number): number {
  const step = STEPS.findLast((candidate) => candidate <= key / 10) ?? STEPS[0];
  if (!isExact(key)) return isExact(key, 1) ? Math.max(step, 0.5) : step;
  if (key >= 15 && isExact(key / 5)) return Math.max(step, 5);
  return Math.max(step, key >= 8 && isExact(key / 2) ? 2 : 1);
}

/** Lists the `mistakes` that have the precision and magnitude of `key`, then its neighbours. */
function listCandidates(
  key: number,
  mistakes: number[],
  { decimalCount = 0, step = getDefaultStep(key), min = 0, max = Infinity }: ChoiceSettings,
): number[] {
  const keyDecimalCount = [0, 1, 2].find((count) => isExact(key, count)) ?? Infinity;
  const isInRange = (value: number): boolean => value > min + 1e-6 && value < max - 1e-6;
  if (keyDecimalCount > decimalCount || !isInRange(key)) return [];

  const roundValue = (value: number): number => Math.round(value * 100) / 100;
  const plausibleMistakes = mistakes.filter(
    (value) => isExact(value, keyDecimalCount) && value >= key / 3 && value <= key * 3,
  );
  const neighbours = [1, -1, 2, -2, 3, -3].map((offset) => key + offset * step);
  return [...new Set([...plausibleMistakes, ...neighbours].map(roundValue))].filter(
    (value) => value !== roundValue(key) && isInRange(value),
  );
}

/** Draws the rank of `key` among the options uniformly, as far as `candidates` allow. */
function selectDistractors(random: Random, key: number, candidates: number[]): number[] {
  const lowerCount = random.integer(0, DISTRACTOR_COUNT);
  const lower = candidates.filter((value) => value < key).slice(0, lowerCount);
  const upper = candidates.filter((value) => value > key).slice(0, DISTRACTOR_COUNT - lowerCount);
  return [...new Set([...lower, ...upper, ...candidates])].slice(0, DISTRACTOR_COUNT);
}

export function buildChoices(
  random: Random,
  key: number,
  mistakes: number[],
  format: (value: number) => OptionText = formatNumber,
  settings: ChoiceSettings = {},
): Choices {
  const distractors = selectDistractors(random, key, listCandidates(key, mistakes, settings));
  return { answer: format(key), distractors: distractors.map(format) };
}

/** Choices for a signed percentage: two magnitudes, each in both directions. */
export function buildSignedChoices(
  key: number,
  mistakes: number[],
  format: (value: number) => BilingualText,
): Choices {
  const magnitudes = mistakes.map(Math.abs);
  const [other] = listCandidates(Math.abs(key), magnitudes, { decimalCount: 2 });
  return { answer: format(key), distractors: other ? [-key, other, -other].map(format) : [] };
}

/** Choices among the integers from `min` to `max`, for digits and remainders. */
export function buildRangeChoices(random: Random, key: number, min: number, max: number): Choices {
  const values = Array.from({ length: max - min + 1 }, (_, index) => min + index);
  return { answer: String(key), distractors: random.shuffle(values).map(String) };
}

/** Omits `mistakes` whose terms are so large that the key would stand out. */
export function buildRatioChoices(key: number[], mistakes: number[][]): Choices {
  const maxTerm = Math.max(15, 2 * Math.max(...reduceRatio(key)));
  const plausibleMistakes = mistakes.filter((terms) =>
    reduceRatio(terms).every((term) => term > 0 && term <= maxTerm),
  );
  return { answer: formatRatio(key), distractors: plausibleMistakes.map(formatRatio) };
}

/** Formats integer `terms` in lowest terms: 2 : 3 : 5 */
export function formatRatio(terms: number[]): string {
  return reduceRatio(terms).join(' : ');
}

export function formatChange(percent: number): BilingualText {
  const text = formatPercent(Math.abs(percent));
  return percent > 0
    ? { en: `${text} increase`, hi: `${text} की वृद्धि` }
    : { en: `${text} decrease`, hi: `${text} की कमी` };
}

export function formatProfit(percent: number): BilingualText {
  const text = formatPercent(Math.abs(percent));
  return percent > 0
    ? { en: `${text} profit`, hi: `${text} लाभ` }
    : { en: `${text} loss`, hi: `${text} हानि` };
}
