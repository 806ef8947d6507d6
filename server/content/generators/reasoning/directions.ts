import { sum } from 'es-toolkit';
import type { Random } from 'random-js';
import type { BilingualText } from '../../../src/common/localized-text.js';
import type { ChapterGenerator, OptionText, Problem } from '../problem-type.js';
import {
  composeText,
  joinLines,
  joinList,
  joinTexts,
  stateAnswer,
} from '../support/bilingual-text.js';
import { getModulo } from '../support/integer-math.js';
import { drawDistractors } from '../support/numeric-choices.js';
import { formatMetres } from '../support/unit-formats.js';
import { drawLabels } from './support/alphabet.js';
import {
  CARDINAL_HEADINGS,
  HALF_TURN,
  RIGHT_TURN,
  createDirectionChoices,
  drawLegs,
  explainDisplacement,
  formatDirectionOption,
  formatLeg,
  getDirection,
  getDisplacement,
  type Leg,
} from './support/compass.js';
import { createLevelTypes, type Generate } from './support/level-types.js';
import { drawPersons, type NamedPerson } from './support/named-persons.js';
import {
  createFinalFacing,
  formatSide,
  generateInitialFacing,
  generateRenamedCompass,
  generateShadow,
} from './support/turning-problems.js';

/** What is asked: `axis` and `both` ask for distance and direction, `axis` along a cardinal one. */
type QuestionKind = 'axis' | 'direction' | 'distance' | 'both';

/** A description of how to get from the point `from` to the point `to`. */
interface Route {
  legs: Leg[];
  from: BilingualText;
  to: BilingualText;
  text: BilingualText;
  derivation: OptionText;
  parameters: Problem['parameters'];
}

type RouteFactory = (random: Random) => Route;

const SYMBOLS = ['@', '#', '%', '&'];

function createPointName(label: string): BilingualText {
  return { en: `point ${label}`, hi: `बिंदु ${label}` };
}

function getTurn(legs: Leg[], index: number): BilingualText {
  const isRight = getModulo(legs[index].heading - legs[index - 1].heading, 8) === RIGHT_TURN;
  return formatSide(isRight ? RIGHT_TURN : -RIGHT_TURN);
}

function describeWalk(person: NamedPerson, legs: Leg[], endLabel: string): BilingualText {
  const direction = getDirection(legs[0].heading);
  const laterLegs = joinList(
    legs.slice(1).map(({ length }, index) => {
      const side = getTurn(legs, index + 1);
      return { en: `turns ${side.en} to walk ${length} m`, hi: `${side.hi} मुड़कर ${length} मीटर` };
    }),
  );
  return {
    en: `From point O, ${person.en} walks ${legs[0].length} m ${direction.en}. Then ${person.pronoun} ${laterLegs.en}, stopping at point ${endLabel}.`,
    hi: `${person.hi} बिंदु O से ${direction.hi} की ओर ${legs[0].length} मीटर चल${person.verbEnding} है। फिर वह ${laterLegs.hi} चलकर बिंदु ${endLabel} पर रुक${person.verbEnding} है।`,
  };
}

function serializeWalk(legs: Leg[]): (string | number)[][] {
  return legs.map(({ heading, length }, index) => [
    (index === 0 ? getDirection(heading) : getTurn(legs, index)).en,
    length,
  ]);
}

function listLegs(legs: Leg[]): BilingualText {
  return joinTexts(legs.map(formatLeg), ', ');
}

function createWalkRoute(legCount: number): RouteFactory {
  return (random) => {
    const legs = drawLegs(random, legCount);
    return {
      legs,
      from: createPointName('O'),
      to: createPointName('P'),
      text: describeWalk(drawPersons(random, 1)[0], legs, 'P'),
      derivation: composeText`O → P: ${listLegs(legs)}`,
      parameters: { walks: [serializeWalk(legs)] },
    };
  };
}

function drawTwoWalkerRoute(random: Random): Route {
  const persons = drawPersons(random, 2);
  const walks = [drawLegs(random, 3), drawLegs(random, 3)];
  const returnLegs = walks[1]
    .map(({ heading, length }) => ({ heading: heading + HALF_TURN, length }))
    .reverse();
  return {
    legs: [...returnLegs, ...walks[0]],
    from: createPointName('Q'),
    to: createPointName('P'),
    text: joinLines(
      describeWalk(persons[0], walks[0], 'P'),
      describeWalk(persons[1], walks[1], 'Q'),
    ),
    derivation: joinLines(
      {
        en: 'Go back along the second walk, then follow the first.',
        hi: 'दूसरे मार्ग पर उलटा लौटिए, फिर पहले मार्ग पर चलिए।',
      },
      composeText`Q → O: ${listLegs(returnLegs)}`,
      composeText`O → P: ${listLegs(walks[0])}`,
    ),
    parameters: { walks: walks.map(serializeWalk) },
  };
}

function statePlacement(subject: string, leg: Leg, origin: string): BilingualText {
  const { en, hi } = formatLeg(leg);
  return { en: `${subject} is ${en} of ${origin}.`, hi: `${subject}, ${origin} से ${hi} में है।` };
}

/** Points placed relative to each other, in shuffled statements that run in either direction. */
function createPointRoute(legCount: number, isCoded = false): RouteFactory {
  return (random) => {
    const legs = drawLegs(random, legCount);
    const labels = drawLabels(random, legCount + 1);
    const symbols = random.shuffle([...SYMBOLS]);
    const placements = random.shuffle(
      legs.map(({ heading, length }, index) => {
        const [origin, subject] = random.shuffle([labels[index], labels[index + 1]]);
        const turn = origin === labels[index] ? 0 : HALF_TURN;
        return { subject, origin, leg: { heading: getModulo(heading + turn, 8), length } };
      }),
    );
    const plainText = joinTexts(
      placements.map(({ subject, leg, origin }) => statePlacement(subject, leg, origin)),
      ' ',
    );
    const codedText = joinLines(
      ...CARDINAL_HEADINGS.map(
        (heading, index) =>
          composeText`‘x ${symbols[index]}5 y’: ${statePlacement('x', { heading, length: 5 }, 'y')}`,
      ),
      composeText`${{ en: 'In the same code', hi: 'इसी कूट में' }}: ${placements
        .map(
          ({ subject, leg, origin }) =>
            `${subject} ${symbols[CARDINAL_HEADINGS.indexOf(leg.heading)]}${leg.length} ${origin}`,
        )
        .join('; ')}`,
    );
    return {
      legs,
      from: createPointName(labels[0]),
      to: createPointName(labels[legCount]),
      text: isCoded ? codedText : plainText,
      derivation: joinLines(
        ...legs.map(
          (leg, index) => composeText`${labels[index]} → ${labels[index + 1]}: ${formatLeg(leg)}`,
        ),
      ),
      parameters: {
        from: labels[0],
        to: labels[legCount],
        placements: placements.map(({ subject, leg, origin }) => [
          subject,
          getDirection(leg.heading).en,
          leg.length,
          origin,
        ]),
      },
    };
  };
}

function createQuestion(questionKind: QuestionKind, { from, to }: Route): BilingualText {
  if (questionKind === 'direction') {
    return {
      en: `In which direction is ${to.en} from ${from.en}?`,
      hi: `${to.hi}, ${from.hi} से किस दिशा में है?`,
    };
  }
  if (questionKind === 'distance') {
    return {
      en: `What is the shortest distance between ${from.en} and ${to.en}?`,
      hi: `${from.hi} और ${to.hi} के बीच की न्यूनतम दूरी कितनी है?`,
    };
  }
  return {
    en: `How far and in which direction is ${to.en} from ${from.en}?`,
    hi: `${to.hi}, ${from.hi} से कितनी दूर और किस दिशा में है?`,
  };
}

function createChoices(
  random: Random,
  questionKind: QuestionKind,
  legs: Leg[],
): { answer: BilingualText; distractors: BilingualText[] } {
  const { east, north, distance, heading } = getDisplacement(legs);
  if (questionKind === 'direction') return createDirectionChoices(heading);
  const mistakes = [Math.abs(east) + Math.abs(north), Math.max(Math.abs(east), Math.abs(north))];
  const wrongDistances = drawDistractors(random, distance, mistakes, { step: 1 });
  if (questionKind === 'distance') {
    return { answer: formatMetres(distance), distractors: wrongDistances.map(formatMetres) };
  }
  const wrongHeading = heading + random.pick([HALF_TURN, RIGHT_TURN, -RIGHT_TURN]);
  const [answer, ...distractors] = [distance, wrongDistances[0]].flatMap((length) =>
    [heading, wrongHeading].map(
      (option) => composeText`${formatMetres(length)}, ${formatDirectionOption(option)}`,
    ),
  );
  return { answer, distractors };
}

/** True when two of the points on the route coincide. */
function hasRepeatedPoint(legs: Leg[]): boolean {
  const points = [[], ...legs.map((_, index) => legs.slice(0, index + 1))]
    .map(getDisplacement)
    .map(({ east, north }) => `${east},${north}`);
  return new Set(points).size < points.length;
}

function createRouteProblem(createRoute: RouteFactory, questionKind: QuestionKind): Generate {
  return (random) => {
    const route = createRoute(random);
    const { east, north, distance } = getDisplacement(route.legs);
    const isOnAxis = east === 0 || north === 0;
    if (isOnAxis !== (questionKind === 'axis')) return;
    if (questionKind !== 'direction' && !Number.isInteger(distance)) return;
    if (hasRepeatedPoint(route.legs)) return;
    const choices = createChoices(random, questionKind, route.legs);
    const squares = [north ** 2, east ** 2];
    const pythagorasStep = composeText`${{ en: 'Distance', hi: 'दूरी' }} = √(${Math.abs(north)}² + ${Math.abs(east)}²) = √${sum(squares)} = ${formatMetres(distance)}`;
    return {
      parameters: route.parameters,
      stem: joinLines(route.text, createQuestion(questionKind, route)),
      ...choices,
      solution: joinLines(
        route.derivation,
        explainDisplacement(route.legs),
        ...(questionKind === 'distance' || questionKind === 'both' ? [pythagorasStep] : []),
        stateAnswer(choices.answer),
      ),
    };
  };
}

export default {
  id: 'directions',
  subjectId: 'reasoning',
  title: { en: 'Direction and Distance', hi: 'दिशा और दूरी' },
  topics: [{ id: 'directions', title: { en: 'Direction and distance', hi: 'दिशा और दूरी' } }],
  problemTypes: [
    ...createLevelTypes('easy', {
      'facing-sides': createFinalFacing('sides'),
      'walk-axis': createRouteProblem(createWalkRoute(3), 'axis'),
      'points-three': createRouteProblem(createPointRoute(2), 'direction'),
    }),
    ...createLevelTypes('medium', {
      'facing-angles': createFinalFacing('angles'),
      shadow: generateShadow,
      'walk-direction': createRouteProblem(createWalkRoute(4), 'direction'),
      'walk-distance': createRouteProblem(createWalkRoute(3), 'distance'),
    }),
    ...createLevelTypes('hard', {
      'initial-facing': generateInitialFacing,
      'renamed-compass': generateRenamedCompass,
      'walk-long': createRouteProblem(createWalkRoute(5), 'both'),
      'points-six': createRouteProblem(createPointRoute(5), 'direction'),
    }),
    ...createLevelTypes('advanced', {
      'walk-two-persons': createRouteProblem(drawTwoWalkerRoute, 'both'),
      'points-eight': createRouteProblem(createPointRoute(7), 'distance'),
      'points-coded': createRouteProblem(createPointRoute(5, true), 'both'),
    }),
  ],
} satisfies ChapterGenerator;
