import type * as MediaLibrary from 'expo-media-library';

import { DIRECTORIES } from '../../constants/directories';
import type { GalleryWriter } from '../../ports/galleryWriter';
import type { PrivateFiles } from '../../ports/privateFiles';

const DRAFTS_PATH = `${DIRECTORIES.staging}/galleryDrafts`;

/** Photos adds a whole file in one transaction, so a draft is a private file. */
export function createIosGalleryWriter(
  { Asset }: Pick<typeof MediaLibrary, 'Asset'>,
  privateFiles: PrivateFiles,
): GalleryWriter {
  return {
    needsMediaPermission: true,
    createDraft: async (name) => {
      const path = `${DRAFTS_PATH}/${name}`;
      await privateFiles.replaceFile(path, new Uint8Array());
      return privateFiles.getUri(path);
    },
    publishDraft: async (draftUri) => (await Asset.create(draftUri)).getUri(),
    deleteDrafts: () => privateFiles.deletePath(DRAFTS_PATH),
  };
}
