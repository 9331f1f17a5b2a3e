import path from 'node:path';

import fc from 'fast-check';
import { z } from 'zod';

import { DAY_MS, HOUR_MS } from '../../src/constants/time';
import { getBaselineRate } from '../../src/services/battery/abnormalDrain';
import { processObservation } from '../../src/services/battery/batteryAlerts';
import {
  EMPTY_HISTORY,
  type BatteryHistory,
  type BatteryObservation,
} from '../../src/services/battery/batteryHistory';
import { CHART_RANGES, createDrainChart } from '../../src/services/battery/drainChart';
import {
  createInterruptedRest,
  replayObservations,
  SIGNAL_START_MS,
  simulateUsage,
  type UsagePhase,
} from '../../test/fakes/batterySignals';
import { SAMPLE_INTERVAL_MS } from '../../test/fakes/fakeBattery';
import { printFigure, printRate } from '../measurement/printFigure';
import { readTable } from '../measurement/readTable';

const SIMULATED_PHONE_COUNT = 100;
const NIGHT_HOURS = 8;
const ABNORMAL_NIGHT_FACTORS = [3, 5];

/** The screen is off at every sample: all daytime use happens between two samples. */
const DAY_PHASES: UsagePhase[] = [
  { hours: 2, percentPerHour: -50, sampleIntervalMs: HOUR_MS },
  { hours: 12, percentPerHour: 8, sampleIntervalMs: HOUR_MS, screenActivity: 'changed' },
  { hours: 2, percentPerHour: -50, sampleIntervalMs: HOUR_MS },
];

type NightPattern = (percentPerHour: number) => UsagePhase[];

/** `intervalsInMinutes` add up to `NIGHT_HOURS`. */
function createDelayedPattern(intervalsInMinutes: number[]): NightPattern {
  return (percentPerHour) =>
    intervalsInMinutes.map((minutes) => ({
      hours: minutes / 60,
      percentPerHour,
      sampleIntervalMs: Infinity,
    }));
}

const NIGHT_PATTERNS: Record<string, NightPattern> = {
  'Every 15 min': (percentPerHour) => [{ hours: NIGHT_HOURS, percentPerHour }],
  'Every 15 to 75 min': createDelayedPattern([15, 26, 18, 45, 22, 75, 30, 60, 17, 70, 26, 52, 24]),
  'Every 60 min': createDelayedPattern(Array<number>(NIGHT_HOURS).fill(60)),
  'Screen lit hourly': (percentPerHour) => createInterruptedRest(NIGHT_HOURS, percentPerHour),
};

const flagSchema = z.stringbool();
const rowSchema = z.object({
  timeMs: z.coerce.number(),
  levelPct: z.coerce.number(),
  tempC: z.coerce.number(),
  charging: flagSchema,
  screenOn: flagSchema,
});

interface SimulatedPhone {
  idleRate: number;
  /** Each night's drain relative to `idleRate`. */
  nightFactors: number[];
}

/** Keeps one row per 15 minutes. The rows between stand for the screen events. */
function convertRows(rows: z.infer<typeof rowSchema>[]): BatteryObservation[] {
  const observations: BatteryObservation[] = [];
  let lastTimeMs = -DAY_MS;
  let wasScreenOn = false;
  for (const row of rows) {
    wasScreenOn ||= row.screenOn;
    if (row.timeMs - lastTimeMs >= SAMPLE_INTERVAL_MS) {
      observations.push({
        reading: {
          levelPercent: row.levelPct,
          isCharging: row.charging,
          temperatureCelsius: row.tempC,
          chargeCounter: null,
        },
        wallTimeMs: SIGNAL_START_MS + row.timeMs,
        monotonicTime: { bootCount: 1, elapsedMs: row.timeMs },
        isScreenOn: row.screenOn,
        screenActivity: wasScreenOn ? 'changed' : 'unchanged',
      });
      lastTimeMs = row.timeMs;
      wasScreenOn = false;
    }
  }
  return observations;
}

function listChartRates(history: BatteryHistory, nowMs: number): number[] {
  return CHART_RANGES.flatMap((range) => createDrainChart(history, range, nowMs).buckets).flatMap(
    ({ percentPerHour }) => percentPerHour ?? [],
  );
}

function evaluateLog(fileName: string, observations: BatteryObservation[]): void {
  let history = EMPTY_HISTORY;
  let baselineSampleCount = 0;
  const rates: number[] = [];
  for (const observation of observations) {
    history = processObservation(history, observation).history;
    baselineSampleCount += getBaselineRate(history.samples) === null ? 0 : 1;
    rates.push(...listChartRates(history, observation.wallTimeMs));
  }
  const { alerts } = replayObservations(observations);
  const drainAlertCount = alerts.filter(({ kind }) => kind === 'batteryDrain').length;
  const invalidRateCount = rates.filter((rate) => rate < 0 || !Number.isFinite(rate)).length;
  printFigure(`${fileName}: drain alerts`, drainAlertCount, '', { atMost: 1 });
  printFigure(`${fileName}: temperature alerts`, alerts.length - drainAlertCount, '');
  printRate(`${fileName}: samples with a baseline`, baselineSampleCount, observations.length);
  printRate(`${fileName}: invalid chart rates`, invalidRateCount, rates.length, { atMost: 0 });
}

function createPhones(): SimulatedPhone[] {
  const createRatio = (min: number, max: number): fc.Arbitrary<number> =>
    fc.noBias(fc.integer({ min, max })).map((percent) => percent / 100);
  const phone = fc.record({
    idleRate: createRatio(100, 300),
    nightFactors: fc.array(createRatio(70, 140), { minLength: 7, maxLength: 7 }),
  });
  return fc.sample(phone, { seed: 1, numRuns: SIMULATED_PHONE_COUNT });
}

function countAlerts(
  { idleRate, nightFactors }: SimulatedPhone,
  createNight: NightPattern,
): number {
  const phases = nightFactors.flatMap((factor) => [
    ...createNight(idleRate * factor),
    ...DAY_PHASES,
  ]);
  return simulateUsage(phases).alerts.length;
}

function evaluateSimulatedPhones(label: string, createNight: NightPattern): void {
  const phones = createPhones();
  const quietPhones = phones.filter((phone) => countAlerts(phone, createNight) === 0);
  const falseAlertCount = phones.length - quietPhones.length;
  printRate(`${label}: normal week, any alert`, falseAlertCount, phones.length, { atMost: 0 });
  for (const factor of ABNORMAL_NIGHT_FACTORS) {
    const detectedCount = quietPhones
      .map((phone) => ({ ...phone, nightFactors: [...phone.nightFactors, factor] }))
      .filter((phone) => countAlerts(phone, createNight) === 1).length;
    printRate(`${label}: ${factor}x night, exactly one`, detectedCount, phones.length);
  }
}

export default function evaluateBatteryAlerts(dataDirectory: string): void {
  const logDirectory = path.join(dataDirectory, 'battery');
  const logs = readTable(path.join(logDirectory, 'index.tsv'), z.object({ file: z.string() }));
  for (const { file } of logs) {
    evaluateLog(file, convertRows(readTable(path.join(logDirectory, file), rowSchema)));
  }
  for (const [label, createNight] of Object.entries(NIGHT_PATTERNS)) {
    evaluateSimulatedPhones(label, createNight);
  }
}
