import { z } from 'zod';

import { alarmConfigsLoaded, selectAlarmConfigs } from './alarmConfigsSlice';
import { restoreSoundingAlarms, startAlarmReplication } from './alarmRestoration';
import { selectStoredAlarms } from './alarmSelectors';
import { alarmsRestored, storedAlarmsSchema } from './alarmsSlice';
import { checkAlarmStream } from './armingThunks';
import { startFaultListeners } from './faultListeners';
import { startMonitorListeners } from './monitorListeners';
import { startOutputListeners } from './outputListeners';
import { startTimerListeners } from './timerListeners';
import { alarmConfigSchema } from '../../services/alarms/alarmConfig';
import { ALARM_MODES } from '../../services/alarms/alarmModes';
import { selectIsForeground } from '../app/appSlice';
import { definePersistedSlice } from '../persistence/persistedSlice';
import type { StoreFeature } from '../types';

export const alarmsFeature: StoreFeature = {
  persistedSlices: [
    definePersistedSlice({
      name: 'alarms',
      version: 1,
      schema: storedAlarmsSchema,
      selectData: selectStoredAlarms,
      createLoadedAction: alarmsRestored,
    }),
    definePersistedSlice({
      name: 'alarmConfigs',
      version: 1,
      schema: z.record(z.enum(ALARM_MODES), alarmConfigSchema),
      selectData: selectAlarmConfigs,
      createLoadedAction: alarmConfigsLoaded,
    }),
  ],
  startListeners: async (context) => {
    restoreSoundingAlarms(context);
    // Watchers run in the order of their registration, so the sound starts before all else.
    startOutputListeners(context);
    startMonitorListeners(context);
    startTimerListeners(context);
    startFaultListeners(context);
    context.watchState(selectIsForeground, () => context.dispatch(checkAlarmStream()));
    await startAlarmReplication(context);
  },
};
