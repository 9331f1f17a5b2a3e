import { z } from 'zod';

import {
  drainPeriodSchema,
  findAbnormalPeriod,
  getBaselineRate,
  isNewEpisode,
  SEARCH_HORIZON_MS,
} from './abnormalDrain';
import {
  addSample,
  isSampleDue,
  type BatteryHistory,
  type BatteryObservation,
} from './batteryHistory';
import type { BatteryReading } from '../../ports/batterySource';
import { hasOverlap } from '../time/timeRange';

const MAX_TEMPERATURE_CELSIUS = 45;

/** The hysteresis keeps a temperature that oscillates around the limit to one alert. */
const RECOVERY_TEMPERATURE_CELSIUS = 42;

export const drainAlertSchema = drainPeriodSchema.extend({
  kind: z.literal('batteryDrain'),
  baselinePercentPerHour: z.number(),
});

export const overheatAlertSchema = z.object({
  kind: z.literal('batteryOverheated'),
  temperatureCelsius: z.number(),
  isCharging: z.boolean(),
});

export type BatteryAlert = z.infer<typeof drainAlertSchema | typeof overheatAlertSchema>;

export interface HistoryUpdate {
  history: BatteryHistory;
  alerts: BatteryAlert[];
}

function checkTemperature(history: BatteryHistory, reading: BatteryReading): HistoryUpdate {
  const { temperatureCelsius, isCharging } = reading;
  if (temperatureCelsius === null) {
    return { history, alerts: [] };
  }
  const limit = history.isOverheated ? RECOVERY_TEMPERATURE_CELSIUS : MAX_TEMPERATURE_CELSIUS;
  const isOverheated = temperatureCelsius > limit;
  if (isOverheated === history.isOverheated) {
    return { history, alerts: [] };
  }
  return {
    history: { ...history, isOverheated },
    alerts: isOverheated ? [{ kind: 'batteryOverheated', temperatureCelsius, isCharging }] : [],
  };
}

function checkDrain(history: BatteryHistory, nowMs: number): HistoryUpdate {
  // `applyScreenEvent` can still reclassify the newest interval.
  const samples = history.samples.slice(0, -1);
  const baselineRate = getBaselineRate(samples);
  if (baselineRate === null) {
    return { history, alerts: [] };
  }
  const previousPeriod = history.abnormalPeriods.at(-1);
  const recentSamples = samples.filter(({ timeMs }) => timeMs >= (previousPeriod?.startMs ?? 0));
  const period = findAbnormalPeriod(recentSamples, baselineRate);
  if (period === null) {
    return { history, alerts: [] };
  }
  if (previousPeriod && hasOverlap(previousPeriod, period)) {
    const isBeyondHorizon = nowMs - previousPeriod.startMs > SEARCH_HORIZON_MS;
    const startMs = isBeyondHorizon ? previousPeriod.startMs : period.startMs;
    const abnormalPeriods = [...history.abnormalPeriods.slice(0, -1), { ...period, startMs }];
    return { history: { ...history, abnormalPeriods }, alerts: [] };
  }
  return {
    history: { ...history, abnormalPeriods: [...history.abnormalPeriods, period] },
    alerts: isNewEpisode(period, previousPeriod, samples, baselineRate)
      ? [{ kind: 'batteryDrain', ...period, baselinePercentPerHour: baselineRate }]
      : [],
  };
}

/** Checks the temperature of every observation, and stores it as a sample when one is due. */
export function processObservation(
  history: BatteryHistory,
  observation: BatteryObservation,
): HistoryUpdate {
  const temperatureUpdate = checkTemperature(history, observation.reading);
  if (!isSampleDue(history, observation.monotonicTime)) {
    return temperatureUpdate;
  }
  const sampledHistory = addSample(temperatureUpdate.history, observation);
  const drainUpdate = checkDrain(sampledHistory, observation.wallTimeMs);
  return { ...drainUpdate, alerts: [...temperatureUpdate.alerts, ...drainUpdate.alerts] };
}
