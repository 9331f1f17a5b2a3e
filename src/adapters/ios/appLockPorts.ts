import type { AppLockPorts } from '../../ports/appLockPorts';

/** iOS tells no app which other app is on screen. */
export function createIosAppLockPorts(): AppLockPorts {
  return { windowMonitor: null };
}
