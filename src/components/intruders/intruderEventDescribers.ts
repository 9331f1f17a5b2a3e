import type { intruderEventSchemas } from '../../store/intruders/intruderEvents';
import type { EventDescribers } from '../events/eventDescription';

export const intruderEventDescribers: EventDescribers<typeof intruderEventSchemas> = {
  intruderPhotographed: ({ trigger }, t) => ({
    icon: 'camera-outline',
    tone: 'dangerous',
    title: t('intruders.events.photographed'),
    subtitle: t(`intruders.events.attempts.${trigger}`),
  }),
  intruderPhotoMissed: ({ trigger, reason }, t) => ({
    icon: 'keypad-outline',
    tone: 'unknown',
    title: t(`intruders.events.attempts.${trigger}`),
    subtitle: t(`intruders.events.missedReasons.${reason}`),
  }),
};
