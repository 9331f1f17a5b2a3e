import { lockedAppSchema, locksLoaded, selectLockedApps } from './appLockSlice';
import { startPermissionListeners } from './permissionListeners';
import { startPolicyListeners } from './policyListeners';
import {
  selectUninstallGuard,
  uninstallGuardLoaded,
  uninstallGuardSchema,
} from './uninstallGuardSlice';
import { startWindowListeners } from './windowListeners';
import { definePersistedSlice } from '../persistence/persistedSlice';
import type { StoreFeature } from '../types';

export const appLockFeature: StoreFeature = {
  persistedSlices: [
    definePersistedSlice({
      name: 'appLock',
      version: 1,
      schema: lockedAppSchema.array(),
      selectData: selectLockedApps,
      createLoadedAction: locksLoaded,
    }),
    definePersistedSlice({
      name: 'uninstallGuard',
      version: 1,
      schema: uninstallGuardSchema,
      selectData: selectUninstallGuard,
      createLoadedAction: uninstallGuardLoaded,
    }),
  ],
  startListeners: (context) => {
    const { packageInventory, screenMonitor, windowMonitor } = context.ports;
    if (packageInventory === null || screenMonitor === null || windowMonitor === null) {
      return;
    }
    startPermissionListeners(context);
    startWindowListeners(context, windowMonitor, screenMonitor);
    startPolicyListeners(context, windowMonitor, packageInventory);
  },
};
