import type { AppLockPorts } from '../../ports/appLockPorts';
import type { CorePorts } from '../../ports/corePorts';

/** iOS tells no app which other app is on screen. */
export function createIosAppLockPorts(_core: CorePorts): AppLockPorts {
  return { windowMonitor: null };
}
