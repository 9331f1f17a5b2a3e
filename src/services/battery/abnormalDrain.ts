import { z } from 'zod';

import type { BatterySample } from './batterySample';
import { getPercentPerHour, listIntervals, type DrainInterval } from './drainIntervals';
import { DAY_MS, HOUR_MS } from '../../constants/time';
import { getMedian } from '../../utils/getMedian';
import { timeRangeSchema } from '../time/timeRange';

/** Levels are whole percents, so a rate over a shorter time is mostly rounding error. */
const MIN_WINDOW_MS = 2 * HOUR_MS;
const MIN_BASELINE_WINDOW_COUNT = 6;
const MIN_BASELINE_PERCENT_PER_HOUR = 1;
const ABNORMAL_RATE_FACTOR = 2;
const MIN_EPISODE_SEPARATION_MS = 12 * HOUR_MS;

/** A notification or a glance at the phone must not end a period. */
const MAX_INTERRUPTION_MS = HOUR_MS;

/** How far back `findAbnormalPeriod` searches. */
export const SEARCH_HORIZON_MS = DAY_MS;

export const drainPeriodSchema = timeRangeSchema.extend({ percentPerHour: z.number() });

export type DrainPeriod = z.infer<typeof drainPeriodSchema>;

function listScreenOffIntervals(samples: readonly BatterySample[]): DrainInterval[] {
  return listIntervals(samples).filter(({ state }) => state === 'screenOff');
}

/** Splits the screen-off time into windows of `MIN_WINDOW_MS` or more, and skips all other time. */
function listScreenOffWindows(samples: readonly BatterySample[]): DrainPeriod[] {
  const windows: DrainPeriod[] = [];
  let startMs = 0;
  let durationMs = 0;
  let levelDrop = 0;
  for (const interval of listScreenOffIntervals(samples)) {
    startMs = durationMs === 0 ? interval.startMs : startMs;
    durationMs += interval.endMs - interval.startMs;
    levelDrop += interval.levelDrop;
    if (durationMs >= MIN_WINDOW_MS) {
      const percentPerHour = getPercentPerHour(levelDrop, durationMs);
      windows.push({ startMs, endMs: interval.endMs, percentPerHour });
      durationMs = 0;
      levelDrop = 0;
    }
  }
  return windows;
}

/** Returns the median screen-off drain in %/h; null until there are enough windows. */
export function getBaselineRate(samples: readonly BatterySample[]): number | null {
  const rates = listScreenOffWindows(samples).map(({ percentPerHour }) => percentPerHour);
  return rates.length < MIN_BASELINE_WINDOW_COUNT ? null : getMedian(rates);
}

function getThresholdRate(baselineRate: number): number {
  return ABNORMAL_RATE_FACTOR * Math.max(baselineRate, MIN_BASELINE_PERCENT_PER_HOUR);
}

/** Returns the screen-off intervals since the last long interruption, up to `SEARCH_HORIZON_MS`. */
function getCurrentRun(samples: readonly BatterySample[]): DrainInterval[] {
  const lastTimeMs = samples.at(-1)?.timeMs ?? 0;
  const run: DrainInterval[] = [];
  for (const interval of listScreenOffIntervals(samples).reverse()) {
    const interruptionMs = (run[0]?.startMs ?? lastTimeMs) - interval.endMs;
    if (interruptionMs > MAX_INTERRUPTION_MS || lastTimeMs - interval.startMs > SEARCH_HORIZON_MS) {
      break;
    }
    run.unshift(interval);
  }
  return run;
}

/**
 * Returns the period of the current screen-off run that exceeds the threshold by the most points;
 * null when none does. A period's largest step does not count towards the threshold, because it can
 * be rounding or a recalibration of the fuel gauge. Nor does one point per interruption, which is
 * the most that rounding adds there.
 */
export function findAbnormalPeriod(
  samples: readonly BatterySample[],
  baselineRate: number,
): DrainPeriod | null {
  const thresholdRate = getThresholdRate(baselineRate);
  const run = getCurrentRun(samples);
  let period: DrainPeriod | null = null;
  let maxExcessDrop = 0;
  for (const [startIndex, { startMs }] of run.entries()) {
    let endMs = startMs;
    let durationMs = 0;
    let totalDrop = 0;
    let largestStep = 0;
    let interruptionCount = 0;
    for (const interval of run.slice(startIndex)) {
      interruptionCount += interval.startMs > endMs ? 1 : 0;
      endMs = interval.endMs;
      durationMs += endMs - interval.startMs;
      totalDrop += interval.levelDrop;
      largestStep = Math.max(largestStep, interval.levelDrop);
      const countedDrop = totalDrop - largestStep - interruptionCount;
      const excessDrop = countedDrop - (thresholdRate * durationMs) / HOUR_MS;
      const isShorter: boolean = period !== null && endMs - startMs < period.endMs - period.startMs;
      const isBest: boolean = excessDrop === maxExcessDrop ? isShorter : excessDrop > maxExcessDrop;
      if (durationMs >= MIN_WINDOW_MS && isBest) {
        maxExcessDrop = excessDrop;
        period = { startMs, endMs, percentPerHour: getPercentPerHour(totalDrop, durationMs) };
      }
    }
  }
  return period;
}

/** An episode lasts until a normal window is measured, and `MIN_EPISODE_SEPARATION_MS` at least. */
export function isNewEpisode(
  period: DrainPeriod,
  previousPeriod: DrainPeriod | undefined,
  samples: readonly BatterySample[],
  baselineRate: number,
): boolean {
  if (previousPeriod === undefined) {
    return true;
  }
  const hasRecovered = listScreenOffWindows(samples).some(
    ({ startMs, endMs, percentPerHour }) =>
      startMs >= previousPeriod.endMs &&
      endMs <= period.startMs &&
      percentPerHour <= getThresholdRate(baselineRate),
  );
  return hasRecovered && period.startMs - previousPeriod.endMs >= MIN_EPISODE_SEPARATION_MS;
}
