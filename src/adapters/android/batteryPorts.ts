import { createAndroidBatterySource } from './batterySource';
import { getBatteryBinding } from '../../../modules/lapwing/src/battery';
import type { BatteryPorts } from '../../ports/batteryPorts';
import type { CorePorts } from '../../ports/corePorts';

export function createAndroidBatteryPorts(_core: CorePorts): BatteryPorts {
  const binding = getBatteryBinding();
  return {
    batterySource: createAndroidBatterySource(binding),
    batterySettings: { openUsageSummary: () => binding.openUsageSummary() },
  };
}
