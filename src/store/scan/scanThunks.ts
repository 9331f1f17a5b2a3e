import { scanAllApps, type ScanObserver } from './appScanThunks';
import { checkRoot, checkWifi } from './deviceCheckThunks';
import type { CheckKind } from './scanRecord';
import { selectCheckStatus, selectIsScanRunning } from './scanSelectors';
import {
  checkCompleted,
  checkFailed,
  scanFinished,
  scanProgressed,
  scanStarted,
  selectAvailableCheckKinds,
  selectScanRun,
} from './scanSlice';
import type { AppThunk } from '../types';

/** Limits the renders of one app scan, however many apps there are. */
const MAX_PROGRESS_UPDATE_COUNT = 100;

/** Resolves to whether the check covered everything. A rejection counts as false. */
type Check = AppThunk<Promise<boolean>>;

function runCheck(kind: CheckKind, check: Check, observer?: ScanObserver): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ports }) => {
    const isComplete = await dispatch(check).catch(() => false);
    // After a stop, the status may belong to a newer scan.
    if (!observer?.isStopped()) {
      const completedAtMs = ports.clock.getWallTimeMs();
      dispatch(isComplete ? checkCompleted({ kind, completedAtMs }) : checkFailed(kind));
    }
  };
}

/** Runs `kinds` in order until `scanStopped`. Does nothing during another scan; never rejects. */
export function startScan(kinds: CheckKind[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ports }) => {
    if (selectIsScanRunning(getState())) {
      return;
    }
    const id = ports.cryptography.createUuid();
    const observer: ScanObserver = {
      isStopped: () => selectScanRun(getState())?.id !== id,
      onProgress: (appProgress) => {
        const appsPerUpdate = Math.ceil(appProgress.totalCount / MAX_PROGRESS_UPDATE_COUNT);
        if (appProgress.checkedCount % appsPerUpdate === 0) {
          dispatch(scanProgressed({ currentKind: 'apps', appProgress }));
        }
      },
    };
    const checks = { root: checkRoot(), apps: scanAllApps(observer), wifi: checkWifi() };

    dispatch(scanStarted({ id, kinds }));
    for (const kind of kinds) {
      dispatch(scanProgressed({ currentKind: kind, appProgress: null }));
      await dispatch(runCheck(kind, checks[kind], observer));
      if (observer.isStopped()) {
        return;
      }
    }
    dispatch(scanFinished(ports.clock.getWallTimeMs()));
  };
}

export function startFullScan(): AppThunk<Promise<void>> {
  return (dispatch, getState) => dispatch(startScan(selectAvailableCheckKinds(getState())));
}

/** Repeats an earlier Wi-Fi check, because its result holds only for the network of that time. */
export function refreshWifiCheck(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectCheckStatus(getState(), 'wifi') !== 'neverRun' && !selectIsScanRunning(getState())) {
      await dispatch(runCheck('wifi', checkWifi()));
    }
  };
}
