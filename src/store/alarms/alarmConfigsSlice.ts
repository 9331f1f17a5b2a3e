import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_ALARM_CONFIGS, type AlarmConfig } from '../../services/alarms/alarmConfig';
import type { AlarmMode } from '../../services/alarms/alarmModes';

export const alarmConfigsSlice = createSlice({
  name: 'alarmConfigs',
  initialState: DEFAULT_ALARM_CONFIGS,
  reducers: {
    alarmConfigsLoaded: (_state, action: PayloadAction<Record<AlarmMode, AlarmConfig>>) =>
      action.payload,
    alarmConfigChanged(
      state,
      action: PayloadAction<{ mode: AlarmMode; changes: Partial<AlarmConfig> }>,
    ) {
      Object.assign(state[action.payload.mode], action.payload.changes);
    },
  },
  selectors: {
    selectAlarmConfigs: (state) => state,
    selectAlarmConfig: (state, mode: AlarmMode) => state[mode],
  },
});

export const { alarmConfigChanged, alarmConfigsLoaded } = alarmConfigsSlice.actions;
export const { selectAlarmConfig, selectAlarmConfigs } = alarmConfigsSlice.selectors;
