import { z } from 'zod';
import { LANGUAGES, localizedTextSchema, type Language } from '../common/localized-text.js';

export const OPTION_LETTERS = ['A', 'B', 'C', 'D'] as const;
export const OPTION_COUNT = OPTION_LETTERS.length;

/** In ascending order of difficulty. */
export const LEVELS = ['easy', 'medium', 'hard', 'advanced'] as const;
export const levelSchema = z.enum(LEVELS).meta({ id: 'Level' });
export type Level = z.infer<typeof levelSchema>;

export const sourceLangSchema = z.enum([...LANGUAGES, 'both']).meta({ id: 'SourceLang' });
export type SourceLang = z.infer<typeof sourceLangSchema>;

export const optionIndexSchema = z
  .int()
  .min(0)
  .max(OPTION_COUNT - 1);

/** Material shown above a stem. Every question of a group holds the same stimulus. */
export const stimulusSchema = z
  .object({
    passage: localizedTextSchema.optional(),
    table: z
      .array(z.array(localizedTextSchema))
      .optional()
      .describe('Rows of cells; the first row is the header.'),
    figure: z
      .object({
        svg: z.string().describe('A complete SVG document with a viewBox, drawn in currentColor.'),
        description: localizedTextSchema.describe('Text for screen readers.'),
      })
      .optional(),
  })
  .meta({ id: 'Stimulus' });
export type Stimulus = z.infer<typeof stimulusSchema>;

/** The part of a question that is safe to send before an attempt is finished. */
export const questionPromptSchema = z.object({
  sourceLang: sourceLangSchema,
  stimulus: stimulusSchema.optional(),
  stem: localizedTextSchema,
  options: z.array(localizedTextSchema).length(OPTION_COUNT),
});
export type QuestionPrompt = z.infer<typeof questionPromptSchema>;

/** Everything that a question version fixes. */
export const questionContentSchema = questionPromptSchema.extend({
  correctIndex: optionIndexSchema,
  solution: localizedTextSchema,
});
export type QuestionContent = z.infer<typeof questionContentSchema>;

export function getLanguages(sourceLang: SourceLang): readonly Language[] {
  return sourceLang === 'both' ? LANGUAGES : [sourceLang];
}
