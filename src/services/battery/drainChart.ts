import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { startOfDay } from 'date-fns/startOfDay';

import type { BatteryHistory } from './batteryHistory';
import { summarizeDrain, type DrainSummary } from './drainSummary';
import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import { getOverlapMs, type TimeRange } from '../time/timeRange';

export const CHART_RANGES = ['day', 'week'] as const;

export type ChartRange = (typeof CHART_RANGES)[number];

export type BucketState = DrainSummary['state'] | 'abnormal';

export interface DrainBucket extends TimeRange {
  state: BucketState;
  /** Null for `gap` and `charging`. */
  percentPerHour: number | null;
}

export interface DrainChart {
  buckets: DrainBucket[];
  averagePercentPerHour: number | null;
}

const MIN_ABNORMAL_OVERLAP_MS = 30 * MINUTE_MS;

/** During the hour that repeats when the clocks go back, `startOfHour` returns its first pass. */
function getHourStartMs(timeMs: number): number {
  const localTimeMs = timeMs - new Date(timeMs).getTimezoneOffset() * MINUTE_MS;
  return timeMs - (localTimeMs % HOUR_MS);
}

const BUCKET_LAYOUTS = {
  day: { bucketCount: 24, getUnitStart: getHourStartMs, addUnits: addHours },
  week: { bucketCount: 7, getUnitStart: startOfDay, addUnits: addDays },
};

/** Returns one bucket per local hour or day, oldest first. The last one contains `nowMs`. */
export function createDrainChart(
  { samples, abnormalPeriods }: BatteryHistory,
  chartRange: ChartRange,
  nowMs: number,
): DrainChart {
  const { bucketCount, getUnitStart, addUnits } = BUCKET_LAYOUTS[chartRange];

  function getBucketStartMs(index: number): number {
    return addUnits(getUnitStart(nowMs), index + 1 - bucketCount).getTime();
  }

  const buckets = Array.from({ length: bucketCount }, (_, index): DrainBucket => {
    const range = { startMs: getBucketStartMs(index), endMs: getBucketStartMs(index + 1) };
    const { state, percentPerHour } = summarizeDrain(samples, range);
    const isAbnormal =
      percentPerHour !== null &&
      abnormalPeriods.some((period) => getOverlapMs(period, range) >= MIN_ABNORMAL_OVERLAP_MS);
    return { ...range, percentPerHour, state: isAbnormal ? 'abnormal' : state };
  });
  const total = summarizeDrain(samples, { startMs: getBucketStartMs(0), endMs: nowMs });
  return { buckets, averagePercentPerHour: total.percentPerHour };
}
