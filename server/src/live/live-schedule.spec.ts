import { getSpreadWindowMs } from './live-schedule.js';

it.each([
  [0, 0],
  [1000, 1000],
  [20_000, 20_000],
  [500_000, 20_000],
])('spreads %i registrations over %i ms', (registeredCount, expectedMs) => {
  expect(getSpreadWindowMs(registeredCount)).toBe(expectedMs);
});
