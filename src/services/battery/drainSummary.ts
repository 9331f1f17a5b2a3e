import type { BatterySample, IntervalState } from './batterySample';
import { getPercentPerHour, listIntervalsInRange } from './drainIntervals';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants/time';
import type { BatteryReading } from '../../ports/batterySource';
import { getOverlapMs, type TimeRange } from '../time/timeRange';

/** More than one sampling interval, over which a single point would read as 4 %/h. */
const MIN_RATE_DURATION_MS = 25 * MINUTE_MS;

const MIN_FORECAST_DURATION_MS = 6 * HOUR_MS;
const MIN_FORECAST_LEVEL_DROP = 15;

export interface DrainSummary {
  state: IntervalState;
  /** The measured time on battery, and the points lost during it. */
  durationMs: number;
  levelDrop: number;
  /** Null when `durationMs` is too short for a rate. */
  percentPerHour: number | null;
}

function getDischargeState(states: ReadonlySet<IntervalState>): IntervalState {
  if (states.has('screenOn')) {
    return 'screenOn';
  }
  return states.has('screenUnknown') ? 'screenUnknown' : 'screenOff';
}

/** An interval that crosses an end of `range` counts in proportion. */
export function summarizeDrain(samples: readonly BatterySample[], range: TimeRange): DrainSummary {
  const states = new Set<IntervalState>();
  let durationMs = 0;
  let levelDrop = 0;
  for (const interval of listIntervalsInRange(samples, range)) {
    const { startMs, endMs, state } = interval;
    states.add(state);
    if (state !== 'gap' && state !== 'charging') {
      const overlapMs = getOverlapMs(interval, range);
      durationMs += overlapMs;
      levelDrop += (interval.levelDrop * overlapMs) / (endMs - startMs);
    }
  }
  if (durationMs < MIN_RATE_DURATION_MS) {
    const state = states.has('charging') ? 'charging' : 'gap';
    return { state, durationMs, levelDrop, percentPerHour: null };
  }
  const percentPerHour = getPercentPerHour(levelDrop, durationMs);
  return { state: getDischargeState(states), durationMs, levelDrop, percentPerHour };
}

/** Extrapolates the last 24 hours. Returns null while charging, or when too little was measured. */
export function estimateRemainingMs(
  samples: readonly BatterySample[],
  { levelPercent, isCharging }: BatteryReading,
  nowMs: number,
): number | null {
  const range = { startMs: nowMs - DAY_MS, endMs: nowMs };
  const { durationMs, levelDrop } = summarizeDrain(samples, range);
  if (isCharging || durationMs < MIN_FORECAST_DURATION_MS || levelDrop < MIN_FORECAST_LEVEL_DROP) {
    return null;
  }
  return (levelPercent * durationMs) / levelDrop;
}
