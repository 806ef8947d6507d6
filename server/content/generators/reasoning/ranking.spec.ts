import { memoize } from 'es-toolkit';
import { createRange } from '../support/integer-math.js';
import generator from './ranking.js';
import { listPermutations } from './support/permutations.test-support.js';
import { verifyKeysByPrefix } from './support/verify-by-prefix.test-support.js';

/** A row whose students are identified by their position from the left. */
const createRow = (total) => createRange(1, Number(total));
const countBetween = (row, first, second) =>
  row.filter((student) => (student - first) * (student - second) < 0).length;
const findTotal = (isValidRow) => createRange(1, 120).find((total) => isValidRow(createRow(total)));

const getOrders = memoize(listPermutations, {
  getCacheKey: (labels) => labels.toSorted().join(),
});

function isOnlyHolderOfRank(labels, isValidOrder, rank, option) {
  const orders = getOrders(labels).filter(isValidOrder);
  return orders.length === 1 && orders[0][rank - 1] === option;
}

verifyKeysByPrefix(generator, {
  total: ({ left, right }, option) => createRow(option).at(-right) === left,
  'opposite-rank': ({ total, rank }, option) => createRow(total).at(-parseInt(option)) === rank,
  gap: ({ total, left, right }, option) => {
    const row = createRow(total);
    return countBetween(row, left, row.at(-right)) === Number(option);
  },
  'interchange-total': ({ right, newLeft }, option) => createRow(option).at(-right) === newLeft,
  'interchange-rank': ({ left, right, newLeft }, option) =>
    createRow(findTotal((row) => row.at(-right) === newLeft)).at(-parseInt(option)) === left,
  'minimum-total': ({ left, right, gap }, option) =>
    findTotal(
      (row) =>
        row.length >= Math.max(left, right) && countBetween(row, left, row.at(-right)) === gap,
    ) === Number(option),
  midpoint: ({ total, left, right }, option) => {
    const row = createRow(total);
    const middle = row.at(-parseInt(option));
    return countBetween(row, left, middle) === countBetween(row, middle, row.at(-right));
  },
  'boys-below': ({ total, ratio, rank, girlsAbove }, option) => {
    const boyCount = rank - girlsAbove + Number(option);
    return total - boyCount === ratio * boyCount;
  },
  'shifted-total': ({ left, right, gap, shift }, option) => {
    const row = createRow(option);
    const third = row.find((student) => student > left && countBetween(row, left, student) === gap);
    return row.at(-right) + shift - third === third - left;
  },
  comparison: ({ comparisons, rank }, option) =>
    isOnlyHolderOfRank(
      [...new Set(comparisons.flatMap(({ subject, other }) => [subject, other]))],
      (order) =>
        comparisons.every(
          ({ subject, other, isMore }) => order.indexOf(subject) < order.indexOf(other) === isMore,
        ),
      rank,
      option,
    ),
  scores: ({ labels, clues, rank }, option) =>
    isOnlyHolderOfRank(
      labels,
      (order) =>
        clues.every(({ kind, subject, other, value }) => {
          const [first, second] = [subject, other].map((person) => order.indexOf(labels[person]));
          return {
            at: first === value,
            before: first < second,
            gap: Math.abs(first - second) - 1 === value,
            mirror: first === order.slice(second + 1).length,
          }[kind];
        }),
      rank,
      option,
    ),
});
