import type { hardwareEventSchemas } from '../../store/hardware/hardwareEvents';
import type { EventDescribers } from '../events/eventDescription';

export const hardwareEventDescribers: EventDescribers<typeof hardwareEventSchemas> = {
  hardwareAppFlagged: ({ backgroundUseCount }, t) => ({
    icon: 'videocam-outline',
    tone: 'unknown',
    title: t('hardware.alert.event'),
    subtitle: t('hardware.backgroundUseCount', { count: backgroundUseCount }),
  }),
};
