import { compareContent, readFrom, writeTo } from './fileAccess';
import { sanitizeFileName } from './fileNames';
import { deleteItem, requireFreeSpace } from './itemWriter';
import { exportEntry } from './partialExports';
import { type GetPassOptions, ignoreFailure, requireVerification } from './transfer';
import { decryptFile, type Vault } from './vaultFiles';
import type { VaultItem } from './vaultItem';
import type { StreamOptions } from '../encryption/segmentPipeline';

function verifyCopy(
  vault: Vault,
  item: VaultItem,
  uri: string,
  options?: StreamOptions,
): Promise<void> {
  return requireVerification(
    readFrom(vault.ports.externalFiles.openReader(uri), (copy) =>
      compareContent(copy, (sink) => decryptFile(vault, item.id, 'content', sink, options)),
    ),
  );
}

async function writeVerifiedCopy(
  vault: Vault,
  item: VaultItem,
  uri: string,
  getPassOptions: GetPassOptions,
): Promise<void> {
  await writeTo(vault.ports.externalFiles.openWriter(uri), (sink) =>
    decryptFile(vault, item.id, 'content', sink, getPassOptions('copy', item.sizeBytes)),
  );
  await verifyCopy(vault, item, uri, getPassOptions('verify', item.sizeBytes));
}

/** Removes `item` from the vault once the gallery holds an identical copy. */
export async function unhideToGallery(
  vault: Vault,
  item: VaultItem,
  getPassOptions: GetPassOptions,
): Promise<void> {
  const { galleryWriter } = vault.ports;
  const name = sanitizeFileName(item.name);
  await requireFreeSpace(vault.ports, item.sizeBytes);
  try {
    const draftUri = await galleryWriter.createDraft(name, item.mimeType);
    await writeVerifiedCopy(vault, item, draftUri, getPassOptions);
    const assetUri = await galleryWriter.publishDraft(draftUri, name);
    if (assetUri !== draftUri) {
      await verifyCopy(vault, item, assetUri);
    }
  } finally {
    await ignoreFailure(galleryWriter.deleteDrafts());
  }
  await deleteItem(vault.ports, item.id);
}

/** Removes `item` from the vault once the directory holds an identical copy. */
export async function unhideToDirectory(
  vault: Vault,
  item: VaultItem,
  directoryUri: string,
  getPassOptions: GetPassOptions,
): Promise<void> {
  const { ports } = vault;
  await exportEntry(ports, directoryUri, sanitizeFileName(item.name), async (partialName) => {
    const fileUri = await ports.externalFiles.createFile(directoryUri, partialName);
    await writeVerifiedCopy(vault, item, fileUri, getPassOptions);
    return fileUri;
  });
  await deleteItem(ports, item.id);
}
