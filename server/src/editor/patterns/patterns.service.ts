import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { Database, Executor } from '../../database/database.js';
import { InjectDatabase } from '../../database/database.module.js';
import { exams, mockTests } from '../../database/schema/content.js';
import type { ExamPattern } from '../../exams/exam-pattern.js';
import { listExams } from '../../exams/exams.repository.js';
import { createOutlineView, type OutlineView } from '../../exams/outline-view.js';
import { resolveSectionChoices, selectSections } from '../../exams/test-outline.js';
import { ApiError } from '../../http/api-error.js';
import { listCatalogTopics } from '../../questions/catalog.repository.js';
import { EditRunner, requireRevision } from '../edit-runner.js';
import { alignLiveWindows } from '../live/live-window.js';
import { listEditorMocks } from '../mocks/editor-mocks.repository.js';
import { createMockSummary } from '../mocks/mock-fit.js';
import { findPatternDefects } from './pattern-input.js';
import { getEditorExam } from './patterns.repository.js';
import type {
  EditorExam,
  EditorExamList,
  PatternPreview,
  PreviewPatternRequest,
  UpdateExamRequest,
} from './patterns.schemas.js';

@Injectable()
export class PatternsService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly editRunner: EditRunner,
  ) {}

  async listExams(): Promise<EditorExamList> {
    const mocks = (await listEditorMocks(this.database)).map(createMockSummary);
    const items = (await listExams(this.database)).map((exam) => {
      const examMocks = mocks.filter((mock) => mock.examId === exam.id);
      return {
        ...exam,
        ...computeTotals(exam.pattern),
        patternYear: exam.pattern.year,
        mockCount: examMocks.length,
        misfitMockCount: examMocks.filter((mock) => !mock.fitsPattern).length,
      };
    });
    return { items };
  }

  getExam(examId: string): Promise<EditorExam> {
    return loadExamView(this.database, examId);
  }

  async previewPattern(
    examId: string,
    { pattern }: PreviewPatternRequest,
  ): Promise<PatternPreview> {
    await getEditorExam(this.database, examId);
    return createPreview(this.database, examId, pattern);
  }

  updateExam(editorId: string, examId: string, request: UpdateExamRequest): Promise<EditorExam> {
    return this.editRunner.run(editorId, async (context) => {
      const { transaction, audit } = context;
      const { revision } = await getEditorExam(transaction, examId);
      requireRevision(revision, request.revision);
      const defects = findPatternDefects(request.pattern, await listCatalogTopics(transaction));
      if (defects.length > 0) {
        const details = defects.map(({ path, code }) => ({ path: `pattern.${path}`, code }));
        throw new ApiError('invalid_request', `pattern of ${examId} has defects`, { details });
      }
      await transaction
        .update(exams)
        .set({ ...request, ...audit, revision: revision + 1, seedHash: null })
        .where(eq(exams.id, examId));
      await alignLiveWindows(context, examId, request.pattern);
      return loadExamView(transaction, examId);
    });
  }
}

function computeTotals(pattern: ExamPattern): OutlineView {
  const sections = selectSections(pattern, resolveSectionChoices(pattern));
  return createOutlineView({ timingGroups: pattern.timingGroups, sections });
}

async function createPreview(
  executor: Executor,
  examId: string,
  pattern: ExamPattern,
): Promise<PatternPreview> {
  const mocks = await listEditorMocks(executor, eq(mockTests.examId, examId));
  return {
    totals: computeTotals(pattern),
    sections: createOutlineView(pattern).sections,
    misfitMocks: mocks
      .map((mock) => createMockSummary({ ...mock, pattern }))
      .filter((mock) => !mock.fitsPattern),
    defects: findPatternDefects(pattern, await listCatalogTopics(executor)),
  };
}

async function loadExamView(executor: Executor, examId: string): Promise<EditorExam> {
  const exam = await getEditorExam(executor, examId);
  return { ...exam, preview: await createPreview(executor, examId, exam.pattern) };
}
