import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import path from 'node:path';
import { Piscina } from 'piscina';
import { MINUTE_MS } from '../common/time.js';
import type { ServerConfig } from '../config/server-config.js';

/** `.js` in the build, and `.ts` when the source runs under a loader. */
const MODULE_EXTENSION = path.extname(import.meta.filename);

/** Enough for a file at the limits. A task that needs more fails, and the main thread continues. */
const MAX_HEAP_MB = 384;
const MAX_YOUNG_HEAP_MB = 12;

/** Runs imports and exports off the event loop that saves answers, one at a time to bound memory. */
@Injectable()
export class SpreadsheetWorkerPool implements OnApplicationShutdown {
  private readonly pool = new Piscina({
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: MINUTE_MS,
    resourceLimits: {
      maxOldGenerationSizeMb: MAX_HEAP_MB,
      maxYoungGenerationSizeMb: MAX_YOUNG_HEAP_MB,
    },
  });

  constructor(private readonly config: ConfigService<ServerConfig, true>) {}

  /** Calls the default export of `workerUrl` (no extension) with `task` and the database URL. */
  runTask<Task, Result>(workerUrl: URL, task: Omit<Task, 'databaseUrl'>): Promise<Result> {
    const databaseUrl: string = this.config.get('DATABASE_URL');
    return this.pool.run({ ...task, databaseUrl }, { filename: workerUrl.href + MODULE_EXTENSION });
  }

  /** An unfinished import is rolled back when its connection closes. */
  onApplicationShutdown(): Promise<void> {
    return this.pool.destroy();
  }
}
