import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import {
  appReferenceSchema,
  createAppReference,
  installedAppsListed,
  updateLabels,
  type AppReference,
} from './appReference';

export const MAX_PROTECTED_APP_COUNT = 100;

export const uninstallGuardSchema = z.object({
  isEnabled: z.boolean(),
  /** Without Lapwing, which is protected whenever the guard is enabled. */
  protectedApps: appReferenceSchema.array(),
});

type UninstallGuardState = z.infer<typeof uninstallGuardSchema>;

const initialState: UninstallGuardState = { isEnabled: false, protectedApps: [] };

export const uninstallGuardSlice = createSlice({
  name: 'uninstallGuard',
  initialState,
  reducers: {
    uninstallGuardLoaded: (_state, action: PayloadAction<UninstallGuardState>) => action.payload,
    uninstallGuardToggled(state, action: PayloadAction<boolean>) {
      state.isEnabled = action.payload;
    },
    protectionAdded(state, { payload: app }: PayloadAction<AppReference>) {
      if (!state.protectedApps.some(({ packageName }) => packageName === app.packageName)) {
        state.protectedApps.push(createAppReference(app));
      }
    },
    protectionRemoved(state, { payload: packageName }: PayloadAction<string>) {
      state.protectedApps = state.protectedApps.filter((app) => app.packageName !== packageName);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(installedAppsListed, (state, action) => {
      updateLabels(state.protectedApps, action.payload);
    });
  },
  selectors: {
    selectUninstallGuard: (state) => state,
  },
});

export const { protectionAdded, protectionRemoved, uninstallGuardLoaded, uninstallGuardToggled } =
  uninstallGuardSlice.actions;
export const { selectUninstallGuard } = uninstallGuardSlice.selectors;
