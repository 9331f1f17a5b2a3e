import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { appReferenceSchema, installedAppsListed, updateLabels } from './appReference';
import { INITIAL_LOCK_STATE, type LockState } from '../../services/appLock/lockMachine';
import type { LockTarget } from '../../services/appLock/lockTargets';

export const MAX_LOCKED_APP_COUNT = 500;

/** `pin` is the app credential, which may be a password. */
const LOCK_METHODS = ['pin', 'pattern', 'biometric'] as const;

export type LockMethod = (typeof LOCK_METHODS)[number];

export const lockedAppSchema = appReferenceSchema.extend({
  method: z.enum(LOCK_METHODS),
  /** Names the keystore entry with the pattern's salted hash; null for the other methods. */
  patternId: z.string().nullable(),
  lockedAtMs: z.number(),
});

export type LockedApp = z.infer<typeof lockedAppSchema>;

interface AppLockState {
  /** The most recently changed lock is last. */
  lockedApps: LockedApp[];
  /** The lock of an uninstalled app is kept, so that reinstalling does not bypass it. */
  uninstalledPackageNames: string[];
  lockState: LockState;
  /** A finished prompt that stays on screen until the activity has left it. */
  closingPrompt: LockTarget | null;
}

const initialState: AppLockState = {
  lockedApps: [],
  uninstalledPackageNames: [],
  lockState: INITIAL_LOCK_STATE,
  closingPrompt: null,
};

export const appLockSlice = createSlice({
  name: 'appLock',
  initialState,
  reducers: {
    locksLoaded(state, action: PayloadAction<LockedApp[]>) {
      state.lockedApps = action.payload;
    },
    lockSaved(state, { payload: lockedApp }: PayloadAction<LockedApp>) {
      const otherApps = state.lockedApps.filter((app) => app.packageName !== lockedApp.packageName);
      state.lockedApps = [...otherApps, lockedApp];
    },
    lockRemoved(state, { payload: packageName }: PayloadAction<string>) {
      state.lockedApps = state.lockedApps.filter((app) => app.packageName !== packageName);
    },
    patternLost(state, { payload: patternId }: PayloadAction<string>) {
      state.lockedApps = state.lockedApps.map((app) =>
        app.patternId === patternId ? { ...app, method: 'pin', patternId: null } : app,
      );
    },
    lockStateChanged(state, action: PayloadAction<LockState>) {
      state.lockState = action.payload;
    },
    promptClosingStarted(state, action: PayloadAction<LockTarget>) {
      state.closingPrompt = action.payload;
    },
    promptClosed(state) {
      state.closingPrompt = null;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(installedAppsListed, (state, { payload: installedApps }) => {
      const installedNames = new Set(installedApps.map((app) => app.packageName));
      state.uninstalledPackageNames = state.lockedApps
        .map((app) => app.packageName)
        .filter((packageName) => !installedNames.has(packageName));
      updateLabels(state.lockedApps, installedApps);
    });
  },
  selectors: {
    selectLockedApps: (state) => state.lockedApps,
    selectLockedApp: (state, packageName: string) =>
      state.lockedApps.find((app) => app.packageName === packageName),
    selectUninstalledPackageNames: (state) => state.uninstalledPackageNames,
    selectLockState: (state) => state.lockState,
    selectIsPromptClosing: (state) => state.closingPrompt !== null,
    selectPromptTarget: (state) => state.lockState.prompt ?? state.closingPrompt,
  },
});

export const {
  lockRemoved,
  lockSaved,
  locksLoaded,
  lockStateChanged,
  patternLost,
  promptClosed,
  promptClosingStarted,
} = appLockSlice.actions;
export const {
  selectIsPromptClosing,
  selectLockedApp,
  selectLockedApps,
  selectLockState,
  selectPromptTarget,
  selectUninstalledPackageNames,
} = appLockSlice.selectors;
