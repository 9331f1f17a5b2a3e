import {
  armAndWait,
  clapThreeTimes,
  getModeStatus,
  getSoundingCauses,
  startArmedApp,
} from './armedApp';
import { selectArmingRefusal } from '../../../src/store/alarms/alarmSelectors';
import { dismissClapAlarm } from '../../../src/store/alarms/alarmThunks';
import { armMode } from '../../../src/store/alarms/armingThunks';
import { notifyOwner } from '../../../src/store/notifications/notificationThunks';
import { selectActiveOverlay } from '../../../src/store/overlay/overlaySelectors';
import { restartApp, startApp } from '../../support/startApp';

async function startSoundingClapAlarm() {
  const app = await startArmedApp('clap');
  await app.advanceTime(30_000);
  await clapThreeTimes(app);
  return app;
}

describe('the clap alarm', () => {
  it('fires with no screen mounted', async () => {
    expect(getSoundingCauses(await startSoundingClapAlarm())).toEqual(['clap']);
  });

  it('closes the microphone while it sounds', async () => {
    const { device } = await startSoundingClapAlarm();

    expect(device.sensorSource.isMicrophoneOpen()).toBe(false);
  });

  it('leaves the app locked after the tap', async () => {
    const { store } = await startSoundingClapAlarm();

    store.dispatch(dismissClapAlarm());

    expect(selectActiveOverlay(store.getState())).toBe('unlock');
  });

  it('listens again after 30 s', async () => {
    const app = await startSoundingClapAlarm();

    await app.advanceTime(31_000);

    expect(getModeStatus(app, 'clap')).toBe('armed');
  });

  it('ignores the tap once a theft alarm has joined it', async () => {
    const app = await startArmedApp('charger');
    await armAndWait(app, 'clap');
    await clapThreeTimes(app);
    app.device.sensorSource.setPlugged(false);

    app.store.dispatch(dismissClapAlarm());

    expect(getSoundingCauses(app)).toEqual(['clap', 'charger']);
  });

  it('refuses to arm without the microphone', async () => {
    const { device, store } = await startApp();
    device.permissions.setStatus('microphone', 'denied');
    device.permissions.requestOutcome = 'denied';

    await store.dispatch(armMode('clap'));

    expect(selectArmingRefusal(store.getState())).toBe('microphoneDenied');
  });

  it('reads paused while another app has the microphone', async () => {
    const app = await startArmedApp('clap');

    app.device.sensorSource.isMicrophoneSilenced = true;
    await app.advanceTime(2000);

    expect(getModeStatus(app, 'clap')).toBe('microphoneBusy');
  });
});

describe('the clap alarm after a restart in the background', () => {
  it('posts "Tap to resume"', async () => {
    const app = await restartApp(await startArmedApp('clap'));

    await app.advanceTime(5000);

    expect(app.device.notifier.notifications).toMatchObject([
      { body: 'Tap to resume listening for claps.' },
    ]);
  });

  it('removes the notification of the previous process', async () => {
    const previousApp = await restartApp(await startArmedApp('clap'));
    await previousApp.advanceTime(5000);

    const app = await restartApp(previousApp);

    expect(app.device.notifier.notifications).toEqual([]);
  });

  it('keeps an alert of the previous process', async () => {
    const previousApp = await startArmedApp('clap');
    await previousApp.store.dispatch(notifyOwner('Alert', 'Body'));

    const app = await restartApp(previousApp);

    expect(app.device.notifier.notifications).toMatchObject([{ title: 'Alert' }]);
  });

  it('is armed again once the app is opened', async () => {
    const app = await restartApp(await startArmedApp('clap'));

    app.device.activityControl.bringToFront();
    await app.advanceTime(500);

    expect(getModeStatus(app, 'clap')).toBe('armed');
  });
});
