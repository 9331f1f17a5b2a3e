import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '../../i18n/languages';

interface AppState {
  isStarted: boolean;
  isForeground: boolean;
  /** True while the app is on screen only because an overlay raised it. */
  isTaskRaised: boolean;
  /** The language that `i18n` translates into. */
  language: Language;
}

const initialState: AppState = {
  isStarted: false,
  isForeground: false,
  isTaskRaised: false,
  language: 'en',
};

export const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    appStarted(state) {
      state.isStarted = true;
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
    taskRaised(state) {
      state.isTaskRaised = true;
    },
    taskMovedBack(state) {
      state.isTaskRaised = false;
    },
    languageResolved(state, action: PayloadAction<Language>) {
      state.language = action.payload;
    },
  },
  selectors: {
    selectIsStarted: (state) => state.isStarted,
    selectIsForeground: (state) => state.isForeground,
    selectIsTaskRaised: (state) => state.isTaskRaised,
    selectLanguage: (state) => state.language,
    selectIsOwnerAway: (state) => !state.isForeground || state.isTaskRaised,
  },
});

export const { appStarted, foregroundChanged, languageResolved, taskMovedBack, taskRaised } =
  appSlice.actions;
export const {
  selectIsForeground,
  selectIsOwnerAway,
  selectIsStarted,
  selectIsTaskRaised,
  selectLanguage,
} = appSlice.selectors;
