import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Bookmark } from '@/src/lib/api/api';
import { sessionEnded } from '@/src/lib/api/session-slice';

/** It holds the whole question, so that a bookmark added offline can be listed. */
export interface BookmarkChange {
  bookmark: Bookmark;
  isBookmarked: boolean;
}

export interface BookmarkQueueState {
  /** The latest change of each question that the server has not acknowledged, by question id. */
  changes: Record<string, BookmarkChange>;
  /** True from the server's rejection of a change until the user has been told. */
  hasRejection: boolean;
}

const initialState: BookmarkQueueState = { changes: {}, hasRejection: false };

export const bookmarkQueueSlice = createSlice({
  name: 'bookmarkQueue',
  initialState,
  reducers: {
    bookmarkQueueRestored: (state, action: PayloadAction<BookmarkQueueState['changes']>) => {
      state.changes = action.payload;
    },
    bookmarkChanged: (state, action: PayloadAction<BookmarkChange>) => {
      state.changes[action.payload.bookmark.question.id] = action.payload;
    },
    bookmarkChangeSettled: (state, action: PayloadAction<BookmarkChange>) => {
      const { bookmark, isBookmarked } = action.payload;
      // A change that was reversed while its request was in flight stays in the queue.
      if (state.changes[bookmark.question.id]?.isBookmarked === isBookmarked) {
        delete state.changes[bookmark.question.id];
      }
    },
    bookmarkRejectionChanged: (state, action: PayloadAction<boolean>) => {
      state.hasRejection = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: {
    selectBookmarkChanges: (state) => state.changes,
    selectHasBookmarkRejection: (state) => state.hasRejection,
  },
});

export const {
  bookmarkQueueRestored,
  bookmarkChanged,
  bookmarkChangeSettled,
  bookmarkRejectionChanged,
} = bookmarkQueueSlice.actions;
export const { selectBookmarkChanges, selectHasBookmarkRejection } = bookmarkQueueSlice.selectors;
