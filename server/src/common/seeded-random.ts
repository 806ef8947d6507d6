import { MersenneTwister19937, Random } from 'random-js';

/** Returns a generator whose sequence depends only on `seed`. Not for secrets. */
export function createSeededRandom(seed: string): Random {
  return new Random(MersenneTwister19937.seedWithArray([...Buffer.from(seed)]));
}
