import type { CorePorts } from '../../ports/corePorts';
import type { LinkPorts } from '../../ports/linkPorts';

export const createIosLinkPorts: (core: CorePorts) => LinkPorts = () => ({ linkSource: null });
