import type { LinkPorts } from '../../ports/linkPorts';

export function createIosLinkPorts(): LinkPorts {
  return { linkSource: null };
}
