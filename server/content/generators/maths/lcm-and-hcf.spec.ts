import { sum } from 'es-toolkit';
import { findInteger, verifyValue } from '../support/equation-verifiers.test-support.js';
import { createRange, getDigits } from '../support/integer-math.js';
import { parseNumber } from '../support/option-parsing.test-support.js';
import { verifyKeys } from '../verify-keys.test-support.js';
import generator from './lcm-and-hcf.js';

const searchLcm = (values) =>
  findInteger((multiple) => values.every((value) => multiple % value === 0));
const findGreatest = (max, predicate) => createRange(1, max).findLast(predicate) ?? NaN;
const searchHcf = (values) =>
  findGreatest(values[0], (divisor) => values.every((value) => value % divisor === 0));

verifyKeys(generator, {
  'lcm-of-three': verifyValue(({ divisors }) => searchLcm(divisors)),
  'hcf-of-three': verifyValue(({ values }) => searchHcf(values)),
  'other-number': ({ hcf, lcm, known }, option) => {
    const values = [known, parseNumber(option)];
    return searchHcf(values) === hcf && searchLcm(values) === lcm;
  },
  'bells-together': verifyValue(
    ({ divisors, hours }) =>
      createRange(0, hours * 3600).filter((second) =>
        divisors.every((divisor) => second % divisor === 0),
      ).length,
  ),
  'greatest-divisor': verifyValue(({ values, remainders }) =>
    findGreatest(values[0], (divisor) =>
      values.every((value, index) => value % divisor === remainders[index]),
    ),
  ),
  'sum-from-ratio': verifyValue(
    ({ p, q, lcm }) => (p + q) * findInteger((unit) => searchLcm([p * unit, q * unit]) === lcm),
  ),
  'greatest-four-digit': verifyValue(({ divisors, remainder }) =>
    findGreatest(9999, (value) => divisors.every((divisor) => value % divisor === remainder)),
  ),
  'constant-shortfall': verifyValue(({ divisors, remainders }) =>
    findInteger((value) =>
      divisors.every((divisor, index) => value % divisor === remainders[index]),
    ),
  ),
  'square-tiles': verifyValue(
    ({ length, width }) => (length * width) / searchHcf([length, width]) ** 2,
  ),
  'remainder-and-multiple': verifyValue(({ divisors, remainder, prime }) =>
    sum(
      getDigits(
        findInteger(
          (value) =>
            value % prime === 0 && divisors.every((divisor) => value % divisor === remainder),
        ),
      ),
    ),
  ),
  'common-remainder': verifyValue(({ values }) => {
    const x = findGreatest(
      values[2],
      (divisor) => new Set(values.map((value) => value % divisor)).size === 1,
    );
    return x + (values[0] % x);
  }),
  'count-of-pairs': verifyValue(
    ({ hcf, sum }) =>
      createRange(1, Math.floor(sum / 2)).filter((value) => searchHcf([value, sum - value]) === hcf)
        .length,
  ),
});
