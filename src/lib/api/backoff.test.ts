import { getBackoffDelayMs } from './backoff';

afterEach(() => jest.restoreAllMocks());

test.each([
  [0, [500, 1000, 2000, 15_000]],
  [1, [1000, 2000, 4000, 30_000]],
])('with a random value of %d, the delay doubles up to its limit', (randomValue, expected) => {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  expect([1, 2, 3, 20].map(getBackoffDelayMs)).toEqual(expected);
});
