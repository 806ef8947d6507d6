import { createSlice } from '@reduxjs/toolkit';
import { api } from './api';

/**
 * Records that a live attempt has outdated the reads of the screens under it. All participants
 * start and finish within seconds, and refetching those reads then would multiply the peak load.
 */
export const deferredRefreshSlice = createSlice({
  name: 'deferredRefresh',
  initialState: { isPending: false },
  reducers: {
    refreshDeferred: () => ({ isPending: true }),
    deferredRefreshStarted: () => ({ isPending: false }),
  },
  extraReducers: (builder) => {
    builder.addMatcher(api.endpoints.startAttempt.matchFulfilled, (state, { payload }) => {
      state.isPending ||= payload.kind === 'live';
    });
  },
  selectors: { selectIsRefreshDeferred: (state) => state.isPending },
});

export const { refreshDeferred, deferredRefreshStarted } = deferredRefreshSlice.actions;
export const { selectIsRefreshDeferred } = deferredRefreshSlice.selectors;
