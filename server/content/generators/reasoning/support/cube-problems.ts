import { range } from 'es-toolkit';
import type { Random } from 'random-js';
import type { BilingualText } from '../../../../src/common/localized-text.js';
import type { Stimulus } from '../../../../src/questions/question-content.js';
import type { Problem } from '../../problem-type.js';
import { joinLines } from '../../support/bilingual-text.js';
import { getColumnCentre } from '../../support/numbered-figures.js';
import {
  createFigure,
  drawPath,
  drawText,
  getPolarPoint,
  tracePoints,
  traceRectangle,
  type Point,
} from '../../support/svg.js';
import { createNumericProblem, labelStep } from '../../support/worked-problem.js';

const DIE_EDGE = 48;
const NET_CELL_SIZE = 48;
const LARGE_TEXT = { 'font-size': 18 };

/** The visible faces in clockwise order: top, right, left. */
type View = number[];

/** `ring` holds the four neighbours of `pivot` in clockwise order. */
interface Die {
  pivot: number;
  ring: number[];
  base: number;
}

function drawRandomDie(random: Random): Die {
  const [pivot, base, ...ring] = random.shuffle(range(1, 7));
  return { pivot, ring, base };
}

function rotateView(random: Random, view: View): View {
  const offset = random.integer(0, 2);
  return [...view.slice(offset), ...view.slice(0, offset)];
}

function drawViews(views: View[]): Stimulus {
  const centres = views.map((_, index): Point => [
    getColumnCentre(index, views.length),
    DIE_EDGE + 6,
  ]);
  const edges = centres.flatMap((centre) => [
    `${tracePoints(...range(30, 360, 60).map((degrees) => getPolarPoint(centre, DIE_EDGE, degrees)))}z`,
    ...[30, 150, 270].map((degrees) =>
      tracePoints(centre, getPolarPoint(centre, DIE_EDGE, degrees)),
    ),
  ]);
  const labels = views.flatMap((view, index) =>
    view.map((face, faceIndex) =>
      drawText(getPolarPoint(centres[index], DIE_EDGE / 2, 90 - 120 * faceIndex), face, LARGE_TEXT),
    ),
  );
  const list = views.map((view) => view.join(', ')).join('; ');
  return createFigure(
    { height: 2 * DIE_EDGE + 12, shapes: [drawPath(edges)], labels },
    {
      en: `The top, right and left faces in each position: ${list}.`,
      hi: `प्रत्येक स्थिति में ऊपरी, दायाँ और बायाँ फलक: ${list}।`,
    },
  );
}

function createDieProblem(
  random: Random,
  views: View[],
  [face, opposite]: number[],
  steps: BilingualText[],
): Problem {
  const [en, hi] = views.length === 2 ? ['Two', 'दो'] : ['Three', 'तीन'];
  return {
    parameters: { views, face },
    stimulus: drawViews(views),
    stem: {
      en: `${en} positions of the same die, numbered 1 to 6, are shown. Which number is on the face opposite ${face}?`,
      hi: `1 से 6 तक अंकित एक ही पासे की ${hi} स्थितियाँ दिखाई गई हैं। ${face} के विपरीत फलक पर कौन-सी संख्या है?`,
    },
    answer: String(opposite),
    distractors: random.shuffle(range(1, 7).filter((other) => other !== face)).map(String),
    solution: joinLines(...steps, {
      en: `So ${opposite} is opposite ${face}.`,
      hi: `अतः ${face} के विपरीत ${opposite} है।`,
    }),
  };
}

export function generateThreeViewDie(random: Random): Problem {
  const { pivot, ring, base } = drawRandomDie(random);
  const views = [
    [pivot, ring[0], ring[1]],
    [pivot, ring[2], ring[3]],
    [base, ring[2], ring[1]],
  ];
  const neighbours = ring.toSorted((left, right) => left - right).join(', ');
  return createDieProblem(
    random,
    random.shuffle(views.map((view) => rotateView(random, view))),
    [pivot, base],
    [
      {
        en: `The positions that show ${pivot} have ${neighbours} next to it, so none of these is opposite it.`,
        hi: `जिन स्थितियों में ${pivot} दिखता है, उनमें ${neighbours} उसके संलग्न हैं, इसलिए इनमें से कोई उसके विपरीत नहीं है।`,
      },
    ],
  );
}

export function generateTwoViewDie(random: Random): Problem {
  const { pivot, ring } = drawRandomDie(random);
  const views = [
    [pivot, ring[0], ring[1]],
    [pivot, ring[2], ring[3]],
  ];
  const [first, second] = views.map((view) => view.join(' → '));
  const index = random.integer(0, 3);
  return createDieProblem(
    random,
    views.map((view) => rotateView(random, view)),
    [ring[index], ring[(index + 2) % 4]],
    [
      {
        en: `Only ${pivot} is common to both positions. Reading clockwise from it gives ${first} and ${second}.`,
        hi: `दोनों स्थितियों में केवल ${pivot} उभयनिष्ठ है। इससे दक्षिणावर्त पढ़ने पर ${first} और ${second} मिलता है।`,
      },
      {
        en: `The numbers in matching places are opposite: ${ring[0]} and ${ring[2]}, ${ring[1]} and ${ring[3]}.`,
        hi: `समान क्रम पर आने वाली संख्याएँ परस्पर विपरीत हैं: ${ring[0]} और ${ring[2]}, ${ring[1]} और ${ring[3]}।`,
      },
    ],
  );
}

export function generateCubeNet(random: Random): Problem {
  const letters = random.shuffle(random.pick(['ABCDEF', 'PQRSTU', 'JKLMNP']).split(''));
  // The order puts the opposite of each cell 3 indexes later.
  const cells = [
    [0, 1],
    [1, 1],
    [random.integer(0, 3), 0],
    [2, 1],
    [3, 1],
    [random.integer(0, 3), 2],
  ];
  const corners = cells.map(([column, row]): Point => [
    64 + column * NET_CELL_SIZE,
    6 + row * NET_CELL_SIZE,
  ]);
  const index = random.integer(0, 5);
  const [face, opposite] = [letters[index], letters[(index + 3) % 6]];
  const [a, b, top, c, d, bottom] = letters;
  return {
    parameters: { cells, letters, face },
    stimulus: createFigure(
      {
        height: 3 * NET_CELL_SIZE + 12,
        shapes: [
          drawPath(corners.map((corner) => traceRectangle(corner, NET_CELL_SIZE, NET_CELL_SIZE))),
        ],
        labels: corners.map(([x, y], cellIndex) =>
          drawText([x + NET_CELL_SIZE / 2, y + NET_CELL_SIZE / 2], letters[cellIndex], LARGE_TEXT),
        ),
      },
      {
        en: `A row of squares ${a}, ${b}, ${c}, ${d}, with ${top} attached above it and ${bottom} below it.`,
        hi: `वर्गों ${a}, ${b}, ${c}, ${d} की एक पंक्ति, जिसके ऊपर ${top} और नीचे ${bottom} जुड़ा है।`,
      },
    ),
    stem: {
      en: `The sheet shown is folded into a cube. Which letter is on the face opposite ${face}?`,
      hi: `दिखाए गए कागज़ को मोड़कर एक घन बनाया जाता है। ${face} के विपरीत फलक पर कौन-सा अक्षर होगा?`,
    },
    answer: opposite,
    distractors: random.shuffle(letters.filter((letter) => letter !== face)),
    solution: joinLines(
      {
        en: `Alternate squares of the row become opposite faces: ${a} and ${c}, ${b} and ${d}.`,
        hi: `पंक्ति के एकांतर वर्ग विपरीत फलक बनते हैं: ${a} और ${c}, ${b} और ${d}।`,
      },
      {
        en: `The remaining two, ${top} and ${bottom}, are opposite each other.`,
        hi: `शेष दो, ${top} और ${bottom}, परस्पर विपरीत होंगे।`,
      },
      { en: `So ${opposite} is opposite ${face}.`, hi: `अतः ${face} के विपरीत ${opposite} होगा।` },
    ),
  };
}

export function generatePaintedCuboid(random: Random): Problem | undefined {
  const edge = random.integer(2, 3);
  const counts = random.sample([4, 5, 6, 7, 8], 3).sort((left, right) => right - left);
  const [a, b, c] = counts.map((count) => count - 2);
  const faceCount = random.integer(0, 2);
  const cubeCounts = [a * b * c, 2 * (a * b + b * c + c * a), 4 * (a + b + c)];
  const working = [
    `${a} × ${b} × ${c}`,
    `2 × (${a} × ${b} + ${b} × ${c} + ${c} × ${a})`,
    `4 × (${a} + ${b} + ${c})`,
  ][faceCount];
  const [en, hi, enRegion, hiRegion] = [
    ['no face', 'कोई भी फलक रंगा हुआ नहीं है', 'Cubes in the interior', 'भीतरी घन'],
    [
      'exactly one face',
      'ठीक एक फलक रंगा हुआ है',
      'Cubes on the faces, without the edges',
      'फलकों के घन (किनारों को छोड़कर)',
    ],
    [
      'exactly two faces',
      'ठीक दो फलक रंगे हुए हैं',
      'Cubes on the edges, without the corners',
      'किनारों के घन (कोनों को छोड़कर)',
    ],
  ][faceCount];
  const sizes = counts.map((count) => count * edge);
  const answer = cubeCounts[faceCount];
  return createNumericProblem(random, {
    parameters: { sizes, edge, faceCount },
    stem: {
      en: `A wooden block measuring ${sizes.join(' cm × ')} cm is painted on all faces and cut into cubes of edge ${edge} cm. How many cubes have ${en} painted?`,
      hi: `${sizes.join(' सेमी × ')} सेमी के लकड़ी के गुटके के सभी फलक रंगकर उसे ${edge} सेमी भुजा वाले घनों में काटा जाता है। कितने घनों ${faceCount === 2 ? 'के' : 'का'} ${hi}?`,
    },
    answer,
    mistakes: [...cubeCounts, answer + 8, answer - 8],
    steps: [
      {
        en: `The block gives ${counts.join(' × ')} cubes; without its outer layer, ${a} × ${b} × ${c}.`,
        hi: `गुटके से ${counts.join(' × ')} घन बनते हैं; बाहरी परत हटाने पर ${a} × ${b} × ${c}।`,
      },
      labelStep(enRegion, hiRegion, `${working} = ${answer}`),
    ],
  });
}
