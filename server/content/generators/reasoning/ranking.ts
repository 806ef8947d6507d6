import type { Random } from 'random-js';
import type { BilingualText } from '../../../src/common/localized-text.js';
import type { ChapterGenerator, Problem } from '../problem-type.js';
import { formatOrdinal, joinLines, joinTexts } from '../support/bilingual-text.js';
import { drawDistractors } from '../support/numeric-choices.js';
import { createComparisonChain, createScorePuzzle } from './support/comparison-problems.js';
import { createLevelTypes } from './support/level-types.js';
import { drawPersons } from './support/named-persons.js';
import {
  BOTTOM,
  LEFT,
  RIGHT,
  ROW_INTRODUCTION,
  TOP,
  TOTAL,
  TOTAL_QUESTION,
  askForRank,
  formatPosition,
  formatStep,
  introduceRow,
  labelRank,
  stateGap,
  stateInterchange,
  stateRank,
} from './support/rank-wording.js';

interface CountProblem {
  parameters: Problem['parameters'];
  sentences: BilingualText[];
  steps: BilingualText[];
  answer: number;
  /** Off-by-one results are always added. */
  mistakes?: number[];
  isRank?: boolean;
}

function createProblem(random: Random, problem: CountProblem): Problem {
  const { parameters, sentences, steps, answer, mistakes = [], isRank = false } = problem;
  const formatOption = (value: number): BilingualText | string =>
    isRank ? formatPosition(value) : String(value);
  return {
    parameters,
    stem: joinTexts(sentences, ' '),
    answer: formatOption(answer),
    distractors: drawDistractors(random, answer, mistakes, { step: 1 }).map(formatOption),
    solution: joinLines(...steps),
  };
}

function generateTotal(random: Random): Problem {
  const [person] = drawPersons(random, 1);
  const [left, right] = [random.integer(6, 30), random.integer(6, 30)];
  const [fromLeft, fromRight] = [left, right].map(formatOrdinal);
  const answer = left + right - 1;
  return createProblem(random, {
    parameters: { left, right },
    sentences: [
      ROW_INTRODUCTION,
      {
        en: `${person.en} is ${fromLeft.en} from ${LEFT.en} and ${fromRight.en} from ${RIGHT.en}.`,
        hi: `${person.hi} ${LEFT.hi} से ${fromLeft.hi} और ${RIGHT.hi} से ${fromRight.hi} स्थान पर है।`,
      },
      TOTAL_QUESTION,
    ],
    steps: [
      {
        en: `The two positions count ${person.en} twice, so subtract 1.`,
        hi: `दोनों स्थानों को जोड़ने पर ${person.hi} की गिनती दो बार होती है, इसलिए 1 घटाइए।`,
      },
      formatStep(TOTAL, `${left} + ${right} − 1`, answer),
    ],
    answer,
    mistakes: [left + right],
  });
}

function generateOppositeRank(random: Random): Problem {
  const [person] = drawPersons(random, 1);
  const [rank, answer] = [random.integer(6, 30), random.integer(11, 35)];
  const total = rank + answer - 1;
  const [from, to] = random.shuffle([TOP, BOTTOM]);
  return createProblem(random, {
    parameters: { total, rank },
    sentences: [
      {
        en: `A merit list has ${total} students, with no ties.`,
        hi: `एक मेरिट सूची में ${total} विद्यार्थी अलग-अलग स्थानों पर हैं।`,
      },
      stateRank(person, rank, from),
      askForRank(person, to),
    ],
    steps: [
      {
        en: 'Position from one end = total − position from the other end + 1',
        hi: 'एक ओर से स्थान = कुल संख्या − दूसरी ओर से स्थान + 1',
      },
      formatStep(labelRank(person, to), `${total} − ${rank} + 1`, answer),
    ],
    answer,
    mistakes: [total - rank],
    isRank: true,
  });
}

function generateGap(random: Random): Problem {
  const [first, second] = drawPersons(random, 2);
  const [left, right, answer] = [
    random.integer(6, 20),
    random.integer(6, 20),
    random.integer(5, 20),
  ];
  const total = left + right + answer;
  return createProblem(random, {
    parameters: { total, left, right },
    sentences: [
      introduceRow(total),
      stateRank(first, left, LEFT),
      stateRank(second, right, RIGHT),
      { en: 'How many students stand between them?', hi: 'इन दोनों के बीच कितने विद्यार्थी हैं?' },
    ],
    steps: [
      formatStep(labelRank(second, LEFT), `${total} − ${right} + 1`, left + answer + 1),
      formatStep(
        { en: 'Students between them', hi: 'दोनों के बीच विद्यार्थी' },
        `${left + answer + 1} − ${left} − 1`,
        answer,
      ),
    ],
    answer,
  });
}

function generateInterchange(random: Random, isTotalAsked: boolean): Problem {
  const [first, second] = drawPersons(random, 2);
  const [left, right] = [random.integer(6, 20), random.integer(6, 20)];
  const newLeft = left + random.integer(4, 15);
  const total = newLeft + right - 1;
  const newRight = total - left + 1;
  const rankQuestion = askForRank(second, RIGHT);
  return createProblem(random, {
    parameters: { left, right, newLeft },
    sentences: [
      ROW_INTRODUCTION,
      stateRank(first, left, LEFT),
      stateRank(second, right, RIGHT),
      stateInterchange(first, newLeft),
      isTotalAsked
        ? TOTAL_QUESTION
        : { en: rankQuestion.en.replace('?', ' now?'), hi: `अब ${rankQuestion.hi}` },
    ],
    steps: [
      {
        en: `${second.en}’s old place is number ${newLeft} from the left and number ${right} from the right.`,
        hi: `${second.hi} के पुराने स्थान का क्रमांक बाएँ से ${newLeft} और दाएँ से ${right} है।`,
      },
      formatStep(TOTAL, `${newLeft} + ${right} − 1`, total),
      ...(isTotalAsked
        ? []
        : [formatStep(labelRank(second, RIGHT), `${total} − ${left} + 1`, newRight)]),
    ],
    answer: isTotalAsked ? total : newRight,
    mistakes: [isTotalAsked ? left + right - 1 : newLeft],
    isRank: !isTotalAsked,
  });
}

function generateMinimumTotal(random: Random): Problem {
  const [first, second] = drawPersons(random, 2);
  const [left, right, gap] = [random.integer(12, 28), random.integer(12, 28), random.integer(3, 9)];
  const answer = left + right - gap - 2;
  return createProblem(random, {
    parameters: { left, right, gap },
    sentences: [
      ROW_INTRODUCTION,
      stateRank(first, left, LEFT),
      stateRank(second, right, RIGHT),
      stateGap(first, second, gap),
      {
        en: 'What is the smallest possible number of students in the row?',
        hi: 'पंक्ति में विद्यार्थियों की न्यूनतम संभव संख्या कितनी है?',
      },
    ],
    steps: [
      {
        en: `The row is shortest when ${second.en} is to the left of ${first.en}.`,
        hi: `पंक्ति सबसे छोटी तब होगी जब ${second.hi}, ${first.hi} के बाईं ओर हो।`,
      },
      formatStep(labelRank(second, LEFT), `${left} − ${gap} − 1`, left - gap - 1),
      formatStep(TOTAL, `${left - gap - 1} + ${right} − 1`, answer),
    ],
    answer,
    mistakes: [random.pick([left + right + gap, left + right - gap])],
  });
}

function generateMidpoint(random: Random): Problem {
  const [first, second, middle] = drawPersons(random, 3);
  const [left, right, halfSpan] = [
    random.integer(6, 18),
    random.integer(6, 18),
    random.integer(4, 11),
  ];
  const secondLeft = left + 2 * halfSpan;
  const total = secondLeft + right - 1;
  return createProblem(random, {
    parameters: { total, left, right },
    sentences: [
      introduceRow(total),
      stateRank(first, left, LEFT),
      stateRank(second, right, RIGHT),
      {
        en: `${middle.en} is exactly midway between them.`,
        hi: `${middle.hi} इन दोनों के ठीक मध्य में है।`,
      },
      askForRank(middle, RIGHT),
    ],
    steps: [
      formatStep(labelRank(first, RIGHT), `${total} − ${left} + 1`, total - left + 1),
      formatStep(
        labelRank(middle, RIGHT),
        `(${total - left + 1} + ${right}) ÷ 2`,
        right + halfSpan,
      ),
    ],
    answer: right + halfSpan,
    mistakes: [left + halfSpan],
    isRank: true,
  });
}

function generateBoysBelow(random: Random): Problem {
  const ratio = random.integer(2, 3);
  const boyCount = random.integer(14, 24);
  const total = boyCount * (ratio + 1);
  const [boysAbove, girlsAbove] = [random.integer(3, 8), random.integer(8, 20)];
  const rank = boysAbove + girlsAbove + 1;
  const multiple = ratio === 2 ? { en: 'twice', hi: 'दोगुनी' } : { en: 'three times', hi: 'तिगुनी' };
  return createProblem(random, {
    parameters: { total, ratio, rank, girlsAbove },
    sentences: [
      {
        en: `A merit list of ${total} students, with no ties, has ${multiple.en} as many girls as boys. A boy, Kabir, is ${formatOrdinal(rank).en} from the top, and ${girlsAbove} girls are above him. How many boys are below him?`,
        hi: `${total} विद्यार्थियों की मेरिट सूची में सबके स्थान अलग-अलग हैं और लड़कियों की संख्या लड़कों की संख्या की ${multiple.hi} है। एक लड़का, कबीर, ऊपर से ${formatOrdinal(rank).hi} स्थान पर है और उससे ऊपर ${girlsAbove} लड़कियाँ हैं। उससे नीचे कितने लड़के हैं?`,
      },
    ],
    steps: [
      formatStep({ en: 'Boys', hi: 'कुल लड़के' }, `${total} ÷ ${ratio + 1}`, boyCount),
      formatStep(
        { en: 'Boys above Kabir', hi: 'कबीर से ऊपर लड़के' },
        `${rank} − 1 − ${girlsAbove}`,
        boysAbove,
      ),
      formatStep(
        { en: 'Boys below Kabir', hi: 'कबीर से नीचे लड़के' },
        `${boyCount} − ${boysAbove} − 1`,
        boyCount - boysAbove - 1,
      ),
    ],
    answer: boyCount - boysAbove - 1,
    mistakes: [boyCount - boysAbove],
  });
}

function generateShiftedTotal(random: Random): Problem {
  const [first, second, third] = drawPersons(random, 3);
  const [left, right] = [random.integer(8, 20), random.integer(8, 20)];
  const [gap, shift] = [random.integer(4, 9), random.integer(3, 7)];
  const secondLeft = left + 2 * (gap + 1);
  const answer = secondLeft - shift + right - 1;
  return createProblem(random, {
    parameters: { left, right, gap, shift },
    sentences: [
      ROW_INTRODUCTION,
      stateRank(first, left, LEFT),
      {
        en: `${third.en} is to the right of ${first.en}, and is exactly midway between ${first.en} and ${second.en}.`,
        hi: `${third.hi}, ${first.hi} के दाईं ओर है तथा ${first.hi} और ${second.hi} के ठीक मध्य में है।`,
      },
      stateGap(first, third, gap),
      {
        en: `On moving ${shift} places to the left, ${second.en} would be ${formatOrdinal(right).en} from the right end.`,
        hi: `${shift} स्थान बाईं ओर खिसकने पर ${second.hi} का स्थान दाएँ छोर से ${formatPosition(right).hi} हो जाएगा।`,
      },
      TOTAL_QUESTION,
    ],
    steps: [
      formatStep(labelRank(third, LEFT), `${left} + ${gap} + 1`, left + gap + 1),
      formatStep(labelRank(second, LEFT), `${left + gap + 1} + ${gap} + 1`, secondLeft),
      formatStep(
        { en: 'After moving', hi: 'खिसकने के बाद' },
        `${secondLeft} − ${shift}`,
        secondLeft - shift,
      ),
      formatStep(TOTAL, `${secondLeft - shift} + ${right} − 1`, answer),
    ],
    answer,
    mistakes: [answer - 2, answer + 2 * shift],
  });
}

export default {
  id: 'ranking',
  subjectId: 'reasoning',
  title: { en: 'Order and Ranking', hi: 'क्रम और स्थान' },
  topics: [{ id: 'ranking', title: { en: 'Order and ranking', hi: 'क्रम और स्थान' } }],
  problemTypes: [
    ...createLevelTypes('easy', {
      total: generateTotal,
      'opposite-rank': generateOppositeRank,
      'comparison-four': createComparisonChain(4),
    }),
    ...createLevelTypes('medium', {
      gap: generateGap,
      'interchange-total': (random) => generateInterchange(random, true),
      'comparison-six': createComparisonChain(6),
    }),
    ...createLevelTypes('hard', {
      'interchange-rank': (random) => generateInterchange(random, false),
      'minimum-total': generateMinimumTotal,
      midpoint: generateMidpoint,
      'scores-six': createScorePuzzle(6, 3),
    }),
    ...createLevelTypes('advanced', {
      'boys-below': generateBoysBelow,
      'shifted-total': generateShiftedTotal,
      'scores-seven': createScorePuzzle(7, 4),
    }),
  ],
} satisfies ChapterGenerator;
