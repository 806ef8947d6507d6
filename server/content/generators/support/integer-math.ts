import { range } from 'es-toolkit';
import type { Random } from 'random-js';

/** The integers from `first` to `last`, both inclusive. */
export function createRange(first: number, last: number): number[] {
  return range(first, last + 1);
}

/** The remainder in [0, modulus), also for a negative `value`. */
export function getModulo(value: number, modulus: number): number {
  return ((value % modulus) + modulus) % modulus;
}

export function getDifferences(values: number[]): number[] {
  return values.slice(1).map((value, index) => value - values[index]);
}

export function isConstant(values: unknown[]): boolean {
  return values.every((value) => value === values[0]);
}

export function isPrime(value: number): boolean {
  const divisors = createRange(2, Math.floor(Math.sqrt(Math.max(value, 1))));
  return value > 1 && divisors.every((divisor) => value % divisor !== 0);
}

export function drawSigned(random: Random, minMagnitude: number, maxMagnitude: number): number {
  return random.integer(minMagnitude, maxMagnitude) * random.pick([1, -1]);
}

export function getHcf(...values: number[]): number {
  return values.reduce((left, right) => (right === 0 ? left : getHcf(right, left % right)));
}

export function getLcm(...values: number[]): number {
  return values.reduce((left, right) => (left * right) / getHcf(left, right));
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
  return random.sample(createRange(min, max), count).sort((left, right) => left - right);
}

/** Draws `count` distinct ascending integers between `min` and `max` whose HCF is 1. */
export function drawCoprimes(random: Random, count: number, min: number, max: number): number[] {
  const values = drawAscending(random, count, min, max);
  return getHcf(...values) === 1 ? values : drawCoprimes(random, count, min, max);
}
