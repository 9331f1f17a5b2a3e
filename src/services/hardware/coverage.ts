import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { WINDOW_DAY_COUNT } from './sensorHistory';
import type { SensorUse } from './sensorUse';
import type { TimeRange } from '../time/timeRange';

export interface MonitoredDay extends TimeRange {
  /** How much of the day was monitored. Today is judged up to the current time. */
  coverage: 'full' | 'partial' | 'none';
}

/** Returns how much of `range` the `periods` cover. They overlap after the clock was set back. */
export function getCoveredDurationMs(periods: readonly TimeRange[], range: TimeRange): number {
  let durationMs = 0;
  let coveredUntilMs = range.startMs;
  for (const period of [...periods].sort((left, right) => left.startMs - right.startMs)) {
    const startMs = Math.max(period.startMs, coveredUntilMs);
    const endMs = Math.min(period.endMs, range.endMs);
    if (endMs > startMs) {
      durationMs += endMs - startMs;
      coveredUntilMs = endMs;
    }
  }
  return durationMs;
}

function getCoverage(
  periods: readonly TimeRange[],
  day: TimeRange,
  nowMs: number,
): MonitoredDay['coverage'] {
  if (!periods.some(({ startMs, endMs }) => startMs < day.endMs && endMs >= day.startMs)) {
    return 'none';
  }
  const elapsed = { startMs: day.startMs, endMs: Math.min(day.endMs, nowMs) };
  const hasGap = getCoveredDurationMs(periods, elapsed) < elapsed.endMs - elapsed.startMs;
  return hasGap ? 'partial' : 'full';
}

/** Returns the last `WINDOW_DAY_COUNT` local days, ending with today. */
export function listMonitoredDays(periods: readonly TimeRange[], nowMs: number): MonitoredDay[] {
  return Array.from({ length: WINDOW_DAY_COUNT }, (_, index) => {
    const date = addDays(nowMs, index + 1 - WINDOW_DAY_COUNT);
    const day = {
      startMs: startOfDay(date).getTime(),
      endMs: startOfDay(addDays(date, 1)).getTime(),
    };
    return { ...day, coverage: getCoverage(periods, day, nowMs) };
  });
}

/** Returns null, never zero, for a day without monitoring. */
export function countUsesOnDay(uses: readonly SensorUse[], day: MonitoredDay): number | null {
  const count = uses.filter(
    ({ occurredAtMs }) => occurredAtMs >= day.startMs && occurredAtMs < day.endMs,
  ).length;
  return count === 0 && day.coverage === 'none' ? null : count;
}
