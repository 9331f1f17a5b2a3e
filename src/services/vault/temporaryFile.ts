import { writeTo } from './fileAccess';
import { sanitizeFileName } from './fileNames';
import { createStagingPath, requireFreeSpace } from './itemWriter';
import { ignoreFailure, TransferError } from './transfer';
import { decryptFile, type Vault } from './vaultFiles';
import type { VaultItem } from './vaultItem';
import type { StreamOptions } from '../encryption/segmentPipeline';

/** expo-file-system leaves these unescaped in a URI, which Android then refuses to parse. */
const UNESCAPED_CHARACTER_PATTERN = /[[\]^]/g;

/** Decrypts `item` to a private file, which exists only until `readFile` has settled. */
export async function runWithTemporaryFile<Result>(
  vault: Vault,
  item: VaultItem,
  options: StreamOptions,
  readFile: (uri: string) => Promise<Result>,
): Promise<Result> {
  const { privateFiles } = vault.ports;
  await requireFreeSpace(vault.ports, item.sizeBytes);
  const directoryPath = createStagingPath(vault.ports);
  // Players choose a decoder by the extension, and viewers show the name.
  const fileName = sanitizeFileName(item.name).replace(UNESCAPED_CHARACTER_PATTERN, '_');
  const path = `${directoryPath}/${fileName}`;
  try {
    await writeTo(privateFiles.openWriter(path), (sink) =>
      decryptFile(vault, item.id, 'content', sink, options),
    );
    // The sync takes time, in which the app can lock.
    if (options.signal?.aborted) {
      throw new TransferError('cancelled');
    }
    return await readFile(privateFiles.getUri(path));
  } finally {
    await ignoreFailure(privateFiles.deletePath(directoryPath));
  }
}
