import { eq } from 'drizzle-orm';
import type { BilingualText } from '../common/localized-text.js';
import type { Executor } from '../database/database.js';
import { chapters, subjects, topics } from '../database/schema/content.js';

export interface CatalogTopic {
  topicId: string;
  topicTitle: BilingualText;
  chapterId: string;
  chapterTitle: BilingualText;
  subjectId: string;
  subjectTitle: BilingualText;
}

/** Returns every topic with its chapter and subject, in display order. */
export function listCatalogTopics(executor: Executor): Promise<CatalogTopic[]> {
  return executor
    .select({
      topicId: topics.id,
      topicTitle: topics.title,
      chapterId: chapters.id,
      chapterTitle: chapters.title,
      subjectId: subjects.id,
      subjectTitle: subjects.title,
    })
    .from(topics)
    .innerJoin(chapters, eq(chapters.id, topics.chapterId))
    .innerJoin(subjects, eq(subjects.id, chapters.subjectId))
    .orderBy(subjects.position, chapters.position, chapters.id, topics.id);
}
