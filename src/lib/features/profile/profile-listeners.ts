import { isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { api, type Profile } from '@/src/lib/api/api';
import { onboardingCompleted } from '@/src/lib/api/session-slice';
import type { StartListening } from '@/src/lib/store/store-types';
import { preferencesChanged } from './preferences-slice';

/** Applies each profile that the server sends to the session and the UI language. */
export function startProfileListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(
      api.endpoints.getProfile.matchFulfilled,
      api.endpoints.updateProfile.matchFulfilled,
    ),
    effect: (action, { dispatch }) => {
      const { targetExamIds, language } = (action as PayloadAction<Profile>).payload;
      // Before Onboarding, the profile's language is a default and not the user's choice.
      if (targetExamIds.length > 0) {
        dispatch(preferencesChanged({ language }));
        dispatch(onboardingCompleted());
      }
    },
  });
}
