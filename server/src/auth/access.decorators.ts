import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyRequest } from 'fastify';
import type { Session } from './sessions.repository.js';

export interface SessionRequest extends FastifyRequest {
  session: Session;
}

/** Who may call a route or controller. Without this decorator, any signed-in user may. */
export const Access = Reflector.createDecorator<'public' | 'editor'>();

export const CurrentSession = createParamDecorator(
  (_data: unknown, context: ExecutionContext): Session =>
    context.switchToHttp().getRequest<SessionRequest>().session,
);

export const CurrentUserId = createParamDecorator(
  (_data: unknown, context: ExecutionContext): string =>
    context.switchToHttp().getRequest<SessionRequest>().session.userId,
);
