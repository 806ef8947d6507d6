import DataLoader from 'dataloader';
import { ApiError } from '../http/api-error.js';

const BATCH_WINDOW_MS = 2;
const MAX_BATCH_SIZE = 250;
const MAX_PENDING_COUNT = 5000;

/** Joins concurrent calls into one database statement, and refuses calls beyond a bounded queue. */
export class Batcher<Input, Output> {
  private readonly loader: DataLoader<Input, Output>;
  private pendingCount = 0;

  /** `runBatch` returns one output, or one Error, per input and in the same order. */
  constructor(runBatch: (inputs: readonly Input[]) => Promise<(Output | Error)[]>) {
    this.loader = new DataLoader(runBatch, {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: (dispatch): void => void setTimeout(dispatch, BATCH_WINDOW_MS),
    });
  }

  async run(input: Input): Promise<Output> {
    if (this.pendingCount >= MAX_PENDING_COUNT) {
      throw new ApiError('service_unavailable', `${MAX_PENDING_COUNT} requests are pending`, {
        retryAfterSeconds: 2,
      });
    }
    this.pendingCount++;
    try {
      return await this.loader.load(input);
    } finally {
      this.pendingCount--;
    }
  }
}
