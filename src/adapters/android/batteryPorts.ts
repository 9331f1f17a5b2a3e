import { createAndroidBatterySource } from './batterySource';
import { getBatteryBinding } from '../../../modules/lapwing/src/battery';
import type { BatteryPorts } from '../../ports/batteryPorts';

export function createAndroidBatteryPorts(): BatteryPorts {
  const binding = getBatteryBinding();
  return {
    batterySource: createAndroidBatterySource(binding),
    batterySettings: { openUsageSummary: () => binding.openUsageSummary() },
  };
}
