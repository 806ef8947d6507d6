import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import { computeSha256 } from '../common/hash.js';
import { addMs, DAY_MS } from '../common/time.js';
import type { Executor } from '../database/database.js';
import { sessions, users } from '../database/schema/accounts.js';

const SESSION_LIFETIME_MS = 30 * DAY_MS;

export interface Session {
  tokenHash: string;
  userId: string;
  isEditor: boolean;
}

/** Returns the token, of which only the hash is stored. */
export async function createSession(
  executor: Executor,
  userId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = addMs(now, SESSION_LIFETIME_MS);
  await executor.insert(sessions).values({ tokenHash: computeSha256(token), userId, expiresAt });
  return token;
}

export function findSessions(
  executor: Executor,
  tokenHashes: readonly string[],
  now: Date,
): Promise<Session[]> {
  return executor
    .select({ tokenHash: sessions.tokenHash, userId: sessions.userId, isEditor: users.isEditor })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(sql`${sessions.tokenHash} = any(${sql.param(tokenHashes)})`, gt(sessions.expiresAt, now)),
    );
}

export async function renewSession(executor: Executor, session: Session, now: Date): Promise<void> {
  await executor
    .update(sessions)
    .set({ expiresAt: addMs(now, SESSION_LIFETIME_MS) })
    .where(eq(sessions.tokenHash, session.tokenHash));
}

export async function deleteSession(executor: Executor, session: Session): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.tokenHash, session.tokenHash));
}

export async function deleteExpiredSessions(executor: Executor, now: Date): Promise<void> {
  await executor.delete(sessions).where(lte(sessions.expiresAt, now));
}
