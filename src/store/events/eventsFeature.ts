import { loggedEventSchema } from './eventSchema';
import { eventsLoaded, selectEvents } from './eventsSlice';
import { definePersistedSlice } from '../persistence/persistedSlice';
import type { StoreFeature } from '../types';

export const eventsFeature: StoreFeature = {
  persistedSlices: [
    definePersistedSlice({
      name: 'events',
      version: 1,
      schema: loggedEventSchema.array(),
      selectData: selectEvents,
      createLoadedAction: eventsLoaded,
    }),
  ],
};
