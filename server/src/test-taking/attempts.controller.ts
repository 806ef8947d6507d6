import { negotiate } from '@fastify/accept-negotiator';
import { Body, Controller, Get, Post, Query, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import {
  attemptQuerySchema,
  attemptSchema,
  finishTimingGroupSchema,
  openAttemptListSchema,
  startAttemptSchema,
  submitAttemptSchema,
  type AttemptQuery,
  type AttemptView,
  type FinishTimingGroupRequest,
  type OpenAttemptList,
  type StartAttemptRequest,
  type SubmitAttemptRequest,
} from '../attempts/attempts.schemas.js';
import { CurrentSession, CurrentUserId } from '../auth/access.decorators.js';
import type { Session } from '../auth/sessions.repository.js';
import { UuidParam } from '../http/id-param.decorator.js';
import { DocumentsResponse, Responds } from '../http/responds.decorator.js';
import { paperSchema } from '../snapshots/paper-cache.js';
import { AttemptsService } from './attempts.service.js';

@Controller('attempts')
export class AttemptsController {
  constructor(private readonly attemptsService: AttemptsService) {}

  @Post()
  @Responds(attemptSchema)
  startAttempt(
    @CurrentSession() session: Session,
    @Body({ schema: startAttemptSchema }) request: StartAttemptRequest,
  ): Promise<AttemptView> {
    return this.attemptsService.startAttempt(session, request);
  }

  @Get()
  @Responds(openAttemptListSchema)
  listOpenAttempts(@CurrentUserId() userId: string): Promise<OpenAttemptList> {
    return this.attemptsService.listOpenAttempts(userId);
  }

  @Get(':id')
  @Responds(attemptSchema)
  getAttempt(
    @CurrentUserId() userId: string,
    @UuidParam() id: string,
    @Query({ schema: attemptQuerySchema }) query: AttemptQuery,
  ): Promise<AttemptView> {
    return query.answers === 'none'
      ? this.attemptsService.getAttemptWithoutAnswers(userId, id)
      : this.attemptsService.getAttempt(userId, id);
  }

  @Get(':id/paper')
  @DocumentsResponse(paperSchema)
  async getPaper(
    @CurrentUserId() userId: string,
    @UuidParam() id: string,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<Buffer> {
    const paper = await this.attemptsService.getPaper(userId, id);
    reply.type('application/json; charset=utf-8').header('vary', 'accept-encoding');
    if (!negotiate(reply.request.headers['accept-encoding'] ?? '', ['gzip'])) return paper.json;
    reply.header('content-encoding', 'gzip');
    return paper.gzip;
  }

  @Post(':id/finish-timing-group')
  @Responds(attemptSchema)
  finishTimingGroup(
    @CurrentUserId() userId: string,
    @UuidParam() id: string,
    @Body({ schema: finishTimingGroupSchema }) request: FinishTimingGroupRequest,
  ): Promise<AttemptView> {
    return this.attemptsService.finishTimingGroup(userId, id, request);
  }

  @Post(':id/submit')
  @Responds(attemptSchema)
  submitAttempt(
    @CurrentUserId() userId: string,
    @UuidParam() id: string,
    @Body({ schema: submitAttemptSchema.prefault({}) }) request: SubmitAttemptRequest,
  ): Promise<AttemptView> {
    return this.attemptsService.submitAttempt(userId, id, request);
  }
}
