import { setImmediate } from 'node:timers/promises';

import { createFakeBinding, silenceLoggedFailures } from './fakeBindings';
import { createAndroidBatterySource } from '../../../src/adapters/android/batterySource';

const NATIVE_READING = {
  level: 76,
  scale: 100,
  plugType: 0,
  temperature: 312,
  chargeCounter: 3000,
};

function createSource(fields = {}) {
  const binding = createFakeBinding({
    readBattery: async () => ({ ...NATIVE_READING, ...fields }),
    startSampling: jest.fn(),
    isSampleDue: () => false,
    finishSample: jest.fn(),
  });
  return { binding, source: createAndroidBatterySource(binding) };
}

async function fireAlarm(handler) {
  const { binding, source } = createSource();
  source.onSampleDue(handler);
  binding.sendEvent('onSampleDue');
  await setImmediate();
  return binding;
}

silenceLoggedFailures();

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

it('calls the handler once per alarm', async () => {
  const handler = jest.fn(async () => {});

  await fireAlarm(handler);

  expect(handler).toHaveBeenCalledTimes(1);
});

it('delivers the alarm that started the process', () => {
  const { binding, source } = createSource();
  const handler = jest.fn(async () => {});
  binding.isSampleDue = () => true;

  source.onSampleDue(handler);

  expect(handler).toHaveBeenCalledTimes(1);
});

it('keeps the wake lock while the handler is pending', async () => {
  const binding = await fireAlarm(() => new Promise(() => {}));

  expect(binding.finishSample).not.toHaveBeenCalled();
});

it.each([
  ['resolves', () => Promise.resolve()],
  ['rejects', () => Promise.reject(new Error('Simulated failure'))],
])('releases the wake lock when the handler %s', async (_outcome, handler) => {
  const binding = await fireAlarm(handler);

  expect(binding.finishSample).toHaveBeenCalledTimes(1);
});
