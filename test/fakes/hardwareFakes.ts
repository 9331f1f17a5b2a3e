import type { CoreFakes } from './coreFakes';
import type { HardwarePorts } from '../../src/ports/hardwarePorts';

export const HARDWARE_PORTS_ABSENT_ON_IOS = {
  hardwareUseSource: null,
} satisfies Partial<HardwarePorts>;

export function createHardwareFakes(_core: CoreFakes) {
  return { hardwareUseSource: null } satisfies HardwarePorts;
}
