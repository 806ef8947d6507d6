import { eq } from 'drizzle-orm';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Database } from '../src/database/database.js';
import type { User } from '../src/database/schema/accounts.js';
import { attempts } from '../src/database/schema/attempts.js';
import { requireFound } from '../src/http/api-error.js';
import { runDueWork } from '../src/jobs/run-due-work.js';
import { listSnapshotQuestions } from '../src/snapshots/snapshots.repository.js';
import type { AdjustableClock } from './adjustable-clock.js';
import type { FakeSmtpServer } from './fake-smtp-server.js';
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

  server.get<{ Params: { id: string } }>('/attempts/:id/keys', async ({ params }) => {
    const rows = await database.select().from(attempts).where(eq(attempts.id, params.id));
    const { snapshotId } = requireFound(rows.at(0), 'attempt', params.id);
    const questions = await listSnapshotQuestions(database, snapshotId);
    return questions.map(({ id, correctIndex }) => ({ questionId: id, correctIndex }));
  });

  return server;
}
