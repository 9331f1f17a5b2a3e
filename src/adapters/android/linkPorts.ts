import { createLinkSource } from './linkSource';
import { getSharedEventQueue } from './sharedEventQueue';
import { getLinksBinding } from '../../../modules/lapwing/src/links';
import type { CorePorts } from '../../ports/corePorts';
import type { LinkPorts } from '../../ports/linkPorts';

export function createAndroidLinkPorts(_core: CorePorts): LinkPorts {
  return { linkSource: createLinkSource(getLinksBinding(), getSharedEventQueue()) };
}
