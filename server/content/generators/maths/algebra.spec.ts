import { range } from 'es-toolkit';
import { verifyCondition, verifyValue } from '../support/equation-verifiers.test-support.js';
import { isClose, parseNumbers } from '../support/option-parsing.test-support.js';
import { verifyKeys } from '../verify-keys.test-support.js';
import generator from './algebra.js';
import { findRoot } from './support/numeric-solving.test-support.js';

const PAIRS = range(1, 21).flatMap((a) => range(1, 21).map((b) => [a, b]));
const TRIPLES = PAIRS.flatMap((pair) => range(1, 21).map((c) => [...pair, c]));

const evaluate = (coefficients, x) => coefficients.reduce((total, value) => total * x + value, 0);

function solveQuadratic([a, b, c]: number[]) {
  return [1, -1].map((sign) => (-b + sign * Math.sqrt(b * b - 4 * a * c)) / (2 * a));
}

function verifyRelation({ first, second }, optionText) {
  const signs = solveQuadratic(first).flatMap((x) =>
    solveQuadratic(second).map((y) => (isClose(x, y) ? '=' : x > y ? '>' : '<')),
  );
  const relations = { '>': 'x > y', '<': 'x < y', '=>': 'x ≥ y', '<=': 'x ≤ y' };
  const relation = relations[[...new Set(signs)].sort().join('')];
  return relation ? optionText === relation : optionText.includes('no relation');
}

verifyKeys(generator, {
  'linear-equation': verifyCondition(
    ({ left, right }, x) => evaluate(left, x) === evaluate(right, x),
  ),
  'sum-of-squares': verifyValue(({ sign, given, product }) => {
    const [a, b] = PAIRS.find(([a, b]) => a + sign * b === given && a * b === product)!;
    return a * a + b * b;
  }),
  'polynomial-value': verifyValue(({ coefficients, x }) => evaluate(coefficients, x)),
  'simultaneous-equations': verifyValue(({ rows }) => {
    const [x, y] = PAIRS.find(([x, y]) => rows.every(([a, b, c]) => a * x + b * y === c))!;
    return x + y;
  }),
  'reciprocal-square': verifyValue(({ given, sign }) => {
    const x = findRoot((x) => x + sign / x - given, 1, 100);
    return x ** 2 + x ** -2;
  }),
  'factor-theorem': verifyCondition(({ root, b, c }, k) => evaluate([1, -k, b, c], root) === 0),
  'reciprocal-cube': verifyValue(({ coefficients, sign }) => {
    const [x] = solveQuadratic(coefficients);
    return x ** 3 + sign / x ** 3;
  }),
  'three-cubes': verifyValue(({ sum, squareSum }) => {
    const [a, b, c] = TRIPLES.find(
      ([a, b, c]) => a + b + c === sum && a * a + b * b + c * c === squareSum,
    )!;
    return a ** 3 + b ** 3 + c ** 3 - 3 * a * b * c;
  }),
  'product-from-cubes': verifyValue(({ difference, cubeDifference }) => {
    const [a, b] = PAIRS.find(
      ([a, b]) => a - b === difference && a ** 3 - b ** 3 === cubeDifference,
    )!;
    return (a + b) ** 2 - a * b;
  }),
  'higher-reciprocal-power': verifyValue(({ fourth, power }) => {
    const x = findRoot((x) => x ** 4 + x ** -4 - fourth, 1, 100);
    return x ** power + x ** -power;
  }),
  'completed-squares': verifyValue(({ constant, linear: [p, q, r], weights }) => {
    const [a, b, c] = TRIPLES.map((triple) => triple.map((value) => value - 10)).find(
      ([a, b, c]) => a * a + b * b + c * c + constant === p * a + q * b + r * c,
    )!;
    return weights[0] * a + weights[1] * b + weights[2] * c;
  }),
  'quartic-factorisation': verifyValue(({ quartic, quadratic }) => {
    const [x, y] = PAIRS.find(
      ([x, y]) => x ** 4 + (x * y) ** 2 + y ** 4 === quartic && x * x + x * y + y * y === quadratic,
    )!;
    return (x + y) ** 2;
  }),
  'quadratic-roots': ({ coefficients }, optionText) =>
    parseNumbers(optionText).every((x) => evaluate(coefficients, x) === 0),
  'equal-roots': verifyCondition(({ a, c }, k) => isClose(evaluate([a, -k, c], k / (2 * a)), 0)),
  'integer-root-comparison': verifyRelation,
  'rational-root-comparison': verifyRelation,
  'transformed-roots': ({ coefficients }, optionText) => {
    const [b, c] = parseNumbers(optionText.replaceAll('− ', '−'));
    return solveQuadratic(coefficients).every((x) => isClose(evaluate([1, b, c], x ** 3), 0, 1e-4));
  },
});
