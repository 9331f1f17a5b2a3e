import * as FileSystem from 'expo-file-system';
import * as MediaLibrary from 'expo-media-library';
import * as Sharing from 'expo-sharing';

import { createIosExternalFiles } from './externalFiles';
import { createIosGalleryWriter } from './galleryWriter';
import { addLivePhotoSupport } from './livePhotos';
import { getIosDevice } from '../../../modules/lapwing/src/iosDevice';
import type { CorePorts } from '../../ports/corePorts';
import type { VaultPorts } from '../../ports/vaultPorts';
import { createMediaPermissionHandler, createMediaPorts } from '../common/mediaPorts';

export function createIosVaultPorts(core: CorePorts): VaultPorts {
  const mediaPorts = createMediaPorts(MediaLibrary.AssetField.CREATION_TIME, (uri) =>
    Sharing.shareAsync(uri),
  );
  core.permissions.handlers.media = createMediaPermissionHandler();
  return {
    ...mediaPorts,
    externalFiles: createIosExternalFiles(FileSystem, getIosDevice()),
    gallery: addLivePhotoSupport(mediaPorts.gallery, MediaLibrary, FileSystem),
    galleryWriter: createIosGalleryWriter(MediaLibrary, core.privateFiles),
  };
}
