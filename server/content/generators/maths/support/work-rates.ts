import type { Random } from 'random-js';
import { getLcm } from '../../support/integer-math.js';

export const DURATIONS = [
  6, 8, 9, 10, 12, 14, 15, 16, 18, 20, 21, 24, 28, 30, 35, 36, 40, 42, 45, 48, 60,
];

/** Draws distinct ascending durations, with their LCM as the work and the resulting rates. */
export function drawWorkers(
  random: Random,
  count: number,
): { times: number[]; work: number; rates: number[] } {
  const times = random.sample(DURATIONS, count).sort((left, right) => left - right);
  const work = getLcm(...times);
  if (work > 240) return drawWorkers(random, count);
  return { times, work, rates: times.map((time) => work / time) };
}

/** Draws two workers, whose durations `a` < `b` give the rates `p` > `q`. */
export function drawWorkerPair(random: Random): Record<'a' | 'b' | 'work' | 'p' | 'q', number> {
  const { times, work, rates } = drawWorkers(random, 2);
  return { a: times[0], b: times[1], work, p: rates[0], q: rates[1] };
}
