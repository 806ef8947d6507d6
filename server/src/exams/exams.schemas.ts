import { z } from 'zod';
import { bilingualTextSchema } from '../common/localized-text.js';
import type { Exam } from '../database/schema/content.js';

export const examSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    shortName: z.string(),
    conductingBody: bilingualTextSchema,
    officialSourceLabel: z.string(),
    officialUrl: z.string(),
    patternYear: z.int(),
  })
  .meta({ id: 'Exam' });
export type ExamView = z.infer<typeof examSchema>;

export const examListSchema = z.object({ items: z.array(examSchema) }).meta({ id: 'ExamList' });
export type ExamList = z.infer<typeof examListSchema>;

export function createExamView(exam: Exam): ExamView {
  return {
    ...exam,
    officialSourceLabel: new URL(exam.officialUrl).hostname.replace(/^www\./, ''),
    patternYear: exam.pattern.year,
  };
}
