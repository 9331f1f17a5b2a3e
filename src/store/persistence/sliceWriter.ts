import type { PersistedSlice } from './persistedSlice';
import { sliceStatusChanged } from './persistenceSlice';
import { SECOND_MS } from '../../constants/time';
import { createTaskQueue } from '../../utils/taskQueue';
import type { ListenerContext } from '../types';

const RETRY_DELAY_MS = 30 * SECOND_MS;

/** Returns a function that requests a write. Requests coalesce, and a failed write is retried. */
export function createSliceWriter(
  { dispatch, getState, ports }: ListenerContext,
  slice: PersistedSlice,
): () => void {
  const enqueueTask = createTaskQueue();
  let isWritePending = false;
  let cancelRetry: (() => void) | null = null;

  async function writeSlice(): Promise<void> {
    isWritePending = false;
    cancelRetry?.();
    try {
      await ports.keyValueStorage.setItem(slice.storageKey, slice.serializeState(getState()));
      dispatch(sliceStatusChanged({ name: slice.name, status: 'saved' }));
    } catch {
      dispatch(sliceStatusChanged({ name: slice.name, status: 'writeFailed' }));
      cancelRetry = ports.scheduler.scheduleTask(RETRY_DELAY_MS, requestWrite);
    }
  }

  function requestWrite(): void {
    if (isWritePending) {
      return;
    }
    isWritePending = true;
    if (slice.writeDelayMs === 0) {
      void enqueueTask(writeSlice);
    } else {
      ports.scheduler.scheduleTask(slice.writeDelayMs, () => void enqueueTask(writeSlice));
    }
  }

  return requestWrite;
}
