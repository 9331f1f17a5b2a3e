import { z } from 'zod';

import type { Clock, MonotonicTime } from '../../ports/clock';

export const monotonicTimeSchema = z.object({ bootCount: z.number(), elapsedMs: z.number() });

/** One moment on both clocks, so that a duration can span a reboot. */
export const timestampSchema = monotonicTimeSchema.extend({ wallTimeMs: z.number() });

export type Timestamp = z.infer<typeof timestampSchema>;

export function getTimestamp(clock: Clock): Timestamp {
  return { ...clock.getMonotonicTime(), wallTimeMs: clock.getWallTimeMs() };
}

/** Returns the wall time of the last boot. */
export function getBootTimeMs(clock: Clock): number {
  return clock.getWallTimeMs() - clock.getMonotonicTime().elapsedMs;
}

/** Returns the time that has certainly passed since `start`: after a reboot, the uptime. */
export function getElapsedMs(start: MonotonicTime, now: MonotonicTime): number {
  const isSameBoot = start.bootCount === now.bootCount && start.elapsedMs <= now.elapsedMs;
  return isSameBoot ? now.elapsedMs - start.elapsedMs : now.elapsedMs;
}

/** Includes the time switched off. The wall clock can be changed, so it counts only across a reboot. */
export function getDurationMs(start: Timestamp, end: Timestamp): number {
  const elapsedMs = getElapsedMs(start, end);
  return start.bootCount === end.bootCount
    ? elapsedMs
    : Math.max(elapsedMs, end.wallTimeMs - start.wallTimeMs);
}
