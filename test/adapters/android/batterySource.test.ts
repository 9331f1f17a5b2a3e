import { createTestEventQueue } from './fakeBindings';
import { createAndroidBatterySource } from '../../../src/adapters/android/batterySource';

const NATIVE_READING = {
  level: 76,
  scale: 100,
  plugType: 0,
  temperature: 312,
  chargeCounter: 3000,
};

function createSource(fields = {}) {
  const binding = {
    readBattery: async () => ({ ...NATIVE_READING, ...fields }),
    startSampling: jest.fn(),
  };
  const { eventQueue, enqueueEvent } = createTestEventQueue();
  eventQueue.startDelivery();
  return { binding, enqueueEvent, source: createAndroidBatterySource(binding, eventQueue) };
}

it.each([
  [{ level: 128, scale: 255 }, { levelPercent: 50 }],
  [{ plugType: 0 }, { isCharging: false }],
  [{ plugType: 4 }, { isCharging: true }],
  [{ temperature: 453 }, { temperatureCelsius: 45.3 }],
  [{ temperature: null }, { temperatureCelsius: null }],
  [{ chargeCounter: 3_100_000 }, { chargeCounter: 3_100_000 }],
  [{ chargeCounter: 0 }, { chargeCounter: null }],
  [{ chargeCounter: -(2 ** 31) }, { chargeCounter: null }],
])('reads %j as %j', async (fields, expected) => {
  expect(await createSource(fields).source.readBattery()).toMatchObject(expected);
});

it.each([{ level: null }, { level: -1 }, { scale: 0 }])(
  'rejects the reading %j',
  async (fields) => {
    await expect(createSource(fields).source.readBattery()).rejects.toThrow();
  },
);

it('sets the native alarm on subscription', () => {
  const { binding, source } = createSource();

  source.onSampleDue(jest.fn());

  expect(binding.startSampling).toHaveBeenCalledTimes(1);
});

it('delivers a queued alarm', () => {
  const { enqueueEvent, source } = createSource();
  const handler = jest.fn();
  source.onSampleDue(handler);

  enqueueEvent('batterySampleDue', {});

  expect(handler).toHaveBeenCalledTimes(1);
});
