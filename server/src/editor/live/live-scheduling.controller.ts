import { Body, Controller, Get, Post, Put, Query } from '@nestjs/common';
import { Access, CurrentUserId } from '../../auth/access.decorators.js';
import { pageQuerySchema, type PageQuery } from '../../common/pagination.js';
import { UuidParam } from '../../http/id-param.decorator.js';
import { Responds } from '../../http/responds.decorator.js';
import {
  editorLiveExamPageSchema,
  editorLiveExamSchema,
  liveWindowSchema,
  scheduleLiveExamSchema,
  type EditorLiveExam,
  type EditorLiveExamPage,
  type LiveWindowRequest,
  type ScheduleLiveExamRequest,
} from './live-scheduling.schemas.js';
import { LiveSchedulingService } from './live-scheduling.service.js';

@Controller('editor/live')
@Access('editor')
export class LiveSchedulingController {
  constructor(private readonly liveSchedulingService: LiveSchedulingService) {}

  @Get()
  @Responds(editorLiveExamPageSchema)
  listEditorLiveExams(
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<EditorLiveExamPage> {
    return this.liveSchedulingService.listLiveExams(query);
  }

  @Get(':id')
  @Responds(editorLiveExamSchema)
  getEditorLiveExam(@UuidParam() id: string): Promise<EditorLiveExam> {
    return this.liveSchedulingService.getLiveExam(id);
  }

  @Post()
  @Responds(editorLiveExamSchema)
  scheduleLiveExam(
    @CurrentUserId() editorId: string,
    @Body({ schema: scheduleLiveExamSchema }) request: ScheduleLiveExamRequest,
  ): Promise<EditorLiveExam> {
    return this.liveSchedulingService.scheduleLiveExam(editorId, request);
  }

  @Put(':id')
  @Responds(editorLiveExamSchema)
  rescheduleLiveExam(
    @CurrentUserId() editorId: string,
    @UuidParam() id: string,
    @Body({ schema: liveWindowSchema }) request: LiveWindowRequest,
  ): Promise<EditorLiveExam> {
    return this.liveSchedulingService.rescheduleLiveExam(editorId, id, request);
  }

  @Post(':id/cancel')
  @Responds(editorLiveExamSchema)
  cancelLiveExam(
    @CurrentUserId() editorId: string,
    @UuidParam() id: string,
  ): Promise<EditorLiveExam> {
    return this.liveSchedulingService.cancelLiveExam(editorId, id);
  }
}
