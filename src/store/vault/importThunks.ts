import { addToOpenIndex } from './indexThunks';
import { waitForPicker, dismissReport, runTransfer } from './transferThunks';
import { getVaultSession } from './vaultSession';
import type { PickedDocument } from '../../ports/documentPicker';
import type { GalleryAsset, SourceFile } from '../../ports/gallery';
import {
  type ImportControl,
  importGalleryAssets,
  importPickedFiles,
  type ImportResult,
} from '../../services/vault/importBatch';
import { deleteOriginals } from '../../services/vault/originals';
import type { Vault } from '../../services/vault/vaultFiles';
import { getItemKind, UNKNOWN_MIME_TYPE } from '../../services/vault/vaultItem';
import { selectPermissionStatus } from '../permissions/permissionsSlice';
import { refreshPermissions, requestPermission } from '../permissions/permissionThunks';
import { waitUntilUnlocked } from '../session/sessionThunks';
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
    const files = await dispatch(waitForPicker('import', ports.gallery.pickCopies()));
    await dispatch(runImport(files ?? [], importPickedFiles));
  };
}

function isPhotoOrVideo({ mimeType }: PickedDocument): boolean {
  return getItemKind(mimeType ?? UNKNOWN_MIME_TYPE) !== 'document';
}

/** Resolves to whether the app has photo access. It never leaves for the system settings. */
function requestMediaAccess(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    await dispatch(waitUntilUnlocked());
    await dispatch(refreshPermissions());
    const status = selectPermissionStatus(getState(), 'media');
    return status === 'denied' ? dispatch(requestPermission('media')) : status === 'granted';
  };
}

export function addFromFilePicker(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ports }) => {
    const picking = ports.documentPicker.pickDocuments({ mimeType: '*/*', allowsMultiple: true });
    const documents = (await dispatch(waitForPicker('import', picking))) ?? [];
    const isTemporaryCopy = ports.externalFiles.arePickedDocumentsCopies;
    // Android removes the location tags from what an app reads without photo access.
    const lacksMediaAccess =
      !isTemporaryCopy && documents.some(isPhotoOrVideo) && !(await dispatch(requestMediaAccess()));
    const files = documents.map((document): SourceFile => ({
      ...document,
      durationMs: null,
      isTemporaryCopy,
      isLocationRedacted: lacksMediaAccess && isPhotoOrVideo(document),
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
    dispatch(dismissReport(report));
    await dispatch(
      runTransfer('deleteOriginals', async (vault, control) => {
        const result = await deleteOriginals(vault, originals, control);
        const remainingCount =
          report.completedCount - result.completedCount - result.failures.length;
        return { ...result, remainingCount };
      }),
    );
  };
}
