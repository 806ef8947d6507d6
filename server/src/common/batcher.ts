import DataLoader from 'dataloader';
import { Semaphore } from 'es-toolkit';
import { setImmediate, setTimeout } from 'node:timers/promises';
import { createOverloadError } from '../http/overload.js';

const MAX_RUNNING_BATCH_COUNT = 4;
const MAX_PENDING_COUNT = 1000;

export interface BatchLimits {
  /** How long a batch collects calls, once calls overlap. */
  windowMs: number;
  maxBatchSize: number;
}

/**
 * Small batches overlap, so the process handles one batch's requests while PostgreSQL runs another.
 * With one large batch, each is idle while the other works.
 */
const DEFAULT_LIMITS: BatchLimits = { windowMs: 2, maxBatchSize: 48 };

/**
 * Joins concurrent calls into one batch of database work, and refuses calls beyond a bounded queue.
 * A lone call runs at once. Batches grow with the load, so the cost per call falls as it rises.
 */
export class Batcher<Input, Output> {
  private readonly loader: DataLoader<Input, Output>;
  private readonly runningBatches = new Semaphore(MAX_RUNNING_BATCH_COUNT);
  private pendingCount = 0;
  private previousBatchSize = 0;

  /** `runBatch` returns one output per input, in the same order. */
  constructor(
    runBatch: (inputs: readonly Input[]) => Promise<Output[]>,
    private readonly limits = DEFAULT_LIMITS,
  ) {
    this.loader = new DataLoader(
      async (inputs) => {
        this.previousBatchSize = inputs.length;
        try {
          return await runBatch(inputs);
        } finally {
          this.runningBatches.release();
        }
      },
      {
        cache: false,
        maxBatchSize: limits.maxBatchSize,
        batchScheduleFn: (dispatch): void => void this.waitUntilRunnable().then(dispatch),
      },
    );
  }

  async run(input: Input): Promise<Output> {
    if (this.pendingCount >= MAX_PENDING_COUNT) throw createOverloadError(this.pendingCount);
    this.pendingCount++;
    try {
      return await this.loader.load(input);
    } finally {
      this.pendingCount--;
    }
  }

  private async waitUntilRunnable(): Promise<void> {
    await (this.previousBatchSize > 1 ? setTimeout(this.limits.windowMs) : setImmediate());
    await this.runningBatches.acquire();
  }
}

/** Returns a batcher that finds the row of each key, or undefined when `listRows` returns none. */
export function createLookupBatcher<Row>(
  listRows: (keys: readonly string[]) => Promise<Row[]>,
  getKey: (row: Row) => string,
): Batcher<string, Row | undefined> {
  return new Batcher(async (keys) => {
    const rowsByKey = new Map((await listRows(keys)).map((row) => [getKey(row), row]));
    return keys.map((key) => rowsByKey.get(key));
  });
}
