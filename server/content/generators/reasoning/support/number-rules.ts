import type { Random } from 'random-js';
import type { BilingualText } from '../../../../src/common/localized-text.js';
import { formatAddend } from '../../number-format.js';
import { createRange, drawSigned, isConstant } from '../../support/integer-math.js';

/** Maps the leading numbers of a pair or triad to its last number. */
interface NumberRule {
  /** Operand names: n for a pair; a and b for a triad. */
  variables: string[];
  maxOperand: number;
  /** The rule in terms of `variables`, such as "n² + 3". */
  formula: string;
  evaluate(operands: number[]): number;
}

export type NumberRuleFactory = (random: Random) => NumberRule;

export const WHOLE_NUMBER_NOTE: BilingualText = {
  en: '(Operate on the whole numbers, without splitting them into digits.)',
  hi: '(संख्याओं को अंकों में तोड़े बिना, पूरी संख्याओं पर संक्रियाएँ कीजिए।)',
};

function createPairRule(
  formula: string,
  maxOperand: number,
  evaluate: (n: number) => number,
): NumberRule {
  return { variables: ['n'], maxOperand, formula, evaluate: ([n]) => evaluate(n) };
}

function createTriadRule(formula: string, evaluate: (a: number, b: number) => number): NumberRule {
  return { variables: ['a', 'b'], maxOperand: 15, formula, evaluate: ([a, b]) => evaluate(a, b) };
}

export const NUMBER_RULES = {
  multiple: (random) => {
    const factor = random.integer(3, 9);
    return createPairRule(`n × ${factor}`, 20, (n) => n * factor);
  },
  power: (random) =>
    random.pick([createPairRule('n²', 20, (n) => n ** 2), createPairRule('n³', 10, (n) => n ** 3)]),
  linear: (random) => {
    const factor = random.integer(3, 8);
    const addend = drawSigned(random, 1, 6);
    return createPairRule(`n × ${factor}${formatAddend(addend)}`, 25, (n) => n * factor + addend);
  },
  squareOffset: (random) => {
    const addend = drawSigned(random, 1, 5);
    return createPairRule(`n²${formatAddend(addend)}`, 19, (n) => n ** 2 + addend);
  },
  cubeOffset: (random) => {
    const addend = drawSigned(random, 1, 7);
    return createPairRule(`n³${formatAddend(addend)}`, 13, (n) => n ** 3 + addend);
  },
  mixedPowers: (random) =>
    random.pick([
      createPairRule('n³ + n²', 13, (n) => n ** 3 + n ** 2),
      createPairRule('n³ − n²', 13, (n) => n ** 3 - n ** 2),
      createPairRule('n³ + n', 13, (n) => n ** 3 + n),
      createPairRule('n³ − n', 13, (n) => n ** 3 - n),
      createPairRule('2 × n² + n', 18, (n) => 2 * n ** 2 + n),
      createPairRule('3 × n² − 1', 16, (n) => 3 * n ** 2 - 1),
    ]),
  productTriad: (random) => {
    const factor = random.integer(2, 5);
    return random.pick([
      createTriadRule(`(a + b) × ${factor}`, (a, b) => (a + b) * factor),
      createTriadRule(`a × ${factor} + b`, (a, b) => a * factor + b),
      createTriadRule('a × b × 2', (a, b) => a * b * 2),
      createTriadRule('a × b + a', (a, b) => a * b + a),
    ]);
  },
  squareTriad: (random) =>
    random.pick([
      createTriadRule('a² + b²', (a, b) => a ** 2 + b ** 2),
      createTriadRule('(a + b)²', (a, b) => (a + b) ** 2),
      createTriadRule('a² + b × 2', (a, b) => a ** 2 + b * 2),
      createTriadRule('a × 3 + b²', (a, b) => a * 3 + b ** 2),
      createTriadRule('a × b + a + b', (a, b) => a * b + a + b),
    ]),
} satisfies Record<string, NumberRuleFactory>;

/** Tuples that satisfy `rule`, with no operand repeated among them. */
export function drawTuples(random: Random, rule: NumberRule, tupleCount: number): number[][] {
  const arity = rule.variables.length;
  const allOperands = random.sample(createRange(3, rule.maxOperand), tupleCount * arity);
  return createRange(0, tupleCount - 1).map((tupleIndex) => {
    const operands = allOperands.slice(tupleIndex * arity, (tupleIndex + 1) * arity);
    return [...operands, rule.evaluate(operands)];
  });
}

export function formatTuple(tuple: (number | string)[]): string {
  return tuple.length === 2 ? tuple.join(' : ') : `(${tuple.join(', ')})`;
}

export function describeNumberRule({ variables, formula }: NumberRule): BilingualText {
  const pattern = variables.length === 1 ? `n → ${formula}` : formatTuple([...variables, formula]);
  return { en: `Rule: ${pattern}`, hi: `नियम: ${pattern}` };
}

/** The formula with the operands of `tuple` substituted, and its value. */
export function formatCalculation(rule: NumberRule, tuple: number[]): string {
  const expression = rule.formula.replace(/[a-z]/g, (variable) =>
    String(tuple[rule.variables.indexOf(variable)]),
  );
  return `${expression} = ${rule.evaluate(tuple)}`;
}

/** True when a polynomial with small integer coefficients explains all `tuples`. */
export function fitsCommonNumberRule(tuples: number[][]): boolean {
  return tuples[0].length === 2 ? fitsPairPolynomial(tuples) : fitsTriadPolynomial(tuples);
}

function fitsPairPolynomial(pairs: number[][]): boolean {
  return [0, 1].some((cubic) =>
    createRange(-1, 3).some((quadratic) =>
      createRange(-9, 20).some((linear) => {
        const constants = pairs.map(
          ([n, value]) => value - cubic * n ** 3 - quadratic * n ** 2 - linear * n,
        );
        return isConstant(constants) && Math.abs(constants[0]) <= 20;
      }),
    ),
  );
}

function fitsTriadPolynomial(triads: number[][]): boolean {
  const linearCoefficients = createRange(-1, 6);
  return [0, 1, 2].some((product) =>
    [0, 1].some((squareA) =>
      [-1, 0, 1].some((squareB) =>
        linearCoefficients.some((linearA) =>
          linearCoefficients.some((linearB) =>
            triads.every(
              ([a, b, value]) =>
                value === a * (product * b + squareA * a + linearA) + b * (squareB * b + linearB),
            ),
          ),
        ),
      ),
    ),
  );
}
