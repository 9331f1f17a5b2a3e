import { z } from 'zod';

import { DIRECTORIES } from '../../constants/directories';
import type { Ports } from '../../ports';
import { ATTEMPT_TRIGGERS } from '../credential/attemptTrigger';
import { decryptBytes, encryptBytes } from '../encryption/bytesCipher';

/*
 * A photo is one encrypted file, `intruders/<takenAtMs>_<trigger>_<id>`. The directory is the only
 * index, so no failure of other storage can hide a photo.
 */

export const PHOTO_MIME_TYPE = 'image/jpeg';

const photoSchema = z.object({
  id: z.uuid(),
  trigger: z.enum(ATTEMPT_TRIGGERS),
  takenAtMs: z.number(),
});

export type IntruderPhoto = z.infer<typeof photoSchema>;

type PhotoPorts = Pick<Ports, 'cryptography' | 'privateFiles'>;

export function getPhotoPath({ id, trigger, takenAtMs }: IntruderPhoto): string {
  return `${DIRECTORIES.intruders}/${takenAtMs}_${trigger}_${id}`;
}

function parseFileName(fileName: string): IntruderPhoto | null {
  const [timeText, trigger, id] = fileName.split('_');
  return photoSchema.safeParse({ id, trigger, takenAtMs: Number(timeText) }).data ?? null;
}

export async function listPhotos({ privateFiles }: PhotoPorts): Promise<IntruderPhoto[]> {
  const fileNames = await privateFiles.listDirectory(DIRECTORIES.intruders);
  return fileNames.map(parseFileName).filter((photo) => photo !== null);
}

export async function writePhoto(
  { cryptography, privateFiles }: PhotoPorts,
  key: Uint8Array,
  photo: IntruderPhoto,
  jpegBytes: Uint8Array,
): Promise<void> {
  const parameters = { cryptography, key, role: 'content', itemId: photo.id } as const;
  await privateFiles.replaceFile(getPhotoPath(photo), await encryptBytes(jpegBytes, parameters));
}

/** Resolves to the JPEG; to null when the file is absent or none of `keys` authenticates it. */
export async function readPhoto(
  { cryptography, privateFiles }: PhotoPorts,
  keys: Uint8Array[],
  photo: IntruderPhoto,
): Promise<Uint8Array | null> {
  const fileBytes = await privateFiles.readFile(getPhotoPath(photo));
  if (fileBytes === null) {
    return null;
  }
  for (const key of keys) {
    const parameters = { cryptography, key, role: 'content', itemId: photo.id } as const;
    const result = await decryptBytes(fileBytes, parameters);
    if (result.status === 'success') {
      return result.bytes;
    }
  }
  return null;
}
