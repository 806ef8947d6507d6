import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { keyBy, sumBy, uniqBy } from 'es-toolkit';
import { Clock } from '../common/clock.js';
import { computePercent } from '../common/percent.js';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { attempts } from '../database/schema/attempts.js';
import { listCatalogTopics, type CatalogTopic } from '../questions/catalog.repository.js';
import { createResultSummary } from '../results/result-figures.js';
import { listScoredAttempts } from '../results/results.repository.js';
import { recordAnswerHistory } from '../scoring/answer-history.repository.js';
import type { Analysis, SubjectAnalysis } from './analysis.schemas.js';
import {
  listTopicTotals,
  MIN_WEAK_TOPIC_ANSWER_COUNT,
  rankWeakTopics,
  type TopicTotals,
} from './topic-totals.repository.js';

const REQUIRED_ANSWER_COUNT = 20;
const WEAK_TOPIC_COUNT = 5;
const TREND_LENGTH = 10;

@Injectable()
export class AnalysisService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async getAnalysis(userId: string): Promise<Analysis> {
    await recordAnswerHistory(this.database, userId, this.clock.now());
    const [totals, catalog, mockAttempts] = await Promise.all([
      listTopicTotals(this.database, userId),
      listCatalogTopics(this.database),
      listScoredAttempts(this.database, userId, { limit: TREND_LENGTH }, eq(attempts.kind, 'mock')),
    ]);
    const topicsById = keyBy(catalog, (topic) => topic.topicId);
    return {
      answeredCount: sumBy(totals, (topic) => topic.answeredCount),
      requiredAnswerCount: REQUIRED_ANSWER_COUNT,
      weakTopicAnswerCount: MIN_WEAK_TOPIC_ANSWER_COUNT,
      subjects: uniqBy(catalog, (topic) => topic.subjectId)
        .map((subject) =>
          createSubjectAnalysis(
            subject,
            totals.filter(({ topicId }) => topicsById[topicId].subjectId === subject.subjectId),
          ),
        )
        .filter((subject) => subject.answeredCount > 0),
      weakTopics: rankWeakTopics(totals)
        .slice(0, WEAK_TOPIC_COUNT)
        .map(({ topicId, answeredCount, correctCount }) => ({
          id: topicId,
          chapterId: topicsById[topicId].chapterId,
          title: topicsById[topicId].topicTitle,
          answeredCount,
          accuracy: computePercent(correctCount, answeredCount),
        })),
      trend: mockAttempts
        .slice(0, TREND_LENGTH)
        .reverse()
        .map((attempt) => ({
          ...createResultSummary(attempt),
          attemptId: attempt.id,
          percent: computePercent(attempt.scoreUnits ?? 0, attempt.snapshot.maxScoreUnits),
        })),
    };
  }
}

function createSubjectAnalysis(subject: CatalogTopic, totals: TopicTotals[]): SubjectAnalysis {
  const answeredCount = sumBy(totals, (topic) => topic.answeredCount);
  const correctCount = sumBy(totals, (topic) => topic.correctCount);
  return {
    id: subject.subjectId,
    title: subject.subjectTitle,
    answeredCount,
    accuracy: computePercent(correctCount, answeredCount),
    averageTimeMs: Math.round(sumBy(totals, (topic) => topic.timeSpentMs) / answeredCount),
  };
}
