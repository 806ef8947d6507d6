import { Injectable } from '@nestjs/common';
import { groupBy, partition } from 'es-toolkit';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { matchesSource } from '../exams/exam-pattern.js';
import { listTargetSources } from '../exams/exams.repository.js';
import { getAccount } from '../profile/users.repository.js';
import { listCatalogTopics, type CatalogTopic } from '../questions/catalog.repository.js';
import { createLevelProgress, findNextUnlock, type LevelTotals } from './level-progress.js';
import { listLevelTotals } from './level-progress.repository.js';
import { listPractisableTopicIds } from './practice.repository.js';
import type { PracticeCatalog, PracticeChapter } from './practice.schemas.js';

@Injectable()
export class PracticeService {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async getCatalog(userId: string): Promise<PracticeCatalog> {
    const { targetExamIds } = await getAccount(this.database, userId);
    const [sources, allTopics, practisableIds, totals] = await Promise.all([
      listTargetSources(this.database, targetExamIds),
      listCatalogTopics(this.database),
      listPractisableTopicIds(this.database),
      listLevelTotals(this.database, userId),
    ]);
    const topics = allTopics.filter((topic) => practisableIds.includes(topic.topicId));
    const subjects = Object.values(groupBy(topics, (topic) => topic.subjectId)).map((rows) => ({
      id: rows[0].subjectId,
      title: rows[0].subjectTitle,
      isInTargetExams: rows.some((topic) => sources.some((source) => matchesSource(source, topic))),
      chapters: Object.values(groupBy(rows, (topic) => topic.chapterId)).map((chapterTopics) =>
        createChapter(chapterTopics, totals),
      ),
    }));
    return { subjects: partition(subjects, (subject) => subject.isInTargetExams).flat() };
  }
}

function createChapter(chapterTopics: CatalogTopic[], totals: LevelTotals[]): PracticeChapter {
  const [{ chapterId, chapterTitle }] = chapterTopics;
  const levels = createLevelProgress(totals.filter((row) => row.chapterId === chapterId));
  return {
    id: chapterId,
    title: chapterTitle,
    topicTitles: chapterTopics.map((topic) => topic.topicTitle),
    levels,
    nextUnlock: findNextUnlock(levels),
  };
}
