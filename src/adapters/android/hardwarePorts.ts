import { createHardwareUseSource } from './hardwareUseSource';
import { createSpecialAccessHandler } from './permissionHandlers';
import { getSharedEventQueue } from './sharedEventQueue';
import { getHardwareBinding } from '../../../modules/lapwing/src/hardware';
import type { CorePorts } from '../../ports/corePorts';
import type { HardwarePorts } from '../../ports/hardwarePorts';
import { observeSubscribers } from '../../utils/observeSubscribers';

export function createAndroidHardwarePorts(core: CorePorts): HardwarePorts {
  const binding = getHardwareBinding();
  core.permissions.handlers.usageAccess = createSpecialAccessHandler({
    isGranted: () => binding.hasUsageAccess(),
    openSettings: () => binding.openUsageAccessSettings(),
  });

  // Every recording of Lapwing's is a subscription to `onAudioChunk`.
  const microphone = observeSubscribers(core.sensorSource.onAudioChunk);
  core.sensorSource.onAudioChunk = microphone.subscribe;

  return {
    hardwareUseSource: createHardwareUseSource(
      binding,
      getSharedEventQueue(),
      microphone.onActiveChange,
    ),
  };
}
