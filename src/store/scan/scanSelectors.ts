import { createSelector } from '@reduxjs/toolkit';

import type { CheckKind } from './scanRecord';
import { selectAvailableCheckKinds, selectScanRecord, selectScanRun } from './scanSlice';
import { getAppStatus, type AppResult, type AppStatus } from '../../services/scan/appResult';
import type { ScoreInputs } from '../../services/score/securityScore';
import type { RootState } from '../types';

export type CheckStatus = 'neverRun' | 'waiting' | 'running' | 'incomplete' | 'complete';

export function selectCheckStatus(state: RootState, kind: CheckKind): CheckStatus {
  const { completedAtMs, isIncomplete } = selectScanRecord(state).checks[kind];
  if (!isIncomplete) {
    return completedAtMs === null ? 'neverRun' : 'complete';
  }
  const run = selectScanRun(state);
  if (run?.currentKind === kind) {
    return 'running';
  }
  const isWaiting =
    run?.currentKind && run.kinds.indexOf(kind) > run.kinds.indexOf(run.currentKind);
  return isWaiting ? 'waiting' : 'incomplete';
}

/** Returns whether each check of this platform has `status`. */
export function selectHasEveryCheckStatus(state: RootState, status: CheckStatus): boolean {
  return selectAvailableCheckKinds(state).every(
    (kind) => selectCheckStatus(state, kind) === status,
  );
}

export function selectIsScanRunning(state: RootState): boolean {
  return selectScanRun(state) !== null;
}

/** Each list has its highest risk first. */
export const selectAppsByStatus = createSelector(
  [(state: RootState) => selectScanRecord(state).apps],
  (apps) => {
    const groups: Record<AppStatus, AppResult[]> = {
      dangerous: [],
      unknown: [],
      ignored: [],
      safe: [],
    };
    for (const app of apps) {
      groups[getAppStatus(app)].push(app);
    }
    return groups;
  },
);

export function selectAppResult(state: RootState, packageName: string): AppResult | undefined {
  return selectScanRecord(state).apps.find((app) => app.packageName === packageName);
}

export function selectIsRooted(state: RootState): boolean {
  return selectScanRecord(state).rootFindings.some(({ isFound }) => isFound);
}

export function selectLastScanAtMs(state: RootState): number | null {
  return selectScanRecord(state).lastScanAtMs;
}

export function selectScanScoreInputs(
  state: RootState,
): Pick<ScoreInputs, 'dangerousAppCount' | 'isRooted' | 'isWifiInsecure' | 'hasScanned'> {
  return {
    dangerousAppCount: selectAppsByStatus(state).dangerous.length,
    isRooted: selectIsRooted(state),
    isWifiInsecure: selectScanRecord(state).wifi?.issues.includes('insecure') ?? false,
    hasScanned: selectHasEveryCheckStatus(state, 'complete'),
  };
}
