import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { BatteryReading } from '../../ports/batterySource';
import type { MonotonicTime } from '../../ports/clock';
import {
  applyScreenEvent,
  batteryHistorySchema,
  EMPTY_HISTORY,
  isSampleDue,
  type BatteryHistory,
  type BatteryObservation,
} from '../../services/battery/batteryHistory';
import type { ScreenActivity } from '../../services/battery/batterySample';

export const batteryDataSchema = z.object({
  history: batteryHistorySchema,
  /** Entered by the owner: Android has no public API for it. */
  ratedCapacityMah: z.number().nullable(),
});

type BatteryData = z.infer<typeof batteryDataSchema>;

interface BatteryState {
  data: BatteryData;
  /** Null before the first read, and after a failed one. */
  reading: BatteryReading | null;
  hasReadFailed: boolean;
  screenActivity: ScreenActivity;
}

const initialState: BatteryState = {
  data: { history: EMPTY_HISTORY, ratedCapacityMah: null },
  reading: null,
  hasReadFailed: false,
  screenActivity: 'unobserved',
};

export const batterySlice = createSlice({
  name: 'battery',
  initialState,
  reducers: {
    batteryDataLoaded(state, action: PayloadAction<BatteryData>) {
      state.data = action.payload;
      state.screenActivity = 'unobserved';
    },
    batteryObserved(
      state,
      { payload }: PayloadAction<{ observation: BatteryObservation; history: BatteryHistory }>,
    ) {
      if (isSampleDue(state.data.history, payload.observation.monotonicTime)) {
        state.screenActivity = 'unchanged';
      }
      state.data.history = payload.history;
      state.reading = payload.observation.reading;
      state.hasReadFailed = false;
    },
    batteryReadFailed(state) {
      state.reading = null;
      state.hasReadFailed = true;
    },
    screenEventReceived(state, action: PayloadAction<MonotonicTime>) {
      const { history } = state.data;
      // Reading the draft would create a proxy for every sample.
      state.data.history = applyScreenEvent(original(history), action.payload);
      state.screenActivity = 'changed';
    },
    ratedCapacityChanged(state, action: PayloadAction<number | null>) {
      state.data.ratedCapacityMah = action.payload;
    },
  },
  selectors: {
    selectBatteryData: (state) => state.data,
    selectBatteryHistory: (state) => state.data.history,
    selectBatteryReading: (state) => state.reading,
    selectHasBatteryReadFailed: (state) => state.hasReadFailed,
    selectRatedCapacityMah: (state) => state.data.ratedCapacityMah,
    selectScreenActivity: (state) => state.screenActivity,
  },
});

export const {
  batteryDataLoaded,
  batteryObserved,
  batteryReadFailed,
  ratedCapacityChanged,
  screenEventReceived,
} = batterySlice.actions;

export const {
  selectBatteryData,
  selectBatteryHistory,
  selectBatteryReading,
  selectHasBatteryReadFailed,
  selectRatedCapacityMah,
  selectScreenActivity,
} = batterySlice.selectors;
