import {
  batteryDataLoaded,
  batteryDataSchema,
  screenEventReceived,
  selectBatteryData,
} from './batterySlice';
import { sampleBattery } from './batteryThunks';
import type { Unsubscribe } from '../../ports/subscription';
import { logError } from '../../utils/logError';
import { definePersistedSlice } from '../persistence/persistedSlice';
import { selectSettings } from '../settings/settingsSlice';
import type { ListenerContext, StoreFeature } from '../types';

function startSampling({ dispatch, ports }: ListenerContext): Unsubscribe {
  function requestSample(): void {
    dispatch(sampleBattery()).catch(logError);
  }

  const subscriptions = [
    ports.batterySource.onSampleDue(() => dispatch(sampleBattery()).catch(logError)),
    ports.sensorSource.onPlugChange(requestSample),
    ports.appLifecycle.onForegroundChange(requestSample),
    ports.screenMonitor?.onScreenEvent(() =>
      dispatch(screenEventReceived(ports.clock.getMonotonicTime())),
    ),
  ];
  requestSample();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
}

export const batteryFeature: StoreFeature = {
  persistedSlices: [
    definePersistedSlice({
      name: 'battery',
      version: 1,
      schema: batteryDataSchema,
      selectData: selectBatteryData,
      createLoadedAction: batteryDataLoaded,
    }),
  ],
  startListeners: (context) =>
    context.runWhile(
      (state) => selectSettings(state).isOnboardingComplete,
      () => startSampling(context),
    ),
};
