import { z } from 'zod';

import { CAUSES, FEATURE_IDS, type Problem } from './featureStatus';
import { MINUTE_MS } from '../../constants/time';
import { EXIT_REASONS, type ProcessExit } from '../../ports/backgroundPolicy';
import { getDurationMs, timestampSchema, type Timestamp } from '../time/timestamp';

/** Android can take this long to start the services after a reboot or an update. */
export const MIN_INTERRUPTION_MS = MINUTE_MS;

/** `notRunning`: the process ended, and the system kept no record of the reason. */
const DOWNTIME_CAUSES = [...EXIT_REASONS, 'deviceRestarted', 'notRunning'] as const;

const featureIdsSchema = z.array(z.enum(FEATURE_IDS));

export const heartbeatSchema = z.object({
  recordedAt: timestampSchema,
  /** The features that depended on the process at that time. */
  featureIds: featureIdsSchema,
});

export const openInterruptionSchema = z.object({
  cause: z.enum(CAUSES),
  featureIds: featureIdsSchema,
  startedAt: timestampSchema,
});

export const interruptionSchema = z.object({
  cause: z.enum([...CAUSES, ...DOWNTIME_CAUSES]),
  featureIds: featureIdsSchema,
  startMs: z.number(),
  endMs: z.number(),
  /** True when `startMs` is the last heartbeat, so that the real start can be later. */
  isStartEstimated: z.boolean(),
});

export type Heartbeat = z.infer<typeof heartbeatSchema>;
export type OpenInterruption = z.infer<typeof openInterruptionSchema>;
export type Interruption = z.infer<typeof interruptionSchema>;

/** Returns one open interruption for each of `problems`. One that continues keeps its start. */
export function updateOpenInterruptions(
  openInterruptions: OpenInterruption[],
  problems: Problem[],
  now: Timestamp,
): OpenInterruption[] {
  return problems.map(({ cause, stoppedIds }) => {
    const previous = openInterruptions.find((interruption) => interruption.cause === cause);
    return {
      cause,
      featureIds: FEATURE_IDS.filter(
        (id) => stoppedIds.includes(id) || previous?.featureIds.includes(id),
      ),
      startedAt: previous?.startedAt ?? now,
    };
  });
}

export function closeInterruption(
  { cause, featureIds, startedAt }: OpenInterruption,
  now: Timestamp,
): Interruption {
  const startMs = now.wallTimeMs - getDurationMs(startedAt, now);
  return { cause, featureIds, startMs, endMs: now.wallTimeMs, isStartEstimated: false };
}

/** Returns the time between the end of the process that recorded `heartbeat` and `now`. */
export function getDowntime(
  { recordedAt, featureIds }: Heartbeat,
  exits: ProcessExit[],
  now: Timestamp,
): Interruption {
  const endMs = now.wallTimeMs;
  const heartbeatAgeMs = getDurationMs(recordedAt, now);
  const heartbeatMs = endMs - heartbeatAgeMs;
  const hasRebooted = recordedAt.bootCount !== now.bootCount;
  const maxDelayMs = hasRebooted ? heartbeatAgeMs - now.elapsedMs : heartbeatAgeMs;
  const [exit] = exits
    .map(({ reason, exitedAtMs }) => ({ reason, delayMs: exitedAtMs - recordedAt.wallTimeMs }))
    .filter(({ delayMs }) => delayMs >= 0 && delayMs <= maxDelayMs)
    .sort((left, right) => left.delayMs - right.delayMs);
  if (exit === undefined) {
    const cause = hasRebooted ? 'deviceRestarted' : 'notRunning';
    return { cause, featureIds, startMs: heartbeatMs, endMs, isStartEstimated: true };
  }
  // A shutdown can be recorded as the system ending the process.
  const cause = hasRebooted && exit.reason === 'stoppedBySystem' ? 'deviceRestarted' : exit.reason;
  return { cause, featureIds, startMs: heartbeatMs + exit.delayMs, endMs, isStartEstimated: false };
}
