import { sum } from 'es-toolkit';
import type { Random } from 'random-js';
import type { BilingualText } from '../../../src/common/localized-text.js';
import type { Level } from '../../../src/questions/question-content.js';
import { toBilingualText } from '../generate-chapter.js';
import { formatAddend, formatSigned } from '../number-format.js';
import type { ChapterGenerator, OptionText, Problem } from '../problem-type.js';
import { composeText, joinLines, joinList, joinTexts } from '../support/bilingual-text.js';
import {
  createRange,
  drawSigned,
  getDigits,
  isConstant,
  isPrime,
} from '../support/integer-math.js';
import { getPositions, shiftLetters, toLetters, toOppositeLetters } from './support/alphabet.js';
import { createLevelTypes, type Generate } from './support/level-types.js';
import {
  NUMBER_RULES,
  describeNumberRule,
  drawTuples,
  formatCalculation,
  formatTuple,
  type NumberRuleFactory,
} from './support/number-rules.js';
import {
  CLUSTER_PROPERTIES,
  NUMBER_PROPERTIES,
  TUPLE_PROPERTIES,
  getGaps,
  hasSecondOutlier,
} from './support/outliers.js';
import { CATEGORY_PAIRS } from './support/word-categories.js';
import { WORD_RELATIONS } from './support/word-relations.js';

const ITEM_KINDS = {
  words: { en: 'words', hi: 'शब्दों' },
  wordPairs: { en: 'word pairs', hi: 'शब्द-युग्मों' },
  numbers: { en: 'numbers', hi: 'संख्याओं' },
  numberPairs: { en: 'number pairs', hi: 'संख्या-युग्मों' },
  numberGroups: { en: 'number groups', hi: 'संख्या-समूहों' },
  clusters: { en: 'letter clusters', hi: 'अक्षर-समूहों' },
};

/** The first of `items` is the outlier. */
function createProblem(kind: BilingualText, items: OptionText[], steps: OptionText[]): Problem {
  const [answer, ...distractors] = items.map(toBilingualText);
  return {
    parameters: { items: [answer, ...distractors].map((item) => item.en).sort() },
    stem: {
      en: `Three of the following four ${kind.en} are alike in some way. Select the one that is different.`,
      hi: `निम्नलिखित चार ${kind.hi} में से तीन किसी प्रकार से समान हैं और एक भिन्न है। भिन्न का चयन कीजिए।`,
    },
    answer,
    distractors,
    solution: joinLines(...steps, {
      en: `So ${answer.en} is the odd one out.`,
      hi: `अतः ${answer.hi} शेष तीनों से भिन्न है।`,
    }),
  };
}

function createNumberProblem(values: number[], steps: OptionText[]): Problem | undefined {
  const hasEqualLengths = isConstant(values.map((value) => getDigits(value).length));
  if (!hasEqualLengths || hasSecondOutlier(values, NUMBER_PROPERTIES)) return;
  return createProblem(ITEM_KINDS.numbers, values.map(String), steps);
}

function createWordOutlier(level: keyof typeof CATEGORY_PAIRS): Generate {
  return (random) => {
    const [category, otherCategory] = random.shuffle([...random.pick(CATEGORY_PAIRS[level])]);
    const members = random.sample(category.members, 3);
    const outlier = random.pick(otherCategory.members);
    const memberList = joinList(members);
    return createProblem(
      ITEM_KINDS.words,
      [outlier, ...members],
      [
        {
          en: `Three are ${category.name.en}: ${memberList.en}.`,
          hi: `${memberList.hi} ${category.name.hi} हैं।`,
        },
        {
          en: `${outlier.en} belongs to another class: ${otherCategory.name.en}.`,
          hi: `‘${outlier.hi}’ का वर्ग अलग है: ${otherCategory.name.hi}।`,
        },
      ],
    );
  };
}

function createWordPairOutlier(level: Level): Generate {
  return (random) => {
    const { description, pairs } = random.pick(WORD_RELATIONS[level]);
    const [brokenPair, unusedPair, ...validPairs] = random.sample(pairs, 5);
    const formatPair = (pair: BilingualText[]): BilingualText => joinTexts(pair, ' : ');
    return createProblem(
      ITEM_KINDS.wordPairs,
      [[brokenPair[0], unusedPair[1]], ...validPairs].map(formatPair),
      [
        {
          en: `Three pairs correctly match ${description.en}.`,
          hi: `तीन युग्मों में यह संबंध सही है: ${description.hi}।`,
        },
        composeText`${{
          en: 'The remaining pair should be',
          hi: 'शेष युग्म का सही रूप होगा',
        }} ${formatPair(brokenPair)}`,
      ],
    );
  };
}

function generateMultipleOutlier(random: Random): Problem | undefined {
  const divisor = random.pick([7, 9, 11, 13]);
  const [outlierFactor, ...factors] = random.sample(createRange(2, 14), 4);
  const remainder = random.pick([2, 4]);
  const outlier = divisor * outlierFactor + remainder;
  return createNumberProblem(
    [outlier, ...factors.map((factor) => divisor * factor)],
    [
      { en: `Three are multiples of ${divisor}.`, hi: `तीन संख्याएँ ${divisor} की गुणज हैं।` },
      ...factors.map((factor) => `${divisor * factor} = ${divisor} × ${factor}`),
      `${outlier} = ${divisor} × ${outlierFactor} + ${remainder}`,
    ],
  );
}

function createPowerOutlier(exponent: 2 | 3, bases: number[], offsets: number[]): Generate {
  return (random) => {
    const offset = random.pick(offsets);
    const outlierOffset = offset + 2 * drawSigned(random, 1, 3);
    const symbol = exponent === 2 ? '²' : '³';
    const terms = random.sample(bases, 4).map((base, index) => {
      const addend = index === 0 ? outlierOffset : offset;
      return { value: base ** exponent + addend, form: `${base}${symbol}${formatAddend(addend)}` };
    });
    const form = `n${symbol}${formatAddend(offset)}`;
    return createNumberProblem(
      terms.map((term) => term.value),
      [
        { en: `Three have the form ${form}.`, hi: `तीन संख्याएँ ${form} के रूप की हैं।` },
        ...terms.toReversed().map((term) => `${term.value} = ${term.form}`),
      ],
    );
  };
}

function generatePrimeOutlier(random: Random): Problem | undefined {
  const [smallFactor, largeFactor] = [random.pick([3, 7, 11]), random.pick([13, 17, 19, 23])];
  const outlier = smallFactor * largeFactor;
  const nearbyPrimes = createRange(Math.max(outlier - 40, 11), outlier + 40).filter(isPrime);
  const primes = random.sample(nearbyPrimes, 3);
  const primeList = joinList(primes.map(String));
  return createNumberProblem(
    [outlier, ...primes],
    [
      { en: `${primeList.en} are prime numbers.`, hi: `${primeList.hi} अभाज्य संख्याएँ हैं।` },
      `${outlier} = ${smallFactor} × ${largeFactor}`,
    ],
  );
}

function generateDigitSumOutlier(random: Random): Problem | undefined {
  const digitSum = random.pick([13, 14, 16, 17, 19, 20, 22, 23]);
  const sums = [digitSum + drawSigned(random, 1, 2), digitSum, digitSum, digitSum];
  const digitLists = sums.map((target) => {
    const leadingDigits = Array.from({ length: 3 }, () => random.integer(1, 9));
    return [...leadingDigits, target - sum(leadingDigits)];
  });
  if (digitLists.some((digits) => digits[3] < 0 || digits[3] > 9)) return;
  const values = digitLists.map((digits) => Number(digits.join('')));
  return createNumberProblem(values, [
    { en: 'Add the digits of each number.', hi: 'प्रत्येक संख्या के अंकों को जोड़िए।' },
    ...values
      .map((value, index) => `${value}: ${getDigits(value).join(' + ')} = ${sums[index]}`)
      .reverse(),
  ]);
}

function createTupleOutlier(createRule: NumberRuleFactory): Generate {
  return (random) => {
    const rule = createRule(random);
    const [baseTuple, ...validTuples] = drawTuples(random, rule, 4);
    const outlierValue = rule.evaluate(baseTuple) + 2 * drawSigned(random, 1, 3);
    const tuples = [baseTuple.with(-1, outlierValue), ...validTuples];
    if (outlierValue < 1 || hasSecondOutlier(tuples, TUPLE_PROPERTIES)) return;
    const kind = baseTuple.length === 2 ? ITEM_KINDS.numberPairs : ITEM_KINDS.numberGroups;
    return createProblem(kind, tuples.map(formatTuple), [
      describeNumberRule(rule),
      ...validTuples.map((tuple) => formatCalculation(rule, tuple)),
      `${formatCalculation(rule, baseTuple)} ≠ ${outlierValue}`,
    ]);
  };
}

function createGapOutlier(drawGaps: (random: Random) => number[], allowsWrap: boolean): Generate {
  return (random) => {
    const gaps = drawGaps(random);
    const changedIndex = random.integer(0, gaps.length - 1);
    const outlierGaps = gaps.with(changedIndex, gaps[changedIndex] + random.pick([1, -1]));
    const positionLists = random.sample(createRange(1, 26), 4).map((start, index) => {
      const steps = index === 0 ? outlierGaps : gaps;
      return createRange(0, steps.length).map((count) => start + sum(steps.slice(0, count)));
    });
    const hasWrap = positionLists.flat().some((position) => position < 1 || position > 26);
    const clusters = positionLists.map(toLetters);
    if (outlierGaps.includes(0) || (hasWrap && !allowsWrap)) return;
    if (hasSecondOutlier(clusters, CLUSTER_PROPERTIES)) return;
    return createProblem(ITEM_KINDS.clusters, clusters, [
      {
        en: 'Count the steps in the alphabet from each letter to the next (A follows Z).',
        hi: 'हर अक्षर से अगले अक्षर तक वर्णमाला में अंतर गिनिए (Z के बाद फिर A आता है)।',
      },
      ...clusters
        .toReversed()
        .map((text) => `${text}: ${getGaps(text).map(formatSigned).join(', ')}`),
    ]);
  };
}

function generateOppositePairOutlier(random: Random): Problem | undefined {
  const gap = random.integer(1, 5);
  const clusters = random.sample(createRange(1, 26 - gap), 4).map((start, index) => {
    const prefix = toLetters([start, start + gap]);
    const suffixShift = index === 0 ? drawSigned(random, 1, 2) : 0;
    return prefix + shiftLetters(toOppositeLetters(prefix), [suffixShift]);
  });
  if (hasSecondOutlier(clusters, CLUSTER_PROPERTIES)) return;
  return createProblem(ITEM_KINDS.clusters, clusters, [
    {
      en: 'The last two letters should be the opposites of the first two; the positions of opposite letters add up to 27.',
      hi: 'अंतिम दो अक्षर पहले दो अक्षरों के विपरीत अक्षर होने चाहिए; विपरीत अक्षरों के स्थानों का योग 27 होता है।',
    },
    ...clusters.toReversed().map((cluster) => {
      const positions = getPositions(cluster);
      const sums = [0, 1].map(
        (index) =>
          `${cluster[index]} + ${cluster[index + 2]} = ${positions[index] + positions[index + 2]}`,
      );
      return `${cluster}: ${sums.join(', ')}`;
    }),
  ]);
}

function drawEqualGaps(random: Random): number[] {
  const gap = random.integer(2, 4);
  return [gap, gap];
}

function drawForwardGaps(random: Random): number[] {
  return random.sample(createRange(2, 6), 2);
}

function drawMixedGaps(random: Random): number[] {
  return [random.integer(3, 8), -random.integer(2, 7), drawSigned(random, 3, 8)];
}

export default {
  id: 'classification',
  subjectId: 'reasoning',
  title: { en: 'Classification', hi: 'वर्गीकरण' },
  topics: [{ id: 'classification', title: { en: 'Classification', hi: 'वर्गीकरण' } }],
  problemTypes: [
    ...createLevelTypes('easy', {
      'words-everyday': createWordOutlier('easy'),
      multiples: generateMultipleOutlier,
      squares: createPowerOutlier(2, createRange(4, 25), [0]),
      'gaps-equal': createGapOutlier(drawEqualGaps, false),
    }),
    ...createLevelTypes('medium', {
      'words-technical': createWordOutlier('medium'),
      primes: generatePrimeOutlier,
      'gaps-unequal': createGapOutlier(drawForwardGaps, false),
      'tuple-linear': createTupleOutlier(NUMBER_RULES.linear),
      'tuple-square-offset': createTupleOutlier(NUMBER_RULES.squareOffset),
    }),
    ...createLevelTypes('hard', {
      'word-pairs-general': createWordPairOutlier('hard'),
      'digit-sum': generateDigitSumOutlier,
      'gaps-mixed': createGapOutlier(drawMixedGaps, true),
      'tuple-cube-offset': createTupleOutlier(NUMBER_RULES.cubeOffset),
      'tuple-product-triad': createTupleOutlier(NUMBER_RULES.productTriad),
    }),
    ...createLevelTypes('advanced', {
      'word-pairs-scientific': createWordPairOutlier('advanced'),
      'near-cubes': createPowerOutlier(3, createRange(5, 16), [-3, -2, -1, 1, 2, 3]),
      'opposite-letters': generateOppositePairOutlier,
      'tuple-mixed-powers': createTupleOutlier(NUMBER_RULES.mixedPowers),
      'tuple-square-triad': createTupleOutlier(NUMBER_RULES.squareTriad),
    }),
  ],
} satisfies ChapterGenerator;
