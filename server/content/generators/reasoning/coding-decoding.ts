import { sum, uniqBy } from 'es-toolkit';
import type { Random } from 'random-js';
import type { BilingualText } from '../../../src/common/localized-text.js';
import type { ChapterGenerator, Problem } from '../problem-type.js';
import { joinLines, joinList, stateAnswer } from '../support/bilingual-text.js';
import { createRange } from '../support/integer-math.js';
import { drawDistractors } from '../support/numeric-choices.js';
import { getPositions, toOppositeLetters } from './support/alphabet.js';
import {
  LETTER_RULES,
  applyLetterRule,
  drawCodeQuestion,
  explainLetterRule,
  fitsCommonLetterRule,
  type LetterRuleFactory,
} from './support/letter-rules.js';
import { createLevelTypes, type Generate } from './support/level-types.js';
import {
  createInterchange,
  createSubstitutedValue,
  generateSignSequence,
} from './support/operator-substitution.js';
import { createSentenceCode } from './support/sentence-codes.js';

const WORDS = `
  LAMP ROAD FISH GOLD MILK RAIN DESK WIND FARM COIN SALT KING BIRD SHIP NEST GATE STAR MIND
  TEAM LION HAND SOIL
  PLANT PLATE PLACE PLANE PLAIN STONE STORE STORM STORY STOVE CHAIR CHAIN CHART CHARM CHALK
  BRAIN BRAND BRAVE BRAKE BRACE TRAIN TRADE TRACK TRAIL TRACE
  GARDEN MARKET SILVER PENCIL BRIDGE FOREST WINTER CASTLE ORANGE PLANET DOCTOR FLOWER TEMPLE
  NATURE ISLAND MOTHER`
  .trim()
  .split(/\s+/);
const OPERATOR_TOPIC_ID = 'operator-substitution';

function getWords(letterCount: number): string[] {
  return WORDS.filter((word) => word.length === letterCount);
}

/** Three words with different initials, so that no example gives away the start of the answer. */
function drawWords(random: Random, letterCount: number): string[] {
  return uniqBy(random.shuffle(getWords(letterCount)), (word) => word[0]).slice(0, 3);
}

function createStem(examples: string[][], question: BilingualText): BilingualText {
  const given = joinList(
    examples.map(([word, code]) => ({
      en: `‘${word}’ is written as ‘${code}’`,
      hi: `‘${word}’ को ‘${code}’`,
    })),
  );
  return {
    en: `In a certain code language, ${given.en}. ${question.en}`,
    hi: `एक निश्चित कूट भाषा में ${given.hi} लिखा जाता है। ${question.hi}`,
  };
}

function askForCode(word: string): BilingualText {
  return {
    en: `How is ‘${word}’ written in that language?`,
    hi: `उसी भाषा में ‘${word}’ को कैसे लिखा जाएगा?`,
  };
}

function createEncoding(createRule: LetterRuleFactory, letterCount: number): Generate {
  return (random) => {
    const rule = createRule(random, letterCount);
    const words = drawWords(random, letterCount);
    const question = drawCodeQuestion(random, rule, words);
    if (!question) return;
    const { examples, word, answer, distractors } = question;
    return {
      parameters: { examples, word },
      stem: createStem(examples, askForCode(word)),
      answer,
      distractors,
      solution: joinLines(explainLetterRule(rule, words), stateAnswer(answer)),
    };
  };
}

function generateDecoding(random: Random): Problem | undefined {
  const rule = random.pick([LETTER_RULES.opposite, LETTER_RULES.uniformShift])(random);
  const words = drawWords(random, 5);
  const pairs = words.map((word) => [word, applyLetterRule(rule, word)]);
  const examples = pairs.slice(0, 2);
  const [answer, code] = pairs[2];
  const distractors = getWords(5).filter((word) => word[0] === answer[0] && !words.includes(word));
  if (distractors.some((word) => fitsCommonLetterRule([...examples, [word, code]]))) return;
  return {
    parameters: { examples, code },
    stem: createStem(examples, {
      en: `Which word is written as ‘${code}’?`,
      hi: `किस शब्द को ‘${code}’ लिखा जाएगा?`,
    }),
    answer,
    distractors: random.shuffle(distractors),
    solution: joinLines(explainLetterRule(rule, words), stateAnswer(answer)),
  };
}

function generateDigitSubstitution(random: Random): Problem | undefined {
  const exampleWords = random.sample(getWords(5), 2);
  const letters = [...new Set(exampleWords.join(''))];
  const derivableWords = WORDS.filter(
    (word) =>
      !exampleWords.includes(word) && word.split('').every((letter) => letters.includes(letter)),
  );
  if (derivableWords.length === 0) return;
  const word = random.pick(derivableWords);
  const digits = random.shuffle(createRange(1, 9)).concat(0).map(String);
  const encodeLetters = (text: string): string[] =>
    text.split('').map((letter) => digits[letters.indexOf(letter)]);
  const examples = exampleWords.map((example) => [example, encodeLetters(example).join('')]);
  const code = encodeLetters(word);
  const [firstIndex, secondIndex] = random.sample([...code.keys()], 2);
  const [firstDigit, secondDigit] = random.sample(digits.slice(0, letters.length), 2);
  const firstVariant = code.with(firstIndex, firstDigit);
  return {
    parameters: { examples, word },
    stem: createStem(examples, askForCode(word)),
    answer: code.join(''),
    distractors: [
      firstVariant,
      code.with(secondIndex, secondDigit),
      firstVariant.with(secondIndex, secondDigit),
    ].map((variant) => variant.join('')),
    solution: joinLines(
      {
        en: 'Each letter has a fixed digit, which the two given words show in order.',
        hi: 'हर अक्षर का एक निश्चित अंक है, जो दिए गए दोनों शब्दों से क्रम में मिल जाता है।',
      },
      code.map((digit, index) => `${word[index]} = ${digit}`).join(', '),
      stateAnswer(code.join('')),
    ),
  };
}

interface SumRule {
  isReversed: boolean;
  factor: number;
}

function getLetterValues(word: string, isReversed: boolean): number[] {
  return getPositions(isReversed ? toOppositeLetters(word) : word);
}

/** True when a multiple of a position sum, plus a constant, explains all `pairs`. */
function fitsCommonSumRule(pairs: [string, number][]): boolean {
  return [false, true].some((isReversed) =>
    [1, 2, 3].some((factor) => {
      const constants = pairs.map(
        ([word, code]) => code - factor * sum(getLetterValues(word, isReversed)),
      );
      return new Set(constants).size === 1;
    }),
  );
}

function createPositionSum(rules: SumRule[]): Generate {
  return (random) => {
    const { isReversed, factor } = random.pick(rules);
    const words = drawWords(random, 4);
    const pairs = words.map((word): [string, number] => [
      word,
      factor * sum(getLetterValues(word, isReversed)),
    ]);
    const examples = pairs.slice(0, 2);
    const [word, answer] = pairs[2];
    const distractors = drawDistractors(random, answer, [], { step: factor });
    if (distractors.some((code) => fitsCommonSumRule([...examples, [word, code]]))) return;
    const valueList = isReversed ? 'A = 26, B = 25, …, Z = 1' : 'A = 1, B = 2, …, Z = 26';
    return {
      parameters: { examples, word },
      stem: createStem(
        examples.map((pair) => pair.map(String)),
        askForCode(word),
      ),
      answer: String(answer),
      distractors: distractors.map(String),
      solution: joinLines(
        {
          en: `Take ${valueList} and add the values of the letters.`,
          hi: `${valueList} लेकर अक्षरों के मान जोड़िए।`,
        },
        ...pairs.map(([text, code]) => {
          const sumText = getLetterValues(text, isReversed).join(' + ');
          return `${text}: ${factor === 1 ? sumText : `(${sumText}) × ${factor}`} = ${code}`;
        }),
        stateAnswer(answer),
      ),
    };
  };
}

export default {
  id: 'coding-decoding',
  subjectId: 'reasoning',
  title: { en: 'Coding-Decoding', hi: 'कोडिंग-डिकोडिंग' },
  topics: [
    { id: 'code-languages', title: { en: 'Code languages', hi: 'कूट भाषा' } },
    { id: OPERATOR_TOPIC_ID, title: { en: 'Mathematical operations', hi: 'गणितीय संक्रियाएँ' } },
  ],
  problemTypes: [
    ...createLevelTypes('easy', {
      'encode-uniform-shift': createEncoding(LETTER_RULES.uniformShift, 4),
      'encode-rearranged': createEncoding(LETTER_RULES.rearrangement, 6),
      'digit-substitution': generateDigitSubstitution,
    }),
    ...createLevelTypes('easy', { 'value-short': createSubstitutedValue(3) }, OPERATOR_TOPIC_ID),
    ...createLevelTypes('medium', {
      'encode-alternating-shift': createEncoding(LETTER_RULES.alternatingShift, 5),
      decode: generateDecoding,
      'position-sum': createPositionSum([{ isReversed: false, factor: 1 }]),
    }),
    ...createLevelTypes(
      'medium',
      { 'value-letters': createSubstitutedValue(4, ['P', 'Q', 'R', 'S']) },
      OPERATOR_TOPIC_ID,
    ),
    ...createLevelTypes('hard', {
      'encode-progressive-shift': createEncoding(LETTER_RULES.progressiveShift, 6),
      'encode-reversed-shift': createEncoding(LETTER_RULES.reversedShift, 5),
      'position-sum-variant': createPositionSum([
        { isReversed: true, factor: 1 },
        { isReversed: false, factor: 2 },
      ]),
      'sentences-common-word': createSentenceCode(3),
    }),
    ...createLevelTypes(
      'hard',
      { 'interchange-signs': createInterchange('signs'), 'sign-sequence': generateSignSequence },
      OPERATOR_TOPIC_ID,
    ),
    ...createLevelTypes('advanced', {
      'encode-rearranged-shift': createEncoding(LETTER_RULES.rearrangedShift, 6),
      'encode-opposite-shift': createEncoding(LETTER_RULES.oppositeShift, 6),
      'sentences-elimination': createSentenceCode(4),
    }),
    ...createLevelTypes(
      'advanced',
      { 'interchange-numbers': createInterchange('numbers') },
      OPERATOR_TOPIC_ID,
    ),
  ],
} satisfies ChapterGenerator;
