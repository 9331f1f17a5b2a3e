import type { CoreFakes } from './coreFakes';
import type { AppLockPorts } from '../../src/ports/appLockPorts';

export const APP_LOCK_PORTS_ABSENT_ON_IOS = { windowMonitor: null } satisfies Partial<AppLockPorts>;

export function createAppLockFakes(_core: CoreFakes) {
  return { windowMonitor: null } satisfies AppLockPorts;
}
