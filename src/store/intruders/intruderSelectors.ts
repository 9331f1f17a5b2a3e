import { createSelector } from '@reduxjs/toolkit';

import type { StoredIntruders } from './intrudersSlice';
import type { AttemptTrigger } from '../../services/credential/attemptTrigger';
import type { IntruderPhoto } from '../../services/intruders/photoFiles';
import { selectIsForeground } from '../app/appSlice';
import { selectEvents } from '../events/eventsSlice';
import { selectGuardStatus } from '../guard/guardSlice';
import { selectIsPermissionGranted } from '../permissions/permissionsSlice';
import { selectCredentialStatus } from '../session/sessionSlice';
import type { RootState } from '../types';

/** A full gallery refuses new photos. Evicting would let an intruder delete the earlier ones. */
export const MAX_PHOTO_COUNT = 200;

export type CameraName = 'foregroundCamera' | 'backgroundCamera';

export interface ActiveCapture {
  photo: IntruderPhoto;
  cameraName: CameraName;
}

export function selectIntruderPhotos(state: RootState): IntruderPhoto[] {
  return state.intruders.photos;
}

export function selectGalleryStatus(state: RootState): RootState['intruders']['galleryStatus'] {
  return state.intruders.galleryStatus;
}

export function selectIsGalleryFull({ intruders }: RootState): boolean {
  return intruders.photos.length + intruders.captureQueue.length >= MAX_PHOTO_COUNT;
}

export const selectNewPhotoIds = createSelector(
  [selectIntruderPhotos, (state: RootState) => state.intruders.viewedPhotoIds],
  (photos, viewedIds) => photos.map(({ id }) => id).filter((id) => !viewedIds.includes(id)),
);

export const selectMissedPhotoEvents = createSelector([selectEvents], (events) =>
  events.filter(({ detail }) => detail.kind === 'intruderPhotoMissed'),
);

/** True when the latest attempt left no photo. */
export function selectIsLatestPhotoMissed(state: RootState): boolean {
  const [event] = selectMissedPhotoEvents(state);
  const [photo] = selectIntruderPhotos(state);
  return event !== undefined && event.createdAtMs > (photo?.takenAtMs ?? 0);
}

export const selectStoredIntruders = createSelector(
  [(state: RootState) => state.intruders],
  ({ viewedPhotoIds, interruptedTriggers, captureQueue }): StoredIntruders => ({
    viewedPhotoIds,
    unfinishedTriggers: [...interruptedTriggers, ...captureQueue.map(({ trigger }) => trigger)],
  }),
);

/** Onboarding asks for admin rights before a credential exists to open a photo or stop an alarm. */
export function selectIsWatchingScreenLock(state: RootState): boolean {
  return (
    selectIsPermissionGranted(state, 'deviceAdmin') && selectCredentialStatus(state) !== 'absent'
  );
}

function selectHasBackgroundAccess(state: RootState): boolean {
  return selectGuardStatus(state)?.hasCameraAccess === true;
}

/** True when both permissions are granted, but Android withholds the camera in the background. */
export function selectAreScreenLockPhotosPaused(state: RootState): boolean {
  return (
    selectIsWatchingScreenLock(state) &&
    selectIsPermissionGranted(state, 'camera') &&
    !selectHasBackgroundAccess(state)
  );
}

/** Returns the camera that can photograph an attempt at `trigger` now; null when neither can. */
export function selectUsableCamera(state: RootState, trigger: AttemptTrigger): CameraName | null {
  if (selectIsForeground(state)) {
    // At the keyguard one camera is used throughout, so the alarm screen does not restart a capture.
    return trigger === 'screenLock' ? 'backgroundCamera' : 'foregroundCamera';
  }
  return selectHasBackgroundAccess(state) ? 'backgroundCamera' : null;
}

export function selectRequestedPhoto(state: RootState): IntruderPhoto | null {
  return state.intruders.captureQueue[0] ?? null;
}

export function selectActiveCapture(state: RootState): ActiveCapture | null {
  const photo = selectRequestedPhoto(state);
  if (photo === null) {
    return null;
  }
  const cameraName = selectUsableCamera(state, photo.trigger);
  return cameraName && { photo, cameraName };
}

/** True while Lapwing itself has the camera open. */
export function selectIsCaptureRunning(state: RootState): boolean {
  return selectActiveCapture(state) !== null;
}
