import { range, upperFirst } from 'es-toolkit';
import type { Random } from 'random-js';
import type { BilingualText } from '../../../../src/common/localized-text.js';
import { createSeededRandom } from '../../../../src/common/seeded-random.js';
import { OPTION_COUNT } from '../../../../src/questions/question-content.js';
import type { Problem } from '../../problem-type.js';
import { joinLines } from '../../support/bilingual-text.js';
import {
  FIGURE_OPTIONS,
  drawFigureNumbers,
  getColumnCentre,
} from '../../support/numbered-figures.js';
import { createFigure, drawCircle } from '../../support/svg.js';
import { VENN_LAYOUTS, type ClassTriple, type Relation, type VennLayout } from './venn-classes.js';

const PAIRS = [
  [0, 1],
  [0, 2],
  [1, 2],
];
const LAYOUTS: VennLayout[] = Object.values(VENN_LAYOUTS);
const CIRCLE_NAMES = ['X', 'Y', 'Z'].map((letter) => ({ en: letter, hi: letter }));

/** The positive integers that leave `remainder` when divided by `divisor`. */
const NUMBER_CLASSES = [
  { divisor: 2, remainder: 1, name: { en: 'odd numbers', hi: 'विषम संख्याएँ' } },
  { divisor: 2, remainder: 0, name: { en: 'even numbers', hi: 'सम संख्याएँ' } },
  ...[3, 4, 5, 6, 7, 8, 9, 10, 12, 15].map((divisor) => ({
    divisor,
    remainder: 0,
    name: { en: `multiples of ${divisor}`, hi: `${divisor} के गुणज` },
  })),
];

function explainRelations({ relations }: VennLayout, names: BilingualText[]): BilingualText[] {
  return PAIRS.map(([firstIndex, secondIndex], pairIndex) => {
    const [a, b] = [names[firstIndex], names[secondIndex]];
    return {
      subset: {
        en: `The class of ${a.en} lies wholly inside that of ${b.en}.`,
        hi: `समूह ‘${a.hi}’ पूरी तरह समूह ‘${b.hi}’ के भीतर है।`,
      },
      overlap: {
        en: `${upperFirst(a.en)} and ${b.en} overlap, but neither class contains the other.`,
        hi: `‘${a.hi}’ और ‘${b.hi}’ में कुछ सदस्य उभयनिष्ठ हैं, पर कोई समूह दूसरे के भीतर नहीं है।`,
      },
      disjoint: {
        en: `${upperFirst(a.en)} and ${b.en} have no member in common.`,
        hi: `‘${a.hi}’ और ‘${b.hi}’ में कोई सदस्य उभयनिष्ठ नहीं है।`,
      },
    }[relations[pairIndex]];
  });
}

/** Seeded by the names, so that a repeated triple is identical and is rejected as a duplicate. */
export function createClassProblem(
  { layout, names }: ClassTriple,
  parameters: Problem['parameters'] = { relations: layout.relations },
): Problem {
  const sortedNames = names.toSorted((left, right) => (left.en < right.en ? -1 : 1));
  const random = createSeededRandom(sortedNames.map((name) => name.en).join());
  const correctIndex = random.integer(0, OPTION_COUNT - 1);
  const candidates = random
    .sample(
      LAYOUTS.filter((other) => other !== layout),
      OPTION_COUNT - 1,
    )
    .toSpliced(correctIndex, 0, layout);
  const shapes = candidates.flatMap(({ circles }, index) =>
    circles.map(([x, y, radius]) => drawCircle([getColumnCentre(index) + x, 40 + y], radius)),
  );
  const description = joinLines(
    ...candidates.flatMap((candidate, index) => [
      FIGURE_OPTIONS[index],
      ...explainRelations(candidate, CIRCLE_NAMES),
    ]),
  );
  return {
    parameters: { ...parameters, diagrams: candidates.map(({ circles }) => circles) },
    stimulus: createFigure({ height: 102, shapes, labels: drawFigureNumbers(90) }, description),
    stem: {
      en: `Which diagram best shows the relation among these classes?\n${sortedNames.map((name) => upperFirst(name.en)).join('; ')}`,
      hi: `कौन-सा आरेख इन समूहों के बीच के संबंध को सबसे सही ढंग से दर्शाता है?\n${sortedNames.map((name) => name.hi).join('; ')}`,
    },
    options: FIGURE_OPTIONS,
    correctIndex,
    solution: joinLines(...explainRelations(layout, names)),
  };
}

/** The regions that `relations` allow, each as a bit mask of the classes that contain it. */
function listAllowedRegions(relations: Relation[]): number[] {
  return range(1, 8).filter((mask) =>
    PAIRS.every((pair, pairIndex) => {
      const [isInFirst, isInSecond] = pair.map((index) => (mask & (1 << index)) !== 0);
      if (!isInFirst || relations[pairIndex] === 'overlap') return true;
      return isInSecond === (relations[pairIndex] === 'subset');
    }),
  );
}

export function generateNumberClassProblem(random: Random): Problem | undefined {
  const layout = random.pick(LAYOUTS);
  const expectedRegions = listAllowedRegions(layout.relations).join();
  for (let attempt = 0; attempt < 40; attempt++) {
    const classes = random.shuffle(random.sample(NUMBER_CLASSES, 3));
    const period = classes.reduce((product, { divisor }) => product * divisor, 1);
    const masks = new Set(
      range(period).map((value) =>
        classes.reduce(
          (mask, { divisor, remainder }, index) =>
            mask | (Number(value % divisor === remainder) << index),
          0,
        ),
      ),
    );
    if (
      range(1, 8)
        .filter((mask) => masks.has(mask))
        .join() !== expectedRegions
    )
      continue;
    const names = classes.map(({ name }) => name);
    return createClassProblem({ layout, names }, { classNames: names.map((name) => name.en) });
  }
  return undefined;
}
