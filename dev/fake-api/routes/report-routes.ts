import type {
  CreateReportRequest,
  Report,
  ReportedQuestion,
  ReportPage,
  ReportQueue,
  ReportResolution,
  ResolveReportsRequest,
} from '@/src/lib/api/generated-endpoints';
import { FakeApiError, type FakeState, type RouteContext, type Routes } from '../fake-api-types';
import { changeFakeQuestion, getFakeQuestion } from './editor-question-routes';

const ANSWER_SPLIT = {
  answeredCount: 20,
  skippedCount: 4,
  options: [3, 14, 2, 1].map((answerCount) => ({ answerCount, percent: answerCount * 5 })),
};

function listOpenReports(state: FakeState, questionId?: string): Report[] {
  return state.reports.filter(
    (report) => report.status === 'open' && (!questionId || report.questionId === questionId),
  );
}

/** The reports have no owner, so a question has at most one open report. */
export function createFakeReport(state: FakeState, request: CreateReportRequest): Report {
  if (listOpenReports(state, request.questionId).length > 0) {
    throw new FakeApiError(409, 'already_reported');
  }
  const report: Report = {
    note: '',
    ...request,
    id: `report-${state.reports.length}`,
    stem: getFakeQuestion(state, request.questionId).stem,
    status: 'open',
    editorNote: null,
    createdAt: '2027-01-05T10:00:00.000Z',
    resolvedAt: null,
  };
  state.reports.unshift(report);
  return report;
}

export const reportRoutes: Routes = {
  'POST /reports': ({ state, body }: RouteContext<CreateReportRequest>): Report =>
    createFakeReport(state, body),
  'GET /reports': ({ state }): ReportPage => ({ items: state.reports, nextCursor: null }),
  'GET /editor/reports': ({ state }): ReportQueue => {
    const items = listOpenReports(state).map(({ questionId, stem, reason, createdAt }) => ({
      questionId,
      stem,
      reportCount: 1,
      topReason: reason,
      firstReportedAt: createdAt,
    }));
    return { items, questionCount: items.length };
  },
  'GET /editor/reports/:id': ({ state, id }): ReportedQuestion => {
    const reports = listOpenReports(state, id);
    return {
      question: getFakeQuestion(state, id),
      reports,
      reportCount: reports.length,
      answerSplit: ANSWER_SPLIT,
    };
  },
  'POST /editor/reports/:id/resolve': ({
    state,
    id,
    body,
  }: RouteContext<ResolveReportsRequest>): ReportResolution => {
    const reports = listOpenReports(state, id);
    if (reports.length === 0) throw new FakeApiError(409, 'edit_conflict');
    if (body.action !== 'reject')
      changeFakeQuestion(state, id, body.question ?? { status: 'withdrawn' });
    for (const report of reports) {
      report.status = body.action === 'reject' ? 'rejected' : 'accepted';
      report.editorNote = body.editorNote ?? null;
    }
    return { resolvedCount: reports.length, replacedCount: 0, shortMocks: [] };
  },
};
