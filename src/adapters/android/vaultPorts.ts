import * as FileSystem from 'expo-file-system';
import * as IntentLauncher from 'expo-intent-launcher';
import { AssetField } from 'expo-media-library';

import { createAndroidDocumentViewer } from './documentViewer';
import { createAndroidExternalFiles } from './externalFiles';
import { createAndroidGalleryWriter } from './galleryWriter';
import { createAndroidThumbnailer } from './thumbnailer';
import { getFilesBinding } from '../../../modules/lapwing/src/files';
import type { CorePorts } from '../../ports/corePorts';
import type { VaultPorts } from '../../ports/vaultPorts';
import { createMediaPermissionHandler, createMediaPorts } from '../common/mediaPorts';

export function createAndroidVaultPorts(core: CorePorts): VaultPorts {
  const binding = getFilesBinding();
  // A downloaded picture has no creation time on Android.
  const mediaPorts = createMediaPorts(
    AssetField.MODIFICATION_TIME,
    createAndroidDocumentViewer(IntentLauncher, FileSystem),
  );
  core.permissions.handlers.media = createMediaPermissionHandler();
  return {
    ...mediaPorts,
    externalFiles: createAndroidExternalFiles(binding, FileSystem),
    galleryWriter: createAndroidGalleryWriter(binding, core.cryptography),
    thumbnailer: createAndroidThumbnailer(mediaPorts.thumbnailer),
  };
}
