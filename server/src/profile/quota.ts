import type { Executor } from '../database/database.js';
import { ApiError } from '../http/api-error.js';
import { updateUser, type Account } from './users.repository.js';

export const FREE_LIMITS = { freeMocksUsed: 5, freeLiveUsed: 3 } as const;
export type QuotaCounter = keyof typeof FREE_LIMITS;

export function isSubscribed(account: Account, now: Date): boolean {
  return account.entitlement !== null && account.entitlement.expiresAt > now;
}

/** Returns why `account` cannot start a test, or undefined when it can. */
function findAccessRefusal(
  account: Account,
  counter: QuotaCounter,
  isFree: boolean,
  now: Date,
): 'subscription_required' | 'quota_exhausted' | undefined {
  if (isSubscribed(account, now)) return undefined;
  if (!isFree) return 'subscription_required';
  return account[counter] >= FREE_LIMITS[counter] ? 'quota_exhausted' : undefined;
}

export interface TestAccess {
  isLocked: boolean;
  usesFreeQuota: boolean;
}

/** The access to a test that the user has already started or registered for. */
export const GRANTED_ACCESS: TestAccess = { isLocked: false, usesFreeQuota: false };

export function describeAccess(
  account: Account,
  counter: QuotaCounter,
  isFree: boolean,
  now: Date,
): TestAccess {
  const isLocked = findAccessRefusal(account, counter, isFree, now) !== undefined;
  return { isLocked, usesFreeQuota: !isLocked && !isSubscribed(account, now) };
}

/**
 * Uses one free test unless the user is subscribed, and returns whether it did.
 * `account` must have been read `forUpdate` in `transaction`.
 */
export async function consumeQuota(
  transaction: Executor,
  account: Account,
  counter: QuotaCounter,
  isFree: boolean,
  now: Date,
): Promise<boolean> {
  const refusal = findAccessRefusal(account, counter, isFree, now);
  if (refusal) {
    throw new ApiError(
      refusal,
      `No entitlement; isFree is ${isFree}, ${counter} is ${account[counter]}`,
    );
  }
  if (isSubscribed(account, now)) return false;
  await updateUser(transaction, account.id, { [counter]: account[counter] + 1 });
  return true;
}
