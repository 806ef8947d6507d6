import { Controller, Get } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import {
  HealthCheck,
  HealthCheckService,
  HealthIndicatorService,
  type HealthCheckResult,
} from '@nestjs/terminus';
import { sql } from 'drizzle-orm';
import { Access } from '../auth/access.decorators.js';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';

@Controller('health')
@Access('public')
@ApiExcludeController()
export class HealthController {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly healthCheckService: HealthCheckService,
    private readonly healthIndicatorService: HealthIndicatorService,
  ) {}

  @Get()
  @HealthCheck()
  getReadiness(): Promise<HealthCheckResult> {
    const indicator = this.healthIndicatorService.check('database');
    return this.healthCheckService.check([
      () =>
        this.database.execute(sql`select 1`).then(
          () => indicator.up(),
          () => indicator.down(),
        ),
    ]);
  }

  @Get('live')
  getLiveness(): { status: 'ok' } {
    return { status: 'ok' };
  }
}
