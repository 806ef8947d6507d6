import { createAction, isAnyOf, type ListenerEffectAPI } from '@reduxjs/toolkit';
import { api } from '@/src/lib/api/api';
import { getBackoffDelayMs } from '@/src/lib/api/backoff';
import { connectivityChanged, foregroundChanged } from '@/src/lib/api/device-slice';
import { pagedApi } from '@/src/lib/api/paged-endpoints';
import { selectIsSessionExpired, selectSession, sessionStarted } from '@/src/lib/api/session-slice';
import type { StoreDependencies } from '@/src/lib/api/store-dependencies';
import { getErrorCode, getRetryAfterMs } from '@/src/lib/i18n/error-message';
import type { AppDispatch, AppThunk, RootState, StartListening } from '@/src/lib/store/store-types';
import { applyBookmarkChange } from './apply-bookmark-change';
import {
  bookmarkChanged,
  bookmarkChangeSettled,
  bookmarkRejectionChanged,
  selectBookmarkChanges,
  type BookmarkChange,
} from './bookmark-queue-slice';

const UNTRACKED = { track: false };
/** Refusals of a request's content. Any other error is retried. */
const REJECTION_CODES = ['invalid_request', 'solution_not_open'];

const bookmarkSyncStarted = createAction('bookmarkQueue/syncStarted');
const isWakeAction = isAnyOf(
  bookmarkChanged,
  sessionStarted,
  connectivityChanged,
  foregroundChanged,
);

/** Applies an acknowledged change to the loaded responses, which a refetch can fail to replace. */
function patchCachedResponses(change: BookmarkChange): AppThunk {
  return (dispatch, getState) => {
    const { selectCachedArgsForQuery, updateQueryData } = pagedApi.util;
    for (const args of selectCachedArgsForQuery(getState(), 'listSolutions')) {
      dispatch(
        updateQueryData('listSolutions', args, ({ items }) => {
          const solution = items.find(
            ({ question }) => question.id === change.bookmark.question.id,
          );
          if (solution) solution.isBookmarked = change.isBookmarked;
        }),
      );
    }
    for (const args of selectCachedArgsForQuery(getState(), 'listBookmarkPages')) {
      dispatch(
        updateQueryData('listBookmarkPages', args, ({ pages }) =>
          applyBookmarkChange(pages, args.subjectId, change),
        ),
      );
    }
  };
}

/** Sends `change` and removes it from the queue. Rejects when it must be retried. */
function sendChange(change: BookmarkChange): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { addBookmark, removeBookmark } = api.endpoints;
    const { question, createdAt } = change.bookmark;
    const request = change.isBookmarked
      ? dispatch(addBookmark.initiate({ questionId: question.id, createdAt }, UNTRACKED))
      : dispatch(removeBookmark.initiate(question.id, UNTRACKED));
    try {
      await request.unwrap();
      dispatch(patchCachedResponses(change));
    } catch (error) {
      if (!REJECTION_CODES.includes(getErrorCode(error) ?? '')) throw error;
      dispatch(bookmarkRejectionChanged(true));
    }
    dispatch(bookmarkChangeSettled(change));
  };
}

function selectSendableChange(state: RootState): BookmarkChange | undefined {
  return selectSession(state) && !selectIsSessionExpired(state)
    ? Object.values(selectBookmarkChanges(state))[0]
    : undefined;
}

/** Sends one request at a time, so that an undo cannot reach the server before its removal. */
async function runBookmarkSync(
  listenerApi: ListenerEffectAPI<RootState, AppDispatch, StoreDependencies>,
): Promise<never> {
  const { dispatch, take } = listenerApi;
  let failureCount = 0;
  for (;;) {
    const change = selectSendableChange(listenerApi.getState());
    if (!change) {
      await take(isWakeAction);
      continue;
    }
    try {
      await dispatch(sendChange(change));
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      await take(isWakeAction, getRetryAfterMs(error) + getBackoffDelayMs(failureCount));
    }
  }
}

export function startBookmarkSync(startListening: StartListening): AppThunk {
  return (dispatch) => {
    startListening({
      actionCreator: bookmarkSyncStarted,
      effect: (_action, listenerApi) => runBookmarkSync(listenerApi),
    });
    dispatch(bookmarkSyncStarted());
  };
}
