import type { Random } from 'random-js';

export function getHcf(...values: number[]): number {
  return values.reduce((left, right) => (right === 0 ? left : getHcf(right, left % right)));
}

export function getLcm(...values: number[]): number {
  return values.reduce((left, right) => (left * right) / getHcf(left, right));
}

export function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getDigits(value: number): number[] {
  return String(value).split('').map(Number);
}

export function reduceRatio(terms: number[]): number[] {
  const hcf = getHcf(...terms);
  return terms.map((term) => term / hcf);
}

/** Returns [prime, exponent] pairs in ascending order of prime. */
export function getPrimeFactors(value: number): [number, number][] {
  const factors: [number, number][] = [];
  for (let prime = 2, rest = value; rest > 1; prime++) {
    let exponent = 0;
    for (; rest % prime === 0; rest /= prime) exponent++;
    if (exponent > 0) factors.push([prime, exponent]);
  }
  return factors;
}

/** Draws a multiple of `step` between `min` and `max`, both inclusive. */
export function drawMultiple(random: Random, step: number, min: number, max: number): number {
  return step * random.integer(Math.ceil(min / step), Math.floor(max / step));
}

/** Draws `count` distinct integers between `min` and `max`, in ascending order. */
export function drawAscending(random: Random, count: number, min: number, max: number): number[] {
  const values = Array.from({ length: max - min + 1 }, (_, index) => min + index);
  return random.sample(values, count).sort((left, right) => left - right);
}

/** Draws `count` distinct ascending integers between `min` and `max` whose HCF is 1. */
export function drawCoprimes(random: Random, count: number, min: number, max: number): number[] {
  const values = drawAscending(random, count, min, max);
  return getHcf(...values) === 1 ? values : drawCoprimes(random, count, min, max);
}
