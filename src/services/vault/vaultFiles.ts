import type { ZodType } from 'zod';

import { readFrom } from './fileAccess';
import { createPrivateStorage, type ItemStorage } from './itemStorage';
import { requireSuccess } from './transfer';
import { DIRECTORIES } from '../../constants/directories';
import type { Ports } from '../../ports';
import type { FileReader } from '../../ports/privateFiles';
import { parseJson } from '../../utils/parseJson';
import { encryptBytes } from '../encryption/bytesCipher';
import type { FileRole } from '../encryption/fileFormat';
import { createMemorySink } from '../encryption/memoryStreams';
import type { ByteSink, StreamOptions } from '../encryption/segmentPipeline';
import { type CipherParameters, decryptStream, verifyStream } from '../encryption/streamCipher';

export type VaultFilePorts = Pick<
  Ports,
  | 'clock'
  | 'cryptography'
  | 'externalFiles'
  | 'gallery'
  | 'galleryWriter'
  | 'privateFiles'
  | 'thumbnailer'
>;

/** Encrypted items, with the `masterKey` that opens them. */
export interface Vault {
  ports: VaultFilePorts;
  key: Uint8Array;
  storage: ItemStorage;
}

/** Returns this phone's own vault, as opposed to a backup or an archive. */
export function getLocalVault(ports: VaultFilePorts, key: Uint8Array): Vault {
  return { ports, key, storage: createPrivateStorage(ports.privateFiles, DIRECTORIES.vault) };
}

export function getCipherParameters(
  { ports, key }: Vault,
  itemId: string,
  role: FileRole,
): CipherParameters {
  return { cryptography: ports.cryptography, key, itemId, role };
}

/** Rejects with a `TransferError` unless `sink` has received the whole plaintext. */
export async function decryptFile(
  vault: Vault,
  itemId: string,
  role: FileRole,
  sink: ByteSink,
  options?: StreamOptions,
): Promise<void> {
  const parameters = getCipherParameters(vault, itemId, role);
  requireSuccess(
    await readFrom(vault.storage.openFile(itemId, role), (source) =>
      decryptStream(source, sink, parameters, options),
    ),
  );
}

export async function decryptToMemory(
  vault: Vault,
  itemId: string,
  role: FileRole,
): Promise<Uint8Array> {
  const sink = createMemorySink();
  await decryptFile(vault, itemId, role, sink);
  return sink.getBytes();
}

/** Rejects with a `TransferError` unless the whole file authenticates. */
export async function verifyFile(
  openingReader: Promise<FileReader | null>,
  parameters: CipherParameters,
  options?: StreamOptions,
): Promise<void> {
  requireSuccess(
    await readFrom(openingReader, (source) => verifyStream(source, parameters, options)),
  );
}

/** Resolves to null when the item has no thumbnail that decrypts. */
export function readThumbnail(vault: Vault, itemId: string): Promise<Uint8Array | null> {
  return decryptToMemory(vault, itemId, 'thumbnail').catch(() => null);
}

/** Resolves to null when the file is absent, unreadable or damaged. */
export async function decryptJson<Value>(
  vault: Vault,
  itemId: string,
  role: FileRole,
  schema: ZodType<Value>,
): Promise<Value | null> {
  const bytes = await decryptToMemory(vault, itemId, role).catch(() => null);
  return bytes && parseJson(new TextDecoder().decode(bytes), schema);
}

export function encryptJson(value: unknown, parameters: CipherParameters): Promise<Uint8Array> {
  return encryptBytes(new TextEncoder().encode(JSON.stringify(value)), parameters);
}
