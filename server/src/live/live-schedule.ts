import { addMs, MINUTE_MS, SECOND_MS } from '../common/time.js';
import type { LiveExam } from '../database/schema/live.js';
import { ApiError } from '../http/api-error.js';

const ENTRY_CUTOFF_MS = 10 * MINUTE_MS;
export const ANSWER_GRACE_MS = 120 * SECOND_MS;
export const RANKING_DELAY_MS = 30 * MINUTE_MS;

const SPREAD_MS_PER_REGISTRATION = 1;
const MAX_SPREAD_MS = 20 * SECOND_MS;

export const LIVE_STATUSES = ['scheduled', 'open', 'closed', 'ranked', 'cancelled'] as const;
export type LiveStatus = (typeof LIVE_STATUSES)[number];

export function getEntryCloseTime(endsAt: Date): Date {
  return addMs(endsAt, -ENTRY_CUTOFF_MS);
}

export function getAnswersCloseTime(endsAt: Date): Date {
  return addMs(endsAt, ANSWER_GRACE_MS);
}

export function getRankingTime(endsAt: Date): Date {
  return addMs(endsAt, RANKING_DELAY_MS);
}

/** The window over which apps spread their entry, their final save and their result request. */
export function getSpreadWindowMs(registeredCount: number): number {
  return Math.min(registeredCount * SPREAD_MS_PER_REGISTRATION, MAX_SPREAD_MS);
}

export function getLiveStatus({ stage, startsAt, endsAt }: LiveExam, now: Date): LiveStatus {
  if (stage !== 'scheduled' || now < startsAt) return stage;
  return now < endsAt ? 'open' : 'closed';
}

export function requireEntryNotClosed({ id, stage, endsAt }: LiveExam, now: Date): void {
  if (stage !== 'scheduled' || now > getEntryCloseTime(endsAt)) {
    throw new ApiError('live_entry_closed', `Live exam ${id} no longer admits participants`);
  }
}
