import { selectProcessFeatureIds } from './protectionSelectors';
import {
  backgroundRestrictionChecked,
  heartbeatRecorded,
  openInterruptionsChanged,
  selectProtectionData,
} from './protectionSlice';
import type { FeatureId, Problem } from '../../services/protection/featureStatus';
import {
  closeInterruption,
  getDowntime,
  MIN_INTERRUPTION_MS,
  updateOpenInterruptions,
  type Heartbeat,
  type Interruption,
} from '../../services/protection/interruptions';
import { getTimestamp } from '../../services/time/timestamp';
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

/** Logs the time since the end of the process that recorded `heartbeat`. */
export function logDowntime(heartbeat: Heartbeat): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ports: { backgroundPolicy, clock } }) => {
    const now = getTimestamp(clock);
    const exits = await backgroundPolicy?.listProcessExits().catch(() => null);
    dispatch(logInterruption(getDowntime(heartbeat, exits ?? [], now)));
  };
}

/**
 * Opens an interruption for each new cause in `outages`, and logs those whose cause is gone. The
 * faults of `loadingIds` are not known yet, so their interruptions stay open.
 */
export function trackOutages(outages: Problem[], loadingIds: FeatureId[]): AppThunk {
  return (dispatch, getState, { ports }) => {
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
