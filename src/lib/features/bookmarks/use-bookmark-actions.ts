import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Bookmark } from '@/src/lib/api/api';
import { useSnackbar } from '@/src/lib/components/snackbar';
import { useAppDispatch, useAppSelector } from '@/src/lib/store/hooks';
import {
  bookmarkChanged,
  bookmarkRejectionChanged,
  selectHasBookmarkRejection,
  type BookmarkChange,
} from './bookmark-queue-slice';

interface BookmarkActions {
  changeBookmark: (change: BookmarkChange) => void;
  removeWithUndo: (bookmark: Bookmark) => void;
}

/** Queues changes, which show at once, and reports a rejected one in a snackbar. */
export function useBookmarkActions(): BookmarkActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const hasRejection = useAppSelector(selectHasBookmarkRejection);

  useEffect(() => {
    if (hasRejection) {
      showSnackbar({ message: t('bookmarks.rejected') });
      dispatch(bookmarkRejectionChanged(false));
    }
  }, [dispatch, hasRejection, showSnackbar, t]);

  const removeWithUndo = useCallback(
    (bookmark: Bookmark): void => {
      dispatch(bookmarkChanged({ bookmark, isBookmarked: false }));
      showSnackbar({
        message: t('bookmarks.removed'),
        action: {
          label: t('bookmarks.undo'),
          onPress: () => dispatch(bookmarkChanged({ bookmark, isBookmarked: true })),
        },
      });
    },
    [dispatch, showSnackbar, t],
  );

  return { changeBookmark: (change) => dispatch(bookmarkChanged(change)), removeWithUndo };
}
