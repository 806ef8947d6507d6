import { Body, Controller, Delete, Get, Post, Put, Query } from '@nestjs/common';
import { Access, CurrentUserId } from '../../auth/access.decorators.js';
import { SlugParam } from '../../http/id-param.decorator.js';
import { Responds, RespondsNoContent } from '../../http/responds.decorator.js';
import { questionPageSchema, type QuestionPage } from '../questions/editor-questions.schemas.js';
import {
  candidateQuerySchema,
  createMockSchema,
  editorMockListSchema,
  editorMockSchema,
  fillMockSchema,
  mockQuerySchema,
  mockStatusRequestSchema,
  replaceQuestionSchema,
  updateMockSchema,
  type CandidateQuery,
  type CreateMockRequest,
  type EditorMock,
  type EditorMockList,
  type FillMockRequest,
  type MockQuery,
  type MockStatusRequest,
  type ReplaceQuestionRequest,
  type UpdateMockRequest,
} from './editor-mocks.schemas.js';
import { EditorMocksService } from './editor-mocks.service.js';

@Controller('editor/mocks')
@Access('editor')
export class EditorMocksController {
  constructor(private readonly editorMocksService: EditorMocksService) {}

  @Get()
  @Responds(editorMockListSchema)
  listEditorMocks(@Query({ schema: mockQuerySchema }) query: MockQuery): Promise<EditorMockList> {
    return this.editorMocksService.listMocks(query);
  }

  @Get(':id')
  @Responds(editorMockSchema)
  getEditorMock(@SlugParam() id: string): Promise<EditorMock> {
    return this.editorMocksService.getMock(id);
  }

  @Get(':id/sections/:sectionId/candidates')
  @Responds(questionPageSchema)
  listMockCandidates(
    @SlugParam() id: string,
    @SlugParam('sectionId') sectionId: string,
    @Query({ schema: candidateQuerySchema }) query: CandidateQuery,
  ): Promise<QuestionPage> {
    return this.editorMocksService.listCandidates(id, sectionId, query);
  }

  @Post()
  @Responds(editorMockSchema)
  createMock(
    @CurrentUserId() editorId: string,
    @Body({ schema: createMockSchema }) request: CreateMockRequest,
  ): Promise<EditorMock> {
    return this.editorMocksService.createMock(editorId, request);
  }

  @Put(':id')
  @Responds(editorMockSchema)
  updateMock(
    @CurrentUserId() editorId: string,
    @SlugParam() id: string,
    @Body({ schema: updateMockSchema }) request: UpdateMockRequest,
  ): Promise<EditorMock> {
    return this.editorMocksService.updateMock(editorId, id, request);
  }

  @Post(':id/fill')
  @Responds(editorMockSchema)
  fillMock(
    @CurrentUserId() editorId: string,
    @SlugParam() id: string,
    @Body({ schema: fillMockSchema }) request: FillMockRequest,
  ): Promise<EditorMock> {
    return this.editorMocksService.fillMock(editorId, id, request);
  }

  @Post(':id/replace-question')
  @Responds(editorMockSchema)
  replaceMockQuestion(
    @CurrentUserId() editorId: string,
    @SlugParam() id: string,
    @Body({ schema: replaceQuestionSchema }) request: ReplaceQuestionRequest,
  ): Promise<EditorMock> {
    return this.editorMocksService.replaceQuestion(editorId, id, request);
  }

  @Put(':id/status')
  @Responds(editorMockSchema)
  setMockStatus(
    @CurrentUserId() editorId: string,
    @SlugParam() id: string,
    @Body({ schema: mockStatusRequestSchema }) request: MockStatusRequest,
  ): Promise<EditorMock> {
    return this.editorMocksService.setStatus(editorId, id, request);
  }

  @Delete(':id')
  @RespondsNoContent()
  deleteMock(@CurrentUserId() editorId: string, @SlugParam() id: string): Promise<void> {
    return this.editorMocksService.deleteMock(editorId, id);
  }
}
