import {
  Catch,
  HttpException,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import {
  describeError,
  isDeletedUserError,
  isTransientDatabaseError,
} from '../database/database-errors.js';
import { ApiError, ERROR_STATUSES, type ErrorCode } from './api-error.js';

const FRAMEWORK_ERROR_CODES: Record<number, ErrorCode | undefined> = {
  400: 'invalid_request',
  404: 'not_found',
  413: 'payload_too_large',
  415: 'invalid_request',
  503: 'service_unavailable',
};

/** Sends every error as an `ErrorResponse`. */
@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiErrorFilter.name);

  catch(exception: unknown, host: ArgumentsHost): void {
    const { code, message, fields } = this.toApiError(exception);
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    if (fields.retryAfterSeconds) reply.header('retry-after', fields.retryAfterSeconds);
    reply.status(ERROR_STATUSES[code]).send({ code, message, ...fields });
  }

  private toApiError(exception: unknown): ApiError {
    if (exception instanceof ApiError) return exception;
    if (exception instanceof HttpException) {
      const code = FRAMEWORK_ERROR_CODES[exception.getStatus()];
      if (code) return new ApiError(code, exception.message);
    }
    if (isDeletedUserError(exception)) {
      return new ApiError('unauthenticated', 'The account was deleted during the request');
    }
    this.logger.error(describeError(exception));
    return isTransientDatabaseError(exception)
      ? new ApiError('service_unavailable', 'The database is unavailable', { retryAfterSeconds: 2 })
      : new ApiError('internal_error', 'Unexpected server error');
  }
}
