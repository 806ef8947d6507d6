import { z } from 'zod';
import {
  bilingualTextSchema,
  localizedTextSchema,
  type LocalizedText,
} from '../../common/localized-text.js';
import { nextCursorSchema, pageQuerySchema } from '../../common/pagination.js';
import { createTextSchema, slugSchema, timestampOutputSchema } from '../../common/schemas.js';
import { questionStatusEnum } from '../../database/schema/content.js';
import {
  levelSchema,
  OPTION_COUNT,
  optionIndexSchema,
  questionContentSchema,
  sourceLangSchema,
} from '../../questions/question-content.js';
import { catalogEntrySchema } from '../catalog/catalog.schemas.js';
import { auditSchema, clientIdSchema, revisionSchema } from '../editor.schemas.js';

/** The most questions that one bulk change takes. */
export const MAX_BULK_COUNT = 20_000;

const questionStatusSchema = z.enum(questionStatusEnum.enumValues).meta({ id: 'QuestionStatus' });
export type QuestionStatus = z.infer<typeof questionStatusSchema>;

export const questionFilterSchema = z.object({
  search: createTextSchema(200).optional().describe('Words in either language, or an id.'),
  subjectId: slugSchema.optional(),
  chapterId: slugSchema.optional(),
  topicId: slugSchema.optional(),
  level: levelSchema.optional(),
  status: questionStatusSchema.optional(),
  importId: z.uuid().optional().describe('The questions that this import created or updated.'),
});
export type QuestionFilter = z.infer<typeof questionFilterSchema>;

export const questionQuerySchema = pageQuerySchema.extend(questionFilterSchema.shape);
export type QuestionQuery = z.infer<typeof questionQuerySchema>;

export const questionSummarySchema = z
  .object({
    id: z.string(),
    stem: localizedTextSchema,
    sourceLang: sourceLangSchema,
    chapterTitle: bilingualTextSchema,
    topicTitle: bilingualTextSchema,
    level: levelSchema,
    status: questionStatusSchema,
    isReserved: z.boolean(),
    isComplete: z.boolean(),
    updatedAt: timestampOutputSchema,
  })
  .meta({ id: 'QuestionSummary' });
export type QuestionSummary = z.input<typeof questionSummarySchema>;

export const questionPageSchema = z
  .object({
    items: z.array(questionSummarySchema).describe('Last changed first.'),
    nextCursor: nextCursorSchema,
  })
  .meta({ id: 'QuestionPage' });
export type QuestionPage = z.input<typeof questionPageSchema>;

export const questionCountSchema = z
  .object({ matchCount: z.int(), isBulkAllowed: z.boolean() })
  .meta({ id: 'QuestionCount' });
export type QuestionCount = z.infer<typeof questionCountSchema>;

const defectSchema = z
  .object({ path: z.string(), code: z.enum(['missing_text', 'duplicate_option']) })
  .meta({ id: 'QuestionDefect' });

export const editorQuestionSchema = questionSummarySchema
  .extend({
    ...questionContentSchema.shape,
    ...auditSchema.shape,
    subjectId: z.string(),
    chapterId: z.string(),
    topicId: z.string(),
    externalId: z.string().nullable(),
    revision: z.int(),
    version: z.int(),
    groupSize: z.int().describe('The questions that share its stimulus, itself included.'),
    defects: z.array(defectSchema).describe('What prevents publication.'),
    mocks: z.array(catalogEntrySchema),
  })
  .meta({ id: 'EditorQuestion' });
export type EditorQuestion = z.input<typeof editorQuestionSchema>;

function createLocalizedInputSchema(maxLength: number): z.ZodType<LocalizedText> {
  const textSchema = createTextSchema(maxLength).optional();
  return z.object({ hi: textSchema, en: textSchema });
}

const tableInputSchema = z
  .array(z.array(createLocalizedInputSchema(500)).min(1).max(20))
  .max(50)
  .refine((rows) => rows.every((row) => row.length === rows[0].length), 'Rows differ in length');

const questionInputSchema = z.object({
  topicId: slugSchema,
  level: levelSchema,
  sourceLang: sourceLangSchema,
  stimulus: z
    .object({
      passage: createLocalizedInputSchema(10_000).optional(),
      table: tableInputSchema.optional(),
    })
    .optional()
    .describe('Applies to the whole group. A stored figure is kept.'),
  stem: createLocalizedInputSchema(5000),
  options: z.array(createLocalizedInputSchema(1000)).length(OPTION_COUNT),
  correctIndex: optionIndexSchema,
  solution: createLocalizedInputSchema(10_000),
});
export type QuestionInput = z.infer<typeof questionInputSchema>;

export const createQuestionSchema = questionInputSchema
  .extend({ clientId: clientIdSchema })
  .meta({ id: 'CreateQuestionRequest' });
export type CreateQuestionRequest = z.infer<typeof createQuestionSchema>;

export const updateQuestionSchema = questionInputSchema
  .extend({ revision: revisionSchema })
  .meta({ id: 'UpdateQuestionRequest' });
export type UpdateQuestionRequest = z.infer<typeof updateQuestionSchema>;

export const questionStatusRequestSchema = z
  .object({ status: questionStatusSchema })
  .meta({ id: 'QuestionStatusRequest' });
export type QuestionStatusRequest = z.infer<typeof questionStatusRequestSchema>;

export const bulkStatusRequestSchema = questionStatusRequestSchema
  .extend({
    questionIds: z.array(slugSchema).min(1).max(1000).optional(),
    filter: questionFilterSchema
      .extend({ matchCount: z.int().max(MAX_BULK_COUNT).describe('As the editor confirmed it.') })
      .optional(),
  })
  .refine(
    ({ questionIds, filter }) => !questionIds !== !filter,
    'Give either questionIds or filter',
  )
  .meta({ id: 'BulkStatusRequest' });
export type BulkStatusRequest = z.infer<typeof bulkStatusRequestSchema>;

export const statusChangeSchema = z
  .object({
    changedCount: z.int(),
    incompleteCount: z.int().describe('Not published, because they have defects.'),
    replacedCount: z.int().describe('Positions in mocks that received another question.'),
    shortMocks: z.array(catalogEntrySchema).describe('Mocks for which no replacement exists.'),
  })
  .meta({ id: 'StatusChange' });
export type StatusChange = z.infer<typeof statusChangeSchema>;
