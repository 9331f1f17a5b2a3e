import { sliceStatusChanged } from './persistenceSlice';
import { SECOND_MS } from '../../constants/time';
import { createTaskQueue } from '../../utils/taskQueue';
import type { ListenerContext, RootState } from '../types';

const RETRY_DELAY_MS = 30 * SECOND_MS;

interface SliceWriterOptions {
  /** The name under which the outcome of each write is reported. */
  name: string;
  writeDelayMs?: number;
  writeState: (state: RootState) => Promise<void>;
}

/** Returns a function that requests a write. Requests coalesce, and a failed write is retried. */
export function createSliceWriter(
  { dispatch, getState, ports }: ListenerContext,
  { name, writeDelayMs = 0, writeState }: SliceWriterOptions,
): () => void {
  const enqueueTask = createTaskQueue();
  let isWritePending = false;
  let cancelRetry: (() => void) | null = null;

  async function writeSlice(): Promise<void> {
    isWritePending = false;
    cancelRetry?.();
    try {
      await writeState(getState());
      dispatch(sliceStatusChanged({ name, status: 'saved' }));
    } catch {
      dispatch(sliceStatusChanged({ name, status: 'writeFailed' }));
      cancelRetry = ports.scheduler.scheduleTask(RETRY_DELAY_MS, requestWrite);
    }
  }

  function requestWrite(): void {
    if (isWritePending) {
      return;
    }
    isWritePending = true;
    if (writeDelayMs === 0) {
      void enqueueTask(writeSlice);
    } else {
      ports.scheduler.scheduleTask(writeDelayMs, () => void enqueueTask(writeSlice));
    }
  }

  return requestWrite;
}
