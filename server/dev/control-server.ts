import Fastify, { type FastifyInstance } from 'fastify';
import type { Database } from '../src/database/database.js';
import type { User } from '../src/database/schema/accounts.js';
import { requireFound } from '../src/http/api-error.js';
import { runDueWork } from '../src/jobs/run-due-work.js';
import { issueActivationCodes } from '../src/subscription/activation-codes.js';
import type { Plan } from '../src/subscription/subscription.schemas.js';
import type { AdjustableClock } from './adjustable-clock.js';
import { listAnswerKeys } from './answer-keys.js';
import type { FakeSmtpServer } from './fake-smtp-server.js';
import { copyResult, insertTestBookmarks } from './test-history.js';
import { insertTestLiveExam } from './test-live-exams.js';
import { signInTestUser } from './test-users.js';

export interface ControlTargets {
  database: Database;
  clock: AdjustableClock;
  smtpServer: FakeSmtpServer;
}

/** Routes for developers and end-to-end tests. They bypass sign-in, so listen on loopback only. */
export function createControlServer({
  database,
  clock,
  smtpServer,
}: ControlTargets): FastifyInstance {
  const server = Fastify();

  server.get<{ Params: { email: string } }>('/mailbox/:email', ({ params }) =>
    requireFound(smtpServer.findLatestMail(params.email), 'mailbox', params.email),
  );

  server.post<{ Body: { now?: string; advanceMs?: number } }>('/clock', async ({ body }) => {
    if (body.now) clock.set(new Date(body.now));
    clock.advance(body.advanceMs ?? 0);
    await runDueWork(database, clock.now());
    return { now: clock.now() };
  });

  server.post<{ Body: Partial<User> }>('/users', ({ body }) =>
    signInTestUser(database, body, clock.now()),
  );

  server.post<{ Body: { mockTestId?: string; startsAt: string; endsAt?: string } }>(
    '/live-exams',
    ({ body: { mockTestId = 'rrb-ntpc-live-1', startsAt, endsAt } }) =>
      insertTestLiveExam(
        database,
        mockTestId,
        new Date(startsAt),
        endsAt ? new Date(endsAt) : undefined,
      ),
  );

  server.post<{ Body: Plan }>('/activation-codes', async ({ body }) => {
    const [code] = await issueActivationCodes(database, body, 1, clock.now());
    return { code };
  });

  server.get<{ Params: { id: string } }>('/attempts/:id/keys', ({ params }) =>
    listAnswerKeys(database, params.id),
  );

  server.post<{ Params: { id: string }; Body: { count: number } }>(
    '/attempts/:id/copies',
    ({ params, body }) => copyResult(database, params.id, body.count),
  );

  server.post<{ Params: { id: string }; Body: { count: number } }>(
    '/users/:id/bookmarks',
    ({ params, body }) => insertTestBookmarks(database, params.id, body.count, clock.now()),
  );

  return server;
}
