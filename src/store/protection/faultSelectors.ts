import { selectIsBackgroundRestricted, selectProtectionData } from './protectionSlice';
import type { PermissionKind } from '../../ports/permissions';
import {
  isPermissionCause,
  type Cause,
  type Fault,
  type FeatureId,
  type Severity,
} from '../../services/protection/featureStatus';
import { selectIsAlarmStreamMuted } from '../alarms/alarmSelectors';
import { selectGuardStatus } from '../guard/guardSlice';
import { selectIsPermissionMissing } from '../permissions/permissionsSlice';
import { selectIsSliceUnreadable } from '../persistence/persistenceSlice';
import type { RootState } from '../types';

/** The slice that holds a feature's switch. The other features keep a second copy on the device. */
const SWITCH_SLICE_NAMES: Partial<Record<FeatureId, string>> = {
  smsCommands: 'sms',
  hardwareMonitor: 'hardware',
  appScan: 'scan',
  spamFilter: 'spamSettings',
};

export function listFaultIf(isPresent: boolean, cause: Cause, severity: Severity): Fault[] {
  return isPresent ? [{ cause, severity }] : [];
}

export function selectPermissionFaults(
  state: RootState,
  kinds: readonly PermissionKind[],
  severity: Severity,
): Fault[] {
  return kinds
    .filter(isPermissionCause)
    .flatMap((kind) => listFaultIf(selectIsPermissionMissing(state, kind), kind, severity));
}

export function selectIsServiceStopped(state: RootState): boolean {
  return selectGuardStatus(state)?.isRunning === false;
}

export function selectServiceFaults(state: RootState, severity: Severity): Fault[] {
  return listFaultIf(selectIsServiceStopped(state), 'serviceStopped', severity);
}

/** A restricted app gets no foreground service and no `AlarmManager` alarm in the background. */
export function selectRestrictionFaults(state: RootState): Fault[] {
  return listFaultIf(selectIsBackgroundRestricted(state), 'backgroundRestricted', 'stopped');
}

/** The restriction and the exemption are one setting on the phone, so only the worse is reported. */
export function selectBatterySettingFaults(state: RootState): Fault[] {
  return selectIsBackgroundRestricted(state)
    ? selectRestrictionFaults(state)
    : selectPermissionFaults(state, ['batteryExemption'], 'limited');
}

/** Returns what keeps an alarm from being heard, or its screen from opening. */
export function selectAlarmOutputFaults(state: RootState, mutedSeverity: Severity): Fault[] {
  return [
    ...listFaultIf(selectIsAlarmStreamMuted(state), 'alarmsMuted', mutedSeverity),
    ...selectPermissionFaults(state, ['overlay'], 'limited'),
  ];
}

/** True when a feature that was running has fallen back to its defaults, which turn it off. */
export function selectHasLostSettings(state: RootState, featureId: FeatureId): boolean {
  const sliceName = SWITCH_SLICE_NAMES[featureId];
  return (
    sliceName !== undefined &&
    selectIsSliceUnreadable(state, sliceName) &&
    selectProtectionData(state).startedFeatureIds.includes(featureId)
  );
}
