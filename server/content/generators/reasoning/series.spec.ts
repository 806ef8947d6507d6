import { expect, it } from 'vitest';
import { createRange } from '../support/integer-math.js';
import generator from './series.js';
import { fitsCommonSeriesRule } from './support/number-series-rules.js';
import { verifyKeysByPrefix } from './support/verify-by-prefix.test-support.js';

const PRIME_LIST = ',2,3,5,7,11,13,17,19,23,29,31,37,41,43,47,';

const subtractNeighbours = (values) => values.slice(1).map((value, index) => value - values[index]);
const areEqual = (values) => new Set(values).size === 1;
const isLinear = (values) => areEqual(subtractNeighbours(values));
const isQuadratic = (values) => isLinear(subtractNeighbours(values));
const isGeometric = (values) =>
  values.slice(2).every((value, index) => value * values[index] === values[index + 1] ** 2);
const isAffine = (terms) => isGeometric(subtractNeighbours(terms));
const areConsecutivePowers = (values) =>
  [Math.sqrt, Math.cbrt].some((getRoot) =>
    subtractNeighbours(values.map(getRoot)).every((gap) => gap === 1),
  );
const hasPowerDifferences = (terms) => areConsecutivePowers(subtractNeighbours(terms));
const getAddends = (terms, getFactor) =>
  terms.slice(1).map((term, index) => term - terms[index] * getFactor(index));
const hasGrowingFactor = (terms) =>
  [1, 2].some((firstFactor) => isLinear(getAddends(terms, (index) => firstFactor + index)));

function substituteOption({ shownTerms }, option) {
  return shownTerms.map((term) => (term === '?' ? option : term));
}

function createNumberVerifier(isValid) {
  return (parameters, option) => isValid(substituteOption(parameters, option).map(Number));
}

function createWrongTermVerifier(...rules) {
  return ({ shownTerms }, option) =>
    createRange(-20, 20).some((correction) => {
      const terms = shownTerms.map((term) => (term === Number(option) ? term + correction : term));
      return rules.some((isValid) => isValid(terms));
    });
}

function hasRegularLetters(terms) {
  return createRange(0, terms[0].match(/[A-Z]+/)[0].length - 1).every((letterIndex) => {
    const shifts = subtractNeighbours(terms.map((term) => term.charCodeAt(letterIndex)));
    return areEqual(subtractNeighbours(shifts).map((growth) => (growth + 52) % 26));
  });
}

verifyKeysByPrefix(generator, {
  arithmetic: createNumberVerifier(isLinear),
  geometric: createNumberVerifier(isGeometric),
  'growing-difference': createNumberVerifier(isQuadratic),
  interleaved: createNumberVerifier((terms) =>
    terms.slice(4).every((term, index) => term + terms[index] === 2 * terms[index + 2]),
  ),
  'multiply-and-add': createNumberVerifier(isAffine),
  'power-difference': createNumberVerifier(hasPowerDifferences),
  'prime-difference': createNumberVerifier((terms) =>
    PRIME_LIST.includes(`,${subtractNeighbours(terms).join()},`),
  ),
  'growing-factor': createNumberVerifier(hasGrowingFactor),
  'second-difference': createNumberVerifier((terms) =>
    hasPowerDifferences(subtractNeighbours(terms)),
  ),
  'alternating-addend': createNumberVerifier((terms) =>
    [2, 3].some((factor) => isLinear(getAddends(terms, () => factor).map(Math.abs))),
  ),
  'wrong-term': createWrongTermVerifier(isQuadratic, isAffine),
  'wrong-term-compound': createWrongTermVerifier(hasGrowingFactor, hasPowerDifferences),
  letters: (parameters, option) => hasRegularLetters(substituteOption(parameters, option)),
  alphanumeric: (parameters, option) => {
    const terms = substituteOption(parameters, option);
    return hasRegularLetters(terms) && isQuadratic(terms.map((term) => Number(term.slice(2))));
  },
  blanks: ({ pattern }, option) => {
    const fill = option.split(' ');
    return /^(.+)\1+$/.test(pattern.replace(/_/g, () => fill.shift()).replaceAll(' ', ''));
  },
});

it('recognises a Fibonacci continuation as a common series rule', () => {
  expect(fitsCommonSeriesRule([2, 3, 5, 8, 13, 21])).toBe(true);
});
