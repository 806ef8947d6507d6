import { Injectable, StreamableFile } from '@nestjs/common';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { ApiError } from '../http/api-error.js';
import { MAX_ROW_COUNT } from '../question-import/import-limits.js';
import { SpreadsheetWorkerPool } from '../question-import/spreadsheet-worker-pool.js';
import { countExportRows } from './question-export.repository.js';
import type { ExportQuery, SpreadsheetFormat, TemplateQuery } from './question-export.schemas.js';
import type { ExportTask } from './question-export.worker.js';

const WORKER_URL = new URL('./question-export.worker', import.meta.url);

export const CONTENT_TYPES: Record<SpreadsheetFormat, string> = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

@Injectable()
export class QuestionExportService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly workerPool: SpreadsheetWorkerPool,
  ) {}

  async exportQuestions(query: ExportQuery): Promise<StreamableFile> {
    const rowCount = await countExportRows(this.database, query);
    if (rowCount > MAX_ROW_COUNT) {
      throw new ApiError(
        'payload_too_large',
        `The filter matches ${rowCount} questions; the limit is ${MAX_ROW_COUNT}`,
      );
    }
    return this.createFile('export', query, 'kasauti-questions');
  }

  createTemplate(query: TemplateQuery): Promise<StreamableFile> {
    return this.createFile('template', query, 'kasauti-template');
  }

  private async createFile(
    action: ExportTask['action'],
    query: ExportQuery,
    baseName: string,
  ): Promise<StreamableFile> {
    const bytes = await this.workerPool.runTask<ExportTask, Uint8Array>(WORKER_URL, {
      action,
      query,
    });
    return new StreamableFile(bytes, {
      type: CONTENT_TYPES[query.format],
      disposition: `attachment; filename="${baseName}.${query.format}"`,
    });
  }
}
