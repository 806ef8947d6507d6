import { z } from 'zod';
import { bilingualTextSchema } from '../../common/localized-text.js';
import { slugSchema } from '../../common/schemas.js';
import { titleInputSchema } from '../editor.schemas.js';

export const catalogEntrySchema = z
  .object({ id: z.string(), title: bilingualTextSchema })
  .meta({ id: 'CatalogEntry' });
export type CatalogEntry = z.infer<typeof catalogEntrySchema>;

const topicSchema = catalogEntrySchema
  .extend({ questionCount: z.int() })
  .meta({ id: 'CatalogTopic' });
const chapterSchema = topicSchema
  .extend({ topics: z.array(topicSchema) })
  .meta({ id: 'CatalogChapter' });
const subjectSchema = topicSchema
  .extend({ chapters: z.array(chapterSchema) })
  .meta({ id: 'CatalogSubject' });

export const catalogSchema = z.object({ subjects: z.array(subjectSchema) }).meta({ id: 'Catalog' });
export type Catalog = z.infer<typeof catalogSchema>;

export const renameSchema = z.object({ title: titleInputSchema }).meta({ id: 'RenameRequest' });
export type RenameRequest = z.infer<typeof renameSchema>;

export const createChapterSchema = renameSchema
  .extend({ subjectId: slugSchema })
  .meta({ id: 'CreateChapterRequest' });
export type CreateChapterRequest = z.infer<typeof createChapterSchema>;

export const createTopicSchema = renameSchema
  .extend({ chapterId: slugSchema })
  .meta({ id: 'CreateTopicRequest' });
export type CreateTopicRequest = z.infer<typeof createTopicSchema>;
