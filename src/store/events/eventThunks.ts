import type { EventDetail, EventType } from './eventSchema';
import { eventLogged } from './eventsSlice';
import { truncateText } from '../../utils/truncateText';
import type { AppThunk } from '../types';

/** With the caps per type, this keeps the stored log below 512 KB. */
const MAX_DETAIL_TEXT_LENGTH = 64;

function limitValue(value: unknown): unknown {
  return typeof value === 'string' ? truncateText(value, MAX_DETAIL_TEXT_LENGTH) : value;
}

export function logEvent(type: EventType, detail: EventDetail, referenceId?: string): AppThunk {
  return (dispatch, _getState, { ports }) => {
    const entries = Object.entries(detail).map(([key, value]) => [key, limitValue(value)]);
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
