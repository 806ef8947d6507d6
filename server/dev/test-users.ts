import { randomUUID } from 'node:crypto';
import { createSession } from '../src/auth/sessions.repository.js';
import type { Executor } from '../src/database/database.js';
import type { User } from '../src/database/schema/accounts.js';
import { updateUser, upsertUser } from '../src/profile/users.repository.js';

export interface SignedInUser {
  userId: string;
  email: string;
  token: string;
}

/** Creates or updates a user and opens a session, without the sign-in mail. */
export async function signInTestUser(
  executor: Executor,
  values: Partial<User>,
  now: Date,
): Promise<SignedInUser> {
  const email = values.email ?? `${randomUUID()}@kasauti.test`;
  const { id: userId } = await upsertUser(executor, email, now);
  await updateUser(executor, userId, { ...values, email });
  return { userId, email, token: await createSession(executor, userId, now) };
}
