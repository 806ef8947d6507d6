import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@/src/lib/i18n/language';
import type { ColorSchemePreference } from '@/src/lib/theme/theme';

/** Settings of the device, which outlast a session. */
export interface Preferences {
  language: Language;
  colorScheme: ColorSchemePreference;
  /** The exam chosen in the top bar. */
  selectedExamId: string | null;
  hasPromptedForReminders: boolean;
}

const initialState: Preferences = {
  language: 'en',
  colorScheme: 'system',
  selectedExamId: null,
  hasPromptedForReminders: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => {
      Object.assign(state, action.payload);
    },
  },
  selectors: { selectPreferences: (state) => state },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;
