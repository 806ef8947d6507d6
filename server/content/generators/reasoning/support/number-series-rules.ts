import type { Random } from 'random-js';
import type { BilingualText } from '../../../../src/common/localized-text.js';
import { formatAddend } from '../../number-format.js';
import {
  createRange,
  drawSigned,
  getDifferences,
  isConstant,
  isPrime,
} from '../../support/integer-math.js';

interface NumberSeries {
  terms: number[];
  rule: BilingualText;
  calculations: string[];
}

export type SeriesFactory = (random: Random) => NumberSeries;

interface Step {
  factor?: number;
  addend?: number;
}

const PRIMES = createRange(2, 100).filter(isPrime);

function buildSeries(
  firstTerm: number,
  termCount: number,
  getStep: (stepIndex: number) => Step,
  rule: BilingualText,
): NumberSeries {
  const terms = [firstTerm];
  const calculations = createRange(0, termCount - 2).map((stepIndex) => {
    const { factor = 1, addend = 0 } = getStep(stepIndex);
    const term = terms[stepIndex];
    terms.push(term * factor + addend);
    const product = getStep(stepIndex).factor ? `${term} × ${factor}` : term;
    return `${product}${formatAddend(addend)} = ${terms[stepIndex + 1]}`;
  });
  return { terms, rule, calculations };
}

export const SERIES_RULES = {
  arithmetic: (random) => {
    const addend = drawSigned(random, 4, 17);
    return buildSeries(random.integer(3, 60) - Math.min(0, 5 * addend), 6, () => ({ addend }), {
      en: 'The difference between consecutive terms is constant.',
      hi: 'क्रमागत पदों का अंतर समान है।',
    });
  },
  geometric: (random) => {
    const factor = random.integer(2, 3);
    return buildSeries(random.integer(2, 13), 5, () => ({ factor }), {
      en: `Each term is ${factor} times the previous term.`,
      hi: `प्रत्येक पद पिछले पद का ${factor} गुना है।`,
    });
  },
  growingDifference: (random) => {
    const [firstGap, growth] = [random.integer(2, 12), random.integer(2, 7)];
    const getStep = (index: number): Step => ({ addend: firstGap + growth * index });
    return buildSeries(random.integer(3, 70), 6, getStep, {
      en: `The difference grows by ${growth} at each step.`,
      hi: `अंतर हर चरण में ${growth} बढ़ता है।`,
    });
  },
  interleaved: (random) => {
    const starts = [random.integer(3, 30), random.integer(50, 95)];
    const gaps = [random.integer(3, 9), -random.integer(2, 8)];
    const terms = createRange(0, 7).map(
      (index) => starts[index % 2] + gaps[index % 2] * Math.floor(index / 2),
    );
    return {
      terms,
      rule: { en: 'Two series alternate.', hi: 'इसमें दो शृंखलाएँ एकांतर क्रम में हैं।' },
      calculations: gaps.map((gap, parity) => {
        const subseries = terms.filter((_, index) => index % 2 === parity);
        return `${subseries.join(', ')} (${formatAddend(gap).trim()})`;
      }),
    };
  },
  multiplyAndAdd: (random) => {
    const step = { factor: random.integer(2, 3), addend: drawSigned(random, 1, 5) };
    return buildSeries(random.integer(6, 15), 6, () => step, {
      en: `The same operation repeats: × ${step.factor}${formatAddend(step.addend)}`,
      hi: `हर चरण में एक ही संक्रिया है: × ${step.factor}${formatAddend(step.addend)}`,
    });
  },
  powerDifference: (random) => {
    const [exponent, firstBase] = [random.integer(2, 3), random.integer(1, 5)];
    const getStep = (index: number): Step => ({ addend: (firstBase + index) ** exponent });
    return buildSeries(random.integer(4, 90), 7, getStep, {
      en: `The differences are consecutive ${exponent === 2 ? 'squares' : 'cubes'}.`,
      hi: `अंतर क्रमागत संख्याओं के ${exponent === 2 ? 'वर्ग' : 'घन'} हैं।`,
    });
  },
  primeDifference: (random) => {
    const firstIndex = random.integer(1, 8);
    const getStep = (index: number): Step => ({ addend: PRIMES[firstIndex + index] });
    return buildSeries(random.integer(10, 150), 7, getStep, {
      en: 'The differences are consecutive prime numbers.',
      hi: 'अंतर क्रमागत अभाज्य संख्याएँ हैं।',
    });
  },
  growingFactor: (random) => {
    const [firstFactor, sign] = [random.integer(1, 2), random.pick([1, -1])];
    const firstAddend = random.integer(1, 3);
    const getStep = (index: number): Step => ({
      factor: firstFactor + index,
      addend: sign * (firstAddend + index),
    });
    return buildSeries(random.integer(5, 12), 6, getStep, {
      en: `The multiplier and the number ${sign > 0 ? 'added' : 'subtracted'} both grow by 1.`,
      hi: `गुणक और ${sign > 0 ? 'जोड़ी' : 'घटाई'} जाने वाली संख्या, दोनों 1 से बढ़ते हैं।`,
    });
  },
  squareSecondDifference: (random) => {
    const [firstGap, firstBase] = [random.integer(3, 15), random.integer(2, 5)];
    const squares = createRange(firstBase, firstBase + 4).map((base) => base ** 2);
    const getStep = (index: number): Step => ({
      addend: squares.slice(0, index).reduce((gap, square) => gap + square, firstGap),
    });
    return buildSeries(random.integer(5, 80), 7, getStep, {
      en: `The differences themselves grow by the squares ${squares.join(', ')}.`,
      hi: `पदों के अंतर स्वयं वर्ग संख्याओं ${squares.join(', ')} से बढ़ते हैं।`,
    });
  },
  alternatingAddend: (random) => {
    const [factor, firstAddend] = [random.integer(2, 3), random.integer(1, 5)];
    const getStep = (index: number): Step => ({
      factor,
      addend: (-1) ** index * (firstAddend + index),
    });
    return buildSeries(random.integer(3, 12), 7, getStep, {
      en: `Multiply by ${factor}, then alternately add and subtract consecutive numbers.`,
      hi: `${factor} से गुणा करके क्रमागत संख्याएँ बारी-बारी से जोड़ी और घटाई गई हैं।`,
    });
  },
} satisfies Record<string, SeriesFactory>;

function isArithmetic(values: number[]): boolean {
  return isConstant(getDifferences(values));
}

function isGeometric(values: number[]): boolean {
  return isConstant(values.slice(1).map((value, index) => value / values[index]));
}

function fitsDifferenceRule(values: number[]): boolean {
  if (values.length < 3) return false;
  const primeIndex = PRIMES.indexOf(values[0]);
  return (
    isConstant(values) ||
    isGeometric(values) ||
    (values.length > 3 && values.every((value, index) => value === PRIMES[primeIndex + index])) ||
    fitsDifferenceRule(getDifferences(values))
  );
}

function fitsFactorRule(terms: number[]): boolean {
  return createRange(1, 4).some((firstFactor) =>
    [0, 1].some((growth) => {
      const addends = terms
        .slice(1)
        .map((term, index) => term - terms[index] * (firstFactor + growth * index));
      const unsignedAddends = addends.map((addend, index) => addend * (-1) ** index);
      return isArithmetic(addends) || isArithmetic(unsignedAddends);
    }),
  );
}

/** True when `terms` follows a difference, factor, interleaving or Fibonacci rule. */
export function fitsCommonSeriesRule(terms: number[]): boolean {
  const isInterleaved =
    terms.length >= 6 &&
    [0, 1].every((parity) => isArithmetic(terms.filter((_, index) => index % 2 === parity)));
  const isFibonacci = terms
    .slice(2)
    .every((term, index) => term === terms[index] + terms[index + 1]);
  return isInterleaved || isFibonacci || fitsDifferenceRule(terms) || fitsFactorRule(terms);
}
