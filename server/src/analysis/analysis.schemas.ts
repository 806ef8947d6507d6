import { z } from 'zod';
import { bilingualTextSchema } from '../common/localized-text.js';
import { timestampOutputSchema } from '../common/schemas.js';

const accuracySchema = z.object({
  id: z.string(),
  title: bilingualTextSchema,
  answeredCount: z.int(),
  accuracy: z.number(),
});

const subjectAnalysisSchema = accuracySchema
  .extend({ averageTimeMs: z.int() })
  .meta({ id: 'SubjectAnalysis' });
export type SubjectAnalysis = z.infer<typeof subjectAnalysisSchema>;

const weakTopicSchema = accuracySchema.extend({ chapterId: z.string() }).meta({ id: 'WeakTopic' });

const trendPointSchema = z
  .object({
    attemptId: z.string(),
    title: bilingualTextSchema,
    submittedAt: timestampOutputSchema,
    score: z.number(),
    maxScore: z.number(),
    percent: z.number().describe('Of maxScore; negative marking can make it negative.'),
  })
  .meta({ id: 'TrendPoint' });

export const analysisSchema = z
  .object({
    answeredCount: z.int(),
    requiredAnswerCount: z.int().describe('Below this count the app shows the empty state.'),
    weakTopicAnswerCount: z.int().describe('The answers that a topic needs to be ranked.'),
    subjects: z.array(subjectAnalysisSchema),
    weakTopics: z.array(weakTopicSchema),
    trend: z.array(trendPointSchema).describe('The last mocks, oldest first.'),
  })
  .meta({ id: 'Analysis' });
export type Analysis = z.input<typeof analysisSchema>;
