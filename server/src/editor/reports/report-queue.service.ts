import { Injectable } from '@nestjs/common';
import { sum, sumBy } from 'es-toolkit';
import { computePercent } from '../../common/percent.js';
import type { Database } from '../../database/database.js';
import { InjectDatabase } from '../../database/database.module.js';
import { reports } from '../../database/schema/reports.js';
import { ApiError } from '../../http/api-error.js';
import { mapOptionIndex } from '../../questions/option-mapping.js';
import type { QuestionPrompt } from '../../questions/question-content.js';
import { listReports } from '../../reports/reports.repository.js';
import { EditRunner } from '../edit-runner.js';
import { changeQuestionStatus } from '../questions/change-question-status.js';
import { getEditorQuestion } from '../questions/question-search.repository.js';
import { updateQuestion } from '../questions/save-question-form.js';
import {
  countReportedQuestions,
  listChoiceCounts,
  listReportQueue,
  matchOpenReports,
  type ChoiceCount,
} from './report-queue.repository.js';
import type {
  AnswerSplit,
  ReportedQuestion,
  ReportQueue,
  ReportResolution,
  ResolveReportsRequest,
} from './report-queue.schemas.js';

const MAX_LISTED_REPORT_COUNT = 100;

@Injectable()
export class ReportQueueService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly editRunner: EditRunner,
  ) {}

  async getQueue(): Promise<ReportQueue> {
    return {
      items: await listReportQueue(this.database),
      questionCount: await countReportedQuestions(this.database),
    };
  }

  async getReportedQuestion(questionId: string): Promise<ReportedQuestion> {
    const question = await getEditorQuestion(this.database, questionId);
    const isOpenReport = matchOpenReports(questionId);
    return {
      question,
      reportCount: await this.database.$count(reports, isOpenReport),
      reports: await listReports(this.database, isOpenReport, { limit: MAX_LISTED_REPORT_COUNT }),
      answerSplit: createAnswerSplit(await listChoiceCounts(this.database, questionId), question),
    };
  }

  resolveReports(
    editorId: string,
    questionId: string,
    request: ResolveReportsRequest,
  ): Promise<ReportResolution> {
    return this.editRunner.run(editorId, async (context) => {
      const { action, editorNote, question } = request;
      const resolved = await context.transaction
        .update(reports)
        .set({
          status: action === 'reject' ? 'rejected' : 'accepted',
          editorNote: editorNote || null,
          resolvedBy: editorId,
          resolvedAt: context.now,
        })
        .where(matchOpenReports(questionId));
      const resolvedCount = resolved.rowCount ?? 0;
      if (resolvedCount === 0) {
        throw new ApiError('edit_conflict', `Question ${questionId} has no open report`);
      }
      if (question) await updateQuestion(context, questionId, question);
      if (action !== 'withdraw') return { resolvedCount, replacedCount: 0, shortMocks: [] };
      return { ...(await changeQuestionStatus(context, [questionId], 'withdrawn')), resolvedCount };
    });
  }
}

function createAnswerSplit(choiceCounts: ChoiceCount[], current: QuestionPrompt): AnswerSplit {
  const answerCounts = current.options.map((_option, index) =>
    sumBy(choiceCounts, ({ content, chosenIndex, attemptCount }) =>
      chosenIndex !== null && mapOptionIndex(content, current, chosenIndex) === index
        ? attemptCount
        : 0,
    ),
  );
  const answeredCount = sum(answerCounts);
  return {
    answeredCount,
    skippedCount: sumBy(choiceCounts, (row) => row.attemptCount) - answeredCount,
    options: answerCounts.map((answerCount) => ({
      answerCount,
      percent: computePercent(answerCount, answeredCount),
    })),
  };
}
