import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { EventType, LoggedEvent } from './eventSchema';

const DEFAULT_EVENT_CAP = 50;

/** Each type has its own cap, so that a flood of one type never evicts another. */
const EVENT_CAPS: Partial<Record<EventType, number>> = {
  alarm: 150,
  intruder: 100,
  remoteCmd: 100,
};

export function getEventCap(type: EventType): number {
  return EVENT_CAPS[type] ?? DEFAULT_EVENT_CAP;
}

/** Newest first. */
const initialState: LoggedEvent[] = [];

export const eventsSlice = createSlice({
  name: 'events',
  initialState,
  reducers: {
    eventsLoaded: (_state, action: PayloadAction<LoggedEvent[]>) => action.payload,
    eventLogged(state, { payload: event }: PayloadAction<LoggedEvent>) {
      // Reading the draft would create a proxy for every event.
      const events = [event, ...(original(state) ?? state)];
      const evictedEvent = events.filter(({ type }) => type === event.type)[
        getEventCap(event.type)
      ];
      return events.filter((candidate) => candidate !== evictedEvent);
    },
  },
  selectors: {
    selectEvents: (state) => state,
  },
});

export const { eventLogged, eventsLoaded } = eventsSlice.actions;
export const { selectEvents } = eventsSlice.selectors;
