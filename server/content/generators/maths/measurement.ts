import type { BilingualText } from '../../../src/common/localized-text.js';
import { formatNumber, formatRupees } from '../number-format.js';
import type { ChapterGenerator, ProblemType } from '../problem-type.js';
import { joinLines } from '../support/bilingual-text.js';
import { createUnitFormat } from '../support/unit-formats.js';
import { createNumericProblem, labelStep } from '../support/worked-problem.js';
import { PRIMARY_PROBLEM_TYPES, PRIMARY_TOPIC_ID } from './support/primary-problem-types.js';

interface CompoundUnit {
  major: BilingualText;
  minor: BilingualText;
  factor: number;
}

const LENGTH = { major: { en: 'm', hi: 'मीटर' }, minor: { en: 'cm', hi: 'सेमी' }, factor: 100 };
const MASS = { major: { en: 'kg', hi: 'किग्रा' }, minor: { en: 'g', hi: 'ग्राम' }, factor: 1000 };
const CAPACITY = {
  major: { en: 'L', hi: 'लीटर' },
  minor: { en: 'mL', hi: 'मिलीलीटर' },
  factor: 1000,
};
const DURATION = { major: { en: 'h', hi: 'घंटे' }, minor: { en: 'min', hi: 'मिनट' }, factor: 60 };
const MINUTES_PER_DAY = 1440;

/** `amount` is in the minor unit: 305 with LENGTH gives "3 m 5 cm". */
function formatCompound(amount: number, { major, minor, factor }: CompoundUnit): BilingualText {
  const [majorCount, minorCount] = [Math.floor(amount / factor), amount % factor];
  const formatIn = (language: 'en' | 'hi'): string =>
    [
      majorCount && `${majorCount} ${major[language]}`,
      minorCount && `${minorCount} ${minor[language]}`,
    ]
      .filter(Boolean)
      .join(' ');
  return { en: formatIn('en'), hi: formatIn('hi') };
}

/** 24-hour clock time, from minutes since a midnight. */
function formatClockTime(minutes: number): string {
  const parts = [Math.floor(minutes / 60) % 24, minutes % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

const problemTypes: ProblemType[] = [
  {
    id: 'unit-conversion',
    level: 'easy',
    generate(random) {
      const unit = random.pick([LENGTH, MASS, CAPACITY]);
      const [major, minor] = [random.integer(2, 9), (random.integer(1, 9) * unit.factor) / 100];
      const answer = major * unit.factor + minor;
      const given = formatCompound(answer, unit);
      const formatMinor = createUnitFormat(unit.minor);
      return {
        parameters: { given: given.en },
        stem: {
          en: `Which of these is equal to ${given.en}?`,
          hi: `निम्नलिखित में से कौन-सा ${given.hi} के बराबर है?`,
        },
        answer: formatMinor(answer),
        distractors: random
          .shuffle(
            [
              answer + 9 * minor,
              (major * unit.factor) / 10 + minor,
              10 * major * unit.factor + minor,
              major * unit.factor + minor / 10,
            ].filter(Number.isInteger),
          )
          .map(formatMinor),
        solution: joinLines(
          {
            en: `1 ${unit.major.en} = ${unit.factor} ${unit.minor.en}`,
            hi: `1 ${unit.major.hi} = ${unit.factor} ${unit.minor.hi}`,
          },
          `${major} × ${unit.factor} + ${minor} = ${answer}`,
        ),
      };
    },
  },
  {
    id: 'shopping-change',
    level: 'easy',
    generate(random) {
      const [count, price, penPrice] = [
        random.integer(3, 6),
        random.integer(18, 45),
        random.integer(8, 25),
      ];
      const cost = count * price + penPrice;
      const note = cost < 200 ? 200 : 500;
      return createNumericProblem(random, {
        parameters: { count, price, penPrice, note },
        stem: {
          en: `A girl buys ${count} notebooks at ₹${price} each and a pen for ₹${penPrice}. She pays with a ₹${note} note. How much does she get back?`,
          hi: `एक लड़की ₹${price} प्रति कॉपी की दर से ${count} कॉपियाँ और ₹${penPrice} का एक पेन खरीदती है। वह ₹${note} का नोट देती है। उसे कितने रुपये वापस मिलेंगे?`,
        },
        answer: note - cost,
        mistakes: [note - cost + penPrice, note - cost - 10, note - cost + 10, cost],
        format: formatRupees,
        steps: [
          labelStep('Total cost', 'कुल मूल्य', `${count} × ${price} + ${penPrice} = ₹${cost}`),
          labelStep('Change', 'वापस मिली राशि', `${note} − ${cost} = ₹${note - cost}`),
        ],
      });
    },
  },
  {
    id: 'remaining-length',
    level: 'medium',
    generate(random) {
      const total = 5 * random.integer(240, 400);
      const pieces = [5 * random.integer(41, 99), 5 * random.integer(41, 99)];
      const answer = total - pieces[0] - pieces[1];
      const [whole, first, second, rest] = [total, ...pieces, answer].map((amount) =>
        formatCompound(amount, LENGTH),
      );
      return createNumericProblem(random, {
        parameters: { whole: whole.en, pieces: [first.en, second.en] },
        stem: {
          en: `Two pieces of lengths ${first.en} and ${second.en} are cut from a rope ${whole.en} long. How much rope is left?`,
          hi: `${whole.hi} लंबी रस्सी में से ${first.hi} और ${second.hi} लंबे दो टुकड़े काटे जाते हैं। कितनी रस्सी बची?`,
        },
        answer,
        mistakes: [answer + 100, answer - 100, answer + 10, answer - 10],
        format: (amount) => formatCompound(amount, LENGTH),
        steps: [
          labelStep(
            'Length cut, in cm',
            'काटी गई लंबाई (सेमी में)',
            `${pieces.join(' + ')} = ${total - answer}`,
          ),
          {
            en: `${total} − ${total - answer} = ${answer} cm = ${rest.en}`,
            hi: `${total} − ${total - answer} = ${answer} सेमी = ${rest.hi}`,
          },
        ],
      });
    },
  },
  {
    id: 'bottle-count',
    level: 'medium',
    generate(random) {
      const [size, count] = [random.pick([150, 200, 250, 350, 450, 750]), random.integer(12, 40)];
      const total = formatCompound(size * count, CAPACITY);
      return createNumericProblem(random, {
        parameters: { total: total.en, size },
        stem: {
          en: `A can holds ${total.en} of milk. How many bottles of ${size} mL each can be filled from it?`,
          hi: `एक डिब्बे में ${total.hi} दूध है। इससे ${size} मिलीलीटर वाली कितनी बोतलें भरी जा सकती हैं?`,
        },
        answer: count,
        mistakes: [Math.floor((Math.floor((size * count) / 1000) * 1000) / size)],
        steps: [
          labelStep('Milk, in mL', 'दूध (मिलीलीटर में)', size * count),
          labelStep('Number of bottles', 'बोतलों की संख्या', `${size * count} ÷ ${size} = ${count}`),
        ],
      });
    },
  },
  {
    id: 'overnight-journey',
    level: 'hard',
    generate(random) {
      const [departure, arrival] = [5 * random.integer(170, 260), 5 * random.integer(40, 140)];
      const [start, end] = [departure, arrival].map(formatClockTime);
      const answer = MINUTES_PER_DAY - departure + arrival;
      const [before, after, total] = [MINUTES_PER_DAY - departure, arrival, answer].map((amount) =>
        formatCompound(amount, DURATION),
      );
      return createNumericProblem(random, {
        parameters: { start, end },
        stem: {
          en: `A train leaves a station at ${start} and reaches its destination at ${end} the next day (24-hour clock). How long is the journey?`,
          hi: `एक रेलगाड़ी स्टेशन से ${start} बजे चलती है और अगले दिन ${end} बजे गंतव्य पर पहुँचती है (24 घंटे वाली घड़ी)। यात्रा में कितना समय लगा?`,
        },
        answer,
        mistakes: [answer + 60, departure - arrival, answer - 60, answer + 40, answer - 20],
        step: 10,
        format: (amount) => formatCompound(amount, DURATION),
        steps: [
          { en: `Until midnight: ${before.en}`, hi: `मध्यरात्रि तक: ${before.hi}` },
          { en: `After midnight: ${after.en}`, hi: `मध्यरात्रि के बाद: ${after.hi}` },
          { en: `Total: ${total.en}`, hi: `कुल: ${total.hi}` },
        ],
      });
    },
  },
  {
    id: 'vegetable-bill',
    level: 'hard',
    generate(random) {
      const masses = [250 * random.integer(5, 15), 250 * random.integer(1, 7)];
      const rates = [4 * random.integer(5, 9), 4 * random.integer(10, 18)];
      const costs = masses.map((mass, index) => (mass * rates[index]) / 1000);
      const [potatoes, tomatoes] = masses.map((mass) => formatCompound(mass, MASS));
      const answer = costs[0] + costs[1];
      return createNumericProblem(random, {
        parameters: { masses: [potatoes.en, tomatoes.en], rates },
        stem: {
          en: `Potatoes cost ₹${rates[0]} per kg and tomatoes cost ₹${rates[1]} per kg. What is the total cost of ${potatoes.en} of potatoes and ${tomatoes.en} of tomatoes?`,
          hi: `आलू ₹${rates[0]} प्रति किग्रा और टमाटर ₹${rates[1]} प्रति किग्रा हैं। ${potatoes.hi} आलू और ${tomatoes.hi} टमाटर का कुल मूल्य कितना होगा?`,
        },
        answer,
        mistakes: [
          answer - rates[0] / 4,
          answer + rates[1] / 4,
          (masses[0] * rates[1] + masses[1] * rates[0]) / 1000,
        ],
        format: formatRupees,
        steps: [
          labelStep('Potatoes', 'आलू', `${masses[0] / 1000} × ${rates[0]} = ₹${costs[0]}`),
          labelStep('Tomatoes', 'टमाटर', `${masses[1] / 1000} × ${rates[1]} = ₹${costs[1]}`),
          labelStep('Total', 'कुल', `₹${answer}`),
        ],
      });
    },
  },
  {
    id: 'container-mass',
    level: 'advanced',
    generate(random) {
      const [jar, share, partCount] = [
        50 * random.integer(5, 18),
        50 * random.integer(7, 19),
        random.integer(3, 5),
      ];
      const [full, partial] = [partCount, 1].map((count) =>
        formatCompound(jar + count * share, MASS),
      );
      return createNumericProblem(random, {
        parameters: { full: full.en, partial: partial.en, partCount },
        stem: {
          en: `A jar full of oil weighs ${full.en}. When only 1/${partCount} of the oil is left, it weighs ${partial.en}. What does the empty jar weigh?`,
          hi: `तेल से पूरे भरे एक जार का भार ${full.hi} है। जब केवल 1/${partCount} तेल बचता है, तो उसका भार ${partial.hi} होता है। खाली जार का भार कितना है?`,
        },
        answer: jar,
        mistakes: [share, jar + 50, jar - 50, jar + 100, jar - 100],
        format: (amount) => formatCompound(amount, MASS),
        steps: [
          labelStep(
            `${partCount - 1}/${partCount} of the oil, in g`,
            `${partCount - 1}/${partCount} तेल (ग्राम में)`,
            `${jar + partCount * share} − ${jar + share} = ${(partCount - 1) * share}`,
          ),
          labelStep(
            `1/${partCount} of the oil`,
            `1/${partCount} तेल`,
            `${(partCount - 1) * share} ÷ ${partCount - 1} = ${share}`,
          ),
          labelStep('Empty jar', 'खाली जार', `${jar + share} − ${share} = ${jar}`),
        ],
      });
    },
  },
  {
    id: 'school-timetable',
    level: 'advanced',
    generate(random) {
      const [start, periodCount, period] = [
        15 * random.integer(29, 36),
        random.integer(6, 8),
        random.pick([30, 35, 40, 45]),
      ];
      const lunch = random.pick([20, 25, 30, 40]);
      const duration = periodCount * period + lunch + 5 * (periodCount - 2);
      const startTime = formatClockTime(start);
      return createNumericProblem(random, {
        parameters: { start: startTime, periodCount, period, lunch },
        stem: {
          en: `A school has ${periodCount} periods of ${period} minutes each, starting at ${startTime}. There is a ${lunch}-minute lunch break after the fourth period, and a 5-minute break between any other two consecutive periods. When does the last period end (24-hour clock)?`,
          hi: `एक विद्यालय में ${startTime} बजे से ${period}-${period} मिनट के ${periodCount} कालांश लगते हैं। चौथे कालांश के बाद ${lunch} मिनट का भोजनावकाश और अन्य किन्हीं दो क्रमागत कालांशों के बीच 5 मिनट का अवकाश होता है। अंतिम कालांश कितने बजे समाप्त होगा (24 घंटे वाली घड़ी)?`,
        },
        answer: start + duration,
        mistakes: [5, 10, -5, -lunch, 15].map((error) => start + duration + error),
        format: formatClockTime,
        steps: [
          labelStep(
            'Number of short breaks',
            'छोटे अवकाशों की संख्या',
            `${periodCount} − 2 = ${periodCount - 2}`,
          ),
          labelStep(
            'Total minutes',
            'कुल मिनट',
            `${periodCount} × ${period} + ${lunch} + ${periodCount - 2} × 5 = ${formatNumber(duration)}`,
          ),
          `${startTime} + ${formatClockTime(duration)} = ${formatClockTime(start + duration)}`,
        ],
      });
    },
  },
];

export default {
  id: 'measurement',
  subjectId: 'maths',
  title: { en: 'Measurement and primary maths', hi: 'मापन और प्राथमिक गणित' },
  topics: [
    { id: 'measurement', title: { en: 'Measures, time and money', hi: 'मापन, समय और मुद्रा' } },
    {
      id: PRIMARY_TOPIC_ID,
      title: { en: 'Place value, fractions and shapes', hi: 'स्थानीय मान, भिन्न और आकृतियाँ' },
    },
  ],
  problemTypes: [...problemTypes, ...PRIMARY_PROBLEM_TYPES],
} satisfies ChapterGenerator;
