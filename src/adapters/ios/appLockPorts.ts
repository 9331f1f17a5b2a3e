import type { AppLockPorts } from '../../ports/appLockPorts';
import type { CorePorts } from '../../ports/corePorts';

export const createIosAppLockPorts: (core: CorePorts) => AppLockPorts = () => ({
  windowMonitor: null,
});
