import { selectNeedsWindowMonitor, selectWindowAccess } from './appLockSelectors';
import { promptClosed, selectIsPromptClosing, selectLockState } from './appLockSlice';
import { checkWindows, sendLockEvent } from './lockEventThunks';
import { SECOND_MS } from '../../constants/time';
import type { ScreenMonitor } from '../../ports/screenMonitor';
import type { WindowMonitor } from '../../ports/windowMonitor';
import { getNextExpiryMs } from '../../services/appLock/lockMachine';
import { selectIsForeground } from '../app/appSlice';
import { refreshPermissions } from '../permissions/permissionThunks';
import { appUnlocked } from '../session/sessionSlice';
import type { ListenerContext } from '../types';

/** In split screen, the activity can stay resumed after the launcher has opened. */
const CLOSING_TIMEOUT_MS = 2 * SECOND_MS;

function startPromptListeners(context: ListenerContext): void {
  const { dispatch, getState, ports, runWhile, startListening, watchState } = context;
  watchState(
    (state) => selectIsPromptClosing(state) && !selectIsForeground(state),
    (hasLeftScreen) => {
      if (hasLeftScreen) {
        dispatch(promptClosed());
      }
    },
  );
  runWhile(selectIsPromptClosing, () =>
    ports.scheduler.scheduleTask(CLOSING_TIMEOUT_MS, () => dispatch(promptClosed())),
  );
  // Recovery, and stopping an alarm that interrupted the prompt, prove the credential too.
  startListening({
    actionCreator: appUnlocked,
    effect: () => {
      const { prompt } = selectLockState(getState());
      if (prompt !== null) {
        dispatch(sendLockEvent({ type: 'authenticated', target: prompt }));
      }
    },
  });
}

/** Feeds the device's events to the state machine, and its grants back to the device. */
export function startWindowListeners(
  context: ListenerContext,
  windowMonitor: WindowMonitor,
  screenMonitor: ScreenMonitor,
): void {
  const { dispatch, runWhile, startListening, watchState } = context;
  const { clock, scheduler } = context.ports;

  windowMonitor.onWindowsChange(() => dispatch(checkWindows()));
  // After a swipe between apps, the activity can pause later than the last window event.
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsForeground(previousState) && !selectIsForeground(state),
    effect: () => dispatch(checkWindows()),
  });
  windowMonitor.onUnlockRequest(() => dispatch(sendLockEvent({ type: 'unlockRequested' })));
  windowMonitor.onConnectionChange(() => {
    dispatch(sendLockEvent({ type: 'connectionChanged' }));
    dispatch(checkWindows());
    void dispatch(refreshPermissions());
  });
  runWhile(selectNeedsWindowMonitor, () =>
    screenMonitor.onScreenEvent((event) => {
      if (event === 'screenOff') {
        dispatch(sendLockEvent({ type: 'screenOff' }));
      } else {
        // A late screen-off broadcast can follow the window event of the next screen-on.
        dispatch(checkWindows());
      }
    }),
  );
  runWhile(
    (state) => getNextExpiryMs(selectLockState(state)),
    (expiresAtMs) =>
      scheduler.scheduleTask(expiresAtMs - clock.getMonotonicTime().elapsedMs, () =>
        dispatch(sendLockEvent({ type: 'timeElapsed' })),
      ),
  );
  watchState(selectWindowAccess, (access) => windowMonitor.applyAccess(access));
  startPromptListeners(context);
}
