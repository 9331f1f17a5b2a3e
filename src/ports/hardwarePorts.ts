import type { HardwareUseSource } from './hardwareUseSource';

export interface HardwarePorts {
  hardwareUseSource: HardwareUseSource | null;
}
