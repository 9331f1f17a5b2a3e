import {
  appAccessRead,
  appListStatusChanged,
  selectAccessByPackage,
  selectSensorUses,
  windowAdvanced,
} from './hardwareSlice';
import type { AccessByPackage } from '../../services/hardware/appReport';
import { getPermittedSensors } from '../../services/hardware/sensorUse';
import type { AppThunk, RootState } from '../types';

function selectUsedPackageNames(state: RootState): string[] {
  return selectSensorUses(state).flatMap((use) => use.packageName ?? []);
}

/** Reads the label and permissions of each package. Resolves to whether all could be read. */
export function readAppAccess(packageNames: string[]): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { ports }) => {
    const accessByPackage: AccessByPackage = {};
    let isComplete = true;
    // One at a time: concurrent package queries share one Binder buffer.
    for (const packageName of new Set(packageNames)) {
      try {
        const app = await ports.packageInventory?.getApp(packageName);
        accessByPackage[packageName] = app
          ? { label: app.label, permittedSensors: getPermittedSensors(app) }
          : null;
      } catch {
        isComplete = false;
      }
    }
    dispatch(appAccessRead(accessByPackage));
    return isComplete;
  };
}

/** Brings the flags up to date with the time, and with permissions that the owner has removed. */
export function refreshFlags(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ports }) => {
    dispatch(windowAdvanced(ports.clock.getWallTimeMs()));
    await dispatch(readAppAccess(selectUsedPackageNames(getState())));
  };
}

/** Reads every other app, except system components that have neither a launcher icon nor a use. */
export function loadAppList(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ports }) => {
    dispatch(windowAdvanced(ports.clock.getWallTimeMs()));
    const apps = await ports.packageInventory?.listApps().catch(() => null);
    if (!apps) {
      dispatch(appListStatusChanged('incomplete'));
      return;
    }
    const ownPackageName = ports.packageInventory?.getOwnPackageName();
    const listedApps = apps.filter(
      (app) => app.packageName !== ownPackageName && (app.hasLauncherIcon || !app.isSystemApp),
    );
    const isComplete = await dispatch(
      readAppAccess([
        ...listedApps.map((app) => app.packageName),
        ...selectUsedPackageNames(getState()),
        // An app that was read earlier can have been removed since.
        ...Object.keys(selectAccessByPackage(getState())),
      ]),
    );
    dispatch(appListStatusChanged(isComplete ? 'complete' : 'incomplete'));
  };
}
