import { expect, it } from 'vitest';
import { createRange } from '../support/integer-math.js';
import { parseNumbers } from '../support/option-parsing.test-support.js';
import generator from './classification.js';
import { haveSameNumberRule } from './support/number-rules.test-support.js';
import { NUMBER_PROPERTIES, hasSecondOutlier } from './support/outliers.js';
import { verifyKeysByPrefix } from './support/verify-by-prefix.test-support.js';
import { CATEGORY_PAIRS } from './support/word-categories.js';
import { haveSameWordRelation } from './support/word-relations.test-support.js';

/** Accepts an option when the other three items are alike and all four are not. */
function createVerifier(areAlike) {
  return ({ items }, option) =>
    areAlike(items.filter((item) => item !== option)) && !areAlike(items);
}

function createFeatureVerifier(getFeature) {
  return createVerifier((items) => new Set(items.map(getFeature)).size === 1);
}

const categories = Object.values(CATEGORY_PAIRS).flat(2);

verifyKeysByPrefix(generator, {
  words: createFeatureVerifier((item) =>
    categories.find(({ members }) => members.some((member) => member.en === item)),
  ),
  'word-pairs': createVerifier((items) =>
    haveSameWordRelation(items.map((item) => item.split(' : '))),
  ),
  multiples: createVerifier((items) =>
    createRange(3, 19).some((divisor) => items.every((item) => item % divisor === 0)),
  ),
  squares: createFeatureVerifier((item) => Number.isInteger(Math.sqrt(item))),
  primes: createFeatureVerifier((item) =>
    createRange(2, item - 1).some((divisor) => item % divisor === 0),
  ),
  'digit-sum': createFeatureVerifier((item) => item % 9),
  'near-cubes': createFeatureVerifier((item) => item - Math.round(Math.cbrt(item)) ** 3),
  gaps: createFeatureVerifier((item) =>
    [...Buffer.from(item)].map((code) => (code - item.charCodeAt(0) + 26) % 26).join(),
  ),
  'opposite-letters': createFeatureVerifier((item) => item.charCodeAt(0) + item.charCodeAt(2)),
  tuple: createVerifier((items) => haveSameNumberRule(items.map(parseNumbers))),
});

it('detects a second outlier: 49 is the only odd number and the only square', () => {
  expect(hasSecondOutlier([30, 14, 28, 49], NUMBER_PROPERTIES)).toBe(true);
});
