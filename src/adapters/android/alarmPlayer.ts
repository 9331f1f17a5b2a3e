import { z } from 'zod';

import type { AlarmBinding } from '../../../modules/lapwing/src/alarm';
import type { AlarmPlayer } from '../../ports/alarmPlayer';
import { runLoggingFailure } from '../common/logFailure';
import { createPeakLevelMeter } from '../common/peakLevel';

const causesSchema = z.array(z.string()).catch([]);
/** An unreadable state counts as muted, so that the owner is warned. */
const isMutedSchema = z.boolean().catch(true);

export function createAndroidAlarmPlayer(binding: AlarmBinding): AlarmPlayer {
  return {
    startAlarm: (output) => runLoggingFailure('startAlarm', () => binding.startAlarm(output)),
    stopAlarm: () => runLoggingFailure('stopAlarm', () => binding.stopAlarm()),
    getSoundingCauses: () => causesSchema.parse(binding.getSoundingCauses()),
    measurePeakLevel: createPeakLevelMeter(binding),
    isAlarmStreamMuted: () => isMutedSchema.parse(binding.isAlarmStreamMuted()),
  };
}
