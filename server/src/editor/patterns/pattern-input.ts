import { sum, sumBy, uniqBy } from 'es-toolkit';
import Fraction from 'fraction.js';
import { z } from 'zod';
import { createTextSchema, slugSchema } from '../../common/schemas.js';
import { matchesSource, type ExamPattern } from '../../exams/exam-pattern.js';
import { computeMarksScale, MARKS_PATTERN } from '../../exams/marks.js';
import type { CatalogTopic } from '../../questions/catalog.repository.js';
import { titleInputSchema } from '../editor.schemas.js';

/** A batch of answers holds this many, and scores in units must fit a 32-bit integer. */
const MAX_QUESTION_COUNT = 500;
const MAX_MARKS_SCALE = 10_000;

const marksSchema = z.string().trim().regex(MARKS_PATTERN).describe('2, 0.25 or 1/3.');
const weightSchema = z.number().min(0).max(100);
const noteTextSchema = createTextSchema(1000).min(1);

const sourceSchema = z
  .object({
    chapterIds: z.array(slugSchema).min(1).max(100),
    topicIds: z.array(slugSchema).min(1).max(100).optional(),
    questionCount: z.int().min(0).max(MAX_QUESTION_COUNT),
  })
  .meta({ id: 'QuestionSource' });

const sectionSchema = z
  .object({
    id: slugSchema,
    title: titleInputSchema,
    shortTitle: titleInputSchema,
    questionCount: z.int().min(1).max(MAX_QUESTION_COUNT),
    marksCorrect: marksSchema,
    marksWrong: marksSchema,
    timingGroupIndex: z.int().min(0),
    sources: z.array(sourceSchema).min(1).max(100),
    isOrderedBySource: z.boolean().optional(),
  })
  .meta({ id: 'PatternSection' });

const choiceOptionSchema = z.object({
  id: slugSchema,
  title: titleInputSchema,
  sections: z
    .array(z.object({ sectionId: slugSchema, title: titleInputSchema }))
    .min(1)
    .max(10),
});

const choiceSchema = z
  .object({
    id: slugSchema,
    title: titleInputSchema,
    options: z.array(choiceOptionSchema).min(1).max(6),
  })
  .meta({ id: 'PatternChoice' });

export const patternSchema = z
  .object({
    year: z.int().min(2000).max(2100),
    notes: z.array(z.object({ hi: noteTextSchema, en: noteTextSchema })).max(10),
    timingGroups: z
      .array(z.object({ durationMin: z.int().min(1).max(360) }))
      .min(1)
      .max(10),
    sections: z.array(sectionSchema).min(1).max(30),
    choices: z.array(choiceSchema).max(2),
    levelWeights: z.object({
      easy: weightSchema,
      medium: weightSchema,
      hard: weightSchema,
      advanced: weightSchema,
    }),
  })
  .meta({ id: 'ExamPattern' });

export const patternDefectSchema = z
  .object({
    path: z.string().describe('A dotted path into the pattern.'),
    code: z.enum([
      'duplicate_id',
      'empty_source',
      'empty_timing_group',
      'marks_too_fine',
      'no_level_weight',
      'timing_group_order',
      'too_many_questions',
      'unknown_section',
      'unknown_timing_group',
      'zero_marks',
    ]),
  })
  .meta({ id: 'PatternDefect' });
export type PatternDefect = z.infer<typeof patternDefectSchema>;

type TopicReference = Pick<CatalogTopic, 'chapterId' | 'topicId'>;
type Check = [hasDefect: boolean, path: string, code: PatternDefect['code']];

/** Returns the violated rules that span several fields, which `patternSchema` does not check. */
export function findPatternDefects(
  pattern: ExamPattern,
  catalog: TopicReference[],
): PatternDefect[] {
  const { sections, timingGroups, levelWeights } = pattern;
  const marksScale = computeMarksScale(
    sections.flatMap((section) => [section.marksCorrect, section.marksWrong]),
  );
  const checks: Check[] = [
    ...checkSections(pattern, catalog),
    ...checkChoices(pattern),
    ...timingGroups.map((_group, index): Check => [
      sections.every((section) => section.timingGroupIndex !== index),
      `timingGroups.${index}`,
      'empty_timing_group',
    ]),
    [
      sumBy(sections, (section) => section.questionCount) > MAX_QUESTION_COUNT,
      'sections',
      'too_many_questions',
    ],
    [marksScale > MAX_MARKS_SCALE, 'sections', 'marks_too_fine'],
    [sum(Object.values(levelWeights)) === 0, 'levelWeights', 'no_level_weight'],
  ];
  return checks.filter(([hasDefect]) => hasDefect).map(([, path, code]) => ({ path, code }));
}

function checkSections(
  { sections, timingGroups }: ExamPattern,
  catalog: TopicReference[],
): Check[] {
  return sections.flatMap((section, index): Check[] => {
    const path = `sections.${index}`;
    const { timingGroupIndex } = section;
    const previousGroupIndex = index === 0 ? 0 : sections[index - 1].timingGroupIndex;
    return [
      [isDuplicateId(sections, index), `${path}.id`, 'duplicate_id'],
      [new Fraction(section.marksCorrect).equals(0), `${path}.marksCorrect`, 'zero_marks'],
      [timingGroupIndex >= timingGroups.length, `${path}.timingGroupIndex`, 'unknown_timing_group'],
      [timingGroupIndex < previousGroupIndex, `${path}.timingGroupIndex`, 'timing_group_order'],
      ...section.sources.map((source, sourceIndex): Check => [
        !catalog.some((topic) => matchesSource(source, topic)),
        `${path}.sources.${sourceIndex}`,
        'empty_source',
      ]),
    ];
  });
}

function checkChoices({ choices, sections }: ExamPattern): Check[] {
  return choices.flatMap(({ options }, index): Check[] => {
    const path = `choices.${index}`;
    const sectionIds = options.flatMap((option) => option.sections.map((item) => item.sectionId));
    const named = sections.filter((section) => sectionIds.includes(section.id));
    const hasRepeatedSection = options.some(
      (option) => uniqBy(option.sections, (item) => item.sectionId).length < option.sections.length,
    );
    return [
      [
        isDuplicateId(choices, index) ||
          uniqBy(options, ({ id }) => id).length < options.length ||
          hasRepeatedSection,
        path,
        'duplicate_id',
      ],
      [named.length < new Set(sectionIds).size, path, 'unknown_section'],
      [uniqBy(named, (section) => section.timingGroupIndex).length > 1, path, 'timing_group_order'],
    ];
  });
}

function isDuplicateId(items: { id: string }[], index: number): boolean {
  return items.findIndex(({ id }) => id === items[index].id) < index;
}
