import { formatNumber } from '../number-format.js';
import type { ChapterGenerator, ProblemType } from '../problem-type.js';
import { getHcf } from '../support/integer-math.js';
import { createNumericProblem } from '../support/worked-problem.js';
import {
  askValue,
  formatOperand,
  formatPolynomial,
  formatSum,
  formatTerms,
} from './support/expression-format.js';
import { QUADRATIC_PROBLEM_TYPES, QUADRATIC_TOPIC_ID } from './support/quadratic-problem-types.js';

const formatSign = (sign: number): string => (sign > 0 ? '+' : '−');

const problemTypes: ProblemType[] = [
  {
    id: 'linear-equation',
    level: 'easy',
    generate(random) {
      const [x, c, b] = [random.integer(3, 15), random.integer(1, 5), random.integer(2, 20)];
      const a = c + random.integer(2, 5);
      const d = (a - c) * x - b;
      if (d <= 0) return undefined;
      return createNumericProblem(random, {
        parameters: { left: [a, -b], right: [c, d] },
        stem: askValue(`${formatPolynomial([a, -b])} = ${formatPolynomial([c, d])}`, 'x'),
        answer: x,
        mistakes: [(d - b) / (a - c), (d + b) / (a + c), d + b],
        steps: [
          `${formatTerms([a, 'x'], [-c, 'x'])} = ${d} + ${b}`,
          `${a - c}x = ${d + b}`,
          `x = ${d + b} ÷ ${a - c} = ${x}`,
        ],
      });
    },
  },
  {
    id: 'sum-of-squares',
    level: 'easy',
    generate(random) {
      const [b, sign] = [random.integer(2, 8), random.pick([1, -1])];
      const a = b + random.integer(2, 7);
      const [given, product, answer] = [a + sign * b, a * b, a ** 2 + b ** 2];
      return createNumericProblem(random, {
        parameters: { sign, given, product },
        stem: askValue([`a ${formatSign(sign)} b = ${given}`, `ab = ${product}`], 'a² + b²'),
        answer,
        mistakes: [given ** 2 - sign * product, given ** 2 + 2 * sign * product, given ** 2],
        steps: [
          `a² + b² = (a ${formatSign(sign)} b)² ${formatSign(-sign)} 2ab`,
          `= ${given}² ${formatSign(-sign)} 2 × ${product} = ${answer}`,
        ],
      });
    },
  },
  {
    id: 'polynomial-value',
    level: 'easy',
    generate(random) {
      const [a, b, c] = [random.integer(2, 5), -random.integer(2, 7), random.integer(1, 12)];
      const x = random.pick([-4, -3, -2, 3, 4, 5]);
      const answer = a * x ** 2 + b * x + c;
      return createNumericProblem(random, {
        parameters: { coefficients: [a, b, c], x },
        stem: askValue(`x = ${formatNumber(x)}`, formatPolynomial([a, b, c])),
        answer,
        mistakes: [answer - 2 * b * x, answer - 2 * c, 2 * a * x + b * x + c],
        steps: [
          `${a} × ${formatOperand(x)}² − ${-b} × ${formatOperand(x)} + ${c}`,
          `= ${formatSum(a * x ** 2, b * x, c)} = ${answer}`,
        ],
      });
    },
  },
  {
    id: 'simultaneous-equations',
    level: 'medium',
    generate(random) {
      const [x, y] = [random.integer(2, 12), random.integer(2, 9)];
      const [a, b, c, d] = random.sample([2, 3, 4, 5, 7], 4);
      const [first, second] = [a * x + b * y, c * x - d * y];
      if (second <= 0 || getHcf(b, d) > 1 || getHcf(a, b) > 1 || getHcf(c, d) > 1) return undefined;
      return createNumericProblem(random, {
        parameters: {
          rows: [
            [a, b, first],
            [c, -d, second],
          ],
        },
        stem: askValue([`${a}x + ${b}y = ${first}`, `${c}x − ${d}y = ${second}`], 'x + y'),
        answer: x + y,
        mistakes: [x - y, x * y, 2 * x + y],
        steps: [
          {
            en: `Multiply the first equation by ${d} and the second by ${b}, and add them.`,
            hi: `पहले समीकरण को ${d} से और दूसरे को ${b} से गुणा करके जोड़ने पर:`,
          },
          `${a * d + b * c}x = ${first * d + second * b} ⇒ x = ${x}`,
          `${b}y = ${first} − ${a * x} ⇒ y = ${y}`,
          `x + y = ${x + y}`,
        ],
      });
    },
  },
  {
    id: 'reciprocal-square',
    level: 'medium',
    generate(random) {
      const [given, sign] = [random.integer(3, 15), random.pick([1, -1])];
      const answer = given ** 2 - 2 * sign;
      return createNumericProblem(random, {
        parameters: { given, sign },
        stem: askValue(`x ${formatSign(sign)} 1/x = ${given}`, 'x² + 1/x²'),
        answer,
        mistakes: [given ** 2 + 2 * sign, given ** 2, answer - 2 * sign, answer - 4 * sign],
        steps: [
          `(x ${formatSign(sign)} 1/x)² = x² + 1/x² ${formatSign(sign)} 2`,
          `x² + 1/x² = ${given}² ${formatSign(-sign)} 2 = ${answer}`,
        ],
      });
    },
  },
  {
    id: 'factor-theorem',
    level: 'medium',
    generate(random) {
      const [root, k, b] = [
        random.pick([-3, -2, 2, 3]),
        random.integer(2, 9),
        random.integer(2, 12),
      ];
      const c = -(root ** 3 - k * root ** 2 + b * root);
      if (c === 0) return undefined;
      const polynomial = formatTerms([1, 'x³'], [-1, 'kx²'], [b, 'x'], [c, '']);
      const factor = `(${formatPolynomial([1, -root])})`;
      return createNumericProblem(random, {
        parameters: { root, b, c },
        stem: {
          en: `If ${factor} is a factor of ${polynomial}, find the value of k.`,
          hi: `यदि ${factor} बहुपद ${polynomial} का एक गुणनखंड है, तो k का मान ज्ञात कीजिए।`,
        },
        answer: k,
        isSigned: true,
        mistakes: [-k, (c - root ** 3 - b * root) / root ** 2, k * root],
        steps: [
          {
            en: `By the factor theorem, the polynomial is zero at x = ${formatNumber(root)}.`,
            hi: `गुणनखंड प्रमेय से, x = ${formatNumber(root)} पर बहुपद का मान शून्य होगा।`,
          },
          `${formatTerms([root ** 3, ''], [-(root ** 2), 'k'], [b * root, ''], [c, ''])} = 0`,
          `${root ** 2}k = ${k * root ** 2} ⇒ k = ${k}`,
        ],
      });
    },
  },
  {
    id: 'reciprocal-cube',
    level: 'hard',
    generate(random) {
      const [k, sign] = [random.integer(3, 11), random.pick([1, -1])];
      const answer = k ** 3 - 3 * sign * k;
      const [same, opposite] = [formatSign(sign), formatSign(-sign)];
      return createNumericProblem(random, {
        parameters: { coefficients: [1, -k, sign], sign },
        stem: askValue(`${formatPolynomial([1, -k, sign])} = 0`, `x³ ${same} 1/x³`),
        answer,
        mistakes: [k ** 3 + 3 * sign * k, k ** 3, k ** 3 - sign * k, k ** 3 - 6 * sign * k],
        steps: [
          { en: `Dividing by x: x ${same} 1/x = ${k}`, hi: `x से भाग देने पर: x ${same} 1/x = ${k}` },
          `x³ ${same} 1/x³ = (x ${same} 1/x)³ ${opposite} 3(x ${same} 1/x)`,
          `= ${k ** 3} ${opposite} ${3 * k} = ${answer}`,
        ],
      });
    },
  },
  {
    id: 'three-cubes',
    level: 'hard',
    generate(random) {
      const [a, b, c] = random.sample([1, 2, 3, 4, 5, 6, 7, 8], 3);
      const [sum, squareSum, pairSum] = [a + b + c, a * a + b * b + c * c, a * b + b * c + c * a];
      const answer = sum * (squareSum - pairSum);
      return createNumericProblem(random, {
        parameters: { sum, squareSum },
        stem: askValue(
          [`a + b + c = ${sum}`, `a² + b² + c² = ${squareSum}`],
          'a³ + b³ + c³ − 3abc',
        ),
        answer,
        mistakes: [2 * answer, sum * pairSum, answer / 2, answer + sum],
        steps: [
          `ab + bc + ca = (${sum}² − ${squareSum}) ÷ 2 = ${pairSum}`,
          'a³ + b³ + c³ − 3abc = (a + b + c)(a² + b² + c² − ab − bc − ca)',
          `= ${sum} × (${squareSum} − ${pairSum}) = ${answer}`,
        ],
      });
    },
  },
  {
    id: 'product-from-cubes',
    level: 'hard',
    generate(random) {
      const [b, difference] = [random.integer(2, 8), random.integer(2, 6)];
      const a = b + difference;
      const cubeDifference = a ** 3 - b ** 3;
      return createNumericProblem(random, {
        parameters: { difference, cubeDifference },
        stem: askValue([`a − b = ${difference}`, `a³ − b³ = ${cubeDifference}`], '(a + b)² − ab'),
        answer: (a + b) ** 2 - a * b,
        mistakes: [(a + b) ** 2, a * a + b * b, a * a + b * b - a * b, (a + b) ** 2 + a * b],
        steps: [
          '(a + b)² − ab = a² + ab + b²',
          'a³ − b³ = (a − b)(a² + ab + b²)',
          `a² + ab + b² = ${cubeDifference} ÷ ${difference} = ${cubeDifference / difference}`,
        ],
      });
    },
  },
  {
    id: 'higher-reciprocal-power',
    level: 'advanced',
    generate(random) {
      const [k, power] = [random.integer(3, 9), random.pick([3, 5])];
      const [square, cube] = [k ** 2 - 2, k ** 3 - 3 * k];
      const [fourth, fifth] = [square ** 2 - 2, square * cube - k];
      const fifthStep = `x⁵ + 1/x⁵ = (x² + 1/x²)(x³ + 1/x³) − (x + 1/x) = ${square} × ${cube} − ${k} = ${fifth}`;
      return createNumericProblem(random, {
        parameters: { fourth, power },
        stem: askValue([`x⁴ + 1/x⁴ = ${fourth}`, 'x > 0'], power === 3 ? 'x³ + 1/x³' : 'x⁵ + 1/x⁵'),
        answer: power === 3 ? cube : fifth,
        mistakes:
          power === 3
            ? [k ** 3 + 3 * k, k ** 3, cube - k]
            : [fifth + k, fifth + 2 * k, fifth - k, fifth - 2 * k],
        steps: [
          `x² + 1/x² = √(${fourth} + 2) = ${square}`,
          `x + 1/x = √(${square} + 2) = ${k}`,
          `x³ + 1/x³ = ${k}³ − 3 × ${k} = ${cube}`,
          ...(power === 5 ? [fifthStep] : []),
        ],
      });
    },
  },
  {
    id: 'completed-squares',
    level: 'advanced',
    generate(random) {
      const [a, b, c] = [random.integer(2, 7), -random.integer(1, 6), random.integer(1, 6)];
      const weights = [random.integer(2, 5), -random.integer(1, 4), random.integer(1, 3)];
      const constant = a * a + b * b + c * c;
      const terms = [a, b, c].map((value, index) => value * weights[index]);
      const answer = terms[0] + terms[1] + terms[2];
      const formatLinear = ([p, q, r]: number[]): string =>
        formatTerms([p, 'a'], [q, 'b'], [r, 'c']);
      const equation = `a² + b² + c² + ${constant} = ${formatLinear([2 * a, 2 * b, 2 * c])}`;
      const target = formatLinear(weights);
      return createNumericProblem(random, {
        parameters: { constant, linear: [2 * a, 2 * b, 2 * c], weights },
        stem: {
          en: `If a, b and c are real numbers and ${equation}, find the value of ${target}.`,
          hi: `यदि a, b और c वास्तविक संख्याएँ हैं और ${equation} है, तो ${target} का मान ज्ञात कीजिए।`,
        },
        answer,
        mistakes: [answer - 2 * terms[1], 2 * answer, answer - 2 * terms[2]],
        steps: [
          `(a − ${a})² + (b + ${-b})² + (c − ${c})² = 0`,
          {
            en: 'A sum of squares is zero only when each square is zero.',
            hi: 'वर्गों का योग तभी शून्य होता है जब प्रत्येक वर्ग शून्य हो।',
          },
          `a = ${a}, b = −${-b}, c = ${c}`,
          `${target} = ${formatSum(...terms)} = ${answer}`,
        ],
      });
    },
  },
  {
    id: 'quartic-factorisation',
    level: 'advanced',
    generate(random) {
      const [x, y] = random.sample([1, 2, 3, 4, 5, 6, 7], 2);
      const [plus, minus] = [x * x + x * y + y * y, x * x - x * y + y * y];
      return createNumericProblem(random, {
        parameters: { quartic: plus * minus, quadratic: plus },
        stem: askValue([`x⁴ + x²y² + y⁴ = ${plus * minus}`, `x² + xy + y² = ${plus}`], '(x + y)²'),
        answer: (x + y) ** 2,
        mistakes: [
          (x + y + 1) ** 2,
          (x + y - 1) ** 2,
          x * x + y * y,
          plus + 2 * x * y,
          (x + y + 2) ** 2,
        ],
        steps: [
          'x⁴ + x²y² + y⁴ = (x² + xy + y²)(x² − xy + y²)',
          `x² − xy + y² = ${plus * minus} ÷ ${plus} = ${minus}`,
          `xy = (${plus} − ${minus}) ÷ 2 = ${x * y}`,
          `(x + y)² = (x² + xy + y²) + xy = ${plus} + ${x * y} = ${(x + y) ** 2}`,
        ],
      });
    },
  },
];

export default {
  id: 'algebra',
  subjectId: 'maths',
  title: { en: 'Algebra', hi: 'बीजगणित' },
  topics: [
    { id: 'algebra', title: { en: 'Identities and equations', hi: 'सर्वसमिकाएँ और समीकरण' } },
    { id: QUADRATIC_TOPIC_ID, title: { en: 'Quadratic equations', hi: 'द्विघात समीकरण' } },
  ],
  problemTypes: [...problemTypes, ...QUADRATIC_PROBLEM_TYPES],
} satisfies ChapterGenerator;
