const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/**
 * Returns the delay before the next try after `failureCount` consecutive failures. The random half
 * keeps devices that failed at the same moment from retrying at the same moment.
 */
export function getBackoffDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return (ceilingMs * (1 + Math.random())) / 2;
}
