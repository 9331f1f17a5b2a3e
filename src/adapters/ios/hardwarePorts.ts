import type { CorePorts } from '../../ports/corePorts';
import type { HardwarePorts } from '../../ports/hardwarePorts';

/** iOS reports no camera or microphone use of other apps. */
export function createIosHardwarePorts(_core: CorePorts): HardwarePorts {
  return { hardwareUseSource: null };
}
