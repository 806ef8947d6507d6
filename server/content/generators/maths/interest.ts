import { sum } from 'es-toolkit';
import { formatFraction, formatPercent, formatRupees, isExact } from '../number-format.js';
import type { ChapterGenerator, ProblemType } from '../problem-type.js';
import { drawAscending, drawMultiple, reduceRatio } from '../support/integer-math.js';
import { buildChoices } from '../support/numeric-choices.js';
import { formatYears } from '../support/unit-formats.js';
import { formatEn, formatHi, formatSteps } from './support/bilingual-template.js';
import { NAMES } from './support/word-problem-nouns.js';

function getCompoundAmount(principal: number, rate: number, periodCount: number): number {
  return (principal * (100 + rate) ** periodCount) / 100 ** periodCount;
}

const problemTypes: ProblemType[] = [
  {
    id: 'simple-interest',
    level: 'easy',
    generate(random) {
      const principal = drawMultiple(random, 500, 2000, 20000);
      const [rate, years] = [random.integer(4, 12), random.integer(2, 6)];
      const yearly = (principal * rate) / 100;
      return {
        parameters: { principal, rate, years },
        ...buildChoices(
          random,
          yearly * years,
          [yearly * (years + random.pick([-1, 1]))],
          formatRupees,
        ),
        stem: {
          en: formatEn`Find the simple interest on ₹${principal} at ${rate}% per annum for ${years} years.`,
          hi: formatHi`₹${principal} पर ${rate}% वार्षिक दर से ${years} वर्ष का साधारण ब्याज ज्ञात कीजिए।`,
        },
        solution: formatSteps`
          [Simple interest = principal × rate × time|साधारण ब्याज = मूलधन × दर × समय] ÷ 100
          = ${principal} × ${rate} × ${years} ÷ 100 = ₹${yearly * years}`,
      };
    },
  },
  {
    id: 'simple-rate',
    level: 'easy',
    generate(random) {
      const name = random.pick(NAMES);
      const principal = drawMultiple(random, 500, 2000, 15000);
      const [rate, years] = [random.integer(5, 15), random.integer(2, 5)];
      const interest = (principal * rate * years) / 100;
      return {
        parameters: { principal, interest, years },
        ...buildChoices(random, rate, [], formatPercent, { step: 1 }),
        stem: {
          en: formatEn`${name} borrowed ₹${principal} and paid ₹${interest} as simple interest for ${years} years. What was the annual rate of interest?`,
          hi: formatHi`${name} ने ₹${principal} उधार लिए और ${years} वर्ष के लिए ₹${interest} साधारण ब्याज चुकाया। ब्याज की वार्षिक दर क्या थी?`,
        },
        solution: formatSteps`
          [Rate = interest × 100 ÷ (principal × time)|दर = ब्याज × 100 ÷ (मूलधन × समय)]
          = ${interest} × 100 ÷ (${principal} × ${years}) = ${rate}%`,
      };
    },
  },
  {
    id: 'simple-time',
    level: 'easy',
    generate(random) {
      const principal = drawMultiple(random, 200, 1200, 9000);
      const [rate, years] = [random.integer(4, 12), random.integer(3, 9)];
      const yearly = (principal * rate) / 100;
      const amount = principal + yearly * years;
      return {
        parameters: { principal, rate, amount },
        ...buildChoices(random, years, [], formatYears, { step: 1 }),
        stem: {
          en: formatEn`In how many years will ₹${principal} amount to ₹${amount} at ${rate}% per annum simple interest?`,
          hi: formatHi`${rate}% वार्षिक साधारण ब्याज की दर से ₹${principal} कितने वर्ष में ₹${amount} हो जाएँगे?`,
        },
        solution: formatSteps`
          [Interest|ब्याज] = ${amount} − ${principal} = ₹${yearly * years}
          [Time|समय] = ${yearly * years} × 100 ÷ (${principal} × ${rate}) = ${formatYears(years)}`,
      };
    },
  },
  {
    id: 'compound-interest',
    level: 'medium',
    generate(random) {
      const principal = drawMultiple(random, 500, 4000, 30000);
      const rate = random.pick([4, 5, 6, 8, 10, 12, 15, 20]);
      const first = (principal * rate) / 100;
      const second = getCompoundAmount(first, rate, 1);
      return {
        parameters: { principal, rate },
        ...buildChoices(random, first + second, [2 * first, 2 * second], formatRupees),
        stem: {
          en: formatEn`Find the compound interest on ₹${principal} for 2 years at ${rate}% per annum, compounded annually.`,
          hi: formatHi`₹${principal} पर ${rate}% वार्षिक दर से 2 वर्ष का चक्रवृद्धि ब्याज ज्ञात कीजिए, जबकि ब्याज वार्षिक रूप से संयोजित होता है।`,
        },
        solution: formatSteps`
          [First year's interest|पहले वर्ष का ब्याज] = ${principal} × ${rate}/100 = ₹${first}
          [Second year's interest|दूसरे वर्ष का ब्याज] = ${principal + first} × ${rate}/100 = ₹${second}
          [Compound interest|चक्रवृद्धि ब्याज] = ${first} + ${second} = ₹${first + second}`,
      };
    },
  },
  {
    id: 'principal-from-two-amounts',
    level: 'medium',
    generate(random) {
      const principal = drawMultiple(random, 200, 2000, 12000);
      const yearly = (principal * random.integer(5, 12)) / 100;
      const early = random.integer(2, 4);
      const late = early + random.integer(2, 4);
      const [first, second] = [principal + early * yearly, principal + late * yearly];
      return {
        parameters: { early, late, first, second },
        ...buildChoices(random, principal, [2 * first - second], formatRupees, {
          step: 100,
          max: first,
        }),
        stem: {
          en: formatEn`At simple interest, a sum amounts to ₹${first} in ${early} years and to ₹${second} in ${late} years. What is the sum?`,
          hi: formatHi`साधारण ब्याज पर कोई धनराशि ${early} वर्ष में ₹${first} और ${late} वर्ष में ₹${second} हो जाती है। वह धनराशि कितनी है?`,
        },
        solution: formatSteps`
          [Interest per year|प्रति वर्ष ब्याज] = (${second} − ${first}) ÷ ${late - early} = ₹${yearly}
          [Principal|मूलधन] = ${first} − ${early} × ${yearly} = ₹${principal}`,
      };
    },
  },
  {
    id: 'simple-multiples',
    level: 'medium',
    generate(random) {
      const [first, second] = drawAscending(random, 2, 2, 7);
      const years = random.integer(5, 16);
      const target = (years * (second - 1)) / (first - 1);
      if (target > 60 || years < 4 * (first - 1)) return undefined;
      return {
        parameters: { first, second, years },
        ...buildChoices(
          random,
          target,
          [(years * second) / first, (years * second) / (first - 1)],
          formatYears,
          { min: years },
        ),
        stem: {
          en: formatEn`At simple interest, a sum becomes ${first} times itself in ${years} years. In how many years will it become ${second} times itself at the same rate?`,
          hi: formatHi`साधारण ब्याज पर कोई धनराशि ${years} वर्ष में ${first} गुनी हो जाती है। उसी दर से वह कितने वर्ष में ${second} गुनी हो जाएगी?`,
        },
        solution: formatSteps`
          [Let the principal be ₹100.|माना मूलधन ₹100 है।]
          [Interest in ${years} years|${years} वर्ष का ब्याज] = ₹${100 * (first - 1)}; [interest needed|आवश्यक ब्याज] = ₹${100 * (second - 1)}
          [Time|समय] = ${years} × ${100 * (second - 1)}/${100 * (first - 1)} = ${formatYears(target)}`,
      };
    },
  },
  {
    id: 'two-year-difference',
    level: 'hard',
    generate(random) {
      const principal = drawMultiple(random, 500, 5000, 40000);
      const rate = random.pick([4, 5, 6, 8, 12, 14, 15]);
      const difference = (principal * rate ** 2) / 10000;
      if (!isExact(difference)) return undefined;
      return {
        parameters: { rate, difference },
        ...buildChoices(
          random,
          principal,
          [random.pick([principal / 2, principal * 2])],
          formatRupees,
        ),
        stem: {
          en: formatEn`The difference between the compound interest (compounded annually) and the simple interest on a sum for 2 years at ${rate}% per annum is ₹${difference}. Find the sum.`,
          hi: formatHi`किसी धनराशि पर ${rate}% वार्षिक दर से 2 वर्ष के चक्रवृद्धि ब्याज (वार्षिक संयोजन) और साधारण ब्याज का अंतर ₹${difference} है। धनराशि ज्ञात कीजिए।`,
        },
        solution: formatSteps`
          [The difference is the interest on the first year's interest.|यह अंतर पहले वर्ष के ब्याज पर लगा ब्याज है।]
          [Principal|मूलधन] × (${rate}/100)² = ${difference}
          [Principal|मूलधन] = ${difference} × ${10000}/${rate ** 2} = ₹${principal}`,
      };
    },
  },
  {
    id: 'part-year-compounding',
    level: 'hard',
    generate(random) {
      const principal = drawMultiple(random, 1000, 8000, 64000);
      const [months, periodRate] = random.pick([
        [6, 5],
        [6, 10],
        [8, 10],
        [4, 5],
        [3, 5],
        [10, 10],
      ]);
      const rate = (periodRate * 12) / months;
      const amount = getCompoundAmount(principal, periodRate, 3);
      return {
        parameters: { principal, rate, months, totalMonths: 3 * months },
        ...buildChoices(
          random,
          amount - principal,
          [
            (principal * periodRate * 3) / 100,
            getCompoundAmount(principal, periodRate, 2) - principal,
          ],
          formatRupees,
        ),
        stem: {
          en: formatEn`What is the compound interest on ₹${principal} for ${3 * months} months at ${rate}% per annum, if the interest is compounded every ${months} months?`,
          hi: formatHi`₹${principal} पर ${rate}% वार्षिक दर से ${3 * months} महीने का चक्रवृद्धि ब्याज कितना होगा, यदि ब्याज हर ${months} महीने पर संयोजित होता है?`,
        },
        solution: formatSteps`
          [Rate per period|प्रति अवधि दर] = ${rate} × ${months}/12 = ${periodRate}%; [periods|अवधियाँ] = ${3 * months} ÷ ${months} = 3
          [Amount|मिश्रधन] = ${principal} × (${formatFraction(100 + periodRate, 100)})³ = ₹${amount}
          [Compound interest|चक्रवृद्धि ब्याज] = ${amount} − ${principal} = ₹${amount - principal}`,
      };
    },
  },
  {
    id: 'split-investment',
    level: 'hard',
    generate(random) {
      const [low, high] = drawAscending(random, 2, 5, 14);
      const [first, second] = drawAscending(random, 2, 6, 30).map((value) => value * 500);
      const [part, other] = random.shuffle([first, second]);
      const [total, years] = [part + other, random.integer(2, 4)];
      const [yearly, base] = [(other * low + part * high) / 100, (total * low) / 100];
      return {
        parameters: { total, low, high, years, interest: yearly * years },
        ...buildChoices(random, part, [other], formatRupees, { max: total }),
        stem: {
          en: formatEn`Part of ₹${total} is lent at ${low}% and the rest at ${high}% per annum simple interest. The total interest in ${years} years is ₹${yearly * years}. How much is lent at ${high}%?`,
          hi: formatHi`₹${total} का एक भाग ${low}% और शेष भाग ${high}% वार्षिक साधारण ब्याज पर उधार दिया जाता है। ${years} वर्ष में कुल ₹${yearly * years} ब्याज मिलता है। ${high}% पर कितनी राशि उधार दी गई?`,
        },
        solution: formatSteps`
          [Interest per year|प्रति वर्ष ब्याज] = ${yearly * years} ÷ ${years} = ₹${yearly}
          [Yearly interest on the whole sum at ${low}%|पूरी राशि पर ${low}% से वार्षिक ब्याज] = ₹${base}
          [The extra ₹${yearly - base} is ${high - low}% of the part lent at ${high}%.|अतिरिक्त ₹${yearly - base}, ${high}% पर दी गई राशि का ${high - low}% है।]
          [That part|वह राशि] = ${yearly - base} × 100/${high - low} = ₹${part}`,
      };
    },
  },
  {
    id: 'equal-instalments',
    level: 'advanced',
    generate(random) {
      const [rate, count] = random.pick([
        [4, 2],
        [5, 2],
        [10, 2],
        [15, 2],
        [10, 3],
        [20, 3],
      ]);
      const [p, q] = reduceRatio([100, 100 + rate]);
      const instalment = drawMultiple(random, q ** count * 5, 4000, 40000);
      const values = Array.from(
        { length: count },
        (_, index) => (instalment * p ** (index + 1)) / q ** (index + 1),
      );
      const loan = sum(values);
      const factors = values.map((_, index) => `${p ** (index + 1)}/${q ** (index + 1)}`);
      const interest = count * instalment - loan;
      return {
        parameters: { loan, rate, count },
        ...buildChoices(
          random,
          interest,
          [
            (loan * rate * count) / 100,
            (loan * rate) / 100,
            getCompoundAmount(loan, rate, count) - loan,
          ],
          formatRupees,
        ),
        stem: {
          en: formatEn`A loan of ₹${loan} at ${rate}% per annum, compounded annually, is repaid in ${count} equal instalments, one at the end of each year. How much interest is paid in all?`,
          hi: formatHi`${rate}% वार्षिक चक्रवृद्धि ब्याज पर लिया गया ₹${loan} का ऋण ${count} समान किस्तों में चुकाया जाता है। प्रत्येक किस्त वर्ष के अंत में दी जाती है। कुल कितना ब्याज चुकाया जाता है?`,
        },
        solution: formatSteps`
          [Let each instalment be x. Their present values add up to the loan.|माना प्रत्येक किस्त x है। किस्तों के वर्तमान मूल्यों का योग ऋण के बराबर होता है।]
          x × (${factors.join(' + ')}) = ${loan} ⇒ x = ₹${instalment}
          [Total interest|कुल ब्याज] = ${count} × ${instalment} − ${loan} = ₹${interest}`,
      };
    },
  },
  {
    id: 'three-year-difference',
    level: 'advanced',
    generate(random) {
      const principal = drawMultiple(random, 1000, 5000, 60000);
      const rate = random.pick([5, 8, 10, 12, 15, 20]);
      const compoundPercent = getCompoundAmount(100, rate, 3) - 100;
      const difference = (principal * (compoundPercent - 3 * rate)) / 100;
      const yearly = (principal * rate) / 100;
      if (!isExact(difference)) return undefined;
      return {
        parameters: { rate, difference },
        ...buildChoices(random, 3 * yearly, [3 * yearly + difference, 2 * yearly], formatRupees),
        stem: {
          en: formatEn`On a sum at ${rate}% per annum for 3 years, the compound interest (compounded annually) exceeds the simple interest by ₹${difference}. What is the simple interest for the 3 years?`,
          hi: formatHi`किसी धनराशि पर ${rate}% वार्षिक दर से 3 वर्ष का चक्रवृद्धि ब्याज (वार्षिक संयोजन), साधारण ब्याज से ₹${difference} अधिक है। इन 3 वर्षों का साधारण ब्याज कितना है?`,
        },
        solution: formatSteps`
          [Difference for 3 years = principal|3 वर्ष का अंतर = मूलधन] × (r/100)² × (300 + r)/100
          [Principal|मूलधन] = ${difference} × (100/${rate})² × 100/${300 + rate} = ₹${principal}
          [Simple interest|साधारण ब्याज] = ${principal} × ${rate} × 3 ÷ 100 = ₹${3 * yearly}`,
      };
    },
  },
  {
    id: 'two-schemes',
    level: 'advanced',
    generate(random) {
      const [principal, extra] = [
        drawMultiple(random, 500, 4000, 20000),
        drawMultiple(random, 1000, 1000, 5000),
      ];
      const [simpleRate, years, rate] = [
        random.integer(8, 15),
        random.integer(3, 5),
        random.pick([10, 20, 30]),
      ];
      const [simplePercent, compoundPercent] = [simpleRate * years, 2 * rate + rate ** 2 / 100];
      const interest = (principal * simplePercent + (principal + extra) * compoundPercent) / 100;
      const totalPercent = simplePercent + compoundPercent;
      return {
        parameters: { extra, simpleRate, years, rate, interest },
        ...buildChoices(
          random,
          principal + extra,
          [principal, 2 * principal + extra],
          formatRupees,
          { min: extra },
        ),
        stem: {
          en: formatEn`₹x is invested in scheme A at ${simpleRate}% per annum simple interest for ${years} years, and ₹(x + ${extra}) in scheme B at ${rate}% per annum, compounded annually, for 2 years. The total interest is ₹${interest}. How much is invested in scheme B?`,
          hi: formatHi`योजना A में ₹x, ${simpleRate}% वार्षिक साधारण ब्याज पर ${years} वर्ष के लिए और योजना B में ₹(x + ${extra}), ${rate}% वार्षिक चक्रवृद्धि ब्याज पर 2 वर्ष के लिए निवेश किए जाते हैं। कुल ब्याज ₹${interest} मिलता है। योजना B में कितनी राशि निवेश की गई?`,
        },
        solution: formatSteps`
          [Interest in A|A में ब्याज] = ${simpleRate} × ${years} = ${simplePercent}%; [in B|B में] = ${rate} + ${rate} + ${rate}²/100 = ${compoundPercent}%
          ${simplePercent / 100}x + ${compoundPercent / 100}(x + ${extra}) = ${interest}
          ${totalPercent / 100}x = ${(principal * totalPercent) / 100} ⇒ x = ${principal}
          [Sum in B|B में निवेश] = ${principal} + ${extra} = ₹${principal + extra}`,
      };
    },
  },
];

const title = { en: 'Simple and Compound Interest', hi: 'साधारण और चक्रवृद्धि ब्याज' };

export default {
  id: 'interest',
  subjectId: 'maths',
  title,
  topics: [{ id: 'interest', title }],
  problemTypes,
} satisfies ChapterGenerator;
