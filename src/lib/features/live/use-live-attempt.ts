import type { LiveExam } from '@/src/lib/api/api';
import { useAppSelector } from '@/src/lib/store/hooks';
import { selectLocalAttempts } from '../attempt/attempts-slice';
import { useLivePhase } from './live-phase';

export interface LiveAttempt {
  id: string;
  isFinished: boolean;
}

/** Returns the user's attempt. The device's copy takes precedence, since `exam` can be outdated. */
export function useLiveAttempt(exam: LiveExam): LiveAttempt | null {
  const phase = useLivePhase(exam);
  const localAttempt = useAppSelector((state) =>
    Object.values(selectLocalAttempts(state)).find(({ header }) => header.refId === exam.id),
  );
  const id = localAttempt?.header.id ?? exam.attempt?.id;
  const isSubmitted = localAttempt
    ? localAttempt.progress.submittedAt !== null
    : exam.attempt?.state !== 'in_progress';
  return id === undefined ? null : { id, isFinished: isSubmitted || phase === 'ended' };
}
