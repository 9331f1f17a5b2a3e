import { COMMAND_ICONS } from './commandIcons';
import type { smsEventSchemas } from '../../store/sms/smsEvents';
import type { EventDescribers } from '../events/eventDescription';

export const smsEventDescribers: EventDescribers<typeof smsEventSchemas> = {
  smsCommandExecuted: ({ command, contactLabel }, t) => ({
    icon: COMMAND_ICONS[command],
    tone: 'information',
    title: t(`sms.events.executed.${command}`),
    subtitle: t('sms.events.sentBy', { name: contactLabel }),
  }),
  smsCommandUnavailable: ({ command, contactLabel }, t) => ({
    icon: COMMAND_ICONS[command],
    tone: 'unknown',
    title: t('sms.events.unavailable', { command }),
    subtitle: t(command === 'LOCK' ? 'sms.events.lockUnavailable' : 'sms.events.stopUnavailable', {
      name: contactLabel,
    }),
  }),
  smsCommandUnverified: ({ command, contactLabel }, t) => ({
    icon: COMMAND_ICONS[command],
    tone: 'dangerous',
    title: t('sms.events.unavailable', { command }),
    subtitle: t('sms.events.unverified', { name: contactLabel }),
  }),
  smsPassphraseRejected: ({ command, contactLabel }, t) => ({
    icon: 'key-outline',
    tone: 'unknown',
    title: t('sms.events.rejected'),
    subtitle: t('sms.events.rejectedDetail', { command, name: contactLabel }),
  }),
  smsSenderLockedOut: ({ contactLabel }, t) => ({
    icon: 'time-outline',
    tone: 'dangerous',
    title: t('sms.events.lockedOut'),
    subtitle: t('sms.events.lockedOutDetail', { name: contactLabel }),
  }),
  smsReplyFailed: ({ contactLabel, reply }, t) => ({
    icon: 'chatbubble-outline',
    tone: 'unknown',
    title: t('sms.events.replyFailed'),
    subtitle: t('sms.events.replyFailedDetail', { name: contactLabel, reply }),
  }),
};
