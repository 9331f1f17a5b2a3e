import type { SmsCommand } from '../../services/sms/smsCommand';
import type { IconName } from '../../theme/icons';

export const COMMAND_ICONS: Record<SmsCommand, IconName> = {
  ALARM: 'volume-high-outline',
  LOCK: 'lock-closed-outline',
  STOP: 'stop-circle-outline',
};
