import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { GuardStatus } from '../../ports/guardService';

/** What one feature needs from the foreground service, besides that it runs. */
export interface GuardDemand {
  needsWakeLock?: boolean;
  needsMicrophone?: boolean;
  needsCamera?: boolean;
}

interface GuardState {
  /** By feature name; null when the feature does not need the service. */
  demands: Record<string, GuardDemand | null>;
  /** Null on a platform without the service. */
  status: GuardStatus | null;
}

const initialState: GuardState = { demands: {}, status: null };

export const guardSlice = createSlice({
  name: 'guard',
  initialState,
  reducers: {
    guardDemandChanged(
      state,
      action: PayloadAction<{ feature: string; demand: GuardDemand | null }>,
    ) {
      state.demands[action.payload.feature] = action.payload.demand;
    },
    guardStatusChanged(state, action: PayloadAction<GuardStatus>) {
      state.status = action.payload;
    },
  },
  selectors: {
    selectGuardDemands: (state) => state.demands,
    selectGuardStatus: (state) => state.status,
  },
});

export const { guardDemandChanged, guardStatusChanged } = guardSlice.actions;
export const { selectGuardDemands, selectGuardStatus } = guardSlice.selectors;
