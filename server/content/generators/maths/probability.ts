import { range, sum } from 'es-toolkit';
import type { Random } from 'random-js';
import type { BilingualText } from '../../../src/common/localized-text.js';
import { formatFraction } from '../number-format.js';
import type { ChapterGenerator, Problem, ProblemType } from '../problem-type.js';
import { createFractionProblem, labelStep, type Quotient } from '../support/worked-problem.js';
import {
  COUNTING_PROBLEM_TYPES,
  COUNTING_TOPIC_ID,
  countCombinations,
} from './support/counting-problem-types.js';

interface EquallyLikelyEvent extends Pick<Problem, 'parameters' | 'stem'> {
  /** `working` is empty for a count that needs no calculation. */
  favourable: [working: string, count: number];
  total: [working: string, count: number];
  /** The favourable outcomes, where the solution lists them. */
  outcomes?: (number | string)[];
  /** The first line of the solution. */
  introduction?: BilingualText;
  /** Favourable counts that typical mistakes give. */
  wrongCounts: number[];
}

const COLOURS = [
  { en: 'red', hi: 'लाल' },
  { en: 'blue', hi: 'नीली' },
  { en: 'green', hi: 'हरी' },
];

function createEventProblem(
  random: Random,
  { favourable, total, outcomes, introduction, wrongCounts, ...problem }: EquallyLikelyEvent,
): Problem | undefined {
  const answer: Quotient = [favourable[1], total[1]];
  const [unreduced, reduced] = [answer.join('/'), formatFraction(...answer)];
  return createFractionProblem(random, {
    ...problem,
    answer,
    upperBound: 1,
    mistakes: [...wrongCounts, total[1] - favourable[1]].map((count) => [count, total[1]]),
    steps: [
      ...(introduction ? [introduction] : []),
      labelStep(
        'Number of possible outcomes',
        'कुल परिणामों की संख्या',
        total.filter(Boolean).join(' = '),
      ),
      ...(outcomes
        ? [labelStep('Favourable outcomes', 'अनुकूल परिणाम', `{${outcomes.join(', ')}}`)]
        : []),
      labelStep(
        'Number of favourable outcomes',
        'अनुकूल परिणामों की संख्या',
        favourable.filter(Boolean).join(' = '),
      ),
      labelStep(
        'Probability',
        'प्रायिकता',
        unreduced === reduced ? reduced : `${unreduced} = ${reduced}`,
      ),
    ],
  });
}

function describeBag([red, blue, green]: number[]): BilingualText {
  return {
    en: `A bag holds ${red} red, ${blue} blue and ${green} green balls.`,
    hi: `एक थैले में ${red} लाल, ${blue} नीली और ${green} हरी गेंदें हैं।`,
  };
}

const problemTypes: ProblemType[] = [
  {
    id: 'single-ball',
    level: 'easy',
    generate(random) {
      const counts = random.sample([3, 4, 5, 6, 7, 8, 9], 3);
      const [colourIndex, total] = [random.integer(0, 2), counts[0] + counts[1] + counts[2]];
      const [bag, colour] = [describeBag(counts), COLOURS[colourIndex]];
      return createEventProblem(random, {
        parameters: { counts, colourIndex },
        stem: {
          en: `${bag.en} One ball is drawn at random. What is the probability that it is not ${colour.en}?`,
          hi: `${bag.hi} एक गेंद यादृच्छया निकाली जाती है। इसके ${colour.hi} न होने की प्रायिकता क्या है?`,
        },
        total: [counts.join(' + '), total],
        favourable: [`${total} − ${counts[colourIndex]}`, total - counts[colourIndex]],
        wrongCounts: [counts[colourIndex], ...counts.map((count) => total - count)],
      });
    },
  },
  {
    id: 'numbered-card',
    level: 'easy',
    generate(random) {
      const [cardCount, divisor] = [5 * random.integer(4, 10), random.integer(3, 8)];
      const multiples = range(divisor, cardCount + 1, divisor);
      return createEventProblem(random, {
        parameters: { cardCount, divisor },
        stem: {
          en: `One card is drawn at random from cards numbered 1 to ${cardCount}. What is the probability that its number is a multiple of ${divisor}?`,
          hi: `1 से ${cardCount} तक की संख्याओं वाले कार्डों में से एक कार्ड यादृच्छया निकाला जाता है। उस पर ${divisor} का गुणज होने की प्रायिकता क्या है?`,
        },
        total: ['', cardCount],
        favourable: ['', multiples.length],
        outcomes: multiples,
        wrongCounts: [multiples.length + 1, multiples.length - 1, divisor, multiples.length + 2],
      });
    },
  },
  {
    id: 'two-dice',
    level: 'medium',
    generate(random) {
      const [target, isMinimum] = [random.integer(3, 11), random.bool()];
      if (isMinimum && target < 5) return undefined;
      const sums = range(target, isMinimum ? 13 : target + 1);
      const pairsBySum = sums.map((value) =>
        range(Math.max(1, value - 6), Math.min(7, value)).map(
          (face) => `(${face}, ${value - face})`,
        ),
      );
      const outcomes = pairsBySum.flat();
      const count = outcomes.length;
      return createEventProblem(random, {
        parameters: { target, isMinimum },
        stem: {
          en: `Two fair dice are thrown together. What is the probability that the sum of the numbers is ${isMinimum ? 'at least ' : ''}${target}?`,
          hi: `दो निष्पक्ष पासे एक साथ फेंके जाते हैं। अंकों का योग ${isMinimum ? 'कम से कम ' : ''}${target} होने की प्रायिकता क्या है?`,
        },
        total: ['6 × 6', 36],
        favourable: ['', count],
        outcomes,
        wrongCounts: [
          count - pairsBySum[0].length,
          count + 1,
          count - 1,
          count + 2,
          Math.ceil(count / 2),
        ],
      });
    },
  },
  {
    id: 'either-multiple',
    level: 'medium',
    generate(random) {
      const cardCount = 10 * random.integer(3, 10);
      const [p, q] = random.pick([
        [2, 5],
        [3, 4],
        [3, 5],
        [3, 7],
        [4, 5],
        [2, 7],
      ]);
      const [first, second, both] = [p, q, p * q].map((divisor) => Math.floor(cardCount / divisor));
      return createEventProblem(random, {
        parameters: { cardCount, p, q },
        stem: {
          en: `A number is chosen at random from the natural numbers 1 to ${cardCount}. What is the probability that it is divisible by ${p} or ${q}?`,
          hi: `1 से ${cardCount} तक की प्राकृत संख्याओं में से एक संख्या यादृच्छया चुनी जाती है। उसके ${p} या ${q} से विभाज्य होने की प्रायिकता क्या है?`,
        },
        total: ['', cardCount],
        favourable: [`${first} + ${second} − ${both}`, first + second - both],
        introduction: {
          en: `There are ${first} multiples of ${p} and ${second} of ${q}. Multiples of ${p * q} are in both counts, so subtract their count, ${both}.`,
          hi: `${p} के ${first} और ${q} के ${second} गुणज हैं। ${p * q} के गुणज दोनों में गिने गए हैं, इसलिए उनकी संख्या ${both} घटाइए।`,
        },
        wrongCounts: [first + second, first + second - 2 * both, first],
      });
    },
  },
  {
    id: 'same-colour-pair',
    level: 'hard',
    generate(random) {
      const counts = random.sample([3, 4, 5, 6, 7, 8], 3);
      const [bag, total] = [describeBag(counts), sum(counts)];
      const pairCounts = counts.map((count) => countCombinations(count, 2));
      return createEventProblem(random, {
        parameters: { counts },
        stem: {
          en: `${bag.en} Two balls are drawn together at random. What is the probability that they have the same colour?`,
          hi: `${bag.hi} दो गेंदें एक साथ यादृच्छया निकाली जाती हैं। दोनों के एक ही रंग की होने की प्रायिकता क्या है?`,
        },
        total: [`C(${total}, 2)`, countCombinations(total, 2)],
        favourable: [
          `${counts.map((count) => `C(${count}, 2)`).join(' + ')} = ${pairCounts.join(' + ')}`,
          sum(pairCounts),
        ],
        wrongCounts: [
          sum(pairCounts) + total,
          ...pairCounts.map((count) => sum(pairCounts) - count),
        ],
      });
    },
  },
  {
    id: 'independent-solvers',
    level: 'hard',
    generate(random) {
      const denominators = random.sample([2, 3, 4, 5, 6, 7], 3);
      const [a, b, c] = denominators;
      const [total, failureCount] = [a * b * c, (a - 1) * (b - 1) * (c - 1)];
      const failure = formatFraction(failureCount, total);
      return createFractionProblem(random, {
        parameters: { denominators },
        stem: {
          en: `Three students try a problem independently. Their chances of solving it are 1/${a}, 1/${b} and 1/${c}. What is the probability that the problem is solved?`,
          hi: `तीन विद्यार्थी स्वतंत्र रूप से एक प्रश्न हल करने का प्रयास करते हैं। उनके द्वारा इसे हल करने की प्रायिकताएँ 1/${a}, 1/${b} और 1/${c} हैं। प्रश्न के हल हो जाने की प्रायिकता क्या है?`,
        },
        answer: [total - failureCount, total],
        upperBound: 1,
        mistakes: [
          [failureCount, total],
          [a * b + b * c + c * a, total],
          [total - 1, total],
        ],
        steps: [
          labelStep(
            'P(nobody solves it)',
            'P(कोई हल न कर पाए)',
            `${denominators.map((value) => `${value - 1}/${value}`).join(' × ')} = ${failure}`,
          ),
          labelStep(
            'P(solved)',
            'P(प्रश्न हल हो)',
            `1 − ${failure} = ${formatFraction(total - failureCount, total)}`,
          ),
        ],
      });
    },
  },
  {
    id: 'transferred-ball',
    level: 'advanced',
    generate(random) {
      const [a, b, c, d] = [0, 1, 2, 3].map(() => random.integer(2, 7));
      const [firstTotal, secondTotal] = [a + b, c + d + 1];
      const answer: Quotient = [a * (c + 1) + b * c, firstTotal * secondTotal];
      return createFractionProblem(random, {
        parameters: { first: [a, b], second: [c, d] },
        stem: {
          en: `Bag A holds ${a} red and ${b} blue balls, and bag B holds ${c} red and ${d} blue balls. One ball is moved at random from A to B, and then one is drawn at random from B. What is the probability that it is red?`,
          hi: `थैले A में ${a} लाल और ${b} नीली तथा थैले B में ${c} लाल और ${d} नीली गेंदें हैं। A से एक गेंद यादृच्छया B में डाली जाती है और फिर B से एक गेंद यादृच्छया निकाली जाती है। इसके लाल होने की प्रायिकता क्या है?`,
        },
        answer,
        upperBound: 1,
        mistakes: [
          [answer[1] - answer[0], answer[1]],
          [b * (c + 1) + a * c, answer[1]],
          [a * (c + 1), answer[1]],
          [c + 1, secondTotal],
        ],
        steps: [
          labelStep(
            'P(red moved, red drawn)',
            'P(लाल डाली गई, लाल निकली)',
            `${a}/${firstTotal} × ${c + 1}/${secondTotal} = ${a * (c + 1)}/${answer[1]}`,
          ),
          labelStep(
            'P(blue moved, red drawn)',
            'P(नीली डाली गई, लाल निकली)',
            `${b}/${firstTotal} × ${c}/${secondTotal} = ${b * c}/${answer[1]}`,
          ),
          labelStep('Sum', 'योग', formatFraction(...answer)),
        ],
      });
    },
  },
  {
    id: 'inverse-probability',
    level: 'advanced',
    generate(random) {
      const share = random.pick([20, 30, 40, 60, 70, 80]);
      const [firstRate, secondRate] = random.sample([2, 3, 4, 5, 6], 2);
      const [first, second] = [(share * firstRate) / 10, ((100 - share) * secondRate) / 10];
      return createFractionProblem(random, {
        parameters: { share, firstRate, secondRate },
        stem: {
          en: `Machine A makes ${share}% of a factory’s bolts and machine B makes the rest. Of their output, ${firstRate}% and ${secondRate}% respectively are defective. A bolt picked at random is defective. What is the probability that A made it?`,
          hi: `एक कारखाने के ${share}% बोल्ट मशीन A और शेष मशीन B बनाती है। इनके क्रमशः ${firstRate}% और ${secondRate}% बोल्ट खराब होते हैं। यादृच्छया चुना गया एक बोल्ट खराब निकला। इसके मशीन A द्वारा बने होने की प्रायिकता क्या है?`,
        },
        answer: [first, first + second],
        upperBound: 1,
        mistakes: [
          [second, first + second],
          [firstRate, firstRate + secondRate],
          [share, 100],
        ],
        steps: [
          { en: 'Suppose that 1000 bolts are made.', hi: 'माना कुल 1000 बोल्ट बनते हैं।' },
          labelStep(
            'Defective bolts from A',
            'A के खराब बोल्ट',
            `${10 * share} × ${firstRate}% = ${first}`,
          ),
          labelStep(
            'Defective bolts from B',
            'B के खराब बोल्ट',
            `${1000 - 10 * share} × ${secondRate}% = ${second}`,
          ),
          labelStep(
            'Probability',
            'प्रायिकता',
            `${first}/(${first} + ${second}) = ${formatFraction(first, first + second)}`,
          ),
        ],
      });
    },
  },
];

export default {
  id: 'probability',
  subjectId: 'maths',
  title: { en: 'Probability and counting', hi: 'प्रायिकता और क्रमचय-संचय' },
  topics: [
    { id: 'probability', title: { en: 'Probability', hi: 'प्रायिकता' } },
    { id: COUNTING_TOPIC_ID, title: { en: 'Permutations and combinations', hi: 'क्रमचय और संचय' } },
  ],
  problemTypes: [...problemTypes, ...COUNTING_PROBLEM_TYPES],
} satisfies ChapterGenerator;
