import type * as KeepAwake from 'expo-keep-awake';

import { logFailure } from './logFailure';
import type { AppLifecycle } from '../../ports/appLifecycle';
import type { ScreenWake } from '../../ports/screenWake';

const KEEP_AWAKE_TAG = 'lapwing';

/** Android keeps the flag on the activity's window, so it is applied each time the app appears. */
export function createScreenWake(
  keepAwake: Pick<typeof KeepAwake, 'activateKeepAwakeAsync' | 'deactivateKeepAwake'>,
  appLifecycle: AppLifecycle,
): ScreenWake {
  let isRequested = false;

  function applyRequest(): void {
    if (!appLifecycle.isForeground()) {
      return;
    }
    // The library skips an active tag even in a new activity. It runs the two calls in order.
    const calls = [keepAwake.deactivateKeepAwake(KEEP_AWAKE_TAG)];
    if (isRequested) {
      calls.push(keepAwake.activateKeepAwakeAsync(KEEP_AWAKE_TAG));
    }
    Promise.all(calls).catch((error) => logFailure('setKeepAwake', error));
  }

  appLifecycle.onForegroundChange(applyRequest);
  return {
    setKeepAwake: (shouldKeepAwake) => {
      isRequested = shouldKeepAwake;
      applyRequest();
    },
  };
}
