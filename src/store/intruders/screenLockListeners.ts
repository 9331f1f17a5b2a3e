import { FAILURES_PER_PHOTO } from './attemptListeners';
import { selectAreScreenLockPhotosPaused, selectIsWatchingScreenLock } from './intruderSelectors';
import { i18n } from '../../i18n';
import type { ScreenLockOutcome } from '../../ports/deviceAdmin';
import { selectModeStatus } from '../alarms/alarmSelectors';
import { selectFailureRecords } from '../attempts/attemptsSlice';
import { loadFailures, recordFailure, resetFailures } from '../attempts/attemptThunks';
import {
  guardDemandChanged,
  SERVICE_START_TIMEOUT_MS,
  type GuardDemand,
} from '../guard/guardSlice';
import { notifyOwner, showNotificationAfter } from '../notifications/notificationThunks';
import { selectIsPermissionGranted } from '../permissions/permissionsSlice';
import { selectCredentialStatus } from '../session/sessionSlice';
import { selectSettings } from '../settings/settingsSlice';
import type { AppThunk, ListenerContext, RootState } from '../types';

function countScreenLockAttempt(outcome: ScreenLockOutcome): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectCredentialStatus(getState()) === 'absent') {
      return;
    }
    await dispatch(loadFailures());
    if (outcome === 'failed') {
      await dispatch(recordFailure('screenLock', 'screenLock'));
      return;
    }
    const failureCount = selectFailureRecords(getState()).screenLock?.failureCount ?? 0;
    // Posted only after the unlock: on the keyguard it would alert the intruder.
    if (failureCount >= FAILURES_PER_PHOTO) {
      const body = i18n.t('intruders.attemptsNotification.body', { failureCount });
      void dispatch(notifyOwner(i18n.t('intruders.attemptsNotification.title'), body));
    }
    await dispatch(resetFailures('screenLock'));
  };
}

function selectGuardDemand(state: RootState): GuardDemand | null {
  const needsCamera = selectIsPermissionGranted(state, 'camera');
  // Only a running process sees a biometric unlock. Missing one would lead to a false alarm.
  const needsService = needsCamera || selectSettings(state).isWrongAttemptAlarmEnabled;
  return needsService && selectIsWatchingScreenLock(state) ? { needsCamera } : null;
}

/** The clap alarm posts its own "Tap to resume", and one tap resumes both. */
function selectNeedsResumeNotification(state: RootState): boolean {
  return (
    selectAreScreenLockPhotosPaused(state) && selectModeStatus(state, 'clap') !== 'tapToResume'
  );
}

export function startScreenLockListeners(context: ListenerContext): void {
  const { dispatch, ports, runWhile, watchState } = context;
  const { deviceAdmin, screenMonitor } = ports;
  if (deviceAdmin === null || screenMonitor === null) {
    return;
  }
  deviceAdmin.onScreenLockAttempt((outcome) => void dispatch(countScreenLockAttempt(outcome)));
  // Android does not report a biometric unlock to a device admin.
  runWhile(selectIsWatchingScreenLock, () =>
    screenMonitor.onScreenEvent((event) => {
      if (event === 'deviceUnlocked') {
        void dispatch(countScreenLockAttempt('succeeded'));
      }
    }),
  );
  watchState(selectGuardDemand, (demand) =>
    dispatch(guardDemandChanged({ feature: 'intruders', demand })),
  );
  runWhile(selectNeedsResumeNotification, () =>
    dispatch(
      showNotificationAfter(SERVICE_START_TIMEOUT_MS, {
        title: i18n.t('intruders.paused.title'),
        body: i18n.t('intruders.paused.notificationBody'),
      }),
    ),
  );
}
