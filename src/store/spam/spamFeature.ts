import { startFilterListeners } from './filterListeners';
import { startLogListeners } from './logListeners';
import {
  selectSpamLog,
  selectSpamSettings,
  spamLogLoaded,
  spamLogSchema,
  spamSettingsLoaded,
  spamSettingsSchema,
} from './spamSlice';
import { definePersistedSlice } from '../persistence/persistedSlice';
import type { StoreFeature } from '../types';

export const spamFeature: StoreFeature = {
  persistedSlices: [
    definePersistedSlice({
      name: 'spamSettings',
      version: 1,
      schema: spamSettingsSchema,
      selectData: selectSpamSettings,
      createLoadedAction: spamSettingsLoaded,
    }),
    definePersistedSlice({
      name: 'spamLog',
      version: 1,
      schema: spamLogSchema,
      selectData: selectSpamLog,
      createLoadedAction: spamLogLoaded,
    }),
  ],
  startListeners: (context) => {
    if (context.ports.notificationSource !== null) {
      startFilterListeners(context, context.ports.notificationSource);
      startLogListeners(context);
    }
  },
};
