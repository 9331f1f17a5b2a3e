import { compareContent, readFrom } from './fileAccess';
import { readAssetFiles } from './importFile';
import {
  type BatchControl,
  type BatchResult,
  getFailureReason,
  type GetPassOptions,
  ignoreFailure,
  runBatch,
  TransferError,
} from './transfer';
import { decryptFile, type Vault } from './vaultFiles';
import type { ExternalFiles } from '../../ports/externalFiles';
import type { Gallery, GalleryAsset } from '../../ports/gallery';

/** An asset or a document outside the vault. `itemIds` has the copy of each of its files, in order. */
export type Original = { name: string; itemIds: string[] } & (
  { source: 'gallery'; asset: GalleryAsset } | { source: 'document'; uri: string }
);

/** Rejects unless each of `files` has exactly the content of the item at the same index. */
async function requireIdenticalItems(
  vault: Vault,
  files: readonly { uri: string }[],
  itemIds: readonly string[],
  getPassOptions: GetPassOptions,
): Promise<void> {
  for (const [index, { uri }] of files.entries()) {
    const itemId = itemIds[index];
    if (itemId === undefined) {
      throw new TransferError('changed');
    }
    try {
      await readFrom(vault.ports.externalFiles.openReader(uri), (source) =>
        compareContent(source, (sink) =>
          decryptFile(vault, itemId, 'content', sink, getPassOptions('verify', source.sizeBytes)),
        ),
      );
    } catch (error) {
      throw getFailureReason(error) === 'unverified' ? new TransferError('changed') : error;
    }
  }
}

/** Resolves to the number of assets that are gone, as the gallery reports it afterwards. */
async function deleteAssets(gallery: Gallery, originals: readonly Original[]): Promise<number> {
  const assetIds = originals
    .filter((original) => original.source === 'gallery')
    .map(({ asset }) => asset.id);
  await ignoreFailure(gallery.deleteAssets(assetIds));
  const presence = await Promise.all(assetIds.map((assetId) => gallery.hasAsset(assetId)));
  return presence.filter((isPresent) => !isPresent).length;
}

/** Resolves to the number of documents that their providers have deleted. */
async function deleteDocuments(
  externalFiles: ExternalFiles,
  originals: readonly Original[],
): Promise<number> {
  const deletions = await Promise.allSettled(
    originals
      .filter((original) => original.source === 'document')
      .map(({ uri }) => externalFiles.deleteEntry(uri)),
  );
  return deletions.filter(({ status }) => status === 'fulfilled').length;
}

/**
 * Deletes each original that still equals its copy: a file can change during or after its import,
 * and a provider can end a stream early. `completedCount` is the number that are gone.
 */
export async function deleteOriginals(
  vault: Vault,
  originals: readonly Original[],
  control: BatchControl,
): Promise<BatchResult> {
  const { ports } = vault;
  const identicalOriginals: Original[] = [];
  const result = await runBatch(originals, control, async (original, getPassOptions) => {
    if (original.source === 'gallery') {
      await readAssetFiles(ports, original.asset, (files) =>
        requireIdenticalItems(vault, files, original.itemIds, getPassOptions),
      );
    } else {
      await requireIdenticalItems(vault, [original], original.itemIds, getPassOptions);
    }
    identicalOriginals.push(original);
  });
  if (result.isCancelled) {
    return { ...result, completedCount: 0 };
  }
  const assetCount = await deleteAssets(ports.gallery, identicalOriginals);
  const documentCount = await deleteDocuments(ports.externalFiles, identicalOriginals);
  return { ...result, completedCount: assetCount + documentCount };
}
