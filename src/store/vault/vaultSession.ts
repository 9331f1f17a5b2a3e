import type { TransferKind } from './vaultSlice';
import type { Subscribe } from '../../ports/subscription';
import type { Original } from '../../services/vault/originals';
import type { BatchResult, FailureReason } from '../../services/vault/transfer';
import type { VaultIndex } from '../../services/vault/vaultItem';
import { createEmitter } from '../../utils/emitter';
import { createTaskQueue, type TaskQueue } from '../../utils/taskQueue';
import type { Keyring } from '../session/keyring';
import type { AppThunk } from '../types';

export interface TransferReport extends BatchResult {
  kind: TransferKind;
  /** Set when the transfer failed as a whole. */
  fatalReason?: FailureReason;
  /** After an import: what the owner may now delete. */
  originals?: Original[];
  /** After the deletion of originals: how many remain, apart from those in `failures`. */
  remainingCount?: number;
}

export interface VaultSnapshot {
  /** Null until the vault is opened, and again after each relock. */
  index: VaultIndex | null;
  hasOpenFailed: boolean;
  /** The result of the last transfer, until the owner dismisses it. It outlasts a relock. */
  report: TransferReport | null;
}

/** Holds what is decrypted, outside the Redux state and its actions. */
export interface VaultSession {
  getSnapshot: () => VaultSnapshot;
  updateSnapshot: (changes: Partial<VaultSnapshot>) => void;
  subscribe: Subscribe<void>;
  /** Data URIs by item id, oldest first. */
  thumbnailUris: Map<string, Promise<string | null>>;
  /** Serializes everything that adds or removes items. */
  enqueueTransfer: TaskQueue;
  /** A separate queue, so that the vault opens during a long transfer. */
  enqueueIndexTask: TaskQueue;
  /** Belongs to the running transfer. */
  abortController: AbortController | null;
}

function createVaultSession(): VaultSession {
  const changes = createEmitter<void>();
  let snapshot: VaultSnapshot = { index: null, hasOpenFailed: false, report: null };
  return {
    getSnapshot: () => snapshot,
    updateSnapshot: (snapshotChanges) => {
      snapshot = { ...snapshot, ...snapshotChanges };
      changes.emit();
    },
    subscribe: changes.subscribe,
    thumbnailUris: new Map(),
    enqueueTransfer: createTaskQueue(),
    enqueueIndexTask: createTaskQueue(),
    abortController: null,
  };
}

/** Each store has one keyring, so each store has one session. */
const sessionsByKeyring = new WeakMap<Keyring, VaultSession>();

export function getVaultSession(): AppThunk<VaultSession> {
  return (_dispatch, _getState, { keyring }) => {
    const session = sessionsByKeyring.get(keyring) ?? createVaultSession();
    sessionsByKeyring.set(keyring, session);
    return session;
  };
}
