import type { BatterySample, IntervalState } from './batterySample';
import { HOUR_MS } from '../../constants/time';
import type { TimeRange } from '../time/timeRange';

const MIN_FREQUENT_SHARE = 0.2;

export interface DrainInterval extends TimeRange {
  state: IntervalState;
  /** In percentage points; negative when the level rose. */
  levelDrop: number;
}

/** Returns the interval between each two consecutive samples, oldest first. */
export function listIntervals(samples: readonly BatterySample[]): DrainInterval[] {
  const intervals: DrainInterval[] = [];
  let previous: BatterySample | null = null;
  for (const sample of samples) {
    if (previous !== null) {
      intervals.push({
        startMs: previous.timeMs,
        endMs: sample.timeMs,
        state: sample.intervalState,
        levelDrop: previous.levelPercent - sample.levelPercent,
      });
    }
    previous = sample;
  }
  return intervals;
}

/** Returns the number of samples up to `timeMs`, by binary search. */
function countSamplesUntil(samples: readonly BatterySample[], timeMs: number): number {
  let lowerIndex = 0;
  let upperIndex = samples.length;
  while (lowerIndex < upperIndex) {
    const middleIndex = Math.floor((lowerIndex + upperIndex) / 2);
    if ((samples[middleIndex]?.timeMs ?? Infinity) <= timeMs) {
      lowerIndex = middleIndex + 1;
    } else {
      upperIndex = middleIndex;
    }
  }
  return lowerIndex;
}

/** Returns the intervals that overlap `range`. */
export function listIntervalsInRange(
  samples: readonly BatterySample[],
  { startMs, endMs }: TimeRange,
): DrainInterval[] {
  const firstIndex = Math.max(0, countSamplesUntil(samples, startMs) - 1);
  const lastIndex = countSamplesUntil(samples, endMs - 1);
  return listIntervals(samples.slice(firstIndex, lastIndex + 1));
}

export function getPercentPerHour(levelDrop: number, durationMs: number): number {
  return (Math.max(0, levelDrop) * HOUR_MS) / durationMs;
}

function getTotalDurationMs(ranges: readonly TimeRange[]): number {
  return ranges.reduce((totalMs, { startMs, endMs }) => totalMs + endMs - startMs, 0);
}

/** Returns whether `state` covers more than `MIN_FREQUENT_SHARE` of the sampled time. */
export function isFrequentState(samples: readonly BatterySample[], state: IntervalState): boolean {
  const intervals = listIntervals(samples);
  const matchingIntervals = intervals.filter((interval) => interval.state === state);
  return getTotalDurationMs(matchingIntervals) > MIN_FREQUENT_SHARE * getTotalDurationMs(intervals);
}
