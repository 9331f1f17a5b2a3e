import type { linkEventSchemas } from '../../store/links/linkEvents';
import type { EventDescribers } from '../events/eventDescription';

export const linkEventDescribers: EventDescribers<typeof linkEventSchemas> = {};
