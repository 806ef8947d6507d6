import type { AnswerInput, Attempt, FinishTimingGroupRequest } from '@/src/lib/api/api';
import type { Language } from '@/src/lib/i18n/language';

export interface LocalAnswer extends AnswerInput {
  /** What the server has not acknowledged: a selection or mark, only the time spent, or nothing. */
  pendingChange: 'choice' | 'time' | null;
}

export interface AttemptOptions {
  /** The default language of the questions. */
  language: Language;
  /** Delays the requests that follow the deadline, so that participants do not send them at once. */
  finalSyncDelayMs: number;
}

export type AttemptHeader = Pick<Attempt, 'id' | 'kind' | 'refId' | 'level' | 'title'> &
  AttemptOptions;

export interface AttemptProgress {
  questionIndex: number;
  /** Empty for an untimed attempt. The last entry is the deadline. */
  timingGroupEndsMs: number[];
  /** Early finishes that the server has not acknowledged, oldest first. */
  pendingFinishes: FinishTimingGroupRequest[];
  /** When the user submitted. The attempt stays on the device until the server confirms it. */
  submittedAt: string | null;
  isFinishedOnServer: boolean;
}

/** An attempt on the device. Its header, its progress and each answer are stored separately. */
export interface LocalAttempt {
  header: AttemptHeader;
  progress: AttemptProgress;
  answers: Record<string, LocalAnswer>;
}

export function getDeadlineMs(progress: AttemptProgress): number {
  return progress.timingGroupEndsMs.at(-1) ?? Infinity;
}

/** Returns the timing group that is open at `timeMs`, or null once the attempt is finished. */
export function getOpenGroupIndex(progress: AttemptProgress, timeMs: number): number | null {
  if (
    progress.submittedAt !== null ||
    progress.isFinishedOnServer ||
    timeMs >= getDeadlineMs(progress)
  ) {
    return null;
  }
  return progress.timingGroupEndsMs.filter((endMs) => endMs <= timeMs).length;
}

export function isAttemptFinished(progress: AttemptProgress, timeMs: number): boolean {
  return getOpenGroupIndex(progress, timeMs) === null;
}

/** Returns the unacknowledged answers in `clientSeq` order. */
export function getPendingAnswers(attempt: LocalAttempt): LocalAnswer[] {
  return Object.values(attempt.answers)
    .filter((answer) => answer.pendingChange !== null)
    .sort((first, second) => first.clientSeq - second.clientSeq);
}

export function countPendingChoices(answers: LocalAnswer[]): number {
  return answers.filter((answer) => answer.pendingChange === 'choice').length;
}

export function countAnswered(attempt: LocalAttempt): number {
  return Object.values(attempt.answers).filter((answer) => answer.chosenIndex !== null).length;
}
