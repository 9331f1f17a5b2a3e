import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { FEATURE_IDS, type FeatureId } from '../../services/protection/featureStatus';
import {
  heartbeatSchema,
  openInterruptionSchema,
  type Heartbeat,
  type OpenInterruption,
} from '../../services/protection/interruptions';

export const protectionDataSchema = z.object({
  /** The features of `ENABLING_PERMISSIONS` that the owner has turned on. */
  enabledFeatureIds: z.array(z.enum(FEATURE_IDS)),
  /** The features that have run since they were turned on. Only these can be interrupted. */
  startedFeatureIds: z.array(z.enum(FEATURE_IDS)),
  /** Null while no feature depends on the process. */
  heartbeat: heartbeatSchema.nullable(),
  openInterruptions: z.array(openInterruptionSchema),
});

type ProtectionData = z.infer<typeof protectionDataSchema>;

interface ProtectionState {
  data: ProtectionData;
  isBackgroundRestricted: boolean;
  /** True once a feature has been stopped for longer than a service needs to start. */
  isOutageConfirmed: boolean;
}

const initialState: ProtectionState = {
  data: { enabledFeatureIds: [], startedFeatureIds: [], heartbeat: null, openInterruptions: [] },
  isBackgroundRestricted: false,
  isOutageConfirmed: false,
};

export const protectionSlice = createSlice({
  name: 'protection',
  initialState,
  reducers: {
    protectionDataLoaded(state, action: PayloadAction<ProtectionData>) {
      state.data = action.payload;
    },
    featuresEnabled({ data }, action: PayloadAction<FeatureId[]>) {
      data.enabledFeatureIds = [...new Set([...data.enabledFeatureIds, ...action.payload])];
    },
    featureDisabled({ data }, action: PayloadAction<FeatureId>) {
      data.enabledFeatureIds = data.enabledFeatureIds.filter((id) => id !== action.payload);
    },
    startedFeaturesChanged({ data }, action: PayloadAction<FeatureId[]>) {
      data.startedFeatureIds = action.payload;
    },
    heartbeatRecorded({ data }, action: PayloadAction<Heartbeat | null>) {
      data.heartbeat = action.payload;
    },
    openInterruptionsChanged({ data }, action: PayloadAction<OpenInterruption[]>) {
      data.openInterruptions = action.payload;
    },
    backgroundRestrictionChecked(state, action: PayloadAction<boolean>) {
      state.isBackgroundRestricted = action.payload;
    },
    outageConfirmed(state) {
      state.isOutageConfirmed = true;
    },
    outageEnded(state) {
      state.isOutageConfirmed = false;
    },
  },
  selectors: {
    selectProtectionData: (state) => state.data,
    selectIsBackgroundRestricted: (state) => state.isBackgroundRestricted,
    selectIsOutageConfirmed: (state) => state.isOutageConfirmed,
  },
});

export const {
  backgroundRestrictionChecked,
  featureDisabled,
  featuresEnabled,
  heartbeatRecorded,
  openInterruptionsChanged,
  outageConfirmed,
  outageEnded,
  protectionDataLoaded,
  startedFeaturesChanged,
} = protectionSlice.actions;
export const { selectIsBackgroundRestricted, selectIsOutageConfirmed, selectProtectionData } =
  protectionSlice.selectors;
