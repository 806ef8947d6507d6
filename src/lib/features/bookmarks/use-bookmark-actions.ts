import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { api, type Bookmark } from '@/src/lib/api/api';
import { pagedApi } from '@/src/lib/api/paged-endpoints';
import { useSnackbar } from '@/src/lib/components/snackbar';
import { getErrorMessage } from '@/src/lib/i18n/error-message';
import { useAppDispatch } from '@/src/lib/store/hooks';
import type { AppThunk } from '@/src/lib/store/store-types';

interface BookmarkChange {
  questionId: string;
  isBookmarked: boolean;
  /** Restores a removed bookmark at its position in the list. */
  createdAt?: string;
}

interface BookmarkActions {
  changeBookmark: (change: BookmarkChange) => void;
  removeWithUndo: (bookmark: Bookmark) => void;
}

/** Applies `change` to the loaded solutions and bookmark pages. Returns a function that reverts it. */
function patchCachedResponses({ questionId, isBookmarked }: BookmarkChange): AppThunk<() => void> {
  return (dispatch, getState) => {
    const { selectCachedArgsForQuery, updateQueryData } = pagedApi.util;
    const solutionPatches = selectCachedArgsForQuery(getState(), 'listSolutions').map((args) =>
      updateQueryData('listSolutions', args, ({ items }) => {
        const solution = items.find(({ question }) => question.id === questionId);
        if (solution) solution.isBookmarked = isBookmarked;
      }),
    );
    const pageArgs = isBookmarked ? [] : selectCachedArgsForQuery(getState(), 'listBookmarkPages');
    const pagePatches = pageArgs.map((args) =>
      updateQueryData('listBookmarkPages', args, ({ pages }) => {
        for (const page of pages) {
          page.items = page.items.filter(({ question }) => question.id !== questionId);
        }
      }),
    );
    const patches = [...solutionPatches, ...pagePatches].map((patch) => dispatch(patch));
    return () => patches.forEach((patch) => patch.undo());
  };
}

function sendChange({
  questionId,
  isBookmarked,
  createdAt,
}: BookmarkChange): AppThunk<Promise<unknown>> {
  const { addBookmark, removeBookmark } = api.endpoints;
  return (dispatch) =>
    isBookmarked
      ? dispatch(addBookmark.initiate({ questionId, createdAt }, { track: false })).unwrap()
      : dispatch(removeBookmark.initiate(questionId, { track: false })).unwrap();
}

/** Changes bookmarks optimistically. A failed request is reverted and reported in a snackbar. */
export function useBookmarkActions(): BookmarkActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  // Requests are serialized, so that an undo cannot reach the server before its removal.
  const lastRequest = useRef<Promise<unknown>>(Promise.resolve());

  const changeBookmark = useCallback(
    (change: BookmarkChange): void => {
      const revertPatches = dispatch(patchCachedResponses(change));
      lastRequest.current = lastRequest.current
        .then(() => dispatch(sendChange(change)))
        .catch((error: unknown) => {
          revertPatches();
          showSnackbar({ message: t('bookmarks.failed', { reason: getErrorMessage(t, error) }) });
        });
    },
    [dispatch, showSnackbar, t],
  );

  const removeWithUndo = useCallback(
    ({ question, createdAt }: Bookmark): void => {
      changeBookmark({ questionId: question.id, isBookmarked: false });
      showSnackbar({
        message: t('bookmarks.removed'),
        action: {
          label: t('bookmarks.undo'),
          onPress: () => changeBookmark({ questionId: question.id, isBookmarked: true, createdAt }),
        },
      });
    },
    [changeBookmark, showSnackbar, t],
  );

  return { changeBookmark, removeWithUndo };
}
