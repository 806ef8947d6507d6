import { addMs, clampTime, MINUTE_MS } from '../common/time.js';
import type { Attempt } from '../database/schema/attempts.js';
import type { TestOutline } from '../exams/test-outline.js';

export function computeTimingGroupEnds(
  start: Date,
  timingGroups: TestOutline['timingGroups'],
): Date[] {
  let end = start;
  return timingGroups.map((group) => (end = addMs(end, group.durationMin * MINUTE_MS)));
}

/**
 * Ends a group at `finishedAt` and moves each later group forward by the unused time, so it keeps
 * its own duration. Repeating the call changes nothing.
 */
export function endTimingGroupEarly(
  { startedAt, timingGroupEnds }: Pick<Attempt, 'startedAt' | 'timingGroupEnds'>,
  groupIndex: number,
  finishedAt: Date,
): Date[] {
  const groupStart = timingGroupEnds[groupIndex - 1] ?? startedAt;
  const groupEnd = timingGroupEnds[groupIndex];
  const unusedMs = groupEnd.getTime() - clampTime(finishedAt, groupStart, groupEnd).getTime();
  return timingGroupEnds.map((end, index) => (index < groupIndex ? end : addMs(end, -unusedMs)));
}

/** Returns the columns that follow from the end times of the timing groups. */
export function createSchedule(
  timingGroupEnds: Date[],
  answersCloseAt?: Date | null,
): Pick<Attempt, 'timingGroupEnds' | 'deadline' | 'dueAt'> {
  const deadline = timingGroupEnds.at(-1) ?? null;
  // An answer received exactly at `answersCloseAt` still counts.
  return { timingGroupEnds, deadline, dueAt: answersCloseAt ? addMs(answersCloseAt, 1) : deadline };
}

/** A live attempt is auto-submitted at its deadline, though its row changes only when it is scored. */
export function getAttemptState(
  { state, deadline }: Pick<Attempt, 'state' | 'deadline'>,
  now: Date,
): Attempt['state'] {
  return state === 'in_progress' && deadline !== null && deadline <= now ? 'auto_submitted' : state;
}
