import { selectAlarmConfig } from './alarmConfigsSlice';
import {
  selectCountdown,
  selectIsInCall,
  selectIsPocketAlarmPending,
  selectSoundingModes,
  selectTestedMode,
} from './alarmSelectors';
import { alarmDurationEnded, alarmTestStopped, countdownEnded, modeDisarmed } from './alarmsSlice';
import { triggerAlarm } from './alarmThunks';
import { COUNTDOWN_MS } from './armingThunks';
import { SECOND_MS } from '../../constants/time';
import { UNLIMITED_DURATION_SEC } from '../../services/alarms/alarmConfig';
import { ALARM_MODES, type AlarmMode } from '../../services/alarms/alarmModes';
import type { ListenerContext, RootState } from '../types';

const TEST_DURATION_MS = 5 * SECOND_MS;

/** Returns null unless `mode` is sounding with a limited duration. A call restarts the duration. */
function selectSoundingDurationMs(state: RootState, mode: AlarmMode): number | null {
  const { durationSec } = selectAlarmConfig(state, mode);
  const isLimited = durationSec !== UNLIMITED_DURATION_SEC;
  const isAudible = selectSoundingModes(state).includes(mode) && !selectIsInCall(state);
  return isLimited && isAudible ? durationSec * SECOND_MS : null;
}

export function startTimerListeners({
  dispatch,
  getState,
  ports,
  runWhile,
}: ListenerContext): void {
  const { clock, scheduler, screenMonitor } = ports;

  runWhile(selectCountdown, ({ mode }) =>
    scheduler.scheduleTask(COUNTDOWN_MS, () =>
      dispatch(countdownEnded({ mode, armedAtMs: clock.getWallTimeMs() })),
    ),
  );

  for (const mode of ALARM_MODES) {
    runWhile(
      (state) => selectSoundingDurationMs(state, mode),
      (durationMs) => scheduler.scheduleTask(durationMs, () => dispatch(alarmDurationEnded(mode))),
    );
  }

  runWhile(selectTestedMode, () =>
    scheduler.scheduleTask(TEST_DURATION_MS, () => dispatch(alarmTestStopped())),
  );

  runWhile(selectIsPocketAlarmPending, () => {
    const delayMs = selectAlarmConfig(getState(), 'pocket').delaySec * SECOND_MS;
    const cancelAlarm = scheduler.scheduleTask(delayMs, () => dispatch(triggerAlarm('pocket')));
    const unsubscribe = screenMonitor?.onScreenEvent((event) => {
      if (event === 'deviceUnlocked') {
        dispatch(modeDisarmed('pocket'));
      }
    });
    return () => {
      cancelAlarm();
      unsubscribe?.();
    };
  });
}
