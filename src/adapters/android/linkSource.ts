import { z } from 'zod';

import type { NativeEventQueue } from './eventQueue';
import type { LinksBinding } from '../../../modules/lapwing/src/links';
import { LINK_ORIGINS, type LinkSource } from '../../ports/linkSource';

const observationSchema = z.object({
  origin: z.enum(LINK_ORIGINS),
  packageName: z.string(),
  urls: z.array(z.string()),
  elapsedMs: z.number(),
  hasInteraction: z.boolean(),
});

export function createLinkSource(binding: LinksBinding, eventQueue: NativeEventQueue): LinkSource {
  return {
    startReading: (scope) => binding.storeScope(scope.addressBarIds, scope.messagingPackageNames),
    stopReading: () => binding.storeScope([], []),
    isReading: () => z.boolean().parse(binding.hasScope()),
    onObservation: (handler) =>
      eventQueue.subscribeToQueuedEvent('linksObserved', observationSchema, handler),
    navigateBack: (packageName) => binding.navigateBack(packageName),
    requestObservation: (packageName) => binding.requestObservation(packageName),
  };
}
