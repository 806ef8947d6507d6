import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { AuthService } from '../auth/auth.service.js';
import { Clock } from '../common/clock.js';
import { MINUTE_MS, SECOND_MS } from '../common/time.js';
import { describeError } from '../database/database-errors.js';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { deleteExpiredImports } from '../question-import/uploads.repository.js';
import { runDueWork } from './run-due-work.js';

const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;

/** Uses `@Interval`, since `@Cron` skips a late tick and logs that as plain text. */
@Injectable()
export class JobsService implements OnModuleDestroy {
  private readonly logger = new Logger(JobsService.name);
  private readonly runningJobs = new Map<string, Promise<void>>();
  private isStopping = false;

  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly clock: Clock,
    private readonly authService: AuthService,
  ) {}

  @Interval(SECOND_MS)
  runDueWork(): Promise<void> {
    return this.runJob('dueWork', () => runDueWork(this.database, this.clock.now()));
  }

  @Interval(CLEANUP_INTERVAL_MS)
  deleteExpiredRows(): Promise<void> {
    return this.runJob('expiredRows', () => this.authService.deleteExpiredRows());
  }

  @Interval(CLEANUP_INTERVAL_MS)
  deleteExpiredImports(): Promise<void> {
    return this.runJob('expiredImports', () =>
      deleteExpiredImports(this.database, this.clock.now()),
    );
  }

  /** The first shutdown hook, so running jobs finish before the connection pool closes. */
  async onModuleDestroy(): Promise<void> {
    this.isStopping = true;
    this.logger.log(`Stopping after ${this.runningJobs.size} running jobs`);
    await Promise.all(this.runningJobs.values());
  }

  private async runJob(name: string, job: () => Promise<void>): Promise<void> {
    if (this.isStopping || this.runningJobs.has(name)) return;
    // The scheduler's own handler would log the parameters of a failed query.
    const runningJob = job().catch((error: unknown) => this.logger.error(describeError(error)));
    this.runningJobs.set(name, runningJob);
    await runningJob;
    this.runningJobs.delete(name);
  }
}
