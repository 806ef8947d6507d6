import { computeMarksScale, convertToScore, formatMarks } from './marks.js';

it('finds the least scale that makes all marks integers', () => {
  expect(computeMarksScale(['1', '0.25', '6/7', '3/14', '0'])).toBe(28);
});

it.each([
  [1, 3, 0.33],
  [2, 3, 0.67],
  [1, 8, 0.13],
  [-1, 8, -0.13],
  [0, 3, 0],
])('rounds %i units at scale %i to %d', (units, marksScale, expected) => {
  expect(convertToScore(units, marksScale)).toBe(expected);
});

it.each([
  ['1/2', '0.5'],
  ['2', '2'],
  ['1/3', '1/3'],
  ['8/7', '8/7'],
])('formats %s as %s', (marks, expected) => {
  expect(formatMarks(marks)).toBe(expected);
});
