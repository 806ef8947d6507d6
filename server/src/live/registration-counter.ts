import { Injectable } from '@nestjs/common';
import { count, inArray, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { createLookupBatcher } from '../common/batcher.js';
import { SECOND_MS } from '../common/time.js';
import type { Database, Executor } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { liveRegistrations } from '../database/schema/live.js';

const MIN_CACHED_COUNT = 1000;
const CACHE_TTL_MS = 30 * SECOND_MS;
const MAX_CACHED_EXAM_COUNT = 1000;

export interface RegistrationCounts {
  registeredCount: number;
  /** The registrations that used a free live exam. */
  freeRegistrationCount: number;
}

const NO_REGISTRATIONS: RegistrationCounts = { registeredCount: 0, freeRegistrationCount: 0 };

/** Counting takes time in proportion to the count, so a large one is reused. A small one is exact. */
@Injectable()
export class RegistrationCounter {
  private readonly largeCounts = new LRUCache<string, RegistrationCounts>({
    max: MAX_CACHED_EXAM_COUNT,
    ttl: CACHE_TTL_MS,
  });
  private readonly batcher = createLookupBatcher(
    (liveExamIds) => countRegistrations(this.database, liveExamIds),
    (row) => row.liveExamId,
  );

  constructor(@InjectDatabase() private readonly database: Database) {}

  async getCounts(liveExamId: string): Promise<RegistrationCounts> {
    const cachedCounts = this.largeCounts.get(liveExamId);
    if (cachedCounts) return cachedCounts;
    const counts = (await this.batcher.run(liveExamId)) ?? NO_REGISTRATIONS;
    if (counts.registeredCount >= MIN_CACHED_COUNT) this.largeCounts.set(liveExamId, counts);
    return counts;
  }
}

/** Returns no row for an exam without registrations. */
function countRegistrations(
  executor: Executor,
  liveExamIds: readonly string[],
): Promise<(RegistrationCounts & { liveExamId: string })[]> {
  const { liveExamId, usedFreeQuota } = liveRegistrations;
  return executor
    .select({
      liveExamId,
      registeredCount: count(),
      freeRegistrationCount: sql`count(*) filter (where ${usedFreeQuota})`.mapWith(Number),
    })
    .from(liveRegistrations)
    .where(inArray(liveExamId, liveExamIds))
    .groupBy(liveExamId);
}
