import { z } from 'zod';
import { bilingualTextSchema } from '../../common/localized-text.js';
import { nextCursorSchema } from '../../common/pagination.js';
import { slugSchema, timestampInputSchema, timestampOutputSchema } from '../../common/schemas.js';
import { liveStatusSchema } from '../../live/live.schemas.js';
import { auditSchema } from '../editor.schemas.js';

export const editorLiveExamSchema = auditSchema
  .extend({
    id: z.string(),
    mockTestId: z.string(),
    examShortName: z.string(),
    title: bilingualTextSchema,
    status: liveStatusSchema,
    startsAt: timestampOutputSchema,
    endsAt: timestampOutputSchema,
    registeredCount: z.int(),
    freeRegistrationCount: z.int().describe('Registrations that used a free live exam.'),
    participantCount: z.int().describe('Users who have entered so far.'),
    canReschedule: z.boolean(),
    canCancel: z.boolean(),
  })
  .meta({ id: 'EditorLiveExam' });
export type EditorLiveExam = z.input<typeof editorLiveExamSchema>;

export const editorLiveExamPageSchema = z
  .object({
    items: z.array(editorLiveExamSchema).describe('Latest start first.'),
    nextCursor: nextCursorSchema,
  })
  .meta({ id: 'EditorLiveExamPage' });
export type EditorLiveExamPage = z.input<typeof editorLiveExamPageSchema>;

export const liveWindowSchema = z
  .object({
    startsAt: timestampInputSchema,
    endsAt: timestampInputSchema
      .optional()
      .describe("Defaults to startsAt plus the mock's duration."),
  })
  .meta({ id: 'LiveWindowRequest' });
export type LiveWindowRequest = z.infer<typeof liveWindowSchema>;

export const scheduleLiveExamSchema = liveWindowSchema
  .extend({
    mockTestId: slugSchema,
    confirmedExposedCount: z
      .int()
      .min(0)
      .optional()
      .describe("The mock's exposedQuestionCount, as the editor confirmed it. Defaults to 0."),
  })
  .meta({ id: 'ScheduleLiveExamRequest' });
export type ScheduleLiveExamRequest = z.infer<typeof scheduleLiveExamSchema>;
