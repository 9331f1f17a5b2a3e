import { waitForPicker, runTransfer } from './transferThunks';
import { deleteItem } from '../../services/vault/itemWriter';
import { runBatch } from '../../services/vault/transfer';
import { unhideToDirectory, unhideToGallery } from '../../services/vault/unhideItem';
import type { VaultItem } from '../../services/vault/vaultItem';
import type { AppThunk } from '../types';

/** With `gallery`, documents still go to a directory that the owner picks. */
export type UnhideDestination = 'gallery' | 'directory';

export function unhideItems(
  items: readonly VaultItem[],
  destination: UnhideDestination,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ports }) => {
    const needsDirectory = (item: VaultItem): boolean =>
      destination === 'directory' || item.kind === 'document';
    let directoryUri: string | null = null;
    if (items.some(needsDirectory)) {
      directoryUri = await dispatch(waitForPicker('unhide', ports.externalFiles.pickDirectory()));
      if (directoryUri === null) {
        return;
      }
    }
    await dispatch(
      runTransfer('unhide', (vault, control) =>
        runBatch(items, control, (item, getPassOptions) =>
          directoryUri !== null && needsDirectory(item)
            ? unhideToDirectory(vault, item, directoryUri, getPassOptions)
            : unhideToGallery(vault, item, getPassOptions),
        ),
      ),
    );
  };
}

export function deleteItems(items: readonly VaultItem[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ports }) => {
    await dispatch(
      runTransfer('delete', (_vault, control) =>
        runBatch(items, control, (item) => deleteItem(ports, item.id)),
      ),
    );
  };
}
