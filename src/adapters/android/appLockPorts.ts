import type { AppLockPorts } from '../../ports/appLockPorts';
import type { CorePorts } from '../../ports/corePorts';

export const createAndroidAppLockPorts: (core: CorePorts) => AppLockPorts = () => ({
  windowMonitor: null,
});
