import type { Random } from 'random-js';

const PRIMITIVE_TRIPLES = [
  [3, 4, 5],
  [5, 12, 13],
  [8, 15, 17],
  [7, 24, 25],
  [20, 21, 29],
  [12, 35, 37],
  [9, 40, 41],
];

/** Returns two legs in random order and the hypotenuse, which is at most `maxHypotenuse`. */
export function drawPythagoreanTriple(random: Random, maxHypotenuse: number): number[] {
  const [a, b, c] = random.pick(PRIMITIVE_TRIPLES.filter((triple) => triple[2] <= maxHypotenuse));
  const scale = random.integer(1, Math.floor(maxHypotenuse / c));
  return [...random.shuffle([a, b]), c].map((side) => side * scale);
}
