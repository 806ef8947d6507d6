import type { ChapterGenerator } from '../problem-type.js';
import { createDataProblemType, type DataLayout } from './support/data-problem-types.js';

const LAYOUTS: DataLayout[] = [
  { id: 'two-counts', level: 'easy', tableMeasures: ['first', 'second'] },
  { id: 'totals', level: 'easy', tableMeasures: ['total'] },
  { id: 'shares', level: 'easy', tableMeasures: ['share'] },
  { id: 'total-and-part', level: 'medium', tableMeasures: ['total', 'first'] },
  { id: 'total-and-percent', level: 'medium', tableMeasures: ['total', 'percent'] },
  { id: 'total-and-ratio', level: 'medium', tableMeasures: ['total', 'ratio'] },
  { id: 'total-and-difference', level: 'hard', tableMeasures: ['total', 'difference'] },
  { id: 'share-and-part', level: 'hard', tableMeasures: ['share', 'first'] },
  { id: 'part-and-percent', level: 'hard', tableMeasures: ['second', 'percent'] },
  { id: 'share-and-ratio', level: 'advanced', tableMeasures: ['share', 'ratio'] },
  { id: 'difference-and-percent', level: 'advanced', tableMeasures: ['difference', 'percent'] },
  { id: 'cumulative-and-ratio', level: 'advanced', tableMeasures: ['cumulative', 'ratio'] },
];

export default {
  id: 'tables',
  subjectId: 'maths',
  title: { en: 'Table interpretation', hi: 'तालिका की व्याख्या' },
  topics: [{ id: 'tables', title: { en: 'Tables', hi: 'तालिकाएँ' } }],
  problemTypes: LAYOUTS.map(createDataProblemType),
} satisfies ChapterGenerator;
