import isEqual from 'fast-deep-equal';

import { selectLockedPackageNames } from './appLockSelectors';
import { lockStateChanged, promptClosingStarted, selectLockState } from './appLockSlice';
import {
  reduceLockState,
  type LockEvent,
  type LockState,
} from '../../services/appLock/lockMachine';
import type { LockTarget } from '../../services/appLock/lockTargets';
import { selectHasActiveAlarm } from '../alarms/alarmSelectors';
import { selectIsForeground, selectIsTaskRaised, taskRaised } from '../app/appSlice';
import { selectHasLinkWarning } from '../links/linkSelectors';
import { selectUrgentOverlay } from '../overlay/overlaySelectors';
import { selectIsUnlocked } from '../session/sessionSlice';
import type { AppThunk, RootState } from '../types';

/** Returns whether the activity is on screen for nothing but the prompt. */
function selectIsRaisedForPrompt(state: RootState): boolean {
  const hasOtherOverlay = selectHasActiveAlarm(state) || selectHasLinkWarning(state);
  return selectIsForeground(state) && selectIsTaskRaised(state) && !hasOtherOverlay;
}

/** Runs the state machine, and moves the activity to match its result. */
export function sendLockEvent(event: LockEvent): AppThunk {
  return (dispatch, getState, { ports: { activityControl, clock } }) => {
    const state = getState();
    const previous = selectLockState(state);
    const next = reduceLockState(previous, event, {
      nowMs: clock.getMonotonicTime().elapsedMs,
      lockedPackageNames: selectLockedPackageNames(state),
      isLapwingUnlocked: selectIsUnlocked(state),
      isLapwingForeground: selectIsForeground(state),
    });
    if (isEqual(next, previous)) {
      return;
    }
    if (previous.prompt !== null && next.prompt === null) {
      dispatch(closePrompt(previous.prompt, next, event));
      return;
    }
    dispatch(lockStateChanged(next));

    // `overlayFeature` raises the activity only when the kind of overlay changes.
    const isSameOverlay = selectUrgentOverlay(getState()) === selectUrgentOverlay(state);
    if (next.promptCount > previous.promptCount && isSameOverlay && !next.isLapwingVisible) {
      dispatch(taskRaised());
      activityControl?.bringToFront();
    }
  };
}

/** Keeps the prompt on screen while the activity leaves, so that no other Lapwing screen shows. */
function closePrompt(target: LockTarget, nextState: LockState, event: LockEvent): AppThunk {
  return (dispatch, getState, { ports: { activityControl, windowMonitor } }) => {
    const isCancelled = event.type === 'cancelled';
    const isRaisedForPrompt = selectIsRaisedForPrompt(getState());
    if (isCancelled || isRaisedForPrompt) {
      dispatch(promptClosingStarted(target));
    }
    // The cover must receive a new grant before the locked app returns to the screen.
    dispatch(lockStateChanged(nextState));
    if (isCancelled) {
      // Moving the task back would reveal the locked app beneath it.
      windowMonitor?.openLauncher();
    } else if (isRaisedForPrompt) {
      activityControl?.moveToBack();
    }
  };
}

export function checkWindows(): AppThunk {
  return (dispatch, _getState, { ports }) => {
    const windows = ports.windowMonitor?.getWindows() ?? [];
    dispatch(sendLockEvent({ type: 'windowsChanged', windows }));
  };
}
