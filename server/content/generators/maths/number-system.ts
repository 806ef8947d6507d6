import { sum } from 'es-toolkit';
import { formatNumber } from '../number-format.js';
import type { ChapterGenerator, ProblemType } from '../problem-type.js';
import { joinList } from '../support/bilingual-text.js';
import { drawMultiple, getDigits } from '../support/integer-math.js';
import { buildChoices, buildRangeChoices } from '../support/numeric-choices.js';
import { formatFactorisation, formatPower } from './support/arithmetic-notation.js';
import { formatEn, formatHi, formatSteps } from './support/bilingual-template.js';

const UNIT_DIGIT_CYCLE_LENGTH = 4;

/** The exponent from 1 to 4 that gives the same unit digit as `exponent`. */
function reduceExponent(exponent: number): number {
  return ((exponent - 1) % UNIT_DIGIT_CYCLE_LENGTH) + 1;
}

const problemTypes: ProblemType[] = [
  {
    id: 'place-value-difference',
    level: 'easy',
    generate(random) {
      const digits = random.sample([2, 3, 4, 5, 6, 7, 8, 9], 6);
      const exponent = random.integer(2, 4);
      const [number, digit] = [Number(digits.join('')), digits[5 - exponent]];
      const value = digit * 10 ** exponent;
      const shifted = digit * 10 ** (exponent + random.pick([-1, 1]));
      return {
        parameters: { number, digit },
        answer: formatNumber(value - digit),
        distractors: [value, shifted - digit, shifted].map(formatNumber),
        stem: {
          en: formatEn`What is the difference between the place value and the face value of ${digit} in ${number}?`,
          hi: formatHi`संख्या ${number} में ${digit} के स्थानीय मान और अंकित मान का अंतर कितना है?`,
        },
        solution: formatSteps`
          [Place value|स्थानीय मान] = ${value}; [face value|अंकित मान] = ${digit}
          [Difference|अंतर] = ${value} − ${digit} = ${value - digit}`,
      };
    },
  },
  {
    id: 'dividend',
    level: 'easy',
    generate(random) {
      const [divisor, quotient] = [random.integer(12, 39), random.integer(11, 45)];
      const remainder = random.integer(3, divisor - 1);
      const product = divisor * quotient;
      return {
        parameters: { divisor, quotient, remainder },
        ...buildChoices(random, product + remainder, [product - remainder, product], formatNumber, {
          step: 10,
        }),
        stem: {
          en: formatEn`A number divided by ${divisor} gives the quotient ${quotient} and the remainder ${remainder}. What is the number?`,
          hi: formatHi`किसी संख्या को ${divisor} से भाग देने पर भागफल ${quotient} और शेषफल ${remainder} प्राप्त होता है। वह संख्या क्या है?`,
        },
        solution: formatSteps`
          [Dividend = divisor × quotient + remainder|भाज्य = भाजक × भागफल + शेषफल]
          = ${divisor} × ${quotient} + ${remainder} = ${product + remainder}`,
      };
    },
  },
  {
    id: 'divisible-by-nine',
    level: 'easy',
    generate(random) {
      const digits = getDigits(9 * random.integer(11200, 111000));
      const index = random.integer(1, 4);
      const [digit, knownSum] = [digits[index], sum(digits) - digits[index]];
      const pattern = digits.map((value, position) => (position === index ? 'x' : value)).join('');
      if (digit % 9 === 0) return undefined;
      return {
        parameters: { pattern },
        ...buildRangeChoices(random, digit, 0, 9),
        stem: {
          en: formatEn`If the number ${pattern} is divisible by 9, what is the digit x?`,
          hi: formatHi`यदि संख्या ${pattern}, 9 से विभाज्य है, तो अंक x का मान क्या है?`,
        },
        solution: formatSteps`
          [A number is divisible by 9 when the sum of its digits is.|कोई संख्या 9 से तभी विभाज्य होती है जब उसके अंकों का योग 9 से विभाज्य हो।]
          [Sum of digits|अंकों का योग] = ${knownSum} + x = ${knownSum + digit} ⇒ x = ${digit}`,
      };
    },
  },
  {
    id: 'remainder-by-factor',
    level: 'medium',
    generate(random) {
      const [divisor, multiplier] = [
        random.pick([13, 17, 19, 23, 29, 31, 37]),
        random.integer(5, 17),
      ];
      const [quotient, remainder] = [random.integer(1, 4), random.integer(1, divisor - 1)];
      const [first, firstRemainder] = [divisor * multiplier, divisor * quotient + remainder];
      return {
        parameters: { first, firstRemainder, divisor },
        ...buildChoices(random, remainder, [divisor - remainder, quotient], formatNumber, {
          max: divisor,
        }),
        stem: {
          en: formatEn`A number leaves the remainder ${firstRemainder} when divided by ${first}. What is the remainder when it is divided by ${divisor}?`,
          hi: formatHi`किसी संख्या को ${first} से भाग देने पर शेषफल ${firstRemainder} बचता है। उसी संख्या को ${divisor} से भाग देने पर शेषफल क्या होगा?`,
        },
        solution: formatSteps`
          ${first} = ${divisor} × ${multiplier}, [so only ${firstRemainder} needs to be divided.|अतः केवल ${firstRemainder} को भाग देना पर्याप्त है।]
          ${firstRemainder} = ${divisor} × ${quotient} + ${remainder}
          [Remainder|शेषफल] = ${remainder}`,
      };
    },
  },
  {
    id: 'unit-digit',
    level: 'medium',
    generate(random) {
      const digits = random.sample([2, 3, 4, 7, 8, 9], 2);
      const powers = digits.map((digit) => [
        10 * random.integer(11, 89) + digit,
        random.integer(21, 99),
      ]);
      const reduced = powers.map(([base, exponent]) => [base % 10, reduceExponent(exponent)]);
      const [first, second] = reduced.map(([base, exponent]) => base ** exponent % 10);
      const [expression, reducedExpression] = [powers, reduced].map((terms) =>
        terms.map(([base, exponent]) => formatPower(base, exponent)).join(' × '),
      );
      const digit = (first * second) % 10;
      const sameParityDigits = digit % 2 === 0 ? [2, 4, 6, 8] : [1, 3, 7, 9];
      return {
        parameters: { powers },
        answer: String(digit),
        distractors: sameParityDigits.map(String),
        stem: {
          en: `What is the unit digit of ${expression}?`,
          hi: `${expression} का इकाई अंक क्या है?`,
        },
        solution: formatSteps`
          [Unit digits repeat after every 4 powers, so reduce each exponent by a multiple of 4.|इकाई अंक हर 4 घातों के बाद दोहराते हैं, अतः प्रत्येक घात में से 4 का गुणज घटाइए।]
          [The unit digit is that of ${reducedExpression}.|इकाई अंक वही होगा जो ${reducedExpression} का है।]
          ${first} × ${second} = ${first * second}; [unit digit|इकाई अंक] = ${digit}`,
      };
    },
  },
  {
    id: 'count-of-multiples',
    level: 'medium',
    generate(random) {
      const divisor = random.pick([6, 7, 8, 9, 11, 12, 13, 14, 17]);
      const [low, high] = [drawMultiple(random, 50, 100, 300), drawMultiple(random, 50, 500, 950)];
      const [lowCount, highCount] = [Math.floor(low / divisor), Math.floor(high / divisor)];
      if (low % divisor === 0 || high % divisor === 0) return undefined;
      return {
        parameters: { divisor, low, high },
        ...buildChoices(random, highCount - lowCount, [], formatNumber, { step: 1 }),
        stem: {
          en: formatEn`How many numbers between ${low} and ${high} are divisible by ${divisor}?`,
          hi: formatHi`${low} और ${high} के बीच कितनी संख्याएँ ${divisor} से विभाज्य हैं?`,
        },
        solution: formatSteps`
          [Multiples up to ${high}|${high} तक गुणज] = ${highCount} (${divisor} × ${highCount} = ${divisor * highCount})
          [Multiples up to ${low}|${low} तक गुणज] = ${lowCount} (${divisor} × ${lowCount} = ${divisor * lowCount})
          [Required count|अभीष्ट संख्या] = ${highCount} − ${lowCount} = ${highCount - lowCount}`,
      };
    },
  },
  {
    id: 'even-factor-count',
    level: 'hard',
    generate(random) {
      const [a, b, c] = [random.integer(2, 5), random.integer(1, 3), random.integer(1, 2)];
      const number = 2 ** a * 3 ** b * random.pick([5, 7, 11]) ** c;
      const oddCount = (b + 1) * (c + 1);
      if (number > 25000 || number < 300) return undefined;
      return {
        parameters: { number },
        ...buildChoices(random, a * oddCount, [(a + 1) * oddCount, oddCount]),
        stem: {
          en: formatEn`How many even factors does ${number} have?`,
          hi: formatHi`${number} के कितने गुणनखंड सम संख्याएँ हैं?`,
        },
        solution: formatSteps`
          ${number} = ${formatFactorisation(number)}
          [All factors|कुल गुणनखंड] = ${a + 1} × ${b + 1} × ${c + 1} = ${(a + 1) * oddCount}
          [Odd factors|विषम गुणनखंड] = ${b + 1} × ${c + 1} = ${oddCount}
          [Even factors|सम गुणनखंड] = ${(a + 1) * oddCount} − ${oddCount} = ${a * oddCount}`,
      };
    },
  },
  {
    id: 'trailing-zeros',
    level: 'hard',
    generate(random) {
      const last = random.integer(60, 480);
      const divisors = [5, 25, 125].filter((divisor) => divisor <= last);
      const counts = divisors.map((divisor) => Math.floor(last / divisor));
      return {
        parameters: { last },
        ...buildChoices(random, sum(counts), [counts[0]], formatNumber, { step: 1 }),
        stem: {
          en: formatEn`How many zeros are there at the end of the product 1 × 2 × 3 × … × ${last}?`,
          hi: formatHi`गुणनफल 1 × 2 × 3 × … × ${last} के अंत में कितने शून्य होंगे?`,
        },
        solution: formatSteps`
          [Each zero needs a 2 and a 5, and the factor 5 occurs less often.|प्रत्येक शून्य 2 और 5 के एक जोड़े से बनता है, और गुणनखंड 5 कम बार आता है।]
          [Quotients of ${last} by ${joinList(divisors)}|${last} को ${joinList(divisors)} से भाग देने पर भागफल]: ${counts.join(', ')}
          [Zeros|शून्यों की संख्या] = ${counts.join(' + ')} = ${sum(counts)}`,
      };
    },
  },
  {
    id: 'successive-division',
    level: 'hard',
    generate(random) {
      const [a, b, c] = random.sample([3, 4, 5, 6, 7, 8], 3);
      const [p, q, r] = [a, b, c].map((divisor) => random.integer(1, divisor - 1));
      const number = a * (b * r + q) + p;
      return {
        parameters: { divisors: [a, b, c], remainders: [p, q, r] },
        ...buildChoices(random, number, [c * (b * p + q) + r, a * b * c - number], formatNumber, {
          step: a,
          max: a * b * c,
        }),
        stem: {
          en: formatEn`A number divided successively by ${a}, ${b} and ${c} leaves the remainders ${p}, ${q} and ${r} respectively. What is the remainder when it is divided by ${a * b * c}?`,
          hi: formatHi`किसी संख्या को ${a}, ${b} और ${c} से उत्तरोत्तर भाग देने पर क्रमशः ${p}, ${q} और ${r} शेष बचते हैं। उसी संख्या को ${a * b * c} से भाग देने पर शेषफल क्या होगा?`,
        },
        solution: formatSteps`
          [Let the last quotient be k, and work backwards.|माना अंतिम भागफल k है। अब उलटे क्रम में चलिए।]
          [First quotient|पहला भागफल] = ${b}(${c}k + ${r}) + ${q} = ${b * c}k + ${b * r + q}
          [Number|संख्या] = ${a}(${b * c}k + ${b * r + q}) + ${p} = ${a * b * c}k + ${number}
          [Remainder|शेषफल] = ${number}`,
      };
    },
  },
  {
    id: 'divisible-by-88',
    level: 'advanced',
    generate(random) {
      const digits = getDigits(88 * random.integer(114000, 1136000));
      const [x, y] = [digits[2], digits[7]];
      const [p, q] = random.sample([2, 3, 4, 5], 2);
      const pattern = `${digits[0]}${digits[1]}x${digits.slice(3, 7).join('')}y`;
      const [evenSum, oddSum] = [
        digits[1] + digits[3] + digits[5] + y,
        digits[0] + digits[4] + digits[6],
      ];
      // A last digit of 0, 1, 8 or 9 can admit a second value of y.
      if (y < 2 || y > 7) return undefined;
      return {
        parameters: { pattern, p, q },
        ...buildChoices(random, p * x + q * y, [p * y + q * x], formatNumber, { step: p }),
        stem: {
          en: formatEn`If the 8-digit number ${pattern} is divisible by 88, what is the value of ${p}x + ${q}y?`,
          hi: formatHi`यदि 8 अंकों की संख्या ${pattern}, 88 से विभाज्य है, तो ${p}x + ${q}y का मान क्या है?`,
        },
        solution: formatSteps`
          88 = 8 × 11
          [The last three digits, ${digits[5]}${digits[6]}y, must be divisible by 8|अंतिम तीन अंक ${digits[5]}${digits[6]}y, 8 से विभाज्य होने चाहिए] ⇒ y = ${y}
          [The sums of alternate digits, ${oddSum} + x and ${evenSum}, must differ by 0 or a multiple of 11|एकांतर अंकों के योग ${oddSum} + x और ${evenSum} का अंतर 0 या 11 का गुणज होना चाहिए] ⇒ x = ${x}
          ${p}x + ${q}y = ${p * x} + ${q * y} = ${p * x + q * y}`,
      };
    },
  },
  {
    id: 'power-remainder',
    level: 'advanced',
    generate(random) {
      const [prime, residue, rest] = [
        random.pick([11, 13, 17, 19, 23]),
        random.integer(2, 7),
        random.integer(2, 4),
      ];
      const base = prime * random.integer(2, 9) + residue;
      const cycleCount = random.integer(4, 14);
      const exponent = (prime - 1) * cycleCount + rest;
      const power = formatPower(base, exponent);
      const remainder = residue ** rest % prime;
      return {
        parameters: { base, exponent, prime },
        ...buildChoices(
          random,
          remainder,
          [prime - remainder, residue, (residue * rest) % prime],
          formatNumber,
          { max: prime },
        ),
        stem: {
          en: formatEn`What is the remainder when ${power} is divided by ${prime}?`,
          hi: formatHi`${power} को ${prime} से भाग देने पर शेषफल क्या होगा?`,
        },
        solution: formatSteps`
          [${base} divided by ${prime} leaves ${residue}.|${base} को ${prime} से भाग देने पर ${residue} शेष बचता है।]
          [${prime} is prime, so by Fermat's theorem ${formatPower(residue, prime - 1)} leaves 1.|${prime} अभाज्य है, अतः फ़र्मा के प्रमेय से ${formatPower(residue, prime - 1)} का शेषफल 1 है।]
          ${exponent} = ${prime - 1} × ${cycleCount} + ${rest}
          ${formatPower(residue, rest)} = ${residue ** rest}; [its remainder by ${prime}|इसे ${prime} से भाग देने पर शेषफल] = ${remainder}`,
      };
    },
  },
  {
    id: 'divisible-by-none',
    level: 'advanced',
    generate(random) {
      const primes = random.sample([2, 3, 5, 7, 11], 3).sort((left, right) => left - right);
      const [a, b, c] = primes;
      const last = drawMultiple(random, 50, 300, 1000);
      const countMultiples = (divisor: number): number => Math.floor(last / divisor);
      const [singles, pairs] = [primes, [a * b, a * c, b * c]].map((divisors) =>
        divisors.map(countMultiples),
      );
      const triple = countMultiples(a * b * c);
      const union = sum(singles) - sum(pairs) + triple;
      return {
        parameters: { primes, last },
        ...buildChoices(random, last - union, [last - union + triple, union], formatNumber, {
          step: 3,
        }),
        stem: {
          en: formatEn`How many of the numbers from 1 to ${last} are divisible by none of ${joinList(primes)}?`,
          hi: formatHi`1 से ${last} तक की कितनी संख्याएँ ${joinList(primes)} में से किसी से भी विभाज्य नहीं हैं?`,
        },
        solution: formatSteps`
          [Multiples of ${joinList(primes)}|${joinList(primes)} के गुणज]: ${singles.join(' + ')} = ${sum(singles)}
          [Multiples of ${joinList([a * b, a * c, b * c])}|${joinList([a * b, a * c, b * c])} के गुणज]: ${pairs.join(' + ')} = ${sum(pairs)}
          [Multiples of ${a * b * c}|${a * b * c} के गुणज]: ${triple}
          [Divisible by at least one|कम-से-कम एक से विभाज्य] = ${sum(singles)} − ${sum(pairs)} + ${triple} = ${union}
          [Divisible by none|किसी से भी विभाज्य नहीं] = ${last} − ${union} = ${last - union}`,
      };
    },
  },
];

const title = { en: 'Number System', hi: 'संख्या पद्धति' };

export default {
  id: 'number-system',
  subjectId: 'maths',
  title,
  topics: [{ id: 'number-system', title }],
  problemTypes,
} satisfies ChapterGenerator;
