import { selectAppsByStatus } from './scanSelectors';
import {
  appsRemoved,
  appsScanned,
  checkFailed,
  selectScanRecord,
  type AppProgress,
} from './scanSlice';
import { i18n } from '../../i18n';
import type { AppSummary, PackageInventory } from '../../ports/packageInventory';
import {
  createAppResult,
  hasReason,
  isPossibleSurveillance,
  type AppResult,
} from '../../services/scan/appResult';
import { createAppScanner } from '../../services/scan/appScanner';
import { logEvent } from '../events/eventThunks';
import { notifyOwner } from '../notifications/notificationThunks';
import { loadSignatureList } from '../signatures/signatureThunks';
import type { AppThunk } from '../types';

type AppReference = Pick<AppSummary, 'packageName' | 'label'>;

export interface ScanObserver {
  isStopped: () => boolean;
  onProgress: (progress: AppProgress) => void;
}

interface AppScanOutcome {
  /** False when the scan was stopped or an app could not be read. */
  isComplete: boolean;
  hasNewThreat: boolean;
}

function countAddedApps(previousApps: AppResult[], apps: AppResult[]): number {
  const previousNames = new Set(previousApps.map(({ packageName }) => packageName));
  return apps.filter(({ packageName }) => !previousNames.has(packageName)).length;
}

/** Stores `results`, logs the threats that are new, and returns whether there was one. */
function recordResults(results: AppResult[]): AppThunk<boolean> {
  return (dispatch, getState) => {
    const before = selectAppsByStatus(getState());
    dispatch(appsScanned(results));
    const after = selectAppsByStatus(getState());
    const dangerousCount = countAddedApps(before.dangerous, after.dangerous);
    const suspiciousCount = countAddedApps(
      before.unknown.filter(isPossibleSurveillance),
      after.unknown.filter(isPossibleSurveillance),
    );
    if (suspiciousCount > 0) {
      dispatch(logEvent('threatApp', { kind: 'suspiciousAppsFound', appCount: suspiciousCount }));
    }
    if (dangerousCount > 0) {
      dispatch(logEvent('threatApp', { kind: 'dangerousAppsFound', appCount: dangerousCount }));
    }
    return dangerousCount + suspiciousCount > 0;
  };
}

/** An app that cannot be read keeps its earlier result. Each read yields to the screen. */
function scanApps(
  inventory: PackageInventory,
  apps: AppReference[],
  observer?: ScanObserver,
): AppThunk<Promise<AppScanOutcome>> {
  return async (dispatch, _getState, { ports }) => {
    const scanner = createAppScanner({
      signatureList: await dispatch(loadSignatureList()),
      trackers: ports.bundledSignatures.getTrackers(),
      ownPackageName: inventory.getOwnPackageName(),
    });
    const results: AppResult[] = [];
    let readCount = 0;
    let threatCount = 0;
    for (const [checkedCount, { packageName, label }] of apps.entries()) {
      if (observer?.isStopped()) {
        break;
      }
      observer?.onProgress({
        checkedCount,
        totalCount: apps.length,
        threatCount,
        currentLabel: label,
      });
      const app = await inventory.getApp(packageName).catch(() => 'unreadable' as const);
      if (app === 'unreadable') {
        continue;
      }
      readCount += 1;
      if (app !== null) {
        const assessment = scanner.scanApp(app);
        threatCount += assessment.verdict === 'dangerous' ? 1 : 0;
        results.push(createAppResult(app, assessment, ports.clock.getWallTimeMs()));
      }
    }
    return {
      isComplete: readCount === apps.length,
      hasNewThreat: dispatch(recordResults(results)),
    };
  };
}

/** Lists the installed apps, and drops the results of all others. */
function syncInstalledApps(inventory: PackageInventory): AppThunk<Promise<AppSummary[]>> {
  return async (dispatch, getState) => {
    // Read before the listing, so that an app which is installed meanwhile keeps its result.
    const recordedNames = selectScanRecord(getState()).apps.map(({ packageName }) => packageName);
    const apps = await inventory.listApps();
    const installedNames = new Set(apps.map(({ packageName }) => packageName));
    const removedNames = recordedNames.filter((name) => !installedNames.has(name));
    if (removedNames.length > 0) {
      dispatch(appsRemoved(removedNames));
    }
    return apps;
  };
}

/** Resolves to whether every app was checked. */
export function scanAllApps(observer: ScanObserver): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { ports: { packageInventory } }) => {
    if (packageInventory === null) {
      return false;
    }
    const apps = await dispatch(syncInstalledApps(packageInventory));
    return (await dispatch(scanApps(packageInventory, apps, observer))).isComplete;
  };
}

/** Scans without a progress display, and notifies the owner of a new threat. */
export function scanAppsInBackground(
  inventory: PackageInventory,
  apps: AppReference[],
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { isComplete, hasNewThreat } = await dispatch(scanApps(inventory, apps));
    if (!isComplete) {
      dispatch(checkFailed('apps'));
    }
    if (hasNewThreat) {
      // Stalkerware reads notifications, so the text names neither the app nor the threat.
      await dispatch(
        notifyOwner(i18n.t('scan.notification.title'), i18n.t('scan.notification.body')),
      );
    }
  };
}

function needsRescan(app: AppSummary, result: AppResult | undefined): boolean {
  if (result?.updatedAtMs !== app.updatedAtMs) {
    return true;
  }
  // Hiding an icon is not an update.
  return (
    hasReason(result, 'sideloaded') && !app.hasLauncherIcon && !hasReason(result, 'hiddenIcon')
  );
}

/** Catches up with the changes that happened while the process was not running. */
export function reconcileApps(
  inventory: PackageInventory,
  hasNewSignatures: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { apps: results, checks } = selectScanRecord(getState());
    // Until one scan has completed, an app without a result is not necessarily new.
    const hasBaseline = checks.apps.completedAtMs !== null;
    if (!hasBaseline && results.length === 0) {
      return;
    }
    const resultsByName = new Map(results.map((result) => [result.packageName, result]));
    const installedApps = await dispatch(syncInstalledApps(inventory));
    const apps = installedApps.filter((app) => hasBaseline || resultsByName.has(app.packageName));
    const changedApps = apps.filter((app) => needsRescan(app, resultsByName.get(app.packageName)));
    // An update of Lapwing brings a new bundled list.
    const ownPackageName = inventory.getOwnPackageName();
    const isOwnAppUpdated = changedApps.some(({ packageName }) => packageName === ownPackageName);
    const staleApps = hasNewSignatures || isOwnAppUpdated ? apps : changedApps;
    if (staleApps.length > 0) {
      await dispatch(scanAppsInBackground(inventory, staleApps));
    }
  };
}
