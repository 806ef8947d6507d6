import type { LiveExam } from '@/src/lib/api/api';
import { useServerTimeSelector } from '@/src/lib/hooks/use-server-time';
import { getLivePhase, type LivePhase } from './live-phase';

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
