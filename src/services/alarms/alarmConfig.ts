import { z } from 'zod';

import type { AlarmMode } from './alarmModes';
import { SENSITIVITIES } from './sensitivity';
import { ALARM_SOUND_IDS } from '../../ports/soundPlayer';

export const MIN_VOLUME_PERCENT = 50;
export const MAX_VOLUME_PERCENT = 100;
export const MIN_DURATION_SEC = 10;
export const MAX_DURATION_SEC = 300;
/** The `durationSec` of an alarm that sounds until it is stopped. */
export const UNLIMITED_DURATION_SEC = 0;
export const POCKET_DELAYS_SEC = [0, 5, 10] as const;

export const alarmConfigSchema = z.object({
  soundId: z.enum(ALARM_SOUND_IDS),
  /** Replaces `soundId` while its file, at `path` in private storage, can be played. */
  customSound: z.object({ path: z.string(), name: z.string() }).nullable(),
  volumePercent: z.int().min(MIN_VOLUME_PERCENT).max(MAX_VOLUME_PERCENT),
  shouldVibrate: z.boolean(),
  shouldFlash: z.boolean(),
  durationSec: z
    .literal(UNLIMITED_DURATION_SEC)
    .or(z.int().min(MIN_DURATION_SEC).max(MAX_DURATION_SEC)),
  sensitivity: z.enum(SENSITIVITIES),
  /** Time to unlock the phone before it rings. Only the pocket mode uses it. */
  delaySec: z.int().nonnegative(),
});

export type AlarmConfig = z.infer<typeof alarmConfigSchema>;

export type CustomSound = NonNullable<AlarmConfig['customSound']>;

const DEFAULT_CONFIG: AlarmConfig = {
  soundId: 'siren',
  customSound: null,
  volumePercent: MAX_VOLUME_PERCENT,
  shouldVibrate: true,
  shouldFlash: false,
  durationSec: UNLIMITED_DURATION_SEC,
  sensitivity: 'med',
  delaySec: 0,
};

export const DEFAULT_ALARM_CONFIGS: Record<AlarmMode, AlarmConfig> = {
  clap: { ...DEFAULT_CONFIG, soundId: 'lapwing', durationSec: 30 },
  motion: DEFAULT_CONFIG,
  pocket: DEFAULT_CONFIG,
  charger: DEFAULT_CONFIG,
  wrongAttempt: DEFAULT_CONFIG,
  remote: DEFAULT_CONFIG,
};
