import type { Random } from 'random-js';
import type { BilingualText } from '../../../src/common/localized-text.js';
import type { Level } from '../../../src/questions/question-content.js';
import { formatSigned } from '../number-format.js';
import type { ChapterGenerator, Problem, ProblemType } from '../problem-type.js';
import { joinLines, stateAnswer } from '../support/bilingual-text.js';
import { createRange, drawSigned, getDifferences } from '../support/integer-math.js';
import { drawDistractors } from '../support/numeric-choices.js';
import { drawMiscountedVariants, toLetters } from './support/alphabet.js';
import { createLevelTypes, type Generate } from './support/level-types.js';
import {
  SERIES_RULES,
  fitsCommonSeriesRule,
  type SeriesFactory,
} from './support/number-series-rules.js';

const MISSING_TERM_PROMPT: BilingualText = {
  en: 'What should replace the question mark (?) in the following series?',
  hi: 'निम्नलिखित शृंखला में प्रश्नचिह्न (?) के स्थान पर क्या आएगा?',
};
const LETTER_STEP_HINT: BilingualText = {
  en: 'Follow each place in the terms separately (A follows Z).',
  hi: 'पदों के हर स्थान को अलग-अलग देखिए (Z के बाद फिर A आता है)।',
};
const LETTER_TERM_COUNT = 5;
const BLANK_SERIES_LETTERS = 'abcdefghkmnpqrstuwxyz'.split('');
const MAX_CORRECTION = 30;

/** True when both series rise and fall at the same indexes, so their shape reveals no key. */
function hasSameTrend(first: number[], second: number[]): boolean {
  const [firstSigns, secondSigns] = [first, second].map((terms) =>
    getDifferences(terms).map(Math.sign),
  );
  return firstSigns.every((sign, index) => sign === secondSigns[index]);
}

function createMissingNumber(createSeries: SeriesFactory): Generate {
  return (random) => {
    const { terms, rule, calculations } = createSeries(random);
    const index = terms.length - random.pick([1, 1, 2]);
    const answer = terms[index];
    const repeatedDifference = 2 * terms[index - 1] - terms[index - 2];
    const mistakes = Math.abs(repeatedDifference - answer) < answer / 3 ? [repeatedDifference] : [];
    const distractors = drawDistractors(random, answer, mistakes, { step: random.pick([1, 2, 4]) });
    if (distractors.some((value) => fitsCommonSeriesRule(terms.with(index, value)))) return;
    if (distractors.some((value) => !hasSameTrend(terms.with(index, value), terms))) return;
    const shownTerms = terms.map(String).with(index, '?');
    return {
      parameters: { shownTerms },
      stem: joinLines(MISSING_TERM_PROMPT, shownTerms.join(', ')),
      answer: String(answer),
      distractors: distractors.map(String),
      solution: joinLines(rule, ...calculations, stateAnswer(answer)),
    };
  };
}

function createWrongNumber(factories: SeriesFactory[]): Generate {
  return (random) => {
    const { terms, rule, calculations } = random.pick(factories)(random);
    const [wrongIndex, ...otherIndexes] = random.sample(createRange(1, terms.length - 1), 4);
    const wrongTerm = terms[wrongIndex] + 2 * drawSigned(random, 1, 2);
    const shownTerms = terms.with(wrongIndex, wrongTerm);
    const isCorrectableAt = (index: number): boolean =>
      createRange(-MAX_CORRECTION, MAX_CORRECTION).some((correction) =>
        fitsCommonSeriesRule(shownTerms.with(index, shownTerms[index] + correction)),
      );
    if (new Set(shownTerms).size < terms.length || wrongTerm < 1) return;
    if (otherIndexes.some(isCorrectableAt) || !hasSameTrend(shownTerms, terms)) return;
    return {
      parameters: { shownTerms },
      stem: joinLines(
        {
          en: 'One term of the following series is wrong. Find the wrong term.',
          hi: 'निम्नलिखित शृंखला में एक पद गलत है। गलत पद ज्ञात कीजिए।',
        },
        shownTerms.join(', '),
      ),
      answer: String(wrongTerm),
      distractors: otherIndexes.map((index) => String(terms[index])),
      solution: joinLines(rule, ...calculations, {
        en: `So ${wrongTerm} is wrong; it should be ${terms[wrongIndex]}.`,
        hi: `अतः ${wrongTerm} गलत है; इसके स्थान पर ${terms[wrongIndex]} होना चाहिए।`,
      }),
    };
  };
}

/** The unwrapped alphabet positions that one letter index takes in the successive terms. */
function createColumn(start: number, firstShift: number, growth = 0): number[] {
  return createRange(0, LETTER_TERM_COUNT - 1).map(
    (index) => start + firstShift * index + (growth * index * (index - 1)) / 2,
  );
}

function drawSteadyColumn(random: Random, maxShift: number): number[] {
  return createColumn(random.integer(1, 26), drawSigned(random, 1, maxShift));
}

function drawGrowingColumn(random: Random): number[] {
  const sign = random.pick([1, -1]);
  return createColumn(random.integer(1, 26), sign * random.integer(1, 4), sign);
}

function explainColumn(column: number[]): string {
  const shifts = getDifferences(column).map(formatSigned).join(', ');
  return `${toLetters(column).split('').join(' → ')} (${shifts})`;
}

function toClusters(columns: number[][]): string[] {
  return columns[0].map((_, index) => toLetters(columns.map((column) => column[index])));
}

function generateSingleLetterSeries(random: Random): Problem | undefined {
  const column = createColumn(random.integer(1, 26), drawSigned(random, 2, 5));
  if (column.some((position) => position < 1 || position > 26)) return;
  const lastPosition = column[LETTER_TERM_COUNT - 1];
  const shownTerms = toClusters([column]).with(-1, '?');
  const answer = toLetters([lastPosition]);
  return {
    parameters: { shownTerms },
    stem: joinLines(MISSING_TERM_PROMPT, shownTerms.join(', ')),
    answer,
    distractors: drawDistractors(random, lastPosition, [], { step: 1 }).map((value) =>
      toLetters([value]),
    ),
    solution: joinLines(
      {
        en: `The positions in the alphabet are ${column.join(', ')}.`,
        hi: `वर्णमाला में इन अक्षरों के स्थान ${column.join(', ')} हैं।`,
      },
      explainColumn(column),
      stateAnswer(answer),
    ),
  };
}

function createClusterSeries(drawColumns: (random: Random) => number[][]): Generate {
  return (random) => {
    const columns = random.shuffle(drawColumns(random));
    const clusters = toClusters(columns);
    const answer = clusters[LETTER_TERM_COUNT - 1];
    const shownTerms = clusters.with(-1, '?');
    return {
      parameters: { shownTerms },
      stem: joinLines(MISSING_TERM_PROMPT, shownTerms.join(', ')),
      answer,
      distractors: drawMiscountedVariants(random, answer),
      solution: joinLines(LETTER_STEP_HINT, ...columns.map(explainColumn), stateAnswer(answer)),
    };
  };
}

function createAlphanumericSeries(letterCount: number, createSeries: SeriesFactory): Generate {
  return (random) => {
    const columns = Array.from({ length: letterCount }, () => drawSteadyColumn(random, 5));
    const { terms, rule, calculations } = createSeries(random);
    const numbers = terms.slice(0, LETTER_TERM_COUNT);
    const clusters = toClusters(columns);
    const [cluster, number] = [clusters[LETTER_TERM_COUNT - 1], numbers[LETTER_TERM_COUNT - 1]];
    const wrongNumber = number + drawSigned(random, 1, 4);
    if (wrongNumber < 1 || fitsCommonSeriesRule(numbers.with(-1, wrongNumber))) return;
    const [wrongCluster] = drawMiscountedVariants(random, cluster);
    const shownTerms = clusters.map((text, index) => text + numbers[index]).with(-1, '?');
    return {
      parameters: { shownTerms },
      stem: joinLines(MISSING_TERM_PROMPT, shownTerms.join(', ')),
      answer: cluster + number,
      distractors: [cluster + wrongNumber, wrongCluster + number, wrongCluster + wrongNumber],
      solution: joinLines(
        LETTER_STEP_HINT,
        ...columns.map(explainColumn),
        rule,
        ...calculations.slice(0, LETTER_TERM_COUNT - 1),
        stateAnswer(cluster + number),
      ),
    };
  };
}

function isPeriodic(letters: string[]): boolean {
  return createRange(2, Math.floor(letters.length / 2)).some((period) =>
    letters.slice(period).every((letter, index) => letter === letters[index]),
  );
}

function createBlankSeries(blockLength: number, blankCount: number): Generate {
  return (random) => {
    const symbols = random.sample(BLANK_SERIES_LETTERS, blockLength - 1);
    const block = random.shuffle([...symbols, random.pick(symbols)]).join('');
    const letters = block.repeat(3).split('');
    const blankIndexes = random.sample([...letters.keys()], blankCount).sort((a, b) => a - b);
    const isHiddenInEveryBlock = (index: number): boolean =>
      [1, 2].every((blockIndex) => blankIndexes.includes(index + blockIndex * blockLength));
    if (blankIndexes.some(isHiddenInEveryBlock)) return;
    const fillBlanks = (fill: string[]): string[] =>
      letters.map((letter, index) => fill[blankIndexes.indexOf(index)] ?? letter);
    const answer = blankIndexes.map((index) => letters[index]);
    const [first, second] = random.sample([...answer.keys()], 2);
    const [firstLetter, secondLetter] = random.sample(symbols, 2);
    const distractors = [
      answer.with(first, firstLetter),
      answer.with(second, secondLetter),
      answer.with(first, firstLetter).with(second, secondLetter),
    ];
    if (distractors.some((fill) => isPeriodic(fillBlanks(fill)))) return;
    const pattern = fillBlanks(answer.map(() => '_')).join(' ');
    return {
      parameters: { pattern },
      stem: joinLines(
        {
          en: 'Which letters, placed in the blanks from left to right, complete the series?',
          hi: 'रिक्त स्थानों में बाएँ से दाएँ क्रम से कौन-से अक्षर रखने पर शृंखला पूरी होगी?',
        },
        pattern,
      ),
      answer: answer.join(' '),
      distractors: distractors.map((fill) => fill.join(' ')),
      solution: joinLines(
        {
          en: `Split the ${letters.length} places into groups of ${blockLength}; the group “${block}” repeats.`,
          hi: `${letters.length} स्थानों को ${blockLength}-${blockLength} के समूहों में बाँटिए; समूह “${block}” दोहराया गया है।`,
        },
        [block, block, block].join(' / '),
        stateAnswer(answer.join(' ')),
      ),
    };
  };
}

function drawSteadyColumns(random: Random, columnCount: number, maxShift: number): number[][] {
  return Array.from({ length: columnCount }, () => drawSteadyColumn(random, maxShift));
}

function createTopicTypes(
  level: Level,
  numberGenerators: Record<string, Generate>,
  letterGenerators: Record<string, Generate>,
): ProblemType[] {
  return [
    ...createLevelTypes(level, numberGenerators, 'number-series'),
    ...createLevelTypes(level, letterGenerators, 'letter-series'),
  ];
}

export default {
  id: 'series',
  subjectId: 'reasoning',
  title: { en: 'Series', hi: 'शृंखला' },
  topics: [
    { id: 'number-series', title: { en: 'Number series', hi: 'संख्या शृंखला' } },
    { id: 'letter-series', title: { en: 'Letter series', hi: 'अक्षर शृंखला' } },
  ],
  problemTypes: [
    ...createTopicTypes(
      'easy',
      {
        arithmetic: createMissingNumber(SERIES_RULES.arithmetic),
        geometric: createMissingNumber(SERIES_RULES.geometric),
      },
      {
        'letters-single': generateSingleLetterSeries,
        'letters-pairs': createClusterSeries((random) => drawSteadyColumns(random, 2, 2)),
      },
    ),
    ...createTopicTypes(
      'medium',
      {
        'growing-difference': createMissingNumber(SERIES_RULES.growingDifference),
        interleaved: createMissingNumber(SERIES_RULES.interleaved),
        'multiply-and-add': createMissingNumber(SERIES_RULES.multiplyAndAdd),
      },
      {
        'letters-triples': createClusterSeries((random) => drawSteadyColumns(random, 3, 5)),
        'blanks-short': createBlankSeries(4, 4),
      },
    ),
    ...createTopicTypes(
      'hard',
      {
        'power-difference': createMissingNumber(SERIES_RULES.powerDifference),
        'prime-difference': createMissingNumber(SERIES_RULES.primeDifference),
        'wrong-term': createWrongNumber([
          SERIES_RULES.growingDifference,
          SERIES_RULES.multiplyAndAdd,
        ]),
      },
      {
        'letters-quadruples': createClusterSeries((random) => drawSteadyColumns(random, 4, 8)),
        alphanumeric: createAlphanumericSeries(2, SERIES_RULES.growingDifference),
      },
    ),
    ...createTopicTypes(
      'advanced',
      {
        'growing-factor': createMissingNumber(SERIES_RULES.growingFactor),
        'second-difference': createMissingNumber(SERIES_RULES.squareSecondDifference),
        'alternating-addend': createMissingNumber(SERIES_RULES.alternatingAddend),
        'wrong-term-compound': createWrongNumber([
          SERIES_RULES.growingFactor,
          SERIES_RULES.powerDifference,
        ]),
      },
      {
        'letters-growing': createClusterSeries((random) => [
          drawGrowingColumn(random),
          drawGrowingColumn(random),
          ...drawSteadyColumns(random, 2, 9),
        ]),
        'blanks-long': createBlankSeries(6, 7),
      },
    ),
  ],
} satisfies ChapterGenerator;
