import type { Random } from 'random-js';
import type { BilingualText } from '../../../src/common/localized-text.js';
import { LEVELS, type Level } from '../../../src/questions/question-content.js';
import type { ChapterGenerator, Problem } from '../problem-type.js';
import { composeText, joinLines, joinTexts, stateAnswer } from '../support/bilingual-text.js';
import { drawSigned } from '../support/integer-math.js';
import { drawDistractors } from '../support/numeric-choices.js';
import { drawCluster } from './support/alphabet.js';
import {
  LETTER_RULES,
  drawCodeQuestion,
  explainLetterRule,
  type LetterRuleFactory,
} from './support/letter-rules.js';
import { createLevelTypes, type Generate } from './support/level-types.js';
import {
  NUMBER_RULES,
  WHOLE_NUMBER_NOTE,
  describeNumberRule,
  drawTuples,
  fitsCommonNumberRule,
  formatCalculation,
  formatTuple,
  type NumberRuleFactory,
} from './support/number-rules.js';
import { WORD_RELATIONS } from './support/word-relations.js';

const MISSING_TERM_PROMPT: BilingualText = {
  en: 'The same relation holds in each part. What should replace the question mark (?)?',
  hi: 'प्रत्येक भाग में एक ही संबंध है। प्रश्नचिह्न (?) के स्थान पर क्या आएगा?',
};
const SAME_RELATION_PROMPT: BilingualText = {
  en: 'Select the option that follows the same rule as both of the following.',
  hi: 'उस विकल्प का चयन कीजिए जो उसी नियम का पालन करता है जिसका पालन निम्नलिखित दोनों करते हैं।',
};

function generateWordAnalogy(random: Random, level: Level): Problem {
  const { description, pairs } = random.pick(WORD_RELATIONS[level]);
  const [example, target, ...otherPairs] = random.shuffle([...pairs]);
  const exampleText = joinTexts(example, ' : ');
  return {
    parameters: { examples: [example.map((word) => word.en)], word: target[0].en },
    stem: joinLines(MISSING_TERM_PROMPT, composeText`${exampleText} :: ${target[0]} : ?`),
    answer: target[1],
    distractors: otherPairs.map((pair) => pair[1]),
    solution: joinLines(
      {
        en: `The pair ${exampleText.en} shows ${description.en}.`,
        hi: `युग्म ${exampleText.hi} में संबंध है: ${description.hi}।`,
      },
      composeText`${{ en: 'In the same way', hi: 'इसी प्रकार' }}, ${joinTexts(target, ' : ')}`,
      composeText`${{ en: 'Also remember', hi: 'यह भी याद रखें' }}: ${joinTexts(
        otherPairs.slice(0, 3).map((pair) => joinTexts(pair, ' – ')),
        '; ',
      )}`,
    ),
  };
}

function createLetterAnalogy(createRule: LetterRuleFactory, letterCount: number): Generate {
  return (random) => {
    const rule = createRule(random, letterCount);
    const words = Array.from({ length: 3 }, () => drawCluster(random, letterCount));
    const question = drawCodeQuestion(random, rule, words);
    if (!question) return;
    const { examples, word, answer, distractors } = question;
    return {
      parameters: { examples, word },
      stem: joinLines(
        MISSING_TERM_PROMPT,
        [...examples, [word, '?']].map(formatTuple).join(' :: '),
      ),
      answer,
      distractors,
      solution: joinLines(explainLetterRule(rule, words), stateAnswer(answer)),
    };
  };
}

function createMissingNumber(createRule: NumberRuleFactory): Generate {
  return (random) => {
    const rule = createRule(random);
    const tuples = drawTuples(random, rule, 3);
    const examples = tuples.slice(0, 2);
    const operands = tuples[2].slice(0, -1);
    const answer = rule.evaluate(operands);
    const mistakes = [rule.evaluate(operands.with(0, operands[0] + random.pick([1, -1])))];
    const step = random.pick([2, operands[0]]);
    const distractors = drawDistractors(random, answer, mistakes, { step });
    if (distractors.some((value) => fitsCommonNumberRule([...examples, [...operands, value]]))) {
      return;
    }
    return {
      parameters: { examples, operands },
      stem: joinLines(
        MISSING_TERM_PROMPT,
        [...examples, [...operands, '?']].map(formatTuple).join(' :: '),
        WHOLE_NUMBER_NOTE,
      ),
      answer: String(answer),
      distractors: distractors.map(String),
      solution: joinLines(
        describeNumberRule(rule),
        ...tuples.map((tuple) => formatCalculation(rule, tuple)),
        stateAnswer(answer),
      ),
    };
  };
}

function createMatchingTuple(createRule: NumberRuleFactory): Generate {
  return (random) => {
    const rule = createRule(random);
    const [firstExample, secondExample, answer, ...otherTuples] = drawTuples(random, rule, 6);
    const examples = [firstExample, secondExample];
    const distractors = otherTuples.map((tuple) =>
      tuple.with(-1, rule.evaluate(tuple) + 2 * drawSigned(random, 1, 2)),
    );
    const isUnusable = (tuple: number[]): boolean =>
      Math.min(...tuple) < 1 || fitsCommonNumberRule([...examples, tuple]);
    if (distractors.some(isUnusable)) return;
    return {
      parameters: { examples },
      stem: joinLines(SAME_RELATION_PROMPT, ...examples.map(formatTuple), WHOLE_NUMBER_NOTE),
      answer: formatTuple(answer),
      distractors: distractors.map(formatTuple),
      solution: joinLines(
        describeNumberRule(rule),
        ...[...examples, answer].map((tuple) => formatCalculation(rule, tuple)),
        { en: 'The others break the rule:', hi: 'शेष में यह नियम लागू नहीं होता:' },
        ...distractors.map((tuple) => `${formatCalculation(rule, tuple)} ≠ ${tuple.at(-1)}`),
        stateAnswer(formatTuple(answer)),
      ),
    };
  };
}

export default {
  id: 'analogy',
  subjectId: 'reasoning',
  title: { en: 'Analogy', hi: 'सादृश्यता' },
  topics: [{ id: 'analogy', title: { en: 'Analogy', hi: 'सादृश्यता' } }],
  problemTypes: [
    ...LEVELS.map((level) => ({
      id: `words-${level}`,
      level,
      generate: (random: Random) => generateWordAnalogy(random, level),
    })),
    ...createLevelTypes('easy', {
      'letters-uniform-shift': createLetterAnalogy(LETTER_RULES.uniformShift, 3),
      'number-multiple': createMissingNumber(NUMBER_RULES.multiple),
      'number-power': createMissingNumber(NUMBER_RULES.power),
    }),
    ...createLevelTypes('medium', {
      'letters-alternating-shift': createLetterAnalogy(LETTER_RULES.alternatingShift, 4),
      'letters-opposite': createLetterAnalogy(LETTER_RULES.opposite, 4),
      'number-square-offset': createMissingNumber(NUMBER_RULES.squareOffset),
      'tuple-linear': createMatchingTuple(NUMBER_RULES.linear),
    }),
    ...createLevelTypes('hard', {
      'letters-progressive-shift': createLetterAnalogy(LETTER_RULES.progressiveShift, 5),
      'letters-reversed-shift': createLetterAnalogy(LETTER_RULES.reversedShift, 4),
      'number-cube-offset': createMissingNumber(NUMBER_RULES.cubeOffset),
      'tuple-product-triad': createMatchingTuple(NUMBER_RULES.productTriad),
    }),
    ...createLevelTypes('advanced', {
      'letters-rearranged-shift': createLetterAnalogy(LETTER_RULES.rearrangedShift, 6),
      'letters-opposite-shift': createLetterAnalogy(LETTER_RULES.oppositeShift, 5),
      'number-mixed-powers': createMissingNumber(NUMBER_RULES.mixedPowers),
      'tuple-square-triad': createMatchingTuple(NUMBER_RULES.squareTriad),
    }),
  ],
} satisfies ChapterGenerator;
