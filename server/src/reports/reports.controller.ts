import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { CurrentUserId } from '../auth/access.decorators.js';
import { pageQuerySchema, type PageQuery } from '../common/pagination.js';
import { Responds } from '../http/responds.decorator.js';
import {
  createReportSchema,
  reportPageSchema,
  reportSchema,
  type CreateReportRequest,
  type Report,
  type ReportPage,
} from './reports.schemas.js';
import { ReportsService } from './reports.service.js';

@Controller('reports')
export class ReportsController {
  constructor(private readonly reportsService: ReportsService) {}

  @Post()
  @Responds(reportSchema)
  createReport(
    @CurrentUserId() userId: string,
    @Body({ schema: createReportSchema }) request: CreateReportRequest,
  ): Promise<Report> {
    return this.reportsService.createReport(userId, request);
  }

  @Get()
  @Responds(reportPageSchema)
  listReports(
    @CurrentUserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<ReportPage> {
    return this.reportsService.listReports(userId, query);
  }
}
