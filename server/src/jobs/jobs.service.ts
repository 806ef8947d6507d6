import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { AuthService } from '../auth/auth.service.js';
import { Clock } from '../common/clock.js';
import { describeError } from '../database/database-errors.js';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { deleteExpiredImports } from '../question-import/uploads.repository.js';
import { runDueWork } from './run-due-work.js';

@Injectable()
export class JobsService implements OnModuleDestroy {
  private readonly logger = new Logger(JobsService.name);
  private readonly runningJobs = new Set<Promise<void>>();
  private isStopping = false;

  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly clock: Clock,
    private readonly authService: AuthService,
  ) {}

  @Cron(CronExpression.EVERY_SECOND, { waitForCompletion: true })
  runDueWork(): Promise<void> {
    return this.runJob(() => runDueWork(this.database, this.clock.now()));
  }

  @Cron(CronExpression.EVERY_10_MINUTES, { waitForCompletion: true })
  deleteExpiredRows(): Promise<void> {
    return this.runJob(() => this.authService.deleteExpiredRows());
  }

  @Cron(CronExpression.EVERY_10_MINUTES, { waitForCompletion: true })
  deleteExpiredImports(): Promise<void> {
    return this.runJob(() => deleteExpiredImports(this.database, this.clock.now()));
  }

  /** The first shutdown hook, so running jobs finish before the connection pool closes. */
  async onModuleDestroy(): Promise<void> {
    this.isStopping = true;
    this.logger.log(`Stopping after ${this.runningJobs.size} running jobs`);
    await Promise.all(this.runningJobs);
  }

  private async runJob(job: () => Promise<void>): Promise<void> {
    if (this.isStopping) return;
    // The scheduler's own handler would log the parameters of a failed query.
    const runningJob = job().catch((error: unknown) => this.logger.error(describeError(error)));
    this.runningJobs.add(runningJob);
    await runningJob;
    this.runningJobs.delete(runningJob);
  }
}
