import { z } from 'zod';
import { attemptStateSchema } from '../attempts/attempts.schemas.js';
import { bilingualTextSchema } from '../common/localized-text.js';
import { timestampOutputSchema } from '../common/schemas.js';
import { testFormatSchema } from '../mocks/test-format.js';
import { LIVE_STATUSES } from './live-schedule.js';

export const liveStatusSchema = z.enum(LIVE_STATUSES).meta({ id: 'LiveStatus' });

const liveExamSchema = z
  .object({
    id: z.string(),
    mockTestId: z.string(),
    examId: z.string(),
    title: bilingualTextSchema,
    status: liveStatusSchema,
    startsAt: timestampOutputSchema,
    endsAt: timestampOutputSchema,
    entryClosesAt: timestampOutputSchema,
    rankingAt: timestampOutputSchema,
    questionCount: z.int(),
    maxScore: z.number(),
    durationMin: z.int(),
    registeredCount: z.int(),
    participantCount: z.int().nullable().describe('Null until the exam is ranked.'),
    spreadWindowMs: z.int().describe('Entry, final save and result request are spread over it.'),
    isRegistered: z.boolean(),
    isLocked: z.boolean().describe('Registering needs a subscription.'),
    usesFreeQuota: z.boolean().describe('Registering uses one free live exam.'),
    attempt: z.object({ id: z.string(), state: attemptStateSchema }).nullable(),
    rank: z.int().nullable(),
    percentile: z.number().nullable(),
  })
  .meta({ id: 'LiveExam' });
export type LiveExamView = z.input<typeof liveExamSchema>;

export const liveExamListSchema = z
  .object({ items: z.array(liveExamSchema).describe('Latest start first; none is cancelled.') })
  .meta({ id: 'LiveExamList' });
export type LiveExamList = z.input<typeof liveExamListSchema>;

export const liveExamDetailSchema = liveExamSchema
  .extend({ format: testFormatSchema })
  .meta({ id: 'LiveExamDetail' });
export type LiveExamDetail = z.input<typeof liveExamDetailSchema>;
