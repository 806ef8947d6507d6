import type { Random } from 'random-js';
import type { BilingualText } from '../../../src/common/localized-text.js';
import { LEVELS, type Level } from '../../../src/questions/question-content.js';
import type { ChapterGenerator, OptionText, ProblemGroup, ProblemType } from '../problem-type.js';
import {
  appendFullStop,
  capitalizeText,
  composeText,
  formatCardinal,
  joinLines,
  joinList,
  stateAnswer,
} from '../support/bilingual-text.js';
import { createRange, getModulo } from '../support/integer-math.js';
import { drawLabels } from './support/alphabet.js';
import {
  drawPuzzle,
  isClueTrue,
  listClues,
  overlapsClue,
  type Clue,
  type ClueKind,
  type Puzzle,
  type PuzzleSettings,
} from './support/arrangement-puzzle.js';
import {
  BUILDING,
  INWARD_CIRCLE,
  OUTWARD_CIRCLE,
  ROW,
  SCHEDULE,
  type Layout,
} from './support/puzzle-layouts.js';
import {
  describeLocation,
  explainPuzzle,
  formatPlacement,
  introducePuzzle,
  stateClue,
  type EntityNames,
} from './support/puzzle-text.js';

const DERIVATION_HEADING = { en: 'How to find the arrangement:', hi: 'व्यवस्था ऐसे बनती है:' };
const COLOURS: BilingualText[] = [
  { en: 'red', hi: 'लाल' },
  { en: 'blue', hi: 'नीला' },
  { en: 'green', hi: 'हरा' },
  { en: 'yellow', hi: 'पीला' },
  { en: 'white', hi: 'सफ़ेद' },
  { en: 'black', hi: 'काला' },
  { en: 'pink', hi: 'गुलाबी' },
];

/** A kind that is listed twice is drawn twice as often. */
const DIFFICULTIES: Record<Level, Omit<PuzzleSettings, 'isCircular'>> = {
  easy: { size: 5, hasAttributes: false, maxCaseCount: 2, clueKinds: ['at', 'offset', 'gap'] },
  medium: {
    size: 6,
    hasAttributes: false,
    maxCaseCount: 3,
    clueKinds: ['at', 'end', 'offset', 'offset', 'gap', 'apart', 'parity'],
  },
  hard: {
    size: 8,
    hasAttributes: false,
    maxCaseCount: 4,
    clueKinds: ['end', 'offset', 'offset', 'gap', 'apart', 'before', 'mirror', 'parity'],
  },
  advanced: {
    size: 7,
    hasAttributes: true,
    maxCaseCount: 3,
    clueKinds: ['at', 'end', 'offset', 'offset', 'gap', 'apart', 'before', 'mirror', 'same'],
  },
};
const CIRCLE_CLUE_KINDS: ClueKind[] = ['offset', 'gap', 'apart', 'same'];
const MAX_SCHEDULE_SIZE = 7;

interface PuzzleContext {
  random: Random;
  layout: Layout;
  entityNames: EntityNames;
  settings: PuzzleSettings;
  puzzle: Puzzle;
}

interface Question {
  stem: BilingualText;
  answer: OptionText;
  distractors: OptionText[];
  conclusion: BilingualText;
}

/** Shuffled clues of `kind` on entities that no given clue names together. */
function listUnstatedClues(context: PuzzleContext, kind: ClueKind, isTrue = true): Clue[] {
  const { random, settings, puzzle } = context;
  return random.shuffle(
    listClues(kind, puzzle.positions, settings).filter(
      (clue) =>
        clue.subject < settings.size &&
        isClueTrue(clue, puzzle.positions, settings) === isTrue &&
        puzzle.steps.every((step) => !overlapsClue(step.clue, clue)),
    ),
  );
}

function concludeClue({ layout, entityNames }: PuzzleContext, clue: Clue): BilingualText {
  return composeText`${{ en: 'In this arrangement:', hi: 'इस व्यवस्था में' }} ${appendFullStop(stateClue(layout, entityNames, clue))}`;
}

function askForPerson(context: PuzzleContext, kind: ClueKind): Question | undefined {
  const { random, layout, entityNames } = context;
  const [clue] = listUnstatedClues(context, kind);
  if (!clue) return;
  const location = describeLocation(layout, entityNames, clue);
  const verb = layout.verbs.singular;
  return {
    stem: { en: `Who ${verb.en} ${location.en}?`, hi: `${location.hi} कौन ${verb.hi}?` },
    answer: entityNames.labels[clue.subject],
    distractors: random.shuffle(entityNames.labels.filter((_, person) => person !== clue.other)),
    conclusion: concludeClue(context, clue),
  };
}

function askForCount(context: PuzzleContext): Question | undefined {
  const { random, layout, entityNames, settings, puzzle } = context;
  const clue = listUnstatedClues(context, 'offset').find(({ other }) => other < settings.size);
  if (!clue) return;
  const [first, second] = [entityNames.labels[clue.subject], entityNames.labels[clue.other]];
  const count =
    (layout.isCircular ? getModulo(-clue.value, settings.size) : Math.abs(clue.value)) - 1;
  const step = layout.isCircular ? 1 : -Math.sign(clue.value);
  const personsBetween = createRange(1, count).map((index) => {
    const position = getModulo(puzzle.positions[clue.subject] + step * index, settings.size);
    return entityNames.labels[puzzle.positions.indexOf(position)];
  });
  const sense = layout.isCircular
    ? { en: `, counting from the right of ${first}`, hi: `${first} के दाईं ओर से गिनने पर ` }
    : { en: '', hi: '' };
  const verb = layout.verbs.plural;
  const formatCount = (value: number): BilingualText => capitalizeText(formatCardinal(value));
  const between = count > 0 ? joinList(personsBetween) : { en: 'nobody', hi: 'कोई नहीं' };
  return {
    stem: {
      en: `How many persons ${verb.en} between ${first} and ${second}${sense.en}?`,
      hi: `${sense.hi}${first} और ${second} के बीच कितने व्यक्ति ${verb.hi}?`,
    },
    answer: formatCount(count),
    distractors: random.shuffle(createRange(0, settings.size - 2)).map(formatCount),
    conclusion: {
      en: `Between ${first} and ${second}: ${between.en}.`,
      hi: `${first} और ${second} के बीच: ${between.hi}।`,
    },
  };
}

function askForTrueStatement(context: PuzzleContext): Question | undefined {
  const { random, layout, entityNames, settings } = context;
  const drawClue = (isTrue: boolean): Clue | undefined =>
    listUnstatedClues(context, random.pick<ClueKind>(['offset', 'gap']), isTrue).find(
      ({ other }) => other < settings.size,
    );
  const clues = [true, false, false, false].flatMap((isTrue) => drawClue(isTrue) ?? []);
  if (clues.length < 4) return;
  const [answer, ...distractors] = clues.map((clue) => stateClue(layout, entityNames, clue));
  return {
    stem: { en: 'Which of the following is true?', hi: 'निम्नलिखित में से कौन-सा कथन सत्य है?' },
    answer,
    distractors,
    conclusion: concludeClue(context, clues[0]),
  };
}

function askForNeighbours(context: PuzzleContext): Question | undefined {
  const { random, layout, entityNames, settings, puzzle } = context;
  const person = random.integer(0, settings.size - 1);
  const others = createRange(0, settings.size - 1).filter((other) => other !== person);
  const neighbours = others.filter((other) =>
    isClueTrue({ kind: 'gap', subject: person, other, value: 0 }, puzzle.positions, settings),
  );
  if (neighbours.length < 2) return;
  const formatPair = (pair: number[]): BilingualText =>
    joinList(pair.map((item) => entityNames.labels[item]).sort());
  const label = entityNames.labels[person];
  const location = layout.describeAdjacency({ en: label, hi: label });
  const [answer, verb] = [formatPair(neighbours), layout.verbs.plural];
  return {
    stem: {
      en: `Which two persons ${verb.en} ${location.en}?`,
      hi: `कौन-से दो व्यक्ति ${location.hi} ${verb.hi}?`,
    },
    answer,
    distractors: Array.from({ length: 12 }, () => formatPair(random.sample(others, 2))),
    conclusion: {
      en: `${label} is between ${answer.en}.`,
      hi: `${label} का स्थान ${answer.hi} के बीच है।`,
    },
  };
}

function askForColour(context: PuzzleContext): Question | undefined {
  const { random, entityNames, settings } = context;
  const [clue] = listUnstatedClues(context, 'same');
  if (!clue) return;
  const label = entityNames.labels[clue.subject];
  return {
    stem: { en: `Which colour does ${label} like?`, hi: `${label} को कौन-सा रंग पसंद है?` },
    answer: capitalizeText(entityNames.colours[clue.other - settings.size]),
    distractors: random.shuffle(entityNames.colours.map(capitalizeText)),
    conclusion: concludeClue(context, clue),
  };
}

function createSettings(layout: Layout, level: Level): PuzzleSettings {
  const { size, clueKinds, ...difficulty } = DIFFICULTIES[level];
  return {
    ...difficulty,
    isCircular: layout.isCircular,
    size: layout === SCHEDULE ? Math.min(size, MAX_SCHEDULE_SIZE) : size,
    clueKinds: clueKinds.filter((kind) =>
      layout.isCircular
        ? CIRCLE_CLUE_KINDS.includes(kind)
        : kind !== 'parity' || layout === BUILDING,
    ),
  };
}

function generatePuzzleSet(random: Random, layout: Layout, level: Level): ProblemGroup | undefined {
  const settings = createSettings(layout, level);
  const puzzle = drawPuzzle(random, settings);
  if (!puzzle) return;
  const entityNames = {
    labels: drawLabels(random, settings.size),
    colours: settings.hasAttributes ? COLOURS.slice(0, settings.size) : [],
  };
  const context = { random, layout, entityNames, settings, puzzle };
  const questions = [
    askForPerson(context, layout.isCircular ? 'offset' : 'at'),
    askForCount(context),
    settings.hasAttributes ? askForColour(context) : askForNeighbours(context),
    askForPerson(context, 'offset'),
    askForTrueStatement(context),
  ];
  if (!questions.every((question) => question !== undefined)) return;

  const formatClue = (clue: Clue): BilingualText => stateClue(layout, entityNames, clue);
  const clues = puzzle.steps.map(({ clue }) => composeText`• ${appendFullStop(formatClue(clue))}`);
  const passage = joinLines(
    introducePuzzle(layout, entityNames),
    ...(level === 'easy' ? clues : random.shuffle(clues)),
  );
  // The five solutions share the long derivation, so each starts with its own answer.
  const label = {
    en: `Final arrangement, ${layout.readingOrder.en}`,
    hi: `अंतिम व्यवस्था, ${layout.readingOrder.hi}`,
  };
  const [placement] = puzzle.steps[puzzle.steps.length - 1].cases;
  const arrangement = composeText`${label}:\n${formatPlacement(entityNames, placement)}`;
  const derivation = explainPuzzle(puzzle, entityNames, layout.readingOrder, formatClue);
  return {
    stimulus: { passage },
    problems: questions.map(({ conclusion, ...question }) => ({
      ...question,
      parameters: { passage: passage.en, stem: question.stem.en },
      solution: joinLines(
        arrangement,
        conclusion,
        stateAnswer(question.answer),
        '',
        DERIVATION_HEADING,
        derivation,
      ),
    })),
  };
}

function createPuzzleTypes(level: Level): ProblemType[] {
  const circle = level === 'advanced' ? OUTWARD_CIRCLE : INWARD_CIRCLE;
  return Object.entries({ row: ROW, floors: BUILDING, circle, schedule: SCHEDULE }).map(
    ([name, layout]) => ({
      id: `${name}-${level}`,
      level,
      topicId: [ROW, circle].includes(layout) ? 'seating-arrangement' : 'arrangement-puzzles',
      generate: (random) => generatePuzzleSet(random, layout, level),
    }),
  );
}

export default {
  id: 'seating-and-puzzles',
  subjectId: 'reasoning',
  title: { en: 'Seating and Puzzles', hi: 'बैठक व्यवस्था और पहेलियाँ' },
  topics: [
    { id: 'seating-arrangement', title: { en: 'Seating arrangement', hi: 'बैठक व्यवस्था' } },
    {
      id: 'arrangement-puzzles',
      title: { en: 'Floor and day puzzles', hi: 'मंज़िल और दिन की पहेलियाँ' },
    },
  ],
  problemTypes: LEVELS.flatMap(createPuzzleTypes),
} satisfies ChapterGenerator;
