import fc from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import { CHART_RANGES, createDrainChart } from '../../../src/services/battery/drainChart';
import { estimateRemainingMs } from '../../../src/services/battery/drainSummary';
import { SIGNAL_START_MS, simulateUsage } from '../../fakes/batterySignals';

function createChart(phases, range = 'day', startMs = SIGNAL_START_MS) {
  const { history } = simulateUsage(phases, startMs);
  return createDrainChart(history, range, history.samples.at(-1).timeMs - 1);
}

describe('createDrainChart', () => {
  it.each([
    ['screenOff', 4, { hours: 2, percentPerHour: 4 }],
    ['screenOn', 8, { hours: 2, percentPerHour: 8, screenActivity: 'changed' }],
    ['screenUnknown', 8, { hours: 2, percentPerHour: 8, screenActivity: 'unobserved' }],
    ['charging', null, { hours: 2, percentPerHour: -8 }],
    ['gap', null, { hours: 2, percentPerHour: 8, sampleIntervalMs: 2 * HOUR_MS }],
  ])('gives a %s hour the rate %s', (state, percentPerHour, phase) => {
    expect(createChart([phase]).buckets.at(-1)).toMatchObject({ state, percentPerHour });
  });

  it('marks the hours of an abnormal period', () => {
    const { buckets } = createChart([
      { hours: 14, percentPerHour: 1 },
      { hours: 3, percentPerHour: 8 },
      { hours: 2, percentPerHour: 1 },
    ]);

    expect(buckets.filter(({ state }) => state === 'abnormal')).toHaveLength(3);
  });

  it('divides an interval between the hours that it spans', () => {
    const phases = [{ hours: 1, percentPerHour: 6, sampleIntervalMs: HOUR_MS }];

    const { buckets } = createChart(phases, 'day', SIGNAL_START_MS + 30 * MINUTE_MS);

    expect(buckets.slice(-2)).toMatchObject([{ percentPerHour: 6 }, { percentPerHour: 6 }]);
  });

  it('has one bucket per day of the week', () => {
    const phases = [1, 2].map((percentPerHour) => ({ hours: 24, percentPerHour }));

    const rates = createChart(phases, 'week').buckets.map((bucket) => bucket.percentPerHour);

    expect(rates).toEqual([null, null, null, null, null, 1, 2]);
  });

  it('leaves charging out of the average', () => {
    const phases = [4, -20].map((percentPerHour) => ({ hours: 5, percentPerHour }));

    expect(createChart(phases).averagePercentPerHour).toBe(4);
  });

  it('keeps every rate in range across charging, gaps, reboots and clock changes', () => {
    const phase = fc.record({
      hours: fc.integer({ min: 1, max: 4 }),
      percentPerHour: fc.integer({ min: -50, max: 20 }),
      sampleIntervalMs: fc.integer({ min: MINUTE_MS, max: 2 * HOUR_MS }),
      clockChangeMs: fc.oneof(fc.constant(0), fc.integer({ min: -DAY_MS, max: DAY_MS })),
      isAfterReboot: fc.boolean(),
    });
    // A time zone only moves the bucket boundaries relative to the samples.
    const zoneOffset = fc.integer({ min: -48, max: 56 }).map((count) => count * 15 * MINUTE_MS);
    const range = fc.constantFrom(...CHART_RANGES);

    fc.assert(
      fc.property(fc.array(phase), range, zoneOffset, (phases, chartRange, offsetMs) => {
        const chart = createChart(phases, chartRange, SIGNAL_START_MS + offsetMs);
        const rates = [
          chart.averagePercentPerHour,
          ...chart.buckets.map((bar) => bar.percentPerHour),
        ];

        expect(rates.filter((rate) => rate !== null && !(rate >= 0 && rate <= 25))).toEqual([]);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('estimateRemainingMs', () => {
  function estimateAfter(phase, { isCharging = false, delayMs = 0 } = {}) {
    const { samples } = simulateUsage([phase]).history;
    const { levelPercent, timeMs } = samples.at(-1);
    return estimateRemainingMs(samples, { levelPercent, isCharging }, timeMs + delayMs);
  }

  it('extrapolates the measured drain', () => {
    expect(estimateAfter({ hours: 10, percentPerHour: 4 })).toBe(15 * HOUR_MS);
  });

  it.each([
    ['while charging', { hours: 10, percentPerHour: 4 }, { isCharging: true }],
    ['from a short history', { hours: 3, percentPerHour: 10 }, {}],
    ['from one idle night', { hours: 9, percentPerHour: 1 }, {}],
    ['from stale samples', { hours: 10, percentPerHour: 4 }, { delayMs: DAY_MS }],
  ])('gives no estimate %s', (_description, phase, options) => {
    expect(estimateAfter(phase, options)).toBeNull();
  });
});
