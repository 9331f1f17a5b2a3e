import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { SECOND_MS } from '../../constants/time';
import type { GuardStatus } from '../../ports/guardService';

/** The service, and its microphone and camera access, take a moment to start. */
export const SERVICE_START_TIMEOUT_MS = 3 * SECOND_MS;

/** The areas that can need the foreground service. */
export type GuardClient =
  'alarms' | 'appLock' | 'hardware' | 'intruders' | 'links' | 'scan' | 'sms' | 'vault';

/** What one feature needs from the foreground service, besides that it runs. */
export interface GuardDemand {
  needsWakeLock?: boolean;
  needsMicrophone?: boolean;
  needsCamera?: boolean;
}

interface GuardState {
  /** Null while a feature does not need the service; absent on a platform without the feature. */
  demands: Partial<Record<GuardClient, GuardDemand | null>>;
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
      action: PayloadAction<{ feature: GuardClient; demand: GuardDemand | null }>,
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
