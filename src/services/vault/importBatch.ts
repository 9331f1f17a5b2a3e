import { deleteTemporaryCopies, importFile, readAssetFiles } from './importFile';
import type { Original } from './originals';
import { type BatchControl, type BatchResult, runBatch } from './transfer';
import type { Vault } from './vaultFiles';
import type { VaultItem } from './vaultItem';
import type { GalleryAsset, SourceFile } from '../../ports/gallery';

export interface ImportControl extends BatchControl {
  onItemAdded: (item: VaultItem) => void;
}

export interface ImportResult extends BatchResult {
  /** The imported files that the app can delete. A picker's copy has no such original. */
  originals: Original[];
}

export async function importPickedFiles(
  vault: Vault,
  files: readonly SourceFile[],
  control: ImportControl,
): Promise<ImportResult> {
  const originals: Original[] = [];
  const result = await runBatch(files, control, async (file, getPassOptions) => {
    const item = await importFile(vault, file, getPassOptions);
    control.onItemAdded(item);
    if (!file.isTemporaryCopy && !file.isLocationRedacted) {
      originals.push({ source: 'document', name: file.name, uri: file.uri, itemIds: [item.id] });
    }
  });
  await deleteTemporaryCopies(vault.ports, files);
  return { ...result, originals };
}

export async function importGalleryAssets(
  vault: Vault,
  assets: readonly GalleryAsset[],
  control: ImportControl,
): Promise<ImportResult> {
  const originals: Original[] = [];
  const result = await runBatch(assets, control, (asset, getPassOptions) =>
    readAssetFiles(vault.ports, asset, async (files) => {
      const itemIds: string[] = [];
      for (const file of files) {
        const item = await importFile(vault, file, getPassOptions);
        control.onItemAdded(item);
        itemIds.push(item.id);
      }
      originals.push({ source: 'gallery', name: asset.name, asset, itemIds });
    }),
  );
  return { ...result, originals };
}
