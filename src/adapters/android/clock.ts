import { z } from 'zod';

import type { TimeBinding } from '../../../modules/lapwing/src/time';
import type { Clock } from '../../ports/clock';

const bootCountSchema = z.int().nonnegative();
const elapsedMsSchema = z.number().nonnegative();

export function createAndroidClock(binding: TimeBinding): Clock {
  const bootCount = bootCountSchema.parse(binding.getBootCount());
  return {
    getWallTimeMs: () => Date.now(),
    getMonotonicTime: () => ({
      bootCount,
      elapsedMs: elapsedMsSchema.parse(binding.getElapsedMs()),
    }),
  };
}
