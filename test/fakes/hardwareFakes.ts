import type { CoreFakes } from './coreFakes';
import { FakeHardwareUseSource } from './fakeHardwareUseSource';
import type { HardwarePorts } from '../../src/ports/hardwarePorts';

export const HARDWARE_PORTS_ABSENT_ON_IOS = {
  hardwareUseSource: null,
} satisfies Partial<HardwarePorts>;

export function createHardwareFakes(core: CoreFakes) {
  return { hardwareUseSource: new FakeHardwareUseSource(core) } satisfies HardwarePorts;
}
