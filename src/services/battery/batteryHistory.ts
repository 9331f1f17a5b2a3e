import { z } from 'zod';

import { drainPeriodSchema } from './abnormalDrain';
import { estimateCapacityMah, getImpliedCapacityMah } from './batteryHealth';
import {
  batterySampleSchema,
  getIntervalState,
  type BatterySample,
  type ScreenActivity,
} from './batterySample';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../constants/time';
import type { BatteryReading } from '../../ports/batterySource';
import type { MonotonicTime } from '../../ports/clock';
import { monotonicTimeSchema } from '../time/timestamp';

const RETENTION_MS = 7 * DAY_MS;

/** With `RETENTION_MS`, this limits the history to about 2,000 samples. */
export const MIN_INTERVAL_MS = 5 * MINUTE_MS;

const MAX_CLOCK_DRIFT_MS = 5 * SECOND_MS;
const MAX_SCREEN_EVENT_DELAY_MS = MINUTE_MS;

/** Lists are oldest first. */
export const batteryHistorySchema = z.object({
  samples: batterySampleSchema.array(),
  lastSampleTime: monotonicTimeSchema.nullable(),
  abnormalPeriods: drainPeriodSchema.array(),
  capacity: z.object({ latestMah: z.number(), peakMah: z.number() }).nullable(),
  isOverheated: z.boolean(),
});

export type BatteryHistory = z.infer<typeof batteryHistorySchema>;

export const EMPTY_HISTORY: BatteryHistory = {
  samples: [],
  lastSampleTime: null,
  abnormalPeriods: [],
  capacity: null,
  isOverheated: false,
};

export interface BatteryObservation {
  reading: BatteryReading;
  wallTimeMs: number;
  monotonicTime: MonotonicTime;
  isScreenOn: boolean;
  screenActivity: ScreenActivity;
}

/** Returns null without a sample since the last boot. */
export function getLastSampleAgeMs(
  { lastSampleTime }: BatteryHistory,
  now: MonotonicTime,
): number | null {
  return lastSampleTime?.bootCount === now.bootCount && lastSampleTime.elapsedMs <= now.elapsedMs
    ? now.elapsedMs - lastSampleTime.elapsedMs
    : null;
}

export function isSampleDue(history: BatteryHistory, now: MonotonicTime): boolean {
  return (getLastSampleAgeMs(history, now) ?? Infinity) >= MIN_INTERVAL_MS;
}

/** Returns how far the wall clock was moved since the last sample. */
function getClockChangeMs(history: BatteryHistory, observation: BatteryObservation): number {
  const lastSample = history.samples.at(-1);
  if (lastSample === undefined) {
    return 0;
  }
  const wallAgeMs = observation.wallTimeMs - lastSample.timeMs;
  // Across a reboot, only a clock that was set back can be detected.
  const ageMs =
    getLastSampleAgeMs(history, observation.monotonicTime) ?? Math.max(wallAgeMs, MINUTE_MS);
  return wallAgeMs - ageMs;
}

/** Moves the history with the wall clock, which preserves its order and its durations. */
function alignWithClock(history: BatteryHistory, observation: BatteryObservation): BatteryHistory {
  const offsetMs = getClockChangeMs(history, observation);
  if (Math.abs(offsetMs) <= MAX_CLOCK_DRIFT_MS) {
    return history;
  }
  return {
    ...history,
    samples: history.samples.map((sample) => ({ ...sample, timeMs: sample.timeMs + offsetMs })),
    abnormalPeriods: history.abnormalPeriods.map((period) => ({
      ...period,
      startMs: period.startMs + offsetMs,
      endMs: period.endMs + offsetMs,
    })),
  };
}

function createSample(history: BatteryHistory, observation: BatteryObservation): BatterySample {
  const { reading, monotonicTime, screenActivity } = observation;
  const fields = {
    timeMs: observation.wallTimeMs,
    levelPercent: reading.levelPercent,
    temperatureCelsius: reading.temperatureCelsius,
    capacityMah: getImpliedCapacityMah(reading),
    isCharging: reading.isCharging,
    isScreenOn: observation.isScreenOn,
  };
  const previous = history.samples.at(-1);
  const isContinuous =
    previous !== undefined && getLastSampleAgeMs(history, monotonicTime) !== null;
  return {
    ...fields,
    intervalState: isContinuous ? getIntervalState(previous, fields, screenActivity) : 'gap',
  };
}

function updateCapacity(history: BatteryHistory): BatteryHistory {
  const latestMah = estimateCapacityMah(history.samples);
  if (latestMah === null) {
    return history;
  }
  const peakMah = Math.max(latestMah, history.capacity?.peakMah ?? 0);
  return { ...history, capacity: { latestMah, peakMah } };
}

export function addSample(
  history: BatteryHistory,
  observation: BatteryObservation,
): BatteryHistory {
  const alignedHistory = alignWithClock(history, observation);
  const expiryMs = observation.wallTimeMs - RETENTION_MS;
  const retainedSamples = alignedHistory.samples.filter(({ timeMs }) => timeMs >= expiryMs);
  return updateCapacity({
    ...alignedHistory,
    samples: [...retainedSamples, createSample(alignedHistory, observation)],
    lastSampleTime: observation.monotonicTime,
    abnormalPeriods: alignedHistory.abnormalPeriods.filter(({ endMs }) => endMs >= expiryMs),
  });
}

/**
 * Android 14 and later hold a cached process's screen events until something wakes it. So an event
 * that arrives just after a sample can belong to the interval before that sample.
 */
export function applyScreenEvent(history: BatteryHistory, now: MonotonicTime): BatteryHistory {
  const lastSample = history.samples.at(-1);
  const ageMs = getLastSampleAgeMs(history, now) ?? Infinity;
  if (lastSample?.intervalState !== 'screenOff' || ageMs > MAX_SCREEN_EVENT_DELAY_MS) {
    return history;
  }
  return {
    ...history,
    samples: [...history.samples.slice(0, -1), { ...lastSample, intervalState: 'screenOn' }],
  };
}
