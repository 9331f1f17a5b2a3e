import { createSelector } from '@reduxjs/toolkit';

import { selectLockedPackageNames, selectNeedsWindowMonitor } from './appLockSelectors';
import { checkInstalledApps } from './installedAppThunks';
import { checkWindows } from './lockEventThunks';
import { saveLock } from './lockThunks';
import {
  protectionAdded,
  selectUninstallGuard,
  uninstallGuardToggled,
} from './uninstallGuardSlice';
import type { PackageInventory } from '../../ports/packageInventory';
import type { LockPolicy, WindowMonitor } from '../../ports/windowMonitor';
import { CALL_ACTIVITY_PATTERN } from '../../services/appLock/lockTargets';
import { logError } from '../../utils/logError';
import { guardDemandChanged } from '../guard/guardSlice';
import type { ListenerContext } from '../types';

/**
 * Adds what the device enforces and the slices lack, so that a slice that is unreadable or was never
 * written unlocks nothing. `checkInstalledApps` then supplies the labels.
 */
function restorePolicy(
  { dispatch, getState }: ListenerContext,
  policy: LockPolicy,
  ownPackageName: string,
): void {
  const loadedNames = selectLockedPackageNames(getState());
  for (const packageName of policy.lockedPackageNames) {
    if (!loadedNames.has(packageName)) {
      dispatch(saveLock({ packageName, label: packageName }, { method: 'pin' }));
    }
  }
  const { protectedApps } = selectUninstallGuard(getState());
  for (const packageName of policy.protectedPackageNames) {
    if (packageName === ownPackageName) {
      dispatch(uninstallGuardToggled(true));
    } else if (!protectedApps.some((app) => app.packageName === packageName)) {
      dispatch(protectionAdded({ packageName, label: packageName }));
    }
  }
}

/** Keeps the device's copy of the locked and protected packages equal to the slices. */
export function startPolicyListeners(
  context: ListenerContext,
  windowMonitor: WindowMonitor,
  packageInventory: PackageInventory,
): void {
  const { dispatch, runWhile, watchState } = context;
  const ownPackageName = packageInventory.getOwnPackageName();
  const selectPolicy = createSelector(
    [selectLockedPackageNames, selectUninstallGuard],
    (lockedNames, { isEnabled, protectedApps }): LockPolicy => ({
      lockedPackageNames: [...lockedNames],
      protectedPackageNames: isEnabled
        ? [ownPackageName, ...protectedApps.map((app) => app.packageName)]
        : [],
    }),
  );

  windowMonitor.storeCallActivityPattern(CALL_ACTIVITY_PATTERN);
  restorePolicy(context, windowMonitor.getStoredPolicy(), ownPackageName);
  watchState(selectPolicy, (policy) => {
    windowMonitor.storePolicy(policy);
    dispatch(checkWindows());
  });
  // Some manufacturers end a process that has no foreground service, accessibility service or not.
  watchState(selectNeedsWindowMonitor, (isNeeded) =>
    dispatch(guardDemandChanged({ feature: 'appLock', demand: isNeeded ? {} : null })),
  );
  runWhile(selectNeedsWindowMonitor, () => {
    const checkApps = (): void => void dispatch(checkInstalledApps()).catch(logError);
    checkApps();
    return packageInventory.onPackageChange(checkApps);
  });
}
