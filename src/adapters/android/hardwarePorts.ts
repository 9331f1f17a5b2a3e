import { createHardwareUseSource } from './hardwareUseSource';
import { createSpecialAccessHandler } from './permissionHandlers';
import { getSharedEventQueue } from './sharedEventQueue';
import { getHardwareBinding } from '../../../modules/lapwing/src/hardware';
import type { CorePorts } from '../../ports/corePorts';
import type { HardwarePorts } from '../../ports/hardwarePorts';

export function createAndroidHardwarePorts(core: CorePorts): HardwarePorts {
  const binding = getHardwareBinding();
  core.permissions.handlers.usageAccess = createSpecialAccessHandler({
    isGranted: () => binding.hasUsageAccess(),
    openSettings: () => binding.openUsageAccessSettings(),
  });
  return { hardwareUseSource: createHardwareUseSource(binding, getSharedEventQueue()) };
}
