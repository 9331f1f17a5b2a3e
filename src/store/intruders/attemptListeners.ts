import { requestCapture } from './captureThunks';
import { loadGallery } from './photoThunks';
import { triggerAlarm } from '../alarms/alarmThunks';
import { attemptFailed } from '../attempts/attemptsSlice';
import { selectSettings } from '../settings/settingsSlice';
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
