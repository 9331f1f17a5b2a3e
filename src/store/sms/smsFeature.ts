import { handleIncomingSms, logFailedReply } from './commandThunks';
import { loadPassphrase } from './passphraseThunks';
import { selectAreCommandsSetUp, selectStoredSms } from './smsSelectors';
import { smsLoaded, storedSmsSchema } from './smsSlice';
import { logError } from '../../utils/logError';
import { createTaskQueue } from '../../utils/taskQueue';
import { selectIsForeground } from '../app/appSlice';
import { guardDemandChanged } from '../guard/guardSlice';
import { definePersistedSlice } from '../persistence/persistedSlice';
import type { StoreFeature } from '../types';

export const smsFeature: StoreFeature = {
  persistedSlices: [
    definePersistedSlice({
      name: 'sms',
      version: 1,
      schema: storedSmsSchema,
      selectData: selectStoredSms,
      createLoadedAction: smsLoaded,
    }),
  ],
  startListeners: ({ dispatch, ports: { smsGateway }, watchState }) => {
    if (smsGateway === null) {
      return;
    }
    // One message at a time: commands keep their order, and a burst cannot outrun the lockout.
    const enqueueTask = createTaskQueue();
    smsGateway.onReceive((message) => {
      enqueueTask(() => dispatch(handleIncomingSms(message))).catch(logError);
    });
    smsGateway.onSendFailure((message) => dispatch(logFailedReply(message)));

    watchState(selectIsForeground, () => void dispatch(loadPassphrase()));
    // From Android 12, an SMS does not allow starting the service that keeps an alarm sounding.
    watchState(selectAreCommandsSetUp, (isSetUp) =>
      dispatch(guardDemandChanged({ feature: 'sms', demand: isSetUp ? {} : null })),
    );
  },
};
