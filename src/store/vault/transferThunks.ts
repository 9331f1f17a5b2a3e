import isEqual from 'fast-deep-equal';

import { getUnlockedVault, refreshIndex } from './indexThunks';
import { getVaultSession, type TransferReport } from './vaultSession';
import { selectTransfer, transferEnded, type TransferKind, transferProgressed } from './vaultSlice';
import { deletePartialExports } from '../../services/vault/partialExports';
import {
  type BatchControl,
  type BatchResult,
  getFailureReason,
  ignoreFailure,
} from '../../services/vault/transfer';
import type { Vault } from '../../services/vault/vaultFiles';
import type { BackupRecord } from '../../services/vault/vaultItem';
import { waitUntilUnlocked } from '../session/sessionThunks';
import type { AppThunk } from '../types';

type TransferResult = Omit<TransferReport, 'kind'> & { backup?: BackupRecord };

const EMPTY_RESULT: BatchResult = { completedCount: 0, failures: [], isCancelled: false };

function describeError(error: unknown): TransferResult {
  const reason = getFailureReason(error);
  return reason === 'cancelled'
    ? { ...EMPTY_RESULT, isCancelled: true }
    : { ...EMPTY_RESULT, fatalReason: reason };
}

function createControl(kind: TransferKind, signal: AbortSignal): AppThunk<BatchControl> {
  return (dispatch, getState) => ({
    signal,
    onProgress: (itemIndex, itemCount, itemProgress) => {
      const percent = Math.floor((100 * (itemIndex + itemProgress)) / itemCount);
      const progress = { kind, itemNumber: itemIndex + 1, itemCount, percent };
      if (!isEqual(progress, selectTransfer(getState()))) {
        dispatch(transferProgressed(progress));
      }
    },
  });
}

/**
 * Runs `transferItems` once the app is unlocked and earlier transfers have ended, then publishes
 * its report. A later relock does not stop it.
 */
export function runTransfer(
  kind: TransferKind,
  transferItems: (vault: Vault, control: BatchControl) => Promise<TransferResult>,
): AppThunk<Promise<TransferReport>> {
  return async (dispatch) => {
    await dispatch(waitUntilUnlocked());
    const vault = dispatch(getUnlockedVault());
    const session = dispatch(getVaultSession());

    return session.enqueueTransfer(async () => {
      session.abortController = new AbortController();
      session.updateSnapshot({ report: null });
      dispatch(transferProgressed({ kind, itemNumber: 0, itemCount: 0, percent: 0 }));
      // A drive that was disconnected at start-up may be back.
      await ignoreFailure(deletePartialExports(vault.ports));

      const control = dispatch(createControl(kind, session.abortController.signal));
      const { backup, ...result } = await transferItems(vault, control).catch(describeError);
      await dispatch(refreshIndex(vault, backup));

      const report = { kind, ...result };
      session.abortController = null;
      session.updateSnapshot({ report });
      dispatch(transferEnded());
      return report;
    });
  };
}

export function cancelTransfer(): AppThunk {
  return (dispatch) => dispatch(getVaultSession()).abortController?.abort();
}

/** Has no effect when a later report has replaced `report`. */
export function dismissReport(report: TransferReport): AppThunk {
  return (dispatch) => {
    const session = dispatch(getVaultSession());
    if (session.getSnapshot().report === report) {
      session.updateSnapshot({ report: null });
    }
  };
}

/** Resolves to the owner's choice. A picker that fails is reported, and resolves to null. */
export function waitForPicker<Choice>(
  kind: TransferKind,
  picking: Promise<Choice>,
): AppThunk<Promise<Choice | null>> {
  return (dispatch) =>
    picking.catch(() => {
      const report: TransferReport = { kind, ...EMPTY_RESULT, fatalReason: 'unreadable' };
      dispatch(getVaultSession()).updateSnapshot({ report });
      return null;
    });
}
