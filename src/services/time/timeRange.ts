import { z } from 'zod';

/** Wall times; `endMs` is exclusive. */
export const timeRangeSchema = z.object({ startMs: z.number(), endMs: z.number() });

export type TimeRange = z.infer<typeof timeRangeSchema>;

export function hasOverlap(left: TimeRange, right: TimeRange): boolean {
  return left.startMs < right.endMs && right.startMs < left.endMs;
}

export function getOverlapMs(left: TimeRange, right: TimeRange): number {
  return Math.max(0, Math.min(left.endMs, right.endMs) - Math.max(left.startMs, right.startMs));
}
