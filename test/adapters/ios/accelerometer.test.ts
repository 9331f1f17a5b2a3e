import { createAccelerationSubscription } from '../../../src/adapters/ios/accelerometer';
import { createNativeEvent } from '../common/libraryDoubles';

function recordBatches(measurementCount) {
  const accelerometer = { ...createNativeEvent(), setUpdateInterval: jest.fn() };
  const subscribe = createAccelerationSubscription(accelerometer, {
    getSleepDurationMs: () => 60_000,
  });
  const batches = [];
  const unsubscribe = subscribe((batch) => batches.push(batch));
  for (let index = 0; index < measurementCount; index += 1) {
    accelerometer.emit({ timestamp: 2 + index * 0.02, x: 1, y: 2, z: -1 });
  }
  return { accelerometer, batches, unsubscribe };
}

it('delivers batches of 100 ms', () => {
  expect(recordBatches(12).batches.map((batch) => batch.length)).toEqual([5, 5]);
});

it("converts g to m/s² with Android's sign", () => {
  expect(recordBatches(5).batches[0][0]).toMatchObject({ x: -9.80665, y: -19.6133, z: 9.80665 });
});

it('adds the time asleep to the timestamps', () => {
  expect(recordBatches(5).batches[0][0].timeMs).toBe(62_000);
});

it('stops the sensor after the last subscriber', () => {
  const { accelerometer, unsubscribe } = recordBatches(0);

  unsubscribe();

  expect(accelerometer.getListenerCount()).toBe(0);
});
