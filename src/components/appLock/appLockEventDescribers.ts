import type { appLockEventSchemas } from '../../store/appLock/appLockEvents';
import type { EventDescribers } from '../events/eventDescription';

export const appLockEventDescribers: EventDescribers<typeof appLockEventSchemas> = {};
