import { Body, Controller, Get, Post, Put, Query } from '@nestjs/common';
import { Access, CurrentUserId } from '../../auth/access.decorators.js';
import { SlugParam } from '../../http/id-param.decorator.js';
import { Responds } from '../../http/responds.decorator.js';
import {
  bulkStatusRequestSchema,
  createQuestionSchema,
  editorQuestionSchema,
  questionCountSchema,
  questionFilterSchema,
  questionPageSchema,
  questionQuerySchema,
  questionStatusRequestSchema,
  statusChangeSchema,
  updateQuestionSchema,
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
import { EditorQuestionsService } from './editor-questions.service.js';

@Controller('editor/questions')
@Access('editor')
export class EditorQuestionsController {
  constructor(private readonly editorQuestionsService: EditorQuestionsService) {}

  @Get()
  @Responds(questionPageSchema)
  searchQuestions(
    @Query({ schema: questionQuerySchema }) query: QuestionQuery,
  ): Promise<QuestionPage> {
    return this.editorQuestionsService.searchQuestions(query);
  }

  @Get('count')
  @Responds(questionCountSchema)
  countQuestions(
    @Query({ schema: questionFilterSchema }) query: QuestionFilter,
  ): Promise<QuestionCount> {
    return this.editorQuestionsService.countQuestions(query);
  }

  @Get(':id')
  @Responds(editorQuestionSchema)
  getEditorQuestion(@SlugParam() id: string): Promise<EditorQuestion> {
    return this.editorQuestionsService.getQuestion(id);
  }

  @Post()
  @Responds(editorQuestionSchema)
  createQuestion(
    @CurrentUserId() editorId: string,
    @Body({ schema: createQuestionSchema }) request: CreateQuestionRequest,
  ): Promise<EditorQuestion> {
    return this.editorQuestionsService.createQuestion(editorId, request);
  }

  @Put(':id')
  @Responds(editorQuestionSchema)
  updateQuestion(
    @CurrentUserId() editorId: string,
    @SlugParam() id: string,
    @Body({ schema: updateQuestionSchema }) request: UpdateQuestionRequest,
  ): Promise<EditorQuestion> {
    return this.editorQuestionsService.updateQuestion(editorId, id, request);
  }

  @Put(':id/status')
  @Responds(statusChangeSchema)
  setQuestionStatus(
    @CurrentUserId() editorId: string,
    @SlugParam() id: string,
    @Body({ schema: questionStatusRequestSchema }) request: QuestionStatusRequest,
  ): Promise<StatusChange> {
    return this.editorQuestionsService.setStatus(editorId, id, request);
  }

  @Post('status')
  @Responds(statusChangeSchema)
  setQuestionStatuses(
    @CurrentUserId() editorId: string,
    @Body({ schema: bulkStatusRequestSchema }) request: BulkStatusRequest,
  ): Promise<StatusChange> {
    return this.editorQuestionsService.setStatuses(editorId, request);
  }
}
