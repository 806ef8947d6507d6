import { Body, Controller, Get, Post, Put } from '@nestjs/common';
import { Access, CurrentUserId } from '../../auth/access.decorators.js';
import { SlugParam } from '../../http/id-param.decorator.js';
import { Responds } from '../../http/responds.decorator.js';
import {
  editorExamListSchema,
  editorExamSchema,
  patternPreviewSchema,
  previewPatternSchema,
  updateExamSchema,
  type EditorExam,
  type EditorExamList,
  type PatternPreview,
  type PreviewPatternRequest,
  type UpdateExamRequest,
} from './patterns.schemas.js';
import { PatternsService } from './patterns.service.js';

@Controller('editor/exams')
@Access('editor')
export class PatternsController {
  constructor(private readonly patternsService: PatternsService) {}

  @Get()
  @Responds(editorExamListSchema)
  listEditorExams(): Promise<EditorExamList> {
    return this.patternsService.listExams();
  }

  @Get(':id')
  @Responds(editorExamSchema)
  getEditorExam(@SlugParam() id: string): Promise<EditorExam> {
    return this.patternsService.getExam(id);
  }

  @Put(':id')
  @Responds(editorExamSchema)
  updateExam(
    @CurrentUserId() editorId: string,
    @SlugParam() id: string,
    @Body({ schema: updateExamSchema }) request: UpdateExamRequest,
  ): Promise<EditorExam> {
    return this.patternsService.updateExam(editorId, id, request);
  }

  @Post(':id/preview')
  @Responds(patternPreviewSchema)
  previewPattern(
    @SlugParam() id: string,
    @Body({ schema: previewPatternSchema }) request: PreviewPatternRequest,
  ): Promise<PatternPreview> {
    return this.patternsService.previewPattern(id, request);
  }
}
