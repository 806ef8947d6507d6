import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import type { Database, Executor } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { lockEdits } from '../database/edit-lock.js';
import { ApiError } from '../http/api-error.js';
import { freezeOpenedExams } from '../live/freeze-live-exam.js';

export interface EditContext {
  transaction: Executor;
  editorId: string;
  now: Date;
  /** The values of `auditColumns` for every row that the edit changes. */
  audit: { updatedBy: string; updatedAt: Date };
}

type Edit<Result> = (context: EditContext) => Promise<Result>;

@Injectable()
export class EditRunner {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Runs `edit` in a transaction, after every earlier edit has ended. */
  run<Result>(editorId: string, edit: Edit<Result>): Promise<Result> {
    return this.runWithoutFreezing(editorId, async (context) => {
      await freezeOpenedExams(context.transaction, context.now);
      return edit(context);
    });
  }

  /**
   * For an edit that changes no paper and locks users. Freezing first would lock an exam before
   * its users, and deadlock with entries, which lock in the opposite order.
   */
  runWithoutFreezing<Result>(editorId: string, edit: Edit<Result>): Promise<Result> {
    return this.database.transaction(async (transaction) => {
      await lockEdits(transaction);
      const now = this.clock.now();
      return edit({ transaction, editorId, now, audit: { updatedBy: editorId, updatedAt: now } });
    });
  }
}

export function requireRevision(storedRevision: number, revision: number): void {
  if (storedRevision !== revision) {
    throw new ApiError('edit_conflict', `revision is ${revision}, but ${storedRevision} is stored`);
  }
}
