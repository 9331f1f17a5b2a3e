import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import { MIN_INTERVAL_MS } from '../../../src/services/battery/batteryHistory';
import { listIntervals } from '../../../src/services/battery/drainIntervals';
import { createDays, SIGNAL_START_MS, simulateUsage } from '../../fakes/batterySignals';
import { STORAGE_BUDGET_BYTES } from '../../support/storageBudgets';

const IDLE_HOUR = { hours: 1, percentPerHour: 1 };

it('drops samples after 7 days', () => {
  const { history } = simulateUsage(createDays(8, 1));

  expect(history.samples[0].timeMs).toBe(SIGNAL_START_MS + DAY_MS);
});

it('stores one sample in 5 minutes at most', () => {
  const { history } = simulateUsage([{ ...IDLE_HOUR, sampleIntervalMs: MINUTE_MS }]);

  expect(history.samples).toHaveLength(13);
});

it('stays below the storage budget at the highest sampling rate', () => {
  const { history } = simulateUsage([
    { ...IDLE_HOUR, screenActivity: 'unobserved', temperatureCelsius: -10.5, capacityMah: 20_000 },
  ]);
  const samples = Array((7 * DAY_MS) / MIN_INTERVAL_MS + 1).fill(history.samples[1]);

  expect(JSON.stringify({ ...history, samples }).length).toBeLessThan(STORAGE_BUDGET_BYTES.battery);
});

it.each([-365 * DAY_MS, -HOUR_MS, HOUR_MS, 365 * DAY_MS])(
  'preserves the intervals across a clock change of %i ms',
  (clockChangeMs) => {
    const { history } = simulateUsage([IDLE_HOUR, { ...IDLE_HOUR, clockChangeMs }]);

    const durations = listIntervals(history.samples).map(({ startMs, endMs }) => endMs - startMs);
    expect(durations).toEqual(Array(8).fill(15 * MINUTE_MS));
  },
);

it('treats the interval across a reboot as a gap', () => {
  const { history } = simulateUsage([{ hours: 0.25, percentPerHour: 8, isAfterReboot: true }]);

  expect(history.samples[1].intervalState).toBe('gap');
});
