import { useEffect, useState } from 'react';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import type { LiveExam } from '@/src/lib/api/api';
import { useServerTimeSelector } from '@/src/lib/hooks/use-server-time';
import { MINUTE_MS } from '@/src/lib/i18n/format';
import { isEntryPossible, useLivePhase } from './live-phase';
import { getReminderTimeMs } from './reminders';
import { useLiveAttempt } from './use-live-attempt';
import { useSpreadRequest } from './use-spread-request';

/** A user who has not entered this long after the start is a late entrant and must confirm. */
const AUTOMATIC_ENTRY_TIMEOUT_MS = 2 * MINUTE_MS;
const KEEP_AWAKE_TAG = 'lobby';

/**
 * Enters `exam` at its start for a registered user who was already waiting in the lobby.
 * Returns true from the start until the entry succeeds or times out.
 */
export function useAutomaticEntry(
  exam: LiveExam,
  enterExam: () => Promise<{ error?: unknown }>,
): boolean {
  const isFocused = useIsFocused();
  const phase = useLivePhase(exam);
  const attempt = useLiveAttempt(exam);
  const [wasWaiting, setWasWaiting] = useState(false);
  if (phase === 'upcoming' && !wasWaiting) {
    setWasWaiting(true);
  }
  const startTimeMs = Date.parse(exam.startsAt);
  const hasTimedOut = useServerTimeSelector(
    (timeMs) => timeMs > startTimeMs + AUTOMATIC_ENTRY_TIMEOUT_MS,
  );
  const isEligible =
    isEntryPossible(phase) && exam.isRegistered && !attempt?.isFinished && !hasTimedOut;
  const isEntering = isEligible && phase === 'open' && wasWaiting;
  const isStartNear = useServerTimeSelector((timeMs) => timeMs >= getReminderTimeMs(exam));

  // A screen timeout during the wait would suspend the app before it can enter.
  useKeepAwakeWhile(isEligible && isFocused && isStartNear);
  useSpreadRequest({
    dueTimeMs: isEntering ? startTimeMs : Infinity,
    spreadWindowMs: exam.spreadWindowMs,
    sendRequest: enterExam,
  });
  return isEntering;
}

function useKeepAwakeWhile(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    // Both calls reject on Android when the activity is gone, and then no screen needs the lock.
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);
    return () => void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
  }, [isEnabled]);
}
