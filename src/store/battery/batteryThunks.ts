import {
  batteryObserved,
  batteryReadFailed,
  selectBatteryHistory,
  selectScreenActivity,
} from './batterySlice';
import { i18n } from '../../i18n';
import type { NotificationText } from '../../ports/notifier';
import { processObservation, type BatteryAlert } from '../../services/battery/batteryAlerts';
import { getLastSampleAgeMs } from '../../services/battery/batteryHistory';
import { MAX_INTERVAL_MS, type ScreenActivity } from '../../services/battery/batterySample';
import { formatDecimal } from '../../utils/formatDecimal';
import { logEvent } from '../events/eventThunks';
import { notifyOwner } from '../notifications/notificationThunks';
import { selectIsPermissionGranted } from '../permissions/permissionsSlice';
import type { AppThunk } from '../types';

function getNotificationText(alert: BatteryAlert): NotificationText {
  if (alert.kind === 'batteryDrain') {
    return {
      title: i18n.t('battery.drainAlert.notificationTitle'),
      body: i18n.t('battery.drainAlert.notificationBody', {
        rate: formatDecimal(alert.percentPerHour),
        baselineRate: formatDecimal(alert.baselinePercentPerHour),
      }),
    };
  }
  const temperature = formatDecimal(alert.temperatureCelsius);
  return {
    title: i18n.t('battery.overheatAlert.title', { temperature }),
    body: i18n.t(`battery.overheatAlert.${alert.isCharging ? 'charging' : 'discharging'}.advice`),
  };
}

/** With usage access, Android's log covers the time since the last sample that no process saw. */
function readLoggedScreenActivity(): AppThunk<Promise<ScreenActivity>> {
  return async (_dispatch, getState, { ports: { clock, hardwareUseSource } }) => {
    const ageMs = getLastSampleAgeMs(selectBatteryHistory(getState()), clock.getMonotonicTime());
    const hasAccess = selectIsPermissionGranted(getState(), 'usageAccess');
    if (hardwareUseSource === null || !hasAccess || ageMs === null || ageMs > MAX_INTERVAL_MS) {
      return 'unobserved';
    }
    try {
      const nowMs = clock.getWallTimeMs();
      const events = await hardwareUseSource.listUsageEvents(['screenOn'], nowMs - ageMs, nowMs);
      return events.length > 0 ? 'changed' : 'unchanged';
    } catch {
      return 'unobserved';
    }
  };
}

/** Reads the battery, stores a sample when one is due, and raises the resulting alerts. */
export function sampleBattery(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ports: { batterySource, clock, screenMonitor } }) => {
    const reading = await batterySource.readBattery().catch(() => null);
    if (reading === null) {
      dispatch(batteryReadFailed());
      return;
    }
    const loggedActivity =
      selectScreenActivity(getState()) === 'unobserved'
        ? await dispatch(readLoggedScreenActivity())
        : 'unobserved';
    // A screen event can have arrived during the query.
    const observedActivity = selectScreenActivity(getState());
    const observation = {
      reading,
      wallTimeMs: clock.getWallTimeMs(),
      monotonicTime: clock.getMonotonicTime(),
      // iOS does not report the screen state, so no interval there counts as screen-off.
      isScreenOn: screenMonitor?.isScreenOn() ?? true,
      screenActivity: observedActivity === 'unobserved' ? loggedActivity : observedActivity,
    };
    const { history, alerts } = processObservation(selectBatteryHistory(getState()), observation);
    dispatch(batteryObserved({ observation, history }));
    for (const alert of alerts) {
      const { title, body } = getNotificationText(alert);
      dispatch(logEvent('battery', alert));
      await dispatch(notifyOwner(title, body));
    }
  };
}
