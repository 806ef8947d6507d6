import { z } from 'zod';
import { bilingualTextSchema } from '../common/localized-text.js';
import { testTotalsSchema } from '../exams/outline-view.js';
import { testFormatSchema } from './test-format.js';

const mockSummarySchema = testTotalsSchema
  .extend({
    id: z.string(),
    examId: z.string(),
    title: bilingualTextSchema,
    isFree: z.boolean(),
    isLocked: z.boolean().describe('Starting needs a subscription.'),
    usesFreeQuota: z.boolean().describe('Starting uses one free mock.'),
    openAttemptId: z.string().nullable(),
    lastResult: z
      .object({ attemptId: z.string(), score: z.number(), maxScore: z.number() })
      .nullable(),
  })
  .meta({ id: 'MockSummary' });
export type MockSummary = z.infer<typeof mockSummarySchema>;

export const mockListSchema = z
  .object({ items: z.array(mockSummarySchema) })
  .meta({ id: 'MockList' });
export type MockList = z.infer<typeof mockListSchema>;

export const mockDetailSchema = mockSummarySchema
  .extend({ format: testFormatSchema })
  .meta({ id: 'MockDetail' });
export type MockDetail = z.infer<typeof mockDetailSchema>;
