import type * as Battery from 'expo-battery';
import { z } from 'zod';

import { MINUTE_MS } from '../../constants/time';
import type { BatterySource } from '../../ports/batterySource';
import type { CorePorts } from '../../ports/corePorts';
import { scheduleRepeatingTask } from '../../utils/scheduleRepeatingTask';

const SAMPLE_INTERVAL_MS = 15 * MINUTE_MS;

/** An unknown level is reported as -1. */
const levelSchema = z.number().min(0).max(1);

export function createIosBatterySource(
  battery: Pick<typeof Battery, 'getBatteryLevelAsync'>,
  { scheduler, sensorSource }: Pick<CorePorts, 'scheduler' | 'sensorSource'>,
): BatterySource {
  return {
    readBattery: async () => ({
      levelPercent: Math.round(100 * levelSchema.parse(await battery.getBatteryLevelAsync())),
      isCharging: await sensorSource.isPluggedIn(),
      temperatureCelsius: null,
      chargeCounter: null,
    }),
    onSampleDue: (handler) =>
      scheduleRepeatingTask(scheduler, SAMPLE_INTERVAL_MS, () => void handler()),
  };
}
