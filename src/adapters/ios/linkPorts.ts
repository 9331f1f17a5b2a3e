import type { CorePorts } from '../../ports/corePorts';
import type { LinkPorts } from '../../ports/linkPorts';

export function createIosLinkPorts(_core: CorePorts): LinkPorts {
  return { linkSource: null };
}
