import { refreshFlags } from './appAccessThunks';
import { startDetectionListeners } from './detectionListeners';
import { selectIsMonitoring } from './hardwareSelectors';
import {
  hardwareDataLoaded,
  hardwareDataSchema,
  periodEnded,
  periodStarted,
  selectHardwareData,
  selectIsMonitorEnabled,
  selectIsMonitorStarting,
  startTimedOut,
  windowAdvanced,
} from './hardwareSlice';
import { HOUR_MS } from '../../constants/time';
import type { Unsubscribe } from '../../ports/subscription';
import { scheduleRepeatingTask } from '../../utils/scheduleRepeatingTask';
import { selectIsOwnerAway } from '../app/appSlice';
import { guardDemandChanged, SERVICE_START_TIMEOUT_MS } from '../guard/guardSlice';
import { definePersistedSlice } from '../persistence/persistedSlice';
import type { ListenerContext, StoreFeature } from '../types';

/** A process ends without notice, so the time after its last checkpoint reads as not monitored. */
const CHECKPOINT_INTERVAL_MS = HOUR_MS;

function startPeriod({ dispatch, ports: { clock, scheduler } }: ListenerContext): Unsubscribe {
  const cancelCheckpoints = scheduleRepeatingTask(scheduler, CHECKPOINT_INTERVAL_MS, () =>
    dispatch(windowAdvanced(clock.getWallTimeMs())),
  );
  dispatch(periodStarted(clock.getWallTimeMs()));
  return () => {
    cancelCheckpoints();
    dispatch(periodEnded(clock.getWallTimeMs()));
  };
}

export const hardwareFeature: StoreFeature = {
  persistedSlices: [
    definePersistedSlice({
      name: 'hardware',
      version: 1,
      schema: hardwareDataSchema,
      selectData: selectHardwareData,
      createLoadedAction: hardwareDataLoaded,
    }),
  ],
  startListeners: (context) => {
    const { dispatch, ports, runWhile, watchState } = context;
    if (ports.hardwareUseSource === null) {
      return;
    }
    watchState(selectIsMonitorEnabled, (isEnabled) =>
      dispatch(guardDemandChanged({ feature: 'hardware', demand: isEnabled ? {} : null })),
    );
    runWhile(selectIsMonitorStarting, () =>
      ports.scheduler.scheduleTask(SERVICE_START_TIMEOUT_MS, () => dispatch(startTimedOut())),
    );
    runWhile(selectIsMonitoring, () => startPeriod(context));
    startDetectionListeners(context, ports.hardwareUseSource);
    dispatch(windowAdvanced(ports.clock.getWallTimeMs()));
    watchState(selectIsOwnerAway, (isOwnerAway) => {
      if (!isOwnerAway) {
        void dispatch(refreshFlags());
      }
    });
  },
};
