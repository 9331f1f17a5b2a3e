import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `unreadable`: the slice runs on its defaults, and its stored value is not written to. */
export type SliceStatus = 'saved' | 'unreadable' | 'writeFailed';

const initialState: Partial<Record<string, SliceStatus>> = {};

export const persistenceSlice = createSlice({
  name: 'persistence',
  initialState,
  reducers: {
    sliceStatusChanged(state, action: PayloadAction<{ name: string; status: SliceStatus }>) {
      state[action.payload.name] = action.payload.status;
    },
  },
  selectors: {
    selectIsSliceUnreadable: (state, name: string) => state[name] === 'unreadable',
    selectHasSliceStatus: (state, status: SliceStatus) => Object.values(state).includes(status),
  },
});

/** The owner agreed to set unreadable values aside, so that their slices are saved again. */
export const storageRepairRequested = createAction('persistence/storageRepairRequested');

export const { sliceStatusChanged } = persistenceSlice.actions;
export const { selectHasSliceStatus, selectIsSliceUnreadable } = persistenceSlice.selectors;
