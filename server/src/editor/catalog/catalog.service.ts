import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { LANGUAGES } from '../../common/localized-text.js';
import type { Database } from '../../database/database.js';
import { InjectDatabase } from '../../database/database.module.js';
import { chapters, subjects, topics } from '../../database/schema/content.js';
import { ApiError, requireFound } from '../../http/api-error.js';
import { EditRunner } from '../edit-runner.js';
import type {
  Catalog,
  CatalogEntry,
  CreateChapterRequest,
  CreateTopicRequest,
  RenameRequest,
} from './catalog.schemas.js';

@Injectable()
export class CatalogService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly editRunner: EditRunner,
  ) {}

  async getCatalog(): Promise<Catalog> {
    const [subjectRows, chapterRows, topicRows] = await Promise.all([
      this.database.select().from(subjects).orderBy(subjects.position),
      this.database.select().from(chapters).orderBy(chapters.position),
      this.database.select().from(topics).orderBy(topics.id),
    ]);
    const chapterViews = chapterRows.map((chapter) => {
      const children = topicRows.filter((topic) => topic.chapterId === chapter.id);
      return { ...chapter, topics: children, questionCount: sumQuestionCounts(children) };
    });
    return {
      subjects: subjectRows.map((subject) => {
        const children = chapterViews.filter((chapter) => chapter.subjectId === subject.id);
        return { ...subject, chapters: children, questionCount: sumQuestionCounts(children) };
      }),
    };
  }

  createChapter(editorId: string, request: CreateChapterRequest): Promise<CatalogEntry> {
    return this.editRunner.run(editorId, async ({ transaction, audit }) => {
      const { subjectId } = request;
      const [subject] = await transaction.select().from(subjects).where(eq(subjects.id, subjectId));
      requireFound(subject, 'subject', subjectId);
      const existing = await transaction.select().from(chapters);
      const position = Math.max(-1, ...existing.map((row) => row.position)) + 1;
      const chapter = { ...request, ...audit, id: `chapter-${randomUUID()}`, position };
      requireUniqueTitle(chapter, existing);
      await transaction.insert(chapters).values(chapter);
      return chapter;
    });
  }

  renameChapter(editorId: string, id: string, { title }: RenameRequest): Promise<CatalogEntry> {
    return this.editRunner.run(editorId, async ({ transaction, audit }) => {
      const [chapter] = await transaction
        .update(chapters)
        .set({ title, ...audit })
        .where(eq(chapters.id, id))
        .returning();
      requireFound(chapter, 'chapter', id);
      requireUniqueTitle(chapter, await transaction.select().from(chapters));
      return chapter;
    });
  }

  createTopic(editorId: string, request: CreateTopicRequest): Promise<CatalogEntry> {
    return this.editRunner.run(editorId, async ({ transaction, audit }) => {
      const { chapterId } = request;
      const [chapter] = await transaction.select().from(chapters).where(eq(chapters.id, chapterId));
      requireFound(chapter, 'chapter', chapterId);
      const topic = { ...request, ...audit, id: `topic-${randomUUID()}` };
      requireUniqueTitle(
        topic,
        await transaction.select().from(topics).where(eq(topics.chapterId, chapterId)),
      );
      await transaction.insert(topics).values(topic);
      return topic;
    });
  }

  renameTopic(editorId: string, id: string, { title }: RenameRequest): Promise<CatalogEntry> {
    return this.editRunner.run(editorId, async ({ transaction, audit }) => {
      const [topic] = await transaction
        .update(topics)
        .set({ title, ...audit })
        .where(eq(topics.id, id))
        .returning();
      const { chapterId } = requireFound(topic, 'topic', id);
      requireUniqueTitle(
        topic,
        await transaction.select().from(topics).where(eq(topics.chapterId, chapterId)),
      );
      return topic;
    });
  }
}

function sumQuestionCounts(entries: { questionCount: number }[]): number {
  return sumBy(entries, (entry) => entry.questionCount);
}

/** A spreadsheet names a chapter or topic by its title, so a title must select one row. */
function requireUniqueTitle({ id, title }: CatalogEntry, entries: CatalogEntry[]): void {
  const details = LANGUAGES.filter((language) =>
    entries.some(
      (other) =>
        other.id !== id && other.title[language].toLowerCase() === title[language].toLowerCase(),
    ),
  ).map((language) => ({ path: `title.${language}`, code: 'duplicate_title' }));
  if (details.length > 0) {
    throw new ApiError('duplicate_title', `title ${JSON.stringify(title)} is in use`, { details });
  }
}
