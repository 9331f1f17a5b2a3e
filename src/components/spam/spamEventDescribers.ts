import type { spamEventSchemas } from '../../store/spam/spamEvents';
import type { EventDescribers } from '../events/eventDescription';

export const spamEventDescribers: EventDescribers<typeof spamEventSchemas> = {};
