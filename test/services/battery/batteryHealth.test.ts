import {
  estimateHealth,
  getImpliedCapacityMah,
  parseCapacityMah,
} from '../../../src/services/battery/batteryHealth';
import {
  createDays,
  createObservations,
  replayObservations,
  simulateUsage,
} from '../../fakes/batterySignals';

function createDaysAtCapacity(dayCount, capacityMah) {
  return createDays(dayCount, 1).map((phase) => ({ ...phase, capacityMah }));
}

it.each([
  ['a counter in µAh', { chargeCounter: 3_200_000 }, 4000],
  ['a counter in mAh', { chargeCounter: 3200 }, 4000],
  ['an implausible counter', { chargeCounter: 80 }, null],
  ['no counter', { chargeCounter: null }, null],
  ['a low level', { chargeCounter: 400_000, levelPercent: 10 }, null],
  ['a charging battery', { chargeCounter: 3_200_000, isCharging: true }, null],
])('derives the capacity from %s', (_description, fields, expected) => {
  expect(getImpliedCapacityMah({ levelPercent: 80, isCharging: false, ...fields })).toBe(expected);
});

it.each([
  ['few samples', { hours: 6, percentPerHour: 5 }],
  ['a narrow range of levels', { hours: 24, percentPerHour: 0.5 }],
])('is still measuring after %s', (_description, phase) => {
  expect(simulateUsage([phase]).history.capacity).toBeNull();
});

it('estimates nothing from a counter that never changes', () => {
  const observations = createObservations(createDays(3, 1)).map((observation) => ({
    ...observation,
    reading: { ...observation.reading, chargeCounter: 3_000_000 },
  }));

  expect(replayObservations(observations).history.capacity).toBeNull();
});

it('compares the capacity with the rated one', () => {
  const { capacity } = simulateUsage(createDaysAtCapacity(2, 4000)).history;

  expect(estimateHealth(capacity, 5000)).toMatchObject({ percent: 80, reference: 'rated' });
});

it('compares the capacity with its peak when no rated one is known', () => {
  const phases = [...createDaysAtCapacity(1, 4000), ...createDaysAtCapacity(5, 3600)];

  const { capacity } = simulateUsage(phases).history;

  expect(estimateHealth(capacity, null)).toMatchObject({ percent: 90, reference: 'peak' });
});

it('limits health to 100 %', () => {
  expect(estimateHealth({ latestMah: 5200, peakMah: 5200 }, 5000).percent).toBe(100);
});

it.each([
  ['4500', 4500],
  [' 4,500 mAh ', 4500],
  ['4.500', 4500],
  ['10 000MAH', 10_000],
  ['4.5', null],
  ['-4500', null],
  ['45000', null],
  ['', null],
])('parses the capacity %j as %s', (text, expected) => {
  expect(parseCapacityMah(text)).toBe(expected);
});
