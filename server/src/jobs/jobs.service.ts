import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { AuthService } from '../auth/auth.service.js';
import { Clock } from '../common/clock.js';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { runDueWork } from './run-due-work.js';

@Injectable()
export class JobsService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly clock: Clock,
    private readonly authService: AuthService,
  ) {}

  @Cron(CronExpression.EVERY_SECOND, { waitForCompletion: true })
  runDueWork(): Promise<void> {
    return runDueWork(this.database, this.clock.now());
  }

  @Cron(CronExpression.EVERY_10_MINUTES, { waitForCompletion: true })
  deleteExpiredRows(): Promise<void> {
    return this.authService.deleteExpiredRows();
  }
}
