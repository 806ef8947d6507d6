import { clamp, sumBy } from 'es-toolkit';
import { z } from 'zod';
import { convertToScore } from '../exams/marks.js';

const BUCKET_COUNT = 10;

export const scoreBucketSchema = z
  .object({ minScore: z.number(), maxScore: z.number(), participantCount: z.int() })
  .meta({
    id: 'ScoreBucket',
    description: 'A tenth of the maximum marks. The first also holds negative scores.',
  });

export interface RankingSummary {
  participantCount: number;
  averageScore: number;
  topScore: number;
  distribution: z.infer<typeof scoreBucketSchema>[];
}

export interface ScoreFrequency {
  scoreUnits: number;
  participantCount: number;
}

export function createRankingSummary(
  frequencies: ScoreFrequency[],
  { maxScoreUnits, marksScale }: { maxScoreUnits: number; marksScale: number },
): RankingSummary {
  const participantCount = sumBy(frequencies, (row) => row.participantCount);
  if (participantCount === 0) {
    return { participantCount, averageScore: 0, topScore: 0, distribution: [] };
  }
  const totalUnits = sumBy(frequencies, (row) => row.scoreUnits * row.participantCount);
  const getBucketIndex = ({ scoreUnits }: ScoreFrequency): number =>
    clamp(Math.floor((scoreUnits * BUCKET_COUNT) / maxScoreUnits), 0, BUCKET_COUNT - 1);
  const getBoundary = (index: number): number =>
    convertToScore(maxScoreUnits * index, marksScale * BUCKET_COUNT);
  return {
    participantCount,
    averageScore: convertToScore(totalUnits, marksScale * participantCount),
    topScore: convertToScore(Math.max(...frequencies.map((row) => row.scoreUnits)), marksScale),
    distribution: Array.from({ length: BUCKET_COUNT }, (_value, index) => ({
      minScore: getBoundary(index),
      maxScore: getBoundary(index + 1),
      participantCount: sumBy(
        frequencies.filter((row) => getBucketIndex(row) === index),
        (row) => row.participantCount,
      ),
    })),
  };
}
