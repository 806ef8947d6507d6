import type { LiveWindowRequest } from '@/src/lib/api/api';

export interface LiveWindow {
  startMs: number;
  /** Undefined for the mock's own duration. Moving the start keeps the duration. */
  durationMs?: number;
}

export function createWindowRequest({ startMs, durationMs }: LiveWindow): LiveWindowRequest {
  return {
    startsAt: new Date(startMs).toISOString(),
    endsAt: durationMs === undefined ? undefined : new Date(startMs + durationMs).toISOString(),
  };
}
