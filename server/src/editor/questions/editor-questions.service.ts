import { Injectable } from '@nestjs/common';
import type { Database, Executor } from '../../database/database.js';
import { InjectDatabase } from '../../database/database.module.js';
import { questions } from '../../database/schema/content.js';
import { ApiError } from '../../http/api-error.js';
import { EditRunner } from '../edit-runner.js';
import { changeQuestionStatus } from './change-question-status.js';
import {
  MAX_BULK_COUNT,
  type BulkStatusRequest,
  type CreateQuestionRequest,
  type EditorQuestion,
  type QuestionCount,
  type QuestionFilter,
  type QuestionPage,
  type QuestionQuery,
  type QuestionStatusRequest,
  type StatusChange,
  type UpdateQuestionRequest,
} from './editor-questions.schemas.js';
import {
  createQuestionCondition,
  getEditorQuestion,
  searchQuestions,
} from './question-search.repository.js';
import { lockQuestion, saveQuestionForm, updateQuestion } from './save-question-form.js';
import { requireComplete } from './write-questions.js';

@Injectable()
export class EditorQuestionsService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly editRunner: EditRunner,
  ) {}

  searchQuestions(query: QuestionQuery): Promise<QuestionPage> {
    return searchQuestions(this.database, query);
  }

  async countQuestions(filter: QuestionFilter): Promise<QuestionCount> {
    const matchCount = await this.database.$count(questions, createQuestionCondition(filter));
    return { matchCount, isBulkAllowed: matchCount <= MAX_BULK_COUNT };
  }

  getQuestion(questionId: string): Promise<EditorQuestion> {
    return getEditorQuestion(this.database, questionId);
  }

  createQuestion(editorId: string, request: CreateQuestionRequest): Promise<EditorQuestion> {
    return this.editRunner.run(editorId, async (context) => {
      const id = await saveQuestionForm(
        context,
        request.clientId && `q-${request.clientId}`,
        request,
      );
      return getEditorQuestion(context.transaction, id);
    });
  }

  updateQuestion(
    editorId: string,
    questionId: string,
    request: UpdateQuestionRequest,
  ): Promise<EditorQuestion> {
    return this.editRunner.run(editorId, async (context) => {
      await updateQuestion(context, questionId, request);
      return getEditorQuestion(context.transaction, questionId);
    });
  }

  setStatus(
    editorId: string,
    questionId: string,
    { status }: QuestionStatusRequest,
  ): Promise<StatusChange> {
    return this.editRunner.run(editorId, async (context) => {
      const { content } = await lockQuestion(context, questionId);
      if (status === 'published') requireComplete(questionId, content);
      return changeQuestionStatus(context, [questionId], status);
    });
  }

  setStatuses(editorId: string, request: BulkStatusRequest): Promise<StatusChange> {
    return this.editRunner.run(editorId, async (context) =>
      changeQuestionStatus(
        context,
        await selectQuestionIds(context.transaction, request),
        request.status,
      ),
    );
  }
}

async function selectQuestionIds(
  executor: Executor,
  { questionIds = [], filter }: BulkStatusRequest,
): Promise<string[]> {
  if (!filter) return questionIds;
  const rows = await executor
    .select({ id: questions.id })
    .from(questions)
    .where(createQuestionCondition(filter))
    .limit(MAX_BULK_COUNT + 1);
  if (rows.length !== filter.matchCount) {
    throw new ApiError('edit_conflict', `filter no longer matches ${filter.matchCount} questions`);
  }
  return rows.map((row) => row.id);
}
