import type { CorePorts } from '../../ports/corePorts';
import type { SmsPorts } from '../../ports/smsPorts';

export const createIosSmsPorts: (core: CorePorts) => SmsPorts = () => ({ smsGateway: null });
