import { identity } from 'es-toolkit';
import type { Random } from 'random-js';
import type { BilingualText } from '../../../src/common/localized-text.js';
import { formatNumber, isExact } from '../number-format.js';
import type { OptionText } from '../problem-type.js';
import { createRange } from './integer-math.js';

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
  /** Exclusive bounds on every option. `min` defaults to 0; a negative one allows signed options. */
  min?: number;
  max?: number;
}

const DISTRACTOR_COUNT = 3;
const MAX_DISTRACTOR_FACTOR = 3;
export const NEIGHBOUR_OFFSETS = [1, -1, 2, -2, 3, -3];
const STEPS = [0.1, 0.25, 0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000, 10000];

/** Keeps neighbouring values as round as the key. */
function getDefaultStep(key: number): number {
  const step = STEPS.findLast((candidate) => candidate <= key / 10) ?? STEPS[0];
  if (!isExact(key)) return isExact(key, 1) ? Math.max(step, 0.5) : step;
  if (key >= 15 && isExact(key / 5)) return Math.max(step, 5);
  return Math.max(step, key >= 8 && isExact(key / 2) ? 2 : 1);
}

/** True when `value` is near enough to the positive `key` to be a plausible option. */
export function isComparable(value: number, key: number): boolean {
  return value >= key / MAX_DISTRACTOR_FACTOR && value <= key * MAX_DISTRACTOR_FACTOR;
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
    (value) => isExact(value, keyDecimalCount) && (min < 0 || isComparable(value, key)),
  );
  const neighbours = NEIGHBOUR_OFFSETS.map((offset) => key + offset * step);
  return [...new Set([...plausibleMistakes, ...neighbours].map(roundValue))].filter(
    (value) => value !== roundValue(key) && isInRange(value),
  );
}

/**
 * Selects from `candidates`, earliest first, so that the rank of `key` among the options is uniform
 * as far as `candidates` allow. Their values must be distinct and differ from `key`.
 */
export function selectDistractors<Candidate>(
  random: Random,
  key: number,
  candidates: Candidate[],
  getValue: (candidate: Candidate) => number,
): Candidate[] {
  const lowerCount = random.integer(0, DISTRACTOR_COUNT);
  const lower = candidates.filter((item) => getValue(item) < key).slice(0, lowerCount);
  const upper = candidates
    .filter((item) => getValue(item) > key)
    .slice(0, DISTRACTOR_COUNT - lowerCount);
  return [...new Set([...lower, ...upper, ...candidates])].slice(0, DISTRACTOR_COUNT);
}

/** Prefers `mistakes` to neighbouring values. Returns no distractor for an unusable `key`. */
export function drawDistractors(
  random: Random,
  key: number,
  mistakes: number[],
  settings: ChoiceSettings = {},
): number[] {
  return selectDistractors(random, key, listCandidates(key, mistakes, settings), identity);
}

export function buildChoices(
  random: Random,
  key: number,
  mistakes: number[],
  format: (value: number) => OptionText = formatNumber,
  settings: ChoiceSettings = {},
): Choices {
  const distractors = drawDistractors(random, key, mistakes, settings);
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
  return { answer: String(key), distractors: random.shuffle(createRange(min, max)).map(String) };
}
