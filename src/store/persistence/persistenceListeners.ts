import isEqual from 'fast-deep-equal';

import type { PersistedSlice } from './persistedSlice';
import {
  selectIsSliceUnreadable,
  sliceStatusChanged,
  storageRepairRequested,
} from './persistenceSlice';
import { createSliceWriter } from './sliceWriter';
import { waitForStartupStep } from '../app/startupTimeout';
import type { ListenerContext } from '../types';

type LoadResult =
  { status: 'loaded' } | { status: 'readFailed' } | { status: 'malformed'; text: string };

async function loadSlice(
  { dispatch, ports }: ListenerContext,
  slice: PersistedSlice,
): Promise<LoadResult> {
  let text: string | null;
  try {
    text = await ports.keyValueStorage.getItem(slice.storageKey);
  } catch {
    return { status: 'readFailed' };
  }
  if (text !== null) {
    const loadedAction = slice.parseStoredText(text);
    if (loadedAction === null) {
      return { status: 'malformed', text };
    }
    dispatch(loadedAction);
  }
  return { status: 'loaded' };
}

/** Loads `slice` again, or copies its malformed value aside. Resolves to whether it may be written. */
async function repairSlice(context: ListenerContext, slice: PersistedSlice): Promise<boolean> {
  const result = await loadSlice(context, slice);
  if (result.status !== 'malformed') {
    return result.status === 'loaded';
  }
  try {
    await context.ports.keyValueStorage.setItem(`${slice.storageKey}.unreadable`, result.text);
    return true;
  } catch {
    return false;
  }
}

async function startSlicePersistence(
  context: ListenerContext,
  slice: PersistedSlice,
): Promise<void> {
  const { dispatch, getState, ports, startListening } = context;
  const { name, selectData, serializeState, storageKey, writeDelayMs } = slice;
  const requestWrite = createSliceWriter(context, {
    name,
    writeDelayMs,
    writeState: (state) => ports.keyValueStorage.setItem(storageKey, serializeState(state)),
  });

  const { status } = await loadSlice(context, slice);
  dispatch(sliceStatusChanged({ name, status: status === 'loaded' ? 'saved' : 'unreadable' }));

  startListening({
    predicate: (_action, state, previousState) =>
      !selectIsSliceUnreadable(state, name) &&
      !isEqual(selectData(state), selectData(previousState)),
    effect: requestWrite,
  });
  startListening({
    actionCreator: storageRepairRequested,
    effect: async () => {
      if (selectIsSliceUnreadable(getState(), name) && (await repairSlice(context, slice))) {
        dispatch(sliceStatusChanged({ name, status: 'saved' }));
        requestWrite();
      }
    },
  });
}

/** Loads every slice, then saves its changes. A slice that failed to load is never overwritten. */
export async function startPersistence(
  context: ListenerContext,
  slices: PersistedSlice[],
): Promise<void> {
  const pendingSlices = new Set(slices);
  const loads = slices.map(async (slice) => {
    await startSlicePersistence(context, slice);
    pendingSlices.delete(slice);
  });
  await waitForStartupStep(context.ports.scheduler, Promise.all(loads));
  // A read that completes later still loads its slice, and replaces this status.
  for (const { name } of pendingSlices) {
    context.dispatch(sliceStatusChanged({ name, status: 'unreadable' }));
  }
}
