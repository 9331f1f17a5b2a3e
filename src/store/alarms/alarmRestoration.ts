import { z } from 'zod';

import { selectStoredAlarms } from './alarmSelectors';
import { alarmsRestored, storedAlarmsSchema } from './alarmsSlice';
import { ALARM_MODES } from '../../services/alarms/alarmModes';
import { readJsonEntry } from '../../utils/readJsonEntry';
import { createTaskQueue } from '../../utils/taskQueue';
import { writeKeystoreEntry } from '../persistence/keystoreThunks';
import type { ListenerContext } from '../types';

const REPLICA_ENTRY_NAME = 'alarms';

const replicaSchema = z.object({ version: z.literal(1), data: storedAlarmsSchema });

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

/** Keeps a replica in the keystore, so that a corrupt or full AsyncStorage disarms nothing. */
export async function startAlarmReplication({
  dispatch,
  ports,
  watchState,
}: ListenerContext): Promise<void> {
  const replica = await readJsonEntry(ports.keystore, REPLICA_ENTRY_NAME, replicaSchema).catch(
    () => null,
  );
  if (replica !== null) {
    dispatch(alarmsRestored(replica.data));
  }
  const enqueueTask = createTaskQueue();
  watchState(selectStoredAlarms, (data) => {
    void enqueueTask(() => dispatch(writeKeystoreEntry(REPLICA_ENTRY_NAME, { version: 1, data })));
  });
}
