import { z } from 'zod';

import type { NativeEventQueue } from './eventQueue';
import type { BatteryBinding } from '../../../modules/lapwing/src/battery';
import type { BatterySource } from '../../ports/batterySource';
import { runLoggingFailure } from '../common/logFailure';

const nativeReadingSchema = z.object({
  level: z.number().nonnegative(),
  scale: z.number().positive(),
  /** 0 on battery. */
  plugType: z.number(),
  /** In tenths of a degree Celsius. */
  temperature: z.number().nullable(),
  /** 0 or `Integer.MIN_VALUE` on a phone without a counter. */
  chargeCounter: z.number(),
});

export function createAndroidBatterySource(
  binding: BatteryBinding,
  eventQueue: NativeEventQueue,
): BatterySource {
  return {
    readBattery: async () => {
      const reading = nativeReadingSchema.parse(await binding.readBattery());
      return {
        levelPercent: Math.min(100, Math.round((100 * reading.level) / reading.scale)),
        isCharging: reading.plugType !== 0,
        temperatureCelsius: reading.temperature === null ? null : reading.temperature / 10,
        chargeCounter: reading.chargeCounter > 0 ? reading.chargeCounter : null,
      };
    },
    onSampleDue: (handler) => {
      runLoggingFailure('startSampling', () => binding.startSampling());
      return eventQueue.subscribeToQueuedEvent('batterySampleDue', z.unknown(), () => handler());
    },
  };
}
