import type { CorePorts } from '../../ports/corePorts';
import type { IntruderPorts } from '../../ports/intruderPorts';

export const createAndroidIntruderPorts: (core: CorePorts) => IntruderPorts = () => ({});
