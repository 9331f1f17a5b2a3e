import type { CoreFakes } from './coreFakes';
import { FakeLinkSource } from './fakeLinkSource';
import type { LinkPorts } from '../../src/ports/linkPorts';

export const LINK_PORTS_ABSENT_ON_IOS = { linkSource: null } satisfies Partial<LinkPorts>;

export function createLinkFakes(core: CoreFakes) {
  return { linkSource: new FakeLinkSource(core) } satisfies LinkPorts;
}
