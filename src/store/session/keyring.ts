import { createTaskQueue, type TaskQueue } from '../../utils/taskQueue';

/** Holds `masterKey` while the app is unlocked, outside the Redux state and its actions. */
export interface Keyring {
  /** Throws while the app is locked. A running task keeps its own reference across a relock. */
  getMasterKey: () => Uint8Array;
  setMasterKey: (masterKey: Uint8Array | null) => void;
  /** Serializes work on the key slots, so that no attempt or write overlaps another. */
  enqueueSlotTask: TaskQueue;
}

export function createKeyring(): Keyring {
  let currentKey: Uint8Array | null = null;
  return {
    getMasterKey: () => {
      if (currentKey === null) {
        throw new Error('masterKey is unavailable while the app is locked');
      }
      return currentKey;
    },
    setMasterKey: (masterKey) => {
      currentKey = masterKey;
    },
    enqueueSlotTask: createTaskQueue(),
  };
}
