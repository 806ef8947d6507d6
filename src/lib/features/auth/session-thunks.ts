import { api, TAG_TYPES, type SignIn } from '@/src/lib/api/api';
import { selectUserId, sessionEnded, sessionStarted } from '@/src/lib/api/session-slice';
import { getUserKeyPrefix, removeByPrefix } from '@/src/lib/storage/json-storage';
import type { AppThunk } from '@/src/lib/store/store-types';
import { restoreAttempts } from '../attempt/attempt-storage';
import { restoreBookmarkQueue } from '../bookmarks/bookmark-storage';

/** Starts or renews the session. Data of a different earlier user leaves the store first. */
export function startSession(
  email: string,
  { token, userId, firstSignIn }: SignIn,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const previousUserId = selectUserId(getState());
    if (previousUserId !== userId) {
      if (previousUserId !== undefined) dispatch(endSession());
      await dispatch(restoreAttempts(userId));
      await dispatch(restoreBookmarkQueue(userId));
    }
    dispatch(sessionStarted({ token, userId, email, isOnboarded: !firstSignIn }));
    dispatch(api.util.invalidateTags([...TAG_TYPES]));
  };
}

/** Signs out on this device. The user's unsent answers stay in storage until their next sign-in. */
export function endSession(): AppThunk {
  return (dispatch) => {
    dispatch(sessionEnded());
    dispatch(api.util.resetApiState());
  };
}

/** Signs out on this device and removes everything that it stores for the user. */
export function eraseLocalUserData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { readCache }) => {
    const userId = selectUserId(getState());
    dispatch(endSession());
    if (userId !== undefined) {
      await readCache.removeByPrefix(getUserKeyPrefix(userId));
      await removeByPrefix(getUserKeyPrefix(userId));
    }
  };
}
