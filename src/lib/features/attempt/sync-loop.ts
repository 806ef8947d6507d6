import { createAction, isAnyOf, type ListenerEffectAPI } from '@reduxjs/toolkit';
import { getBackoffDelayMs } from '@/src/lib/api/backoff';
import {
  connectivityChanged,
  foregroundChanged,
  selectIsForeground,
} from '@/src/lib/api/device-slice';
import { selectIsSessionExpired, selectSession, sessionStarted } from '@/src/lib/api/session-slice';
import type { StoreDependencies } from '@/src/lib/api/store-dependencies';
import { getRetryAfterMs } from '@/src/lib/i18n/error-message';
import { MINUTE_MS } from '@/src/lib/i18n/format';
import type { AppDispatch, AppThunk, RootState, StartListening } from '@/src/lib/store/store-types';
import {
  answerChanged,
  attemptOpened,
  attemptRefreshed,
  attemptSubmitted,
  selectLocalAttempts,
  syncFailureChanged,
  timingGroupFinished,
} from './attempts-slice';
import {
  getDeadlineMs,
  countPendingChoices,
  isAttemptFinished,
  type LocalAttempt,
} from './local-attempt';
import { syncAttempt } from './sync-attempt';

/** Changes within this time share one request. */
const SAVE_DELAY_MS = 2000;
/** The pause between the consecutive requests of a finished attempt. */
const FINAL_REQUEST_DELAY_MS = 50;
/** Bounds the effect of a clock correction on the wait for a deadline. */
const MAX_IDLE_MS = MINUTE_MS;

/** Sends queued requests now, without waiting for the backoff. */
export const syncRequested = createAction('attempts/syncRequested');
const syncLoopStarted = createAction('attempts/syncLoopStarted');

const isUrgentAction = isAnyOf(
  syncRequested,
  attemptSubmitted,
  sessionStarted,
  connectivityChanged,
  foregroundChanged,
);
const isWakeAction = isAnyOf(
  isUrgentAction,
  answerChanged,
  timingGroupFinished,
  attemptOpened,
  attemptRefreshed,
);

/**
 * Updates of the time spent are not input: they wait for the next request. Otherwise every
 * participant of a live exam would send one at the moment that a timing group ends.
 */
function hasUnsentInput({ answers, progress }: LocalAttempt): boolean {
  return (
    countPendingChoices(Object.values(answers)) > 0 ||
    progress.pendingFinishes.length > 0 ||
    progress.submittedAt !== null
  );
}

/** Returns the server time from which `attempt` has a request to send. */
function getDueTimeMs(attempt: LocalAttempt, nowMs: number): number {
  const { header, progress } = attempt;
  const deadlineMs = getDeadlineMs(progress);
  const hasQueuedRequest = hasUnsentInput(attempt) || progress.isFinishedOnServer;
  return hasQueuedRequest && nowMs < deadlineMs ? nowMs : deadlineMs + header.finalSyncDelayMs;
}

/** Runs for the life of the store, with at most one request in flight per attempt. */
async function runSyncLoop(
  listenerApi: ListenerEffectAPI<RootState, AppDispatch, StoreDependencies>,
): Promise<never> {
  const { dispatch, take, extra } = listenerApi;
  let failureCount = 0;
  let retryAfterMs = 0;

  const listSyncableAttempts = (): LocalAttempt[] => {
    const state = listenerApi.getState();
    return selectSession(state) && !selectIsSessionExpired(state)
      ? Object.values(selectLocalAttempts(state))
      : [];
  };
  // No timer fires while the app is in the background, so a delay there lasts until it returns.
  const mustSendNow = (attempt: LocalAttempt): boolean =>
    !selectIsForeground(listenerApi.getState()) && hasUnsentInput(attempt);
  const listDueAttempts = (nowMs: number): LocalAttempt[] =>
    listSyncableAttempts().filter(
      (attempt) => mustSendNow(attempt) || getDueTimeMs(attempt, nowMs) <= nowMs,
    );

  for (;;) {
    const nowMs = extra.serverClock.getTimeMs();
    const dueAttempts = listDueAttempts(nowMs);
    if (dueAttempts.length === 0) {
      failureCount = 0;
      dispatch(syncFailureChanged(false));
      const waitTimesMs = listSyncableAttempts().map(
        (attempt) => getDueTimeMs(attempt, nowMs) - nowMs,
      );
      await take(isWakeAction, Math.min(MAX_IDLE_MS, ...waitTimesMs));
      continue;
    }

    const hasFinishedAttempt = dueAttempts.some(({ progress }) =>
      isAttemptFinished(progress, nowMs),
    );
    if (failureCount > 0) {
      await take(isUrgentAction, retryAfterMs + getBackoffDelayMs(failureCount));
    } else if (!dueAttempts.some(mustSendNow)) {
      await take(isUrgentAction, hasFinishedAttempt ? FINAL_REQUEST_DELAY_MS : SAVE_DELAY_MS);
    }

    const results = await Promise.allSettled(
      listDueAttempts(extra.serverClock.getTimeMs()).map(({ header }) =>
        dispatch(syncAttempt(header.id)),
      ),
    );
    const failure = results.find((result) => result.status === 'rejected');
    failureCount = failure ? failureCount + 1 : 0;
    retryAfterMs = getRetryAfterMs(failure?.reason);
    dispatch(syncFailureChanged(failure !== undefined));
  }
}

export function startSyncLoop(startListening: StartListening): AppThunk {
  return (dispatch) => {
    startListening({
      actionCreator: syncLoopStarted,
      effect: (_action, listenerApi) => runSyncLoop(listenerApi),
    });
    dispatch(syncLoopStarted());
  };
}
