import { isFaultStatus, selectModeStatus, type FaultStatus } from './alarmSelectors';
import { i18n } from '../../i18n';
import { SENSOR_MODES, type SensorMode } from '../../services/alarms/alarmModes';
import { SERVICE_START_TIMEOUT_MS } from '../guard/guardSlice';
import { showNotificationAfter } from '../notifications/notificationThunks';
import type { ListenerContext, RootState } from '../types';

function getGracePeriodMs(fault: FaultStatus): number {
  // iOS suspends the app moments after it leaves the screen.
  return fault === 'foregroundNeeded' ? 0 : SERVICE_START_TIMEOUT_MS;
}

function selectNotifiableFault(state: RootState, mode: SensorMode): FaultStatus | null {
  const status = selectModeStatus(state, mode);
  // Every call and voice note takes the microphone, and listening resumes by itself.
  return isFaultStatus(status) && status !== 'microphoneBusy' ? status : null;
}

/** Shows a notification for as long as a mode is on but would not fire. */
export function startFaultListeners({ dispatch, runWhile }: ListenerContext): void {
  for (const mode of SENSOR_MODES) {
    runWhile(
      (state) => selectNotifiableFault(state, mode),
      (fault) =>
        dispatch(
          showNotificationAfter(getGracePeriodMs(fault), {
            title: i18n.t('alarms.faultTitle', { name: i18n.t(`alarms.modes.${mode}.name`) }),
            body: i18n.t(`alarms.faults.${fault}`),
          }),
        ),
    );
  }
}
