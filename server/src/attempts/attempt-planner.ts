import type { Executor } from '../database/database.js';
import type { Attempt, attempts } from '../database/schema/attempts.js';
import type { Account } from '../profile/users.repository.js';
import { createSchedule } from './attempt-timing.js';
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

export function createAttemptRow(
  plan: AttemptPlan,
  userId: string,
  { kind, refId, clientId }: StartAttemptRequest,
  now: Date,
): typeof attempts.$inferInsert {
  const schedule = createSchedule(plan.timingGroupEnds, plan.answersCloseAt);
  return { ...plan, ...schedule, userId, kind, refId, clientId, startedAt: now };
}
