import { sum } from 'es-toolkit';
import type { Random } from 'random-js';
import { formatPercent } from '../number-format.js';
import type { ChapterGenerator, Problem } from '../problem-type.js';
import { createNumericProblem, labelStep } from '../support/worked-problem.js';
import { createLevelTypes } from './support/level-types.js';
import { createClassProblem, generateNumberClassProblem } from './support/venn-class-problems.js';
import { EASY_TRIPLES, MEDIUM_TRIPLES } from './support/venn-classes.js';
import {
  generateOverlapCount,
  generateSingleRegion,
  generateUnionWithExclusion,
  generateWholeCircle,
} from './support/venn-region-problems.js';
import {
  countMembers,
  drawCircleRoles,
  drawSurvey,
  drawSurveyFigure,
} from './support/venn-surveys.js';

function generateTwoSetSurvey(random: Random): Problem | undefined {
  const {
    verb,
    items: [a, b],
    counts: [neither, onlyFirst, onlySecond, both],
  } = drawSurvey(random);
  const [total, first, second] = [
    neither + onlyFirst + onlySecond + both,
    onlyFirst + both,
    onlySecond + both,
  ];
  return createNumericProblem(random, {
    parameters: { total, first, second, neither },
    stem: {
      en: `Of ${total} people, ${first} ${verb.en} ${a.en}, ${second} ${verb.en} ${b.en} and ${neither} ${verb.en} neither. How many ${verb.en} only ${a.en}?`,
      hi: `${total} लोगों में से ${first} लोग ${a.hi} और ${second} लोग ${b.hi} ${verb.hi}, जबकि ${neither} लोग इनमें से किसी समूह में नहीं हैं। कितने लोग केवल ${a.hi} ${verb.hi}?`,
    },
    answer: onlyFirst,
    mistakes: [both, onlySecond, onlyFirst + neither, first - neither],
    steps: [
      labelStep(
        'In at least one group',
        'कम से कम एक समूह में',
        `${total} − ${neither} = ${total - neither}`,
      ),
      labelStep('In both', 'दोनों में', `${first} + ${second} − ${total - neither} = ${both}`),
      labelStep(`Only ${a.en}`, `केवल ${a.hi}`, `${first} − ${both} = ${onlyFirst}`),
    ],
  });
}

function generateMissingRegion(random: Random): Problem | undefined {
  const survey = drawSurvey(random);
  const [a, b, c] = drawCircleRoles(random, survey);
  const { verb, counts } = survey;
  const hiddenRegion = a.bit | b.bit;
  const [givenTotal, answer, x] = [
    countMembers(survey, a.bit),
    countMembers(survey, b.bit),
    counts[hiddenRegion],
  ];
  const labels = counts.map((count, region) => (region === hiddenRegion ? 'x' : count));
  return createNumericProblem(random, {
    parameters: {
      labels: labels.slice(1),
      givenCircle: a.circle,
      givenTotal,
      askedCircle: b.circle,
    },
    stimulus: drawSurveyFigure(survey, labels),
    stem: {
      en: `If ${givenTotal} people in all ${verb.en} ${a.en}, how many in all ${verb.en} ${b.en}?`,
      hi: `यदि कुल ${givenTotal} लोग ${a.hi} ${verb.hi}, तो कुल कितने लोग ${b.hi} ${verb.hi}?`,
    },
    answer,
    mistakes: random.shuffle([
      answer - x,
      answer + counts[7],
      answer - counts[7],
      answer + counts[a.bit | c.bit],
    ]),
    steps: [
      `x = ${givenTotal} − (${counts[a.bit]} + ${counts[a.bit | c.bit]} + ${counts[7]}) = ${x}`,
      labelStep(
        `Total of ${b.circle}`,
        `${b.circle} का योग`,
        `${counts[b.bit]} + ${x} + ${counts[b.bit | c.bit]} + ${counts[7]} = ${answer}`,
      ),
    ],
  });
}

function generateThreeSetSurvey(random: Random): Problem | undefined {
  const survey = drawSurvey(random);
  const {
    verb,
    items: [a, b, c],
    counts,
  } = survey;
  const [singles, pairs] = [
    [1, 2, 4],
    [3, 6, 5],
  ].map((masks) => masks.map((mask) => countMembers(survey, mask)));
  const [all, exactlyTwo, answer] = [
    counts[7],
    counts[3] + counts[5] + counts[6],
    counts[1] + counts[2] + counts[4],
  ];
  return createNumericProblem(random, {
    parameters: { singles, pairs, all },
    stem: {
      en: `In a group, ${singles[0]} people ${verb.en} ${a.en}, ${singles[1]} ${b.en} and ${singles[2]} ${c.en}. Of them, ${pairs[0]} ${verb.en} both ${a.en} and ${b.en}, ${pairs[1]} both ${b.en} and ${c.en}, and ${pairs[2]} both ${a.en} and ${c.en}; these figures include the ${all} who ${verb.en} all three. How many ${verb.en} exactly one of the three?`,
      hi: `एक समूह में ${singles[0]} लोग ${a.hi}, ${singles[1]} लोग ${b.hi} और ${singles[2]} लोग ${c.hi} ${verb.hi}। इनमें से ${pairs[0]} लोग ${a.hi} व ${b.hi}, ${pairs[1]} लोग ${b.hi} व ${c.hi} तथा ${pairs[2]} लोग ${a.hi} व ${c.hi} ${verb.hi}; इनमें वे ${all} लोग भी शामिल हैं जो तीनों ${verb.hi}। कितने लोग इन तीनों में से केवल एक ${verb.hi}?`,
    },
    answer,
    mistakes: random.shuffle([
      exactlyTwo,
      answer + exactlyTwo,
      answer - all,
      answer + all,
      answer - 2 * all,
    ]),
    steps: [
      labelStep(
        'In exactly two groups',
        'ठीक दो समूहों में',
        `${pairs.join(' + ')} − 3 × ${all} = ${exactlyTwo}`,
      ),
      labelStep(
        'In exactly one group',
        'ठीक एक समूह में',
        `${singles.join(' + ')} − 2 × ${exactlyTwo} − 3 × ${all} = ${answer}`,
      ),
    ],
  });
}

function generateTwoUnknowns(random: Random): Problem | undefined {
  const survey = drawSurvey(random);
  const [a, b, c] = drawCircleRoles(random, survey);
  const { verb, counts } = survey;
  const [xRegion, yRegion] = [a.bit | b.bit, a.bit | c.bit];
  const labels = counts.map((count, region) =>
    region === xRegion ? 'x' : region === yRegion ? 'y' : count,
  );
  const [x, y, givenTotal] = [counts[xRegion], counts[yRegion], countMembers(survey, a.bit)];
  const [firstKnown, secondKnown] = [
    countMembers(survey, b.bit) - x,
    countMembers(survey, c.bit) - y,
  ];
  const excess = firstKnown + x - secondKnown - y;
  if (excess < 2 || x < y) return undefined;
  return createNumericProblem(random, {
    parameters: {
      labels: labels.slice(1),
      circles: [a.circle, b.circle, c.circle],
      givenTotal,
      excess,
    },
    stimulus: drawSurveyFigure(survey, labels),
    stem: {
      en: `In all, ${givenTotal} people ${verb.en} ${a.en}. The number who ${verb.en} ${b.en} is ${excess} more than the number who ${verb.en} ${c.en}. Find x.`,
      hi: `कुल ${givenTotal} लोग ${a.hi} ${verb.hi}। जो लोग ${b.hi} ${verb.hi}, उनकी संख्या उन लोगों से ${excess} अधिक है जो ${c.hi} ${verb.hi}। x ज्ञात कीजिए।`,
    },
    answer: x,
    mistakes: [y, (x + y + excess) / 2, x + y, x - y],
    steps: [
      `x + y = ${givenTotal} − ${counts[a.bit]} − ${counts[7]} = ${x + y}`,
      `(${firstKnown} + x) − (${secondKnown} + y) = ${excess} ⇒ x − y = ${x - y}`,
      `x = (${x + y} + ${x - y}) ÷ 2 = ${x}`,
    ],
  });
}

function generateMinimumOverlap(random: Random): Problem | undefined {
  const {
    verb,
    items: [a, b, c],
  } = drawSurvey(random);
  const percents = random.sample([65, 68, 70, 72, 75, 78, 80, 84, 85, 90], 3);
  const outsiders = percents.map((percent) => 100 - percent);
  const answer = 100 - sum(outsiders);
  return createNumericProblem(random, {
    parameters: { percents },
    stem: {
      en: `In a group, ${percents[0]}% of the people ${verb.en} ${a.en}, ${percents[1]}% ${b.en} and ${percents[2]}% ${c.en}. What is the least possible percentage who ${verb.en} all three?`,
      hi: `एक समूह में ${percents[0]}% लोग ${a.hi}, ${percents[1]}% लोग ${b.hi} और ${percents[2]}% लोग ${c.hi} ${verb.hi}। कम से कम कितने प्रतिशत लोग तीनों ${verb.hi}?`,
    },
    answer,
    upperBound: 100,
    mistakes: [percents[0] + percents[1] - 100, Math.min(...percents), sum(outsiders)],
    format: formatPercent,
    steps: [
      {
        en: 'The overlap is least when nobody is outside more than one circle.',
        hi: 'उभयनिष्ठ भाग न्यूनतम तब होगा जब कोई भी व्यक्ति एक से अधिक वृत्तों के बाहर न हो।',
      },
      labelStep(
        'Outside some circle',
        'किसी न किसी वृत्त के बाहर',
        `${outsiders.join('% + ')}% = ${sum(outsiders)}%`,
      ),
      labelStep('Inside all three', 'तीनों के भीतर', `100% − ${sum(outsiders)}% = ${answer}%`),
    ],
  });
}

export default {
  id: 'venn-diagrams',
  subjectId: 'reasoning',
  title: { en: 'Venn diagrams', hi: 'वेन आरेख' },
  topics: [{ id: 'venn-diagrams', title: { en: 'Venn diagrams', hi: 'वेन आरेख' } }],
  problemTypes: [
    ...createLevelTypes('easy', {
      'simple-classes': (random) => createClassProblem(random.pick(EASY_TRIPLES)),
      'single-region': generateSingleRegion,
      'whole-circle': generateWholeCircle,
    }),
    ...createLevelTypes('medium', {
      'overlapping-classes': (random) => createClassProblem(random.pick(MEDIUM_TRIPLES)),
      'union-with-exclusion': generateUnionWithExclusion,
      'overlap-count': generateOverlapCount,
    }),
    ...createLevelTypes('hard', {
      'number-classes': generateNumberClassProblem,
      'two-set-survey': generateTwoSetSurvey,
      'missing-region': generateMissingRegion,
    }),
    ...createLevelTypes('advanced', {
      'three-set-survey': generateThreeSetSurvey,
      'two-unknowns': generateTwoUnknowns,
      'minimum-overlap': generateMinimumOverlap,
    }),
  ],
} satisfies ChapterGenerator;
