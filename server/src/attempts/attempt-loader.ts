import { Injectable } from '@nestjs/common';
import { createLookupBatcher, type Batcher } from '../common/batcher.js';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { requireFound } from '../http/api-error.js';
import { prepareAttemptLookup, type AttemptWithSnapshot } from './attempts.repository.js';

/** Reads attempts in batches, since every participant of a live exam asks at the same time. */
@Injectable()
export class AttemptLoader {
  private readonly batcher: Batcher<string, AttemptWithSnapshot | undefined>;

  constructor(@InjectDatabase() database: Database) {
    this.batcher = createLookupBatcher(prepareAttemptLookup(database), (attempt) => attempt.id);
  }

  async getOwnAttempt(userId: string, attemptId: string): Promise<AttemptWithSnapshot> {
    const attempt = await this.batcher.run(attemptId.toLowerCase());
    return requireFound(attempt?.userId === userId ? attempt : undefined, 'attempt', attemptId);
  }
}
