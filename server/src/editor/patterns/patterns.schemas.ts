import { z } from 'zod';
import { bilingualTextSchema } from '../../common/localized-text.js';
import { createTextSchema } from '../../common/schemas.js';
import { testTotalsSchema } from '../../exams/outline-view.js';
import { auditSchema, revisionSchema, titleInputSchema } from '../editor.schemas.js';
import { editorMockSummarySchema } from '../mocks/editor-mocks.schemas.js';
import { patternDefectSchema, patternSchema } from './pattern-input.js';

const examFieldsSchema = z.object({ id: z.string(), name: z.string(), shortName: z.string() });

const examSummarySchema = examFieldsSchema
  .extend({
    ...testTotalsSchema.shape,
    patternYear: z.int(),
    mockCount: z.int(),
    misfitMockCount: z.int(),
  })
  .meta({ id: 'EditorExamSummary' });

export const editorExamListSchema = z
  .object({ items: z.array(examSummarySchema) })
  .meta({ id: 'EditorExamList' });
export type EditorExamList = z.infer<typeof editorExamListSchema>;

export const patternPreviewSchema = z
  .object({
    totals: testTotalsSchema.describe('Of one attempt, with the default section choices.'),
    sections: z.array(z.object({ id: z.string(), maxScore: z.number() })),
    misfitMocks: z.array(editorMockSummarySchema),
    defects: z.array(patternDefectSchema).describe('What prevents saving.'),
  })
  .meta({ id: 'PatternPreview' });
export type PatternPreview = z.infer<typeof patternPreviewSchema>;

export const editorExamSchema = examFieldsSchema
  .extend({
    ...auditSchema.shape,
    conductingBody: bilingualTextSchema,
    officialUrl: z.string(),
    pattern: patternSchema,
    revision: z.int(),
    preview: patternPreviewSchema,
  })
  .meta({ id: 'EditorExam' });
export type EditorExam = z.input<typeof editorExamSchema>;

export const previewPatternSchema = z
  .object({ pattern: patternSchema })
  .meta({ id: 'PreviewPatternRequest' });
export type PreviewPatternRequest = z.infer<typeof previewPatternSchema>;

export const updateExamSchema = previewPatternSchema
  .extend({
    revision: revisionSchema,
    conductingBody: titleInputSchema,
    officialUrl: createTextSchema(500).check(z.url({ protocol: /^https?$/ })),
  })
  .meta({ id: 'UpdateExamRequest' });
export type UpdateExamRequest = z.infer<typeof updateExamSchema>;
