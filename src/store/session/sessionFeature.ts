import { loadCredentialStatus } from './credentialThunks';
import { verifyRecoverySlot } from './recoveryThunks';
import { appLocked, appUnlocked, selectIsUnlocked } from './sessionSlice';
import { SECOND_MS } from '../../constants/time';
import type { Unsubscribe } from '../../ports/subscription';
import { selectIsOwnerAway } from '../app/appSlice';
import { loadFailures } from '../attempts/attemptThunks';
import type { ListenerContext, StoreFeature } from '../types';

const RELOCK_DELAY_MS = 30 * SECOND_MS;

function startRelockTimer({ dispatch, ports: { clock, scheduler } }: ListenerContext): Unsubscribe {
  const dueAtMs = clock.getMonotonicTime().elapsedMs + RELOCK_DELAY_MS;
  const cancelTask = scheduler.scheduleTask(RELOCK_DELAY_MS, () => dispatch(appLocked()));
  return () => {
    cancelTask();
    // A frozen process runs no tasks, so the time is also checked on return.
    if (clock.getMonotonicTime().elapsedMs >= dueAtMs) {
      dispatch(appLocked());
    }
  };
}

export const sessionFeature: StoreFeature = {
  startListeners: async (context) => {
    const { dispatch, keyring, runWhile, startListening, watchState } = context;
    watchState(selectIsUnlocked, (isUnlocked) => {
      if (!isUnlocked) {
        keyring.setMasterKey(null);
      }
    });
    runWhile(
      (state) => selectIsUnlocked(state) && selectIsOwnerAway(state),
      () => startRelockTimer(context),
    );
    startListening({ actionCreator: appUnlocked, effect: () => dispatch(verifyRecoverySlot()) });
    await Promise.all([dispatch(loadFailures()), dispatch(loadCredentialStatus())]);
  },
};
