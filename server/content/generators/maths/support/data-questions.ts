import { range, sum, upperFirst } from 'es-toolkit';
import type { Random } from 'random-js';
import type { BilingualText } from '../../../../src/common/localized-text.js';
import type { Level } from '../../../../src/questions/question-content.js';
import { formatNumber, formatPercent } from '../../number-format.js';
import type { Problem } from '../../problem-type.js';
import { joinList } from '../../support/bilingual-text.js';
import { reduceRatio } from '../../support/integer-math.js';
import {
  createFractionProblem,
  createNumericProblem,
  labelStep,
} from '../../support/worked-problem.js';
import { formatRatio } from './arithmetic-notation.js';
import { CATEGORIES, explainPart, formatColumn, type DataSet, type Part } from './data-set.js';

const MAX_ATTEMPT_COUNT = 60;
const MAX_RATIO_TERM = 40;

/** The sum of one part over some categories. */
interface Quantity {
  part: Part;
  indexes: number[];
  value: number;
  /** The value that results from reading the other part, or the next category. */
  misreadValue: number;
  /** "boys in schools A and B"; the Hindi is oblique. */
  subject: BilingualText;
  /** "the total number of boys in schools A and B" */
  name: BilingualText;
  steps: BilingualText[];
}

type QuestionBuilder = (random: Random, x: Quantity, y: Quantity) => Problem | undefined;

const QUESTION_BUILDERS = {
  sum: (random, x) =>
    createNumericProblem(random, {
      parameters: {},
      stem: { en: `What is ${x.name.en}?`, hi: `${x.name.hi} कितनी है?` },
      answer: x.value,
      mistakes: [x.misreadValue, x.value + 10, x.value - 10],
      steps: x.steps,
    }),
  average: (random, x) => {
    const answer = x.value / x.indexes.length;
    return createNumericProblem(random, {
      parameters: {},
      stem: {
        en: `What is the average number of ${x.subject.en}?`,
        hi: `${x.subject.hi} की औसत संख्या कितनी है?`,
      },
      answer,
      mistakes: [x.misreadValue / x.indexes.length, x.value / (x.indexes.length + 1)],
      steps: [
        ...x.steps,
        labelStep('Average', 'औसत', `${x.value} ÷ ${x.indexes.length} = ${answer}`),
      ],
    });
  },
  difference: (random, x, y) => {
    const [smaller, larger] = [Math.min(x.value, y.value), Math.max(x.value, y.value)];
    return createNumericProblem(random, {
      parameters: {},
      stem: {
        en: `What is the difference between ${x.name.en} and ${y.name.en}?`,
        hi: `${x.name.hi} तथा ${y.name.hi} का अंतर कितना है?`,
      },
      answer: larger - smaller,
      mistakes: [
        Math.abs(x.misreadValue - y.value),
        Math.abs(x.value - y.misreadValue),
        larger - smaller + 10,
      ],
      steps: [
        ...x.steps,
        ...y.steps,
        labelStep('Difference', 'अंतर', `${larger} − ${smaller} = ${larger - smaller}`),
      ],
    });
  },
  ratio: (random, x, y) => {
    const isSimple = (terms: number[]): boolean =>
      Math.max(...reduceRatio(terms)) <= MAX_RATIO_TERM;
    if (!isSimple([x.value, y.value])) return undefined;
    const mistakes: [number, number][] = [
      [y.value, x.value],
      [x.misreadValue, y.value],
      [x.value, y.misreadValue],
    ];
    return createFractionProblem(random, {
      parameters: {},
      stem: {
        en: `What is the ratio of ${x.name.en} to ${y.name.en}?`,
        hi: `${x.name.hi} का ${y.name.hi} से अनुपात क्या है?`,
      },
      answer: [x.value, y.value],
      mistakes: random.shuffle(mistakes.filter(isSimple)),
      format: formatRatio,
      steps: [
        ...x.steps,
        ...y.steps,
        labelStep('Ratio', 'अनुपात', `${x.value} : ${y.value} = ${formatRatio([x.value, y.value])}`),
      ],
    });
  },
  percentage: (random, x, y) => {
    const answer = (100 * x.value) / y.value;
    return createNumericProblem(random, {
      parameters: {},
      stem: {
        en: `${upperFirst(x.name.en)} is what percentage of ${y.name.en}?`,
        hi: `${x.name.hi}, ${y.name.hi} का कितना प्रतिशत है?`,
      },
      answer,
      decimalCount: 1,
      upperBound: 300,
      mistakes: [
        (100 * y.value) / x.value,
        Math.abs(100 - answer),
        (100 * x.misreadValue) / y.value,
      ],
      format: formatPercent,
      steps: [...x.steps, ...y.steps, `${x.value} ÷ ${y.value} × 100 = ${formatPercent(answer)}`],
    });
  },
  change: (random, x, y) => {
    const difference = Math.abs(x.value - y.value);
    const answer = (100 * difference) / y.value;
    const [en, hi] = x.value > y.value ? ['more', 'अधिक'] : ['less', 'कम'];
    return createNumericProblem(random, {
      parameters: {},
      stem: {
        en: `By what percentage is ${x.name.en} ${en} than ${y.name.en}?`,
        hi: `${x.name.hi}, ${y.name.hi} से कितने प्रतिशत ${hi} है?`,
      },
      answer,
      decimalCount: 1,
      upperBound: x.value > y.value ? 200 : 100,
      mistakes: [(100 * difference) / x.value, (100 * x.value) / y.value],
      format: formatPercent,
      steps: [
        ...x.steps,
        ...y.steps,
        labelStep('Difference', 'अंतर', difference),
        `${difference} ÷ ${y.value} × 100 = ${formatPercent(answer)}`,
      ],
    });
  },
  projection: (random, x, y) => {
    const [increase, decrease] = random.sample([10, 15, 20, 25, 30, 40], 2);
    const project = (xPercent: number, yPercent: number): number[] => [
      (x.value * (100 + xPercent)) / 100,
      (y.value * (100 + yPercent)) / 100,
    ];
    const values = project(increase, -decrease);
    if (!values.every(Number.isInteger)) return undefined;
    return createNumericProblem(random, {
      parameters: { increase, decrease },
      stem: {
        en: `If ${x.name.en} rises by ${increase}% and ${y.name.en} falls by ${decrease}%, what is the sum of the two new numbers?`,
        hi: `यदि ${x.name.hi} ${increase}% बढ़ जाए तथा ${y.name.hi} ${decrease}% घट जाए, तो दोनों नई संख्याओं का योग कितना होगा?`,
      },
      answer: sum(values),
      mistakes: [
        project(decrease, -increase),
        project(increase, decrease),
        project(-increase, decrease),
        project(increase, 0),
      ].map(sum),
      steps: [
        ...x.steps,
        ...y.steps,
        `${x.value} × ${100 + increase}% + ${y.value} × ${100 - decrease}% = ${values.join(' + ')} = ${formatNumber(sum(values))}`,
      ],
    });
  },
} satisfies Record<string, QuestionBuilder>;

type QuestionPlan = [kind: keyof typeof QUESTION_BUILDERS, categoryCount: number];

const QUESTION_PLANS: Record<Level, QuestionPlan[]> = {
  easy: [
    ['sum', 2],
    ['difference', 1],
    ['ratio', 1],
    ['average', 3],
    ['percentage', 1],
  ],
  medium: [
    ['sum', 3],
    ['difference', 1],
    ['ratio', 2],
    ['average', 3],
    ['change', 1],
  ],
  hard: [
    ['difference', 2],
    ['ratio', 2],
    ['average', 3],
    ['percentage', 2],
    ['projection', 1],
  ],
  advanced: [
    ['ratio', 2],
    ['average', 4],
    ['percentage', 2],
    ['change', 2],
    ['projection', 2],
  ],
};

/** Returns undefined when the data gives some question no exact answer. */
export function drawDataQuestions(
  random: Random,
  dataSet: DataSet,
  level: Level,
): Problem[] | undefined {
  const problems: Problem[] = [];
  const usedOperands = new Set<string>();
  for (const plan of QUESTION_PLANS[level]) {
    const problem = drawQuestion(random, dataSet, plan, usedOperands);
    if (!problem) return undefined;
    problems.push(problem);
  }
  return problems;
}

/** Adds the question's operands to `usedOperands`, so that no question answers another. */
function drawQuestion(
  random: Random,
  dataSet: DataSet,
  [kind, categoryCount]: QuestionPlan,
  usedOperands: Set<string>,
): Problem | undefined {
  const { measures, grandTotal } = dataSet;
  const derivedParts = (['first', 'second'] as const).filter((part) => !measures.includes(part));
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const indexes = random.shuffle(range(CATEGORIES.length));
    const parts: Part[] =
      measures.length === 1
        ? ['total', 'total']
        : [
            random.pick(derivedParts.length > 0 ? derivedParts : ['first', 'second']),
            random.pick(['first', 'second']),
          ];
    const x = createQuantity(dataSet, parts[0], indexes.slice(0, categoryCount));
    const y = createQuantity(dataSet, parts[1], indexes.slice(-categoryCount));
    const operands = [x.subject.en, y.subject.en].sort().join();
    if (x.value === y.value || usedOperands.has(operands)) continue;
    const problem = QUESTION_BUILDERS[kind](random, x, y);
    if (!problem) continue;
    usedOperands.add(operands);
    const columns = Object.fromEntries(
      measures.map((measure) => [measure, formatColumn(dataSet, measure)]),
    );
    const quantities = [x, y].map(({ part, indexes }) => ({ part, indexes }));
    return {
      ...problem,
      parameters: { ...problem.parameters, kind, quantities, columns, grandTotal },
    };
  }
  return undefined;
}

function createQuantity(dataSet: DataSet, part: Part, unsortedIndexes: number[]): Quantity {
  const { context, rows } = dataSet;
  const indexes = unsortedIndexes.toSorted((left, right) => left - right);
  const names = indexes.map((index) => CATEGORIES[index]);
  const isSingle = indexes.length === 1;
  const list = isSingle ? { en: names[0], hi: names[0] } : joinList(names);
  const noun = context[part];
  const subject = {
    en: `${noun.en} in ${(isSingle ? context.category : context.categories).en} ${list.en}`,
    hi: `${context.category.hi} ${list.hi} में ${noun.hi}`,
  };
  const values = indexes.map((index) => rows[index][part]);
  const misreadValues = indexes.map((index) =>
    part === 'total'
      ? rows[(index + 1) % rows.length].total
      : rows[index].total - rows[index][part],
  );
  const steps = indexes.map((index) => {
    const working = [
      ...new Set([explainPart(dataSet, index, part), String(rows[index][part])]),
    ].join(' = ');
    return labelStep(
      `${upperFirst(noun.en)} in ${CATEGORIES[index]}`,
      `${CATEGORIES[index]} में ${noun.hi} की संख्या`,
      working,
    );
  });
  return {
    part,
    indexes,
    value: sum(values),
    misreadValue: sum(misreadValues),
    subject,
    name: {
      en: `the ${isSingle ? '' : 'total '}number of ${subject.en}`,
      hi: `${subject.hi} की ${isSingle ? '' : 'कुल '}संख्या`,
    },
    steps: isSingle
      ? steps
      : [...steps, labelStep('Sum', 'योग', `${values.join(' + ')} = ${sum(values)}`)],
  };
}
