import type { BatterySettings } from './batterySettings';
import type { BatterySource } from './batterySource';

export interface BatteryPorts {
  batterySource: BatterySource;
  batterySettings: BatterySettings | null;
}
