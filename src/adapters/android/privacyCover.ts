import { z } from 'zod';

import type { ActivityBinding } from '../../../modules/lapwing/src/activity';
import type { PrivacyCover } from '../../ports/privacyCover';
import { runLoggingFailure } from '../common/logFailure';

const requestIdSchema = z.int().nullish();

export function createPrivacyCover(binding: ActivityBinding): PrivacyCover {
  return {
    onRemovalRequest: (handler) => {
      function deliverPendingRequest(): void {
        runLoggingFailure('Cover removal request', () => {
          const requestId = requestIdSchema.parse(binding.getPendingCoverRequestId());
          if (typeof requestId === 'number') {
            handler(requestId);
          }
        });
      }

      const subscription = binding.addListener('onCoverRemovalRequest', deliverPendingRequest);
      deliverPendingRequest();
      return () => subscription.remove();
    },
    acknowledgeRequest: (requestId) => binding.acknowledgeCoverRequest(requestId),
  };
}
