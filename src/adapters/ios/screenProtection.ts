import type * as ScreenCapture from 'expo-screen-capture';

import type { AppLifecycle } from '../../ports/appLifecycle';
import { logFailure } from '../common/logFailure';

const MAX_BLUR_INTENSITY = 1;

/** Hides the app from screenshots, screen recordings and the app switcher. */
export function startScreenProtection(
  screenCapture: Pick<
    typeof ScreenCapture,
    'enableAppSwitcherProtectionAsync' | 'preventScreenCaptureAsync'
  >,
  appLifecycle: AppLifecycle,
): void {
  // The call rejects until the app has a key window, and has no effect once it has succeeded.
  function preventCapture(): void {
    if (appLifecycle.isForeground()) {
      screenCapture
        .preventScreenCaptureAsync()
        .catch((error) => logFailure('preventScreenCaptureAsync', error));
    }
  }

  preventCapture();
  appLifecycle.onForegroundChange(preventCapture);
  screenCapture
    .enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    .catch((error) => logFailure('enableAppSwitcherProtectionAsync', error));
}
