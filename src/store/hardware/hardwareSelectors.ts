import { createSelector } from '@reduxjs/toolkit';

import {
  selectAccessByPackage,
  selectIsMonitorEnabled,
  selectIsMonitorStarting,
  selectMonitoredPeriods,
  selectSensorUses,
  selectWindowEndMs,
} from './hardwareSlice';
import { createAppReports } from '../../services/hardware/appReport';
import { getCoveredDurationMs, listMonitoredDays } from '../../services/hardware/coverage';
import { isInWindow, WINDOW_MS } from '../../services/hardware/sensorHistory';
import { selectGuardStatus } from '../guard/guardSlice';
import { selectIsPermissionMissing } from '../permissions/permissionsSlice';
import type { RootState } from '../types';

/** `limited`: uses are recorded, but without usage access none can be attributed or flagged. */
export type MonitorStatus = 'off' | 'starting' | 'stopped' | 'limited' | 'on';

/** Without the foreground service, Android can freeze the process at any time. */
export function selectIsMonitoring(state: RootState): boolean {
  return selectIsMonitorEnabled(state) && selectGuardStatus(state)?.isRunning === true;
}

export function selectMonitorStatus(state: RootState): MonitorStatus {
  if (!selectIsMonitorEnabled(state)) {
    return 'off';
  }
  if (!selectIsMonitoring(state)) {
    return selectIsMonitorStarting(state) ? 'starting' : 'stopped';
  }
  return selectIsPermissionMissing(state, 'usageAccess') ? 'limited' : 'on';
}

export const selectAppReports = createSelector(
  [selectAccessByPackage, selectSensorUses, selectWindowEndMs],
  createAppReports,
);

export const selectFlaggedReports = createSelector([selectAppReports], (reports) =>
  reports.filter((report) => report.isFlagged),
);

export function selectFlaggedAppCount(state: RootState): number {
  return selectFlaggedReports(state).length;
}

export const selectRecentUses = createSelector(
  [selectSensorUses, selectWindowEndMs],
  (uses, endMs) => uses.filter((use) => isInWindow(use.occurredAtMs, endMs)),
);

export const selectMonitoredDays = createSelector(
  [selectMonitoredPeriods, selectWindowEndMs],
  listMonitoredDays,
);

export const selectMonitoredDurationMs = createSelector(
  [selectMonitoredPeriods, selectWindowEndMs],
  (periods, endMs) => getCoveredDurationMs(periods, { startMs: endMs - WINDOW_MS, endMs }),
);

export function selectHasHistory(state: RootState): boolean {
  return selectMonitoredPeriods(state).length > 0 || selectRecentUses(state).length > 0;
}
