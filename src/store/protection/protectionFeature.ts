import {
  selectFeatureStatuses,
  selectInterruptingOutages,
  selectLoadingFeatureIds,
  selectNextStartedFeatureIds,
  selectOutages,
  selectProcessFeatureIds,
} from './protectionSelectors';
import {
  featuresEnabled,
  outageConfirmed,
  outageEnded,
  protectionDataLoaded,
  protectionDataSchema,
  selectProtectionData,
  startedFeaturesChanged,
} from './protectionSlice';
import {
  checkBackgroundRestriction,
  checkSystemSettings,
  logDowntime,
  recordHeartbeat,
  trackOutages,
} from './protectionThunks';
import { MINUTE_MS } from '../../constants/time';
import type { Unsubscribe } from '../../ports/subscription';
import {
  ENABLING_PERMISSIONS,
  FEATURE_IDS,
  type FeatureId,
} from '../../services/protection/featureStatus';
import { getTimestamp } from '../../services/time/timestamp';
import { logError } from '../../utils/logError';
import { scheduleRepeatingTask } from '../../utils/scheduleRepeatingTask';
import { selectIsForeground } from '../app/appSlice';
import { SERVICE_START_TIMEOUT_MS } from '../guard/guardSlice';
import { selectIsPermissionGranted } from '../permissions/permissionsSlice';
import { definePersistedSlice } from '../persistence/persistedSlice';
import { selectSettings } from '../settings/settingsSlice';
import type { ListenerContext, RootState, StoreFeature } from '../types';

const HEARTBEAT_INTERVAL_MS = 15 * MINUTE_MS;

function selectPermittedFeatureIds(state: RootState): FeatureId[] {
  if (!selectSettings(state).isOnboardingComplete) {
    return [];
  }
  return FEATURE_IDS.filter((featureId) => {
    const kind = ENABLING_PERMISSIONS[featureId];
    return kind !== undefined && selectIsPermissionGranted(state, kind);
  });
}

function startHeartbeat({ dispatch, ports }: ListenerContext): Unsubscribe {
  const cancelTask = scheduleRepeatingTask(ports.scheduler, HEARTBEAT_INTERVAL_MS, () => {
    dispatch(recordHeartbeat());
    dispatch(checkSystemSettings()).catch(logError);
  });
  // The screen is turned on shortly before a phone is switched off.
  const unsubscribe = ports.screenMonitor?.onScreenEvent(() => dispatch(recordHeartbeat()));
  return () => {
    cancelTask();
    unsubscribe?.();
  };
}

function startGracePeriod({ dispatch, ports: { scheduler } }: ListenerContext): Unsubscribe {
  const cancelTask = scheduler.scheduleTask(SERVICE_START_TIMEOUT_MS, () =>
    dispatch(outageConfirmed()),
  );
  return () => {
    cancelTask();
    dispatch(outageEnded());
  };
}

function startDowntimeListeners({
  dispatch,
  getState,
  ports,
  startListening,
}: ListenerContext): void {
  const startedAt = getTimestamp(ports.clock);
  dispatch(logDowntime(selectProtectionData(getState()).heartbeat, startedAt)).catch(logError);
  // A read that outlasts its start-up step replaces what this process has recorded since.
  startListening({
    actionCreator: protectionDataLoaded,
    effect: async ({ payload: { heartbeat } }) => {
      dispatch(recordHeartbeat());
      dispatch(trackOutages());
      await dispatch(logDowntime(heartbeat, startedAt));
    },
  });
}

export const protectionFeature: StoreFeature = {
  persistedSlices: [
    definePersistedSlice({
      name: 'protection',
      version: 1,
      schema: protectionDataSchema,
      selectData: selectProtectionData,
      createLoadedAction: protectionDataLoaded,
    }),
  ],
  startListeners: (context) => {
    const { dispatch, runWhile, watchState } = context;
    startDowntimeListeners(context);
    watchState(selectPermittedFeatureIds, (featureIds) => dispatch(featuresEnabled(featureIds)));
    watchState(selectIsForeground, () => dispatch(checkBackgroundRestriction()));
    watchState(selectNextStartedFeatureIds, (featureIds) =>
      dispatch(startedFeaturesChanged(featureIds)),
    );
    watchState(selectInterruptingOutages, () => dispatch(trackOutages()));
    watchState(selectLoadingFeatureIds, () => dispatch(trackOutages()));
    watchState(selectProcessFeatureIds, () => dispatch(recordHeartbeat()));
    runWhile(
      (state) => selectFeatureStatuses(state).some(({ needsProcess }) => needsProcess),
      () => startHeartbeat(context),
    );
    runWhile(
      (state) => selectOutages(state).length > 0,
      () => startGracePeriod(context),
    );
  },
};
