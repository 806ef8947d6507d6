import { uniqBy } from 'es-toolkit';
import Fraction from 'fraction.js';
import type { Random } from 'random-js';
import type { BilingualText } from '../../../src/common/localized-text.js';
import { toBilingualText } from '../generate-chapter.js';
import { formatFraction, formatNumber, isExact } from '../number-format.js';
import type { OptionText, Problem } from '../problem-type.js';
import { joinLines, stateAnswer } from './bilingual-text.js';
import { createRange } from './integer-math.js';
import {
  NEIGHBOUR_OFFSETS,
  buildChoices,
  isComparable,
  selectDistractors,
  type Choices,
} from './numeric-choices.js';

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
  /** The interval between neighbouring options. Defaults to a divisor of `answer`. */
  step?: number;
  format?: (value: number) => OptionText;
}

export type Quotient = [numerator: number, denominator: number];

interface FractionProblem extends WorkedProblem<Quotient> {
  format?: (value: Quotient) => string;
}

/** Returns the solution line "label = expression". */
export function labelStep(en: string, hi: string, expression: string | number): BilingualText {
  return { en: `${en} = ${expression}`, hi: `${hi} = ${expression}` };
}

/** Returns undefined when `answer` is out of range or has more than `decimalCount` decimals. */
export function createNumericProblem(random: Random, problem: NumericProblem): Problem | undefined {
  const { answer, mistakes, decimalCount, isSigned, upperBound, format = formatNumber } = problem;
  const choices = buildChoices(random, answer, mistakes, format, {
    decimalCount,
    step: problem.step ?? getDivisorStep(answer),
    min: isSigned ? -Infinity : 0,
    max: upperBound,
  });
  return choices.distractors.length > 0 ? assembleProblem(problem, choices) : undefined;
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
  const format = problem.format ?? ((quotient: Quotient): string => formatFraction(...quotient));
  const candidates = uniqBy(
    [answer, ...problem.mistakes, ...neighbours].filter(isPlausible),
    getValue,
  ).slice(1);
  return assembleProblem(problem, {
    answer: format(answer),
    distractors: selectDistractors(random, getValue(answer), candidates, getValue).map(format),
  });
}

/** Prefers a divisor of `answer`, so that a divisibility test does not reveal the key. */
function getDivisorStep(answer: number): number {
  const scale = 10 ** ([0, 1].find((count) => isExact(answer, count)) ?? 2);
  const magnitude = Math.abs(Math.round(answer * scale));
  const quotient = createRange(8, 40).find((value) => magnitude > 0 && magnitude % value === 0);
  return Math.max(1, Math.round(magnitude / (quotient ?? 20))) / scale;
}

/** Appends the key to the solution unless the last step states it with its unit. */
function assembleProblem(
  { parameters, stimulus, stem, steps }: WorkedProblem<unknown>,
  choices: Choices,
): Problem {
  const working = joinLines(...steps);
  const isKeyStated = working.en.endsWith(toBilingualText(choices.answer).en);
  const solution = isKeyStated ? working : joinLines(working, stateAnswer(choices.answer));
  return { parameters, stimulus, stem, ...choices, solution };
}
