import { isEqual, range, sum } from 'es-toolkit';
import { verifyValue } from '../support/equation-verifiers.test-support.js';
import { parseNumber } from '../support/option-parsing.test-support.js';
import { verifyKeys } from '../verify-keys.test-support.js';
import generator from './figures.js';
import { listPermutations } from './support/permutations.test-support.js';

/** Indexed by position, with y growing upwards. */
const POSITION_VECTORS = [
  [0, 1],
  [1, 1],
  [1, 0],
  [1, -1],
  [0, -1],
  [-1, -1],
  [-1, 0],
  [-1, 1],
];
const FACE_NORMALS = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
  [-1, 0, 0],
  [0, -1, 0],
  [0, 0, -1],
];

const flipHorizontally = ([x, y]) => [-x, y];
const flipVertically = ([x, y]) => [x, -y];
const turnClockwise = ([x, y]) => [y, -x];
const listPositions = (tile) => [tile.arrow, ...tile.marks.map((mark) => mark.position)];
const selectCandidate = (candidates, optionText) => candidates[parseNumber(optionText) - 1];

function isImage(source, image, transforms) {
  const vectors = listPositions(source).map((position) =>
    transforms.reduce((vector, transform) => transform(vector), POSITION_VECTORS[position]),
  );
  return (
    vectors.join() ===
    listPositions(image)
      .map((position) => POSITION_VECTORS[position])
      .join()
  );
}

const verifyImage =
  (...transforms) =>
  ({ givenTiles, candidates }, optionText) =>
    isImage(givenTiles[0], selectCandidate(candidates, optionText), transforms);

/** Every element must have a zero third difference, modulo 8, over all five frames. */
function verifySeries({ givenTiles, candidates }, optionText) {
  const tiles = [...givenTiles, selectCandidate(candidates, optionText)];
  const continuesMotion = [0, 1].every((start) => {
    const [a, b, c, d] = tiles.slice(start).map(listPositions);
    return a.every((_, index) => (d[index] - 3 * c[index] + 3 * b[index] - a[index]) % 8 === 0);
  });
  const listFills = (tile) => tile.marks.map((mark) => mark.isFilled);
  return continuesMotion && isEqual(listFills(tiles[4]), listFills(tiles[2]));
}

function verifyOddFigure({ candidates }, optionText) {
  const tile = selectCandidate(candidates, optionText);
  const isRotation = (other) =>
    range(4).some((count) => isImage(tile, other, Array(count).fill(turnClockwise)));
  return candidates.filter(isRotation).length === 1;
}

const DICE = listPermutations(range(1, 7));

function getDeterminant([a, b, c]: number[][]) {
  return sum(
    range(3).map((i) => a[i] * (b[(i + 1) % 3] * c[(i + 2) % 3] - b[(i + 2) % 3] * c[(i + 1) % 3])),
  );
}

/** Accepts a number if some labelling of the cube that shows every view puts it opposite. */
function verifyDie({ views, face }, optionText) {
  return DICE.some(
    (die) =>
      die[(die.indexOf(face) + 3) % 6] === Number(optionText) &&
      views.every(
        (view) => getDeterminant(view.map((number) => FACE_NORMALS[die.indexOf(number)])) === -1,
      ),
  );
}

/** Rolls a cube over the net and records which face touches each cell. */
function verifyNet({ cells, letters, face }, optionText) {
  const touchingFaces = new Map<string, number>();
  const visitCell = (column, row, down, east, south) => {
    const letter = letters[cells.findIndex((cell) => isEqual(cell, [column, row]))];
    if (!letter || touchingFaces.has(letter)) return;
    touchingFaces.set(letter, down);
    visitCell(column + 1, row, east, -down, south);
    visitCell(column - 1, row, -east, down, south);
    visitCell(column, row + 1, south, east, -down);
    visitCell(column, row - 1, -south, east, down);
  };
  visitCell(0, 1, 1, 2, 3);
  return touchingFaces.get(optionText) === -touchingFaces.get(face)!;
}

function intersectSegments([a, b], [c, d]) {
  const getSide = ([p, q], [x, y]) => (q[0] - p[0]) * (y - p[1]) - (q[1] - p[1]) * (x - p[0]);
  const [sideA, sideB] = [getSide([c, d], a), getSide([c, d], b)];
  if (sideA === sideB || sideA * sideB > 0 || getSide([a, b], c) * getSide([a, b], d) > 0)
    return undefined;
  return [0, 1].map((axis) => a[axis] + ((b[axis] - a[axis]) * sideA) / (sideA - sideB)).join();
}

/** Counts the triples of segments that meet in three distinct points. */
const verifyTriangles = verifyValue(({ segments }) => {
  const triples = segments.flatMap((a, i) =>
    segments.slice(0, i).flatMap((b, j) => segments.slice(0, j).map((c) => [a, b, c])),
  );
  return triples.filter(([a, b, c]) => {
    const corners = [intersectSegments(a, b), intersectSegments(b, c), intersectSegments(c, a)];
    return new Set(corners.filter(Boolean)).size === 3;
  }).length;
});

verifyKeys(generator, {
  'one-mark-series': verifySeries,
  'two-mark-series': verifySeries,
  'accelerating-series': verifySeries,
  'three-mark-series': verifySeries,
  'mirror-image': verifyImage(flipHorizontally),
  'water-image': verifyImage(flipVertically),
  'rotated-mirror-image': verifyImage(flipHorizontally, turnClockwise),
  'reflected-odd-figure': verifyOddFigure,
  'swapped-odd-figure': verifyOddFigure,
  'few-triangles': verifyTriangles,
  'several-triangles': verifyTriangles,
  'many-triangles': verifyTriangles,
  'cube-net': verifyNet,
  'three-view-die': verifyDie,
  'two-view-die': verifyDie,
  'painted-cuboid': verifyValue(({ sizes, edge, faceCount }) => {
    const [xs, ys, zs] = sizes.map((size) =>
      range(0, size, edge).map((start) => Number(start === 0 || start + edge === size)),
    );
    return xs.flatMap((x) => ys.flatMap((y) => zs.filter((z) => x + y + z === faceCount))).length;
  }),
});
