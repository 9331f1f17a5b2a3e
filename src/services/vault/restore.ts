import { readFrom } from './fileAccess';
import { deleteItem, writeItem } from './itemWriter';
import type { RestoreSource } from './restoreSource';
import {
  type BatchControl,
  type BatchResult,
  type GetPassOptions,
  ignoreFailure,
  requireSuccess,
  runBatch,
} from './transfer';
import { getCipherParameters, readThumbnail, type Vault, verifyFile } from './vaultFiles';
import { listItems, readStoredIndex } from './vaultIndex';
import type { VaultItem } from './vaultItem';
import type { ByteSink, StreamOptions } from '../encryption/segmentPipeline';
import { reencryptStream } from '../encryption/streamCipher';

async function hasIntactItem(
  vault: Vault,
  itemId: string,
  options: StreamOptions,
): Promise<boolean> {
  try {
    for (const role of ['metadata', 'content'] as const) {
      const parameters = getCipherParameters(vault, itemId, role);
      await verifyFile(vault.storage.openFile(itemId, role), parameters, options);
    }
    return true;
  } catch {
    return false;
  }
}

async function copyItem(
  sourceVault: Vault,
  vault: Vault,
  item: VaultItem,
  getPassOptions: GetPassOptions,
): Promise<void> {
  const parameters = { ...getCipherParameters(sourceVault, item.id, 'content'), newKey: vault.key };

  async function writeContent(sink: ByteSink): Promise<number> {
    return requireSuccess(
      await readFrom(sourceVault.storage.openFile(item.id, 'content'), (source) =>
        reencryptStream(source, sink, parameters, getPassOptions('copy', item.sizeBytes)),
      ),
    );
  }

  const thumbnail = await readThumbnail(sourceVault, item.id);
  await writeItem(vault, { item, thumbnail, writeContent }, getPassOptions);
}

/**
 * Re-encrypts the items of `source` into the local `vault`. Items keep their ids, so a repeated
 * restore adds no duplicates, and it replaces a local item that is damaged.
 */
export async function restoreItems(
  vault: Vault,
  { storage, archivePath }: RestoreSource,
  sourceKey: Uint8Array,
  control: BatchControl,
): Promise<BatchResult> {
  const sourceVault: Vault = { ports: vault.ports, key: sourceKey, storage };
  const { items: indexedItems } = await readStoredIndex(sourceVault);
  const storedItems = await listItems(sourceVault, indexedItems);
  const storedIds = new Set(storedItems.map((item) => item.id));
  // The index of a backup is exact, so it names what an incomplete copy lacks. An archive's is not.
  const missingItems =
    archivePath === null ? indexedItems.filter((item) => !storedIds.has(item.id)) : [];

  return runBatch([...storedItems, ...missingItems], control, async (item, getPassOptions) => {
    if (!(await hasIntactItem(vault, item.id, getPassOptions('copy', item.sizeBytes)))) {
      await copyItem(sourceVault, vault, item, getPassOptions);
    }
    if (archivePath !== null) {
      await ignoreFailure(deleteItem(vault.ports, item.id, archivePath));
    }
  });
}
