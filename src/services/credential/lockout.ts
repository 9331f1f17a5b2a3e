import { z } from 'zod';

import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import type { MonotonicTime } from '../../ports/clock';
import { getElapsedMs, monotonicTimeSchema } from '../time/timestamp';

const FIRST_DELAYED_FAILURE = 5;
const LOCKOUT_STEPS_MS = [30 * SECOND_MS, MINUTE_MS, 5 * MINUTE_MS];
const LONGEST_LOCKOUT_MS = 15 * MINUTE_MS;
const LONGEST_ALARM_LOCKOUT_MS = 30 * SECOND_MS;

/** Consecutive failures on one counter. */
export const failureRecordSchema = z.object({
  failureCount: z.int().positive(),
  lastFailureAt: monotonicTimeSchema,
});

export type FailureRecord = z.infer<typeof failureRecordSchema>;

/** Returns how long the next attempt must wait; 0 when it is allowed now. */
export function getRemainingLockoutMs(
  record: FailureRecord | undefined,
  now: MonotonicTime,
  isAlarmSounding: boolean,
): number {
  if (record === undefined || record.failureCount < FIRST_DELAYED_FAILURE) {
    return 0;
  }
  const stepMs =
    LOCKOUT_STEPS_MS[record.failureCount - FIRST_DELAYED_FAILURE] ?? LONGEST_LOCKOUT_MS;
  const lockoutMs = isAlarmSounding ? Math.min(stepMs, LONGEST_ALARM_LOCKOUT_MS) : stepMs;
  return Math.max(0, lockoutMs - getElapsedMs(record.lastFailureAt, now));
}
