import { getUnlockedVault } from './indexThunks';
import { getVaultSession } from './vaultSession';
import type { StreamOptions } from '../../services/encryption/segmentPipeline';
import { runWithTemporaryFile } from '../../services/vault/temporaryFile';
import { type FailureReason, getFailureReason } from '../../services/vault/transfer';
import { decryptToMemory, readThumbnail } from '../../services/vault/vaultFiles';
import type { VaultItem } from '../../services/vault/vaultItem';
import { selectIsUnlocked } from '../session/sessionSlice';
import type { AppThunk } from '../types';

/** About 10 MB of data URIs. */
const MAX_CACHED_THUMBNAIL_COUNT = 300;

export type ViewFailure = FailureReason | 'noViewer';

interface ViewControl {
  signal?: AbortSignal;
  /** `progress` runs from 0 to 1. */
  onProgress?: (progress: number) => void;
}

/** Resolves to a data URI; to null when the item has no thumbnail or the app is locked. */
export function loadThumbnailUri(itemId: string): AppThunk<Promise<string | null>> {
  return async (dispatch, getState, { ports }) => {
    if (!selectIsUnlocked(getState())) {
      return null;
    }
    const { thumbnailUris } = dispatch(getVaultSession());
    const loadingUri =
      thumbnailUris.get(itemId) ??
      readThumbnail(dispatch(getUnlockedVault()), itemId).then(
        (bytes) => bytes && ports.mediaViewer.createDataUri(bytes, 'image/jpeg'),
      );
    // Reinsertion keeps the map in order of last use.
    thumbnailUris.delete(itemId);
    thumbnailUris.set(itemId, loadingUri);
    const [oldestId] = thumbnailUris.keys();
    if (oldestId !== undefined && thumbnailUris.size > MAX_CACHED_THUMBNAIL_COUNT) {
      thumbnailUris.delete(oldestId);
    }
    return loadingUri;
  };
}

/** Decrypts a photo to memory, and resolves to its data URI; to null when it does not decrypt. */
export function loadPhotoUri(item: VaultItem): AppThunk<Promise<string | null>> {
  return async (dispatch, _getState, { ports }) => {
    const vault = dispatch(getUnlockedVault());
    const bytes = await decryptToMemory(vault, item.id, 'content').catch(() => null);
    return bytes && ports.mediaViewer.createDataUri(bytes, item.mimeType);
  };
}

/**
 * Decrypts `item` to a private file, which is deleted as soon as `showFile` has settled. Resolves to
 * null when the file was shown or the owner cancelled.
 */
export function viewAsFile(
  item: VaultItem,
  { signal, onProgress }: ViewControl,
  showFile: (uri: string) => Promise<void>,
): AppThunk<Promise<ViewFailure | null>> {
  return async (dispatch) => {
    const options: StreamOptions = {
      signal,
      onProgress: (processedBytes) => onProgress?.(processedBytes / Math.max(item.sizeBytes, 1)),
    };
    try {
      return await runWithTemporaryFile(dispatch(getUnlockedVault()), item, options, (uri) =>
        showFile(uri).then(
          () => null,
          (): ViewFailure => 'noViewer',
        ),
      );
    } catch (error) {
      const reason = getFailureReason(error);
      return reason === 'cancelled' ? null : reason;
    }
  };
}

export function openInOtherApp(
  item: VaultItem,
  control: ViewControl = {},
): AppThunk<Promise<ViewFailure | null>> {
  return (dispatch, _getState, { ports }) =>
    dispatch(
      viewAsFile(item, control, (uri) => ports.mediaViewer.openDocument(uri, item.mimeType)),
    );
}
