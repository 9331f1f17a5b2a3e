import type { CaptureResult, ForegroundCamera } from '../../src/ports/selfieCamera';
import type { Unsubscribe } from '../../src/ports/subscription';

export const FAKE_JPEG_BYTES = Uint8Array.from('the face of an intruder', (character) =>
  character.charCodeAt(0),
);

export class FakeSelfieCamera implements ForegroundCamera {
  /** With `hanging`, the camera opens and never answers. */
  outcome: CaptureResult['status'] | 'hanging' = 'captured';
  createJpegBytes: () => Uint8Array = () => FAKE_JPEG_BYTES;
  captureCount = 0;
  isOpen = false;

  readonly HostView = (): null => null;

  startCapture(onResult: (result: CaptureResult) => void): Unsubscribe {
    const status = this.outcome;
    let isCancelled = false;
    this.captureCount += 1;
    this.isOpen = true;
    void Promise.resolve().then(() => {
      if (!isCancelled && status !== 'hanging') {
        onResult(
          status === 'captured' ? { status, jpegBytes: this.createJpegBytes() } : { status },
        );
      }
    });
    return () => {
      isCancelled = true;
      this.isOpen = false;
    };
  }
}
