import { z } from 'zod';

import { requestCapture } from './captureThunks';
import { loadGallery } from './photoThunks';
import { triggerAlarm } from '../alarms/alarmThunks';
import { attemptFailed } from '../attempts/attemptsSlice';
import { startKeystoreReplica } from '../persistence/keystoreReplica';
import { selectSettings, settingsChanged } from '../settings/settingsSlice';
import type { ListenerContext } from '../types';

export const FAILURES_PER_PHOTO = 3;

/** Responds to every third consecutive failure on a counter. */
export function startAttemptListeners({
  dispatch,
  getState,
  startListening,
}: ListenerContext): void {
  const galleryLoad = dispatch(loadGallery());
  startListening({
    actionCreator: attemptFailed,
    effect: async ({ payload: { failureCount, trigger } }) => {
      if (failureCount % FAILURES_PER_PHOTO !== 0) {
        return;
      }
      if (selectSettings(getState()).isWrongAttemptAlarmEnabled) {
        dispatch(triggerAlarm('wrongAttempt'));
      }
      // The cap on photos needs the count of the stored ones.
      await galleryLoad;
      dispatch(requestCapture(trigger));
    },
  });
}

/** The wrong-attempt alarm is on when either the stored settings or the replica enable it. */
export function startAlarmSettingReplication(context: ListenerContext): Promise<void> {
  return startKeystoreReplica(context, {
    entryName: 'wrongAttemptAlarm',
    version: 1,
    schema: z.object({ isEnabled: z.boolean() }),
    selectData: (state) => ({ isEnabled: selectSettings(state).isWrongAttemptAlarmEnabled }),
    restoreData: ({ isEnabled }) => {
      if (isEnabled) {
        context.dispatch(settingsChanged({ isWrongAttemptAlarmEnabled: true }));
      }
    },
  });
}
