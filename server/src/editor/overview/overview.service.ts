import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { InjectDatabase } from '../../database/database.module.js';
import { questions } from '../../database/schema/content.js';
import { listEditorMocks } from '../mocks/editor-mocks.repository.js';
import { isFlagged } from '../mocks/mock-fit.js';
import { countReportedQuestions } from '../reports/report-queue.repository.js';
import type { Overview } from './overview.schemas.js';

@Injectable()
export class OverviewService {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async getOverview(): Promise<Overview> {
    const mocks = await listEditorMocks(this.database);
    return {
      publishedQuestionCount: await this.database.$count(
        questions,
        eq(questions.status, 'published'),
      ),
      draftQuestionCount: await this.database.$count(questions, eq(questions.status, 'draft')),
      reportedQuestionCount: await countReportedQuestions(this.database),
      mockCount: mocks.length,
      misfitMockCount: mocks.filter(isFlagged).length,
      scheduledLiveExamCount: mocks.filter((mock) => mock.liveExamId !== null).length,
    };
  }
}
