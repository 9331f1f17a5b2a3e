import { z } from 'zod';

import type { BatteryBinding } from '../../../modules/lapwing/src/battery';
import type { BatterySource } from '../../ports/batterySource';
import { logFailure, runLoggingFailure } from '../common/logFailure';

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

export function createAndroidBatterySource(binding: BatteryBinding): BatterySource {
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
      function takeSample(): void {
        handler()
          .finally(() => binding.finishSample())
          .catch((error: unknown) => logFailure('takeSample', error));
      }

      const subscription = binding.addListener('onSampleDue', takeSample);
      runLoggingFailure('startSampling', () => binding.startSampling());
      if (binding.isSampleDue() === true) {
        takeSample();
      }
      return () => subscription.remove();
    },
  };
}
