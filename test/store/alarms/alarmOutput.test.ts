import { armAndWait, getSoundingCauses, startArmedApp } from './armedApp';
import { alarmTestStarted } from '../../../src/store/alarms/alarmsSlice';
import { createTestDevice, startApp } from '../../support/startApp';

async function startSoundingAlarm(changes = {}) {
  const app = await startArmedApp('charger', changes);
  app.device.sensorSource.setPlugged(false);
  return app;
}

describe('a sounding alarm', () => {
  it('uses the settings of its mode', async () => {
    const settings = {
      soundId: 'bell',
      volumePercent: 80,
      shouldVibrate: false,
      shouldFlash: true,
    };

    const { device } = await startSoundingAlarm(settings);

    expect(device.alarmPlayer.output).toMatchObject(settings);
  });

  it('shows over the keyguard', async () => {
    const { device } = await startSoundingAlarm();

    expect(device.activityControl.alarmScreenText).toMatchObject({
      title: 'This phone was unplugged',
    });
  });

  it('leaves the keyguard once stopped', async () => {
    const app = await startSoundingAlarm();

    await app.unlockApp();

    expect(app.device.activityControl.alarmScreenText).toBeNull();
  });

  it('moves a raised task back once stopped', async () => {
    const app = await startSoundingAlarm();

    await app.unlockApp();

    expect(app.device.appLifecycle.isForeground()).toBe(false);
  });

  it('keeps the screen awake', async () => {
    const { device } = await startSoundingAlarm();

    expect(device.screenWake.isKeptAwake).toBe(true);
  });

  it('pauses during a call', async () => {
    const app = await startSoundingAlarm();

    app.device.telephony.setInCall(true);

    expect(getSoundingCauses(app)).toEqual([]);
  });

  it('resumes after a call', async () => {
    const app = await startSoundingAlarm();
    app.device.telephony.setInCall(true);

    app.device.telephony.setInCall(false);

    expect(getSoundingCauses(app)).toEqual(['charger']);
  });

  it('resumes after a call that outlasts its duration', async () => {
    const app = await startSoundingAlarm({ durationSec: 10 });
    app.device.telephony.setInCall(true);
    await app.advanceTime(20_000);

    app.device.telephony.setInCall(false);

    expect(getSoundingCauses(app)).toEqual(['charger']);
  });
});

describe('an alarm test', () => {
  it('sounds without a cause', async () => {
    const { device, store } = await startApp();

    store.dispatch(alarmTestStarted('motion'));

    expect(device.alarmPlayer.output).toMatchObject({ causes: [], soundId: 'siren' });
  });

  it('ends after 5 s', async () => {
    const app = await startApp();
    app.store.dispatch(alarmTestStarted('motion'));

    await app.advanceTime(5000);

    expect(app.device.alarmPlayer.output).toBeNull();
  });
});

describe('an armed alarm on iOS', () => {
  it('keeps the screen awake', async () => {
    const app = await startApp(createTestDevice('ios'));

    await armAndWait(app, 'motion');

    expect(app.device.screenWake.isKeptAwake).toBe(true);
  });

  it('notifies the owner who leaves the app', async () => {
    const app = await startApp(createTestDevice('ios'));
    await armAndWait(app, 'motion');

    app.device.activityControl.moveToBack();
    await app.advanceTime(100);

    expect(app.device.notifier.notifications).toMatchObject([
      { title: 'Motion alarm will not ring' },
    ]);
  });
});
