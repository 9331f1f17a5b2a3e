import type { EventDescribers } from './eventDescription';
import type { coreEventSchemas } from '../../store/events/coreEvents';
import { formatDuration } from '../../utils/formatDuration';
import { MODE_ICONS } from '../alarms/modeIcons';

export const coreEventDescribers: EventDescribers<typeof coreEventSchemas> = {
  alarmTriggered: ({ mode }, t) => ({
    icon: `${MODE_ICONS[mode]}-outline`,
    tone: mode === 'clap' ? 'neutral' : 'dangerous',
    title: t('events.alarmTriggered', { name: t(`alarms.modes.${mode}.name`) }),
    subtitle: t(`alarms.modes.${mode}.cause`),
  }),
  alarmStopped: ({ mode, durationMs }, t) => ({
    icon: `${MODE_ICONS[mode]}-outline`,
    tone: 'neutral',
    title: t('events.alarmStopped', { name: t(`alarms.modes.${mode}.name`) }),
    subtitle: t('events.alarmStoppedDetail', { duration: formatDuration(durationMs) }),
  }),
  credentialRecovered: (_detail, t) => ({
    icon: 'key-outline',
    tone: 'information',
    title: t('events.credentialRecovered'),
    subtitle: t('events.credentialRecoveredDetail'),
  }),
  notificationRefused: ({ title }, t) => ({
    icon: 'notifications-off-outline',
    tone: 'unknown',
    title: t('events.notificationRefused'),
    subtitle: title,
  }),
};
