import { z } from 'zod';
import { bilingualTextSchema } from '../common/localized-text.js';
import type { ExamPattern } from '../exams/exam-pattern.js';
import { createOutlineView, outlineViewSchema } from '../exams/outline-view.js';
import type { TestVariant } from '../exams/test-outline.js';

const choiceOptionSchema = z.object({ id: z.string(), title: bilingualTextSchema });

/** What Test Intro and the live lobby show before an attempt starts. */
export const testFormatSchema = z
  .object({
    patternYear: z.int(),
    notes: z.array(bilingualTextSchema),
    choices: z.array(
      choiceOptionSchema
        .extend({ options: z.array(choiceOptionSchema) })
        .meta({ id: 'SectionChoice' }),
    ),
    variants: z
      .array(
        outlineViewSchema
          .extend({ sectionChoices: z.record(z.string(), z.string()) })
          .meta({ id: 'TestVariant' }),
      )
      .describe('One for each combination of choices; the first is the default.'),
  })
  .meta({ id: 'TestFormat' });
export type TestFormat = z.infer<typeof testFormatSchema>;

export function createTestFormat(pattern: ExamPattern, variants: TestVariant[]): TestFormat {
  return {
    patternYear: pattern.year,
    notes: pattern.notes,
    choices: pattern.choices,
    variants: variants.map(({ sectionChoices, outline }) => ({
      ...createOutlineView(outline),
      sectionChoices,
    })),
  };
}
