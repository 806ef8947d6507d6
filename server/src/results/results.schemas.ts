import { z } from 'zod';
import { attemptIdentitySchema } from '../attempts/attempts.schemas.js';
import { bilingualTextSchema } from '../common/localized-text.js';
import { nextCursorSchema } from '../common/pagination.js';
import { timestampOutputSchema } from '../common/schemas.js';
import { OUTCOMES } from '../database/schema/attempts.js';
import { testTotalsSchema } from '../exams/outline-view.js';
import { scoreBucketSchema } from '../live/ranking-summary.js';
import { levelSchema } from '../questions/question-content.js';
import { solvedQuestionSchema } from '../questions/solved-question.js';

const scoreFiguresSchema = z.object({
  score: z.number(),
  maxScore: z.number(),
  correct: z.int(),
  wrong: z.int(),
  skipped: z.int(),
  negativeLost: z.number(),
  accuracy: z.number().describe('Percent of the answered questions.'),
});
export type ScoreFigures = z.infer<typeof scoreFiguresSchema>;

const finishedAttemptSchema = attemptIdentitySchema.extend({
  ...testTotalsSchema.shape,
  submittedAt: timestampOutputSchema,
  timeUsedMs: z.int(),
});
export type FinishedAttempt = z.input<typeof finishedAttemptSchema>;

const resultSummarySchema = finishedAttemptSchema
  .extend(scoreFiguresSchema.shape)
  .meta({ id: 'ResultSummary' });
export type ResultSummary = z.input<typeof resultSummarySchema>;

export const resultPageSchema = z
  .object({ items: z.array(resultSummarySchema), nextCursor: nextCursorSchema })
  .meta({ id: 'ResultPage' });
export type ResultPage = z.input<typeof resultPageSchema>;

const sectionResultSchema = scoreFiguresSchema
  .extend({
    id: z.string(),
    title: bilingualTextSchema,
    shortTitle: bilingualTextSchema,
    timeSpentMs: z.int(),
  })
  .meta({ id: 'SectionResult' });
export type SectionResult = z.infer<typeof sectionResultSchema>;

const comparisonSchema = z
  .object({ averageScore: z.number(), topScore: z.number(), attemptCount: z.int() })
  .meta({ id: 'Comparison' });
export type Comparison = z.infer<typeof comparisonSchema>;

const insightSchema = z
  .object({
    quickWrongCount: z.int().describe('Wrong answers given in under quickAnswerSeconds.'),
    quickAnswerSeconds: z.int(),
    costliestTopics: z.array(
      z.object({
        topicId: z.string(),
        chapterId: z.string(),
        title: bilingualTextSchema,
        marksLost: z.number().describe('Marks not gained plus penalties, of wrong answers.'),
      }),
    ),
  })
  .meta({ id: 'ResultInsight' });
export type ResultInsight = z.infer<typeof insightSchema>;

const scoredResultSchema = resultSummarySchema
  .extend({
    status: z.literal('scored'),
    sections: z.array(sectionResultSchema),
    comparison: comparisonSchema.nullable(),
    insight: insightSchema,
    unlockedLevel: levelSchema.nullable(),
    rankingAt: timestampOutputSchema.nullable().describe('Null unless the attempt is live.'),
    rank: z.int().nullable(),
    percentile: z.number().nullable(),
    participantCount: z.int().nullable(),
    distribution: z.array(scoreBucketSchema).describe('Empty until a live exam is ranked.'),
  })
  .meta({ id: 'ScoredResult' });
export type ScoredResult = z.input<typeof scoredResultSchema>;

const pendingResultSchema = finishedAttemptSchema
  .extend({
    status: z.literal('pending'),
    answeredCount: z.int(),
    scoreAvailableAt: timestampOutputSchema,
    rankingAt: timestampOutputSchema,
  })
  .meta({ id: 'PendingResult', description: 'A live attempt whose exam has not closed.' });

export const resultSchema = z
  .discriminatedUnion('status', [scoredResultSchema, pendingResultSchema])
  .meta({ id: 'Result' });
export type Result = z.input<typeof resultSchema>;

const solutionSchema = z
  .object({
    question: solvedQuestionSchema,
    questionIndex: z.int(),
    sectionIndex: z.int(),
    chosenIndex: z.int().nullable(),
    outcome: z.enum(OUTCOMES).meta({ id: 'Outcome' }),
    score: z.number(),
    timeSpentMs: z.int(),
    isCorrected: z.boolean().describe('The question was edited after this attempt was created.'),
    isBookmarked: z.boolean(),
  })
  .meta({ id: 'Solution' });
export type Solution = z.infer<typeof solutionSchema>;

export const solutionListSchema = z
  .object({
    sections: z.array(z.object({ title: bilingualTextSchema, shortTitle: bilingualTextSchema })),
    items: z.array(solutionSchema),
  })
  .meta({ id: 'SolutionList' });
export type SolutionList = z.infer<typeof solutionListSchema>;
