import type { Executor } from '../database/database.js';
import type { Attempt } from '../database/schema/attempts.js';
import type { Account } from '../profile/users.repository.js';
import type { StartAttemptRequest } from './attempts.schemas.js';

export interface PlanContext {
  transaction: Executor;
  /** Locked for update in `transaction`. */
  account: Account;
  request: StartAttemptRequest;
  now: Date;
}

export type AttemptPlan = Pick<Attempt, 'snapshotId' | 'timingGroupEnds'> &
  Partial<Pick<Attempt, 'level' | 'sectionChoices' | 'answersCloseAt' | 'isCompared'>>;

/** What differs between attempt kinds: it checks access, uses quota and chooses the questions. */
export type AttemptPlanner = (context: PlanContext) => Promise<AttemptPlan>;
