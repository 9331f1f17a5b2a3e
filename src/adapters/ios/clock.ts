import { z } from 'zod';

import type { IosDevice } from '../../../modules/lapwing/src/iosDevice';
import type { Clock } from '../../ports/clock';

/** iOS counts no boots, so `bootCount` is a number taken from the UUID of the boot session. */
export function createIosClock(
  device: Pick<IosDevice, 'getBootSessionId' | 'getElapsedMs'>,
  createUuid: () => string,
): Clock {
  // Without that UUID each launch counts as a reboot, which never shortens a lockout.
  const sessionId = z.guid().safeParse(device.getBootSessionId()).data ?? createUuid();
  const bootCount = Number.parseInt(sessionId.slice(0, 8), 16);

  return {
    getWallTimeMs: () => Date.now(),
    getMonotonicTime: () => ({ bootCount, elapsedMs: Math.floor(device.getElapsedMs()) }),
  };
}
