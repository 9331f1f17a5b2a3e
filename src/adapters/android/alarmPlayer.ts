import { z } from 'zod';

import type { AlarmBinding } from '../../../modules/lapwing/src/alarm';
import type { AlarmPlayer } from '../../ports/alarmPlayer';
import { logFailure, runLoggingFailure } from '../common/logFailure';

const causesSchema = z.array(z.string()).catch([]);
/** An unreadable state counts as muted, so that the owner is warned. */
const isMutedSchema = z.boolean().catch(true);

export function createAndroidAlarmPlayer(binding: AlarmBinding): AlarmPlayer {
  return {
    startAlarm: (output) => runLoggingFailure('startAlarm', () => binding.startAlarm(output)),
    stopAlarm: () => runLoggingFailure('stopAlarm', () => binding.stopAlarm()),
    getSoundingCauses: () => causesSchema.parse(binding.getSoundingCauses()),
    measurePeakLevel: async (uri, durationMs) => {
      try {
        return z.number().parse(await binding.measurePeakLevel(uri, durationMs));
      } catch (error) {
        logFailure('measurePeakLevel', error);
        return null;
      }
    },
    isAlarmStreamMuted: () => isMutedSchema.parse(binding.isAlarmStreamMuted()),
  };
}
