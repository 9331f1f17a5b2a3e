import { ignoreFailure } from './transfer';
import type { VaultFilePorts } from './vaultFiles';
import { DIRECTORIES } from '../../constants/directories';
import type { Gallery } from '../../ports/gallery';

/** A file outside the vault, with the ids of the items that are its verified copy. */
export type Original =
  | { source: 'gallery'; assetId: string; itemIds: string[] }
  | { source: 'document'; uri: string; itemIds: string[] };

async function filterExistingAssets(gallery: Gallery, assetIds: string[]): Promise<string[]> {
  const presence = await Promise.all(assetIds.map((assetId) => gallery.hasAsset(assetId)));
  return assetIds.filter((_, index) => presence[index]);
}

/** Resolves to the number of assets that are gone, as the gallery reports it afterwards. */
async function deleteAssets(gallery: Gallery, assetIds: string[]): Promise<number> {
  const existingIds = await filterExistingAssets(gallery, assetIds);
  await ignoreFailure(gallery.deleteAssets(existingIds));
  return assetIds.length - (await filterExistingAssets(gallery, existingIds)).length;
}

/** Deletes each original whose copy is still in the vault, and resolves to how many are gone. */
export async function deleteOriginals(
  { externalFiles, gallery, privateFiles }: VaultFilePorts,
  originals: readonly Original[],
): Promise<number> {
  const storedIds = new Set(await privateFiles.listDirectory(DIRECTORIES.vault));
  const copiedOriginals = originals.filter(({ itemIds }) =>
    itemIds.every((itemId) => storedIds.has(itemId)),
  );
  const assets = copiedOriginals.filter((original) => original.source === 'gallery');
  const documents = copiedOriginals.filter((original) => original.source === 'document');

  const deletedAssetCount = await deleteAssets(
    gallery,
    assets.map(({ assetId }) => assetId),
  );
  const deletions = await Promise.allSettled(
    documents.map(({ uri }) => externalFiles.deleteEntry(uri)),
  );
  return deletedAssetCount + deletions.filter(({ status }) => status === 'fulfilled').length;
}
