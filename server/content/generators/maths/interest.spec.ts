import { sum } from 'es-toolkit';
import {
  applyChanges,
  verifyEquation,
  verifyValue,
} from '../support/equation-verifiers.test-support.js';
import { createRange } from '../support/integer-math.js';
import { verifyKeys } from '../verify-keys.test-support.js';
import generator from './interest.js';

/** Accrues interest one period at a time, on the principal only. */
const accrueSimple = (principal, rate, periodCount) =>
  sum(createRange(1, periodCount).map(() => (principal * rate) / 100));

/** Accrues interest one period at a time, on the running balance. */
const accrueCompound = (principal, rate, periodCount) =>
  applyChanges(principal, ...createRange(1, periodCount).map(() => rate)) - principal;

verifyKeys(generator, {
  'simple-interest': verifyValue(({ principal, rate, years }) =>
    accrueSimple(principal, rate, years),
  ),
  'simple-rate': verifyEquation(({ principal, interest, years }, rate) => [
    accrueSimple(principal, rate, years),
    interest,
  ]),
  'simple-time': verifyEquation(({ principal, rate, amount }, years) => [
    principal + accrueSimple(principal, rate, years),
    amount,
  ]),
  'compound-interest': verifyValue(
    ({ principal, rate }) => principal * ((1 + rate / 100) ** 2 - 1),
  ),
  'principal-from-two-amounts': verifyEquation(({ early, late, first, second }, principal) => [
    (first - principal) / early,
    (second - principal) / late,
  ]),
  'simple-multiples': verifyEquation(({ first, second, years }, target) => [
    1 + accrueSimple(1, ((first - 1) * 100) / years, target),
    second,
  ]),
  'two-year-difference': verifyEquation(({ rate, difference }, principal) => [
    accrueCompound(principal, rate, 2) - accrueSimple(principal, rate, 2),
    difference,
  ]),
  'part-year-compounding': verifyValue(({ principal, rate, months, totalMonths }) =>
    accrueCompound(principal, (rate * months) / 12, totalMonths / months),
  ),
  'split-investment': verifyEquation(({ total, low, high, years, interest }, part) => [
    accrueSimple(total - part, low, years) + accrueSimple(part, high, years),
    interest,
  ]),
  'equal-instalments': verifyEquation(({ loan, rate, count }, interest) => {
    const instalment = (loan + interest) / count;
    return [
      createRange(1, count).reduce((balance) => applyChanges(balance, rate) - instalment, loan),
      0,
    ];
  }),
  'three-year-difference': verifyEquation(({ rate, difference }, interest) => [
    accrueCompound((interest * 100) / (3 * rate), rate, 3) - interest,
    difference,
  ]),
  'two-schemes': verifyEquation(({ extra, simpleRate, years, rate, interest }, sum) => [
    accrueSimple(sum - extra, simpleRate, years) + accrueCompound(sum, rate, 2),
    interest,
  ]),
});
