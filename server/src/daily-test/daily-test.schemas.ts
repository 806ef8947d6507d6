import { z } from 'zod';
import { bilingualTextSchema } from '../common/localized-text.js';
import { timestampOutputSchema } from '../common/schemas.js';

export const dailyTestSchema = z
  .object({
    date: z.string().describe('The IST date, and the refId that starts the test.'),
    expiresAt: timestampOutputSchema,
    state: z.enum(['not_started', 'in_progress', 'done']),
    attemptId: z.string().nullable(),
    questionCount: z.int(),
    correctCount: z.int().nullable().describe('Null until the test is done.'),
    isMixed: z.boolean().describe('True for a user without weak topics.'),
    topicTitles: z.array(bilingualTextSchema).describe('The weak topics, or all topics of a mix.'),
    streakDayCount: z.int(),
  })
  .meta({ id: 'DailyTest' });
export type DailyTestView = z.input<typeof dailyTestSchema>;
