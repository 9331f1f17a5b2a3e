import { isAnyOf } from '@reduxjs/toolkit';

import { reconcileApps, scanAppsInBackground } from './appScanThunks';
import { limitRecordSize, scanRecordSchema } from './scanRecord';
import { selectIsScanRunning } from './scanSelectors';
import {
  appScanUnavailable,
  appsRemoved,
  checkFailed,
  scanFinished,
  scanRecordLoaded,
  scanStopped,
  selectScanRecord,
} from './scanSlice';
import { refreshWifiCheck } from './scanThunks';
import { MINUTE_MS } from '../../constants/time';
import type { PackageInventory } from '../../ports/packageInventory';
import { createTaskQueue } from '../../utils/taskQueue';
import { selectIsOwnerAway } from '../app/appSlice';
import { guardDemandChanged } from '../guard/guardSlice';
import { selectPermissionStatus } from '../permissions/permissionsSlice';
import { definePersistedSlice } from '../persistence/persistedSlice';
import { signatureListUpdated, updateSignatureList } from '../signatures/signatureThunks';
import type { ListenerContext, RootState, StoreFeature } from '../types';

/** Stalkerware gets its access and hides its icon in the minutes after its installation. */
const SECOND_SCAN_DELAY_MS = 30 * MINUTE_MS;

/** Android reports an installation only to a running process. */
function selectNeedsGuardService(state: RootState): boolean {
  const { checks, isBackgroundScanEnabled } = selectScanRecord(state);
  return isBackgroundScanEnabled && checks.apps.completedAtMs !== null;
}

function startAppListeners(context: ListenerContext, inventory: PackageInventory): void {
  const { dispatch, ports, startListening, watchState } = context;
  const enqueueTask = createTaskQueue();

  function runInOrder(task: () => unknown): void {
    enqueueTask(() => Promise.resolve(task())).catch(() => dispatch(checkFailed('apps')));
  }

  function requestReconciliation(hasNewSignatures = false): void {
    runInOrder(() => dispatch(reconcileApps(inventory, hasNewSignatures)));
  }

  function requestAppScan(packageName: string): void {
    runInOrder(() =>
      dispatch(scanAppsInBackground(inventory, [{ packageName, label: packageName }])),
    );
  }

  inventory.onPackageChange(({ type, packageName }) => {
    if (type === 'removed') {
      runInOrder(() => dispatch(appsRemoved([packageName])));
      return;
    }
    requestAppScan(packageName);
    if (type === 'added') {
      ports.scheduler.scheduleTask(SECOND_SCAN_DELAY_MS, () => requestAppScan(packageName));
    }
  });
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsOwnerAway(previousState) && !selectIsOwnerAway(state) && !selectIsScanRunning(state),
    effect: () => requestReconciliation(),
  });
  // An app can change between the scan's read of it and the end of the scan.
  startListening({
    matcher: isAnyOf(scanFinished, scanStopped),
    effect: () => requestReconciliation(),
  });
  startListening({
    actionCreator: signatureListUpdated,
    effect: () => requestReconciliation(true),
  });
  watchState(selectNeedsGuardService, (isNeeded) =>
    dispatch(guardDemandChanged({ feature: 'scan', demand: isNeeded ? {} : null })),
  );
  requestReconciliation();
}

export const scanFeature: StoreFeature = {
  persistedSlices: [
    definePersistedSlice({
      name: 'scan',
      version: 1,
      schema: scanRecordSchema,
      selectData: selectScanRecord,
      limitData: limitRecordSize,
      createLoadedAction: scanRecordLoaded,
    }),
  ],
  startListeners: (context) => {
    const { dispatch, ports, watchState } = context;
    if (ports.packageInventory === null) {
      dispatch(appScanUnavailable());
    } else {
      startAppListeners(context, ports.packageInventory);
    }
    watchState(
      (state) => !selectIsOwnerAway(state) && selectPermissionStatus(state, 'location'),
      (statusWhileVisible) => {
        if (statusWhileVisible !== false) {
          void dispatch(refreshWifiCheck());
        }
      },
    );
    void dispatch(updateSignatureList());
  },
};
