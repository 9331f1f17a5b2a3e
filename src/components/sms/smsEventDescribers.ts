import type { smsEventSchemas } from '../../store/sms/smsEvents';
import type { EventDescribers } from '../events/eventDescription';

export const smsEventDescribers: EventDescribers<typeof smsEventSchemas> = {};
