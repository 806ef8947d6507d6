import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Database, Executor } from '../../database/database.js';
import { InjectDatabase } from '../../database/database.module.js';
import { mockTests, questions } from '../../database/schema/content.js';
import type { QuestionSource } from '../../exams/exam-pattern.js';
import { ApiError, requireFound } from '../../http/api-error.js';
import { releaseReservedQuestions } from '../../live/live-exams.repository.js';
import { EditRunner, type EditContext } from '../edit-runner.js';
import { getPatternDuration } from '../live/live-window.js';
import { getEditorExam } from '../patterns/patterns.repository.js';
import type { QuestionPage } from '../questions/editor-questions.schemas.js';
import { searchQuestions } from '../questions/question-search.repository.js';
import { fillMock, replaceInMock, saveComposition } from './compose-mock.js';
import {
  canDeleteMock,
  countExposedQuestions,
  getEditorMock,
  listEditorMocks,
  listMockQuestions,
  listMockSlots,
  storeMockSlots,
  updateMock,
  type EditorMockRow,
} from './editor-mocks.repository.js';
import type {
  CandidateQuery,
  CreateMockRequest,
  EditorMock,
  EditorMockList,
  FillMockRequest,
  MockQuery,
  MockStatusRequest,
  ReplaceQuestionRequest,
  UpdateMockRequest,
} from './editor-mocks.schemas.js';
import { matchCandidates } from './mock-candidates.repository.js';
import { createMockSummary, requireFit } from './mock-fit.js';

@Injectable()
export class EditorMocksService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly editRunner: EditRunner,
  ) {}

  async listMocks({ examId }: MockQuery): Promise<EditorMockList> {
    const mocks = await listEditorMocks(
      this.database,
      examId ? eq(mockTests.examId, examId) : undefined,
    );
    return { items: mocks.map(createMockSummary) };
  }

  getMock(mockId: string): Promise<EditorMock> {
    return this.database.transaction((transaction) => loadMockView(transaction, mockId), {
      isolationLevel: 'repeatable read',
    });
  }

  async listCandidates(
    mockId: string,
    sectionId: string,
    query: CandidateQuery,
  ): Promise<QuestionPage> {
    const mock = await getEditorMock(this.database, mockId);
    return searchQuestions(
      this.database,
      query,
      matchCandidates(mock, getSources(mock, sectionId)),
    );
  }

  createMock(editorId: string, request: CreateMockRequest): Promise<EditorMock> {
    return this.editRunner.run(editorId, async ({ transaction, audit }) => {
      await getEditorExam(transaction, request.examId);
      const { clientId = randomUUID(), ...fields } = request;
      const id = `mock-${clientId}`;
      const values = { ...fields, ...audit };
      // A retry can carry changed fields. They apply until the mock has questions.
      await transaction
        .insert(mockTests)
        .values({ ...values, id, status: 'draft' })
        .onConflictDoUpdate({
          target: mockTests.id,
          set: values,
          setWhere: sql`not exists (select from mock_questions where mock_id = ${id})`,
        });
      return loadMockView(transaction, id);
    });
  }

  updateMock(editorId: string, mockId: string, request: UpdateMockRequest): Promise<EditorMock> {
    return this.editMock(editorId, mockId, ({ transaction, audit }) =>
      updateMock(transaction, mockId, { ...request, ...audit }),
    );
  }

  fillMock(editorId: string, mockId: string, { replaceAll }: FillMockRequest): Promise<EditorMock> {
    return this.editMock(editorId, mockId, async (context, mock) => {
      if (replaceAll) await storeMockSlots(context.transaction, mock, []);
      await fillMock(context, mock);
    });
  }

  replaceQuestion(
    editorId: string,
    mockId: string,
    { questionId, replacementId }: ReplaceQuestionRequest,
  ): Promise<EditorMock> {
    return this.editMock(editorId, mockId, (context, mock) =>
      replacementId
        ? replaceWithCandidate(context, mock, questionId, replacementId)
        : replaceAutomatically(context, mock, questionId),
    );
  }

  setStatus(editorId: string, mockId: string, { status }: MockStatusRequest): Promise<EditorMock> {
    return this.editMock(editorId, mockId, async ({ transaction, audit }, mock) => {
      if (status === 'published') {
        if (mock.liveExamId) throw new ApiError('mock_in_use', `Mock ${mockId} is scheduled`);
        requireFit(mock);
        await releaseReservedQuestions(transaction, mockId);
      }
      await updateMock(transaction, mockId, { status, ...audit });
    });
  }

  deleteMock(editorId: string, mockId: string): Promise<void> {
    return this.editRunner.run(editorId, async ({ transaction }) => {
      if (!(await canDeleteMock(transaction, await getEditorMock(transaction, mockId)))) {
        throw new ApiError('mock_in_use', `Mock ${mockId} is published, or has been used`);
      }
      await releaseReservedQuestions(transaction, mockId);
      await transaction.delete(mockTests).where(eq(mockTests.id, mockId));
    });
  }

  private editMock(
    editorId: string,
    mockId: string,
    edit: (context: EditContext, mock: EditorMockRow) => Promise<void>,
  ): Promise<EditorMock> {
    return this.editRunner.run(editorId, async (context) => {
      const mock = await getEditorMock(context.transaction, mockId);
      if (mock.isFrozen) {
        throw new ApiError('live_not_editable', `The live exam on mock ${mockId} has opened`);
      }
      await edit(context, mock);
      return loadMockView(context.transaction, mockId);
    });
  }
}

function getSources({ pattern }: EditorMockRow, sectionId: string): QuestionSource[] {
  const section = pattern.sections.find(({ id }) => id === sectionId);
  return requireFound(section, 'section', sectionId).sources;
}

async function replaceAutomatically(
  context: EditContext,
  mock: EditorMockRow,
  questionId: string,
): Promise<void> {
  const { removedCount, addedCount } = await replaceInMock(context, mock, new Set([questionId]));
  if (removedCount === 0) throw new ApiError('not_found', `No mock question has id ${questionId}`);
  if (addedCount === 0) {
    throw new ApiError('no_questions', `No available question can replace ${questionId}`);
  }
}

async function replaceWithCandidate(
  context: EditContext,
  mock: EditorMockRow,
  questionId: string,
  replacementId: string,
): Promise<void> {
  const slots = await listMockSlots(context.transaction, mock.id);
  const slot = requireFound(
    slots.find(({ id }) => id === questionId),
    'mock question',
    questionId,
  );
  const isCandidate = and(
    eq(questions.id, replacementId),
    matchCandidates(mock, getSources(mock, slot.sectionId)),
  );
  if ((await context.transaction.$count(questions, isCandidate)) === 0) {
    throw new ApiError(
      'question_unavailable',
      `${replacementId} cannot enter section ${slot.sectionId}`,
    );
  }
  await saveComposition(
    context,
    mock,
    slots.with(slots.indexOf(slot), { ...slot, id: replacementId }),
  );
}

async function loadMockView(transaction: Executor, mockId: string): Promise<EditorMock> {
  const mock = await getEditorMock(transaction, mockId);
  const mockQuestions = await listMockQuestions(transaction, mockId);
  return {
    ...mock,
    ...createMockSummary(mock),
    ...getPatternDuration(mock.pattern),
    exposedQuestionCount: await countExposedQuestions(transaction, mockId),
    canDelete: await canDeleteMock(transaction, mock),
    sections: mock.pattern.sections.map(({ id, title, shortTitle, questionCount }) => ({
      id,
      title,
      shortTitle,
      expectedCount: questionCount,
      questions: mockQuestions.filter((question) => question.sectionId === id),
    })),
  };
}
