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

function applyCaps(events: LoggedEvent[]): LoggedEvent[] {
  const countsByType: Partial<Record<EventType, number>> = {};
  return events.filter(({ type }) => {
    countsByType[type] = (countsByType[type] ?? 0) + 1;
    return countsByType[type] <= getEventCap(type);
  });
}

/** Newest first. */
const initialState: LoggedEvent[] = [];

export const eventsSlice = createSlice({
  name: 'events',
  initialState,
  reducers: {
    /** A slow or repaired read completes after this process has logged events of its own. */
    eventsLoaded(state, { payload: storedEvents }: PayloadAction<LoggedEvent[]>) {
      const storedIds = new Set(storedEvents.map(({ id }) => id));
      const newEvents = original(state).filter(({ id }) => !storedIds.has(id));
      return applyCaps([...newEvents, ...storedEvents]);
    },
    // Reading the draft would create a proxy for every event.
    eventLogged: (state, { payload: event }: PayloadAction<LoggedEvent>) =>
      applyCaps([event, ...original(state)]),
  },
  selectors: {
    selectEvents: (state) => state,
  },
});

export const { eventLogged, eventsLoaded } = eventsSlice.actions;
export const { selectEvents } = eventsSlice.selectors;
