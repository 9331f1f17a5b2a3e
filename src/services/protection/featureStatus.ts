import type { PermissionKind } from '../../ports/permissions';
import { SENSOR_MODES } from '../alarms/alarmModes';

export const FEATURE_IDS = [
  ...SENSOR_MODES,
  'intruderPhotos',
  'screenLockAttempts',
  'smsCommands',
  'appLock',
  'uninstallGuard',
  'hardwareMonitor',
  'appScan',
  'linkProtection',
  'spamFilter',
  'batteryAlerts',
] as const;

export type FeatureId = (typeof FEATURE_IDS)[number];

const PERMISSION_CAUSES = [
  'accessibility',
  'deviceAdmin',
  'overlay',
  'microphone',
  'camera',
  'sms',
  'notificationAccess',
  'notifications',
  'batteryExemption',
  'usageAccess',
  'contacts',
] as const satisfies PermissionKind[];

export type PermissionCause = (typeof PERMISSION_CAUSES)[number];

/** In display order. */
export const CAUSES = [
  'backgroundRestricted',
  'serviceStopped',
  'alarmsMuted',
  ...PERMISSION_CAUSES,
  'storageUnreadable',
  'passphraseUnavailable',
  'galleryFull',
  'microphonePaused',
  'cameraPaused',
  'sensorStalled',
  'pocketNotDetected',
  'foregroundNeeded',
  'microphoneBusy',
] as const;

export type Cause = (typeof CAUSES)[number];

/** These features have no switch: granting the permission is what turns each on. */
export const ENABLING_PERMISSIONS: Partial<Record<FeatureId, PermissionCause>> = {
  intruderPhotos: 'camera',
  screenLockAttempts: 'deviceAdmin',
  batteryAlerts: 'notifications',
};

/** `limited`: the feature runs, but a part of it does not, or the phone may stop it. */
export type Severity = 'stopped' | 'limited';

export interface Fault {
  cause: Cause;
  severity: Severity;
}

export interface FeatureStatus {
  featureId: FeatureId;
  /** `waiting`: nothing is wrong, but the feature is not active yet, as during a countdown. */
  state: Severity | 'waiting' | 'working';
  faults: Fault[];
}

/** One cause, with every feature that it affects. */
export interface Problem {
  cause: Cause;
  stoppedIds: FeatureId[];
  limitedIds: FeatureId[];
}

export function isPermissionCause(cause: string): cause is PermissionCause {
  return PERMISSION_CAUSES.some((kind) => kind === cause);
}

export function getFeatureState(faults: Fault[], isWaiting: boolean): FeatureStatus['state'] {
  if (faults.some(({ severity }) => severity === 'stopped')) {
    return 'stopped';
  }
  if (faults.length > 0) {
    return 'limited';
  }
  return isWaiting ? 'waiting' : 'working';
}

function listAffectedIds(statuses: FeatureStatus[], cause: Cause, severity: Severity): FeatureId[] {
  return statuses
    .filter(({ faults }) =>
      faults.some((fault) => fault.cause === cause && fault.severity === severity),
    )
    .map(({ featureId }) => featureId);
}

/** Returns each cause once. Those that stop a feature come first. */
export function listProblems(statuses: FeatureStatus[]): Problem[] {
  const problems = CAUSES.map((cause) => ({
    cause,
    stoppedIds: listAffectedIds(statuses, cause, 'stopped'),
    limitedIds: listAffectedIds(statuses, cause, 'limited'),
  }));
  return [
    ...problems.filter(({ stoppedIds }) => stoppedIds.length > 0),
    ...problems.filter(
      ({ stoppedIds, limitedIds }) => stoppedIds.length === 0 && limitedIds.length > 0,
    ),
  ];
}
