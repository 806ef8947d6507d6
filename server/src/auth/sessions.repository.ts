import { and, eq, inArray, lte, sql } from 'drizzle-orm';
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

/** Builds the query once, since every request runs it. */
export function prepareSessionLookup(
  executor: Executor,
): (tokenHashes: readonly string[], now: Date) => Promise<Session[]> {
  const query = executor
    .select({ tokenHash: sessions.tokenHash, userId: sessions.userId, isEditor: users.isEditor })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        sql`${sessions.tokenHash} = any(${sql.placeholder('tokenHashes')})`,
        sql`${sessions.expiresAt} > ${sql.placeholder('now')}`,
      ),
    )
    .prepare('find-sessions');
  return (tokenHashes, now) => query.execute({ tokenHashes, now });
}

export async function renewSessions(
  executor: Executor,
  activeSessions: Session[],
  now: Date,
): Promise<void> {
  const tokenHashes = activeSessions.map((session) => session.tokenHash);
  await executor
    .update(sessions)
    .set({ expiresAt: addMs(now, SESSION_LIFETIME_MS) })
    .where(inArray(sessions.tokenHash, tokenHashes));
}

export async function deleteSession(executor: Executor, session: Session): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.tokenHash, session.tokenHash));
}

export async function deleteExpiredSessions(executor: Executor, now: Date): Promise<void> {
  await executor.delete(sessions).where(lte(sessions.expiresAt, now));
}
