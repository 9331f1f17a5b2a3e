import { selectSettings, settingsLoaded, settingsSchema } from './settingsSlice';
import { definePersistedSlice } from '../persistence/persistedSlice';
import type { StoreFeature } from '../types';

export const settingsFeature: StoreFeature = {
  persistedSlices: [
    definePersistedSlice({
      name: 'settings',
      version: 1,
      schema: settingsSchema,
      selectData: selectSettings,
      createLoadedAction: settingsLoaded,
    }),
  ],
};
