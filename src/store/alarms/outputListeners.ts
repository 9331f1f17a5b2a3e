import { selectAlarmConfig } from './alarmConfigsSlice';
import {
  findLeadingMode,
  selectAlarmScreenMode,
  selectHasActiveAlarm,
  selectIsAlarmSounding,
  selectIsAnyModeOn,
  selectIsInCall,
  selectIsModeOn,
  selectSoundingModes,
  selectTestedMode,
} from './alarmSelectors';
import { callStateChanged } from './alarmsSlice';
import { i18n } from '../../i18n';
import type { AlarmConfig } from '../../services/alarms/alarmConfig';
import type { AlarmMode } from '../../services/alarms/alarmModes';
import { guardDemandChanged, type GuardDemand } from '../guard/guardSlice';
import type { ListenerContext, RootState } from '../types';

/** An intruder can add a cause with wrong PINs, so no cause makes the alarm less noticeable. */
function selectOutput(state: RootState): { causes: AlarmMode[]; config: AlarmConfig } | null {
  const causes = selectSoundingModes(state);
  const leadingMode = findLeadingMode(causes) ?? selectTestedMode(state);
  if (leadingMode === null || selectIsInCall(state)) {
    return null;
  }
  const configs = [leadingMode, ...causes].map((mode) => selectAlarmConfig(state, mode));
  const config = {
    ...selectAlarmConfig(state, leadingMode),
    volumePercent: Math.max(...configs.map(({ volumePercent }) => volumePercent)),
    shouldVibrate: configs.some(({ shouldVibrate }) => shouldVibrate),
    shouldFlash: configs.some(({ shouldFlash }) => shouldFlash),
  };
  return { causes, config };
}

function selectGuardDemand(state: RootState): GuardDemand | null {
  const isAnyModeOn = selectIsAnyModeOn(state);
  if (!isAnyModeOn && !selectHasActiveAlarm(state)) {
    return null;
  }
  return {
    needsWakeLock: isAnyModeOn || selectIsAlarmSounding(state),
    needsMicrophone: selectIsModeOn(state, 'clap'),
  };
}

function startSoundListeners({ dispatch, ports, runWhile, watchState }: ListenerContext): void {
  const { alarmPlayer, privateFiles, telephony } = ports;
  if (telephony !== null) {
    runWhile(selectIsAlarmSounding, () => {
      const unsubscribe = telephony.onCallStateChange((isInCall) =>
        dispatch(callStateChanged(isInCall)),
      );
      return () => {
        unsubscribe();
        dispatch(callStateChanged(false));
      };
    });
  }
  watchState(selectOutput, (output) => {
    if (output === null) {
      alarmPlayer.stopAlarm();
      return;
    }
    const { soundId, customSound, volumePercent, shouldVibrate, shouldFlash } = output.config;
    const customSoundUri = customSound && privateFiles.getUri(customSound.path);
    alarmPlayer.startAlarm({
      causes: output.causes,
      soundId,
      customSoundUri,
      volumePercent,
      shouldVibrate,
      shouldFlash,
    });
  });
}

function startScreenListeners({ ports, watchState }: ListenerContext): void {
  const { activityControl, guardService, screenWake } = ports;
  watchState(selectAlarmScreenMode, (mode) => {
    if (mode === null) {
      activityControl?.hideAlarmScreen();
    } else {
      activityControl?.showAlarmScreen({
        title: i18n.t(`alarms.modes.${mode}.headline`),
        body: i18n.t('alarms.screen.notificationBody'),
      });
    }
  });
  // Without the service, sensors deliver only while the app is on screen.
  watchState(
    (state) => selectHasActiveAlarm(state) || (guardService === null && selectIsAnyModeOn(state)),
    (shouldKeepAwake) => screenWake.setKeepAwake(shouldKeepAwake),
  );
}

export function startOutputListeners(context: ListenerContext): void {
  startSoundListeners(context);
  startScreenListeners(context);
  context.watchState(selectGuardDemand, (demand) =>
    context.dispatch(guardDemandChanged({ feature: 'alarms', demand })),
  );
}
