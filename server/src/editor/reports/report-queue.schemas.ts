import { z } from 'zod';
import { localizedTextSchema } from '../../common/localized-text.js';
import { timestampOutputSchema } from '../../common/schemas.js';
import {
  reportNoteSchema,
  reportReasonSchema,
  reportSchema,
} from '../../reports/reports.schemas.js';
import {
  editorQuestionSchema,
  statusChangeSchema,
  updateQuestionSchema,
} from '../questions/editor-questions.schemas.js';

const queueItemSchema = z
  .object({
    questionId: z.string(),
    stem: localizedTextSchema,
    reportCount: z.int(),
    topReason: reportReasonSchema,
    firstReportedAt: timestampOutputSchema,
  })
  .meta({ id: 'ReportQueueItem' });
export type ReportQueueItem = z.input<typeof queueItemSchema>;

export const reportQueueSchema = z
  .object({
    items: z.array(queueItemSchema).describe('The 100 most reported questions, then oldest first.'),
    questionCount: z.int(),
  })
  .meta({ id: 'ReportQueue' });
export type ReportQueue = z.input<typeof reportQueueSchema>;

const answerSplitSchema = z
  .object({
    answeredCount: z.int(),
    skippedCount: z.int(),
    options: z
      .array(z.object({ answerCount: z.int(), percent: z.number() }))
      .describe('In the order of the current options; percent is of answeredCount.'),
  })
  .meta({ id: 'AnswerSplit', description: 'Of the latest 500 scored attempts.' });
export type AnswerSplit = z.infer<typeof answerSplitSchema>;

export const reportedQuestionSchema = z
  .object({
    question: editorQuestionSchema,
    reportCount: z.int(),
    reports: z
      .array(reportSchema.pick({ id: true, reason: true, note: true, createdAt: true }))
      .describe('The latest open reports.'),
    answerSplit: answerSplitSchema,
  })
  .meta({ id: 'ReportedQuestion' });
export type ReportedQuestion = z.input<typeof reportedQuestionSchema>;

export const resolveReportsSchema = z
  .object({
    action: z.enum(['fix', 'withdraw', 'reject']).meta({ id: 'ReportAction' }),
    editorNote: reportNoteSchema.optional().describe('The reply. Required to reject.'),
    question: updateQuestionSchema.optional(),
  })
  .refine(({ action, editorNote }) => action !== 'reject' || Boolean(editorNote), {
    path: ['editorNote'],
    message: 'Required for action reject',
  })
  .refine(({ action, question }) => (action === 'fix') === Boolean(question), {
    path: ['question'],
    message: 'Required for action fix, and not allowed otherwise',
  })
  .meta({ id: 'ResolveReportsRequest' });
export type ResolveReportsRequest = z.infer<typeof resolveReportsSchema>;

export const reportResolutionSchema = statusChangeSchema
  .pick({ replacedCount: true, shortMocks: true })
  .extend({ resolvedCount: z.int() })
  .meta({ id: 'ReportResolution' });
export type ReportResolution = z.infer<typeof reportResolutionSchema>;
