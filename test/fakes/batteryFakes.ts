import type { CoreFakes } from './coreFakes';
import { FakeBattery } from './fakeBattery';
import type { BatteryPorts } from '../../src/ports/batteryPorts';

export const BATTERY_PORTS_ABSENT_ON_IOS = {
  batterySettings: null,
} satisfies Partial<BatteryPorts>;

export function createBatteryFakes(core: CoreFakes) {
  const battery = new FakeBattery(core);
  return { batterySettings: battery, batterySource: battery } satisfies BatteryPorts;
}
