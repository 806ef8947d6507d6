import { findInteger, verifyValue } from '../support/equation-verifiers.test-support.js';
import { createRange } from '../support/integer-math.js';
import { parseNumber } from '../support/option-parsing.test-support.js';
import { verifyKeys } from '../verify-keys.test-support.js';
import generator from './number-system.js';

const computePower = (base, exponent) => BigInt(base) ** BigInt(exponent);

verifyKeys(generator, {
  'place-value-difference': verifyValue(
    ({ number, digit }) => number - Number(String(number).replace(digit, '0')) - digit,
  ),
  dividend: ({ divisor, quotient, remainder }, option) =>
    Math.floor(parseNumber(option) / divisor) === quotient &&
    parseNumber(option) % divisor === remainder,
  'divisible-by-nine': ({ pattern }, option) => Number(pattern.replace('x', option)) % 9 === 0,
  'remainder-by-factor': ({ first, firstRemainder, divisor }, option) =>
    createRange(1, 5).every(
      (quotient) => (first * quotient + firstRemainder) % divisor === parseNumber(option),
    ),
  'unit-digit': verifyValue(({ powers: [[a, m], [b, n]] }) =>
    Number((computePower(a, m) * computePower(b, n)) % 10n),
  ),
  'count-of-multiples': verifyValue(
    ({ divisor, low, high }) =>
      createRange(low + 1, high - 1).filter((value) => value % divisor === 0).length,
  ),
  'even-factor-count': verifyValue(
    ({ number }) =>
      createRange(1, number).filter((value) => value % 2 === 0 && number % value === 0).length,
  ),
  'trailing-zeros': verifyValue(({ last }) => {
    const digits = String(
      createRange(1, last).reduce((product, value) => product * BigInt(value), 1n),
    );
    return digits.length - digits.replace(/0+$/, '').length;
  }),
  'successive-division': verifyValue(({ divisors: [a, b, c], remainders: [p, q, r] }) => {
    const number = findInteger(
      (value) =>
        value % a === p &&
        Math.floor(value / a) % b === q &&
        Math.floor(Math.floor(value / a) / b) % c === r,
      1000,
    );
    return number % (a * b * c);
  }),
  'divisible-by-88': ({ pattern, p, q }, option) => {
    const digitPairs = createRange(0, 99).map((value) => [Math.floor(value / 10), value % 10]);
    return digitPairs
      .filter(([x, y]) => Number(pattern.replace('x', x).replace('y', y)) % 88 === 0)
      .every(([x, y]) => p * x + q * y === parseNumber(option));
  },
  'power-remainder': verifyValue(({ base, exponent, prime }) =>
    Number(computePower(base, exponent) % BigInt(prime)),
  ),
  'divisible-by-none': verifyValue(
    ({ primes, last }) =>
      createRange(1, last).filter((value) => primes.every((prime) => value % prime !== 0)).length,
  ),
});
