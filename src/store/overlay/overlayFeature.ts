import { selectUrgentOverlay } from './overlaySelectors';
import type { ActivityControl } from '../../ports/activityControl';
import { selectIsForeground, selectIsTaskRaised, taskMovedBack, taskRaised } from '../app/appSlice';
import type { ListenerContext, RootState, StoreFeature } from '../types';

/** The activity pauses some time after `moveToBack`; that time must not count as a visit. */
const MOVE_BACK_DURATION_MS = 1000;

function selectShouldMoveBack(state: RootState): boolean {
  return selectIsTaskRaised(state) && selectUrgentOverlay(state) === null;
}

/** An overlay can end before its activity has started, when `moveToBack` has nothing to move. */
function startLateArrivalListeners(
  { getState, startListening, watchState }: ListenerContext,
  activityControl: ActivityControl,
): void {
  let isRaisePending = false;
  startListening({
    actionCreator: taskRaised,
    effect: () => {
      isRaisePending = true;
    },
  });
  watchState(selectIsForeground, (isForeground) => {
    if (isForeground && isRaisePending) {
      isRaisePending = false;
      if (selectShouldMoveBack(getState())) {
        activityControl.moveToBack();
      }
    }
  });
}

export const overlayFeature: StoreFeature = {
  startListeners: (context) => {
    const { dispatch, getState, runWhile, watchState } = context;
    const { activityControl, scheduler } = context.ports;
    if (activityControl === null) {
      return;
    }
    startLateArrivalListeners(context, activityControl);
    watchState(selectUrgentOverlay, (overlay) => {
      if (overlay !== null && !selectIsForeground(getState())) {
        dispatch(taskRaised());
        activityControl.bringToFront();
      }
    });
    runWhile(selectShouldMoveBack, () => {
      activityControl.moveToBack();
      return scheduler.scheduleTask(MOVE_BACK_DURATION_MS, () => dispatch(taskMovedBack()));
    });
  },
};
