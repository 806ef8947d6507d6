import { eq } from 'drizzle-orm';
import type { AttemptKind } from '../attempts/attempts.schemas.js';
import { deleteCode } from '../auth/sign-in-codes.repository.js';
import type { Executor } from '../database/database.js';
import { users } from '../database/schema/accounts.js';
import { attempts } from '../database/schema/attempts.js';
import { getAccount } from '../profile/users.repository.js';
import { deleteUnusedSnapshots } from '../snapshots/snapshots.repository.js';

/** Kinds whose questions are selected from one user's history, and therefore reveal it. */
const PERSONALIZED_KINDS: AttemptKind[] = ['practice', 'daily', 'retry'];

/** Rows that reference the user cascade. Published rankings and redemptions lose the reference. */
export async function eraseAccount(transaction: Executor, userId: string): Promise<void> {
  const { email } = await getAccount(transaction, userId, { forUpdate: true });
  // Locks in id order, as saves, scoring and ranking do; the cascade locks in no particular order.
  // A ranking in progress therefore commits first, and keeps an anonymous row.
  const ownAttempts = await transaction
    .select({ kind: attempts.kind, snapshotId: attempts.snapshotId })
    .from(attempts)
    .where(eq(attempts.userId, userId))
    .orderBy(attempts.id)
    .for('update');

  await transaction.delete(users).where(eq(users.id, userId));
  await deleteCode(transaction, email);
  await deleteUnusedSnapshots(
    transaction,
    ownAttempts
      .filter((attempt) => PERSONALIZED_KINDS.includes(attempt.kind))
      .map((attempt) => attempt.snapshotId),
  );
}
