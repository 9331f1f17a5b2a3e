import {
  selectInterruptingOutages,
  selectLoadingFeatureIds,
  selectProcessFeatureIds,
} from './protectionSelectors';
import {
  backgroundRestrictionChecked,
  heartbeatRecorded,
  openInterruptionsChanged,
  selectProtectionData,
} from './protectionSlice';
import {
  closeInterruption,
  getDowntime,
  MIN_INTERRUPTION_MS,
  updateOpenInterruptions,
  type Heartbeat,
  type Interruption,
} from '../../services/protection/interruptions';
import { getTimestamp, type Timestamp } from '../../services/time/timestamp';
import { checkAlarmStream } from '../alarms/armingThunks';
import { logEvent } from '../events/eventThunks';
import { refreshPermissions } from '../permissions/permissionThunks';
import type { AppThunk } from '../types';

export function checkBackgroundRestriction(): AppThunk {
  return (dispatch, _getState, { ports: { backgroundPolicy } }) => {
    dispatch(backgroundRestrictionChecked(backgroundPolicy?.isBackgroundRestricted() ?? false));
  };
}

/** Reads the settings whose changes the system does not report. */
export function checkSystemSettings(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(checkBackgroundRestriction());
    dispatch(checkAlarmStream());
    await dispatch(refreshPermissions());
  };
}

export function recordHeartbeat(): AppThunk {
  return (dispatch, getState, { ports }) => {
    const featureIds = selectProcessFeatureIds(getState());
    const recordedAt = getTimestamp(ports.clock);
    dispatch(heartbeatRecorded(featureIds.length > 0 ? { recordedAt, featureIds } : null));
  };
}

/** Ignores an interruption that is shorter than `MIN_INTERRUPTION_MS`. */
export function logInterruption(interruption: Interruption): AppThunk {
  return (dispatch) => {
    if (interruption.endMs - interruption.startMs >= MIN_INTERRUPTION_MS) {
      dispatch(logEvent('protection', { kind: 'protectionInterrupted', ...interruption }));
    }
  };
}

/** Logs the time from the end of the process that recorded `heartbeat` until `startedAt`. */
export function logDowntime(
  heartbeat: Heartbeat | null,
  startedAt: Timestamp,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ports: { backgroundPolicy } }) => {
    if (heartbeat === null) {
      return;
    }
    const exits = await backgroundPolicy?.listProcessExits().catch(() => null);
    dispatch(logInterruption(getDowntime(heartbeat, exits ?? [], startedAt)));
  };
}

/**
 * Opens an interruption for each new cause, and logs those whose cause is gone. The faults of a
 * feature that is loading are not known yet, so its interruptions stay open.
 */
export function trackOutages(): AppThunk {
  return (dispatch, getState, { ports }) => {
    const outages = selectInterruptingOutages(getState());
    const loadingIds = selectLoadingFeatureIds(getState());
    const now = getTimestamp(ports.clock);
    const { openInterruptions } = selectProtectionData(getState());
    const unconfirmed = openInterruptions.filter(
      ({ cause }) => !outages.some((outage) => outage.cause === cause),
    );
    const pending = unconfirmed.filter(({ featureIds }) =>
      featureIds.some((featureId) => loadingIds.includes(featureId)),
    );
    const ended = unconfirmed.filter((interruption) => !pending.includes(interruption));
    const confirmed = updateOpenInterruptions(openInterruptions, outages, now);
    dispatch(openInterruptionsChanged([...confirmed, ...pending]));
    for (const interruption of ended) {
      dispatch(logInterruption(closeInterruption(interruption, now)));
    }
  };
}
