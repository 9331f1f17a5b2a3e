import { startAlarmSettingReplication, startAttemptListeners } from './attemptListeners';
import { startCaptureListeners } from './captureListeners';
import { selectStoredIntruders } from './intruderSelectors';
import { intrudersLoaded, storedIntrudersSchema } from './intrudersSlice';
import { backUpPhotoKey } from './photoThunks';
import { startScreenLockListeners } from './screenLockListeners';
import { definePersistedSlice } from '../persistence/persistedSlice';
import { appUnlocked } from '../session/sessionSlice';
import type { StoreFeature } from '../types';

export const intrudersFeature: StoreFeature = {
  persistedSlices: [
    definePersistedSlice({
      name: 'intruders',
      version: 1,
      schema: storedIntrudersSchema,
      selectData: selectStoredIntruders,
      createLoadedAction: intrudersLoaded,
    }),
  ],
  startListeners: async (context) => {
    startCaptureListeners(context);
    startAttemptListeners(context);
    startScreenLockListeners(context);
    context.startListening({
      actionCreator: appUnlocked,
      effect: () => context.dispatch(backUpPhotoKey()),
    });
    await startAlarmSettingReplication(context);
  },
};
