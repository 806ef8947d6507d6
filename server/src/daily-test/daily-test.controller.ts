import { Controller, Get } from '@nestjs/common';
import { CurrentUserId } from '../auth/access.decorators.js';
import { Responds } from '../http/responds.decorator.js';
import { dailyTestSchema, type DailyTestView } from './daily-test.schemas.js';
import { DailyTestService } from './daily-test.service.js';

@Controller('daily-test')
export class DailyTestController {
  constructor(private readonly dailyTestService: DailyTestService) {}

  @Get()
  @Responds(dailyTestSchema)
  getDailyTest(@CurrentUserId() userId: string): Promise<DailyTestView> {
    return this.dailyTestService.getDailyTest(userId);
  }
}
