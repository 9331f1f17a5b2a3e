import type { scanEventSchemas } from '../../store/scan/scanEvents';
import type { EventDescribers } from '../events/eventDescription';

export const scanEventDescribers: EventDescribers<typeof scanEventSchemas> = {};
