import type { CorePorts } from '../../ports/corePorts';
import type { HardwarePorts } from '../../ports/hardwarePorts';

export const createIosHardwarePorts: (core: CorePorts) => HardwarePorts = () => ({
  hardwareUseSource: null,
});
