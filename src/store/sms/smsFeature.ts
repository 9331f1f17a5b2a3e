import { handleIncomingSms, logFailedReply } from './commandThunks';
import { loadPassphrase } from './passphraseThunks';
import {
  selectAreCommandsSetUp,
  selectContactStorageStatus,
  selectStoredSms,
} from './smsSelectors';
import { smsLoaded, storedSmsSchema } from './smsSlice';
import { MINUTE_MS } from '../../constants/time';
import { logError } from '../../utils/logError';
import { createTaskQueue } from '../../utils/taskQueue';
import { selectIsForeground } from '../app/appSlice';
import { guardDemandChanged } from '../guard/guardSlice';
import { definePersistedSlice } from '../persistence/persistedSlice';
import type { ListenerContext, StoreFeature } from '../types';

/** A command that waits longer than this for the contacts is dropped as stale. */
const CONTACTS_TIMEOUT_MS = 5 * MINUTE_MS;

/** Start-up continues after a slow read, and the SMS that started the process then arrives first. */
function waitForContacts({ ports, watchState }: ListenerContext): Promise<void> {
  return new Promise((resolve) => {
    watchState(selectContactStorageStatus, (status) => {
      if (status === 'unreadable') {
        ports.scheduler.scheduleTask(CONTACTS_TIMEOUT_MS, resolve);
      } else {
        resolve();
      }
    });
  });
}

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
  startListeners: (context) => {
    const { dispatch, watchState } = context;
    const { smsGateway } = context.ports;
    if (smsGateway === null) {
      return;
    }
    // One message at a time: commands keep their order, and a burst cannot outrun the lockout.
    const enqueueTask = createTaskQueue();
    void enqueueTask(() => waitForContacts(context));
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
