import { expect } from 'vitest';
import generator from './seating-and-puzzles.js';
import { verifyKeysByPrefix } from './support/verify-by-prefix.test-support.js';

const COLOURS = ['red', 'blue', 'green', 'yellow', 'white', 'black', 'pink'];
const CARDINALS = ['none', 'one', 'two', 'three', 'four', 'five', 'six'];
const ORDINALS = ['', 'first', 'second', 'third', 'fourth'];
const DAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

function findNames(text) {
  return text.split(/\W/).filter((word) => /^[A-Z]$/.test(word) || COLOURS.includes(word));
}

function findCount(text) {
  const counts = text
    .split(' ')
    .map((word) => Math.max(CARDINALS.indexOf(word), ORDINALS.indexOf(word)));
  return counts.find((count) => count > 0) ?? 1;
}

/** Positions are 1-based, and run clockwise in a circle. */
function parseScene(introduction) {
  const names = findNames(introduction);
  const size = names.filter((name) => name.length === 1).length;
  const isCircular = introduction.includes('circular');
  const rightSign = introduction.includes('facing the centre') ? -1 : 1;
  const wrap = (value) => (isCircular ? (value + 2 * size) % size : value);
  return { names, size, isCircular, rightSign, wrap };
}

/** Reads an English clue as a predicate on the positions of the one or two names in it. */
function parseClue(text, { size, rightSign, wrap }) {
  const isAdjacent = (a, b) => wrap(a - b) === 1 || wrap(b - a) === 1;
  const count = findCount(text);
  const rules = [
    [/^[A-Z] likes/, (a, b) => a === b],
    [/^Exactly/, (a, b) => Math.abs(a - b) === count + 1],
    [/^As many/, (a, b) => a - 1 === size - b],
    [/does not/, (a, b) => !isAdjacent(a, b)],
    [/next to|above or below|before or after/, isAdjacent],
    [/two ends|either the/, (a) => a === 1 || a === size],
    [/odd-numbered/, (a) => a % 2 === 1],
    [/even-numbered/, (a) => a % 2 === 0],
    [/left end/, (a) => a === count],
    [/right end/, (a) => a === size + 1 - count],
    [/on floor/, (a) => text.includes(`floor ${a}`)],
    [/on [A-Z]\w+day/, (a) => text.includes(DAYS[a - 1])],
    [/somewhere to the left|some floor below|some day before/, (a, b) => a < b],
    [/opposite/, (a, b) => Math.abs(a - b) === size / 2],
    [/right of|above|after/, (a, b) => wrap(rightSign * (a - b)) === count],
    [/left of|below|before/, (a, b) => wrap(rightSign * (b - a)) === count],
  ];
  const [, holds] = rules.find(([pattern]) => pattern.test(text));
  const names = findNames(text);
  return (model) =>
    names.some((name) => !model[name]) || holds(...names.map((name) => model[name]));
}

/** Backtracks over all arrangements; the first person of a circle is fixed to remove rotations. */
function listModels(scene, clues, model = {}) {
  if (!clues.every((holds) => holds(model))) return [];
  const name = scene.names.find((candidate) => !model[candidate]);
  if (!name) return [model];
  const takenPositions = Object.keys(model)
    .filter((other) => COLOURS.includes(other) === COLOURS.includes(name))
    .map((other) => model[other]);
  const positionCount = scene.isCircular && name === scene.names[0] ? 1 : scene.size;
  return Array.from({ length: positionCount }, (_, index) => index + 1)
    .filter((position) => !takenPositions.includes(position))
    .flatMap((position) => listModels(scene, clues, { ...model, [name]: position }));
}

const solutionCache = new Map();

function solvePassage(passage) {
  if (!solutionCache.has(passage)) {
    const [introduction, ...clueTexts] = passage.split('\n• ');
    const scene = parseScene(introduction);
    // Assigning the names in clue order lets the backtracking prune early.
    scene.names = [...new Set([...clueTexts.flatMap(findNames), ...scene.names])];
    const clues = clueTexts.map((text) => parseClue(text, scene));
    const models = listModels(scene, clues);
    expect(models, passage).toHaveLength(1);
    solutionCache.set(passage, { scene, model: models[0] });
  }
  return solutionCache.get(passage);
}

function isCorrectOption({ passage, stem }, option) {
  const { scene, model } = solvePassage(passage);
  const isTrue = (text) => parseClue(text, scene)(model);
  const [first, second] = findNames(stem);
  if (stem.startsWith('Who')) return isTrue(stem.replace('Who', option));
  if (stem.startsWith('Which colour')) return model[first] === model[option.toLowerCase()];
  if (stem.startsWith('Which two')) {
    return findNames(option).every((name) => isTrue(`${name} next to ${first}`));
  }
  if (stem.startsWith('How many')) {
    const distance = Math.abs(scene.wrap(scene.rightSign * (model[second] - model[first])));
    return CARDINALS[distance - 1] === option.toLowerCase();
  }
  return isTrue(option);
}

verifyKeysByPrefix(generator, {
  row: isCorrectOption,
  circle: isCorrectOption,
  floors: isCorrectOption,
  schedule: isCorrectOption,
});
