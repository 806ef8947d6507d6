import type { onRequestHookHandler } from 'fastify';
import type pg from 'pg';
import { ApiError } from './api-error.js';

const MAX_WAITING_QUERY_COUNT = 200;
const RETRY_AFTER_SECONDS = 2;

/** Saves have priority, within the bounded queue of their batcher. Liveness needs no database. */
const ALWAYS_ADMITTED_ROUTES = ['/attempts/:id/answers', '/health/live'];

export function createOverloadError(queueLength: number): ApiError {
  return new ApiError('service_unavailable', `${queueLength} operations are already queued`, {
    retryAfterSeconds: RETRY_AFTER_SECONDS,
  });
}

/** Refuses a request, before its body is read, while too many queries wait for a connection. */
export function createOverloadHook(pool: pg.Pool): onRequestHookHandler {
  return (request, _reply, done) => {
    const isRefused =
      pool.waitingCount >= MAX_WAITING_QUERY_COUNT &&
      !ALWAYS_ADMITTED_ROUTES.includes(request.routeOptions.url ?? '');
    done(isRefused ? createOverloadError(pool.waitingCount) : undefined);
  };
}
