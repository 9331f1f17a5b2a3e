import type { CoreFakes } from './coreFakes';
import { FakeWindowMonitor } from './fakeWindowMonitor';
import type { AppLockPorts } from '../../src/ports/appLockPorts';

export const APP_LOCK_PORTS_ABSENT_ON_IOS = { windowMonitor: null } satisfies Partial<AppLockPorts>;

export function createAppLockFakes(core: CoreFakes) {
  return { windowMonitor: new FakeWindowMonitor(core) } satisfies AppLockPorts;
}
