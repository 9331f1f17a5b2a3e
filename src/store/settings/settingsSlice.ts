import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { LANGUAGE_SETTINGS } from '../../i18n/languages';
import { masterKeyCreated, recoveryCodeReplaced } from '../session/sessionSlice';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const settingsSchema = z.object({
  appearance: z.enum(APPEARANCES),
  language: z.enum(LANGUAGE_SETTINGS),
  isOnboardingComplete: z.boolean(),
  isBiometricEnabled: z.boolean(),
  isRecoveryCodeConfirmed: z.boolean(),
  isWrongAttemptAlarmEnabled: z.boolean(),
  isLinkSoundEnabled: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

const initialState: Settings = {
  appearance: 'system',
  language: 'system',
  isOnboardingComplete: false,
  isBiometricEnabled: false,
  isRecoveryCodeConfirmed: false,
  isWrongAttemptAlarmEnabled: false,
  isLinkSoundEnabled: true,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsLoaded: (_state, action: PayloadAction<Settings>) => action.payload,
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers: (builder) => {
    builder.addCase(masterKeyCreated, (state) => {
      state.isOnboardingComplete = false;
      state.isBiometricEnabled = false;
      state.isRecoveryCodeConfirmed = false;
    });
    builder.addCase(recoveryCodeReplaced, (state) => {
      state.isRecoveryCodeConfirmed = false;
    });
  },
  selectors: {
    selectSettings: (state) => state,
  },
});

export const { settingsChanged, settingsLoaded } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
