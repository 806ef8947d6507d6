import { sum } from 'es-toolkit';
import type { Random } from 'random-js';
import type { BilingualText } from '../../../../src/common/localized-text.js';
import type { Problem } from '../../problem-type.js';
import { createNumericProblem, labelStep } from '../../support/worked-problem.js';
import {
  countCircles,
  drawCircleRoles,
  drawSurvey,
  drawSurveyFigure,
  REGIONS,
  type Survey,
} from './venn-surveys.js';

interface RegionQuery {
  parameters: Problem['parameters'];
  stem: BilingualText;
  /** Completes "Take the …" and "… लीजिए". */
  location: BilingualText;
  regions: number[];
  /** Sets of regions that typical mistakes select. */
  wrongRegions: number[][];
}

function createRegionProblem(
  random: Random,
  survey: Survey,
  query: RegionQuery,
): Problem | undefined {
  const listCounts = (regions: number[]): number[] =>
    regions.map((region) => survey.counts[region]);
  const answer = sum(listCounts(query.regions));
  const working =
    query.regions.length > 1 ? `${listCounts(query.regions).join(' + ')} = ${answer}` : answer;
  return createNumericProblem(random, {
    parameters: { ...query.parameters, counts: survey.counts.slice(1) },
    stimulus: drawSurveyFigure(survey, survey.counts),
    stem: query.stem,
    answer,
    mistakes: query.wrongRegions.map((regions) => sum(listCounts(regions))),
    steps: [
      { en: `Take the ${query.location.en}.`, hi: `${query.location.hi} लीजिए।` },
      labelStep('Number of people', 'लोगों की संख्या', working),
    ],
  });
}

export function generateSingleRegion(random: Random): Problem | undefined {
  const survey = drawSurvey(random);
  const [a, b, c] = drawCircleRoles(random, survey);
  return createRegionProblem(random, survey, {
    parameters: { included: [a.circle, b.circle], excluded: [c.circle] },
    stem: {
      en: `How many people ${survey.verb.en} both ${a.en} and ${b.en}, but not ${c.en}?`,
      hi: `कितने लोग ${a.hi} और ${b.hi} दोनों ${survey.verb.hi}, लेकिन ${c.hi} नहीं?`,
    },
    location: {
      en: `region inside both ${a.circle} and ${b.circle} but outside ${c.circle}`,
      hi: `${a.circle} और ${b.circle} दोनों के भीतर, पर ${c.circle} के बाहर का भाग`,
    },
    regions: [a.bit | b.bit],
    wrongRegions: [
      [7],
      [a.bit | b.bit, 7],
      [a.bit | c.bit],
      [b.bit | c.bit],
      [a.bit],
      [b.bit],
      [c.bit],
    ],
  });
}

export function generateWholeCircle(random: Random): Problem | undefined {
  const survey = drawSurvey(random);
  const [a, b, c] = drawCircleRoles(random, survey);
  const regions = REGIONS.filter((region) => region & a.bit);
  return createRegionProblem(random, survey, {
    parameters: { included: [a.circle], excluded: [] },
    stem: {
      en: `How many people in all ${survey.verb.en} ${a.en}?`,
      hi: `कुल कितने लोग ${a.hi} ${survey.verb.hi}?`,
    },
    location: { en: `four regions inside ${a.circle}`, hi: `${a.circle} के भीतर के चारों भाग` },
    regions,
    wrongRegions: random.shuffle([
      regions.slice(0, 3),
      regions.slice(1),
      [...regions, b.bit | c.bit],
      [...regions, 7],
    ]),
  });
}

export function generateUnionWithExclusion(random: Random): Problem | undefined {
  const survey = drawSurvey(random);
  const [a, b, c] = drawCircleRoles(random, survey);
  const regions = [a.bit, a.bit | b.bit, b.bit];
  return createRegionProblem(random, survey, {
    parameters: { included: [], excluded: [c.circle] },
    stem: {
      en: `How many people ${survey.verb.en} ${a.en} or ${b.en} or both, but not ${c.en}?`,
      hi: `कितने लोग ${a.hi} या ${b.hi} या दोनों ${survey.verb.hi}, लेकिन ${c.hi} नहीं?`,
    },
    location: { en: `three regions outside ${c.circle}`, hi: `${c.circle} के बाहर के तीनों भाग` },
    regions,
    wrongRegions: random.shuffle([
      [a.bit, b.bit],
      [...regions, 7],
      [...regions, a.bit | b.bit],
      [a.bit, a.bit | b.bit],
    ]),
  });
}

export function generateOverlapCount(random: Random): Problem | undefined {
  const survey = drawSurvey(random);
  const { min, max, en, hi } = random.pick([
    { min: 1, max: 1, en: 'exactly one', hi: 'ठीक एक' },
    { min: 2, max: 2, en: 'exactly two', hi: 'ठीक दो' },
    { min: 2, max: 3, en: 'at least two', hi: 'कम से कम दो' },
    { min: 1, max: 2, en: 'at most two', hi: 'अधिक से अधिक दो' },
  ]);
  const selectRegions = (lower: number, upper: number): number[] =>
    REGIONS.filter((region) => countCircles(region) >= lower && countCircles(region) <= upper);
  return createRegionProblem(random, survey, {
    parameters: { min, max },
    stem: {
      en: `How many of the people shown ${survey.verb.en} ${en} of the three?`,
      hi: `दर्शाए गए लोगों में से कितने लोग इन तीनों में से ${hi} ${survey.verb.hi}?`,
    },
    location: { en: `regions that lie in ${en} of the circles`, hi: `वृत्तों में से ${hi} में आने वाले भाग` },
    regions: selectRegions(min, max),
    wrongRegions: random
      .shuffle([
        [1, 1],
        [2, 2],
        [2, 3],
        [1, 2],
        [1, 3],
      ])
      .map(([lower, upper]) => selectRegions(lower, upper)),
  });
}
