import { range, sum } from 'es-toolkit';
import type { Random } from 'random-js';
import type { BilingualText } from '../../../../src/common/localized-text.js';
import type { Stimulus } from '../../../../src/questions/question-content.js';
import { joinLines } from '../../support/bilingual-text.js';
import { createFigure, drawCircle, drawText, type Point } from '../../support/svg.js';

/** A region is a bit mask of the circles that contain it: 1 is P, 2 is Q and 4 is R. */
export const REGIONS = range(1, 8);

const CIRCLE_NAMES = ['P', 'Q', 'R'];
const CIRCLE_RADIUS = 68;
const CIRCLE_CENTRES: Point[] = [
  [122, 76],
  [198, 76],
  [160, 142],
];
const NAME_POINTS: Point[] = [
  [52, 36],
  [268, 36],
  [232, 188],
];
const REGION_POINTS: Point[] = [
  [96, 62],
  [224, 62],
  [160, 52],
  [160, 174],
  [120, 121],
  [200, 121],
  [160, 99],
];

export interface Survey {
  /** Plural present tense; the Hindi follows its object. */
  verb: BilingualText;
  items: BilingualText[];
  /** Indexed by region; index 0 counts the people outside every circle. */
  counts: number[];
}

const ACTIVITIES = [
  ['like|पसंद करते हैं', 'tea|चाय', 'coffee|कॉफ़ी', 'milk|दूध'],
  ['play|खेलते हैं', 'cricket|क्रिकेट', 'football|फ़ुटबॉल', 'hockey|हॉकी'],
  ['speak|बोलते हैं', 'Hindi|हिंदी', 'English|अंग्रेज़ी', 'Bengali|बांग्ला'],
  ['study|पढ़ते हैं', 'history|इतिहास', 'geography|भूगोल', 'economics|अर्थशास्त्र'],
  ['grow|उगाते हैं', 'wheat|गेहूँ', 'maize|मक्का', 'mustard|सरसों'],
].map((pairs) => pairs.map((pair) => pair.split('|')).map(([en, hi]) => ({ en, hi })));

export function drawSurvey(random: Random): Survey {
  const [verb, ...items] = random.pick(ACTIVITIES);
  return {
    verb,
    items: random.shuffle(items),
    counts: random.shuffle(random.sample(range(4, 40), 8)),
  };
}

/** The items in random order, each with the bit and the name of its circle. */
export function drawCircleRoles(
  random: Random,
  survey: Survey,
): { bit: number; circle: string; en: string; hi: string }[] {
  return random.shuffle(
    survey.items.map((item, index) => ({ ...item, bit: 1 << index, circle: CIRCLE_NAMES[index] })),
  );
}

export function countCircles(region: number): number {
  return sum([1, 2, 4].map((bit) => Number((region & bit) !== 0)));
}

/** The number of people in all the circles of `mask`. */
export function countMembers({ counts }: Survey, mask: number): number {
  return sum(counts.filter((_, region) => (region & mask) === mask));
}

/** `labels` is indexed by region, as `Survey.counts` is. */
export function drawSurveyFigure({ verb, items }: Survey, labels: (number | string)[]): Stimulus {
  const [p, q, r] = items;
  const description = REGIONS.map((region) => {
    const names = CIRCLE_NAMES.filter((_, index) => region & (1 << index)).join(', ');
    return { en: `Only in ${names}: ${labels[region]}`, hi: `केवल ${names} में: ${labels[region]}` };
  });
  const drawing = {
    height: 218,
    shapes: CIRCLE_CENTRES.map((centre) => drawCircle(centre, CIRCLE_RADIUS)),
    labels: [
      ...NAME_POINTS.map((point, index) =>
        drawText(point, CIRCLE_NAMES[index], { 'font-size': 16 }),
      ),
      ...REGIONS.map((region) => drawText(REGION_POINTS[region - 1], labels[region])),
    ],
  };
  return {
    passage: {
      en: `Circles P, Q and R show the people who ${verb.en} ${p.en}, ${q.en} and ${r.en} respectively. Each number counts the people in its region.`,
      hi: `वृत्त P, Q और R उन लोगों को दर्शाते हैं जो क्रमशः ${p.hi}, ${q.hi} और ${r.hi} ${verb.hi}। प्रत्येक संख्या उस भाग के लोगों की संख्या है।`,
    },
    ...createFigure(drawing, joinLines(...description)),
  };
}
