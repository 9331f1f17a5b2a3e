import { CHANNEL_ICONS } from './spamAppearance';
import type { spamEventSchemas } from '../../store/spam/spamEvents';
import type { EventDescribers } from '../events/eventDescription';

export const spamEventDescribers: EventDescribers<typeof spamEventSchemas> = {
  spamBlocked: ({ channel, cause }, t) => ({
    icon: CHANNEL_ICONS[channel],
    tone: 'neutral',
    title: t(`spam.event.${channel}`),
    subtitle: t(`spam.causes.${cause}`),
  }),
};
