import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface AppState {
  isStarted: boolean;
  isForeground: boolean;
  /** True while the app is on screen only because an overlay raised it. */
  isTaskRaised: boolean;
}

const initialState: AppState = { isStarted: false, isForeground: false, isTaskRaised: false };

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
  },
  selectors: {
    selectIsStarted: (state) => state.isStarted,
    selectIsForeground: (state) => state.isForeground,
    selectIsTaskRaised: (state) => state.isTaskRaised,
    selectIsOwnerAway: (state) => !state.isForeground || state.isTaskRaised,
  },
});

export const { appStarted, foregroundChanged, taskMovedBack, taskRaised } = appSlice.actions;
export const { selectIsForeground, selectIsOwnerAway, selectIsStarted, selectIsTaskRaised } =
  appSlice.selectors;
