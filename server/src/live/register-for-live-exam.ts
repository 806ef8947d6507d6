import { and, eq } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { liveRegistrations, type LiveExam } from '../database/schema/live.js';
import { consumeQuota } from '../profile/quota.js';
import type { Account } from '../profile/users.repository.js';
import { requireEntryNotClosed } from './live-schedule.js';

/** Idempotent. `account` must have been read `forUpdate` in `transaction`. */
export async function registerForLiveExam(
  transaction: Executor,
  account: Account,
  liveExam: LiveExam,
  now: Date,
): Promise<void> {
  requireEntryNotClosed(liveExam, now);
  const isOwnRegistration = and(
    eq(liveRegistrations.liveExamId, liveExam.id),
    eq(liveRegistrations.userId, account.id),
  );
  if ((await transaction.$count(liveRegistrations, isOwnRegistration)) > 0) return;

  const usedFreeQuota = await consumeQuota(transaction, account, 'freeLiveUsed', true, now);
  await transaction
    .insert(liveRegistrations)
    .values({ liveExamId: liveExam.id, userId: account.id, usedFreeQuota });
}
