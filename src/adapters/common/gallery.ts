import type * as FileSystem from 'expo-file-system';
import type * as ImagePicker from 'expo-image-picker';
import type * as MediaLibrary from 'expo-media-library';

import { runAsPromise } from './fileHandles';
import type { Gallery, GalleryAsset, SourceFile } from '../../ports/gallery';

export interface GalleryLibraries {
  fileSystem: Pick<typeof FileSystem, 'Directory' | 'File' | 'Paths'>;
  imagePicker: Pick<
    typeof ImagePicker,
    'launchImageLibraryAsync' | 'UIImagePickerPreferredAssetRepresentationMode'
  >;
  mediaLibrary: Pick<
    typeof MediaLibrary,
    | 'addListener'
    | 'Asset'
    | 'AssetField'
    | 'getPermissionsAsync'
    | 'MediaType'
    | 'presentPermissionsPicker'
    | 'Query'
  >;
}

/** Android 16 accepts at most 2,000 URIs in one deletion request. */
const MAX_DELETION_COUNT = 2000;

/** Where expo-image-picker and expo-image-manipulator write plaintext, under the cache directory. */
const COPY_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

/** On Android 10, expo-media-library also gives a memory card's assets the primary volume's URI. */
function getReadableAssetId(id: string): string {
  return id.replace('content://media/external_primary/', 'content://media/external/');
}

/** The file of an edited or Live Photo can have another format than the asset's name states. */
export function describeAssetFile(
  { File, Paths }: Pick<typeof FileSystem, 'File' | 'Paths'>,
  { name, durationMs }: GalleryAsset,
  uri: string,
): SourceFile {
  const extension = Paths.extname(uri);
  const hasFileExtension = name.toLowerCase().endsWith(extension.toLowerCase());
  return {
    uri,
    name: hasFileExtension ? name : name.replace(/\.\w+$/, '') + extension,
    // Android derives a type from the extension, but not when the name has a space or an accent.
    mimeType: new File(Paths.cache, `asset${extension}`).type || null,
    sizeBytes: null,
    durationMs,
    isTemporaryCopy: false,
  };
}

export function createGallery(
  { fileSystem, imagePicker, mediaLibrary }: GalleryLibraries,
  sortField: MediaLibrary.AssetField,
): Gallery {
  const { Directory, Paths } = fileSystem;
  const { Asset, AssetField, MediaType, Query } = mediaLibrary;
  return {
    listAssets: async (limit) => {
      const assets = await new Query()
        .within(AssetField.MEDIA_TYPE, [MediaType.IMAGE, MediaType.VIDEO])
        .orderBy({ key: sortField, ascending: false })
        .limit(limit)
        .exeForMetadata();
      return assets.map(({ id, filename, mediaType, duration }) => ({
        id: getReadableAssetId(id),
        kind: mediaType === MediaType.VIDEO ? 'video' : 'photo',
        name: filename ?? id,
        durationMs: duration || null,
      }));
    },
    onChange: (handler) => {
      const subscription = mediaLibrary.addListener(() => handler());
      return () => subscription.remove();
    },
    getAssetFiles: async (asset) => [
      describeAssetFile(fileSystem, asset, await new Asset(asset.id).getUri()),
    ],
    hasAsset: (assetId) =>
      new Asset(assetId).getFilename().then(
        () => true,
        () => false,
      ),
    deleteAssets: async (assetIds) => {
      for (let offset = 0; offset < assetIds.length; offset += MAX_DELETION_COUNT) {
        const requestIds = assetIds.slice(offset, offset + MAX_DELETION_COUNT);
        await Asset.delete(requestIds.map((assetId) => new Asset(assetId)));
      }
    },
    isAccessLimited: async () =>
      (await mediaLibrary.getPermissionsAsync()).accessPrivileges === 'limited',
    extendAccess: () => mediaLibrary.presentPermissionsPicker(),
    pickCopies: async () => {
      const { assets } = await imagePicker.launchImageLibraryAsync({
        mediaTypes: ['images', 'videos'],
        allowsMultipleSelection: true,
        // These two options prevent recompression and transcoding.
        quality: 1,
        preferredAssetRepresentationMode:
          imagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
      });
      return (assets ?? []).map((asset) => ({
        uri: asset.uri,
        name: asset.fileName ?? Paths.basename(asset.uri),
        mimeType: asset.mimeType ?? null,
        sizeBytes: null,
        durationMs: asset.duration ?? null,
        // On Android the library returns the original's URI when it cannot determine the media type.
        isTemporaryCopy: asset.uri.startsWith(Paths.cache.uri),
        isLocationRedacted: true,
      }));
    },
    deleteCopies: () =>
      runAsPromise(() =>
        COPY_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))
          .filter((directory) => directory.exists)
          .forEach((directory) => directory.delete()),
      ),
  };
}
