import type * as ExpoCamera from 'expo-camera';
import type * as FileSystem from 'expo-file-system';
import { createRef, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { logFailure, runLoggingFailure } from './logFailure';
import type { CancelTask, Scheduler } from '../../ports/scheduler';
import type { CaptureResult, ForegroundCamera } from '../../ports/selfieCamera';
import type { Unsubscribe } from '../../ports/subscription';
import { createEmitter } from '../../utils/emitter';

/** Right after the camera opens, automatic exposure has not settled and a photo is dark. */
export const EXPOSURE_DELAY_MS = 650;
/** A capture preset on iOS; Android takes the nearest size. */
const PICTURE_SIZE = '1920x1080';
const JPEG_QUALITY = 0.7;
/** expo-camera writes every photo to this directory of the cache. */
const CACHE_DIRECTORY_NAME = 'Camera';

export function createForegroundCamera(
  CameraView: typeof ExpoCamera.CameraView,
  { Directory, File, Paths }: Pick<typeof FileSystem, 'Directory' | 'File' | 'Paths'>,
  scheduler: Scheduler,
): ForegroundCamera {
  const viewEmitter = createEmitter<void>();
  let viewElement: ReactElement | null = null;
  let captureCount = 0;

  function setViewElement(element: ReactElement | null): void {
    viewElement = element;
    viewEmitter.emit();
  }

  function HostView(): ReactElement | null {
    return useSyncExternalStore(viewEmitter.subscribe, () => viewElement);
  }

  function deleteCachedPhotos(): void {
    runLoggingFailure('deleteCachedPhotos', () => {
      const directory = new Directory(Paths.cache, CACHE_DIRECTORY_NAME);
      if (directory.exists) {
        directory.delete();
      }
    });
  }

  async function takePicture(view: ExpoCamera.CameraView | null): Promise<CaptureResult> {
    try {
      const picture = await view?.takePictureAsync({ quality: JPEG_QUALITY, shutterSound: false });
      return picture
        ? { status: 'captured', jpegBytes: await new File(picture.uri).bytes() }
        : { status: 'failed' };
    } catch (error) {
      logFailure('takePictureAsync', error);
      return { status: 'failed' };
    } finally {
      deleteCachedPhotos();
    }
  }

  function startCapture(onResult: (result: CaptureResult) => void): Unsubscribe {
    const viewRef = createRef<ExpoCamera.CameraView>();
    let cancelDelay: CancelTask | null = null;
    let isCancelled = false;

    function reportResult(result: CaptureResult): void {
      if (!isCancelled) {
        onResult(result);
      }
    }

    // Android reports readiness each time the camera reopens.
    function schedulePicture(): void {
      cancelDelay ??= scheduler.scheduleTask(EXPOSURE_DELAY_MS, () => {
        void takePicture(viewRef.current).then(reportResult);
      });
    }

    captureCount += 1;
    setViewElement(
      <CameraView
        key={captureCount}
        ref={viewRef}
        aria-hidden
        facing="front"
        pictureSize={PICTURE_SIZE}
        animateShutter={false}
        mute
        onCameraReady={schedulePicture}
        // expo-camera gives no error code. Its usual cause is that another app holds the camera.
        onMountError={() => reportResult({ status: 'busy' })}
        style={styles.view}
      />,
    );
    return () => {
      if (!isCancelled) {
        isCancelled = true;
        cancelDelay?.();
        setViewElement(null);
      }
    };
  }

  // A process that ended during a capture can have left its photo in the cache.
  deleteCachedPhotos();
  return { HostView, startCapture };
}

const styles = StyleSheet.create({
  // The camera does not start in a view without a size, and iOS crops to the view's aspect ratio.
  view: { position: 'absolute', width: 9, height: 16 },
});
