import {
  listFaultIf,
  selectAlarmOutputFaults,
  selectHasLostSettings,
  selectIsServiceStopped,
  selectPermissionFaults,
  selectRestrictionFaults,
  selectServiceFaults,
} from './faultSelectors';
import { selectProtectionData } from './protectionSlice';
import type { PermissionKind } from '../../ports/permissions';
import type { SensorMode } from '../../services/alarms/alarmModes';
import type { Cause, Fault, FeatureId } from '../../services/protection/featureStatus';
import { SPAM_CHANNELS } from '../../services/spam/spamRules';
import { isFaultStatus, selectModeStatus, type FaultStatus } from '../alarms/alarmSelectors';
import {
  APP_LOCK_PERMISSIONS,
  selectAppLockStatus,
  selectUninstallGuardStatus,
  UNINSTALL_GUARD_PERMISSIONS,
} from '../appLock/appLockSelectors';
import { selectBatteryPermissionKinds } from '../battery/batterySelectors';
import { selectGuardDemands, selectGuardStatus, type GuardClient } from '../guard/guardSlice';
import { selectMonitorStatus } from '../hardware/hardwareSelectors';
import {
  selectAreScreenLockPhotosPaused,
  selectGalleryStatus,
  selectIsGalleryFull,
} from '../intruders/intruderSelectors';
import { selectLinkProtectionStatus } from '../links/linkSelectors';
import { selectSettings } from '../settings/settingsSlice';
import { selectPassphraseStatus, selectTrustedContacts } from '../sms/smsSelectors';
import {
  CHANNEL_PERMISSIONS,
  selectChannelStatus,
  selectFilterStatus,
  selectIsSpamStorageUnreadable,
} from '../spam/spamSelectors';
import type { RootState } from '../types';

interface CheckResult {
  faults: Fault[];
  /** True when the feature relies on a process that keeps running. */
  needsProcess: boolean;
  isWaiting?: boolean;
  /** True until a start-up read that can reveal a fault has completed. */
  isLoading?: boolean;
}

/** Translates a feature's own status into faults. Returns null while the feature is off. */
type FeatureCheck = (state: RootState) => CheckResult | null;

const ALARM_FAULT_CAUSES: Record<FaultStatus, Cause> = {
  foregroundNeeded: 'foregroundNeeded',
  microphoneBusy: 'microphoneBusy',
  permissionNeeded: 'microphone',
  pocketNotDetected: 'pocketNotDetected',
  serviceStopped: 'serviceStopped',
  stalled: 'sensorStalled',
  tapToResume: 'microphonePaused',
};

/** A feature states its demand only while it is on, and only on a platform that supports it. */
function selectHasGuardDemand(state: RootState, feature: GuardClient): boolean {
  return Boolean(selectGuardDemands(state)[feature]);
}

function selectIsEnabledByPermission(state: RootState, featureId: FeatureId): boolean {
  return selectProtectionData(state).enabledFeatureIds.includes(featureId);
}

function checkAlarm(state: RootState, mode: SensorMode): CheckResult | null {
  const status = selectModeStatus(state, mode);
  if (status === 'off') {
    return null;
  }
  const modeFaults: Fault[] = isFaultStatus(status)
    ? [{ cause: ALARM_FAULT_CAUSES[status], severity: 'stopped' }]
    : [];
  const faults = [
    ...modeFaults,
    ...selectAlarmOutputFaults(state, 'stopped'),
    ...selectPermissionFaults(state, ['notifications'], 'limited'),
  ];
  return { faults, needsProcess: true, isWaiting: status !== 'armed' };
}

function checkIntruderPhotos(state: RootState): CheckResult | null {
  if (!selectIsEnabledByPermission(state, 'intruderPhotos')) {
    return null;
  }
  const pauseCause = selectIsServiceStopped(state) ? 'serviceStopped' : 'cameraPaused';
  const faults = [
    ...selectPermissionFaults(state, ['camera'], 'stopped'),
    ...listFaultIf(selectIsGalleryFull(state), 'galleryFull', 'stopped'),
    ...listFaultIf(selectAreScreenLockPhotosPaused(state), pauseCause, 'limited'),
  ];
  return { faults, needsProcess: false, isLoading: selectGalleryStatus(state) === 'loading' };
}

function checkScreenLockAttempts(state: RootState): CheckResult | null {
  if (!selectIsEnabledByPermission(state, 'screenLockAttempts')) {
    return null;
  }
  const needsProcess = selectHasGuardDemand(state, 'intruders');
  const { isWrongAttemptAlarmEnabled } = selectSettings(state);
  const faults = [
    ...selectPermissionFaults(state, ['deviceAdmin'], 'stopped'),
    ...(needsProcess ? selectServiceFaults(state, 'limited') : []),
    ...(isWrongAttemptAlarmEnabled ? selectAlarmOutputFaults(state, 'limited') : []),
  ];
  return { faults, needsProcess };
}

function checkSmsCommands(state: RootState): CheckResult | null {
  const passphraseStatus = selectPassphraseStatus(state);
  if (selectTrustedContacts(state).length === 0 || passphraseStatus === 'absent') {
    return null;
  }
  const isPassphraseUnavailable = passphraseStatus === 'lost' || passphraseStatus === 'unreadable';
  const faults = [
    ...selectPermissionFaults(state, ['sms'], 'stopped'),
    ...listFaultIf(isPassphraseUnavailable, 'passphraseUnavailable', 'stopped'),
    ...(selectHasGuardDemand(state, 'sms') ? selectServiceFaults(state, 'limited') : []),
    ...selectAlarmOutputFaults(state, 'limited'),
    ...selectPermissionFaults(state, ['deviceAdmin'], 'limited'),
  ];
  const isLoading = passphraseStatus === 'loading';
  return { faults, needsProcess: true, isWaiting: isLoading, isLoading };
}

/** The accessibility service works without the foreground service, which only keeps it alive. */
function checkAccessibilityFeature(
  state: RootState,
  status: 'off' | 'on' | 'permissionNeeded' | 'notWorking',
  permissionKinds: readonly PermissionKind[],
): CheckResult | null {
  if (status === 'off') {
    return null;
  }
  const faults = [
    ...selectPermissionFaults(state, permissionKinds, 'stopped'),
    ...selectServiceFaults(state, 'limited'),
  ];
  return { faults, needsProcess: true, isWaiting: status !== 'on' };
}

function checkHardwareMonitor(state: RootState): CheckResult | null {
  if (!selectHasGuardDemand(state, 'hardware')) {
    return null;
  }
  const status = selectMonitorStatus(state);
  const faults = [
    ...listFaultIf(status === 'stopped', 'serviceStopped', 'stopped'),
    ...selectPermissionFaults(state, ['usageAccess', 'notifications'], 'limited'),
  ];
  return { faults, needsProcess: true, isWaiting: status !== 'on' };
}

function checkAppScan(state: RootState): CheckResult | null {
  if (!selectHasGuardDemand(state, 'scan')) {
    return null;
  }
  const faults = [
    ...selectServiceFaults(state, 'stopped'),
    ...selectPermissionFaults(state, ['notifications'], 'limited'),
  ];
  return { faults, needsProcess: true };
}

function checkSpamFilter(state: RootState): CheckResult | null {
  if (selectFilterStatus(state) === 'off') {
    return null;
  }
  const channelFaults = SPAM_CHANNELS.flatMap((channel) => {
    const status = selectChannelStatus(state, channel);
    const kinds = status === 'off' ? [] : CHANNEL_PERMISSIONS[channel];
    return kinds.flatMap((kind) =>
      selectPermissionFaults(state, [kind], kind === 'contacts' ? 'limited' : 'stopped'),
    );
  });
  const faults = [
    ...channelFaults,
    ...listFaultIf(selectIsSpamStorageUnreadable(state), 'storageUnreadable', 'stopped'),
  ];
  return { faults, needsProcess: false, isWaiting: selectFilterStatus(state) !== 'on' };
}

function checkBatteryAlerts(state: RootState): CheckResult | null {
  // iOS samples only while the app is open, which must not read as a working alert.
  const canRunInBackground = selectGuardStatus(state) !== null;
  if (!canRunInBackground || !selectIsEnabledByPermission(state, 'batteryAlerts')) {
    return null;
  }
  const permissionFaults = selectBatteryPermissionKinds(state).flatMap((kind) =>
    selectPermissionFaults(state, [kind], kind === 'notifications' ? 'stopped' : 'limited'),
  );
  return { faults: [...selectRestrictionFaults(state), ...permissionFaults], needsProcess: false };
}

const FEATURE_CHECKS: Record<FeatureId, FeatureCheck> = {
  clap: (state) => checkAlarm(state, 'clap'),
  motion: (state) => checkAlarm(state, 'motion'),
  pocket: (state) => checkAlarm(state, 'pocket'),
  charger: (state) => checkAlarm(state, 'charger'),
  intruderPhotos: checkIntruderPhotos,
  screenLockAttempts: checkScreenLockAttempts,
  smsCommands: checkSmsCommands,
  appLock: (state) =>
    checkAccessibilityFeature(state, selectAppLockStatus(state), APP_LOCK_PERMISSIONS),
  uninstallGuard: (state) =>
    checkAccessibilityFeature(
      state,
      selectUninstallGuardStatus(state),
      UNINSTALL_GUARD_PERMISSIONS,
    ),
  hardwareMonitor: checkHardwareMonitor,
  appScan: checkAppScan,
  linkProtection: (state) =>
    selectHasGuardDemand(state, 'links')
      ? checkAccessibilityFeature(state, selectLinkProtectionStatus(state), ['accessibility'])
      : null,
  spamFilter: checkSpamFilter,
  batteryAlerts: checkBatteryAlerts,
};

/** Returns null while the feature is off. */
export function checkFeature(state: RootState, featureId: FeatureId): CheckResult | null {
  const result = FEATURE_CHECKS[featureId](state);
  if (result === null && selectHasLostSettings(state, featureId)) {
    return { faults: [{ cause: 'storageUnreadable', severity: 'stopped' }], needsProcess: false };
  }
  return result;
}
