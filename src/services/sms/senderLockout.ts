import { z } from 'zod';

import { HOUR_MS } from '../../constants/time';
import type { Clock } from '../../ports/clock';
import { getElapsedMs, monotonicTimeSchema } from '../credential/lockout';

const MAX_FAILURE_COUNT = 5;
const FAILURE_WINDOW_MS = HOUR_MS;
const LOCKOUT_DURATION_MS = HOUR_MS;

export const failureTimeSchema = monotonicTimeSchema.extend({ wallTimeMs: z.number() });

/** When a wrong passphrase arrived. */
export type FailureTime = z.infer<typeof failureTimeSchema>;

function getAgeMs(failure: FailureTime, clock: Clock): number {
  const now = clock.getMonotonicTime();
  const elapsedMs = getElapsedMs(failure, now);
  // With uptime alone, every reboot would revive a lockout that ended long ago.
  return failure.bootCount === now.bootCount
    ? elapsedMs
    : Math.max(elapsedMs, clock.getWallTimeMs() - failure.wallTimeMs);
}

/** Returns the failures of the last hour, oldest first, with one added for the current time. */
export function addFailure(failures: readonly FailureTime[], clock: Clock): FailureTime[] {
  return [
    ...failures.filter((failure) => getAgeMs(failure, clock) < FAILURE_WINDOW_MS),
    { ...clock.getMonotonicTime(), wallTimeMs: clock.getWallTimeMs() },
  ];
}

/** Returns how long the sender of `failures` is still ignored; 0 when it is not. */
export function getSenderLockoutMs(failures: readonly FailureTime[], clock: Clock): number {
  const lastFailure = failures.at(-1);
  if (lastFailure === undefined || failures.length < MAX_FAILURE_COUNT) {
    return 0;
  }
  return Math.max(0, LOCKOUT_DURATION_MS - getAgeMs(lastFailure, clock));
}
