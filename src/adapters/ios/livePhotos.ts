import type * as FileSystem from 'expo-file-system';
import type * as MediaLibrary from 'expo-media-library';

import type { Gallery } from '../../ports/gallery';
import { describeAssetFile } from '../common/gallery';

const VIDEO_NAME_PATTERN = /\.mov$/i;

/** Deleting a Live Photo also deletes its video, so the video is imported as a second file. */
export function addLivePhotoSupport(
  gallery: Gallery,
  { Asset, MediaSubtype }: Pick<typeof MediaLibrary, 'Asset' | 'MediaSubtype'>,
  fileSystem: Pick<typeof FileSystem, 'Directory' | 'File' | 'Paths'>,
): Gallery {
  const { Directory, Paths } = fileSystem;
  return {
    ...gallery,
    getAssetFiles: async (asset) => {
      const files = await gallery.getAssetFiles(asset);
      const libraryAsset = new Asset(asset.id);
      if (!(await libraryAsset.getMediaSubtypes()).includes(MediaSubtype.LIVE_PHOTO)) {
        return files;
      }
      const videoUri = await libraryAsset.getLivePhotoVideoUri();
      if (videoUri === null) {
        throw new Error(`The video of Live Photo ${asset.id} is unavailable`);
      }
      const video = describeAssetFile(fileSystem, asset, videoUri);
      return [...files, { ...video, isTemporaryCopy: true }];
    },
    deleteCopies: async () => {
      await gallery.deleteCopies();
      // The library extracts each video to the app's tmp directory.
      const entries = new Directory(Paths.document.parentDirectory, 'tmp').list();
      entries.filter(({ name }) => VIDEO_NAME_PATTERN.test(name)).forEach((file) => file.delete());
    },
  };
}
