import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Clock } from '../common/clock.js';
import { createPage, type PageQuery } from '../common/pagination.js';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { reports } from '../database/schema/reports.js';
import { ApiError } from '../http/api-error.js';
import { requireOpenSolution } from '../results/require-open-solution.js';
import { insertReport, listReports } from './reports.repository.js';
import type { CreateReportRequest, Report, ReportPage } from './reports.schemas.js';

@Injectable()
export class ReportsService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async createReport(userId: string, request: CreateReportRequest): Promise<Report> {
    const { questionId, reason, note = '' } = request;
    await requireOpenSolution(this.database, userId, questionId);
    const createdAt = this.clock.now();
    const id = await insertReport(this.database, { userId, questionId, reason, note, createdAt });
    if (!id) throw new ApiError('already_reported', `Question ${questionId} is already reported`);
    const [report] = await listReports(this.database, eq(reports.id, id), { limit: 1 });
    return report;
  }

  async listReports(userId: string, query: PageQuery): Promise<ReportPage> {
    const rows = await listReports(this.database, eq(reports.userId, userId), query);
    return createPage(rows, query, (report) => [report.createdAt, report.id]);
  }
}
