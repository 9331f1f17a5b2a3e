import type { MissedPhotoReason } from './intruderEvents';
import { selectIsGalleryFull, selectUsableCamera } from './intruderSelectors';
import { captureRequested } from './intrudersSlice';
import type { AttemptTrigger } from '../../services/credential/attemptTrigger';
import { selectHasActiveAlarm } from '../alarms/alarmSelectors';
import { logEvent } from '../events/eventThunks';
import { selectIsPermissionGranted } from '../permissions/permissionsSlice';
import type { AppThunk, RootState } from '../types';

export function logMissedPhoto(trigger: AttemptTrigger, reason: MissedPhotoReason): AppThunk {
  return logEvent('intruder', { kind: 'intruderPhotoMissed', trigger, reason });
}

function findRefusal(state: RootState, trigger: AttemptTrigger): MissedPhotoReason | null {
  if (!selectIsPermissionGranted(state, 'camera')) {
    return 'refused';
  }
  if (selectIsGalleryFull(state)) {
    return 'galleryFull';
  }
  // An alarm is about to show the activity, which gives access to the camera.
  const canOpenCamera = selectUsableCamera(state, trigger) !== null || selectHasActiveAlarm(state);
  return canOpenCamera ? null : 'backgroundRestricted';
}

/** Queues a photo for the capture listeners, or logs why none can be taken. */
export function requestCapture(trigger: AttemptTrigger): AppThunk {
  return (dispatch, getState, { ports }) => {
    const reason = findRefusal(getState(), trigger);
    if (reason !== null) {
      dispatch(logMissedPhoto(trigger, reason));
      return;
    }
    const id = ports.cryptography.createUuid();
    dispatch(captureRequested({ id, trigger, takenAtMs: ports.clock.getWallTimeMs() }));
  };
}
