import { Module } from '@nestjs/common';
import { DailyTestController } from './daily-test.controller.js';
import { DailyTestService } from './daily-test.service.js';

@Module({ controllers: [DailyTestController], providers: [DailyTestService] })
export class DailyTestModule {}
