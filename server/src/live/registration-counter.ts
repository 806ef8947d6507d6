import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { createLookupBatcher } from '../common/batcher.js';
import { SECOND_MS } from '../common/time.js';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { countRegistrations } from './live-exams.repository.js';

const MIN_CACHED_COUNT = 1000;
const CACHE_TTL_MS = 30 * SECOND_MS;
const MAX_CACHED_EXAM_COUNT = 1000;

/** Counting takes time in proportion to the count, so a large one is reused. A small one is exact. */
@Injectable()
export class RegistrationCounter {
  private readonly largeCounts = new LRUCache<string, number>({
    max: MAX_CACHED_EXAM_COUNT,
    ttl: CACHE_TTL_MS,
  });
  private readonly batcher = createLookupBatcher(
    (liveExamIds) => countRegistrations(this.database, liveExamIds),
    (row) => row.liveExamId,
  );

  constructor(@InjectDatabase() private readonly database: Database) {}

  async getCount(liveExamId: string): Promise<number> {
    const cachedCount = this.largeCounts.get(liveExamId);
    if (cachedCount !== undefined) return cachedCount;
    const count = (await this.batcher.run(liveExamId))?.registeredCount ?? 0;
    if (count >= MIN_CACHED_COUNT) this.largeCounts.set(liveExamId, count);
    return count;
  }
}
