import { selectIsBackgroundRestricted } from './protectionSlice';
import type { PermissionKind } from '../../ports/permissions';
import {
  isPermissionCause,
  type Cause,
  type Fault,
  type Severity,
} from '../../services/protection/featureStatus';
import { selectGuardStatus } from '../guard/guardSlice';
import { selectIsPermissionMissing } from '../permissions/permissionsSlice';
import type { RootState } from '../types';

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
