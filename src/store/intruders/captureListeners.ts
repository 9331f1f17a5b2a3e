import { logMissedPhoto } from './captureThunks';
import {
  selectActiveCapture,
  selectIsCaptureRunning,
  selectRequestedPhoto,
} from './intruderSelectors';
import { captureEnded, interruptionsLogged } from './intrudersSlice';
import { savePhoto } from './photoThunks';
import { SECOND_MS } from '../../constants/time';
import type { IntruderPhoto } from '../../services/intruders/photoFiles';
import { appUnlocked } from '../session/sessionSlice';
import type { ListenerContext } from '../types';

export const CAPTURE_TIMEOUT_MS = 8 * SECOND_MS;
const MAX_UNSAVED_PHOTO_COUNT = 10;

interface CapturedPhoto {
  photo: IntruderPhoto;
  jpegBytes: Uint8Array;
}

type PhotoSaver = (capturedPhoto: CapturedPhoto) => Promise<void>;

/** A photo that cannot be saved stays in memory, and is tried again at each unlock. */
function createPhotoSaver({ dispatch, startListening }: ListenerContext): PhotoSaver {
  const unsavedPhotos: CapturedPhoto[] = [];

  async function saveOrRetain(capturedPhoto: CapturedPhoto): Promise<boolean> {
    const isSaved = await dispatch(savePhoto(capturedPhoto.photo, capturedPhoto.jpegBytes));
    if (!isSaved && unsavedPhotos.length < MAX_UNSAVED_PHOTO_COUNT) {
      unsavedPhotos.push(capturedPhoto);
    }
    return isSaved;
  }

  startListening({
    actionCreator: appUnlocked,
    effect: async () => {
      await Promise.all(unsavedPhotos.splice(0).map(saveOrRetain));
    },
  });

  return async (capturedPhoto) => {
    if (!(await saveOrRetain(capturedPhoto))) {
      dispatch(logMissedPhoto(capturedPhoto.photo.trigger, 'storageFailed'));
    }
  };
}

/** Ends each requested capture with a photo or with an event that gives the reason. */
export function startCaptureListeners(context: ListenerContext): void {
  const { dispatch, getState, ports, runWhile, watchState } = context;
  const saveCapturedPhoto = createPhotoSaver(context);

  // When the intruder leaves the app during a capture, it restarts on the background camera.
  runWhile(selectActiveCapture, ({ photo, cameraName }) => {
    // iOS lacks the background camera, and also the screen-lock events and service that select it.
    const camera = ports[cameraName] ?? ports.foregroundCamera;
    return camera.startCapture((result) => {
      dispatch(captureEnded(photo.id));
      if (result.status === 'captured') {
        void saveCapturedPhoto({ photo, jpegBytes: result.jpegBytes });
      } else {
        dispatch(logMissedPhoto(photo.trigger, result.status));
      }
    });
  });

  runWhile(selectRequestedPhoto, (photo) =>
    ports.scheduler.scheduleTask(CAPTURE_TIMEOUT_MS, () => {
      const reason = selectIsCaptureRunning(getState()) ? 'timeout' : 'backgroundRestricted';
      dispatch(captureEnded(photo.id));
      dispatch(logMissedPhoto(photo.trigger, reason));
    }),
  );

  watchState(
    (state) => state.intruders.interruptedTriggers,
    (triggers) => {
      if (triggers.length > 0) {
        triggers.forEach((trigger) => dispatch(logMissedPhoto(trigger, 'interrupted')));
        dispatch(interruptionsLogged());
      }
    },
  );
}
