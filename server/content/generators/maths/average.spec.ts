import { sum } from 'es-toolkit';
import {
  applyChanges,
  verifyEquation,
  verifyValue,
} from '../support/equation-verifiers.test-support.js';
import { createRange } from '../support/integer-math.js';
import { verifyKeys } from '../verify-keys.test-support.js';
import generator from './average.js';

const getMean = (values) => sum(values) / values.length;
const repeatValue = (value, count) => Array.from({ length: count }, () => value);

verifyKeys(generator, {
  'list-average': verifyEquation(({ values }, average) => [
    sum(values.map((value) => value - average)),
    0,
  ]),
  'missing-value': verifyEquation(({ values, average }, missing) => [
    getMean([...values, missing]),
    average,
  ]),
  'consecutive-numbers': verifyEquation(({ count, average }, largest) => [
    getMean(createRange(0, count - 1).map((index) => largest - 2 * index)),
    average,
  ]),
  'replaced-member': verifyEquation(({ count, weight, rise }, newWeight) => {
    const others = repeatValue(60, count - 1);
    return [getMean([...others, newWeight]) - getMean([...others, weight]), rise];
  }),
  'combined-groups': verifyEquation(({ m, n, a, b }, average) => [
    m * (average - a),
    n * (b - average),
  ]),
  'teacher-age': verifyEquation(({ count, average, rise }, age) => [
    getMean([...repeatValue(average, count), age]),
    average + rise,
  ]),
  'batting-average': verifyEquation(({ count, runs, rise }, average) => [
    getMean([...repeatValue(average - rise, count), runs]),
    average,
  ]),
  'misread-entries': verifyValue(({ count, average, wrongA, rightA, wrongB, rightB }) => {
    const othersAverage = (count * average - wrongA - wrongB) / (count - 2);
    return getMean([...repeatValue(othersAverage, count - 2), rightA, rightB]);
  }),
  'overlapping-groups': verifyEquation(({ half, average, first, last }, middle) => {
    const listOthers = (groupAverage) =>
      repeatValue((half * groupAverage - middle) / (half - 1), half - 1);
    return [getMean([...listOthers(first), middle, ...listOthers(last)]), average];
  }),
  'hostel-expenditure': verifyEquation(({ count, added, fall, rise }, total) => [
    total / count - (total + rise) / (count + added),
    fall,
  ]),
  'bowling-average': verifyEquation(({ average, fall, wickets, runs }, total) => [
    ((total - wickets) * average + runs) / total,
    average - fall,
  ]),
  'group-averages-by-percent': verifyEquation(
    ({ morePercent, higherPercent, average }, girlsAverage) => {
      const boys = repeatValue(girlsAverage / applyChanges(1, higherPercent), 100 + morePercent);
      return [getMean([...boys, ...repeatValue(girlsAverage, 100)]), average];
    },
  ),
});
