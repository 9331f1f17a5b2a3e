import { createTestEventQueue, silenceLoggedFailures } from './fakeBindings';
import { createHardwareUseSource } from '../../../src/adapters/android/hardwareUseSource';

silenceLoggedFailures();

function createSource(usageEvents = []) {
  const binding = {
    startClientMonitor: jest.fn(),
    stopClientMonitor: jest.fn(),
    listUsageEvents: async () => usageEvents,
  };
  const { eventQueue, enqueueEvent } = createTestEventQueue();
  eventQueue.startDelivery();
  return { binding, enqueueEvent, source: createHardwareUseSource(binding, eventQueue) };
}

it('delivers the clients of a sensor', () => {
  const { enqueueEvent, source } = createSource();
  const handler = jest.fn();
  source.onClientsChange(handler);
  const clients = { sensor: 'camera', clientIds: ['0'], timeMs: 1000 };

  enqueueEvent('sensorClientsChanged', clients);

  expect(handler).toHaveBeenCalledWith(clients);
});

it('drops a report of an unknown sensor', () => {
  const { enqueueEvent, source } = createSource();
  const handler = jest.fn();
  source.onClientsChange(handler);

  enqueueEvent('sensorClientsChanged', { sensor: 'torch', clientIds: ['0'], timeMs: 1000 });

  expect(handler).not.toHaveBeenCalled();
});

it('stops the native monitor when the last subscriber leaves', () => {
  const { binding, source } = createSource();
  const unsubscribe = source.onClientsChange(jest.fn());

  unsubscribe();

  expect(binding.stopClientMonitor).toHaveBeenCalledTimes(1);
});

it('accepts a usage event without a class name', async () => {
  const events = [{ type: 'screenOff', packageName: 'android', className: null, timeMs: 5 }];

  expect(await createSource(events).source.listUsageEvents(['screenOff'], 0, 10)).toEqual(events);
});

it('rejects a malformed usage event', async () => {
  const { source } = createSource([{ type: 'screenOff' }]);

  await expect(source.listUsageEvents(['screenOff'], 0, 10)).rejects.toThrow();
});
