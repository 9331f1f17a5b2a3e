import { selectUrgentOverlay } from './overlaySelectors';
import { selectIsForeground, selectIsTaskRaised, taskMovedBack, taskRaised } from '../app/appSlice';
import type { StoreFeature } from '../types';

/** The activity pauses some time after `moveToBack`; that time must not count as a visit. */
const MOVE_BACK_DURATION_MS = 1000;

export const overlayFeature: StoreFeature = {
  startListeners: ({ dispatch, getState, ports, runWhile, watchState }) => {
    const { activityControl, scheduler } = ports;
    if (activityControl === null) {
      return;
    }
    watchState(selectUrgentOverlay, (overlay) => {
      if (overlay !== null && !selectIsForeground(getState())) {
        dispatch(taskRaised());
        activityControl.bringToFront();
      }
    });
    runWhile(
      (state) => selectIsTaskRaised(state) && selectUrgentOverlay(state) === null,
      () => {
        activityControl.moveToBack();
        return scheduler.scheduleTask(MOVE_BACK_DURATION_MS, () => dispatch(taskMovedBack()));
      },
    );
  },
};
