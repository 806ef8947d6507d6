import { z } from 'zod';
import { slugSchema, timestampOutputSchema } from '../common/schemas.js';
import { importStateEnum } from '../database/schema/imports.js';
import { levelSchema, questionContentSchema } from '../questions/question-content.js';
import { importIssueSchema } from './import-issues.js';

const defaultsSchema = z.object({
  defaultChapterId: slugSchema.optional().describe('For new questions without a chapter.'),
  defaultLevel: levelSchema.optional().describe('For new questions without a level.'),
});

export const importOptionsSchema = defaultsSchema.prefault({}).meta({ id: 'ImportOptions' });
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export const catalogOptionsSchema = defaultsSchema
  .extend({
    subjectId: slugSchema.optional().describe('For unknown chapters that have no `subjectId`.'),
  })
  .prefault({})
  .meta({ id: 'ImportCatalogOptions' });
export type CatalogOptions = z.infer<typeof catalogOptionsSchema>;

const unknownChapterSchema = z
  .object({
    name: z.string(),
    subjectId: z.string().optional().describe("From the file's subject column."),
    rowCount: z.int(),
  })
  .meta({ id: 'UnknownChapter' });
export type UnknownChapter = z.infer<typeof unknownChapterSchema>;

const unknownTopicSchema = z
  .object({
    name: z.string(),
    chapterName: z.string(),
    chapterId: z.string().optional().describe('Absent when the chapter is unknown too.'),
    rowCount: z.int(),
  })
  .meta({ id: 'UnknownTopic' });
export type UnknownTopic = z.infer<typeof unknownTopicSchema>;

export const importReportSchema = z
  .object({
    rowCount: z.int(),
    createdCount: z.int(),
    updatedCount: z.int(),
    updatedPublishedCount: z.int().describe('Updates that users see at once.'),
    unchangedCount: z.int().describe('Includes skipped duplicates.'),
    errorCount: z.int().describe('Nothing is imported unless this is 0.'),
    warningCount: z.int(),
    errors: z.array(importIssueSchema).describe('At most 500.'),
    warnings: z.array(importIssueSchema).describe('At most 500.'),
    needsDefaultChapter: z.boolean(),
    needsDefaultLevel: z.boolean(),
    unknownChapters: z.array(unknownChapterSchema),
    unknownTopics: z.array(unknownTopicSchema),
    ignoredColumns: z.array(z.string()),
    preview: z.array(questionContentSchema).describe('The first questions, as they were read.'),
  })
  .meta({ id: 'ImportReport' });
export type ImportReport = z.infer<typeof importReportSchema>;

export const questionImportSchema = z
  .object({
    id: z.uuid(),
    state: z
      .enum(importStateEnum.enumValues)
      .describe('`rejected` (the report has errors) and `failed` wrote nothing; commit again.')
      .meta({ id: 'ImportState' }),
    processedRowCount: z.int(),
    rowCount: z.int().nullable().describe('Null until the commit has read the file.'),
    report: importReportSchema.optional().describe('Present when `completed` or `rejected`.'),
    expiresAt: timestampOutputSchema,
  })
  .meta({ id: 'QuestionImport' });
export type QuestionImport = z.input<typeof questionImportSchema>;
