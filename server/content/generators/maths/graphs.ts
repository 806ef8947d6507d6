import type { ChapterGenerator } from '../problem-type.js';
import { createDataProblemType, type DataLayout } from './support/data-problem-types.js';

const LAYOUTS: DataLayout[] = [
  { id: 'single-bar', level: 'easy', chart: { kind: 'bar', measures: ['total'] } },
  { id: 'single-line', level: 'easy', chart: { kind: 'line', measures: ['total'] } },
  { id: 'percent-pie', level: 'easy', chart: { kind: 'pie', measures: ['share'] } },
  { id: 'double-bar', level: 'medium', chart: { kind: 'bar', measures: ['first', 'second'] } },
  { id: 'double-line', level: 'medium', chart: { kind: 'line', measures: ['total', 'first'] } },
  { id: 'degree-pie', level: 'medium', chart: { kind: 'pie', measures: ['angle'] } },
  {
    id: 'difference-bar',
    level: 'hard',
    chart: { kind: 'bar', measures: ['total', 'difference'] },
  },
  {
    id: 'line-and-ratio',
    level: 'hard',
    chart: { kind: 'line', measures: ['first'] },
    tableMeasures: ['ratio'],
  },
  {
    id: 'pie-and-percent',
    level: 'hard',
    chart: { kind: 'pie', measures: ['share'] },
    tableMeasures: ['percent'],
  },
  {
    id: 'bar-and-percent',
    level: 'advanced',
    chart: { kind: 'bar', measures: ['difference'] },
    tableMeasures: ['percent'],
  },
  {
    id: 'cumulative-line',
    level: 'advanced',
    chart: { kind: 'line', measures: ['cumulative'] },
    tableMeasures: ['difference'],
  },
  {
    id: 'pie-and-ratio',
    level: 'advanced',
    chart: { kind: 'pie', measures: ['angle'] },
    tableMeasures: ['ratio'],
  },
];

export default {
  id: 'graphs',
  subjectId: 'maths',
  title: { en: 'Graph interpretation', hi: 'ग्राफ़ की व्याख्या' },
  topics: [
    { id: 'graphs', title: { en: 'Bar, line and pie charts', hi: 'दंड आलेख, रेखा आलेख और पाई चार्ट' } },
  ],
  problemTypes: LAYOUTS.map(createDataProblemType),
} satisfies ChapterGenerator;
