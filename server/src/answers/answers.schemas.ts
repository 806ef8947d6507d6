import { z } from 'zod';
import { slugSchema } from '../common/schemas.js';
import { optionIndexSchema } from '../questions/question-content.js';

const MAX_ANSWERS_PER_REQUEST = 500;

// Requests share one SQL statement, so each bound here must keep its value valid in PostgreSQL.
const answerSchema = z
  .object({
    questionId: slugSchema,
    chosenIndex: optionIndexSchema.nullable(),
    markedForReview: z.boolean(),
    clientSeq: z.int32().min(0),
    answeredAt: z.iso.datetime({ offset: true }).describe('Server-adjusted time.'),
    timeSpentMs: z.int32().min(0).describe('Cumulative for the question.'),
  })
  .meta({ id: 'AnswerInput' });
export type AnswerInput = z.infer<typeof answerSchema>;

export const saveAnswersSchema = z
  .object({ answers: z.array(answerSchema).min(1).max(MAX_ANSWERS_PER_REQUEST) })
  .meta({ id: 'SaveAnswersRequest' });
export type SaveAnswersRequest = z.infer<typeof saveAnswersSchema>;

export const answersSavedSchema = z
  .object({
    discardedCount: z.int().describe('Questions whose new answer came too late to be stored.'),
  })
  .meta({ id: 'AnswersSaved' });
export type AnswersSaved = z.infer<typeof answersSavedSchema>;
