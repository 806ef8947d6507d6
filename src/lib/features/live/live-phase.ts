import type { LiveExam } from '@/src/lib/api/api';
import { useServerTimeSelector } from '@/src/lib/hooks/use-server-time';

export type LivePhase = 'upcoming' | 'open' | 'entryClosed' | 'ended' | 'cancelled';

/** Compares `timeMs` with the server's timestamps, since `status` is only as recent as its response. */
export function getLivePhase(exam: LiveExam, timeMs: number): LivePhase {
  if (exam.status === 'cancelled') return 'cancelled';
  if (timeMs < Date.parse(exam.startsAt)) return 'upcoming';
  if (timeMs >= Date.parse(exam.endsAt)) return 'ended';
  return timeMs <= Date.parse(exam.entryClosesAt) ? 'open' : 'entryClosed';
}

export function isEntryPossible(phase: LivePhase): phase is 'upcoming' | 'open' {
  return phase === 'upcoming' || phase === 'open';
}

export function useLivePhase(exam: LiveExam): LivePhase {
  return useServerTimeSelector((timeMs) => getLivePhase(exam, timeMs));
}
