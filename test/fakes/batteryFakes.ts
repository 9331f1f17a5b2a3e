import type { CoreFakes } from './coreFakes';
import type { BatteryPorts } from '../../src/ports/batteryPorts';

export const BATTERY_PORTS_ABSENT_ON_IOS = {} satisfies Partial<BatteryPorts>;

export function createBatteryFakes(_core: CoreFakes) {
  return {} satisfies BatteryPorts;
}
