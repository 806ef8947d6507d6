import { z } from 'zod';
import { questionFilterSchema } from '../editor/questions/editor-questions.schemas.js';

const spreadsheetFormatSchema = z.enum(['csv', 'xlsx']).meta({ id: 'SpreadsheetFormat' });
export type SpreadsheetFormat = z.infer<typeof spreadsheetFormatSchema>;

export const templateQuerySchema = z.object({ format: spreadsheetFormatSchema });
export type TemplateQuery = z.infer<typeof templateQuerySchema>;

export const exportQuerySchema = z.object({
  ...questionFilterSchema.shape,
  ...templateQuerySchema.shape,
});
export type ExportQuery = z.infer<typeof exportQuerySchema>;
