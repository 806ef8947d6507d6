import { combineSlices } from '@reduxjs/toolkit';
import { api } from '../api/api';
import { deferredRefreshSlice } from '../api/deferred-refresh-slice';
import { deviceSlice } from '../api/device-slice';
import { sessionSlice } from '../api/session-slice';
import { attemptsSlice } from '../features/attempt/attempts-slice';
import { bookmarkQueueSlice } from '../features/bookmarks/bookmark-queue-slice';
import { preferencesSlice } from '../features/profile/preferences-slice';
import { purchaseSlice } from '../features/subscription/purchase-slice';

export const rootReducer = combineSlices(
  api,
  sessionSlice,
  deviceSlice,
  deferredRefreshSlice,
  preferencesSlice,
  purchaseSlice,
  attemptsSlice,
  bookmarkQueueSlice,
);
