import type { Random } from 'random-js';
import type { BilingualText } from '../../../../src/common/localized-text.js';
import { formatSigned } from '../../number-format.js';
import { composeText, joinLines } from '../../support/bilingual-text.js';
import { createRange, drawSigned, isConstant } from '../../support/integer-math.js';
import {
  drawMiscountedVariants,
  getPositions,
  getShift,
  shiftLetters,
  toOppositeLetters,
} from './alphabet.js';

interface Transform {
  apply(word: string): string;
  description: BilingualText;
}

/** Applies the transforms in order, then shifts each letter. */
interface LetterRule {
  transforms: Transform[];
  shifts: number[];
}

export type LetterRuleFactory = (random: Random, letterCount: number) => LetterRule;

const OFFENSIVE_PATTERN = /FU[CK]|SEX|CUM|ASS|NIG|FAG|HUMP|KKK/;

function reverseWord(word: string): string {
  return word.split('').reverse().join('');
}

const REVERSE: Transform = {
  apply: reverseWord,
  description: { en: 'Reverse the order of the letters', hi: 'अक्षरों का क्रम उलटिए' },
};
const SWAP_PAIRS: Transform = {
  apply: (word) => word.replace(/(.)(.)/g, '$2$1'),
  description: { en: 'Swap the letters in each pair', hi: 'हर जोड़े के अक्षर आपस में बदलिए' },
};
const REVERSE_HALVES: Transform = {
  apply: (word) =>
    reverseWord(word.slice(0, word.length / 2)) + reverseWord(word.slice(word.length / 2)),
  description: { en: 'Reverse each half', hi: 'दोनों आधे भागों को अलग-अलग उलटिए' },
};
const OPPOSITE: Transform = {
  apply: toOppositeLetters,
  description: {
    en: 'Take the opposite letters (A ↔ Z, B ↔ Y)',
    hi: 'विपरीत अक्षर लिखिए (A ↔ Z, B ↔ Y)',
  },
};

const COMMON_TRANSFORM_CHAINS = [[], [REVERSE], [SWAP_PAIRS], [REVERSE_HALVES]].flatMap((chain) => [
  chain,
  [...chain, OPPOSITE],
]);

export const LETTER_RULES = {
  uniformShift: (random) => ({ transforms: [], shifts: [drawSigned(random, 1, 4)] }),
  rearrangement: (random) => ({ transforms: [random.pick([REVERSE, SWAP_PAIRS])], shifts: [0] }),
  alternatingShift: (random) => ({
    transforms: [],
    shifts: random.shuffle([random.integer(1, 4), -random.integer(1, 4)]),
  }),
  opposite: () => ({ transforms: [OPPOSITE], shifts: [0] }),
  progressiveShift: (random, letterCount) => {
    const firstShift = random.integer(1, 3);
    const sign = random.pick([1, -1]);
    const magnitudes = createRange(firstShift, firstShift + letterCount - 1);
    return { transforms: [], shifts: magnitudes.map((magnitude) => sign * magnitude) };
  },
  reversedShift: (random) => ({ transforms: [REVERSE], shifts: [drawSigned(random, 1, 4)] }),
  rearrangedShift: (random) => ({
    transforms: [random.pick([SWAP_PAIRS, REVERSE_HALVES])],
    shifts: [drawSigned(random, 1, 3)],
  }),
  oppositeShift: (random) => ({
    transforms: random.pick([[OPPOSITE], [REVERSE, OPPOSITE]]),
    shifts: [drawSigned(random, 1, 2)],
  }),
} satisfies Record<string, LetterRuleFactory>;

function applyTransforms(transforms: Transform[], word: string): string {
  return transforms.reduce((text, transform) => transform.apply(text), word);
}

export function applyLetterRule({ transforms, shifts }: LetterRule, word: string): string {
  return shiftLetters(applyTransforms(transforms, word), shifts);
}

function describeShifts(shifts: number[], letterCount: number): BilingualText {
  if (isConstant(shifts)) {
    const distance = Math.abs(shifts[0]);
    const [en, hi] = shifts[0] > 0 ? ['forward', 'आगे'] : ['back', 'पीछे'];
    return {
      en: `Move each letter ${en} by ${distance} in the alphabet`,
      hi: `हर अक्षर को वर्णमाला में ${distance} स्थान ${hi} खिसकाइए`,
    };
  }
  const shiftList = createRange(0, letterCount - 1)
    .map((index) => formatSigned(shifts[index % shifts.length]))
    .join(', ');
  return {
    en: `Move the letters in the alphabet by ${shiftList}`,
    hi: `अक्षरों को वर्णमाला में क्रमशः ${shiftList} स्थान खिसकाइए`,
  };
}

/** One line per step of `rule`, each applied to all `words`. */
export function explainLetterRule(rule: LetterRule, words: string[]): BilingualText {
  const steps = [...rule.transforms];
  if (rule.shifts.some((shift) => shift !== 0)) {
    steps.push({
      apply: (word) => shiftLetters(word, rule.shifts),
      description: describeShifts(rule.shifts, words[0].length),
    });
  }
  return joinLines(
    ...steps.flatMap((step, stepIndex) => [
      composeText`${step.description}:`,
      ...words.map((word) => {
        const input = applyTransforms(steps.slice(0, stepIndex), word);
        return `${input} → ${step.apply(input)}`;
      }),
    ]),
  );
}

/** True when one common transform chain with fixed per-index shifts explains all `pairs`. */
export function fitsCommonLetterRule(pairs: string[][]): boolean {
  const [firstWord, firstCode] = pairs[0];
  const codePositions = getPositions(firstCode);
  return COMMON_TRANSFORM_CHAINS.some((transforms) => {
    const shifts = getPositions(applyTransforms(transforms, firstWord)).map((position, index) =>
      getShift(position, codePositions[index]),
    );
    return pairs.every(([word, code]) => applyLetterRule({ transforms, shifts }, word) === code);
  });
}

function swapAdjacentLetters(word: string, index: number): string {
  return word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2);
}

/** Three anagrams of `word`: one adjacent pair swapped, another pair swapped, and both. */
function drawMisorderedVariants(random: Random, word: string): string[] {
  const firstVariant = swapAdjacentLetters(word, random.integer(0, 1));
  const secondIndex = random.integer(3, word.length - 2);
  const [secondVariant, thirdVariant] = [word, firstVariant].map((text) =>
    swapAdjacentLetters(text, secondIndex),
  );
  return [firstVariant, secondVariant, thirdVariant];
}

/**
 * Wrong codes for the last of `pairs`. Returns undefined when a common rule leads to one of them,
 * or when random letters spell something offensive.
 */
function drawWrongCodes(random: Random, pairs: string[][]): string[] | undefined {
  const [word, code] = pairs[pairs.length - 1];
  const isAnagram = word.split('').sort().join() === code.split('').sort().join();
  const wrongCodes =
    isAnagram && code.length > 4
      ? drawMisorderedVariants(random, code)
      : drawMiscountedVariants(random, code);
  if (OFFENSIVE_PATTERN.test([...pairs, wrongCodes].join())) return;
  const isAmbiguous = wrongCodes.some((item) => fitsCommonLetterRule(pairs.with(-1, [word, item])));
  return isAmbiguous ? undefined : wrongCodes;
}

/** Codes three `words` by `rule`: two examples, and the word whose code is asked for. */
export function drawCodeQuestion(
  random: Random,
  rule: LetterRule,
  words: string[],
): { examples: string[][]; word: string; answer: string; distractors: string[] } | undefined {
  const pairs = words.map((word) => [word, applyLetterRule(rule, word)]);
  const [word, answer] = pairs[2];
  const distractors = drawWrongCodes(random, pairs);
  return distractors && { examples: pairs.slice(0, 2), word, answer, distractors };
}
