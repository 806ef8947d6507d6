import { storageFailureChanged } from '../api/device-slice';
import { selectSession, selectUserId, sessionStarted, type Session } from '../api/session-slice';
import { getAttemptEntries, restoreAttempts } from '../features/attempt/attempt-storage';
import {
  getBookmarkQueueEntries,
  restoreBookmarkQueue,
} from '../features/bookmarks/bookmark-storage';
import { preferencesChanged, type Preferences } from '../features/profile/preferences-slice';
import { getDeviceLanguage } from '../i18n/i18n';
import { EntryWriter, type StorageEntries } from '../storage/entry-writer';
import { getUserKeyPrefix, readJson } from '../storage/json-storage';
import type { AppThunk, RootState } from './store-types';

const PREFERENCES_KEY = 'preferences';
const SESSION_KEY = 'session';
const PERSISTENT_SLICES = ['preferences', 'session', 'attempts', 'bookmarkQueue'] as const;

function filterChanged<Value>(
  values: Record<string, Value>,
  otherValues: Record<string, Value> = {},
): Record<string, Value> {
  return Object.fromEntries(
    Object.entries(values).filter(([key, value]) => value !== otherValues[key]),
  );
}

/** Returns the entries of `state`, without the attempts and answers that `otherState` shares. */
function getStorageEntries(state: RootState, otherState: RootState): StorageEntries {
  const session = selectSession(state);
  const otherAttempts =
    selectUserId(otherState) === session?.userId ? otherState.attempts.byId : {};
  const byId = filterChanged(state.attempts.byId, otherAttempts);
  for (const [id, attempt] of Object.entries(byId)) {
    byId[id] = { ...attempt, answers: filterChanged(attempt.answers, otherAttempts[id]?.answers) };
  }
  const userEntries = session
    ? [
        ...getAttemptEntries(session.userId, { ...state.attempts, byId }),
        ...getBookmarkQueueEntries(session.userId, state.bookmarkQueue),
      ]
    : [];
  return new Map<string, unknown>([
    [PREFERENCES_KEY, state.preferences],
    [SESSION_KEY, session],
    ...userEntries,
  ]);
}

/** Loads the preferences, the session and the session user's unsent changes from storage. */
export function restoreState(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const [preferences, session] = await Promise.all([
      readJson<Preferences>(PREFERENCES_KEY),
      readJson<Session | null>(SESSION_KEY),
    ]);
    dispatch(preferencesChanged(preferences ?? { language: getDeviceLanguage() }));
    if (session) {
      await dispatch(restoreAttempts(session.userId));
      await dispatch(restoreBookmarkQueue(session.userId));
      dispatch(sessionStarted(session));
    }
  };
}

/** Returns a store subscriber that writes each later change of persistent state to storage. */
export function createStateWriter(): AppThunk<() => void> {
  return (dispatch, getState, { readCache }) => {
    const writer = new EntryWriter({
      // Signing out empties the store, but the user's unsent answers stay on the device.
      canRemove: (key) => {
        const userId = selectUserId(getState());
        return userId !== undefined && key.startsWith(getUserKeyPrefix(userId));
      },
      freeSpace: () => readCache.evictUnpinned(),
      onFailureChange: (hasFailure) => dispatch(storageFailureChanged(hasFailure)),
    });
    let lastState = getState();
    return () => {
      const previousState = lastState;
      const state = getState();
      lastState = state;
      if (PERSISTENT_SLICES.some((slice) => state[slice] !== previousState[slice])) {
        writer.writeChanges(
          getStorageEntries(previousState, state),
          getStorageEntries(state, previousState),
        );
      }
    };
  };
}
