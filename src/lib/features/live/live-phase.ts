import type { LiveExam } from '@/src/lib/api/api';
import { useServerTimeSelector } from '@/src/lib/hooks/use-server-time';
import { useAppSelector } from '@/src/lib/store/hooks';
import { selectLocalAttempts } from '../attempt/attempts-slice';

export type LivePhase = 'upcoming' | 'open' | 'entryClosed' | 'ended' | 'cancelled';

/** Compares `timeMs` with the server's timestamps, since `status` is only as recent as its response. */
export function getLivePhase(exam: LiveExam, timeMs: number): LivePhase {
  if (exam.status === 'cancelled') return 'cancelled';
  if (timeMs < Date.parse(exam.startsAt)) return 'upcoming';
  if (timeMs >= Date.parse(exam.endsAt)) return 'ended';
  return timeMs <= Date.parse(exam.entryClosesAt) ? 'open' : 'entryClosed';
}

export function useLivePhase(exam: LiveExam): LivePhase {
  return useServerTimeSelector((timeMs) => getLivePhase(exam, timeMs));
}

type ExamGroups = Record<'running' | 'upcoming' | 'past', LiveExam[]>;

/** Groups `exams`, which are ordered latest first. `running` and `upcoming` are earliest first. */
export function useExamGroups(exams: LiveExam[]): ExamGroups {
  // The selector must return a primitive, so that only a change of phase re-renders the caller.
  const phases = useServerTimeSelector((timeMs) =>
    exams.map((exam) => getLivePhase(exam, timeMs)).join(),
  ).split(',');
  const filterByPhase = (...expectedPhases: LivePhase[]): LiveExam[] =>
    exams.filter((_exam, index) => expectedPhases.some((phase) => phase === phases[index]));
  return {
    running: filterByPhase('open', 'entryClosed').reverse(),
    upcoming: filterByPhase('upcoming').reverse(),
    past: filterByPhase('ended'),
  };
}

export interface LiveAttempt {
  id: string;
  isFinished: boolean;
}

/** Returns the user's attempt. The device's copy takes precedence, since `exam` can be outdated. */
export function useLiveAttempt(exam: LiveExam): LiveAttempt | null {
  const phase = useLivePhase(exam);
  const local = useAppSelector((state) =>
    Object.values(selectLocalAttempts(state)).find(({ header }) => header.refId === exam.id),
  );
  const id = local?.header.id ?? exam.attempt?.id;
  const isSubmitted = local
    ? local.progress.submittedAt !== null
    : exam.attempt?.state !== 'in_progress';
  return id === undefined ? null : { id, isFinished: isSubmitted || phase === 'ended' };
}
