import { lightFormat } from 'date-fns/lightFormat';

import {
  galleryLoaded,
  galleryLoadFailed,
  galleryLoadStarted,
  photoDeleted,
  photoSaved,
} from './intrudersSlice';
import {
  getPhotoPath,
  listPhotos,
  PHOTO_MIME_TYPE,
  readPhoto,
  writePhoto,
  type IntruderPhoto,
} from '../../services/intruders/photoFiles';
import {
  getOrCreatePhotoKey,
  readPhotoKeys,
  sealPhotoKey,
  type PhotoKey,
} from '../../services/intruders/photoKeys';
import { logEvent } from '../events/eventThunks';
import { shareBytes } from '../sharing/sharingThunks';
import type { AppThunk } from '../types';

export function loadGallery(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ports }) => {
    dispatch(galleryLoadStarted());
    try {
      dispatch(galleryLoaded(await listPhotos(ports)));
    } catch {
      dispatch(galleryLoadFailed());
    }
  };
}

function loadPhotoKey(): AppThunk<Promise<PhotoKey>> {
  return (_dispatch, _getState, { keyring, ports }) =>
    keyring.enqueueSlotTask(() => getOrCreatePhotoKey(ports));
}

/** Makes the key of the next photo recoverable before that photo is taken. The app must be unlocked. */
export function backUpPhotoKey(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keyring, ports }) => {
    const masterKey = keyring.getMasterKey();
    await sealPhotoKey(ports, masterKey, await dispatch(loadPhotoKey()));
  };
}

/** Resolves to false when the keystore or the disk fails. It works while the app is locked. */
export function savePhoto(photo: IntruderPhoto, jpegBytes: Uint8Array): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { ports }) => {
    try {
      const { key } = await dispatch(loadPhotoKey());
      await writePhoto(ports, key, photo, jpegBytes);
    } catch {
      return false;
    }
    const { id, trigger } = photo;
    dispatch(photoSaved(photo));
    dispatch(logEvent('intruder', { kind: 'intruderPhotographed', trigger }, id));
    return true;
  };
}

/** Resolves to the JPEG; to null when it is damaged. Rejects while the app is locked. */
export function decryptPhoto(photo: IntruderPhoto): AppThunk<Promise<Uint8Array | null>> {
  return async (_dispatch, _getState, { keyring, ports }) =>
    readPhoto(ports, await readPhotoKeys(ports, keyring.getMasterKey()), photo);
}

export function loadPhotoUri(photo: IntruderPhoto): AppThunk<Promise<string | null>> {
  return async (dispatch, _getState, { ports }) => {
    const jpegBytes = await dispatch(decryptPhoto(photo));
    return jpegBytes && ports.mediaViewer.createDataUri(jpegBytes, PHOTO_MIME_TYPE);
  };
}

/** Resolves to false when the photo cannot be decrypted or shared. */
export function sharePhoto(photo: IntruderPhoto): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const bytes = await dispatch(decryptPhoto(photo)).catch(() => null);
    if (bytes === null) {
      return false;
    }
    const fileName = `lapwing-intruder-${lightFormat(photo.takenAtMs, 'yyyy-MM-dd-HHmmss')}.jpg`;
    return dispatch(shareBytes({ fileName, mimeType: PHOTO_MIME_TYPE, bytes }));
  };
}

/** Resolves to false at the first file that cannot be deleted. That photo and the rest remain. */
export function deletePhotos(photos: readonly IntruderPhoto[]): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { ports }) => {
    for (const photo of photos) {
      try {
        await ports.privateFiles.deletePath(getPhotoPath(photo));
      } catch {
        return false;
      }
      dispatch(photoDeleted(photo.id));
    }
    return true;
  };
}
