import { createProximitySubscription } from '../../../src/adapters/ios/proximity';
import { createNativeEvent } from '../common/libraryDoubles';

function subscribeToCoveredSensor() {
  const device = {
    ...createNativeEvent(),
    getElapsedMs: () => 500,
    startProximityMonitoring: async () => device.emit({ isNear: true }),
    stopProximityMonitoring: jest.fn(async () => {}),
  };
  const subscribe = createProximitySubscription(device);
  const states = [];
  const unsubscribe = subscribe(({ isNear }) => states.push(isNear));
  return { device, states, subscribe, unsubscribe };
}

it('delivers the current reading on subscription', () => {
  expect(subscribeToCoveredSensor().states).toEqual([true]);
});

it('delivers only changed readings', () => {
  const { device, states } = subscribeToCoveredSensor();

  device.emit({ isNear: true });
  device.emit({ isNear: false });

  expect(states).toEqual([true, false]);
});

it('delivers the current reading to a second subscriber', () => {
  const handler = jest.fn();

  subscribeToCoveredSensor().subscribe(handler);

  expect(handler).toHaveBeenCalledWith({ timeMs: 500, isNear: true });
});

it('stops the sensor after the last subscriber', () => {
  const { device, unsubscribe } = subscribeToCoveredSensor();

  unsubscribe();

  expect(device.stopProximityMonitoring).toHaveBeenCalledTimes(1);
});
