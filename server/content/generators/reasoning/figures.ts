import type { ChapterGenerator } from '../problem-type.js';
import {
  generateCubeNet,
  generatePaintedCuboid,
  generateThreeViewDie,
  generateTwoViewDie,
} from './support/cube-problems.js';
import { createLevelTypes } from './support/level-types.js';
import { generateOddFigure, generateReflection, generateSeries } from './support/tile-problems.js';
import { generateTriangleCount } from './support/triangle-counting.js';

const COUNTING_TOPIC_ID = 'figure-counting-and-dice';

export default {
  id: 'figures',
  subjectId: 'reasoning',
  title: { en: 'Non-verbal reasoning', hi: 'अशाब्दिक तर्कशक्ति' },
  topics: [
    {
      id: 'figure-series-and-images',
      title: { en: 'Figure series and images', hi: 'आकृति शृंखला और प्रतिबिंब' },
    },
    {
      id: COUNTING_TOPIC_ID,
      title: { en: 'Counting figures, cubes and dice', hi: 'आकृतियों की गिनती, घन और पासा' },
    },
  ],
  problemTypes: [
    ...createLevelTypes('easy', {
      'one-mark-series': (random) => generateSeries(random, { markCount: 1, acceleratingCount: 0 }),
      'mirror-image': (random) => generateReflection(random, 'mirror', 2),
    }),
    ...createLevelTypes(
      'easy',
      {
        'few-triangles': (random) => generateTriangleCount(random, 4, 8),
        'cube-net': generateCubeNet,
      },
      COUNTING_TOPIC_ID,
    ),
    ...createLevelTypes('medium', {
      'two-mark-series': (random) => generateSeries(random, { markCount: 2, acceleratingCount: 0 }),
      'water-image': (random) => generateReflection(random, 'water', 3),
      'reflected-odd-figure': (random) => generateOddFigure(random, 2),
    }),
    ...createLevelTypes('medium', { 'three-view-die': generateThreeViewDie }, COUNTING_TOPIC_ID),
    ...createLevelTypes('hard', {
      'accelerating-series': (random) =>
        generateSeries(random, { markCount: 2, acceleratingCount: 1, isFillAlternating: true }),
      'swapped-odd-figure': (random) => generateOddFigure(random, 3),
    }),
    ...createLevelTypes(
      'hard',
      {
        'two-view-die': generateTwoViewDie,
        'several-triangles': (random) => generateTriangleCount(random, 12, 18),
      },
      COUNTING_TOPIC_ID,
    ),
    ...createLevelTypes('advanced', {
      'three-mark-series': (random) =>
        generateSeries(random, { markCount: 3, acceleratingCount: 2, isFillAlternating: true }),
      'rotated-mirror-image': (random) => generateReflection(random, 'rotatedMirror', 3),
    }),
    ...createLevelTypes(
      'advanced',
      {
        'many-triangles': (random) => generateTriangleCount(random, 20, 44),
        'painted-cuboid': generatePaintedCuboid,
      },
      COUNTING_TOPIC_ID,
    ),
  ],
} satisfies ChapterGenerator;
