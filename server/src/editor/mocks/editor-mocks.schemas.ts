import { z } from 'zod';
import { bilingualTextSchema } from '../../common/localized-text.js';
import { slugSchema } from '../../common/schemas.js';
import { mockStatusEnum } from '../../database/schema/content.js';
import { auditSchema, clientIdSchema, titleInputSchema } from '../editor.schemas.js';
import {
  questionQuerySchema,
  questionSummarySchema,
} from '../questions/editor-questions.schemas.js';

const mockStatusSchema = z.enum(mockStatusEnum.enumValues).meta({ id: 'MockStatus' });

const mockFitSchema = z.object({
  fitsPattern: z.boolean(),
  questionCount: z.int(),
  expectedCount: z.int().describe('Of all sections, including those that are a choice.'),
  missingCount: z.int(),
  surplusCount: z.int(),
});
export type MockFit = z.infer<typeof mockFitSchema>;

export const editorMockSummarySchema = z
  .object({
    id: z.string(),
    examId: z.string(),
    examShortName: z.string(),
    title: bilingualTextSchema,
    status: mockStatusSchema,
    isFree: z.boolean(),
    isReserved: z.boolean().describe('Its questions are held back for a live exam.'),
    isFlagged: z.boolean().describe('Published or scheduled, but does not fit its pattern.'),
    liveExamId: z.string().nullable().describe('Its live exam that has not closed.'),
    ...mockFitSchema.shape,
  })
  .meta({ id: 'EditorMockSummary' });
export type EditorMockSummary = z.infer<typeof editorMockSummarySchema>;

export const editorMockListSchema = z
  .object({ items: z.array(editorMockSummarySchema) })
  .meta({ id: 'EditorMockList' });
export type EditorMockList = z.infer<typeof editorMockListSchema>;

const mockSectionSchema = z
  .object({
    id: z.string(),
    title: bilingualTextSchema,
    shortTitle: bilingualTextSchema,
    expectedCount: z.int(),
    questions: z.array(questionSummarySchema),
  })
  .meta({ id: 'EditorMockSection' });

export const editorMockSchema = editorMockSummarySchema
  .extend({
    ...auditSchema.shape,
    durationMin: z.int(),
    isDurationFixed: z.boolean().describe('A live exam on it must last exactly durationMin.'),
    exposedQuestionCount: z.int().describe('Questions that users have seen or can see.'),
    isFrozen: z.boolean().describe('Its live exam is open, so its questions cannot change.'),
    canDelete: z.boolean(),
    sections: z.array(mockSectionSchema),
  })
  .meta({ id: 'EditorMock' });
export type EditorMock = z.input<typeof editorMockSchema>;

export const mockQuerySchema = z.object({ examId: slugSchema.optional() });
export type MockQuery = z.infer<typeof mockQuerySchema>;

export const candidateQuerySchema = questionQuerySchema.omit({ status: true });
export type CandidateQuery = z.infer<typeof candidateQuerySchema>;

export const updateMockSchema = z
  .object({ title: titleInputSchema, isFree: z.boolean() })
  .meta({ id: 'UpdateMockRequest' });
export type UpdateMockRequest = z.infer<typeof updateMockSchema>;

export const createMockSchema = updateMockSchema
  .extend({
    examId: slugSchema,
    isReserved: z.boolean().describe('True for a live exam.'),
    clientId: clientIdSchema,
  })
  .meta({ id: 'CreateMockRequest' });
export type CreateMockRequest = z.infer<typeof createMockSchema>;

export const fillMockSchema = z
  .object({ replaceAll: z.boolean().optional().describe('Discards the current questions first.') })
  .prefault({})
  .meta({ id: 'FillMockRequest' });
export type FillMockRequest = z.infer<typeof fillMockSchema>;

export const replaceQuestionSchema = z
  .object({
    questionId: slugSchema,
    replacementId: slugSchema.optional().describe('Without it, the server selects one.'),
  })
  .meta({ id: 'ReplaceMockQuestionRequest' });
export type ReplaceQuestionRequest = z.infer<typeof replaceQuestionSchema>;

export const mockStatusRequestSchema = z
  .object({ status: mockStatusSchema })
  .meta({ id: 'MockStatusRequest' });
export type MockStatusRequest = z.infer<typeof mockStatusRequestSchema>;
