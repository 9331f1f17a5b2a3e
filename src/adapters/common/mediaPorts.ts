import * as FileSystem from 'expo-file-system';
import * as ExpoImage from 'expo-image';
import * as Manipulator from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as MediaLibrary from 'expo-media-library';
import * as Video from 'expo-video';
import { fromByteArray } from 'react-native-quick-base64';

import { createExpoPermissionHandler } from './expoPermissionHandler';
import { createGallery } from './gallery';
import { createAssetImage, createVideoPlayer } from './mediaViews';
import { createThumbnailer } from './thumbnailer';
import type { MediaViewer } from '../../ports/mediaViewer';
import type { PermissionHandler } from '../../ports/permissions';
import type { VaultPorts } from '../../ports/vaultPorts';

/** Creates the vault's ports that Android and iOS share. */
export function createMediaPorts(
  gallerySortField: MediaLibrary.AssetField,
  openDocument: MediaViewer['openDocument'],
): Pick<VaultPorts, 'gallery' | 'mediaViewer' | 'thumbnailer'> {
  return {
    gallery: createGallery(
      { fileSystem: FileSystem, imagePicker: ImagePicker, mediaLibrary: MediaLibrary },
      gallerySortField,
    ),
    mediaViewer: {
      AssetImage: createAssetImage(ExpoImage),
      VideoPlayer: createVideoPlayer(Video),
      createDataUri: (bytes, mimeType) => `data:${mimeType};base64,${fromByteArray(bytes)}`,
      openDocument,
    },
    thumbnailer: createThumbnailer({
      fileSystem: FileSystem,
      manipulator: Manipulator,
      video: Video,
    }),
  };
}

export function createMediaPermissionHandler(): PermissionHandler {
  return createExpoPermissionHandler(
    MediaLibrary.getPermissionsAsync,
    MediaLibrary.requestPermissionsAsync,
  );
}
