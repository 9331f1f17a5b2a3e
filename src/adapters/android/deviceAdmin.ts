import { z } from 'zod';

import type { NativeEventQueue } from './eventQueue';
import type { AdminBinding } from '../../../modules/lapwing/src/admin';
import type { DeviceAdmin } from '../../ports/deviceAdmin';

const attemptSchema = z.object({ outcome: z.enum(['failed', 'succeeded']) });

export function createDeviceAdmin(
  binding: Pick<AdminBinding, 'lockScreen'>,
  eventQueue: NativeEventQueue,
): DeviceAdmin {
  return {
    lockScreen: async () => z.boolean().parse(await binding.lockScreen()),
    onScreenLockAttempt: (handler) =>
      eventQueue.subscribeToQueuedEvent('screenLockAttempted', attemptSchema, ({ outcome }) =>
        handler(outcome),
      ),
  };
}
