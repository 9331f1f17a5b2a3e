import { DAY_MS, HOUR_MS } from '../../../src/constants/time';
import {
  createDays,
  createInterruptedRest,
  SIGNAL_START_MS,
  simulateUsage,
} from '../../fakes/batterySignals';

function listAlertsAfterBaseline(phases) {
  return simulateUsage([...createDays(4, 1), ...phases]).alerts;
}

describe('the drain alert', () => {
  it('is not raised by a steady week at 1 %/h', () => {
    const phases = [
      { hours: 83, percentPerHour: 1 },
      { hours: 2, percentPerHour: -50 },
      { hours: 83, percentPerHour: 1 },
    ];

    expect(simulateUsage(phases).alerts).toEqual([]);
  });

  it.each([0.8, 1, 1.3, 2, 3.5])('is raised once by a night at three times %s %%/h', (idleRate) => {
    const { alerts } = simulateUsage([...createDays(6, idleRate), ...createDays(1, 3 * idleRate)]);

    expect(alerts).toMatchObject([{ kind: 'batteryDrain' }]);
  });

  it('reports the measured rate beside the baseline', () => {
    expect(listAlertsAfterBaseline([{ hours: 8, percentPerHour: 4 }])).toMatchObject([
      { percentPerHour: 4, baselinePercentPerHour: 1 },
    ]);
  });

  it('is raised when Doze delays samples to one an hour', () => {
    const phases = [{ hours: 8, percentPerHour: 3, sampleIntervalMs: HOUR_MS }];

    expect(listAlertsAfterBaseline(phases)).toHaveLength(1);
  });

  it('is raised on a phone whose screen lights up every hour', () => {
    const phases = [...createInterruptedRest(24, 1), ...createInterruptedRest(8, 5)];

    expect(simulateUsage(phases).alerts).toMatchObject([{ kind: 'batteryDrain' }]);
  });

  it('is not raised by rounding that favours the screen-off intervals', () => {
    // 1.6 %/h at rest, but each rest crosses a whole percent and so reads as 4 %/h.
    const cycle = [
      { hours: 0.25, percentPerHour: 1.6 },
      { hours: 0.25, percentPerHour: 2.4, screenActivity: 'changed' },
    ];
    const phases = [{ hours: 0.25, percentPerHour: 1.2 }, ...Array(24).fill(cycle).flat()];

    expect(listAlertsAfterBaseline(phases)).toEqual([]);
  });

  it.each([
    ['exactly twice the baseline', { hours: 8, percentPerHour: 2 }],
    ['drain with the screen on', { hours: 8, percentPerHour: 9, isScreenOn: true }],
    ['screen use between samples', { hours: 8, percentPerHour: 9, screenActivity: 'changed' }],
    ['an unobserved screen', { hours: 8, percentPerHour: 9, screenActivity: 'unobserved' }],
    ['drain across gaps', { hours: 8, percentPerHour: 9, sampleIntervalMs: 2 * HOUR_MS }],
    ['one step of 15 points', { hours: 0.25, percentPerHour: 60 }],
    ['a clock that is set back', { hours: 8, percentPerHour: 1, clockChangeMs: -3 * HOUR_MS }],
  ])('is not raised by %s', (_description, phase) => {
    const idlePhase = { hours: 4, percentPerHour: 1 };

    expect(listAlertsAfterBaseline([idlePhase, phase, idlePhase])).toEqual([]);
  });

  it('is not raised by a screen-off run below 2 hours', () => {
    const phases = [
      { hours: 1.75, percentPerHour: 12 },
      { hours: 1, percentPerHour: 4, isScreenOn: true },
    ];

    expect(listAlertsAfterBaseline(phases)).toEqual([]);
  });

  it('treats a baseline below 1 %/h as 1 %/h', () => {
    expect(simulateUsage([...createDays(4, 0.3), ...createDays(1, 1.8)]).alerts).toEqual([]);
  });

  it('is not raised before 12 screen-off hours are measured', () => {
    const phases = [
      { hours: 8, percentPerHour: 1 },
      { hours: 3, percentPerHour: 9 },
    ];

    expect(simulateUsage(phases).alerts).toEqual([]);
  });

  it.each([
    ['screen use', { hours: 0.5, percentPerHour: 9, isScreenOn: true }],
    ['normal drain', { hours: 3, percentPerHour: 1 }],
    ['a reboot', { hours: 0.25, percentPerHour: 1, isAfterReboot: true }],
    ['a clock change', { hours: 0.25, percentPerHour: 5, clockChangeMs: 30 * DAY_MS }],
  ])('is raised once for a night interrupted by %s', (_description, interruption) => {
    const drainPhase = { hours: 4, percentPerHour: 5 };

    expect(listAlertsAfterBaseline([drainPhase, interruption, drainPhase])).toHaveLength(1);
  });

  it('is raised once for consecutive abnormal nights', () => {
    expect(listAlertsAfterBaseline(createDays(3, 4))).toHaveLength(1);
  });

  it('is raised again after a normal night', () => {
    const phases = [4, 1, 4].flatMap((idleRate) => createDays(1, idleRate));

    expect(listAlertsAfterBaseline(phases)).toHaveLength(2);
  });
});

it('limits an abnormal period to the hours of high drain', () => {
  const { history } = simulateUsage([
    { hours: 14, percentPerHour: 1 },
    { hours: 3, percentPerHour: 8 },
    { hours: 3, percentPerHour: 1 },
  ]);

  expect(history.abnormalPeriods).toMatchObject([
    { startMs: SIGNAL_START_MS + 14 * HOUR_MS, endMs: SIGNAL_START_MS + 17 * HOUR_MS },
  ]);
});

it.each([
  [[45], 0],
  [[45.1], 1],
  [[46, 48, 47], 1],
  [[46, 44, 46], 1],
  [[46, 42, 46], 2],
])('raises for the temperatures %j this many alerts: %i', (temperatures, expectedCount) => {
  const phases = temperatures.map((temperatureCelsius) => ({
    hours: 0.25,
    percentPerHour: 1,
    temperatureCelsius,
  }));

  expect(simulateUsage(phases).alerts).toHaveLength(expectedCount);
});
