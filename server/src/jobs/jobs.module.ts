import { Module } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';
import { AuthModule } from '../auth/auth.module.js';
import { JobsService } from './jobs.service.js';

@Module({ imports: [ScheduleModule.forRoot(), AuthModule], providers: [JobsService] })
export class JobsModule {}
