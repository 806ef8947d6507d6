import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isOnline: true, isForeground: true, hasStorageFailure: false },
  reducers: {
    connectivityChanged: (state, action: PayloadAction<boolean>) => {
      state.isOnline = action.payload;
    },
    foregroundChanged: (state, action: PayloadAction<boolean>) => {
      state.isForeground = action.payload;
    },
    storageFailureChanged: (state, action: PayloadAction<boolean>) => {
      state.hasStorageFailure = action.payload;
    },
  },
  selectors: {
    /** The state that the operating system reports. The API can be unreachable while it is true. */
    selectIsOnline: (state) => state.isOnline,
    selectIsForeground: (state) => state.isForeground,
    selectHasStorageFailure: (state) => state.hasStorageFailure,
  },
});

export const { connectivityChanged, foregroundChanged, storageFailureChanged } =
  deviceSlice.actions;
export const { selectIsOnline, selectIsForeground, selectHasStorageFailure } =
  deviceSlice.selectors;
