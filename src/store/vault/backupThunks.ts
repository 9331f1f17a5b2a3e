import { waitForPicker, runTransfer } from './transferThunks';
import { getVaultSession } from './vaultSession';
import { parseRecoveryCode } from '../../services/credential/recoveryCode';
import { writeBackup } from '../../services/vault/backup';
import { restoreItems } from '../../services/vault/restore';
import {
  type BackupSearchResult,
  findArchives,
  findBackup,
  recoverSourceKey,
  type RestoreSource,
} from '../../services/vault/restoreSource';
import { syncIndex } from '../../services/vault/vaultIndex';
import { logEvent } from '../events/eventThunks';
import type { RecoveryCodeStatus } from '../session/recoveryThunks';
import { selectSettings } from '../settings/settingsSlice';
import type { AppThunk } from '../types';

/** Asks for a directory and backs up every item. Rejects until the recovery code is confirmed. */
export function backUpVault(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ports }) => {
    if (!selectSettings(getState()).isRecoveryCodeConfirmed) {
      throw new Error('Cannot back up while isRecoveryCodeConfirmed is false');
    }
    const directoryUri = await dispatch(
      waitForPicker('backup', ports.externalFiles.pickDirectory()),
    );
    if (directoryUri === null) {
      return;
    }
    const { enqueueIndexTask } = dispatch(getVaultSession());
    const { completedCount } = await dispatch(
      runTransfer('backup', async (vault, control) => {
        const { items } = await enqueueIndexTask(() => syncIndex(vault));
        return writeBackup(vault, items, directoryUri, control);
      }),
    );
    if (completedCount > 0) {
      dispatch(logEvent('privacy', { kind: 'vaultBackedUp', itemCount: completedCount }));
    }
  };
}

/** Resolves to null when the picker is dismissed. */
export function pickBackup(): AppThunk<Promise<BackupSearchResult | null>> {
  return async (_dispatch, _getState, { ports: { externalFiles } }) => {
    try {
      const directoryUri = await externalFiles.pickDirectory();
      return directoryUri === null ? null : await findBackup(externalFiles, directoryUri);
    } catch {
      return { status: 'unreadable' };
    }
  };
}

export function loadArchives(): AppThunk<Promise<RestoreSource[]>> {
  return (_dispatch, _getState, { ports }) => findArchives(ports);
}

/** Restores `source` when `codeText` opens it. Resolves when the transfer has ended. */
export function restoreWithCode(
  source: RestoreSource,
  codeText: string,
): AppThunk<Promise<RecoveryCodeStatus>> {
  return async (dispatch, _getState, { ports }) => {
    const code = parseRecoveryCode(codeText);
    if (code === null) {
      return 'malformed';
    }
    const sourceKey = await recoverSourceKey(ports, source, code);
    if (sourceKey === null) {
      return 'wrong';
    }
    const { completedCount } = await dispatch(
      runTransfer('restore', (vault, control) => restoreItems(vault, source, sourceKey, control)),
    );
    // A repaired item may be cached as having no thumbnail.
    dispatch(getVaultSession()).thumbnailUris.clear();
    if (completedCount > 0) {
      dispatch(logEvent('privacy', { kind: 'vaultRestored', itemCount: completedCount }));
    }
    return 'accepted';
  };
}
