import type { CorePorts } from '../../ports/corePorts';
import type { LinkPorts } from '../../ports/linkPorts';

export const createAndroidLinkPorts: (core: CorePorts) => LinkPorts = () => ({ linkSource: null });
