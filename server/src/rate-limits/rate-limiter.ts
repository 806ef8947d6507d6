import { Injectable } from '@nestjs/common';
import { eq, lte, sql } from 'drizzle-orm';
import { Clock } from '../common/clock.js';
import { computeSha256 } from '../common/hash.js';
import { addMs, SECOND_MS } from '../common/time.js';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { rateLimits } from '../database/schema/accounts.js';
import { ApiError } from '../http/api-error.js';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** Fixed-window counters in PostgreSQL, shared by all replicas. */
@Injectable()
export class RateLimiter {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Counts one use by `subject`, and throws `rate_limited` when it exceeds the limit. */
  async consume(limit: RateLimit, subject: string): Promise<void> {
    const now = this.clock.now();
    const windowEnd = addMs(now, limit.windowMs);
    const isExpired = lte(rateLimits.resetsAt, now);
    const [{ useCount, resetsAt }] = await this.database
      .insert(rateLimits)
      .values({ keyHash: getKeyHash(limit, subject), useCount: 1, resetsAt: windowEnd })
      .onConflictDoUpdate({
        target: rateLimits.keyHash,
        set: {
          useCount: sql`case when ${isExpired} then 1 else ${rateLimits.useCount} + 1 end`,
          resetsAt: sql`case when ${isExpired} then ${windowEnd} else ${rateLimits.resetsAt} end`,
        },
      })
      .returning();
    if (useCount > limit.maxCount) {
      throw new ApiError('rate_limited', `Limit ${limit.name} of ${limit.maxCount} exceeded`, {
        retryAfterSeconds: Math.ceil((resetsAt.getTime() - now.getTime()) / SECOND_MS),
      });
    }
  }

  /** Reverses one `consume`. */
  async refund(limit: RateLimit, subject: string): Promise<void> {
    await this.database
      .update(rateLimits)
      .set({ useCount: sql`greatest(least(${rateLimits.useCount}, ${limit.maxCount}) - 1, 0)` })
      .where(eq(rateLimits.keyHash, getKeyHash(limit, subject)));
  }

  async deleteExpired(): Promise<void> {
    await this.database.delete(rateLimits).where(lte(rateLimits.resetsAt, this.clock.now()));
  }
}

/** Hashed, since `subject` is an email, a user id or an IP address. */
function getKeyHash(limit: RateLimit, subject: string): string {
  return computeSha256(`${limit.name}:${subject}`);
}
