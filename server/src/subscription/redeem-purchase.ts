import { and, eq, sql } from 'drizzle-orm';
import { addMs, DAY_MS } from '../common/time.js';
import type { Executor } from '../database/database.js';
import { entitlements } from '../database/schema/accounts.js';
import { redemptions } from '../database/schema/subscription.js';
import { ApiError } from '../http/api-error.js';
import { getAccount } from '../profile/users.repository.js';
import type { Purchase } from './receipt-validator.js';

/** Binds `purchase` to the user and extends the entitlement. Idempotent for the same user. */
export async function redeemPurchase(
  transaction: Executor,
  userId: string,
  purchase: Purchase,
  now: Date,
): Promise<void> {
  const { purchaseId, planId } = purchase;
  // Excludes a concurrent deletion of the account.
  await getAccount(transaction, userId, { forUpdate: true });

  const { rowCount } = await transaction
    .insert(redemptions)
    .values({ purchaseId, userId, planId, redeemedAt: now })
    .onConflictDoNothing();
  if (rowCount === 1) return extendEntitlement(transaction, userId, purchase, now);

  const isOwn = and(eq(redemptions.purchaseId, purchaseId), eq(redemptions.userId, userId));
  if ((await transaction.$count(redemptions, isOwn)) === 0) {
    throw new ApiError('receipt_already_used', 'The receipt is bound to another account');
  }
}

async function extendEntitlement(
  transaction: Executor,
  userId: string,
  { planId: plan, durationDays }: Purchase,
  now: Date,
): Promise<void> {
  const durationMs = durationDays * DAY_MS;
  await transaction
    .insert(entitlements)
    .values({ userId, plan, expiresAt: addMs(now, durationMs) })
    .onConflictDoUpdate({
      target: entitlements.userId,
      set: {
        plan,
        expiresAt: sql`greatest(${entitlements.expiresAt}, ${now}) + ${durationMs} * interval '1 millisecond'`,
      },
    });
}
