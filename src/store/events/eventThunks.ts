import type { EventDetail, EventType } from './eventSchema';
import { eventLogged } from './eventsSlice';
import type { AppThunk } from '../types';

/** With the caps per type, this keeps the stored log below 512 KB. */
const MAX_DETAIL_TEXT_LENGTH = 64;

function truncateText(value: unknown): unknown {
  if (typeof value !== 'string' || value.length <= MAX_DETAIL_TEXT_LENGTH) {
    return value;
  }
  const prefix = value.slice(0, MAX_DETAIL_TEXT_LENGTH - 1);
  // The cut may have split a surrogate pair.
  return `${prefix.replace(/[\ud800-\udbff]$/, '')}…`;
}

export function logEvent(type: EventType, detail: EventDetail, referenceId?: string): AppThunk {
  return (dispatch, _getState, { ports }) => {
    const entries = Object.entries(detail).map(([key, value]) => [key, truncateText(value)]);
    dispatch(
      eventLogged({
        id: ports.cryptography.createUuid(),
        type,
        detail: Object.fromEntries(entries) as EventDetail,
        createdAtMs: ports.clock.getWallTimeMs(),
        referenceId,
      }),
    );
  };
}
