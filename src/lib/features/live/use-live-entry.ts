import type { LiveExam } from '@/src/lib/api/api';
import { useStartAttempt, type StartOptions } from '../attempt/use-start-attempt';
import type { TestSetup } from '../mocks/test-setup';
import { useAutomaticEntry } from './use-automatic-entry';

export interface LiveEntry {
  /** Starts or resumes the attempt, and replaces the lobby with the player. */
  enterExam: () => void;
  isStarting: boolean;
  /** True from the start of the exam until its automatic entry succeeds or times out. */
  isEnteringAutomatically: boolean;
}

export function useLiveEntry(exam: LiveExam, { language, sectionChoices }: TestSetup): LiveEntry {
  const { startAttempt, isStarting } = useStartAttempt();
  const requestEntry = (onError?: StartOptions['onError']): Promise<boolean> =>
    startAttempt(
      { kind: 'live', refId: exam.id, sectionChoices },
      { language, replace: true, spreadWindowMs: exam.spreadWindowMs, onError },
    );
  // A refused start refetches `exam`, so a reschedule or a cancellation ends the retries.
  const isEnteringAutomatically = useAutomaticEntry(exam, async () => {
    let error: unknown;
    await requestEntry((startError) => (error = startError));
    return { error };
  });
  return { enterExam: () => void requestEntry(), isStarting, isEnteringAutomatically };
}
