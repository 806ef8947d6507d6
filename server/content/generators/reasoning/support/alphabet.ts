import type { Random } from 'random-js';
import { getModulo } from '../../support/integer-math.js';

export const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'.split('');

/** The 1-based alphabet positions of the letters of `word`. */
export function getPositions(word: string): number[] {
  return word.split('').map((letter) => ALPHABET.indexOf(letter) + 1);
}

/** The inverse of `getPositions`. Positions wrap around, so 27 is A. */
export function toLetters(positions: number[]): string {
  return positions.map((position) => ALPHABET[getModulo(position - 1, ALPHABET.length)]).join('');
}

/** `shifts` repeats when it is shorter than `word`. */
export function shiftLetters(word: string, shifts: number[]): string {
  return toLetters(
    getPositions(word).map((position, index) => position + shifts[index % shifts.length]),
  );
}

/** Maps A to Z, B to Y and so on. */
export function toOppositeLetters(word: string): string {
  return toLetters(getPositions(word).map((position) => 27 - position));
}

/** The shortest signed shift from `fromPosition` to `toPosition`, in [−12, 13]. */
export function getShift(fromPosition: number, toPosition: number): number {
  return getModulo(toPosition - fromPosition + 12, ALPHABET.length) - 12;
}

export function drawCluster(random: Random, letterCount: number): string {
  return random.sample(ALPHABET, letterCount).join('');
}

/**
 * Three miscounted variants of `word`: one letter off, another letter off, and both. Each letter
 * variant occurs in two of the four options, so a majority vote does not reveal the key.
 */
export function drawMiscountedVariants(random: Random, word: string): string[] {
  const indexes = [...word.split('').keys()];
  const [firstShifts, secondShifts] = random
    .sample(indexes, 2)
    .map((changedIndex) =>
      indexes.map((index) => (index === changedIndex ? random.pick([1, -1]) : 0)),
    );
  const firstVariant = shiftLetters(word, firstShifts);
  return [firstVariant, shiftLetters(word, secondShifts), shiftLetters(firstVariant, secondShifts)];
}

const LABEL_SETS = ['ABCDEFGH', 'PQRSTUVW', 'JKLMNPQR', 'STUVWXYZ'];

/** Up to 8 consecutive letters in random order, to name persons, points or variables. */
export function drawLabels(random: Random, labelCount: number): string[] {
  return random.shuffle(random.pick(LABEL_SETS).slice(0, labelCount).split(''));
}
