import { Injectable, Logger } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { addMs } from '../common/time.js';
import { describeError } from '../database/database-errors.js';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import type { QuestionImportRow } from '../database/schema/imports.js';
import { requireFound } from '../http/api-error.js';
import { HEARTBEAT_TIMEOUT_MS } from './import-limits.js';
import type {
  CatalogOptions,
  ImportOptions,
  ImportReport,
  QuestionImport,
} from './question-import.schemas.js';
import type { ImportTask } from './question-import.worker.js';
import { SpreadsheetWorkerPool } from './spreadsheet-worker-pool.js';
import {
  claimImport,
  deleteImport,
  findImport,
  insertImport,
  saveFile,
  updateRunningImport,
} from './uploads.repository.js';

const WORKER_URL = new URL('./question-import.worker', import.meta.url);
const HEARTBEAT_INTERVAL_MS = HEARTBEAT_TIMEOUT_MS / 6;

@Injectable()
export class QuestionImportService {
  private readonly logger = new Logger(QuestionImportService.name);

  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly clock: Clock,
    private readonly workerPool: SpreadsheetWorkerPool,
  ) {}

  async uploadFile(userId: string, stream: AsyncIterable<Buffer>): Promise<QuestionImport> {
    const row = await insertImport(this.database, userId, this.clock.now());
    try {
      await saveFile(this.database, row.id, stream);
    } catch (error) {
      await deleteImport(this.database, row.id);
      throw error;
    }
    return this.createView(row);
  }

  async getImport(userId: string, id: string): Promise<QuestionImport> {
    return this.createView(await this.requireImport(userId, id));
  }

  async runDryRun(userId: string, id: string, options: ImportOptions): Promise<ImportReport> {
    return this.runTask('dry_run', await this.requireImport(userId, id), options);
  }

  async createCatalogEntries(
    userId: string,
    id: string,
    options: CatalogOptions,
  ): Promise<ImportReport> {
    return this.runTask('create_catalog_entries', await this.requireImport(userId, id), options);
  }

  /** Starts the import and returns without waiting. Repeating the request starts no second one. */
  async commitImport(userId: string, id: string, options: ImportOptions): Promise<QuestionImport> {
    const row = await this.requireImport(userId, id);
    if (await claimImport(this.database, id, this.clock.now())) void this.runCommit(row, options);
    return this.getImport(userId, id);
  }

  private async runCommit(row: QuestionImportRow, options: ImportOptions): Promise<void> {
    const logError = (error: unknown): void => this.logger.error(describeError(error));
    const updateRow = (values: Partial<QuestionImportRow>): Promise<void> =>
      updateRunningImport(this.database, row.id, values).catch(logError);
    const heartbeat = setInterval(
      () => void updateRow({ heartbeatAt: this.clock.now() }),
      HEARTBEAT_INTERVAL_MS,
    );
    try {
      await this.runTask('commit', row, options);
    } catch (error) {
      logError(error);
      await updateRow({ state: 'failed' });
    } finally {
      clearInterval(heartbeat);
    }
  }

  private runTask(
    action: ImportTask['action'],
    row: QuestionImportRow,
    options: CatalogOptions,
  ): Promise<ImportReport> {
    const author = { editorId: row.userId, now: this.clock.now() };
    return this.workerPool.runTask<ImportTask, ImportReport>(WORKER_URL, {
      action,
      importId: row.id,
      options,
      author,
    });
  }

  private async requireImport(userId: string, id: string): Promise<QuestionImportRow> {
    return requireFound(
      await findImport(this.database, id, userId, this.clock.now()),
      'import',
      id,
    );
  }

  private createView(row: QuestionImportRow): QuestionImport {
    const isAbandoned =
      row.state === 'running' && addMs(row.heartbeatAt, HEARTBEAT_TIMEOUT_MS) < this.clock.now();
    return { ...row, state: isAbandoned ? 'failed' : row.state, report: row.report ?? undefined };
  }
}
