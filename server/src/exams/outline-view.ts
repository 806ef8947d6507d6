import { sumBy } from 'es-toolkit';
import Fraction from 'fraction.js';
import { z } from 'zod';
import { bilingualTextSchema } from '../common/localized-text.js';
import { formatMarks, roundMarks } from './marks.js';
import type { OutlineSection, TestOutline } from './test-outline.js';

export const sectionSchema = z
  .object({
    id: z.string(),
    title: bilingualTextSchema,
    shortTitle: bilingualTextSchema,
    questionCount: z.int(),
    marksCorrect: z.number(),
    marksWrong: z.number().describe('Subtracted for a wrong answer; never negative.'),
    marksCorrectText: z.string().describe('The exact value: 2, 0.5 or 6/7.'),
    marksWrongText: z.string(),
    maxScore: z.number(),
    timingGroupIndex: z.int(),
  })
  .meta({ id: 'Section' });

export const testTotalsSchema = z.object({
  questionCount: z.int(),
  maxScore: z.number(),
  durationMin: z.int().nullable().describe('Null for a test without a fixed duration.'),
});

export const outlineViewSchema = testTotalsSchema.extend({
  timingGroups: z.array(z.object({ durationMin: z.int() }).meta({ id: 'TimingGroup' })),
  sections: z.array(sectionSchema),
});
export type OutlineView = z.infer<typeof outlineViewSchema>;

export function createOutlineView({ timingGroups, sections }: TestOutline): OutlineView {
  return {
    questionCount: sumBy(sections, (section) => section.questionCount),
    maxScore: computeMaxScore(sections),
    durationMin: sumBy(timingGroups, (group) => group.durationMin) || null,
    timingGroups,
    sections: sections.map((section) => ({
      ...section,
      marksCorrect: roundMarks(section.marksCorrect),
      marksWrong: roundMarks(section.marksWrong),
      marksCorrectText: formatMarks(section.marksCorrect),
      marksWrongText: formatMarks(section.marksWrong),
      maxScore: computeMaxScore([section]),
    })),
  };
}

function computeMaxScore(sections: OutlineSection[]): number {
  return roundMarks(
    sections.reduce(
      (total, section) => total.add(new Fraction(section.marksCorrect).mul(section.questionCount)),
      new Fraction(0),
    ),
  );
}
