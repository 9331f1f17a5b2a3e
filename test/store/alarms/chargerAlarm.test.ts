import { getModeStatus, getSoundingCauses, startArmedApp } from './armedApp';
import { selectArmingRefusal } from '../../../src/store/alarms/alarmSelectors';
import { armMode } from '../../../src/store/alarms/armingThunks';
import { startApp } from '../../support/startApp';

async function unplugDuringCountdown() {
  const app = await startApp();
  app.device.sensorSource.setPlugged(true);
  await app.store.dispatch(armMode('charger'));
  app.device.sensorSource.setPlugged(false);
  await app.advanceTime(11_000);
  return app;
}

describe('the charger alarm', () => {
  it('refuses to arm without a charger', async () => {
    const { store } = await startApp();

    await store.dispatch(armMode('charger'));

    expect(selectArmingRefusal(store.getState())).toBe('notCharging');
  });

  it('refuses to arm when the plug state cannot be read', async () => {
    const { device, store } = await startApp();
    jest.spyOn(device.sensorSource, 'isPluggedIn').mockRejectedValue(new Error('Read failed'));

    await store.dispatch(armMode('charger'));

    expect(selectArmingRefusal(store.getState())).toBe('plugStateUnreadable');
  });

  it('stays off when unplugged during the countdown', async () => {
    expect(getModeStatus(await unplugDuringCountdown(), 'charger')).toBe('off');
  });

  it('reports an unplug during the countdown', async () => {
    const { store } = await unplugDuringCountdown();

    expect(selectArmingRefusal(store.getState())).toBe('unpluggedDuringCountdown');
  });

  it('sounds synchronously, before any write', async () => {
    const app = await startArmedApp('charger');

    app.device.sensorSource.setPlugged(false);

    expect(getSoundingCauses(app)).toEqual(['charger']);
  });

  it('does not read armed while the service is stopped', async () => {
    const app = await startArmedApp('charger');

    app.device.guardService.stopService();

    expect(getModeStatus(app, 'charger')).toBe('serviceStopped');
  });
});
