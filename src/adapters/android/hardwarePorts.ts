import type { CorePorts } from '../../ports/corePorts';
import type { HardwarePorts } from '../../ports/hardwarePorts';

export const createAndroidHardwarePorts: (core: CorePorts) => HardwarePorts = () => ({
  hardwareUseSource: null,
});
