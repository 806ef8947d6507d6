import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { computeSha256 } from '../common/hash.js';
import type { Executor } from '../database/database.js';
import { signInCodes } from '../database/schema/accounts.js';

/** Replaces any earlier code of `email`. */
export async function storeCode(
  executor: Executor,
  email: string,
  code: string,
  expiresAt: Date,
): Promise<void> {
  const values = { codeHash: getCodeHash(email, code), tryCount: 0, expiresAt };
  await executor
    .insert(signInCodes)
    .values({ emailHash: computeSha256(email), ...values })
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: values });
}

/** Counts a try against the unexpired code of `email`, if there is one. */
export async function countCodeTry(
  executor: Executor,
  email: string,
  now: Date,
): Promise<{ tryCount: number; expiresAt: Date } | undefined> {
  const [row] = await executor
    .update(signInCodes)
    .set({ tryCount: sql`${signInCodes.tryCount} + 1` })
    .where(and(eq(signInCodes.emailHash, computeSha256(email)), gt(signInCodes.expiresAt, now)))
    .returning();
  return row;
}

/** Returns whether `code` matched. Of concurrent calls, only one deletes the row. */
export async function deleteMatchingCode(
  executor: Executor,
  email: string,
  code: string,
): Promise<boolean> {
  const { rowCount } = await executor
    .delete(signInCodes)
    .where(
      and(
        eq(signInCodes.emailHash, computeSha256(email)),
        eq(signInCodes.codeHash, getCodeHash(email, code)),
      ),
    );
  return rowCount === 1;
}

export async function deleteCode(executor: Executor, email: string): Promise<void> {
  await executor.delete(signInCodes).where(eq(signInCodes.emailHash, computeSha256(email)));
}

export async function deleteExpiredCodes(executor: Executor, now: Date): Promise<void> {
  await executor.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
}

function getCodeHash(email: string, code: string): string {
  return computeSha256(`${email}:${code}`);
}
