import type { Random } from 'random-js';
import { formatFraction, formatNumber, isExact } from '../number-format.js';
import type { ChapterGenerator, Problem, ProblemType } from '../problem-type.js';
import { drawCoprimes, drawMultiple, getHcf, getLcm } from '../support/integer-math.js';
import { buildChoices } from '../support/numeric-choices.js';
import { formatPower, formatSuperscript } from './support/arithmetic-notation.js';
import { formatEn, formatSteps } from './support/bilingual-template.js';

type Prompt = Pick<Problem, 'parameters' | 'stem'>;

/** `parameters.expression` is the text of the stem, which the test evaluates with its own parser. */
function buildValuePrompt(expression: string): Prompt {
  return {
    parameters: { expression },
    stem: { en: `Find the value of:\n${expression}`, hi: `मान ज्ञात कीजिए:\n${expression}` },
  };
}

function buildApproximationPrompt(expression: string): Prompt {
  return {
    parameters: { expression },
    stem: {
      en: `What approximate value should replace the question mark?\n${expression}`,
      hi: `प्रश्नवाचक चिह्न के स्थान पर लगभग कौन-सा मान आएगा?\n${expression}`,
    },
  };
}

/** Offsets `value` by a few hundredths, so that it rounds back to `value`. */
function perturbValue(random: Random, value: number): string {
  return (value + random.pick([-0.03, -0.02, -0.01, 0.01, 0.02, 0.03])).toFixed(2);
}

const problemTypes: ProblemType[] = [
  {
    id: 'order-of-operations',
    level: 'easy',
    generate(random) {
      const [a, divisor, quotient] = [
        random.integer(12, 60),
        random.integer(3, 9),
        random.integer(4, 12),
      ];
      const [factor, last] = [random.integer(2, 6), random.integer(3, 19)];
      const [dividend, product] = [divisor * quotient, quotient * factor];
      if (divisor === factor) return undefined;
      return {
        ...buildValuePrompt(`${a} + ${dividend} ÷ ${divisor} × ${factor} − ${last}`),
        ...buildChoices(random, a + product - last, [
          ((a + dividend) / divisor) * factor - last,
          a + quotient / factor - last,
          (a + quotient) * factor - last,
        ]),
        solution: formatSteps`
          [Divide and multiply first, from left to right|पहले बाएँ से दाएँ भाग और गुणा कीजिए]: ${dividend} ÷ ${divisor} × ${factor} = ${product}
          [Then add and subtract|फिर जोड़िए और घटाइए]: ${a} + ${product} − ${last} = ${a + product - last}`,
      };
    },
  },
  {
    id: 'fraction-sum',
    level: 'easy',
    generate(random) {
      const [b, d, f] = random.sample([2, 3, 4, 5, 6, 8, 10, 12], 3);
      const [a, c, e] = [b, d, f].map((denominator) => random.integer(1, denominator - 1));
      const lcm = getLcm(b, d, f);
      const [x, y, z] = [(a * lcm) / b, (c * lcm) / d, (e * lcm) / f];
      const total = x + y - z;
      const isReduced = [
        [a, b],
        [c, d],
        [e, f],
        [Math.abs(total), lcm],
      ].every((terms) => getHcf(...terms) === 1);
      if (total < 1 || lcm > 60 || !isReduced) return undefined;
      const neighbours = [-12, -10, -8, -6, -4, -2, 2, 4, 6, 8, 10, 12].map(
        (offset) => total + offset,
      );
      const numerators = [x + y + z, ...random.shuffle(neighbours)].filter(
        (value) => value > 0 && getHcf(value, lcm) === 1,
      );
      return {
        ...buildValuePrompt(`${a}/${b} + ${c}/${d} − ${e}/${f}`),
        answer: `${total}/${lcm}`,
        distractors: numerators.map((numerator) => `${numerator}/${lcm}`),
        solution: formatSteps`
          [LCM of the denominators|हरों का ल.स.] = ${lcm}
          (${x} + ${y} − ${z})/${lcm} = ${total}/${lcm}`,
      };
    },
  },
  {
    id: 'roots-and-squares',
    level: 'easy',
    generate(random) {
      const [a, b, c] = [random.integer(12, 32), random.integer(6, 15), random.integer(4, 20)];
      return {
        ...buildValuePrompt(`√${a * a} + ${b}² − √${c * c}`),
        ...buildChoices(random, a + b * b - c, [a + b * b + c, a + 2 * b - c]),
        solution: formatSteps`
          √${String(a * a)} = ${a}; ${b}² = ${b * b}; √${c * c} = ${c}
          ${a} + ${b * b} − ${c} = ${a + b * b - c}`,
      };
    },
  },
  {
    id: 'nested-brackets',
    level: 'medium',
    generate(random) {
      const [c, d] = [random.integer(2, 6), random.integer(3, 12)];
      const [inner, middle, quotient] = [
        random.integer(2, 7),
        random.integer(2, 9),
        random.integer(3, 12),
      ];
      const [a, b, e] = [random.integer(60, 140), random.integer(5, 30), middle + c * inner];
      const dividend = middle * quotient;
      return {
        ...buildValuePrompt(`${a} − [${b} + ${dividend} ÷ {${e} − ${c} × (${d + inner} − ${d})}]`),
        ...buildChoices(random, a - b - quotient, [a - b + quotient, a - (b + dividend) / middle]),
        solution: formatSteps`
          [Start with the innermost bracket|सबसे भीतरी कोष्ठक से आरंभ कीजिए]: ${d + inner} − ${d} = ${inner}
          ${e} − ${c} × ${inner} = ${middle}
          ${b} + ${dividend} ÷ ${middle} = ${b + quotient}
          ${a} − ${b + quotient} = ${a - b - quotient}`,
      };
    },
  },
  {
    id: 'difference-of-squares',
    level: 'medium',
    generate(random) {
      const [sum, difference] = [drawMultiple(random, 2, 10, 40), random.integer(11, 79) / 10];
      const [a, b] = [(sum + difference) / 2, (sum - difference) / 2];
      const multiplier = random.integer(2, 5);
      const divisor = difference / multiplier;
      if (!isExact(divisor, 2)) return undefined;
      return {
        ...buildValuePrompt(formatEn`(${a} × ${a} − ${b} × ${b}) ÷ ${divisor}`),
        ...buildChoices(random, sum * multiplier, [sum, difference * multiplier]),
        solution: formatSteps`
          [Use the identity|सर्वसमिका लगाइए]: a² − b² = (a + b)(a − b)
          (${a} + ${b}) × (${a} − ${b}) = ${sum} × ${difference}
          ${sum} × ${difference} ÷ ${divisor} = ${sum} × ${multiplier} = ${sum * multiplier}`,
      };
    },
  },
  {
    id: 'missing-term',
    level: 'medium',
    generate(random) {
      const [percent, whole] = [
        drawMultiple(random, 5, 15, 85),
        drawMultiple(random, 20, 120, 900),
      ];
      const [p, q] = drawCoprimes(random, 2, 2, 9);
      const [unit, factor] = [random.integer(12, 45), random.integer(3, 9)];
      const [first, second] = [(percent * whole) / 100, p * unit];
      const expression = `${percent}% × ${whole} + ${p}/${q} × ${q * unit} = ? × ${factor}`;
      return {
        parameters: { expression },
        ...buildChoices(random, (first + second) / factor, [
          first + second,
          Math.abs(first - second) / factor,
        ]),
        stem: {
          en: `What should replace the question mark?\n${expression}`,
          hi: `प्रश्नवाचक चिह्न के स्थान पर क्या आएगा?\n${expression}`,
        },
        solution: formatSteps`
          ${percent}/100 × ${whole} = ${first}; ${p}/${q} × ${q * unit} = ${second}
          ? = (${first} + ${second}) ÷ ${factor} = ${(first + second) / factor}`,
      };
    },
  },
  {
    id: 'approximation',
    level: 'hard',
    generate(random) {
      const [percent, whole] = [
        drawMultiple(random, 5, 15, 75),
        drawMultiple(random, 40, 240, 960),
      ];
      const [root, factor, base] = [
        random.integer(12, 28),
        random.integer(4, 12),
        random.integer(6, 14),
      ];
      const [a, b, c, d, e] = [percent, whole, root ** 2, factor, base].map((value) =>
        perturbValue(random, value),
      );
      const part = (percent * whole) / 100;
      const result = part + root * factor - base ** 2;
      if (result < 150) return undefined;
      return {
        ...buildApproximationPrompt(`${a}% × ${b} + √${c} × ${d} − (${e})² = ?`),
        ...buildChoices(random, result, [result + 2 * base ** 2], formatNumber, { step: 30 }),
        solution: formatSteps`
          [Round each number|प्रत्येक संख्या का निकटतम पूर्णांक लीजिए]: ${percent}% × ${whole} + √${root ** 2} × ${factor} − ${base}²
          ? ≈ ${part} + ${root * factor} − ${base ** 2} = ${result}`,
      };
    },
  },
  {
    id: 'telescoping-sum',
    level: 'hard',
    generate(random) {
      const [first, gap, count] = [
        random.integer(1, 7),
        random.integer(2, 4),
        random.integer(6, 15),
      ];
      const last = first + gap * count;
      const formatTerm = (start: number): string => `1/(${start} × ${start + gap})`;
      const leadingTerms = [0, 1, 2].map((index) => formatTerm(first + index * gap));
      const answer = formatFraction(count, first * last);
      return {
        ...buildValuePrompt([...leadingTerms, '…', formatTerm(last - gap)].join(' + ')),
        answer,
        distractors: random.shuffle([
          formatFraction(count * gap, first * last),
          formatFraction(count - 1, first * (last - gap)),
          formatFraction(count + 1, first * (last + gap)),
          formatFraction(count, gap * first * last),
          formatFraction(count - 1, first * last),
        ]),
        solution: formatSteps`
          ${formatTerm(first)} = (1/${first} − 1/${first + gap}) ÷ ${gap}, [and likewise for each term.|इसी प्रकार प्रत्येक पद लिखिए।]
          [All the middle terms cancel.|बीच के सभी पद कट जाते हैं।]
          [Sum|योग] = (1/${first} − 1/${last}) ÷ ${gap} = ${answer}`,
      };
    },
  },
  {
    id: 'exponential-equation',
    level: 'hard',
    generate(random) {
      const base = random.pick([2, 3]);
      const [p, q, r] = random.sample(base === 2 ? [2, 3, 4, 5, 6] : [2, 3, 4, 5], 3);
      const [x, shift, m] = [random.integer(3, 14), random.integer(1, 5), random.integer(2, 9)];
      const n = (p * (x + shift) - q * m) / r;
      if (!isExact(n) || n < 2) return undefined;
      const expression = `${base ** p}ˣ⁺${formatSuperscript(shift)} ÷ ${formatPower(base ** q, m)} = ${formatPower(base ** r, n)}`;
      return {
        parameters: { bases: [base ** p, base ** q, base ** r], shift, m, n },
        ...buildChoices(random, x, [x + shift, m + n - shift]),
        stem: { en: `Find x if:\n${expression}`, hi: `x का मान ज्ञात कीजिए, यदि:\n${expression}` },
        solution: formatSteps`
          ${[p, q, r].map((exponent) => `${base ** exponent} = ${formatPower(base, exponent)}`).join('; ')}
          [Equate the exponents|घातों की तुलना करने पर]: ${p}(x + ${shift}) − ${q} × ${m} = ${r} × ${n}
          x + ${shift} = ${x + shift} ⇒ x = ${x}`,
      };
    },
  },
  {
    id: 'conjugate-surds',
    level: 'advanced',
    generate(random) {
      const [b, a] = random
        .sample([2, 3, 5, 6, 7, 10, 11, 13, 14, 15], 2)
        .sort((left, right) => left - right);
      const sum = (2 * (a + b)) / (a - b);
      const sign = random.pick([-1, 1]);
      const operator = sign > 0 ? '+' : '−';
      if (!isExact(sum) || sum > 30) return undefined;
      const definitions = `x = (√${a} + √${b})/(√${a} − √${b})\ny = (√${a} − √${b})/(√${a} + √${b})`;
      return {
        parameters: { a, b, sign },
        ...buildChoices(
          random,
          sum ** 2 - 2 + sign,
          [sum ** 2 - 2 - sign, sum ** 2 + sign],
          formatNumber,
          { step: 2 },
        ),
        stem: {
          en: `Find the value of x² ${operator} xy + y², if:\n${definitions}`,
          hi: `x² ${operator} xy + y² का मान ज्ञात कीजिए, यदि:\n${definitions}`,
        },
        solution: formatSteps`
          [On rationalising,|परिमेयकरण करने पर,] x + y = 2(${a} + ${b})/(${a} − ${b}) = ${sum}; xy = 1
          x² + y² = ${sum}² − 2 = ${sum ** 2 - 2}
          x² ${operator} xy + y² = ${sum ** 2 - 2} ${operator} 1 = ${sum ** 2 - 2 + sign}`,
      };
    },
  },
  {
    id: 'roots-of-surds',
    level: 'advanced',
    generate(random) {
      const radicand = random.pick([2, 3, 5, 6, 7]);
      const [a, b] = random.sample([3, 4, 5, 6, 7, 8, 9], 2);
      const formatSquare = (value: number, operator: string): string =>
        `${value ** 2 + radicand} ${operator} ${2 * value}√${radicand}`;
      const [first, second] = [formatSquare(a, '+'), formatSquare(b, '−')];
      return {
        ...buildValuePrompt(`√(${first}) + √(${second})`),
        ...buildChoices(random, a + b, [2 * (a + b), Math.abs(a - b)]),
        solution: formatSteps`
          [Write each as a perfect square.|प्रत्येक को पूर्ण वर्ग के रूप में लिखिए।]
          ${first} = (${a} + √${radicand})²
          ${second} = (${b} − √${radicand})²
          [Value|मान] = ${a} + √${radicand} + ${b} − √${radicand} = ${a + b}`,
      };
    },
  },
  {
    id: 'approximate-unknown',
    level: 'advanced',
    generate(random) {
      const [result, root, base] = [
        random.integer(12, 36),
        random.integer(12, 30),
        random.integer(5, 9),
      ];
      const [divisor, percent] = [random.integer(3, 8), random.pick([20, 25, 40, 50, 75, 80])];
      const quotient = (root * base ** 2) / divisor;
      const part = result ** 2 - quotient;
      const whole = (part * 100) / percent;
      if (!isExact(quotient) || !isExact(whole) || whole < 100) return undefined;
      const [a, b, c, d, e] = [root ** 2, base, divisor, percent, whole].map((value) =>
        perturbValue(random, value),
      );
      return {
        ...buildApproximationPrompt(`√${a} × (${b})² ÷ ${c} + ${d}% × ${e} = (?)²`),
        ...buildChoices(random, result, [], formatNumber, { step: 4 }),
        solution: formatSteps`
          [Round each number|प्रत्येक संख्या का निकटतम पूर्णांक लीजिए]: ${root} × ${base ** 2} ÷ ${divisor} + ${percent}% × ${whole}
          (?)² ≈ ${quotient} + ${part} = ${result ** 2}
          ? ≈ ${result}`,
      };
    },
  },
];

const title = { en: 'Simplification and Surds', hi: 'सरलीकरण और करणी' };

export default {
  id: 'simplification',
  subjectId: 'maths',
  title,
  topics: [{ id: 'simplification', title }],
  problemTypes,
} satisfies ChapterGenerator;
