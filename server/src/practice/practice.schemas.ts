import { z } from 'zod';
import { bilingualTextSchema } from '../common/localized-text.js';
import { levelSchema } from '../questions/question-content.js';

const levelProgressSchema = z
  .object({
    level: levelSchema,
    answered: z.int(),
    correct: z.int(),
    accuracy: z.number(),
    unlocked: z.boolean(),
    passed: z.boolean().describe('The level has met the unlock rule.'),
  })
  .meta({ id: 'LevelProgress' });
export type LevelProgress = z.infer<typeof levelProgressSchema>;

const nextUnlockSchema = z
  .object({
    level: levelSchema,
    fromLevel: levelSchema.describe('The level whose answers unlock `level`.'),
    requiredAnswerCount: z.int(),
    requiredAccuracy: z.int(),
    missingAnswerCount: z.int(),
    missingCorrectCount: z.int().describe('Correct answers in a row that reach requiredAccuracy.'),
    progress: z.number().describe('From 0 to 1.'),
  })
  .meta({ id: 'NextUnlock' });
export type NextUnlock = z.infer<typeof nextUnlockSchema>;

const practiceChapterSchema = z
  .object({
    id: z.string(),
    title: bilingualTextSchema,
    topicTitles: z.array(bilingualTextSchema),
    levels: z.array(levelProgressSchema),
    nextUnlock: nextUnlockSchema.nullable(),
  })
  .meta({ id: 'PracticeChapter' });
export type PracticeChapter = z.infer<typeof practiceChapterSchema>;

const practiceSubjectSchema = z
  .object({
    id: z.string(),
    title: bilingualTextSchema,
    isInTargetExams: z.boolean(),
    chapters: z.array(practiceChapterSchema),
  })
  .meta({ id: 'PracticeSubject' });

export const practiceCatalogSchema = z
  .object({ subjects: z.array(practiceSubjectSchema).describe('Target-exam subjects come first.') })
  .meta({ id: 'PracticeCatalog' });
export type PracticeCatalog = z.infer<typeof practiceCatalogSchema>;
