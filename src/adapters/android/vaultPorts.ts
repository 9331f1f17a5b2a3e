import * as FileSystem from 'expo-file-system';
import * as IntentLauncher from 'expo-intent-launcher';
import { AssetField } from 'expo-media-library';

import { createAndroidDocumentViewer } from './documentViewer';
import { createAndroidExternalFiles } from './externalFiles';
import { createAndroidGalleryWriter } from './galleryWriter';
import { getFilesBinding } from '../../../modules/lapwing/src/files';
import type { CorePorts } from '../../ports/corePorts';
import type { VaultPorts } from '../../ports/vaultPorts';
import { createMediaPermissionHandler, createMediaPorts } from '../common/mediaPorts';

export function createAndroidVaultPorts(core: CorePorts): VaultPorts {
  const binding = getFilesBinding();
  core.permissions.handlers.media = createMediaPermissionHandler();
  return {
    // A downloaded picture has no creation time on Android.
    ...createMediaPorts(
      AssetField.MODIFICATION_TIME,
      createAndroidDocumentViewer(IntentLauncher, FileSystem),
    ),
    externalFiles: createAndroidExternalFiles(binding, FileSystem),
    galleryWriter: createAndroidGalleryWriter(binding, core.cryptography),
  };
}
