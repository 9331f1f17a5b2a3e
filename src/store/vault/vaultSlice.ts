import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { masterKeyCreated, recoveryCodeReplaced } from '../session/sessionSlice';

/** The counts are a cache for the Privacy tab. Opening the vault recomputes them. */
export const vaultSummarySchema = z.object({
  itemCount: z.number(),
  withoutBackupCount: z.number(),
  /** The owner chose "Restore from a backup" at the start of onboarding. */
  isRestoreRequested: z.boolean(),
});

export type VaultSummary = z.infer<typeof vaultSummarySchema>;

export type TransferKind =
  'import' | 'deleteOriginals' | 'unhide' | 'delete' | 'backup' | 'restore';

export interface TransferProgress {
  kind: TransferKind;
  /** Starts at 1. Both numbers are 0 until the first item begins. */
  itemNumber: number;
  itemCount: number;
  percent: number;
}

/** Item names never enter this state: `VaultSession` holds them. */
interface VaultState {
  summary: VaultSummary;
  transfer: TransferProgress | null;
}

const initialState: VaultState = {
  summary: { itemCount: 0, withoutBackupCount: 0, isRestoreRequested: false },
  transfer: null,
};

export const vaultSlice = createSlice({
  name: 'vault',
  initialState,
  reducers: {
    vaultSummaryChanged(state, action: PayloadAction<Partial<VaultSummary>>) {
      Object.assign(state.summary, action.payload);
    },
    transferProgressed(state, action: PayloadAction<TransferProgress>) {
      state.transfer = action.payload;
    },
    transferEnded(state) {
      state.transfer = null;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(masterKeyCreated, ({ summary }) => {
      summary.itemCount = 0;
      summary.withoutBackupCount = 0;
    });
    builder.addCase(recoveryCodeReplaced, ({ summary }) => {
      summary.withoutBackupCount = summary.itemCount;
    });
  },
  selectors: {
    selectVaultSummary: (state) => state.summary,
    selectVaultItemCount: (state) => state.summary.itemCount,
    selectTransfer: (state) => state.transfer,
    selectIsTransferring: (state) => state.transfer !== null,
  },
});

export const { transferEnded, transferProgressed, vaultSummaryChanged } = vaultSlice.actions;
export const { selectIsTransferring, selectTransfer, selectVaultItemCount, selectVaultSummary } =
  vaultSlice.selectors;
