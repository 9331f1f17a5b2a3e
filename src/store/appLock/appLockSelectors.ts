import { createSelector } from '@reduxjs/toolkit';

import {
  selectLockedApp,
  selectLockedApps,
  selectLockState,
  selectPromptTarget,
  selectUninstalledPackageNames,
  type LockedApp,
  type LockMethod,
} from './appLockSlice';
import { selectUninstallGuard } from './uninstallGuardSlice';
import type { PermissionKind } from '../../ports/permissions';
import { getWindowAccess } from '../../services/appLock/lockMachine';
import type { LockTarget } from '../../services/appLock/lockTargets';
import { selectIsPermissionGranted } from '../permissions/permissionsSlice';
import { selectSettings } from '../settings/settingsSlice';
import type { RootState } from '../types';

export const APP_LOCK_PERMISSIONS = ['accessibility', 'overlay'] as const;
export const UNINSTALL_GUARD_PERMISSIONS = ['deviceAdmin', ...APP_LOCK_PERMISSIONS] as const;

export type LockStatus = 'off' | 'on' | 'permissionNeeded';

export function selectHasLockPrompt(state: RootState): boolean {
  return selectPromptTarget(state) !== null;
}

export const selectLockedPackageNames = createSelector(
  [selectLockedApps],
  (lockedApps): ReadonlySet<string> => new Set(lockedApps.map((app) => app.packageName)),
);

const selectInstalledLockedApps = createSelector(
  [selectLockedApps, selectUninstalledPackageNames],
  (lockedApps, uninstalledNames) =>
    lockedApps.filter((app) => !uninstalledNames.includes(app.packageName)),
);

export function selectLockedAppCount(state: RootState): number {
  return selectInstalledLockedApps(state).length;
}

/** Returns null without a lock. While fingerprint is off, a fingerprint lock asks for the PIN. */
export function selectLockMethod(state: RootState, packageName: string): LockMethod | null {
  const method = selectLockedApp(state, packageName)?.method ?? null;
  return method === 'biometric' && !selectSettings(state).isBiometricEnabled ? 'pin' : method;
}

/** Returns undefined for Lapwing itself, which is in neither list. */
export function selectTargetLabel(state: RootState, target: LockTarget): string | undefined {
  const apps =
    target.kind === 'app' ? selectLockedApps(state) : selectUninstallGuard(state).protectedApps;
  return apps.find((app) => app.packageName === target.packageName)?.label;
}

/** Returns the most recently locked app, other than `packageName`, that has a pattern. */
export function selectLatestPatternLock(
  state: RootState,
  packageName: string,
): LockedApp | undefined {
  return selectInstalledLockedApps(state)
    .filter((app) => app.patternId !== null && app.packageName !== packageName)
    .pop();
}

export const selectWindowAccess = createSelector([selectLockState], getWindowAccess);

export function selectIsAccessibilityConnected(state: RootState): boolean {
  return selectIsPermissionGranted(state, 'accessibility');
}

export function selectNeedsWindowMonitor(state: RootState): boolean {
  return selectLockedApps(state).length > 0 || selectUninstallGuard(state).isEnabled;
}

function selectEnabledStatus(state: RootState, kinds: readonly PermissionKind[]): LockStatus {
  return kinds.every((kind) => selectIsPermissionGranted(state, kind)) ? 'on' : 'permissionNeeded';
}

export function selectAppLockStatus(state: RootState): LockStatus {
  return selectLockedAppCount(state) > 0 ? selectEnabledStatus(state, APP_LOCK_PERMISSIONS) : 'off';
}

export function selectUninstallGuardStatus(state: RootState): LockStatus {
  const { isEnabled } = selectUninstallGuard(state);
  return isEnabled ? selectEnabledStatus(state, UNINSTALL_GUARD_PERMISSIONS) : 'off';
}
