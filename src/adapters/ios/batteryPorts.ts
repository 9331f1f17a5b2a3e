import * as Battery from 'expo-battery';

import { createIosBatterySource } from './batterySource';
import type { BatteryPorts } from '../../ports/batteryPorts';
import type { CorePorts } from '../../ports/corePorts';

export function createIosBatteryPorts(core: CorePorts): BatteryPorts {
  return { batterySource: createIosBatterySource(Battery, core), batterySettings: null };
}
