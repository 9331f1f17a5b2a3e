import { HOUR_MS } from '../../constants/time';
import type { Clock } from '../../ports/clock';
import { getDurationMs, getTimestamp, type Timestamp } from '../time/timestamp';

const MAX_FAILURE_COUNT = 5;
const FAILURE_WINDOW_MS = HOUR_MS;
const LOCKOUT_DURATION_MS = HOUR_MS;

function getAgeMs(failure: Timestamp, clock: Clock): number {
  return getDurationMs(failure, getTimestamp(clock));
}

/** Returns the failures of the last hour, oldest first, with one added for the current time. */
export function addFailure(failures: readonly Timestamp[], clock: Clock): Timestamp[] {
  return [
    ...failures.filter((failure) => getAgeMs(failure, clock) < FAILURE_WINDOW_MS),
    getTimestamp(clock),
  ];
}

/** Returns how long the sender of `failures` is still ignored; 0 when it is not. */
export function getSenderLockoutMs(failures: readonly Timestamp[], clock: Clock): number {
  const lastFailure = failures.at(-1);
  if (lastFailure === undefined || failures.length < MAX_FAILURE_COUNT) {
    return 0;
  }
  return Math.max(0, LOCKOUT_DURATION_MS - getAgeMs(lastFailure, clock));
}
