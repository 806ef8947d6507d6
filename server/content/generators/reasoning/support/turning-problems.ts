import { sum } from 'es-toolkit';
import type { Random } from 'random-js';
import type { BilingualText } from '../../../../src/common/localized-text.js';
import type { Problem } from '../../problem-type.js';
import { composeText, joinLines, stateAnswer } from '../../support/bilingual-text.js';
import { createRange, drawSigned } from '../../support/integer-math.js';
import {
  CARDINAL_HEADINGS,
  EAST,
  HALF_TURN,
  RIGHT_TURN,
  WEST,
  createDirectionChoices,
  formatDirectionOption,
  getDirection,
} from './compass.js';
import type { Generate } from './level-types.js';
import { drawPersons } from './named-persons.js';

/** A turn is a clockwise multiple of 45°. */
type TurnFormatter = (turn: number) => BilingualText;

export function formatSide(turn: number): BilingualText {
  return turn > 0 ? { en: 'right', hi: 'दाएँ' } : { en: 'left', hi: 'बाएँ' };
}

function formatRotation(turn: number): BilingualText {
  const sense =
    turn > 0 ? { en: 'clockwise', hi: 'दक्षिणावर्त' } : { en: 'anticlockwise', hi: 'वामावर्त' };
  return composeText`${Math.abs(turn) * 45}° ${sense}`;
}

function explainTurns(start: number, turns: number[], formatTurn: TurnFormatter): BilingualText {
  return joinLines(
    ...turns.map((turn, index) => {
      const heading = start + sum(turns.slice(0, index));
      return composeText`${formatDirectionOption(heading)} → ${formatTurn(turn)} → ${formatDirectionOption(heading + turn)}`;
    }),
  );
}

function listTurns(turns: number[], formatTurn: TurnFormatter): BilingualText {
  return turns
    .map(formatTurn)
    .reduce((list, turn) => composeText`${list}, ${{ en: 'then', hi: 'फिर' }} ${turn}`);
}

function drawSideTurns(random: Random, turnCount: number): number[] {
  return Array.from({ length: turnCount }, () => random.pick([RIGHT_TURN, -RIGHT_TURN]));
}

export function createFinalFacing(kind: 'sides' | 'angles'): Generate {
  return (random) => {
    const [person] = drawPersons(random, 1);
    const start = kind === 'sides' ? random.pick(CARDINAL_HEADINGS) : random.integer(0, 7);
    const turns =
      kind === 'sides'
        ? drawSideTurns(random, random.integer(2, 3))
        : createRange(1, 3).map(() => drawSigned(random, 1, 4));
    const formatTurn = kind === 'sides' ? formatSide : formatRotation;
    const [direction, turnList] = [getDirection(start), listTurns(turns, formatTurn)];
    return {
      parameters: { start: direction.en, turns: turns.map((turn) => formatTurn(turn).en) },
      stem: {
        en: `${person.en} is facing ${direction.en} and turns ${turnList.en}. Which direction is ${person.pronoun} facing now?`,
        hi: `${person.hi} का मुख ${direction.hi} की ओर है। वह ${turnList.hi} मुड़${person.verbEnding} है। अब उसका मुख किस दिशा में है?`,
      },
      ...createDirectionChoices(start + sum(turns)),
      solution: explainTurns(start, turns, formatTurn),
    };
  };
}

export function generateInitialFacing(random: Random): Problem {
  const [person] = drawPersons(random, 1);
  const start = random.integer(0, 7);
  const turns = createRange(1, 4).map(() => drawSigned(random, 1, 3));
  const end = start + sum(turns);
  const [direction, turnList] = [getDirection(end), listTurns(turns, formatRotation)];
  return {
    parameters: { end: direction.en, turns: turns.map((turn) => formatRotation(turn).en) },
    stem: {
      en: `${person.en} turns ${turnList.en}, and is now facing ${direction.en}. Which direction was ${person.pronoun} facing at first?`,
      hi: `${person.hi} ${turnList.hi} मुड़${person.verbEnding} है। अब उसका मुख ${direction.hi} की ओर है। आरंभ में उसका मुख किस दिशा में था?`,
    },
    ...createDirectionChoices(start),
    solution: joinLines(
      {
        en: 'Undo the turns, starting from the last.',
        hi: 'अंतिम घुमाव से शुरू करके हर घुमाव को उलटिए।',
      },
      explainTurns(end, turns.map((turn) => -turn).reverse(), formatRotation),
    ),
  };
}

export function generateShadow(random: Random): Problem {
  const [person, otherPerson] = drawPersons(random, 2);
  const isMorning = random.bool();
  const shadowHeading = isMorning ? WEST : EAST;
  const [sideTurn] = drawSideTurns(random, 1);
  const heading = shadowHeading - sideTurn;
  const time = isMorning
    ? { en: 'One morning just after sunrise', hi: 'एक सुबह सूर्योदय के ठीक बाद' }
    : { en: 'One evening just before sunset', hi: 'एक शाम सूर्यास्त से ठीक पहले' };
  const side = { en: formatSide(sideTurn).en, hi: sideTurn > 0 ? 'दाईं' : 'बाईं' };
  const [sun, shadow, facing, opposite] = [
    shadowHeading + HALF_TURN,
    shadowHeading,
    heading,
    heading + HALF_TURN,
  ].map(getDirection);
  return {
    parameters: { isMorning, side: side.en },
    stem: {
      en: `${time.en}, ${person.en} and ${otherPerson.en} were standing face to face. ${person.en}’s shadow fell exactly to ${person.en}’s ${side.en}. Which direction was ${otherPerson.en} facing?`,
      hi: `${time.hi} ${person.hi} और ${otherPerson.hi} के मुख एक-दूसरे की ओर थे। ${person.hi} की छाया ठीक ${person.hi} के ${side.hi} ओर पड़ रही थी। ${otherPerson.hi} का मुख किस दिशा में था?`,
    },
    ...createDirectionChoices(heading + HALF_TURN),
    solution: {
      en: `The sun is in the ${sun.en}, so shadows fall to the ${shadow.en}.\nWith ${shadow.en} on the ${side.en}, ${person.en} faces ${facing.en}.\n${otherPerson.en} faces the opposite way: ${opposite.en}.`,
      hi: `सूर्य ${sun.hi} में है, इसलिए छाया ${shadow.hi} की ओर पड़ती है।\n${shadow.hi} ${side.hi} ओर है, इसलिए ${person.hi} का मुख ${facing.hi} की ओर है।\n${otherPerson.hi} का मुख इसके विपरीत, ${opposite.hi} की ओर है।`,
    },
  };
}

export function generateRenamedCompass(random: Random): Problem {
  const turn = random.pick([-3, -1, 1, 3]);
  const headings = random.sample(createRange(0, 7), 3);
  const [first, second, asked] = headings.map(getDirection);
  const [newFirst, newSecond] = headings.map((heading) => getDirection(heading + turn));
  const rotation = formatRotation(turn);
  return {
    parameters: { from: first.en, to: newFirst.en, asked: asked.en },
    stem: {
      en: `If ${first.en} becomes ${newFirst.en}, ${second.en} becomes ${newSecond.en}, and so on, what does ${asked.en} become?`,
      hi: `यदि ${first.hi} को ${newFirst.hi} और ${second.hi} को ${newSecond.hi} कहा जाए तथा शेष दिशाएँ भी इसी प्रकार बदलें, तो ${asked.hi} को क्या कहा जाएगा?`,
    },
    ...createDirectionChoices(headings[2] + turn),
    solution: joinLines(
      { en: `Each direction moves ${rotation.en}.`, hi: `हर दिशा ${rotation.hi} घूम जाती है।` },
      ...headings.map((heading) => explainTurns(heading, [turn], formatRotation)),
      stateAnswer(formatDirectionOption(headings[2] + turn)),
    ),
  };
}
