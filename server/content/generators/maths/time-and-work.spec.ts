import { sum } from 'es-toolkit';
import { applyChanges, verifyEquation } from '../support/equation-verifiers.test-support.js';
import { createRange } from '../support/integer-math.js';
import { verifyKeys } from '../verify-keys.test-support.js';
import generator from './time-and-work.js';

verifyKeys(generator, {
  'working-together': verifyEquation(({ a, b }, days) => [days / a + days / b, 1]),
  'workers-and-days': verifyEquation(({ count, days, newCount }, newDays) => [
    (newCount * newDays) / (count * days),
    1,
  ]),
  'inlet-and-outlet': verifyEquation(({ a, b }, minutes) => [minutes / a - minutes / b, 1]),
  'one-worker-leaves': verifyEquation(({ a, b, days }, extraDays) => [
    days / a + (days + extraDays) / b,
    1,
  ]),
  'share-of-wages': verifyEquation(({ a, b, c, wages }, share) => [
    share + (share * a) / b + (share * a) / c,
    wages,
  ]),
  'relative-efficiency': verifyEquation(({ percent, days }, together) => [
    together / days + applyChanges(together / days, percent),
    1,
  ]),
  'pairs-of-workers': verifyEquation(({ ab, bc, ca }, days) => [
    1 / ab - 1 / days + (1 / ca - 1 / days),
    1 / bc,
  ]),
  'alternate-days': verifyEquation(({ a, b }, days) => {
    const dailyWork = createRange(0, Math.floor(days)).map(
      (dayIndex) => Math.min(1, days - dayIndex) / (dayIndex % 2 === 0 ? a : b),
    );
    return [sum(dailyWork), 1];
  }),
  'pipe-closed-early': verifyEquation(({ a, b, total }, minutes) => [total / a + minutes / b, 1]),
  'outlet-from-schedule': verifyEquation(({ a, b, openHours, closedHours }, c) => [
    openHours * (1 / a + 1 / b - 1 / c) + closedHours * (1 / a + 1 / b),
    1,
  ]),
  'tank-capacity': verifyEquation(({ leak, slowed, inflow }, capacity) => [
    capacity + slowed * 60 * inflow,
    (capacity / leak) * slowed,
  ]),
  'mixed-teams': verifyEquation(({ m1, w1, days1, m2, w2, days2, m3, w3 }, days) => {
    // Cramer's rule on the two given equations.
    const determinant = m1 * w2 - m2 * w1;
    const manRate = (w2 / days1 - w1 / days2) / determinant;
    const womanRate = (m1 / days2 - m2 / days1) / determinant;
    return [days * (m3 * manRate + w3 * womanRate), 1];
  }),
  'staggered-departures': verifyEquation(({ a, b, c, afterStart, beforeEnd }, days) => [
    afterStart / a + (days - beforeEnd) / b + days / c,
    1,
  ]),
  'extra-workers': verifyEquation(
    ({ count, deadline, elapsed, done, whole, hours, newHours }, extra) => {
      const hourlyRate = done / whole / (count * elapsed * hours);
      return [done / whole + hourlyRate * (count + extra) * (deadline - elapsed) * newHours, 1];
    },
  ),
});
