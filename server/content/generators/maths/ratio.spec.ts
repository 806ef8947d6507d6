import { sum } from 'es-toolkit';
import { applyChanges, verifyEquation } from '../support/equation-verifiers.test-support.js';
import { createRange } from '../support/integer-math.js';
import { isClose, matchesRatio, parseRatio } from '../support/option-parsing.test-support.js';
import { verifyKeys } from '../verify-keys.test-support.js';
import generator from './ratio.js';

verifyKeys(generator, {
  'share-of-sum': verifyEquation(({ a, b, total }, share) => [(total - share) / share, a / b]),
  'fourth-proportional': verifyEquation(({ a, b, c }, d) => [a / b, c / d]),
  'linked-ratios': ({ a, b, c, d }, option) => matchesRatio(option, [(60 * a) / b, (60 * d) / c]),
  'partnership-by-time': verifyEquation(({ a, b, delay, profit }, share) => [
    (profit - share) / (a * 12),
    share / (b * (12 - delay)),
  ]),
  'future-ages': verifyEquation(({ a, b, c, d, years }, age) => [
    ((age * a) / b + years) / (age + years),
    c / d,
  ]),
  'coin-counts': verifyEquation(({ a, b, c, total }, count) => [
    (2 * count * a) / b + 5 * count + (10 * count * c) / b,
    total,
  ]),
  'added-water': verifyEquation(({ a, b, c, d, total }, added) => [
    (total * a) / (a + b) / (total + added),
    c / (c + d),
  ]),
  'alligation-with-profit': ({ cheap, dear, price, profit }, option) => {
    const [p, q] = parseRatio(option);
    return isClose(applyChanges(p * cheap + q * dear, profit), (p + q) * price);
  },
  'income-and-expenditure': verifyEquation(({ a, b, c, d, savingsA, savingsB }, income) => [
    (income - savingsA) / ((income * b) / a - savingsB),
    c / d,
  ]),
  'repeated-replacement': verifyEquation(({ drawn, roundCount, milk, water }, volume) => {
    let remaining = volume;
    for (let round = 0; round < roundCount; round++) remaining -= (drawn * remaining) / volume;
    return [remaining / (volume - remaining), milk / water];
  }),
  'working-partner': verifyEquation(({ a, b, withdrawn, months, fee, profit }, received) => {
    const monthlyCapitals = createRange(1, 12).map((month) => (month > months ? a - withdrawn : a));
    return [
      (received - (profit * fee) / 100) / (profit - received),
      sum(monthlyCapitals) / (12 * b),
    ];
  }),
  'two-alloys': ({ a, b, c, d, e, f }, option) => {
    const [p, q] = parseRatio(option);
    return isClose((p * b) / (a + b) + (q * d) / (c + d), ((p + q) * f) / (e + f));
  },
});
