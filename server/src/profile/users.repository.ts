import { eq, getTableColumns } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { entitlements, users, type User } from '../database/schema/accounts.js';
import { ApiError } from '../http/api-error.js';

export interface Account extends User {
  entitlement: { plan: string; expiresAt: Date } | null;
}

export async function upsertUser(executor: Executor, email: string, now: Date): Promise<User> {
  const [user] = await executor
    .insert(users)
    .values({ email, createdAt: now })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  return user;
}

/** With `forUpdate`, the row lock serializes the user's quota changes until the transaction ends. */
export async function getAccount(
  executor: Executor,
  userId: string,
  { forUpdate = false } = {},
): Promise<Account> {
  const query = executor
    .select({
      ...getTableColumns(users),
      entitlement: { plan: entitlements.plan, expiresAt: entitlements.expiresAt },
    })
    .from(users)
    .leftJoin(entitlements, eq(entitlements.userId, users.id))
    .where(eq(users.id, userId));
  const [account] = await (forUpdate ? query.for('no key update', { of: users }) : query);
  if (!account) throw new ApiError('unauthenticated', 'The account of this session was deleted');
  return account;
}

export async function updateUser(
  executor: Executor,
  userId: string,
  values: Partial<User>,
): Promise<void> {
  await executor.update(users).set(values).where(eq(users.id, userId));
}
