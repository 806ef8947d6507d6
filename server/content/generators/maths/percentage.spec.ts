import {
  applyChanges,
  verifyEquation,
  verifySignedEquation,
} from '../support/equation-verifiers.test-support.js';
import { verifyKeys } from '../verify-keys.test-support.js';
import generator from './percentage.js';

verifyKeys(generator, {
  'remaining-count': verifyEquation(({ total, percent }, count) => [
    ((total - count) / total) * 100,
    percent,
  ]),
  'marks-percentage': verifyEquation(({ marks, maximum }, percent) => [
    (maximum * percent) / 100,
    marks,
  ]),
  'number-from-part': verifyEquation(({ percent, part }, whole) => [(part / whole) * 100, percent]),
  'successive-change': verifySignedEquation(({ rise, fall }, change) => [
    applyChanges(500, rise, -fall),
    applyChanges(500, change),
  ]),
  'election-margin': verifyEquation(({ percent, margin }, total) => [
    (total * percent) / 100 - applyChanges(total, -percent),
    margin,
  ]),
  'salary-before-rise': verifyEquation(({ rise, raised }, salary) => [
    applyChanges(salary, rise),
    raised,
  ]),
  'pass-marks': verifyEquation(({ low, high, deficit, excess }, marks) => [
    (marks - deficit) / low,
    (marks + excess) / high,
  ]),
  'income-from-savings': verifyEquation(({ rent, food, other, savings }, income) => [
    applyChanges(income, -rent, -food - other),
    savings,
  ]),
  'price-and-quantity': verifyEquation(({ fall, extra, budget }, price) => [
    budget / applyChanges(price, -fall) - budget / price,
    extra,
  ]),
  'savings-change': verifySignedEquation(({ spent, incomeRise, spendingRise }, change) => [
    applyChanges(spent, spendingRise) + applyChanges(100 - spent, change),
    100 + incomeRise,
  ]),
  'election-invalid-votes': verifyEquation(({ absent, invalid, winner, margin }, voters) => [
    2 * ((voters * winner) / 100) - margin + invalid,
    applyChanges(voters, -absent),
  ]),
  'population-split': verifyEquation(({ total, maleRise, femaleRise, newTotal }, females) => [
    females / applyChanges(1, femaleRise) + (newTotal - females) / applyChanges(1, maleRise),
    total,
  ]),
});
