import Fraction from 'fraction.js';
import type { BilingualText } from '../../../src/common/localized-text.js';
import { formatDegrees, formatFraction } from '../number-format.js';
import type { ChapterGenerator, ProblemType } from '../problem-type.js';
import { joinLines } from '../support/bilingual-text.js';
import {
  createFractionProblem,
  createNumericProblem,
  labelStep,
  type Quotient,
} from '../support/worked-problem.js';
import { askValue } from './support/expression-format.js';
import { HEIGHT_PROBLEM_TYPES, HEIGHT_TOPIC_ID } from './support/height-problem-types.js';
import { drawPythagoreanTriple } from './support/pythagorean-triples.js';

const STANDARD_VALUES: [name: string, degrees: number, square: Quotient][] = [
  ['sin', 30, [1, 4]],
  ['sin', 45, [1, 2]],
  ['sin', 60, [3, 4]],
  ['cos', 30, [3, 4]],
  ['cos', 60, [1, 4]],
  ['tan', 30, [1, 3]],
  ['tan', 60, [3, 1]],
  ['sec', 45, [2, 1]],
  ['cosec', 30, [4, 1]],
];

function askAcuteValue(given: string, target: string): BilingualText {
  return askValue([given, '0° < θ < 90°'], target);
}

const problemTypes: ProblemType[] = [
  {
    id: 'ratio-conversion',
    level: 'easy',
    generate(random) {
      const [p, b, h] = drawPythagoreanTriple(random, 41);
      if (Number(new Fraction(p, h).d) !== h) return undefined;
      const ratios: Record<string, Quotient> = {
        sin: [p, h],
        cos: [b, h],
        tan: [p, b],
        cot: [b, p],
        sec: [h, b],
        cosec: [h, p],
      };
      const [given, target] = random.sample(Object.keys(ratios), 2);
      const value = formatFraction(...ratios[given]);
      return createFractionProblem(random, {
        parameters: { given, value: ratios[given], target },
        stem: askAcuteValue(`${given} θ = ${value}`, `${target} θ`),
        answer: ratios[target],
        mistakes: random.shuffle(Object.values(ratios).filter((ratio) => ratio !== ratios[given])),
        steps: [
          {
            en: `Take a right triangle with ${given} θ = ${value}. Since ${p}² + ${b}² = ${h}², its perpendicular is ${p}, base ${b} and hypotenuse ${h}.`,
            hi: `${given} θ = ${value} वाला समकोण त्रिभुज लीजिए। चूँकि ${p}² + ${b}² = ${h}², इसका लंब ${p}, आधार ${b} और कर्ण ${h} है।`,
          },
          `${target} θ = ${formatFraction(...ratios[target])}`,
        ],
      });
    },
  },
  {
    id: 'standard-values',
    level: 'easy',
    generate(random) {
      const terms = random.sample(STANDARD_VALUES, 2).map(([name, degrees, square]) => ({
        name,
        degrees,
        square,
        weight: square[1] * random.integer(square[1] === 1 ? 2 : 1, 4),
      }));
      const [first, second] = terms.map(({ weight, square }) => (weight * square[0]) / square[1]);
      const expression = terms
        .map(({ weight, name, degrees }) => `${weight} ${name}² ${degrees}°`)
        .join(' + ');
      return createNumericProblem(random, {
        parameters: { terms: terms.map(({ weight, name, degrees }) => [weight, name, degrees]) },
        stem: { en: `Find the value of ${expression}.`, hi: `${expression} का मान ज्ञात कीजिए।` },
        answer: first + second,
        mistakes: [terms[0].weight + second, first + terms[1].weight, Math.abs(first - second)],
        steps: [
          ...terms.map(
            ({ name, degrees, square }) => `${name}² ${degrees}° = ${formatFraction(...square)}`,
          ),
          `${terms.map(({ weight, square }) => `${weight} × ${formatFraction(...square)}`).join(' + ')} = ${first + second}`,
        ],
      });
    },
  },
  {
    id: 'complementary-angles',
    level: 'medium',
    generate(random) {
      const [first, second] = random.pick([
        ['sin', 'cos'],
        ['tan', 'cot'],
        ['sec', 'cosec'],
      ]);
      const [multiple, angle] = [random.integer(2, 5), random.integer(12, 40)];
      const offset = (multiple + 1) * angle - 90;
      if (offset <= 0 || multiple * angle >= 90) return undefined;
      const equation = `${first} ${multiple}θ = ${second}(θ − ${offset}°)`;
      return createNumericProblem(random, {
        parameters: { first, second, multiple, offset },
        stem: {
          en: `If ${equation}, where both angles are acute, find θ.`,
          hi: `यदि ${equation} है, जहाँ दोनों कोण न्यून कोण हैं, तो θ ज्ञात कीजिए।`,
        },
        answer: angle,
        upperBound: 90 / multiple + 8,
        mistakes: [(90 - offset) / (multiple + 1), (90 + offset) / multiple, angle - offset],
        format: formatDegrees,
        steps: [
          {
            en: `${first} A = ${second} B for acute angles means A + B = 90°.`,
            hi: `न्यून कोणों के लिए ${first} A = ${second} B का अर्थ है A + B = 90°।`,
          },
          `${multiple}θ + θ − ${offset}° = 90°`,
          `θ = ${90 + offset}° ÷ ${multiple + 1} = ${angle}°`,
        ],
      });
    },
  },
  {
    id: 'homogeneous-quotient',
    level: 'medium',
    generate(random) {
      const [p, q] = random.sample([2, 3, 5, 7], 2);
      const [a, b, c, d] = [0, 1, 2, 3].map(() => random.integer(2, 6));
      const answer: Quotient = [a * p - b * q, c * p + d * q];
      return createFractionProblem(random, {
        parameters: { tangent: p / q, a, b, c, d },
        stem: askValue(`${q} tan θ = ${p}`, `(${a} sin θ − ${b} cos θ)/(${c} sin θ + ${d} cos θ)`),
        answer,
        mistakes: [
          [a * q - b * p, c * q + d * p],
          [a * p + b * q, answer[1]],
          [answer[0], c * q + d * p],
        ],
        steps: [
          {
            en: `Divide the numerator and denominator by cos θ and put tan θ = ${p}/${q}.`,
            hi: `अंश और हर को cos θ से भाग देकर tan θ = ${p}/${q} रखने पर:`,
          },
          `(${a} × ${p} − ${b} × ${q})/(${c} × ${p} + ${d} × ${q}) = ${formatFraction(...answer)}`,
        ],
      });
    },
  },
  {
    id: 'conjugate-identity',
    level: 'hard',
    generate(random) {
      const k = random.integer(2, 9);
      const [major, minor, target] = random.pick([
        ['sec', 'tan', 'sin'],
        ['cosec', 'cot', 'cos'],
      ]);
      const [plus, minus] = [k * k + 1, k * k - 1];
      return createFractionProblem(random, {
        parameters: { major, minor, target, k },
        stem: askAcuteValue(`${major} θ + ${minor} θ = ${k}`, `${target} θ`),
        answer: [minus, plus],
        upperBound: 1,
        mistakes: [
          [2 * k, plus],
          [2 * k, minus],
          [k - 1, k + 1],
          [k * k, plus],
        ],
        steps: [
          `${major}² θ − ${minor}² θ = 1 ⇒ ${major} θ − ${minor} θ = 1/${k}`,
          `${major} θ = ${formatFraction(plus, 2 * k)}, ${minor} θ = ${formatFraction(minus, 2 * k)}`,
          `${target} θ = ${minor} θ ÷ ${major} θ = ${formatFraction(minus, plus)}`,
        ],
      });
    },
  },
  {
    id: 'squared-equation',
    level: 'hard',
    generate(random) {
      const [angle, quarterCount] = random.pick([
        [30, 1],
        [45, 2],
        [60, 3],
      ]);
      const [b, scale] = [random.integer(2, 9), random.integer(1, 3)];
      const [a, c] = [b + 4 * scale, b + quarterCount * scale];
      const values = ['1/3', '1', '3'];
      return {
        parameters: { a, b, c },
        stem: askAcuteValue(`${a} sin² θ + ${b} cos² θ = ${c}`, 'tan² θ'),
        answer: values[quarterCount - 1],
        distractors: [...values, random.pick(['3/4', '1/4', '1/2', '2'])],
        solution: joinLines(
          `${a - b} sin² θ + ${b}(sin² θ + cos² θ) = ${c}`,
          `sin² θ = (${c} − ${b}) ÷ ${a - b} = ${formatFraction(quarterCount, 4)} ⇒ θ = ${angle}°`,
          `tan² ${angle}° = ${values[quarterCount - 1]}`,
        ),
      };
    },
  },
  {
    id: 'sum-to-product',
    level: 'hard',
    generate(random) {
      const [p, b, h] = drawPythagoreanTriple(random, 41);
      const sign = p > b ? -1 : 1;
      const given = `sin θ ${sign > 0 ? '+' : '−'} cos θ = ${formatFraction(p + sign * b, h)}`;
      const product = formatFraction(p * b, h * h);
      return createFractionProblem(random, {
        parameters: { sign, value: (p + sign * b) / h },
        stem: askAcuteValue(given, 'tan θ + cot θ'),
        answer: [h * h, p * b],
        mistakes: [
          [h * h, 2 * p * b],
          [h * (p + b), p * b],
          [(p + b) ** 2, p * b],
          [Math.abs(p * p - b * b), p * b],
        ],
        steps: [
          {
            en: 'Square both sides.',
            hi: 'दोनों पक्षों का वर्ग करने पर:',
          },
          `1 ${sign > 0 ? '+' : '−'} 2 sin θ cos θ = ${formatFraction((p + sign * b) ** 2, h * h)}`,
          `sin θ cos θ = ${product}`,
          `tan θ + cot θ = 1/(sin θ cos θ) = ${formatFraction(h * h, p * b)}`,
        ],
      });
    },
  },
  {
    id: 'minimum-value',
    level: 'advanced',
    generate(random) {
      const [p, q] = random.sample([2, 3, 4, 5, 6, 7], 2);
      const [a, b] = [p * p, q * q];
      const expression = `${a} sec² θ + ${b} cosec² θ`;
      return createNumericProblem(random, {
        parameters: { a, b },
        stem: {
          en: `What is the least value of ${expression} for 0° < θ < 90°?`,
          hi: `0° < θ < 90° के लिए ${expression} का न्यूनतम मान क्या है?`,
        },
        answer: (p + q) ** 2,
        mistakes: [2 * p * q, a + b, 2 * (a + b), (p + q + 1) ** 2],
        steps: [
          `${expression} = ${a + b} + ${a} tan² θ + ${b} cot² θ`,
          {
            en: `Since AM ≥ GM, ${a} tan² θ + ${b} cot² θ ≥ 2√(${a} × ${b}) = ${2 * p * q}`,
            hi: `समांतर माध्य ≥ गुणोत्तर माध्य, अतः ${a} tan² θ + ${b} cot² θ ≥ 2√(${a} × ${b}) = ${2 * p * q}`,
          },
          labelStep('Least value', 'न्यूनतम मान', `${a + b} + ${2 * p * q} = ${(p + q) ** 2}`),
        ],
      });
    },
  },
  {
    id: 'linear-combination',
    level: 'advanced',
    generate(random) {
      const [a, b, c] = [random.integer(2, 16), random.integer(2, 16), random.integer(2, 18)];
      const square = a * a + b * b - c * c;
      if (c === a || c === b || square < 4) return undefined;
      const given = `${a} sin θ + ${b} cos θ`;
      const target = `${a} cos θ − ${b} sin θ`;
      return createNumericProblem(random, {
        parameters: { a, b, c },
        stem: {
          en: `If ${given} = ${c}, find the positive value of ${target}.`,
          hi: `यदि ${given} = ${c} है, तो ${target} का धनात्मक मान ज्ञात कीजिए।`,
        },
        answer: Math.sqrt(square),
        mistakes: [Math.abs(a + b - c), c, Math.abs(a - b)],
        steps: [
          {
            en: `Let ${target} = x. Square both equations and add them; the cross terms cancel.`,
            hi: `माना ${target} = x। दोनों समीकरणों का वर्ग करके जोड़ने पर sin θ cos θ वाले पद कट जाते हैं।`,
          },
          `${a}² + ${b}² = ${c}² + x²`,
          `x = √${square} = ${Math.sqrt(square)}`,
        ],
      });
    },
  },
  {
    id: 'sixth-powers',
    level: 'advanced',
    generate(random) {
      const [p, q] = [random.integer(1, 4), random.integer(5, 20)];
      if (4 * p > q) return undefined;
      const product = formatFraction(p, q);
      const given = formatFraction(q - 2 * p, q);
      return createFractionProblem(random, {
        parameters: { fourthPowerSum: 1 - (2 * p) / q },
        stem: askValue(`sin⁴ θ + cos⁴ θ = ${given}`, 'sin⁶ θ + cos⁶ θ'),
        answer: [q - 3 * p, q],
        upperBound: 1,
        mistakes: [
          [q - p, q],
          [3 * p, q],
          [q - 4 * p, q],
          [q - 6 * p, q],
        ],
        steps: [
          `sin⁴ θ + cos⁴ θ = 1 − 2 sin² θ cos² θ = ${given}`,
          `sin² θ cos² θ = ${product}`,
          `sin⁶ θ + cos⁶ θ = 1 − 3 sin² θ cos² θ = 1 − 3 × ${product} = ${formatFraction(q - 3 * p, q)}`,
        ],
      });
    },
  },
];

export default {
  id: 'trigonometry',
  subjectId: 'maths',
  title: { en: 'Trigonometry', hi: 'त्रिकोणमिति' },
  topics: [
    {
      id: 'trigonometry',
      title: { en: 'Ratios and identities', hi: 'त्रिकोणमितीय अनुपात और सर्वसमिकाएँ' },
    },
    { id: HEIGHT_TOPIC_ID, title: { en: 'Heights and distances', hi: 'ऊँचाई और दूरी' } },
  ],
  problemTypes: [...problemTypes, ...HEIGHT_PROBLEM_TYPES],
} satisfies ChapterGenerator;
