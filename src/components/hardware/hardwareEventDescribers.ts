import type { hardwareEventSchemas } from '../../store/hardware/hardwareEvents';
import type { EventDescribers } from '../events/eventDescription';

export const hardwareEventDescribers: EventDescribers<typeof hardwareEventSchemas> = {};
