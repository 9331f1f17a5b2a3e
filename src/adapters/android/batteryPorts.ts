import type { BatteryPorts } from '../../ports/batteryPorts';
import type { CorePorts } from '../../ports/corePorts';

export const createAndroidBatteryPorts: (core: CorePorts) => BatteryPorts = () => ({});
