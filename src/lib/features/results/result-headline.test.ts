import { getVerdict } from './result-headline';

test.each([
  [150, 'high'],
  [149.5, 'medium'],
  [100, 'medium'],
  [99.5, 'low'],
  [-10, 'low'],
])('a score of %d out of 200 has the verdict "%s"', (score, expectedVerdict) => {
  expect(getVerdict(score, 200)).toBe(expectedVerdict);
});
