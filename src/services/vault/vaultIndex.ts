import { ignoreFailure } from './transfer';
import { decryptJson, encryptJson, getCipherParameters, type Vault } from './vaultFiles';
import {
  type BackupRecord,
  createUnnamedItem,
  sortNewestFirst,
  type VaultIndex,
  vaultIndexSchema,
  type VaultItem,
  vaultItemSchema,
} from './vaultItem';
import { DIRECTORIES } from '../../constants/directories';
import { readRecoverySlot } from '../credential/recoverySlot';
import { NIL_ITEM_ID } from '../encryption/fileFormat';

const INDEX_PATH = `${DIRECTORIES.vault}/index`;

/** Resolves to an empty index when the file is absent or damaged. */
export async function readStoredIndex(vault: Vault): Promise<VaultIndex> {
  const index = await decryptJson(vault, NIL_ITEM_ID, 'index', vaultIndexSchema);
  return index ?? { items: [], lastBackup: null };
}

/** An item without metadata is not indexed, so that its metadata is read again at each load. */
function filterIndexableItems(items: readonly VaultItem[]): VaultItem[] {
  return items.filter((item) => !item.isMetadataLost);
}

export function encryptIndex(vault: Vault, { items, lastBackup }: VaultIndex): Promise<Uint8Array> {
  return encryptJson(
    { items: filterIndexableItems(items), lastBackup },
    getCipherParameters(vault, NIL_ITEM_ID, 'index'),
  );
}

async function writeIndex(vault: Vault, index: VaultIndex): Promise<void> {
  await vault.ports.privateFiles.replaceFile(INDEX_PATH, await encryptIndex(vault, index));
}

/** Resolves to one item per directory. Only those absent from `indexedItems` cost a file read. */
export async function listItems(
  vault: Vault,
  indexedItems: readonly VaultItem[],
): Promise<VaultItem[]> {
  const indexedItemsById = new Map(indexedItems.map((item) => [item.id, item]));
  const items: VaultItem[] = [];
  for (const itemId of await vault.storage.listItemIds()) {
    items.push(
      indexedItemsById.get(itemId) ??
        (await decryptJson(vault, itemId, 'metadata', vaultItemSchema)) ??
        createUnnamedItem(itemId),
    );
  }
  return sortNewestFirst(items);
}

async function isUnderCurrentCode(vault: Vault, backup: BackupRecord): Promise<boolean> {
  const slot = await readRecoverySlot(vault.ports).catch(() => null);
  return slot?.salt === backup.recoverySalt;
}

/**
 * Resolves to the contents of the local vault, and stores them when the index is stale or there is
 * a `newBackup`. `lastBackup` is null when the current recovery code does not open that backup.
 */
export async function syncIndex(vault: Vault, newBackup?: BackupRecord): Promise<VaultIndex> {
  const storedIndex = await readStoredIndex(vault);
  const items = await listItems(vault, storedIndex.items);
  const lastBackup = newBackup ?? storedIndex.lastBackup;

  const storedIds = new Set(storedIndex.items.map((item) => item.id));
  const indexableItems = filterIndexableItems(items);
  const isStale =
    indexableItems.length !== storedIds.size ||
    indexableItems.some((item) => !storedIds.has(item.id));
  if (isStale || newBackup) {
    // The index is a cache, so the vault opens on a full disk too.
    await ignoreFailure(writeIndex(vault, { items, lastBackup }));
  }
  const isBackupUsable = lastBackup !== null && (await isUnderCurrentCode(vault, lastBackup));
  return { items, lastBackup: isBackupUsable ? lastBackup : null };
}
