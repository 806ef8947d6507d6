import { memoize, range, sum } from 'es-toolkit';
import { verifyValue } from '../support/equation-verifiers.test-support.js';
import { verifyKeys } from '../verify-keys.test-support.js';
import generator from './probability.js';

const getShare = (outcomes: any[], isFavourable) =>
  outcomes.filter(isFavourable).length / outcomes.length;
const listBalls = (counts: number[]) =>
  counts.flatMap((count, colour) => range(count).map(() => colour));
const listProduct = (...sizes: number[]) =>
  sizes.reduce<number[][]>(
    (tuples, size) => tuples.flatMap((tuple) => range(size).map((value) => [...tuple, value])),
    [[]],
  );

function listSubsets(items: number[], size: number): number[][] {
  if (size === 0) return [[]];
  return items.flatMap((item, index) =>
    listSubsets(items.slice(index + 1), size - 1).map((subset) => [item, ...subset]),
  );
}

const listArrangements = memoize((word: string): string[] =>
  word === ''
    ? ['']
    : [...new Set(word)].flatMap((letter) =>
        listArrangements(word.replace(letter, '')).map((rest) => letter + rest),
      ),
);

verifyKeys(generator, {
  'single-ball': verifyValue(({ counts, colourIndex }) =>
    getShare(listBalls(counts), (colour) => colour !== colourIndex),
  ),
  'numbered-card': verifyValue(({ cardCount, divisor }) =>
    getShare(range(1, cardCount + 1), (card) => card % divisor === 0),
  ),
  'two-dice': verifyValue(({ target, isMinimum }) =>
    getShare(listProduct(6, 6), ([a, b]) =>
      isMinimum ? a + b + 2 >= target : a + b + 2 === target,
    ),
  ),
  'either-multiple': verifyValue(({ cardCount, p, q }) =>
    getShare(range(1, cardCount + 1), (card) => card % p === 0 || card % q === 0),
  ),
  'same-colour-pair': verifyValue(({ counts }) =>
    getShare(listSubsets(listBalls(counts), 2), ([a, b]) => a === b),
  ),
  'independent-solvers': verifyValue(({ denominators }) =>
    getShare(listProduct(...denominators), (outcome) => outcome.includes(0)),
  ),
  'transferred-ball': verifyValue(({ first, second }) =>
    getShare(
      listBalls(first).flatMap((moved) => [...listBalls(second), moved]),
      (colour) => colour === 0,
    ),
  ),
  'inverse-probability': verifyValue(({ share, firstRate, secondRate }) => {
    const defective = listProduct(100, 100).filter(
      ([batch, index]) => index < (batch < share ? firstRate : secondRate),
    );
    return getShare(defective, ([batch]) => batch < share);
  }),
  handshakes: verifyValue(({ count }) => listSubsets(range(count), 2).length),
  'word-arrangements': verifyValue(({ word }) => listArrangements(word).length),
  'vowels-together': verifyValue(
    ({ word }) =>
      listArrangements(word).filter((text) => text.match(/[AEIOU]+/g)?.length === 1).length,
  ),
  committee: verifyValue(
    ({ men, women, size, minimum }) =>
      listSubsets(listBalls([men, women]), size).filter((members) => sum(members) >= minimum)
        .length,
  ),
});
