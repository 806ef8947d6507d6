import { Body, Controller, Get, Post } from '@nestjs/common';
import { Access, CurrentUserId } from '../../auth/access.decorators.js';
import { SlugParam } from '../../http/id-param.decorator.js';
import { Responds } from '../../http/responds.decorator.js';
import {
  reportQueueSchema,
  reportResolutionSchema,
  reportedQuestionSchema,
  resolveReportsSchema,
  type ReportQueue,
  type ReportResolution,
  type ReportedQuestion,
  type ResolveReportsRequest,
} from './report-queue.schemas.js';
import { ReportQueueService } from './report-queue.service.js';

@Controller('editor/reports')
@Access('editor')
export class ReportQueueController {
  constructor(private readonly reportQueueService: ReportQueueService) {}

  @Get()
  @Responds(reportQueueSchema)
  getReportQueue(): Promise<ReportQueue> {
    return this.reportQueueService.getQueue();
  }

  @Get(':questionId')
  @Responds(reportedQuestionSchema)
  getReportedQuestion(@SlugParam('questionId') questionId: string): Promise<ReportedQuestion> {
    return this.reportQueueService.getReportedQuestion(questionId);
  }

  @Post(':questionId/resolve')
  @Responds(reportResolutionSchema)
  resolveReports(
    @CurrentUserId() editorId: string,
    @SlugParam('questionId') questionId: string,
    @Body({ schema: resolveReportsSchema }) request: ResolveReportsRequest,
  ): Promise<ReportResolution> {
    return this.reportQueueService.resolveReports(editorId, questionId, request);
  }
}
