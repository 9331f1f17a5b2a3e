import { getChargeCounter, SAMPLE_INTERVAL_MS } from './fakeBattery';
import { HOUR_MS } from '../../src/constants/time';
import {
  processObservation,
  type BatteryAlert,
  type HistoryUpdate,
} from '../../src/services/battery/batteryAlerts';
import { EMPTY_HISTORY, type BatteryObservation } from '../../src/services/battery/batteryHistory';
import type { ScreenActivity } from '../../src/services/battery/batterySample';

/** By default the screen is off and stays off. */
export interface UsagePhase {
  hours: number;
  /** Negative while charging. */
  percentPerHour: number;
  isScreenOn?: boolean;
  screenActivity?: ScreenActivity;
  temperatureCelsius?: number;
  capacityMah?: number;
  sampleIntervalMs?: number;
  /** Applied before the phase. */
  clockChangeMs?: number;
  isAfterReboot?: boolean;
}

export const SIGNAL_START_MS = new Date(2027, 0, 1).getTime();

/** Returns the observations of a phone that is full at `startMs`, then goes through `phases`. */
export function createObservations(
  phases: readonly UsagePhase[],
  startMs = SIGNAL_START_MS,
): BatteryObservation[] {
  let level = 100;
  let wallTimeMs = startMs;
  let bootCount = 1;
  let elapsedMs = 0;

  function createObservation(phase: Partial<UsagePhase>): BatteryObservation {
    const { percentPerHour = 0, temperatureCelsius = 31, capacityMah = 4140 } = phase;
    return {
      reading: {
        levelPercent: Math.round(level),
        isCharging: percentPerHour < 0,
        temperatureCelsius,
        chargeCounter: getChargeCounter(capacityMah, level),
      },
      wallTimeMs,
      monotonicTime: { bootCount, elapsedMs },
      isScreenOn: phase.isScreenOn ?? false,
      screenActivity: phase.screenActivity ?? 'unchanged',
    };
  }

  const observations = [createObservation({})];
  for (const phase of phases) {
    const { hours, percentPerHour, sampleIntervalMs = SAMPLE_INTERVAL_MS } = phase;
    wallTimeMs += phase.clockChangeMs ?? 0;
    if (phase.isAfterReboot) {
      bootCount += 1;
      elapsedMs = 0;
    }
    for (let remainingMs = hours * HOUR_MS; remainingMs > 0; remainingMs -= sampleIntervalMs) {
      const stepMs = Math.min(sampleIntervalMs, remainingMs);
      wallTimeMs += stepMs;
      elapsedMs += stepMs;
      level = Math.min(100, Math.max(0, level - (percentPerHour * stepMs) / HOUR_MS));
      observations.push(createObservation(phase));
    }
  }
  return observations;
}

/** Returns the final history, and every alert that was raised. */
export function replayObservations(observations: readonly BatteryObservation[]): HistoryUpdate {
  let history = EMPTY_HISTORY;
  const alerts: BatteryAlert[] = [];
  for (const observation of observations) {
    const update = processObservation(history, observation);
    history = update.history;
    alerts.push(...update.alerts);
  }
  return { history, alerts };
}

export function simulateUsage(phases: readonly UsagePhase[], startMs?: number): HistoryUpdate {
  return replayObservations(createObservations(phases, startMs));
}

/** Returns `hours` at rest, in each of which the screen lights up once, as for a notification. */
export function createInterruptedRest(hours: number, percentPerHour: number): UsagePhase[] {
  return Array.from({ length: hours }, (): UsagePhase[] => [
    { hours: 0.75, percentPerHour },
    { hours: 0.25, percentPerHour, screenActivity: 'changed' },
  ]).flat();
}

/** Returns `dayCount` days from midnight: a night at `idleRate`, a day of use, then a full charge. */
export function createDays(dayCount: number, idleRate: number): UsagePhase[] {
  return Array.from({ length: dayCount }, () => [
    { hours: 8, percentPerHour: idleRate },
    { hours: 14, percentPerHour: 4, isScreenOn: true },
    { hours: 2, percentPerHour: -50 },
  ]).flat();
}
