import type * as FileSystem from 'expo-file-system';
import { z } from 'zod';

import type { IosDevice } from '../../../modules/lapwing/src/iosDevice';
import { DIRECTORIES } from '../../constants/directories';
import { i18n } from '../../i18n';
import type { Gallery } from '../../ports/gallery';
import type { PrivateFiles } from '../../ports/privateFiles';
import { describeAssetFile } from '../common/gallery';

const EXPORT_PATH = `${DIRECTORIES.staging}/assetResources`;
const ASSET_ID_PREFIX = 'ph://';

/** The `PHAssetResourceType` values photo, video, alternatePhoto (RAW) and pairedVideo. */
const ORIGINAL_TYPES = [1, 2, 4, 9];
/** The values fullSizePhoto, fullSizeVideo and fullSizePairedVideo. */
const EDITED_TYPES = [5, 6, 10];

const resourcesSchema = z.array(z.object({ type: z.int(), uri: z.string() }));

/**
 * Deleting an asset deletes all of its files: the original, an edit, a RAW file, a Live Photo's
 * video and a burst's frames. expo-media-library supplies one of them, so this exports them all.
 */
export function addAssetResources(
  gallery: Gallery,
  device: Pick<IosDevice, 'countAssetResources' | 'exportAssetResources'>,
  fileSystem: Pick<typeof FileSystem, 'File' | 'Paths'>,
  privateFiles: Pick<PrivateFiles, 'deletePath' | 'getUri'>,
): Gallery {
  async function exportResources(localId: string): Promise<z.infer<typeof resourcesSchema>> {
    const types = [...ORIGINAL_TYPES, ...EDITED_TYPES];
    try {
      const resources = resourcesSchema.parse(
        await device.exportAssetResources(localId, types, privateFiles.getUri(EXPORT_PATH)),
      );
      if (!resources.some(({ type }) => ORIGINAL_TYPES.includes(type))) {
        throw new Error(`The asset with localId ${localId} has no original resource`);
      }
      return resources;
    } catch (error) {
      await privateFiles.deletePath(EXPORT_PATH);
      throw error;
    }
  }

  return {
    ...gallery,
    getAssetFiles: async (asset) => {
      const localId = asset.id.slice(ASSET_ID_PREFIX.length);
      // An unedited video is read in place, so that it needs no space for a temporary copy.
      if (asset.kind === 'video' && (await device.countAssetResources(localId)) === 1) {
        return gallery.getAssetFiles(asset);
      }
      const editedName = i18n.t('vault.editedName', { name: asset.name.replace(/\.\w+$/, '') });
      return (await exportResources(localId)).map(({ type, uri }) => {
        const name = EDITED_TYPES.includes(type) ? editedName : asset.name;
        return { ...describeAssetFile(fileSystem, { ...asset, name }, uri), isTemporaryCopy: true };
      });
    },
  };
}
