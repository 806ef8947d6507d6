import { countBy, range, sum } from 'es-toolkit';
import type { ProblemType } from '../../problem-type.js';
import { createNumericProblem, labelStep } from '../../support/worked-problem.js';

export const COUNTING_TOPIC_ID = 'permutations-and-combinations';

const REPEATED_LETTER_WORDS =
  'APPLE INDIA LETTER BANANA SCHOOL COFFEE BALLOON SUCCESS PEPPER ASSAM KERALA PATNA CHENNAI GOOSE COLLEGE RIVER TOMATO BOTTLE'.split(
    ' ',
  );
const DISTINCT_LETTER_WORDS =
  'ORANGE GARDEN PENCIL MACHINE PICTURE JAIPUR DELHI TIGER MARKET KITCHEN NUMBER JUDGE HOUSE MONDAY FAMILY PLANET DANGER MOBILE'.split(
    ' ',
  );

function getFactorial(value: number): number {
  return value <= 1 ? 1 : value * getFactorial(value - 1);
}

export function countCombinations(itemCount: number, chosenCount: number): number {
  if (chosenCount === 0) return 1;
  return (countCombinations(itemCount - 1, chosenCount - 1) * itemCount) / chosenCount;
}

const problemTypes: ProblemType[] = [
  {
    id: 'handshakes',
    level: 'easy',
    generate(random) {
      const count = random.integer(6, 20);
      const answer = countCombinations(count, 2);
      return createNumericProblem(random, {
        parameters: { count },
        stem: random.pick([
          {
            en: `Each of ${count} people at a meeting shakes hands once with every other person. How many handshakes take place?`,
            hi: `एक बैठक में ${count} व्यक्ति हैं और प्रत्येक व्यक्ति शेष सभी से एक-एक बार हाथ मिलाता है। कुल कितनी बार हाथ मिलाए जाते हैं?`,
          },
          {
            en: `Each of ${count} teams in a tournament plays every other team once. How many matches are played?`,
            hi: `एक प्रतियोगिता में ${count} टीमों में से प्रत्येक, हर दूसरी टीम से एक मैच खेलती है। कुल कितने मैच खेले जाते हैं?`,
          },
        ]),
        answer,
        mistakes: [answer + count, 2 * answer, answer - count + 1, answer - count],
        steps: [
          { en: 'Each pair is counted once.', hi: 'प्रत्येक जोड़ा एक ही बार गिना जाता है।' },
          `C(${count}, 2) = ${count} × ${count - 1} ÷ 2 = ${answer}`,
        ],
      });
    },
  },
  {
    id: 'word-arrangements',
    level: 'medium',
    generate(random) {
      const word = random.pick(REPEATED_LETTER_WORDS);
      const repeats = Object.entries(countBy(word.split(''), (letter) => letter)).filter(
        ([, count]) => count > 1,
      );
      const answer = repeats.reduce(
        (total, [, count]) => total / getFactorial(count),
        getFactorial(word.length),
      );
      const repeatList = repeats.map(([letter, count]) => `${letter} × ${count}`).join(', ');
      return createNumericProblem(random, {
        parameters: { word },
        stem: {
          en: `In how many different ways can all the letters of the word ${word} be arranged?`,
          hi: `शब्द ${word} के सभी अक्षरों को कितने भिन्न तरीकों से व्यवस्थित किया जा सकता है?`,
        },
        answer,
        mistakes: [2 * answer, answer / 2, 3 * answer, answer / 3, 4 * answer],
        steps: [
          {
            en: `There are ${word.length} letters. Repeated letters: ${repeatList}`,
            hi: `कुल ${word.length} अक्षर हैं। दोहराए गए अक्षर: ${repeatList}`,
          },
          labelStep(
            'Arrangements',
            'व्यवस्थाएँ',
            `${word.length}! ÷ ${repeats.map(([, count]) => `${count}!`).join(' ÷ ')} = ${answer}`,
          ),
        ],
      });
    },
  },
  {
    id: 'vowels-together',
    level: 'hard',
    generate(random) {
      const word = random.pick(DISTINCT_LETTER_WORDS);
      const vowels = word.replace(/[^AEIOU]/g, '');
      const unitCount = word.length - vowels.length + 1;
      const answer = getFactorial(unitCount) * getFactorial(vowels.length);
      return createNumericProblem(random, {
        parameters: { word },
        stem: {
          en: `In how many ways can the letters of the word ${word} be arranged so that all the vowels are together?`,
          hi: `शब्द ${word} के अक्षरों को कितने तरीकों से व्यवस्थित किया जा सकता है कि सभी स्वर एक साथ रहें?`,
        },
        answer,
        mistakes: [
          getFactorial(word.length) - answer,
          getFactorial(unitCount),
          answer / unitCount,
          2 * answer,
          answer / 2,
          3 * answer,
          answer / 3,
        ],
        steps: [
          {
            en: `Treat the vowels ${vowels} as one block, which leaves ${unitCount} units to arrange. The vowels can also be arranged within the block.`,
            hi: `स्वरों ${vowels} को एक समूह मानने पर व्यवस्थित करने के लिए ${unitCount} इकाइयाँ बनती हैं। समूह के भीतर स्वरों का क्रम भी बदल सकता है।`,
          },
          `${unitCount}! × ${vowels.length}! = ${getFactorial(unitCount)} × ${getFactorial(vowels.length)} = ${answer}`,
        ],
      });
    },
  },
  {
    id: 'committee',
    level: 'advanced',
    generate(random) {
      const [men, women, size] = [random.integer(5, 8), random.integer(4, 6), random.integer(4, 5)];
      const minimum = size - 2;
      const womenCounts = range(minimum, Math.min(size, women) + 1);
      const wayCounts = womenCounts.map(
        (count) => countCombinations(women, count) * countCombinations(men, size - count),
      );
      const answer = sum(wayCounts);
      return createNumericProblem(random, {
        parameters: { men, women, size, minimum },
        stem: {
          en: `In how many ways can a committee of ${size} be formed from ${men} men and ${women} women if it must have at least ${minimum} women?`,
          hi: `${men} पुरुषों और ${women} महिलाओं में से ${size} सदस्यों की समिति कितने तरीकों से बनाई जा सकती है, यदि उसमें कम से कम ${minimum} महिलाएँ होनी चाहिए?`,
        },
        answer,
        mistakes: [
          wayCounts[0],
          countCombinations(men + women, size) - answer,
          wayCounts[0] + wayCounts[1],
          countCombinations(women, minimum) * countCombinations(men + women - minimum, 2),
        ],
        steps: [
          ...womenCounts.map((count, index) =>
            labelStep(
              `Committees with ${count} women`,
              `${count} महिलाओं वाली समितियाँ`,
              `C(${women}, ${count}) × C(${men}, ${size - count}) = ${wayCounts[index]}`,
            ),
          ),
          labelStep('Total', 'कुल', `${wayCounts.join(' + ')} = ${answer}`),
        ],
      });
    },
  },
];

export const COUNTING_PROBLEM_TYPES = problemTypes.map((type) => ({
  ...type,
  topicId: COUNTING_TOPIC_ID,
}));
