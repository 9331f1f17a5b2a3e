import { z } from 'zod';

import type { FilesBinding } from '../../../modules/lapwing/src/files';
import type { Cryptography } from '../../ports/cryptography';
import type { GalleryWriter } from '../../ports/galleryWriter';

const COLLISION_MESSAGE = 'Failed to build unique file';
const PREFIX_LENGTH = 8;

export function createAndroidGalleryWriter(
  binding: Pick<FilesBinding, 'createMediaDraft' | 'deleteMediaDrafts' | 'publishMediaDraft'>,
  cryptography: Pick<Cryptography, 'createUuid'>,
): GalleryWriter {
  /** MediaStore numbers up to 32 equal names, then fails: on insertion in Android 10, else later. */
  function getNameAfterCollision(error: unknown, name: string): string {
    if (!String(error).includes(COLLISION_MESSAGE)) {
      throw error;
    }
    return `${cryptography.createUuid().slice(0, PREFIX_LENGTH)} ${name}`;
  }

  return {
    needsMediaPermission: false,
    createDraft: async (name, mimeType) => {
      const uri = await binding
        .createMediaDraft(name, mimeType)
        .catch((error) => binding.createMediaDraft(getNameAfterCollision(error, name), mimeType));
      return z.string().min(1).parse(uri);
    },
    publishDraft: async (draftUri, name) => {
      await binding
        .publishMediaDraft(draftUri, null)
        .catch((error) => binding.publishMediaDraft(draftUri, getNameAfterCollision(error, name)));
      return draftUri;
    },
    deleteDrafts: () => binding.deleteMediaDrafts(),
  };
}
