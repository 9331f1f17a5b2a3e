import { installedAppsListed, type AppReference } from './appReference';
import { protectionRemoved, selectUninstallGuard } from './uninstallGuardSlice';
import { i18n } from '../../i18n';
import { createAppList, type ListedApp } from '../../services/appLock/appList';
import { logEvent } from '../events/eventThunks';
import { notifyOwner } from '../notifications/notificationThunks';
import type { AppThunk } from '../types';

export function loadAppList(): AppThunk<Promise<ListedApp[]>> {
  return async (_dispatch, _getState, { ports: { packageInventory, windowMonitor } }) => {
    const apps = (await packageInventory?.listApps()) ?? [];
    return createAppList(apps, windowMonitor?.getPackageRoles() ?? {});
  };
}

function reportRemoval({ packageName, label }: AppReference): AppThunk {
  return (dispatch, getState) => {
    const { isEnabled, protectedApps } = selectUninstallGuard(getState());
    // Two overlapping checks can find the same removal.
    const isUnreported = protectedApps.some((app) => app.packageName === packageName);
    dispatch(protectionRemoved(packageName));
    if (isEnabled && isUnreported) {
      dispatch(logEvent('privacy', { kind: 'protectedAppRemoved', label }));
      const title = i18n.t('appLock.events.appRemoved', { label });
      void dispatch(notifyOwner(title, i18n.t('appLock.events.appRemovedDetail')));
    }
  };
}

/** Compares both lists with the phone, which also finds a removal made in safe mode. */
export function checkInstalledApps(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ports: { packageInventory } }) => {
    if (packageInventory === null) {
      return;
    }
    const installedApps = await packageInventory.listApps();
    dispatch(installedAppsListed(installedApps));
    const installedNames = new Set(installedApps.map((app) => app.packageName));
    for (const app of selectUninstallGuard(getState()).protectedApps) {
      // Android can truncate a long list of packages, so an absence is confirmed.
      const isRemoved =
        !installedNames.has(app.packageName) &&
        (await packageInventory.getApp(app.packageName)) === null;
      if (isRemoved) {
        dispatch(reportRemoval(app));
      }
    }
  };
}
