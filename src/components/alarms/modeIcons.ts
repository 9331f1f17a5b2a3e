import type { AlarmMode } from '../../services/alarms/alarmModes';
import type { IconName } from '../../theme/icons';

/** The filled icons. Each also has an `-outline` variant. */
export const MODE_ICONS = {
  clap: 'hand-left',
  motion: 'move',
  pocket: 'walk',
  charger: 'battery-charging',
  wrongAttempt: 'keypad',
  remote: 'chatbubble-ellipses',
} as const satisfies Record<AlarmMode, IconName>;
