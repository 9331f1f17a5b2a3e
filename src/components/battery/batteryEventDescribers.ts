import type { batteryEventSchemas } from '../../store/battery/batteryEvents';
import type { EventDescribers } from '../events/eventDescription';

export const batteryEventDescribers: EventDescribers<typeof batteryEventSchemas> = {};
