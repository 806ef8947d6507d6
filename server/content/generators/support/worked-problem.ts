import Fraction from 'fraction.js';
import type { Random } from 'random-js';
import type { BilingualText } from '../../../src/common/localized-text.js';
import { toBilingualText } from '../generate-chapter.js';
import { formatNumber, formatQuantity, isExact } from '../number-format.js';
import type { OptionText, Problem } from '../problem-type.js';

const DISTRACTOR_COUNT = 3;
const MAX_DISTRACTOR_FACTOR = 4;
const NEIGHBOUR_OFFSETS = [1, -1, 2, -2, 3, -3];

interface WorkedProblem<Value> extends Pick<Problem, 'parameters' | 'stimulus' | 'stem'> {
  /** The lines of the solution. */
  steps: OptionText[];
  answer: Value;
  /** Results of typical mistakes, the most common first. Implausible ones are discarded. */
  mistakes: Value[];
  /** Exclusive upper bound of a plausible option. */
  upperBound?: number;
}

interface NumericProblem extends WorkedProblem<number> {
  /** The most decimals that `answer` may have; 0 by default. */
  decimalCount?: number;
  /** Allows zero and negative values. */
  isSigned?: boolean;
  format?: (value: number) => OptionText;
}

export type Quotient = [numerator: number, denominator: number];

interface FractionProblem extends WorkedProblem<Quotient> {
  format?: (value: Quotient) => string;
}

export function joinSteps(steps: OptionText[]): BilingualText {
  const lines = steps.map(toBilingualText);
  return {
    en: lines.map((line) => line.en).join('\n'),
    hi: lines.map((line) => line.hi).join('\n'),
  };
}

/** Returns the solution line "label = expression". */
export function labelStep(en: string, hi: string, expression: string | number): BilingualText {
  return { en: `${en} = ${expression}`, hi: `${hi} = ${expression}` };
}

export function createUnitFormat(en: string, hi = en): (value: number) => BilingualText {
  return (value) => formatQuantity(value, { en, hi });
}

export function formatDegrees(value: number): string {
  return `${formatNumber(value)}°`;
}

export function formatQuotient([numerator, denominator]: Quotient): string {
  return new Fraction(numerator, denominator).toFraction().replace('-', '−');
}

/** Returns undefined when `answer` is out of range or has more than `decimalCount` decimals. */
export function createNumericProblem(random: Random, problem: NumericProblem): Problem | undefined {
  const { answer, decimalCount = 0, isSigned, upperBound = Infinity } = problem;
  const isInRange = (value: number): boolean => (isSigned || value > 1e-9) && value < upperBound;
  if (!isExact(answer, decimalCount) || !isInRange(answer)) return undefined;

  const scale = 10 ** ([0, 1].find((count) => isExact(answer, count)) ?? 2);
  const spacing = getNeighbourSpacing(Math.abs(Math.round(answer * scale))) / scale;
  const mistakes = problem.mistakes.filter(
    (value) => isExact(value * scale) && (isSigned || isComparable(value, answer)),
  );
  const neighbours = NEIGHBOUR_OFFSETS.map((offset) => answer + offset * spacing);
  const candidates = [...mistakes, ...neighbours].filter(isInRange);
  const distractors = selectDistractors(random, answer, candidates, (value) => value);
  return assembleProblem(problem, distractors, problem.format ?? formatNumber);
}

/** Returns undefined unless `answer` is positive, below `upperBound` and not an integer. */
export function createFractionProblem(
  random: Random,
  problem: FractionProblem,
): Problem | undefined {
  const { answer, upperBound = Infinity } = problem;
  const getValue = ([numerator, denominator]: Quotient): number => numerator / denominator;
  const isPlausible = (quotient: Quotient): boolean =>
    isComparable(getValue(quotient), getValue(answer)) &&
    getValue(quotient) < upperBound &&
    !isExact(getValue(quotient));
  if (getValue(answer) <= 0 || !isPlausible(answer)) return undefined;

  const reduced = new Fraction(...answer);
  const [numerator, denominator] = [Number(reduced.n), Number(reduced.d)];
  const neighbours = [
    ...NEIGHBOUR_OFFSETS.map((offset): Quotient => [numerator + offset, denominator]),
    ...[1, 2, 3].map((offset): Quotient => [numerator, denominator + offset]),
  ];
  const candidates = [...problem.mistakes, ...neighbours].filter(isPlausible);
  const distractors = selectDistractors(random, answer, candidates, getValue);
  return assembleProblem(problem, distractors, problem.format ?? formatQuotient);
}

function isComparable(value: number, answer: number): boolean {
  return value >= answer / MAX_DISTRACTOR_FACTOR && value <= answer * MAX_DISTRACTOR_FACTOR;
}

/** Prefers a divisor of `magnitude`, so that a divisibility test does not reveal the key. */
function getNeighbourSpacing(magnitude: number): number {
  for (let quotient = 8; quotient <= 40; quotient++) {
    if (magnitude > 0 && magnitude % quotient === 0) return magnitude / quotient;
  }
  return Math.max(1, Math.round(magnitude / 20));
}

/** Keeps the first candidate, and selects the others so that the rank of the key is random. */
function selectDistractors<Value>(
  random: Random,
  answer: Value,
  candidates: Value[],
  getValue: (value: Value) => number,
): Value[] {
  const [, first, ...others] = [answer, ...candidates].filter(
    (value, index, all) =>
      all.findIndex((other) => Math.abs(getValue(other) - getValue(value)) < 1e-9) === index,
  );
  if (first === undefined) return [];
  const lower = others.filter((value) => getValue(value) < getValue(answer));
  const higher = others.filter((value) => getValue(value) > getValue(answer));
  // `first` rules out one extreme rank, so the other extreme gets twice the weight.
  const lowerCount = random.pick([0, 1, 2, getValue(first) < getValue(answer) ? 2 : 0]);
  const selected = [...lower.slice(0, lowerCount), ...higher, ...lower.slice(lowerCount)];
  return [first, ...selected].slice(0, DISTRACTOR_COUNT);
}

function assembleProblem<Value>(
  { parameters, stimulus, stem, steps, answer }: WorkedProblem<Value>,
  distractors: Value[],
  format: (value: Value) => OptionText,
): Problem {
  return {
    parameters,
    stimulus,
    stem,
    answer: format(answer),
    distractors: distractors.map((value) => format(value)),
    solution: joinSteps(steps),
  };
}
