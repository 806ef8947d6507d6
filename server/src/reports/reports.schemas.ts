import { z } from 'zod';
import { localizedTextSchema } from '../common/localized-text.js';
import { nextCursorSchema } from '../common/pagination.js';
import { createTextSchema, slugSchema, timestampOutputSchema } from '../common/schemas.js';
import { reportReasonEnum, reportStatusEnum } from '../database/schema/reports.js';

export const reportNoteSchema = createTextSchema(500);
export const reportReasonSchema = z.enum(reportReasonEnum.enumValues).meta({ id: 'ReportReason' });

export const createReportSchema = z
  .object({ questionId: slugSchema, reason: reportReasonSchema, note: reportNoteSchema.optional() })
  .meta({ id: 'CreateReportRequest' });
export type CreateReportRequest = z.infer<typeof createReportSchema>;

export const reportSchema = z
  .object({
    id: z.string(),
    questionId: z.string(),
    stem: localizedTextSchema,
    reason: reportReasonSchema,
    note: z.string(),
    status: z.enum(reportStatusEnum.enumValues).meta({ id: 'ReportStatus' }),
    editorNote: z.string().nullable(),
    createdAt: timestampOutputSchema,
    resolvedAt: timestampOutputSchema.nullable(),
  })
  .meta({ id: 'Report' });
export type Report = z.input<typeof reportSchema>;

export const reportPageSchema = z
  .object({ items: z.array(reportSchema), nextCursor: nextCursorSchema })
  .meta({ id: 'ReportPage' });
export type ReportPage = z.input<typeof reportPageSchema>;
