import type { CoreFakes } from './coreFakes';
import type { LinkPorts } from '../../src/ports/linkPorts';

export const LINK_PORTS_ABSENT_ON_IOS = { linkSource: null } satisfies Partial<LinkPorts>;

export function createLinkFakes(_core: CoreFakes) {
  return { linkSource: null } satisfies LinkPorts;
}
