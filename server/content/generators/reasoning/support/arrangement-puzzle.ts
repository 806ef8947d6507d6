import type { Random } from 'random-js';
import { createRange, getModulo } from '../../support/integer-math.js';

/**
 * With `s` the position of the subject and `o` that of the other entity:
 * at: s = value; end: s is first or last; parity: s mod 2 = value; offset: s = o + value;
 * gap: `value` positions lie between s and o; before: s < o; apart: s and o are not adjacent;
 * mirror: as many positions precede s as follow o; same: s = o.
 */
export type ClueKind =
  'at' | 'end' | 'parity' | 'offset' | 'gap' | 'before' | 'apart' | 'mirror' | 'same';

/** Entities below `size` are persons and the rest are attributes. A unary clue repeats its subject. */
export interface Clue {
  kind: ClueKind;
  subject: number;
  other: number;
  value: number;
}

interface PuzzleShape {
  size: number;
  isCircular: boolean;
  hasAttributes: boolean;
}

export interface PuzzleSettings extends PuzzleShape {
  clueKinds: ClueKind[];
  /** The most partial arrangements that a solver has to keep at one time. */
  maxCaseCount: number;
}

/** The position of each entity, or UNPLACED. */
export type Placement = number[];

export interface Puzzle {
  positions: Placement;
  /** The clues in solving order, each with all the placements that remain after it. */
  steps: { clue: Clue; cases: Placement[] }[];
}

const UNPLACED: number = -1;
const UNARY_KINDS: ClueKind[] = ['at', 'end', 'parity'];
const MAX_LINEAR_OFFSET = 4;
const MAX_SPARE_CLUE_COUNT = 2;
const CANDIDATE_COUNT_PER_KIND = 10;

export function isClueTrue(clue: Clue, positions: Placement, shape: PuzzleShape): boolean {
  const [position, otherPosition] = [positions[clue.subject], positions[clue.other]];
  const difference = position - otherPosition;
  const span = Math.abs(difference);
  const distance = shape.isCircular ? Math.min(span, shape.size - span) : span;
  switch (clue.kind) {
    case 'at':
      return position === clue.value;
    case 'end':
      return position === 0 || position === shape.size - 1;
    case 'parity':
      return position % 2 === clue.value;
    case 'offset':
      return shape.isCircular
        ? getModulo(difference - clue.value, shape.size) === 0
        : difference === clue.value;
    case 'gap':
      return distance === clue.value + 1;
    case 'before':
      return difference < 0;
    case 'apart':
      return distance !== 1;
    case 'mirror':
      return position + otherPosition === shape.size - 1;
    case 'same':
      return difference === 0;
  }
}

function listValues(kind: ClueKind, { size, isCircular }: PuzzleShape): number[] {
  if (kind === 'at') return createRange(0, size - 1);
  if (kind === 'parity') return [0, 1];
  if (kind === 'gap') return isCircular ? [0] : createRange(0, size - 3);
  if (kind !== 'offset') return [0];
  const offsets = isCircular
    ? createRange(-Math.floor((size - 1) / 2), Math.floor(size / 2))
    : createRange(-MAX_LINEAR_OFFSET, MAX_LINEAR_OFFSET);
  return offsets.filter((offset) => offset !== 0 && Math.abs(offset) < size);
}

/** Every clue of `kind`, true or false. Only a `same` clue names one position twice. */
export function listClues(kind: ClueKind, positions: Placement, shape: PuzzleShape): Clue[] {
  const entities = [...positions.keys()];
  const values = listValues(kind, shape);
  const isValidPair = (subject: number, other: number): boolean => {
    if (UNARY_KINDS.includes(kind)) return subject === other;
    if (kind === 'same') return subject < shape.size && other >= shape.size;
    return positions[subject] !== positions[other];
  };
  return entities.flatMap((subject) =>
    entities
      .filter((other) => isValidPair(subject, other))
      .flatMap((other) => values.map((value) => ({ kind, subject, other, value }))),
  );
}

/** The positions of the entities in the same group (persons or attributes) as `entity`. */
function getGroupPositions(placement: Placement, entity: number, size: number): number[] {
  return entity < size ? placement.slice(0, size) : placement.slice(size);
}

function placeEntity(placement: Placement, entity: number, shape: PuzzleShape): Placement[] {
  if (placement[entity] !== UNPLACED) return [placement];
  // Rotations of a circle are equivalent, so its first entity takes position 0.
  if (shape.isCircular && placement.every((position) => position === UNPLACED)) {
    return [placement.with(entity, 0)];
  }
  const takenPositions = getGroupPositions(placement, entity, shape.size);
  return createRange(0, shape.size - 1)
    .filter((position) => !takenPositions.includes(position))
    .map((position) => placement.with(entity, position));
}

/** Places each entity that is the only unplaced one of its group. */
function placeLastEntities(placement: Placement, shape: PuzzleShape): Placement {
  return placement.map((position, entity) => {
    const candidates = placeEntity(placement, entity, shape);
    const isLast =
      getGroupPositions(placement, entity, shape.size).filter((item) => item === UNPLACED)
        .length === 1;
    return isLast ? candidates[0][entity] : position;
  });
}

function findNextStep(
  random: Random,
  cases: Placement[],
  cluesByKind: Clue[][],
  settings: PuzzleSettings,
): Puzzle['steps'][number] | undefined {
  for (const clues of random.shuffle(cluesByKind.filter((list) => list.length > 0))) {
    for (let attempt = 0; attempt < CANDIDATE_COUNT_PER_KIND; attempt++) {
      const clue = random.pick(clues);
      const extensions = cases
        .flatMap((placement) => placeEntity(placement, clue.subject, settings))
        .flatMap((placement) => placeEntity(placement, clue.other, settings));
      const remaining = extensions.filter((placement) => isClueTrue(clue, placement, settings));
      if (remaining.length < extensions.length && remaining.length <= settings.maxCaseCount) {
        return {
          clue,
          cases: remaining.map((placement) => placeLastEntities(placement, settings)),
        };
      }
    }
  }
}

/** Adds true clues, each of which a solver can apply next, until one arrangement remains. */
export function drawPuzzle(random: Random, settings: PuzzleSettings): Puzzle | undefined {
  const drawPermutation = (): number[] => random.shuffle(createRange(0, settings.size - 1));
  const hiddenPositions = [
    ...drawPermutation(),
    ...(settings.hasAttributes ? drawPermutation() : []),
  ];
  let cluesByKind = settings.clueKinds.map((kind) =>
    listClues(kind, hiddenPositions, settings).filter((clue) =>
      isClueTrue(clue, hiddenPositions, settings),
    ),
  );
  const steps: Puzzle['steps'] = [];
  let cases = [hiddenPositions.map(() => UNPLACED)];
  while (cases.length > 1 || cases[0].includes(UNPLACED)) {
    const step = findNextStep(random, cases, cluesByKind, settings);
    if (!step || steps.length >= hiddenPositions.length + MAX_SPARE_CLUE_COUNT) return;
    steps.push(step);
    cases = step.cases;
    cluesByKind = cluesByKind.map((clues) =>
      clues.filter(
        (clue) =>
          !overlapsClue(clue, step.clue) && !(clue.kind === 'at' && step.clue.kind === 'at'),
      ),
    );
  }
  return { positions: cases[0], steps };
}

/** True when both clues name the same entities. */
export function overlapsClue(first: Clue, second: Clue): boolean {
  return (
    (first.subject === second.subject && first.other === second.other) ||
    (first.subject === second.other && first.other === second.subject)
  );
}
