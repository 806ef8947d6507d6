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

/** "+3" or "−3" */
export function formatSigned(value: number): string {
  return value < 0 ? `−${-value}` : `+${value}`;
}

/** " + 3" or " − 3" to append to an expression; empty for 0. */
export function formatAddend(value: number): string {
  if (value === 0) return '';
  return value < 0 ? ` − ${-value}` : ` + ${value}`;
}

export function drawSigned(random: Random, minMagnitude: number, maxMagnitude: number): number {
  return random.integer(minMagnitude, maxMagnitude) * random.pick([1, -1]);
}

/**
 * Distinct positive distractors: up to two of `mistakes`, then values a few `step`s from `answer`.
 * The rank of the answer among the nearby values is uniformly random.
 */
export function drawNumberDistractors(
  random: Random,
  answer: number,
  mistakes: number[],
  step = 1,
): number[] {
  const isUsable = (value: number): boolean =>
    Number.isInteger(value) && value > 0 && value !== answer;
  const lowestOffset = random.integer(-3, 0);
  const offsets = [...random.shuffle(createRange(lowestOffset, lowestOffset + 3)), 4, 2, 3];
  const candidates = [
    ...random.shuffle(mistakes.filter(isUsable)).slice(0, 2),
    ...offsets.map((offset) => answer + offset * step),
  ];
  return [...new Set(candidates.filter(isUsable))];
}
