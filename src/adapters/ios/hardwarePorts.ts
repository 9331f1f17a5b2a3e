import type { HardwarePorts } from '../../ports/hardwarePorts';

/** iOS reports no camera or microphone use of other apps. */
export function createIosHardwarePorts(): HardwarePorts {
  return { hardwareUseSource: null };
}
