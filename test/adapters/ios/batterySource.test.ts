import { createIosBatterySource } from '../../../src/adapters/ios/batterySource';
import { HOUR_MS } from '../../../src/constants/time';
import { FakeClock } from '../../fakes/fakeClock';

function createSource(level, scheduler = new FakeClock()) {
  return createIosBatterySource(
    { getBatteryLevelAsync: async () => level },
    { scheduler, sensorSource: { isPluggedIn: async () => true } },
  );
}

it('reads the level as a whole percent, without diagnostics', async () => {
  expect(await createSource(0.550000011).readBattery()).toEqual({
    levelPercent: 55,
    isCharging: true,
    temperatureCelsius: null,
    chargeCounter: null,
  });
});

it('rejects an unknown level', async () => {
  await expect(createSource(-1).readBattery()).rejects.toThrow();
});

it('requests a sample every 15 minutes while subscribed', async () => {
  const clock = new FakeClock();
  const handler = jest.fn();
  const unsubscribe = createSource(0.5, clock).onSampleDue(handler);

  await clock.advanceTime(HOUR_MS);
  unsubscribe();
  await clock.advanceTime(HOUR_MS);

  expect(handler).toHaveBeenCalledTimes(4);
});
