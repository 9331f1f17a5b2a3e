import { selectStoredAlarms } from './alarmSelectors';
import { alarmsRestored, storedAlarmsSchema } from './alarmsSlice';
import { ALARM_MODES } from '../../services/alarms/alarmModes';
import { startKeystoreReplica } from '../persistence/keystoreReplica';
import type { ListenerContext } from '../types';

/** Adopts an alarm that native code resumed, so that start-up never silences it. */
export function restoreSoundingAlarms({ dispatch, ports }: ListenerContext): void {
  const causes = ports.alarmPlayer.getSoundingCauses();
  const triggeredAtMs = ports.clock.getWallTimeMs();
  const activeAlarms = ALARM_MODES.filter((mode) => causes.includes(mode)).map((mode) => ({
    mode,
    triggeredAtMs,
    isSounding: true,
  }));
  dispatch(alarmsRestored({ armedAtMs: {}, activeAlarms, isPocketAlarmPending: false }));
}

export function startAlarmReplication(context: ListenerContext): Promise<void> {
  return startKeystoreReplica(context, {
    entryName: 'alarms',
    version: 1,
    schema: storedAlarmsSchema,
    selectData: selectStoredAlarms,
    restoreData: (storedAlarms) => context.dispatch(alarmsRestored(storedAlarms)),
  });
}
