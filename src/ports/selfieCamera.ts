import type { ComponentType } from 'react';

import type { Unsubscribe } from './subscription';

/** `refused`: a permission, privacy switch or policy forbids it. `busy`: another app holds it. */
export type CameraFailure = 'refused' | 'busy' | 'failed';

export type CaptureResult =
  { status: 'captured'; jpegBytes: Uint8Array } | { status: CameraFailure };

export interface SelfieCamera {
  /**
   * Takes one front-camera photo and leaves no file behind. A camera that hangs never calls
   * `onResult`. The returned function closes the camera; call it before the next capture.
   */
  startCapture(onResult: (result: CaptureResult) => void): Unsubscribe;
}

/** Captures only while the app is on screen with `HostView` mounted. */
export interface ForegroundCamera extends SelfieCamera {
  HostView: ComponentType;
}
