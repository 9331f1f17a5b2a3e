import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CredentialMethod } from '../../services/credential/credentialRules';
import { alarmTriggered, countdownEnded } from '../alarms/alarmsSlice';

export type CredentialStatus =
  /** A fresh install. */
  | 'absent'
  | 'present'
  /** The keystore has no record, but files encrypted under its key remain. */
  | 'lost'
  /** The keystore has not answered, or has failed. */
  | 'unreadable';

interface SessionState {
  credentialStatus: CredentialStatus;
  credentialMethod: CredentialMethod;
  isUnlocked: boolean;
}

const initialState: SessionState = {
  credentialStatus: 'unreadable',
  credentialMethod: 'pin',
  isUnlocked: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    credentialStored(state, action: PayloadAction<CredentialMethod>) {
      state.credentialStatus = 'present';
      state.credentialMethod = action.payload;
    },
    credentialNotFound(state, action: PayloadAction<Exclude<CredentialStatus, 'present'>>) {
      state.credentialStatus = action.payload;
    },
    appUnlocked(state) {
      state.isUnlocked = true;
    },
    appLocked(state) {
      state.isUnlocked = false;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(countdownEnded, (state) => {
      state.isUnlocked = false;
    });
    builder.addCase(alarmTriggered, (state, action) => {
      state.isUnlocked &&= action.payload.mode === 'clap';
    });
  },
  selectors: {
    selectCredentialStatus: (state) => state.credentialStatus,
    selectCredentialMethod: (state) => state.credentialMethod,
    selectIsUnlocked: (state) => state.isUnlocked,
  },
});

/** A new `masterKey` exists: on a fresh install, or after the earlier data was archived. */
export const masterKeyCreated = createAction('session/masterKeyCreated');

/** Earlier codes no longer open this phone's recovery slot. */
export const recoveryCodeReplaced = createAction('session/recoveryCodeReplaced');

export const { appLocked, appUnlocked, credentialNotFound, credentialStored } =
  sessionSlice.actions;
export const { selectCredentialMethod, selectCredentialStatus, selectIsUnlocked } =
  sessionSlice.selectors;
