import { groupBy, memoize } from 'es-toolkit';
import type { BilingualText } from '../../common/localized-text.js';
import type { topics } from '../../database/schema/content.js';
import type { IssueLog } from '../import-issues.js';
import { normalizeName } from '../parser/columns.js';
import type { SourceRow } from '../parser/source-row.js';
import type { UnknownChapter, UnknownTopic } from '../question-import.schemas.js';
import type { Catalog } from './import-bank.repository.js';

type Chapter = Catalog['chapters'][number];
type Topic = Catalog['topics'][number];

/** Finds the topic of each row by the names in its cells, and collects the names that are unknown. */
export class TopicResolver {
  readonly unknownChapters = new Map<string, UnknownChapter>();
  readonly unknownTopics = new Map<string, UnknownTopic>();
  /** Topics named after their chapter, for rows without a topic. The import creates them. */
  readonly generalTopics = new Map<string, typeof topics.$inferInsert>();
  needsDefaultChapter = false;

  private readonly topicsById: Map<string, Topic>;
  private readonly topicsByChapterId: Partial<Record<string, Topic[]>>;
  private readonly normalizeName = memoize(normalizeName);
  private readonly findChapters = memoize((name: string): Chapter[] =>
    this.catalog.chapters.filter((chapter) => this.hasName(chapter, name)),
  );

  constructor(
    private readonly catalog: Catalog,
    private readonly defaultChapterId: string | undefined,
    private readonly log: IssueLog,
  ) {
    this.topicsById = new Map(catalog.topics.map((topic) => [topic.id, topic]));
    this.topicsByChapterId = groupBy(catalog.topics, (topic) => topic.chapterId);
  }

  /** Returns undefined after logging an error. An empty cell keeps the value of `storedTopicId`. */
  resolveTopicId(source: SourceRow, storedTopicId: string | undefined): string | undefined {
    const storedTopic = this.topicsById.get(storedTopicId ?? '');
    const chapter = this.resolveChapter(source, storedTopic?.chapterId);
    if (!chapter) return undefined;

    const name = source.cells.topic;
    if (storedTopic?.chapterId === chapter.id && (!name || this.hasName(storedTopic, name))) {
      return storedTopic.id;
    }
    const topic = this.topicsByChapterId[chapter.id]?.find((candidate) =>
      this.hasName(candidate, name ?? chapter.title.en),
    );
    if (topic) return topic.id;
    if (name) {
      const key = this.countUnknownTopic(
        name,
        source.cells.chapter ?? chapter.title.en,
        chapter.id,
      );
      this.log.errors.addOnce(source.createIssue('unknown_topic', 'topic'), key);
      return undefined;
    }
    const id = `${chapter.id}-general`;
    this.generalTopics.set(id, { id, chapterId: chapter.id, title: chapter.title });
    return id;
  }

  private resolveChapter(
    source: SourceRow,
    storedChapterId: string | undefined,
  ): Chapter | undefined {
    const { chapter: name, subject: subjectName, topic: topicName } = source.cells;
    if (!name) return this.resolveUnnamedChapter(source, storedChapterId ?? this.defaultChapterId);

    const subjectId = this.catalog.subjects.find((subject) =>
      this.hasName(subject, subjectName ?? ''),
    )?.id;
    const matches = this.findChapters(name);
    if (matches.length === 1) return matches[0];
    if (matches.length > 1) {
      const chapter =
        matches.find((match) => match.subjectId === subjectId) ??
        matches.find(({ id }) => id === storedChapterId);
      if (!chapter)
        this.log.errors.addOnce(source.createIssue('ambiguous_chapter', 'chapter'), name);
      return chapter;
    }

    const key = this.normalizeName(name);
    const unknownChapter = this.unknownChapters.get(key) ?? { name, subjectId, rowCount: 0 };
    unknownChapter.rowCount++;
    this.unknownChapters.set(key, unknownChapter);
    this.log.errors.addOnce(source.createIssue('unknown_chapter', 'chapter'), key);
    if (topicName) this.countUnknownTopic(topicName, name, undefined);
    return undefined;
  }

  private resolveUnnamedChapter(
    source: SourceRow,
    chapterId: string | undefined,
  ): Chapter | undefined {
    const chapter = this.catalog.chapters.find(({ id }) => id === chapterId);
    if (chapter) return chapter;
    this.needsDefaultChapter = true;
    if (chapterId) this.log.errors.addOnce({ code: 'unknown_chapter', value: chapterId });
    else if (source.header.hasColumn('chapter')) source.addError('missing_chapter', 'chapter');
    else this.log.errors.addOnce({ code: 'missing_chapter' });
    return undefined;
  }

  /** Returns the key of the unknown topic. */
  private countUnknownTopic(
    name: string,
    chapterName: string,
    chapterId: string | undefined,
  ): string {
    const key = `${chapterId ?? this.normalizeName(chapterName)}/${this.normalizeName(name)}`;
    const unknownTopic = this.unknownTopics.get(key) ?? {
      name,
      chapterName,
      chapterId,
      rowCount: 0,
    };
    unknownTopic.rowCount++;
    this.unknownTopics.set(key, unknownTopic);
    return key;
  }

  private hasName({ id, title }: { id: string; title: BilingualText }, name: string): boolean {
    const normalized = this.normalizeName(name);
    return [id, title.en, title.hi].some((text) => this.normalizeName(text) === normalized);
  }
}
