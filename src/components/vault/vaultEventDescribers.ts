import type { vaultEventSchemas } from '../../store/vault/vaultEvents';
import type { EventDescribers } from '../events/eventDescription';

export const vaultEventDescribers: EventDescribers<typeof vaultEventSchemas> = {};
