import { formatNumber, formatRupees } from '../number-format.js';
import type { ChapterGenerator, ProblemType } from '../problem-type.js';
import { drawAscending, drawCoprimes, drawMultiple, reduceRatio } from '../support/integer-math.js';
import { buildChoices } from '../support/numeric-choices.js';
import { formatYears } from '../support/unit-formats.js';
import { formatRatio } from './support/arithmetic-notation.js';
import { formatEn, formatHi, formatSteps } from './support/bilingual-template.js';
import { MIXTURE_PROBLEM_TYPES } from './support/mixture-problem-types.js';
import { buildRatioChoices } from './support/ratio-choices.js';
import { NAMES } from './support/word-problem-nouns.js';

const problemTypes: ProblemType[] = [
  {
    id: 'share-of-sum',
    level: 'easy',
    generate(random) {
      const [first, second] = random.sample(NAMES, 2);
      const [a, b] = random.shuffle(drawCoprimes(random, 2, 2, 9));
      const unit = drawMultiple(random, 10, 60, 600);
      const total = (a + b) * unit;
      return {
        parameters: { a, b, total },
        ...buildChoices(random, b * unit, [a * unit, total / 2, total / b], formatRupees, {
          max: total,
        }),
        stem: {
          en: formatEn`₹${total} is divided between ${first} and ${second} in the ratio ${a} : ${b}. What is ${second}'s share?`,
          hi: formatHi`₹${total} को ${first} और ${second} के बीच ${a} : ${b} के अनुपात में बाँटा जाता है। ${second} का हिस्सा कितना है?`,
        },
        solution: formatSteps`
          [Total parts|कुल भाग] = ${a} + ${b} = ${a + b}
          ${second}['s share| का हिस्सा] = ${total} × ${b}/${a + b} = ₹${b * unit}`,
      };
    },
  },
  {
    id: 'fourth-proportional',
    level: 'easy',
    generate(random) {
      const [p, q] = drawCoprimes(random, 2, 2, 9);
      const [m, n] = drawAscending(random, 2, 2, 12);
      const [a, b, c, d] = [p * m, q * m, p * n, q * n];
      return {
        parameters: { a, b, c },
        ...buildChoices(random, d, [c + b - a, (a * c) / b, (a * b) / c], formatNumber, {
          step: q,
        }),
        stem: {
          en: formatEn`Find the fourth proportional to ${a}, ${b} and ${c}.`,
          hi: formatHi`${a}, ${b} और ${c} का चतुर्थानुपाती ज्ञात कीजिए।`,
        },
        solution: formatSteps`
          ${a} : ${b} = ${c} : x
          x = ${b} × ${c} ÷ ${a} = ${d}`,
      };
    },
  },
  {
    id: 'linked-ratios',
    level: 'easy',
    generate(random) {
      const [a, b] = random.shuffle(drawCoprimes(random, 2, 2, 7));
      const [c, d] = random.shuffle(drawCoprimes(random, 2, 2, 9));
      if (b === c) return undefined;
      return {
        parameters: { a, b, c, d },
        ...buildRatioChoices(
          [a * c, b * d],
          [
            [a * d, b * c],
            [b * d, a * c],
            random.pick([
              [a, d],
              [b * c, a * d],
            ]),
          ],
        ),
        stem: {
          en: formatEn`If A : B = ${a} : ${b} and B : C = ${c} : ${d}, what is A : C?`,
          hi: formatHi`यदि A : B = ${a} : ${b} और B : C = ${c} : ${d} है, तो A : C क्या होगा?`,
        },
        solution: formatSteps`
          A/C = A/B × B/C = ${a}/${b} × ${c}/${d}
          A : C = ${formatRatio([a * c, b * d])}`,
      };
    },
  },
  {
    id: 'partnership-by-time',
    level: 'medium',
    generate(random) {
      const [a, b] = random
        .sample([20, 24, 30, 36, 40, 45, 50, 60, 75], 2)
        .map((value) => value * 1000);
      const delay = random.integer(2, 8);
      const [p, q] = reduceRatio([a * 12, b * (12 - delay)]);
      const unit = drawMultiple(random, 100, 600, 2500);
      const profit = (p + q) * unit;
      if (p + q > 25 || p === q) return undefined;
      return {
        parameters: { a, b, delay, profit },
        ...buildChoices(random, q * unit, [(profit * b) / (a + b), p * unit], formatRupees, {
          max: profit,
        }),
        stem: {
          en: formatEn`A started a business with ₹${a}, and B joined ${delay} months later with ₹${b}. The profit at the end of the year was ₹${profit}. What is B's share?`,
          hi: formatHi`A ने ₹${a} लगाकर एक व्यवसाय आरंभ किया। ${delay} महीने बाद B ₹${b} लगाकर उसमें शामिल हुआ। वर्ष के अंत में ₹${profit} का लाभ हुआ। इसमें B का हिस्सा कितना है?`,
        },
        solution: formatSteps`
          [Profit is shared in the ratio of capital × time.|लाभ, पूँजी × समय के अनुपात में बँटता है।]
          A : B = ${a} × 12 : ${b} × ${12 - delay} = ${p} : ${q}
          [B's share|B का हिस्सा] = ${profit} × ${q}/${p + q} = ₹${q * unit}`,
      };
    },
  },
  {
    id: 'future-ages',
    level: 'medium',
    generate(random) {
      const [first, second] = random.sample(NAMES, 2);
      const [a, b] = drawCoprimes(random, 2, 2, 9);
      const [unit, years] = [random.integer(3, 8), random.integer(3, 12)];
      const [c, d] = reduceRatio([a * unit + years, b * unit + years]);
      if (d > 13) return undefined;
      return {
        parameters: { a, b, c, d, years },
        ...buildChoices(random, b * unit, [b * unit + years, a * unit], formatYears, { step: b }),
        stem: {
          en: formatEn`The present ages of ${first} and ${second} are in the ratio ${a} : ${b}. After ${years} years the ratio will be ${c} : ${d}. What is ${second}'s present age?`,
          hi: formatHi`${first} और ${second} की वर्तमान आयु का अनुपात ${a} : ${b} है। ${years} वर्ष बाद यह अनुपात ${c} : ${d} हो जाएगा। ${second} की वर्तमान आयु कितनी है?`,
        },
        solution: formatSteps`
          [Let the present ages be ${a}x and ${b}x.|माना वर्तमान आयु ${a}x और ${b}x है।]
          ${d}(${a}x + ${years}) = ${c}(${b}x + ${years}) ⇒ x = ${unit}
          ${second}['s age| की आयु] = ${b} × ${unit} = ${formatYears(b * unit)}`,
      };
    },
  },
  {
    id: 'coin-counts',
    level: 'medium',
    generate(random) {
      const [a, b, c] = random.shuffle(drawCoprimes(random, 3, 2, 9));
      const unit = random.integer(6, 30);
      const setValue = 2 * a + 5 * b + 10 * c;
      return {
        parameters: { a, b, c, total: setValue * unit },
        ...buildChoices(random, b * unit, [a * unit, c * unit], formatNumber, { step: b * 2 }),
        stem: {
          en: formatEn`A box has ₹2, ₹5 and ₹10 coins whose numbers are in the ratio ${a} : ${b} : ${c}. Their total value is ₹${setValue * unit}. How many ₹5 coins are there?`,
          hi: formatHi`एक डिब्बे में ₹2, ₹5 और ₹10 के सिक्कों की संख्या का अनुपात ${a} : ${b} : ${c} है। इनका कुल मूल्य ₹${setValue * unit} है। ₹5 के सिक्के कितने हैं?`,
        },
        solution: formatSteps`
          [Total value|कुल मूल्य] = 2 × ${a}x + 5 × ${b}x + 10 × ${c}x = ${setValue}x
          ${setValue}x = ${setValue * unit} ⇒ x = ${unit}
          [Number of ₹5 coins|₹5 के सिक्कों की संख्या] = ${b} × ${unit} = ${b * unit}`,
      };
    },
  },
  {
    id: 'income-and-expenditure',
    level: 'hard',
    generate(random) {
      const [b, a] = drawCoprimes(random, 2, 3, 9);
      const [d, c] = drawCoprimes(random, 2, 2, 9);
      const [x, y] = [
        drawMultiple(random, 1000, 3000, 9000),
        drawMultiple(random, 1000, 2000, 8000),
      ];
      const [savingsA, savingsB] = [a * x - c * y, b * x - d * y];
      const determinant = a * d - b * c;
      if (Math.min(savingsA, savingsB) < 2000 || savingsA > c * y || determinant < 2)
        return undefined;
      return {
        parameters: { a, b, c, d, savingsA, savingsB },
        ...buildChoices(random, a * x, [b * x, c * y], formatRupees, {
          step: a * 500,
          min: savingsA,
        }),
        stem: {
          en: formatEn`The monthly incomes of A and B are in the ratio ${a} : ${b}, and their expenditures are in the ratio ${c} : ${d}. A saves ₹${savingsA} and B saves ₹${savingsB} a month. What is A's monthly income?`,
          hi: formatHi`A और B की मासिक आय का अनुपात ${a} : ${b} और व्यय का अनुपात ${c} : ${d} है। प्रति माह A की बचत ₹${savingsA} और B की बचत ₹${savingsB} है। A की मासिक आय कितनी है?`,
        },
        solution: formatSteps`
          [Let the incomes be ${a}x and ${b}x.|माना आय ${a}x और ${b}x है।]
          (${a}x − ${savingsA}) : (${b}x − ${savingsB}) = ${c} : ${d}
          ${determinant}x = ${determinant * x} ⇒ x = ${x}
          [A's income|A की आय] = ${a} × ${x} = ₹${a * x}`,
      };
    },
  },
  {
    id: 'working-partner',
    level: 'advanced',
    generate(random) {
      const [a, b] = [
        drawMultiple(random, 10000, 40000, 90000),
        drawMultiple(random, 10000, 30000, 90000),
      ];
      const [withdrawn, months] = [
        drawMultiple(random, 5000, 10000, 20000),
        random.pick([3, 4, 6, 8]),
      ];
      const fee = random.pick([10, 20, 25]);
      const [p, q] = reduceRatio([a * months + (a - withdrawn) * (12 - months), b * 12]);
      const profit = drawMultiple(random, (p + q) * 200, 20000, 90000);
      const percent = 100 - fee;
      const received = (profit * (fee * (p + q) + percent * p)) / (100 * (p + q));
      if (p + q > 25 || p === q) return undefined;
      return {
        parameters: { a, b, withdrawn, months, fee, profit },
        ...buildChoices(
          random,
          received,
          [received - (profit * fee) / 100, (profit * p) / (p + q), profit - received],
          formatRupees,
          { max: profit },
        ),
        stem: {
          en: formatEn`A and B start a business with ₹${a} and ₹${b} respectively. After ${months} months, A withdraws ₹${withdrawn}. A gets ${fee}% of the profit for managing the business, and the rest is shared by capital and time. How much does A get in all from an annual profit of ₹${profit}?`,
          hi: formatHi`A और B क्रमशः ₹${a} और ₹${b} लगाकर एक व्यवसाय आरंभ करते हैं। ${months} महीने बाद A ₹${withdrawn} निकाल लेता है। A को प्रबंधन के लिए लाभ का ${fee}% मिलता है और शेष लाभ पूँजी और समय के अनुसार बँटता है। ₹${profit} के वार्षिक लाभ में से A को कुल कितनी राशि मिलेगी?`,
        },
        solution: formatSteps`
          A : B = (${a} × ${months} + ${a - withdrawn} × ${12 - months}) : (${b} × 12) = ${p} : ${q}
          [Management fee|प्रबंधन का पारिश्रमिक] = ₹${(profit * fee) / 100}; [remaining profit|शेष लाभ] = ₹${(profit * percent) / 100}
          [A's total|A की कुल राशि] = ${(profit * fee) / 100} + ${(profit * percent) / 100} × ${p}/${p + q} = ₹${received}`,
      };
    },
  },
  ...MIXTURE_PROBLEM_TYPES,
];

const title = { en: 'Ratio, Partnership and Mixtures', hi: 'अनुपात, साझेदारी और मिश्रण' };

export default {
  id: 'ratio',
  subjectId: 'maths',
  title,
  topics: [{ id: 'ratio', title }],
  problemTypes,
} satisfies ChapterGenerator;
