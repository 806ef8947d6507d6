import { sum } from 'es-toolkit';
import type { Random } from 'random-js';
import type { BilingualText } from '../../../../src/common/localized-text.js';
import { capitalizeText, joinLines } from '../../support/bilingual-text.js';
import { getModulo } from '../../support/integer-math.js';
import { formatMetres } from '../../support/unit-formats.js';

/** Clockwise from north. A heading is an index into this list, taken modulo 8. */
const DIRECTIONS: BilingualText[] = [
  { en: 'north', hi: 'उत्तर' },
  { en: 'north-east', hi: 'उत्तर-पूर्व' },
  { en: 'east', hi: 'पूर्व' },
  { en: 'south-east', hi: 'दक्षिण-पूर्व' },
  { en: 'south', hi: 'दक्षिण' },
  { en: 'south-west', hi: 'दक्षिण-पश्चिम' },
  { en: 'west', hi: 'पश्चिम' },
  { en: 'north-west', hi: 'उत्तर-पश्चिम' },
];

export const [NORTH, EAST, SOUTH, WEST] = [0, 2, 4, 6];
export const CARDINAL_HEADINGS = [NORTH, EAST, SOUTH, WEST];
export const RIGHT_TURN = 2;
export const HALF_TURN = 4;

/** A move along a cardinal heading. */
export interface Leg {
  heading: number;
  length: number;
}

interface Displacement {
  east: number;
  north: number;
  distance: number;
  /** A diagonal heading whenever both components are nonzero, as in exam papers. */
  heading: number;
}

export function getDirection(heading: number): BilingualText {
  return DIRECTIONS[getModulo(heading, DIRECTIONS.length)];
}

export function formatDirectionOption(heading: number): BilingualText {
  return capitalizeText(getDirection(heading));
}

/** The distractors are the opposite direction and the two at a right angle. */
export function createDirectionChoices(heading: number): {
  answer: BilingualText;
  distractors: BilingualText[];
} {
  const [answer, ...distractors] = CARDINAL_HEADINGS.map((turn) =>
    formatDirectionOption(heading + turn),
  );
  return { answer, distractors };
}

function getLengths(legs: Leg[], heading: number): number[] {
  return legs.filter((leg) => getModulo(leg.heading, 8) === heading).map((leg) => leg.length);
}

export function getDisplacement(legs: Leg[]): Displacement {
  const east = sum(getLengths(legs, EAST)) - sum(getLengths(legs, WEST));
  const north = sum(getLengths(legs, NORTH)) - sum(getLengths(legs, SOUTH));
  const heading = Math.round(Math.atan2(Math.sign(east), Math.sign(north)) / (Math.PI / 4));
  return { east, north, distance: Math.sqrt(east ** 2 + north ** 2), heading };
}

/** Legs joined by right-angle turns. */
export function drawLegs(random: Random, legCount: number): Leg[] {
  let heading = random.pick(CARDINAL_HEADINGS);
  return Array.from({ length: legCount }, () => {
    heading = getModulo(heading + random.pick([RIGHT_TURN, -RIGHT_TURN]), 8);
    return { heading, length: random.integer(2, 16) };
  });
}

export function formatLeg({ heading, length }: Leg): BilingualText {
  const direction = getDirection(heading);
  return { en: `${length} m ${direction.en}`, hi: `${length} मीटर ${direction.hi}` };
}

/** One line per axis with the net movement along it. */
export function explainDisplacement(legs: Leg[]): BilingualText {
  const lines = [NORTH, EAST].flatMap((axisHeading) => {
    const [major, minor] = [axisHeading, axisHeading + HALF_TURN]
      .map((heading) => ({ heading, lengths: getLengths(legs, heading) }))
      .sort((first, second) => sum(second.lengths) - sum(first.lengths));
    if (major.lengths.length === 0) return [];
    const netLength = sum(major.lengths) - sum(minor.lengths);
    const terms = [major.lengths.join(' + '), ...minor.lengths].join(' − ');
    const prefix = terms === String(netLength) ? '' : `${terms} = `;
    const net = netLength === 0 ? formatMetres(0) : formatLeg({ ...major, length: netLength });
    const [from, to] = [getDirection(axisHeading), getDirection(axisHeading + HALF_TURN)];
    return {
      en: `Net ${from.en}–${to.en} movement: ${prefix}${net.en}`,
      hi: `${from.hi}–${to.hi} में कुल विस्थापन: ${prefix}${net.hi}`,
    };
  });
  return joinLines(...lines);
}
