import Fraction from 'fraction.js';
import type { Random } from 'random-js';
import type { BilingualText } from '../../../../src/common/localized-text.js';
import { formatFraction, formatNumber } from '../../number-format.js';
import type { Problem, ProblemType } from '../../problem-type.js';
import { joinLines } from '../../support/bilingual-text.js';
import { createNumericProblem, labelStep, type Quotient } from '../../support/worked-problem.js';
import { formatOperand, formatPolynomial } from './expression-format.js';

export const QUADRATIC_TOPIC_ID = 'quadratic-equations';

const NO_RELATION = {
  en: 'x = y, or no relation can be established',
  hi: 'x = y, या कोई संबंध स्थापित नहीं किया जा सकता',
};
const RELATIONS = ['x > y', 'x ≥ y', 'x < y', 'x ≤ y', NO_RELATION];
type Relation = (typeof RELATIONS)[number];

function expandRoots([[p, q], [r, s]]: Quotient[]): number[] {
  return [q * s, -(p * s + q * r), p * r];
}

function explainFactors(roots: Quotient[], variable: string): string {
  const factors = roots.map(([p, q]) => `(${formatPolynomial([q, -p], variable)})`).join('');
  return `${factors} = 0 ⇒ ${variable} = ${roots.map((root) => formatFraction(...root)).join(', ')}`;
}

function getRelation(xRoots: Quotient[], yRoots: Quotient[]): Relation {
  const differences = xRoots.flatMap(([p, q]) => yRoots.map(([r, s]) => p * s - r * q));
  if (differences.every((difference) => difference > 0)) return 'x > y';
  if (differences.every((difference) => difference < 0)) return 'x < y';
  if (differences.every((difference) => difference >= 0)) return 'x ≥ y';
  if (differences.every((difference) => difference <= 0)) return 'x ≤ y';
  return NO_RELATION;
}

function explainRelation(relation: Relation): BilingualText {
  return typeof relation === 'string'
    ? {
        en: `Comparing each value of x with each value of y gives ${relation}.`,
        hi: `x के प्रत्येक मान की y के प्रत्येक मान से तुलना करने पर ${relation} मिलता है।`,
      }
    : {
        en: 'x is greater in one pair of values and smaller in another, so no relation can be established.',
        hi: 'मानों के एक युग्म में x बड़ा है और दूसरे में छोटा, अतः कोई संबंध स्थापित नहीं किया जा सकता।',
      };
}

/** Draws the relation first, so that each of the five is the key equally often. */
function generateComparison(random: Random, drawRoot: () => Quotient): Problem | undefined {
  const relation = random.pick(RELATIONS);
  const sign = random.pick([1, -1]);
  const drawSignedRoot = (): Quotient => {
    const { n, d } = new Fraction(...drawRoot());
    return [sign * Number(n), Number(d)];
  };
  for (let attempt = 0; attempt < 300; attempt++) {
    const xRoots = [drawSignedRoot(), drawSignedRoot()];
    const yRoots = [drawSignedRoot(), drawSignedRoot()];
    const distinctCount = new Set([...xRoots, ...yRoots].map(String)).size;
    if (distinctCount < 3 || getRelation(xRoots, yRoots) !== relation) continue;
    const [first, second] = [expandRoots(xRoots), expandRoots(yRoots)];
    const equations = `I. ${formatPolynomial(first)} = 0\nII. ${formatPolynomial(second, 'y')} = 0`;
    return {
      parameters: { first, second },
      stem: {
        en: `Solve both equations and choose the most precise relation between x and y.\n${equations}`,
        hi: `दोनों समीकरणों को हल कीजिए और x तथा y के बीच सबसे सटीक संबंध चुनिए।\n${equations}`,
      },
      answer: relation,
      distractors: random.shuffle(RELATIONS.filter((other) => other !== relation)),
      solution: joinLines(
        `I. ${explainFactors(xRoots, 'x')}`,
        `II. ${explainFactors(yRoots, 'y')}`,
        explainRelation(relation),
      ),
    };
  }
  return undefined;
}

const problemTypes: ProblemType[] = [
  {
    id: 'quadratic-roots',
    level: 'easy',
    generate(random) {
      const [p, q] = [random.integer(1, 9), random.integer(2, 12)].map(
        (magnitude) => magnitude * random.pick([1, -1]),
      );
      if (Math.abs(p) === Math.abs(q)) return undefined;
      const roots = [p, q].map((root): Quotient => [root, 1]);
      const coefficients = expandRoots(roots);
      const equation = `${formatPolynomial(coefficients)} = 0`;
      const formatPair = (...pair: number[]): string => pair.map(formatNumber).join(', ');
      const [sum, product] = [formatNumber(-p - q), formatNumber(p * q)];
      return {
        parameters: { coefficients },
        stem: {
          en: `What are the roots of the equation ${equation}?`,
          hi: `समीकरण ${equation} के मूल क्या हैं?`,
        },
        answer: formatPair(p, q),
        distractors: [formatPair(-p, -q), formatPair(-p, q), formatPair(p, -q)],
        solution: joinLines(
          {
            en: `The two numbers with sum ${sum} and product ${product} are ${formatPair(-p, -q)}.`,
            hi: `योग ${sum} और गुणनफल ${product} वाली दो संख्याएँ ${formatPair(-p, -q)} हैं।`,
          },
          explainFactors(roots, 'x'),
        ),
      };
    },
  },
  {
    id: 'equal-roots',
    level: 'medium',
    generate(random) {
      const [a, root] = [random.integer(2, 6), random.integer(2, 7)];
      const [b, c] = [2 * a * root, a * root ** 2];
      const equation = `${a}x² − kx + ${c} = 0`;
      return createNumericProblem(random, {
        parameters: { a, c },
        stem: {
          en: `For what positive value of k does the equation ${equation} have equal roots?`,
          hi: `k के किस धनात्मक मान के लिए समीकरण ${equation} के मूल बराबर होंगे?`,
        },
        answer: b,
        mistakes: [b / 2, 2 * b, 2 * root, a + c],
        steps: [
          {
            en: 'For equal roots, the discriminant b² − 4ac is zero.',
            hi: 'बराबर मूलों के लिए विविक्तकर b² − 4ac शून्य होता है।',
          },
          `k² = 4 × ${a} × ${c} = ${b ** 2}`,
          `k = ${b}`,
        ],
      });
    },
  },
  {
    id: 'integer-root-comparison',
    level: 'hard',
    generate: (random) => generateComparison(random, () => [random.integer(3, 16), 1]),
  },
  {
    id: 'rational-root-comparison',
    level: 'advanced',
    generate: (random) =>
      generateComparison(random, () => [random.pick([5, 7, 11, 13]), random.integer(2, 4)]),
  },
  {
    id: 'transformed-roots',
    level: 'advanced',
    generate(random) {
      const [sum, product] = [random.integer(3, 8), random.pick([-5, -3, -2, 2, 3, 4, 5])];
      if (sum ** 2 <= 4 * product) return undefined;
      const [newSum, newProduct] = [sum ** 3 - 3 * product * sum, product ** 3];
      const wrongSum = sum ** 3 + 3 * product * sum;
      const formatEquation = (b: number, c: number): string => `${formatPolynomial([1, b, c])} = 0`;
      const equation = formatEquation(-sum, product);
      return {
        parameters: { coefficients: [1, -sum, product] },
        stem: {
          en: `If α and β are the roots of ${equation}, which equation has the roots α³ and β³?`,
          hi: `यदि α और β समीकरण ${equation} के मूल हैं, तो किस समीकरण के मूल α³ और β³ होंगे?`,
        },
        answer: formatEquation(-newSum, newProduct),
        distractors: [newSum, -wrongSum, wrongSum].map((b) => formatEquation(b, newProduct)),
        solution: joinLines(
          `α + β = ${sum}, αβ = ${formatNumber(product)}`,
          `α³ + β³ = ${sum}³ − 3 × ${formatOperand(product)} × ${sum} = ${newSum}`,
          labelStep(
            'Product of the new roots',
            'नए मूलों का गुणनफल',
            `(αβ)³ = ${formatNumber(newProduct)}`,
          ),
          formatEquation(-newSum, newProduct),
        ),
      };
    },
  },
];

export const QUADRATIC_PROBLEM_TYPES = problemTypes.map((type) => ({
  ...type,
  topicId: QUADRATIC_TOPIC_ID,
}));
