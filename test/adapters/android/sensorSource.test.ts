import { createFakeBinding, createTestEventQueue, silenceLoggedFailures } from './fakeBindings';
import { createAndroidSensorSource } from '../../../src/adapters/android/sensorSource';

function setUpSensors() {
  const binding = createFakeBinding({
    startAccelerometer: jest.fn(),
    stopAccelerometer: jest.fn(),
    startProximitySensor: jest.fn(),
    stopProximitySensor: jest.fn(),
    startPlugReceiver: jest.fn(),
    stopPlugReceiver: jest.fn(),
    isPluggedIn: async () => true,
  });
  const { eventQueue, enqueueEvent } = createTestEventQueue();
  eventQueue.startDelivery();
  const sensorSource = createAndroidSensorSource(binding, eventQueue);
  return { binding, enqueueEvent, sensorSource, handler: jest.fn() };
}

silenceLoggedFailures();

describe.each([
  ['onAccelerationBatch', 'startAccelerometer', 'stopAccelerometer'],
  ['onProximityReading', 'startProximitySensor', 'stopProximitySensor'],
  ['onPlugChange', 'startPlugReceiver', 'stopPlugReceiver'],
])('%s', (subscriptionName, startName, stopName) => {
  it('starts its source on subscription', () => {
    const { binding, sensorSource, handler } = setUpSensors();

    sensorSource[subscriptionName](handler);

    expect(binding[startName]).toHaveBeenCalledTimes(1);
  });

  it('stops its source when the subscription ends', () => {
    const { binding, sensorSource, handler } = setUpSensors();
    const unsubscribe = sensorSource[subscriptionName](handler);

    unsubscribe();

    expect(binding[stopName]).toHaveBeenCalledTimes(1);
  });
});

it('delivers the samples of an acceleration batch', () => {
  const { binding, sensorSource, handler } = setUpSensors();
  const samples = [{ timeMs: 20, x: 0.1, y: 0, z: 9.81 }];
  sensorSource.onAccelerationBatch(handler);

  binding.sendEvent('onAccelerationBatch', { samples });

  expect(handler).toHaveBeenCalledWith(samples);
});

it('drops a batch with a sample that is not finite', () => {
  const { binding, sensorSource, handler } = setUpSensors();
  sensorSource.onAccelerationBatch(handler);

  binding.sendEvent('onAccelerationBatch', { samples: [{ timeMs: 20, x: NaN, y: 0, z: 0 }] });

  expect(handler).not.toHaveBeenCalled();
});

it.each([
  { distanceCm: 0, maximumRangeCm: 1, isNear: true },
  { distanceCm: 1, maximumRangeCm: 1, isNear: false },
  { distanceCm: 3, maximumRangeCm: 100, isNear: true },
  { distanceCm: 5, maximumRangeCm: 100, isNear: false },
])('reads $distanceCm of $maximumRangeCm cm as isNear $isNear', ({ isNear, ...distances }) => {
  const { binding, sensorSource, handler } = setUpSensors();
  sensorSource.onProximityReading(handler);

  binding.sendEvent('onProximityChange', { timeMs: 40, ...distances });

  expect(handler).toHaveBeenCalledWith({ timeMs: 40, isNear });
});

it('delivers a queued unplug event', () => {
  const { enqueueEvent, sensorSource, handler } = setUpSensors();
  sensorSource.onPlugChange(handler);

  enqueueEvent('plugChanged', { isPluggedIn: false });

  expect(handler).toHaveBeenCalledWith(false);
});

it('reports the native plug state', async () => {
  await expect(setUpSensors().sensorSource.isPluggedIn()).resolves.toBe(true);
});
