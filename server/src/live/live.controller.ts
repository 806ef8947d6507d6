import { Controller, Get, Post } from '@nestjs/common';
import { CurrentUserId } from '../auth/access.decorators.js';
import { UuidParam } from '../http/id-param.decorator.js';
import { Responds } from '../http/responds.decorator.js';
import {
  liveExamDetailSchema,
  liveExamListSchema,
  type LiveExamDetail,
  type LiveExamList,
} from './live.schemas.js';
import { LiveService } from './live.service.js';

@Controller('live')
export class LiveController {
  constructor(private readonly liveService: LiveService) {}

  @Get()
  @Responds(liveExamListSchema)
  listLiveExams(@CurrentUserId() userId: string): Promise<LiveExamList> {
    return this.liveService.listLiveExams(userId);
  }

  @Get(':id')
  @Responds(liveExamDetailSchema)
  getLiveExam(@CurrentUserId() userId: string, @UuidParam() id: string): Promise<LiveExamDetail> {
    return this.liveService.getLiveExam(userId, id);
  }

  @Post(':id/register')
  @Responds(liveExamDetailSchema)
  registerForLiveExam(
    @CurrentUserId() userId: string,
    @UuidParam() id: string,
  ): Promise<LiveExamDetail> {
    return this.liveService.register(userId, id);
  }
}
