import * as FileSystem from 'expo-file-system';
import * as MediaLibrary from 'expo-media-library';
import * as Sharing from 'expo-sharing';

import { addAssetResources } from './assetResources';
import { createIosExternalFiles } from './externalFiles';
import { createIosGalleryWriter } from './galleryWriter';
import { getIosDevice } from '../../../modules/lapwing/src/iosDevice';
import type { CorePorts } from '../../ports/corePorts';
import type { VaultPorts } from '../../ports/vaultPorts';
import { createMediaPermissionHandler, createMediaPorts } from '../common/mediaPorts';

export function createIosVaultPorts(core: CorePorts): VaultPorts {
  const device = getIosDevice();
  const mediaPorts = createMediaPorts(MediaLibrary.AssetField.CREATION_TIME, (uri) =>
    Sharing.shareAsync(uri),
  );
  core.permissions.handlers.media = createMediaPermissionHandler();
  return {
    ...mediaPorts,
    externalFiles: createIosExternalFiles(FileSystem, device),
    gallery: addAssetResources(mediaPorts.gallery, device, FileSystem, core.privateFiles),
    galleryWriter: createIosGalleryWriter(MediaLibrary, core.privateFiles),
  };
}
