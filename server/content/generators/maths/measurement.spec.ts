import { range, sum } from 'es-toolkit';
import { verifyCondition, verifyValue } from '../support/equation-verifiers.test-support.js';
import { isClose, parseNumber } from '../support/option-parsing.test-support.js';
import { verifyKeys } from '../verify-keys.test-support.js';
import generator from './measurement.js';

const UNIT_FACTORS = { m: 100, cm: 1, kg: 1000, g: 1, L: 1000, mL: 1, h: 60, min: 1 };

/** Parses "3 m 5 cm" into the minor unit. */
const parseCompound = (text: string) =>
  sum(
    [...text.matchAll(/([\d,]+) (\w+)/g)].map(
      ([, count, unit]) => parseNumber(count) * UNIT_FACTORS[unit],
    ),
  );

const addMinutes = (time, minutes) =>
  new Date(Date.parse(`2000-01-01T${time}Z`) + minutes * 60_000).toISOString().slice(11, 16);

verifyKeys(generator, {
  'unit-conversion': ({ given }, optionText) => parseCompound(optionText) === parseCompound(given),
  'shopping-change': verifyCondition(
    ({ count, price, penPrice, note }, change) => count * price + penPrice + change === note,
  ),
  'remaining-length': ({ whole, pieces }, optionText) =>
    sum([...pieces, optionText].map(parseCompound)) === parseCompound(whole),
  'bottle-count': verifyValue(({ total, size }) => range(0, parseCompound(total), size).length),
  'overnight-journey': ({ start, end }, optionText) =>
    addMinutes(start, parseCompound(optionText)) === end,
  'vegetable-bill': verifyValue(({ masses, rates }) =>
    sum(
      masses.flatMap((mass, index) =>
        range(0, parseCompound(mass), 250).map(() => rates[index] / 4),
      ),
    ),
  ),
  'container-mass': ({ full, partial, partCount }, optionText) => {
    const jar = parseCompound(optionText);
    return parseCompound(full) - jar === partCount * (parseCompound(partial) - jar);
  },
  'school-timetable': ({ start, periodCount, period, lunch }, optionText) => {
    let time = addMinutes(start, period);
    for (const finishedCount of range(1, periodCount)) {
      time = addMinutes(time, (finishedCount === 4 ? lunch : 5) + period);
    }
    return time === optionText;
  },
  'place-value-difference': verifyValue(
    ({ numeral, digit }) => Number(numeral) - Number(numeral.replace(digit, '0')) - digit,
  ),
  'unit-fraction-count': verifyCondition(({ whole, denominator, partCount }, count) =>
    isClose(count / partCount, whole + 1 / denominator),
  ),
  'regrouped-number': verifyValue(({ counts }) =>
    counts.reduce((total, count) => total * 10 + count),
  ),
  'reshaped-wire': verifyCondition(({ length, breadth }, area) =>
    isClose(4 * Math.sqrt(area), 2 * length + 2 * breadth),
  ),
  'extreme-numbers': verifyValue(({ digits }) => {
    const numbers = range(1000, 10_000).filter((value) =>
      digits.every((digit) => String(value).includes(digit)),
    );
    return Math.max(...numbers) - Math.min(...numbers);
  }),
  'remaining-fraction': verifyCondition(({ p, q }, unread) =>
    isClose(1 / p + (1 - 1 / p) / q + unread, 1),
  ),
  'page-digits': verifyCondition(
    ({ digitCount }, pageCount) => range(1, pageCount + 1).join('').length === digitCount,
  ),
  'cut-square': verifyCondition(({ stripCount, stripPerimeter }, perimeter) =>
    // Each cut adds two sides of the square to the total perimeter.
    isClose(perimeter + ((stripCount - 1) * perimeter) / 2, stripCount * stripPerimeter),
  ),
});
