import { getVaultSession } from './vaultSession';
import { vaultSummaryChanged } from './vaultSlice';
import { getLocalVault, type Vault } from '../../services/vault/vaultFiles';
import { syncIndex } from '../../services/vault/vaultIndex';
import {
  type BackupRecord,
  countItemsWithoutBackup,
  type VaultIndex,
  type VaultItem,
} from '../../services/vault/vaultItem';
import { selectIsUnlocked } from '../session/sessionSlice';
import type { AppThunk } from '../types';

/** Throws while the app is locked. */
export function getUnlockedVault(): AppThunk<Vault> {
  return (_dispatch, _getState, { keyring, ports }) => getLocalVault(ports, keyring.getMasterKey());
}

/** After a relock only the counts are kept. */
function publishIndex(index: VaultIndex): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      vaultSummaryChanged({
        itemCount: index.items.length,
        withoutBackupCount: countItemsWithoutBackup(index),
      }),
    );
    if (selectIsUnlocked(getState())) {
      dispatch(getVaultSession()).updateSnapshot({ index, hasOpenFailed: false });
    }
  };
}

/** Never rejects: a failure shows in the snapshot. */
export function refreshIndex(vault: Vault, newBackup?: BackupRecord): AppThunk<Promise<void>> {
  return (dispatch) => {
    const session = dispatch(getVaultSession());
    return session.enqueueIndexTask(async () => {
      try {
        dispatch(publishIndex(await syncIndex(vault, newBackup)));
      } catch {
        session.updateSnapshot({ index: null, hasOpenFailed: true });
      }
    });
  };
}

/** Loads the index unless it is loaded or the app is locked. */
export function openVault(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const session = dispatch(getVaultSession());
    if (session.getSnapshot().index === null && selectIsUnlocked(getState())) {
      session.updateSnapshot({ hasOpenFailed: false });
      await dispatch(refreshIndex(dispatch(getUnlockedVault())));
    }
  };
}

/** Shows `item` at once. The index file is written when its transfer ends. */
export function addToOpenIndex(item: VaultItem): AppThunk {
  return (dispatch) => {
    const { index } = dispatch(getVaultSession()).getSnapshot();
    if (index !== null) {
      const otherItems = index.items.filter(({ id }) => id !== item.id);
      dispatch(publishIndex({ ...index, items: [item, ...otherItems] }));
    }
  };
}
