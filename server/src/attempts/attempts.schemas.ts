import { z } from 'zod';
import { bilingualTextSchema } from '../common/localized-text.js';
import { slugSchema, timestampInputSchema, timestampOutputSchema } from '../common/schemas.js';
import { attemptKindEnum, attemptStateEnum } from '../database/schema/attempts.js';
import { levelSchema } from '../questions/question-content.js';

// Lowercase only: `refId` is compared as text, and one exam must not have two spellings.
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const attemptKindSchema = z.enum(attemptKindEnum.enumValues).meta({ id: 'AttemptKind' });
export type AttemptKind = z.infer<typeof attemptKindSchema>;

export const attemptStateSchema = z.enum(attemptStateEnum.enumValues).meta({ id: 'AttemptState' });

export const attemptQuerySchema = z.object({
  answers: z
    .enum(['all', 'none'])
    .default('all')
    .describe('With none, answers is empty: enough to check the state at the deadline.'),
});
export type AttemptQuery = z.infer<typeof attemptQuerySchema>;

export const startAttemptSchema = z
  .object({
    kind: attemptKindSchema,
    refId: slugSchema.describe(
      'The id of the mock, live exam, chapter or attempt to retry; for a daily test, its date.',
    ),
    clientId: z.uuid().optional(),
    level: levelSchema
      .optional()
      .describe('Practice only. Defaults to the highest unlocked level.'),
    topicId: slugSchema.optional().describe('Practice only. This topic’s questions come first.'),
    sectionChoices: z.record(slugSchema, slugSchema).optional(),
  })
  .refine(({ kind, refId }) => !['live', 'retry'].includes(kind) || UUID_PATTERN.test(refId), {
    path: ['refId'],
    message: 'Expected a lowercase UUID for kind live or retry',
  })
  .meta({ id: 'StartAttemptRequest' });
export type StartAttemptRequest = z.infer<typeof startAttemptSchema>;

export const attemptIdentitySchema = z.object({
  id: z.string(),
  kind: attemptKindSchema,
  refId: z.string(),
  level: levelSchema.nullable(),
  title: bilingualTextSchema,
  state: attemptStateSchema,
  startedAt: timestampOutputSchema,
});

const savedAnswerSchema = z
  .object({
    questionId: z.string(),
    chosenIndex: z.int().nullable(),
    markedForReview: z.boolean(),
    clientSeq: z.int(),
    timeSpentMs: z.int(),
    savedAt: timestampOutputSchema,
  })
  .meta({ id: 'SavedAnswer' });
export type SavedAnswer = z.input<typeof savedAnswerSchema>;

export const attemptSchema = attemptIdentitySchema
  .extend({
    deadline: timestampOutputSchema.nullable().describe('Null for an untimed attempt.'),
    timingGroupEnds: z.array(timestampOutputSchema),
    sectionChoices: z.record(z.string(), z.string()),
    answers: z.array(savedAnswerSchema),
    serverTime: timestampOutputSchema,
  })
  .meta({ id: 'Attempt' });
export type AttemptView = z.input<typeof attemptSchema>;

const openAttemptSchema = attemptIdentitySchema
  .extend({
    deadline: timestampOutputSchema.nullable(),
    questionCount: z.int(),
    answeredCount: z.int(),
  })
  .meta({ id: 'OpenAttempt' });

export const openAttemptListSchema = z
  .object({ items: z.array(openAttemptSchema) })
  .meta({ id: 'OpenAttemptList' });
export type OpenAttemptList = z.input<typeof openAttemptListSchema>;

export const finishTimingGroupSchema = z
  .object({ timingGroupIndex: z.int().min(0), finishedAt: timestampInputSchema })
  .meta({ id: 'FinishTimingGroupRequest' });
export type FinishTimingGroupRequest = z.infer<typeof finishTimingGroupSchema>;

export const submitAttemptSchema = z
  .object({
    submittedAt: timestampInputSchema.optional().describe('When a queued submit was made.'),
  })
  .meta({ id: 'SubmitAttemptRequest' });
export type SubmitAttemptRequest = z.infer<typeof submitAttemptSchema>;
