import { sum } from 'es-toolkit';
import type { Random } from 'random-js';
import { formatNumber, isExact } from '../number-format.js';
import type { ChapterGenerator, ProblemType } from '../problem-type.js';
import { joinList } from '../support/bilingual-text.js';
import {
  createRange,
  drawAscending,
  drawCoprimes,
  getDigits,
  getHcf,
  getLcm,
} from '../support/integer-math.js';
import { buildChoices } from '../support/numeric-choices.js';
import { formatSeconds } from '../support/unit-formats.js';
import { formatFactorisation } from './support/arithmetic-notation.js';
import { formatEn, formatHi, formatSteps } from './support/bilingual-template.js';

const DIVISORS = [6, 8, 9, 10, 12, 14, 15, 16, 18, 20, 21, 24, 25, 28, 30, 32, 35, 36];

/** Draws distinct ascending divisors whose LCM exceeds the largest and is at most `maxLcm`. */
function drawDivisors(
  random: Random,
  count: number,
  maxLcm: number,
): { divisors: number[]; lcm: number } {
  const divisors = random.sample(DIVISORS, count).sort((left, right) => left - right);
  const lcm = getLcm(...divisors);
  return lcm > maxLcm || divisors.includes(lcm)
    ? drawDivisors(random, count, maxLcm)
    : { divisors, lcm };
}

function formatFactorisations(values: number[]): string {
  return values.map((value) => `${value} = ${formatFactorisation(value)}`).join('\n');
}

/** The factors of any of `values` other than `hcf`, nearest to `hcf` first. */
function listNearbyFactors(values: number[], hcf: number): number[] {
  return createRange(2, 3 * hcf)
    .filter((factor) => factor !== hcf && values.some((value) => value % factor === 0))
    .sort((left, right) => Math.abs(left - hcf) - Math.abs(right - hcf));
}

const problemTypes: ProblemType[] = [
  {
    id: 'lcm-of-three',
    level: 'easy',
    generate(random) {
      const { divisors, lcm } = drawDivisors(random, 3, 720);
      return {
        parameters: { divisors },
        ...buildChoices(
          random,
          lcm,
          [lcm * 2, lcm / 2, getLcm(divisors[1], divisors[2])],
          formatNumber,
          { step: divisors[2] },
        ),
        stem: {
          en: formatEn`Find the LCM of ${joinList(divisors)}.`,
          hi: formatHi`${joinList(divisors)} का लघुत्तम समापवर्त्य (ल.स.) ज्ञात कीजिए।`,
        },
        solution: formatSteps`
          ${formatFactorisations(divisors)}
          [Take the highest power of each prime.|प्रत्येक अभाज्य गुणनखंड की सबसे बड़ी घात लीजिए।]
          [LCM|ल.स.] = ${formatFactorisation(lcm)} = ${lcm}`,
      };
    },
  },
  {
    id: 'hcf-of-three',
    level: 'easy',
    generate(random) {
      const hcf = random.pick(DIVISORS);
      const values = drawCoprimes(random, 3, 2, 9).map((value) => value * hcf);
      return {
        parameters: { values },
        ...buildChoices(random, hcf, [
          getHcf(values[0], values[1]),
          ...listNearbyFactors(values, hcf),
        ]),
        stem: {
          en: formatEn`Find the HCF of ${joinList(values)}.`,
          hi: formatHi`${joinList(values)} का महत्तम समापवर्तक (म.स.) ज्ञात कीजिए।`,
        },
        solution: formatSteps`
          ${formatFactorisations(values)}
          [Take the lowest power of each common prime.|प्रत्येक उभयनिष्ठ अभाज्य गुणनखंड की सबसे छोटी घात लीजिए।]
          [HCF|म.स.] = ${formatFactorisation(hcf)} = ${hcf}`,
      };
    },
  },
  {
    id: 'other-number',
    level: 'easy',
    generate(random) {
      const hcf = random.integer(4, 18);
      const [p, q] = random.shuffle(drawCoprimes(random, 2, 2, 11));
      const [known, other, lcm] = [p * hcf, q * hcf, p * q * hcf];
      return {
        parameters: { hcf, lcm, known },
        ...buildChoices(random, other, [], formatNumber, { step: hcf }),
        stem: {
          en: formatEn`The HCF of two numbers is ${hcf} and their LCM is ${lcm}. If one number is ${known}, what is the other?`,
          hi: formatHi`दो संख्याओं का म.स. ${hcf} और ल.स. ${lcm} है। यदि एक संख्या ${known} है, तो दूसरी संख्या क्या है?`,
        },
        solution: formatSteps`
          [Product of the numbers = HCF × LCM|संख्याओं का गुणनफल = म.स. × ल.स.]
          [Other number|दूसरी संख्या] = ${hcf} × ${lcm} ÷ ${known} = ${other}`,
      };
    },
  },
  {
    id: 'bells-together',
    level: 'medium',
    generate(random) {
      const { divisors, lcm } = drawDivisors(random, 4, 900);
      const hours = random.integer(1, 3);
      const intervalCount = (hours * 3600) / lcm;
      if (!isExact(intervalCount)) return undefined;
      return {
        parameters: { divisors, hours },
        ...buildChoices(random, intervalCount + 1, [intervalCount], formatNumber, { step: 1 }),
        stem: {
          en: formatEn`Four bells ring at intervals of ${joinList(divisors)} seconds. They ring together at noon. How many times do they ring together from noon to ${hours} p.m., both instants included?`,
          hi: formatHi`चार घंटियाँ क्रमशः ${joinList(divisors)} सेकंड के अंतराल पर बजती हैं। वे ठीक मध्याह्न में एक साथ बजती हैं। तब से दोपहर ${hours} बजे तक (दोनों समय सम्मिलित) वे कितनी बार एक साथ बजेंगी?`,
        },
        solution: formatSteps`
          [LCM of the intervals|अंतरालों का ल.स.] = ${formatSeconds(lcm)}
          ${hours * 3600} ÷ ${lcm} = ${intervalCount}
          [Counting the first ring too,|पहली बार बजने को भी गिनने पर,] ${intervalCount} + 1 = ${intervalCount + 1}`,
      };
    },
  },
  {
    id: 'greatest-divisor',
    level: 'medium',
    generate(random) {
      const hcf = random.integer(12, 48);
      const multiples = drawCoprimes(random, 3, 4, 19).map((value) => value * hcf);
      const remainders = random.shuffle(drawAscending(random, 3, 2, 9));
      const values = multiples.map((value, index) => value + remainders[index]);
      return {
        parameters: { values, remainders },
        ...buildChoices(random, hcf, [hcf / 2, hcf * 2], formatNumber, { min: 9 }),
        stem: {
          en: formatEn`Find the greatest number that divides ${joinList(values)} leaving the remainders ${joinList(remainders)} respectively.`,
          hi: formatHi`वह बड़ी से बड़ी संख्या ज्ञात कीजिए जिससे ${joinList(values)} को भाग देने पर क्रमशः ${joinList(remainders)} शेष बचें।`,
        },
        solution: formatSteps`
          [Subtract the remainders|शेषफल घटाने पर]: ${multiples.join(', ')}
          ${formatFactorisations(multiples)}
          [Required number = HCF|अभीष्ट संख्या = म.स.] = ${hcf}`,
      };
    },
  },
  {
    id: 'sum-from-ratio',
    level: 'medium',
    generate(random) {
      const [p, q] = drawCoprimes(random, 2, 2, 11);
      const hcf = random.integer(4, 24);
      return {
        parameters: { p, q, lcm: p * q * hcf },
        ...buildChoices(random, (p + q) * hcf, [q * hcf, (q - p) * hcf], formatNumber, {
          step: p + q,
        }),
        stem: {
          en: formatEn`Two numbers are in the ratio ${p} : ${q} and their LCM is ${p * q * hcf}. What is their sum?`,
          hi: formatHi`दो संख्याओं का अनुपात ${p} : ${q} है और उनका ल.स. ${p * q * hcf} है। उनका योग कितना है?`,
        },
        solution: formatSteps`
          [Let the numbers be ${p}x and ${q}x.|माना संख्याएँ ${p}x और ${q}x हैं।]
          [LCM|ल.स.] = ${p * q}x = ${p * q * hcf} ⇒ x = ${hcf}
          [Sum|योग] = ${p * hcf} + ${q * hcf} = ${(p + q) * hcf}`,
      };
    },
  },
  {
    id: 'greatest-four-digit',
    level: 'hard',
    generate(random) {
      const { divisors, lcm } = drawDivisors(random, 4, 900);
      const remainder = random.integer(2, divisors[0] - 1);
      const multiple = 9999 - (9999 % lcm);
      if (multiple + remainder > 9999) return undefined;
      return {
        parameters: { divisors, remainder },
        ...buildChoices(
          random,
          multiple + remainder,
          [multiple - remainder, multiple + remainder - lcm],
          formatNumber,
          { step: divisors[3], max: 10000 },
        ),
        stem: {
          en: formatEn`Find the greatest four-digit number that leaves the remainder ${remainder} when divided by each of ${joinList(divisors)}.`,
          hi: formatHi`चार अंकों की वह सबसे बड़ी संख्या ज्ञात कीजिए जिसे ${joinList(divisors)} में से प्रत्येक से भाग देने पर ${remainder} शेष बचे।`,
        },
        solution: formatSteps`
          [LCM|ल.स.] = ${formatFactorisation(lcm)} = ${lcm}
          [Its greatest four-digit multiple|इसका चार अंकों का सबसे बड़ा गुणज] = ${lcm} × ${multiple / lcm} = ${multiple}
          [Required number|अभीष्ट संख्या] = ${multiple} + ${remainder} = ${multiple + remainder}`,
      };
    },
  },
  {
    id: 'constant-shortfall',
    level: 'hard',
    generate(random) {
      const { divisors, lcm } = drawDivisors(random, 3, 1500);
      const shortfall = random.integer(2, divisors[0] - 1);
      const remainders = divisors.map((divisor) => divisor - shortfall);
      return {
        parameters: { divisors, remainders },
        ...buildChoices(
          random,
          lcm - shortfall,
          [lcm + shortfall, 2 * lcm - shortfall],
          formatNumber,
          { step: divisors[2] },
        ),
        stem: {
          en: formatEn`Find the least number that leaves the remainders ${joinList(remainders)} when divided by ${joinList(divisors)} respectively.`,
          hi: formatHi`वह छोटी से छोटी संख्या ज्ञात कीजिए जिसे ${joinList(divisors)} से भाग देने पर क्रमशः ${joinList(remainders)} शेष बचें।`,
        },
        solution: formatSteps`
          [Each remainder is ${shortfall} less than its divisor.|प्रत्येक शेषफल अपने भाजक से ${shortfall} कम है।]
          [LCM|ल.स.] = ${formatFactorisation(lcm)} = ${lcm}
          [Required number|अभीष्ट संख्या] = ${lcm} − ${shortfall} = ${lcm - shortfall}`,
      };
    },
  },
  {
    id: 'square-tiles',
    level: 'hard',
    generate(random) {
      const side = random.integer(23, 62);
      const [q, p] = drawCoprimes(random, 2, 9, 25);
      const [length, width] = [p * side, q * side];
      return {
        parameters: { length, width },
        ...buildChoices(random, p * q, [2 * (p + q), (p + 1) * (q + 1)], formatNumber, { step: q }),
        stem: {
          en: formatEn`A floor is ${length / 100} m long and ${width / 100} m wide. What is the least number of identical square tiles that cover it exactly, with no tile cut?`,
          hi: formatHi`एक फ़र्श ${length / 100} मीटर लंबा और ${width / 100} मीटर चौड़ा है। कोई टाइल काटे बिना इसे पूरा ढकने के लिए एक ही माप की कम-से-कम कितनी वर्गाकार टाइलें चाहिए?`,
        },
        solution: formatSteps`
          [Side of the largest tile = HCF of ${length} cm and ${width} cm|सबसे बड़ी टाइल की भुजा = ${length} सेमी और ${width} सेमी का म.स.] = ${side} [cm|सेमी]
          [Tiles|टाइलों की संख्या] = (${length} ÷ ${side}) × (${width} ÷ ${side}) = ${p} × ${q} = ${p * q}`,
      };
    },
  },
  {
    id: 'remainder-and-multiple',
    level: 'advanced',
    generate(random) {
      const { divisors, lcm } = drawDivisors(random, 4, 720);
      const [prime, remainder] = [
        random.pick([11, 13, 17, 19]),
        random.integer(2, divisors[0] - 1),
      ];
      const multiplier = [2, 3, 4, 5, 6, 7, 8].find((k) => (lcm * k + remainder) % prime === 0);
      if (!multiplier) return undefined;
      const number = lcm * multiplier + remainder;
      const digitSum = sum(getDigits(number));
      return {
        parameters: { divisors, remainder, prime },
        ...buildChoices(random, digitSum, [sum(getDigits(lcm + remainder))], formatNumber, {
          step: random.integer(1, 3),
        }),
        stem: {
          en: formatEn`N is the least number that is divisible by ${prime} and leaves the remainder ${remainder} when divided by each of ${joinList(divisors)}. What is the sum of the digits of N?`,
          hi: formatHi`N वह छोटी से छोटी संख्या है जो ${prime} से विभाज्य है और जिसे ${joinList(divisors)} में से प्रत्येक से भाग देने पर ${remainder} शेष बचता है। N के अंकों का योग कितना है?`,
        },
        solution: formatSteps`
          [LCM|ल.स.] = ${lcm} ⇒ N = ${lcm}k + ${remainder}
          [${lcm} leaves ${lcm % prime} on division by ${prime}, so ${lcm % prime} × k + ${remainder} must be divisible by ${prime}.|${lcm} को ${prime} से भाग देने पर ${lcm % prime} शेष बचता है, अतः ${lcm % prime} × k + ${remainder}, ${prime} से विभाज्य होना चाहिए।]
          [Least k|k का न्यूनतम मान] = ${multiplier} ⇒ N = ${number}
          [Sum of digits|अंकों का योग] = ${getDigits(number).join(' + ')} = ${digitSum}`,
      };
    },
  },
  {
    id: 'common-remainder',
    level: 'advanced',
    generate(random) {
      const divisor = random.integer(45, 160);
      const remainder = random.integer(7, divisor - 10);
      const [p, q] = random.shuffle(drawCoprimes(random, 2, 2, 9));
      const first = divisor * random.integer(12, 40) + remainder;
      const values = [first, first + p * divisor, first + (p + q) * divisor];
      return {
        parameters: { values },
        ...buildChoices(random, divisor + remainder, [divisor - remainder, divisor]),
        stem: {
          en: formatEn`x is the greatest number that divides ${joinList(values)} leaving the same remainder y in each case. What is x + y?`,
          hi: formatHi`x वह बड़ी से बड़ी संख्या है जिससे ${joinList(values)} को भाग देने पर प्रत्येक स्थिति में समान शेषफल y बचता है। x + y का मान क्या है?`,
        },
        solution: formatSteps`
          [x divides the differences of the numbers|x संख्याओं के अंतरों को विभाजित करता है]: ${p * divisor}, ${q * divisor}
          x = [their HCF|इनका म.स.] = ${divisor}
          ${first} = ${divisor} × ${(first - remainder) / divisor} + ${remainder} ⇒ y = ${remainder}
          x + y = ${divisor + remainder}`,
      };
    },
  },
  {
    id: 'count-of-pairs',
    level: 'advanced',
    generate(random) {
      const hcf = random.integer(12, 37);
      const total = random.pick([12, 14, 15, 16, 18, 20, 21, 22, 24, 26, 28, 30]);
      const smallerTerms = Array.from({ length: Math.floor(total / 2) }, (_, index) => index + 1);
      const pairs = smallerTerms
        .filter((term) => getHcf(term, total) === 1)
        .map((term) => `(${term}, ${total - term})`);
      return {
        parameters: { hcf, sum: hcf * total },
        ...buildChoices(random, pairs.length, [smallerTerms.length, 2 * pairs.length]),
        stem: {
          en: formatEn`The sum of two natural numbers is ${hcf * total} and their HCF is ${hcf}. How many such pairs are there, if order does not matter?`,
          hi: formatHi`दो प्राकृत संख्याओं का योग ${hcf * total} और म.स. ${hcf} है। यदि क्रम का महत्व न हो, तो ऐसे कितने युग्म संभव हैं?`,
        },
        solution: formatSteps`
          [Let the numbers be ${hcf}a and ${hcf}b, with a and b co-prime.|माना संख्याएँ ${hcf}a और ${hcf}b हैं, जहाँ a और b सह-अभाज्य हैं।]
          a + b = ${hcf * total} ÷ ${hcf} = ${total}
          [Co-prime pairs|सह-अभाज्य युग्म]: ${pairs.join(', ')}
          [Number of pairs|युग्मों की संख्या] = ${pairs.length}`,
      };
    },
  },
];

const title = { en: 'LCM and HCF', hi: 'ल.स. और म.स.' };

export default {
  id: 'lcm-and-hcf',
  subjectId: 'maths',
  title,
  topics: [{ id: 'lcm-and-hcf', title }],
  problemTypes,
} satisfies ChapterGenerator;
