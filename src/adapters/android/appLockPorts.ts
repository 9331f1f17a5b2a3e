import { createSpecialAccessHandler } from './permissionHandlers';
import { getSharedEventQueue } from './sharedEventQueue';
import { createWindowMonitor } from './windowMonitor';
import { getAccessibilityBinding } from '../../../modules/lapwing/src/accessibility';
import type { AppLockPorts } from '../../ports/appLockPorts';
import type { CorePorts } from '../../ports/corePorts';

export function createAndroidAppLockPorts(core: CorePorts): AppLockPorts {
  const binding = getAccessibilityBinding();
  // A service that is switched on but not bound, as after a crash, protects nothing.
  core.permissions.handlers.accessibility = createSpecialAccessHandler({
    isGranted: () => binding.isServiceConnected(),
    openSettings: () => binding.openAccessibilitySettings(),
  });
  return { windowMonitor: createWindowMonitor(binding, getSharedEventQueue()) };
}
