import { advanceServerClock, callControl } from './backend';

export const MINUTE_MS = 60_000;

export interface ScheduledExam {
  id: string;
  startsAt: string;
  endsAt: string;
}

export async function getServerTimeMs(): Promise<number> {
  return Date.parse((await callControl<{ now: string }>('POST', '/clock', {})).now);
}

/** Schedules an exam `startOffsetMs` from the server's time. The default mock lasts 90 minutes. */
export async function scheduleLiveExam(
  startOffsetMs: number,
  mockTestId = 'rrb-ntpc-live-1',
): Promise<ScheduledExam> {
  const startsAt = new Date((await getServerTimeMs()) + startOffsetMs).toISOString();
  return callControl('POST', '/live-exams', { mockTestId, startsAt });
}

/** Moves the server's clock to `offsetMs` after `timestamp`. */
export async function advanceServerClockTo(timestamp: string, offsetMs: number): Promise<void> {
  await advanceServerClock(Date.parse(timestamp) + offsetMs - (await getServerTimeMs()));
}
