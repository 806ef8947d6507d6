const TICK_UNIT = 5;
const MAX_PERCENT = 100;

export interface TrendAxis {
  min: number;
  middle: number;
  max: number;
}

/** Returns three equally spaced multiples of 5 that enclose `percents` and do not exceed 100. */
export function computeTrendAxis(percents: number[]): TrendAxis {
  const lowerBound = Math.floor(Math.min(...percents) / TICK_UNIT) * TICK_UNIT;
  const halfRange = (Math.max(...percents) - lowerBound) / 2;
  const step = Math.max(1, Math.ceil(halfRange / TICK_UNIT)) * TICK_UNIT;
  const max = Math.min(lowerBound + 2 * step, MAX_PERCENT);
  return { min: max - 2 * step, middle: max - step, max };
}
