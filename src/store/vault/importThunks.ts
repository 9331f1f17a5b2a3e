import { addToOpenIndex } from './indexThunks';
import { awaitPicker, EMPTY_RESULT, runTransfer } from './transferThunks';
import { getVaultSession } from './vaultSession';
import type { GalleryAsset, SourceFile } from '../../ports/gallery';
import {
  type ImportControl,
  importGalleryAssets,
  importPickedFiles,
  type ImportResult,
} from '../../services/vault/importBatch';
import { deleteOriginals } from '../../services/vault/originals';
import type { Vault } from '../../services/vault/vaultFiles';
import { selectSettings } from '../settings/settingsSlice';
import type { AppThunk } from '../types';

function runImport<Source>(
  sources: readonly Source[],
  importSources: (
    vault: Vault,
    sources: readonly Source[],
    control: ImportControl,
  ) => Promise<ImportResult>,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (sources.length === 0) {
      return;
    }
    await dispatch(
      runTransfer('import', (vault, control) =>
        importSources(vault, sources, {
          ...control,
          onItemAdded: (item) => dispatch(addToOpenIndex(item)),
        }),
      ),
    );
  };
}

export function addGalleryAssets(assets: readonly GalleryAsset[]): AppThunk<Promise<void>> {
  return runImport(assets, importGalleryAssets);
}

/** Needs no permission, but the system's picker returns copies whose originals stay. */
export function addFromPhotoPicker(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ports }) => {
    const files = await dispatch(awaitPicker('import', ports.gallery.pickCopies()));
    await dispatch(runImport(files ?? [], importPickedFiles));
  };
}

export function addFromFilePicker(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ports }) => {
    const picking = ports.documentPicker.pickDocuments({ mimeType: '*/*', allowsMultiple: true });
    const documents = await dispatch(awaitPicker('import', picking));
    const files = (documents ?? []).map((document): SourceFile => ({
      ...document,
      durationMs: null,
      isTemporaryCopy: ports.externalFiles.arePickedDocumentsCopies,
    }));
    await dispatch(runImport(files, importPickedFiles));
  };
}

/** Deletes the originals of the last import. Rejects until the recovery code is confirmed. */
export function deleteImportedOriginals(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ports }) => {
    if (!selectSettings(getState()).isRecoveryCodeConfirmed) {
      throw new Error('Cannot delete originals while isRecoveryCodeConfirmed is false');
    }
    const { report } = dispatch(getVaultSession()).getSnapshot();
    const originals = report?.originals;
    if (!originals) {
      return;
    }
    await dispatch(
      runTransfer('deleteOriginals', async () => {
        const deletedCount = await deleteOriginals(ports, originals).catch(() => 0);
        const remainingCount = report.completedCount - deletedCount;
        return { ...EMPTY_RESULT, completedCount: deletedCount, remainingCount };
      }),
    );
  };
}
