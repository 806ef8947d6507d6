import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Session {
  token: string;
  userId: string;
  email: string;
  isOnboarded: boolean;
}

interface SessionState {
  current: Session | null;
  /** True after the server rejected the token, until the user signs in again. */
  isExpired: boolean;
  isReloginPromptVisible: boolean;
}

const initialState: SessionState = {
  current: null,
  isExpired: false,
  isReloginPromptVisible: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<Session>) => ({
      ...initialState,
      current: action.payload,
    }),
    onboardingCompleted: (state) => {
      if (state.current) state.current.isOnboarded = true;
    },
    tokenRejected: (state, action: PayloadAction<string>) => {
      // A late response to a request with an earlier token must not expire the new session.
      if (state.current?.token === action.payload) {
        state.isExpired = true;
        state.isReloginPromptVisible = true;
      }
    },
    reloginPromptToggled: (state, action: PayloadAction<boolean>) => {
      state.isReloginPromptVisible = action.payload;
    },
    /** Every slice that holds user data resets on this action. */
    sessionEnded: () => initialState,
  },
  selectors: {
    selectSession: (state) => state.current,
    selectUserId: (state) => state.current?.userId,
    selectIsSessionExpired: (state) => state.isExpired,
    selectIsReloginPromptVisible: (state) => state.isReloginPromptVisible,
  },
});

export const {
  sessionStarted,
  onboardingCompleted,
  tokenRejected,
  reloginPromptToggled,
  sessionEnded,
} = sessionSlice.actions;
export const { selectSession, selectUserId, selectIsSessionExpired, selectIsReloginPromptVisible } =
  sessionSlice.selectors;
