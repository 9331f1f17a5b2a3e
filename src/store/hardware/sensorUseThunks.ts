import { readAppAccess } from './appAccessThunks';
import { selectFlaggedReports } from './hardwareSelectors';
import {
  alertRaised,
  selectHasRecentAlert,
  selectSensorUses,
  sensorUseRecorded,
  windowAdvanced,
} from './hardwareSlice';
import { i18n } from '../../i18n';
import type { Ports } from '../../ports';
import type { HardwareSensor } from '../../ports/hardwareUseSource';
import {
  attributeUse,
  UNKNOWN_ATTRIBUTION,
  type Attribution,
} from '../../services/hardware/attribution';
import type { SensorUse } from '../../services/hardware/sensorUse';
import { getBootTimeMs } from '../../services/time/timestamp';
import { logEvent } from '../events/eventThunks';
import { notifyOwner } from '../notifications/notificationThunks';
import type { AppThunk } from '../types';

export interface DetectedUse {
  sensor: HardwareSensor;
  occurredAtMs: number;
  isDuringCall: boolean;
  /** The sensor was already open when monitoring started. */
  wasInProgress: boolean;
}

async function findAttribution(
  { clock, hardwareUseSource, packageInventory }: Ports,
  use: DetectedUse,
): Promise<Attribution> {
  if (use.isDuringCall || hardwareUseSource === null || packageInventory === null) {
    return UNKNOWN_ATTRIBUTION;
  }
  // The use is kept when its evidence is unreadable, and no app is blamed.
  return attributeUse({ clock, hardwareUseSource, packageInventory }, use).catch(
    () => UNKNOWN_ATTRIBUTION,
  );
}

/** Returns whether `use` can be the sensor's last recorded use, still running. */
function matchesLastUse(use: SensorUse, uses: SensorUse[], bootTimeMs: number): boolean {
  const lastUse = uses.find(({ sensor }) => sensor === use.sensor);
  return lastUse?.packageName === use.packageName && lastUse.occurredAtMs >= bootTimeMs;
}

/** The app is not named: it may be stalkerware, and whoever installed it may see the phone. */
function alertIfFlagged(packageName: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ports }) => {
    const report = selectFlaggedReports(getState()).find(
      (candidate) => candidate.packageName === packageName,
    );
    if (report === undefined || selectHasRecentAlert(getState(), packageName)) {
      return;
    }
    const count = report.backgroundUses.length;
    dispatch(alertRaised({ packageName, raisedAtMs: ports.clock.getWallTimeMs() }));
    dispatch(logEvent('privacy', { kind: 'hardwareAppFlagged', backgroundUseCount: count }));
    await dispatch(
      notifyOwner(i18n.t('hardware.alert.title'), i18n.t('hardware.alert.body', { count })),
    );
  };
}

export function recordSensorUse(detectedUse: DetectedUse): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ports }) => {
    const { sensor, occurredAtMs, wasInProgress } = detectedUse;
    const use = { sensor, occurredAtMs, ...(await findAttribution(ports, detectedUse)) };
    const uses = selectSensorUses(getState());
    if (wasInProgress && matchesLastUse(use, uses, getBootTimeMs(ports.clock))) {
      return;
    }
    if (use.packageName !== null) {
      await dispatch(readAppAccess([use.packageName]));
    }
    dispatch(sensorUseRecorded(use));
    dispatch(windowAdvanced(ports.clock.getWallTimeMs()));
    if (use.packageName !== null && use.appState === 'background') {
      await dispatch(alertIfFlagged(use.packageName));
    }
  };
}
