import { verifyValue } from '../support/equation-verifiers.test-support.js';
import { isClose, parseNumber } from '../support/option-parsing.test-support.js';
import { verifyKeys } from '../verify-keys.test-support.js';
import generator from './simplification.js';

/** Recursive-descent evaluator for the notation of the stems. */
function evaluateExpression(expression) {
  const tokens = expression.match(/[\d.]+|\S/g);
  const consumeToken = (...accepted) => accepted.includes(tokens[0]) && tokens.shift();

  function parseFactor() {
    if (consumeToken('√')) return Math.sqrt(parseFactor());
    const isBracketed = consumeToken('(', '[', '{');
    let value = isBracketed ? parseSum() : Number(tokens.shift());
    if (isBracketed) consumeToken(')', ']', '}');
    if (consumeToken('²')) value **= 2;
    if (consumeToken('%')) value /= 100;
    return tokens[0] === '√' ? value * parseFactor() : value;
  }

  function parseProduct() {
    let value = parseFactor();
    for (let operator; (operator = consumeToken('×', '÷', '/'));) {
      value = operator === '×' ? value * parseFactor() : value / parseFactor();
    }
    return value;
  }

  function parseSum() {
    let value = parseProduct();
    for (let operator; (operator = consumeToken('+', '−'));) {
      value += operator === '+' ? parseProduct() : -parseProduct();
    }
    return value;
  }

  return parseSum();
}

/** Substitutes the option for "?" and compares both sides within `relativeTolerance`. */
function verifySubstitution(relativeTolerance) {
  return ({ expression }, option) => {
    const sides = expression.replace('?', parseNumber(option)).split('=');
    const [left, right] = sides.map(evaluateExpression);
    return isClose(left / right, 1, relativeTolerance);
  };
}

const verifyExpression = verifyValue(({ expression }) => evaluateExpression(expression));

verifyKeys(generator, {
  'order-of-operations': verifyExpression,
  'fraction-sum': verifyExpression,
  'roots-and-squares': verifyExpression,
  'nested-brackets': verifyExpression,
  'difference-of-squares': verifyExpression,
  'missing-term': verifySubstitution(1e-9),
  approximation: verifySubstitution(0.015),
  'telescoping-sum': verifyValue(({ expression }) => {
    const starts = [...expression.matchAll(/\((\d+) ×/g)].map((match) => Number(match[1]));
    const gap = starts[1] - starts[0];
    let sum = 0;
    for (let start = starts[0]; start <= starts[3]; start += gap)
      sum += 1 / (start * (start + gap));
    return sum;
  }),
  'exponential-equation': ({ bases, shift, m, n }, option) => {
    const [a, b, c] = bases.map(BigInt);
    return a ** BigInt(parseNumber(option) + shift) === b ** BigInt(m) * c ** BigInt(n);
  },
  'conjugate-surds': verifyValue(({ a, b, sign }) => {
    const x = (Math.sqrt(a) + Math.sqrt(b)) / (Math.sqrt(a) - Math.sqrt(b));
    return x ** 2 + sign + (1 / x) ** 2;
  }),
  'roots-of-surds': verifyExpression,
  'approximate-unknown': verifySubstitution(0.03),
});
