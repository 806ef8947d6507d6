import { getResultTimestamp } from './result-timestamp';

const TIMESTAMPS = {
  startedAt: '2027-01-10T23:30:00+05:30',
  submittedAt: '2027-01-11T00:00:00+05:30',
};

test.each([
  ['daily', '2027-01-10T23:30:00+05:30'],
  ['mock', '2027-01-11T00:00:00+05:30'],
] as const)('a %s attempt that ends at midnight is dated %s', (kind, expectedTimestamp) => {
  expect(getResultTimestamp({ kind, ...TIMESTAMPS })).toBe(expectedTimestamp);
});
