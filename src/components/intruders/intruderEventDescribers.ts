import type { intruderEventSchemas } from '../../store/intruders/intruderEvents';
import type { EventDescribers } from '../events/eventDescription';

export const intruderEventDescribers: EventDescribers<typeof intruderEventSchemas> = {};
