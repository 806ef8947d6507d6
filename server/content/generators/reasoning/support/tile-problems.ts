import { range } from 'es-toolkit';
import type { Random } from 'random-js';
import type { BilingualText } from '../../../../src/common/localized-text.js';
import { OPTION_COUNT } from '../../../../src/questions/question-content.js';
import type { Problem } from '../../problem-type.js';
import { joinLines } from '../../support/bilingual-text.js';
import {
  FIGURE_OPTIONS,
  drawFigureNumbers,
  getColumnCentre,
} from '../../support/numbered-figures.js';
import {
  DASHED,
  FIGURE_WIDTH,
  createFigure,
  drawPath,
  tracePoints,
  type Point,
} from '../../support/svg.js';
import {
  MARK_SHAPES,
  POSITION_COUNT,
  TILE_SIZE,
  describeTile,
  drawTiles,
  hasOverlappingMarks,
  swapMarks,
  transformTile,
  wrapPosition,
  type Mark,
  type Tile,
} from './pattern-tiles.js';

const FRAME_COUNT = 4;
const GIVEN_ROW_Y = 42;
const MIRROR_X = FIGURE_WIDTH / 2 + 45;
const WATER_Y = GIVEN_ROW_Y + 44;

interface TileProblem {
  /** Drawn in a row above the answer figures. */
  givenTiles: Tile[];
  mirrorLine?: Point[];
  answer: Tile;
  distractors: Tile[];
  stem: BilingualText;
  steps: BilingualText[];
}

/** The move after frame i is `step + i × growth` positions clockwise. */
interface Motion {
  step: number;
  growth: number;
}

interface SeriesOptions {
  markCount: number;
  /** How many elements, starting with the first mark, move further in each frame. */
  acceleratingCount: number;
  isFillAlternating?: boolean;
}

const REFLECTIONS = {
  mirror: {
    mapPosition: (position: number) => -position,
    mirrorLine: [
      [MIRROR_X, 2],
      [MIRROR_X, 82],
    ],
    stem: {
      en: 'A mirror is placed on the dashed line to the right of the top figure. Which numbered figure is its mirror image?',
      hi: 'ऊपर की आकृति के दाईं ओर खंडित रेखा पर दर्पण रखा गया है। कौन-सी उत्तर आकृति उसका दर्पण प्रतिबिंब है?',
    },
    rule: {
      en: 'In a mirror image, left and right change places; top and bottom stay as they are.',
      hi: 'दर्पण प्रतिबिंब में बायाँ और दायाँ आपस में बदल जाते हैं; ऊपर और नीचे नहीं बदलते।',
    },
  },
  water: {
    mapPosition: (position: number) => 4 - position,
    mirrorLine: [
      [110, WATER_Y],
      [210, WATER_Y],
    ],
    stem: {
      en: 'The dashed line below the top figure is a water surface. Which numbered figure is its water image?',
      hi: 'ऊपर की आकृति के नीचे खंडित रेखा जल की सतह है। कौन-सी उत्तर आकृति उसका जल प्रतिबिंब है?',
    },
    rule: {
      en: 'In a water image, top and bottom change places; left and right stay as they are.',
      hi: 'जल प्रतिबिंब में ऊपर और नीचे आपस में बदल जाते हैं; बायाँ और दायाँ नहीं बदलते।',
    },
  },
  rotatedMirror: {
    mapPosition: (position: number) => 2 - position,
    mirrorLine: [
      [MIRROR_X, 2],
      [MIRROR_X, 82],
    ],
    stem: {
      en: 'The top figure is reflected in a mirror on the dashed line, and the image is then turned 90° clockwise. Which numbered figure is the result?',
      hi: 'खंडित रेखा पर रखे दर्पण में ऊपर की आकृति का प्रतिबिंब लिया जाता है और फिर उसे 90° दक्षिणावर्त घुमाया जाता है। कौन-सी उत्तर आकृति प्राप्त होगी?',
    },
    rule: {
      en: 'The mirror exchanges left and right. The turn then takes the top to the right, and the right to the bottom.',
      hi: 'दर्पण में बायाँ और दायाँ आपस में बदलते हैं। फिर घुमाने पर ऊपर का भाग दाएँ और दायाँ भाग नीचे आ जाता है।',
    },
  },
} satisfies Record<
  string,
  Pick<TileProblem, 'mirrorLine' | 'stem'> & { mapPosition: unknown; rule: BilingualText }
>;

/** The first mark is never the cross, so it can be filled. */
function drawRandomTile(random: Random, markCount: number): Tile {
  const positions = random.sample(range(POSITION_COUNT), markCount);
  const shapes: Mark['shape'][] = [...random.shuffle<Mark['shape']>(['circle', 'square']), 'cross'];
  return {
    arrow: random.integer(0, POSITION_COUNT - 1),
    marks: positions.map((position, index) => ({
      shape: shapes[index],
      position,
      isFilled: index === 0,
    })),
  };
}

function createTileProblem(
  random: Random,
  { givenTiles, mirrorLine, answer, distractors, stem, steps }: TileProblem,
): Problem | undefined {
  const correctIndex = random.integer(0, OPTION_COUNT - 1);
  const candidates = random.shuffle([...distractors]).toSpliced(correctIndex, 0, answer);
  const isDistinct = new Set(candidates.map((tile) => describeTile(tile).en)).size === OPTION_COUNT;
  if (!isDistinct || [...givenTiles, ...candidates].some(hasOverlappingMarks)) return undefined;

  const answerRowY = givenTiles.length > 0 ? GIVEN_ROW_Y + TILE_SIZE + 28 : GIVEN_ROW_Y;
  const layOutRow = (tiles: Tile[], y: number): { tile: Tile; centre: Point }[] =>
    tiles.map((tile, index) => ({ tile, centre: [getColumnCentre(index, tiles.length), y] }));
  const numberY = answerRowY + TILE_SIZE / 2 + 12;
  const drawing = {
    height: numberY + 12,
    shapes: [
      ...drawTiles([...layOutRow(givenTiles, GIVEN_ROW_Y), ...layOutRow(candidates, answerRowY)]),
      drawPath(mirrorLine ? [tracePoints(...mirrorLine)] : [], DASHED),
    ],
    labels: drawFigureNumbers(numberY),
  };
  const description = joinLines(
    ...givenTiles.map((tile) => labelTile({ en: 'Given figure', hi: 'प्रश्न आकृति' }, tile)),
    ...candidates.map((tile, index) => labelTile(FIGURE_OPTIONS[index], tile)),
  );
  return {
    parameters: { givenTiles, candidates },
    stimulus: createFigure(drawing, description),
    stem,
    options: FIGURE_OPTIONS,
    correctIndex,
    solution: joinLines(...steps, labelTile({ en: 'Required figure', hi: 'अभीष्ट आकृति' }, answer)),
  };
}

function labelTile(label: BilingualText, tile: Tile): BilingualText {
  const { en, hi } = describeTile(tile);
  return { en: `${label.en}: ${en}.`, hi: `${label.hi}: ${hi}।` };
}

/** Applies two mistakes alone and together, so that a majority of features never marks the key. */
function combineMistakes(
  answer: Tile,
  first: (tile: Tile) => Tile,
  second: (tile: Tile) => Tile,
): Tile[] {
  return [first(answer), second(answer), first(second(answer))];
}

function getDisplacement({ step, growth }: Motion, frameIndex: number): number {
  return step * frameIndex + (growth * frameIndex * (frameIndex - 1)) / 2;
}

function explainMotion({ step, growth }: Motion, mark?: Mark): BilingualText {
  const [en, hi] = step > 0 ? ['clockwise', 'दक्षिणावर्त'] : ['anticlockwise', 'वामावर्त'];
  const moves = range(growth === 0 ? 1 : FRAME_COUNT).map((index) =>
    Math.abs(step + index * growth),
  );
  const amounts = moves.map((move) => (mark ? move : `${45 * move}°`)).join(', ');
  const [enOrder, hiOrder] = growth === 0 ? ['each time', 'हर बार'] : ['in turn', 'क्रमशः'];
  if (!mark) {
    return {
      en: `The arrow turns ${amounts} ${en} ${enOrder}.`,
      hi: `तीर ${hiOrder} ${amounts} ${hi} घूमता है।`,
    };
  }
  const name = MARK_SHAPES[mark.shape];
  return {
    en: `The ${name.en} moves ${amounts} ${amounts === '1' ? 'place' : 'places'} ${en} ${enOrder} (a place is half a side).`,
    hi: `${name.hi} ${hiOrder} ${amounts} स्थान ${hi} खिसकता है (एक स्थान = आधी भुजा)।`,
  };
}

export function generateSeries(
  random: Random,
  { markCount, acceleratingCount, isFillAlternating }: SeriesOptions,
): Problem | undefined {
  const start = drawRandomTile(random, markCount);
  const motions = range(markCount + 1).map((index): Motion => {
    const sign = random.pick([1, -1]);
    const isAccelerating = index < acceleratingCount;
    return isAccelerating
      ? { step: sign, growth: sign }
      : { step: sign * random.integer(1, Math.min(3, markCount + 1)), growth: 0 };
  });
  const arrowMotion = motions[markCount];
  const frames = range(FRAME_COUNT + 1).map((frameIndex): Tile => ({
    arrow: wrapPosition(start.arrow + getDisplacement(arrowMotion, frameIndex)),
    marks: start.marks.map((mark, index) => ({
      ...mark,
      position: wrapPosition(mark.position + getDisplacement(motions[index], frameIndex)),
      isFilled: mark.isFilled && !(isFillAlternating && frameIndex % 2 === 1),
    })),
  }));
  const mistakes = range(markCount + 1).map((elementIndex) => {
    const error = random.pick([1, -1]);
    return (tile: Tile): Tile => ({
      arrow: wrapPosition(tile.arrow + (elementIndex === markCount ? 2 * error : 0)),
      marks: tile.marks.map((mark, index) => ({
        ...mark,
        position: wrapPosition(mark.position + (index === elementIndex ? error : 0)),
      })),
    });
  });
  const firstName = MARK_SHAPES[start.marks[0].shape];
  const fillStep = {
    en: `The ${firstName.en} is filled and empty by turns.`,
    hi: `${firstName.hi} बारी-बारी से भरा हुआ और खाली होता है।`,
  };
  return createTileProblem(random, {
    givenTiles: frames.slice(0, FRAME_COUNT),
    answer: frames[FRAME_COUNT],
    distractors: combineMistakes(frames[FRAME_COUNT], mistakes[0], random.pick(mistakes.slice(1))),
    stem: {
      en: 'The top row is a series, from left to right. Which numbered figure comes next?',
      hi: 'ऊपर की पंक्ति में बाएँ से दाएँ एक आकृति-शृंखला दी गई है। इसमें अगली उत्तर आकृति कौन-सी होगी?',
    },
    steps: [
      explainMotion(arrowMotion),
      ...start.marks.map((mark, index) => explainMotion(motions[index], mark)),
      ...(isFillAlternating ? [fillStep] : []),
    ],
  });
}

export function generateReflection(
  random: Random,
  kind: keyof typeof REFLECTIONS,
  markCount: number,
): Problem | undefined {
  const { mapPosition, mirrorLine, stem, rule } = REFLECTIONS[kind];
  const given = { ...drawRandomTile(random, markCount), arrow: random.pick([1, 3, 5, 7]) };
  const answer = transformTile(given, mapPosition);
  const reverseArrow = (tile: Tile): Tile => ({ ...tile, arrow: wrapPosition(tile.arrow + 4) });
  const useOtherAxis = (tile: Tile): Tile => ({
    ...transformTile(tile, (position) => position + 4),
    arrow: tile.arrow,
  });
  return createTileProblem(random, {
    givenTiles: [given],
    mirrorLine,
    answer,
    distractors: combineMistakes(answer, reverseArrow, random.pick([swapMarks, useOtherAxis])),
    stem,
    steps: [rule],
  });
}

/** The odd figure is a reflection with 2 marks, and has two marks exchanged with 3. */
export function generateOddFigure(random: Random, markCount: 2 | 3): Problem | undefined {
  const base = drawRandomTile(random, markCount);
  const odd =
    markCount === 2
      ? transformTile(base, (position) => 2 * base.arrow - position)
      : swapMarks(base);
  const [usualOffset, oddOffset] = [base, odd].map(
    (tile) => 45 * wrapPosition(tile.marks[0].position - tile.arrow),
  );
  if (usualOffset === oddOffset || usualOffset * oddOffset === 0) return undefined;
  const [answer, ...distractors] = random
    .shuffle([0, 2, 4, 6])
    .map((turn, index) => transformTile(index === 0 ? odd : base, (position) => position + turn));
  const name = MARK_SHAPES[base.marks[0].shape];
  return createTileProblem(random, {
    givenTiles: [],
    answer,
    distractors,
    stem: {
      en: 'Three of the figures are rotations of one another. Which figure is different?',
      hi: 'इनमें से तीन आकृतियाँ एक-दूसरे को घुमाने से प्राप्त होती हैं। कौन-सी आकृति भिन्न है?',
    },
    steps: [
      {
        en: `In three figures, the ${name.en} is ${usualOffset}° clockwise from the tip of the arrow. In the remaining one it is at ${oddOffset}°, and no rotation changes that angle.`,
        hi: `तीन आकृतियों में ${name.hi} तीर की नोक से ${usualOffset}° दक्षिणावर्त है। शेष आकृति में यह ${oddOffset}° पर है, और घुमाने से यह कोण नहीं बदलता।`,
      },
    ],
  });
}
