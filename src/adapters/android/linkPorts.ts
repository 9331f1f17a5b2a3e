import { createLinkSource } from './linkSource';
import { getSharedEventQueue } from './sharedEventQueue';
import { getLinksBinding } from '../../../modules/lapwing/src/links';
import type { LinkPorts } from '../../ports/linkPorts';

export function createAndroidLinkPorts(): LinkPorts {
  return { linkSource: createLinkSource(getLinksBinding(), getSharedEventQueue()) };
}
