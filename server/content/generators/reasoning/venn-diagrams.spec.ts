import { range, sum } from 'es-toolkit';
import { verifyCondition, verifyValue } from '../support/equation-verifiers.test-support.js';
import { parseNumber } from '../support/option-parsing.test-support.js';
import { verifyKeys } from '../verify-keys.test-support.js';
import generator from './venn-diagrams.js';

const REGION_NAMES = ['P', 'Q', 'PQ', 'R', 'PR', 'QR', 'PQR'];
const ORDERS = [
  [0, 1, 2],
  [0, 2, 1],
  [1, 0, 2],
  [1, 2, 0],
  [2, 0, 1],
  [2, 1, 0],
];
const PIXELS = range(-38, 39, 2).flatMap((x) => range(-38, 39, 2).map((y) => [x, y]));

const countPeople = (counts, isSelected) =>
  sum(counts.filter((_, index) => isSelected(REGION_NAMES[index])));
const countCircle = (counts, circle) => countPeople(counts, (name) => name.includes(circle));
const substituteUnknowns = (labels, values) => labels.map((label) => values[label] ?? label);

/** Each membership lists whether one element is in each of the three classes. */
function findRelations(memberships: boolean[][], [a, b, c]: number[]) {
  return [
    [a, b],
    [a, c],
    [b, c],
  ].map(([first, second]) => {
    if (!memberships.some((flags) => flags[first] && flags[second])) return 'disjoint';
    if (memberships.every((flags) => !flags[first] || flags[second])) return 'subset';
    return memberships.every((flags) => flags[first] || !flags[second]) ? 'superset' : 'overlap';
  });
}

function verifyDiagram({ relations, diagrams }, optionText) {
  const circles = diagrams[parseNumber(optionText) - 1];
  const memberships = PIXELS.map(([x, y]) =>
    circles.map(([cx, cy, radius]) => Math.hypot(x - cx, y - cy) < radius),
  );
  return ORDERS.some((order) => findRelations(memberships, order).join() === relations.join());
}

function isInClass(className, value) {
  if (className.startsWith('multiples')) return value % parseNumber(className) === 0;
  return value % 2 === Number(className === 'odd numbers');
}

const verifySelection = verifyValue(({ counts, included, excluded }) =>
  countPeople(
    counts,
    (name) =>
      included.every((circle) => name.includes(circle)) &&
      !excluded.some((circle) => name.includes(circle)),
  ),
);

verifyKeys(generator, {
  'simple-classes': verifyDiagram,
  'overlapping-classes': verifyDiagram,
  'number-classes': ({ classNames, diagrams }, optionText) => {
    const memberships = range(1, 400).map((value) =>
      classNames.map((name) => isInClass(name, value)),
    );
    return verifyDiagram(
      { relations: findRelations(memberships, [0, 1, 2]), diagrams },
      optionText,
    );
  },
  'single-region': verifySelection,
  'whole-circle': verifySelection,
  'union-with-exclusion': verifySelection,
  'overlap-count': verifyValue(({ counts, min, max }) =>
    countPeople(counts, ({ length }) => length >= min && length <= max),
  ),
  'two-set-survey': verifyCondition(
    ({ total, second, neither }, onlyFirst) => onlyFirst + second + neither === total,
  ),
  'missing-region': verifyValue(({ labels, givenCircle, givenTotal, askedCircle }) => {
    const counts = range(100)
      .map((x) => substituteUnknowns(labels, { x }))
      .find((counts) => countCircle(counts, givenCircle) === givenTotal);
    return countCircle(counts, askedCircle);
  }),
  'three-set-survey': verifyValue(({ singles: [p, q, r], pairs: [pq, qr, pr], all }) =>
    sum([p - pq - pr + all, q - pq - qr + all, r - pr - qr + all]),
  ),
  'two-unknowns': verifyCondition(({ labels, circles: [a, b, c], givenTotal, excess }, x) =>
    range(100).some((y) => {
      const counts = substituteUnknowns(labels, { x, y });
      return (
        countCircle(counts, a) === givenTotal &&
        countCircle(counts, b) - countCircle(counts, c) === excess
      );
    }),
  ),
  'minimum-overlap': verifyValue(({ percents }) => {
    // Dealing the memberships to 100 people in rotation spreads them as evenly as possible.
    const recipients = range(sum(percents)).map((index) => index % 100);
    return range(100).filter(
      (person) => recipients.filter((recipient) => recipient === person).length === 3,
    ).length;
  }),
});
