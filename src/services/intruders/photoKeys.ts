import { base64, utf8 } from '@scure/base';
import { z } from 'zod';

import { DIRECTORIES } from '../../constants/directories';
import type { Ports } from '../../ports';
import { parseJson } from '../../utils/parseJson';
import { readJsonEntry } from '../../utils/readJsonEntry';
import {
  KEY_SIZE_BYTES,
  sealBytes,
  sealedBytesSchema,
  unsealBytes,
} from '../credential/sealedBytes';

/*
 * Photos are taken while the app is locked, so their key is in the keystore. When the keystore loses
 * it, a new key takes over. Each key has its own copy sealed under `masterKey`, and no copy is ever
 * deleted, so recovery opens the photos from before and after a loss.
 */

const ENTRY_NAME = 'photoKey';
const SEALED_KEY_DIRECTORY = `${DIRECTORIES.keys}/photos`;

const entrySchema = z.object({ version: z.literal(1), id: z.uuid(), key: z.base64() });
const sealedKeySchema = z.object({ version: z.literal(1), sealedKey: sealedBytesSchema });

type KeyPorts = Pick<Ports, 'cryptography' | 'keystore' | 'privateFiles'>;

export interface PhotoKey {
  id: string;
  key: Uint8Array;
}

async function readCurrentKey({ keystore }: KeyPorts): Promise<PhotoKey | null> {
  const entry = await readJsonEntry(keystore, ENTRY_NAME, entrySchema);
  return entry && { id: entry.id, key: base64.decode(entry.key) };
}

/** Rejects when the keystore fails, and then replaces no key. Calls must not overlap. */
export async function getOrCreatePhotoKey(ports: KeyPorts): Promise<PhotoKey> {
  const currentKey = await readCurrentKey(ports);
  if (currentKey !== null) {
    return currentKey;
  }
  const id = ports.cryptography.createUuid();
  const key = ports.cryptography.getRandomBytes(KEY_SIZE_BYTES);
  const entry: z.infer<typeof entrySchema> = { version: 1, id, key: base64.encode(key) };
  await ports.keystore.setEntry(ENTRY_NAME, JSON.stringify(entry));
  return { id, key };
}

/** Resolves to null when the file at `path` is absent or damaged. */
async function readSealedKey(
  { cryptography, privateFiles }: KeyPorts,
  masterKey: Uint8Array,
  path: string,
): Promise<Uint8Array | null> {
  const bytes = await privateFiles.readFile(path);
  const file = bytes && parseJson(new TextDecoder().decode(bytes), sealedKeySchema);
  return file && unsealBytes(cryptography, masterKey, file.sealedKey);
}

/** Writes the sealed copy of `photoKey`, unless a working one exists. */
export async function sealPhotoKey(
  ports: KeyPorts,
  masterKey: Uint8Array,
  photoKey: PhotoKey,
): Promise<void> {
  const path = `${SEALED_KEY_DIRECTORY}/${photoKey.id}.json`;
  if ((await readSealedKey(ports, masterKey, path)) !== null) {
    return;
  }
  const file: z.infer<typeof sealedKeySchema> = {
    version: 1,
    sealedKey: await sealBytes(ports.cryptography, masterKey, photoKey.key),
  };
  await ports.privateFiles.replaceFile(path, utf8.decode(JSON.stringify(file)));
}

/** Resolves to every key that can be read, the current one first. */
export async function readPhotoKeys(ports: KeyPorts, masterKey: Uint8Array): Promise<Uint8Array[]> {
  // The sealed copies stand in for a keystore that fails.
  const currentKey = await readCurrentKey(ports).catch(() => null);
  const fileNames = await ports.privateFiles.listDirectory(SEALED_KEY_DIRECTORY);
  const unsealedKeys = await Promise.all(
    fileNames.map((name) => readSealedKey(ports, masterKey, `${SEALED_KEY_DIRECTORY}/${name}`)),
  );
  return [currentKey?.key ?? null, ...unsealedKeys].filter((key) => key !== null);
}
