import {
  enableAlarm,
  enterWrongPins,
  failScreenLock,
  getMissedReasons,
  getPhotos,
} from './intruderActions';
import { selectGuardDemands } from '../../../src/store/guard/guardSlice';
import { CAPTURE_TIMEOUT_MS } from '../../../src/store/intruders/captureListeners';
import { settingsChanged } from '../../../src/store/settings/settingsSlice';
import {
  createTestDevice,
  flushPromises,
  launchApp,
  restartApp,
  startApp,
} from '../../support/startApp';

async function startInBackground() {
  const app = await startApp();
  app.device.activityControl.moveToBack();
  return app;
}

function getNotificationTitles({ device }) {
  return device.notifier.notifications.map(({ title }) => title);
}

describe('wrong attempts at the screen lock', () => {
  it('takes a photo with no screen mounted', async () => {
    const app = await startInBackground();

    await failScreenLock(app);

    expect(getPhotos(app)).toMatchObject([{ trigger: 'screenLock' }]);
  });

  it('counts separately from the app credential', async () => {
    const app = await startApp();
    await enterWrongPins(app, 2);

    await failScreenLock(app, 2);

    expect(getPhotos(app)).toEqual([]);
  });

  it.each([
    ['the right PIN', (device) => device.deviceAdmin.attemptScreenLock('succeeded')],
    ['a biometric unlock', (device) => device.screenMonitor.emitEvent('deviceUnlocked')],
  ])('counts from zero after %s', async (_name, unlockDevice) => {
    const app = await startInBackground();
    await failScreenLock(app, 2);
    unlockDevice(app.device);

    await failScreenLock(app, 2);

    expect(getPhotos(app)).toEqual([]);
  });

  it('sounds one alarm for six failures', async () => {
    const app = await startInBackground();
    enableAlarm(app);

    await failScreenLock(app, 6);

    expect(app.getEventDetails().filter(({ kind }) => kind === 'alarmTriggered')).toHaveLength(1);
  });

  it('deletes no file after six failures', async () => {
    const app = await startInBackground();
    const paths = [...app.device.privateFiles.files.keys()];

    await failScreenLock(app, 6);

    expect([...app.device.privateFiles.files.keys()]).toEqual(expect.arrayContaining(paths));
  });

  it('is ignored before onboarding has set a credential', async () => {
    const app = await launchApp();

    await failScreenLock(app);

    expect(app.device.privateFiles.files.size).toBe(0);
  });

  it('posts no notification that the intruder could see', async () => {
    const app = await startInBackground();

    await failScreenLock(app);

    expect(getNotificationTitles(app)).toEqual([]);
  });

  it.each([
    [2, []],
    [3, ['Someone tried to unlock your phone']],
  ])('posts, at the unlock after %i failures, %j', async (failureCount, expectedTitles) => {
    const app = await startInBackground();
    await failScreenLock(app, failureCount);

    app.device.deviceAdmin.attemptScreenLock('succeeded');
    app.device.screenMonitor.emitEvent('deviceUnlocked');
    await flushPromises();

    expect(getNotificationTitles(app)).toEqual(expectedTitles);
  });
});

describe('the demand on the guard service', () => {
  it.each([
    ['granted', 'granted', false, { needsCamera: true }],
    ['granted', 'denied', true, { needsCamera: false }],
    ['granted', 'denied', false, null],
    ['denied', 'granted', true, null],
  ])(
    'is, with admin %s, camera %s, alarm %s: %j',
    async (adminStatus, cameraStatus, isAlarmEnabled, expectedDemand) => {
      const device = createTestDevice();
      device.permissions.setStatus('deviceAdmin', adminStatus);
      device.permissions.setStatus('camera', cameraStatus);

      const app = await startApp(device);
      app.store.dispatch(settingsChanged({ isWrongAttemptAlarmEnabled: isAlarmEnabled }));

      expect(selectGuardDemands(app.store.getState()).intruders).toEqual(expectedDemand);
    },
  );
});

describe('a process that started in the background', () => {
  it('counts the failures that were queued before it started', async () => {
    const firstApp = await startInBackground();
    enableAlarm(firstApp);
    await flushPromises();
    firstApp.endProcess();
    await failScreenLock(firstApp);

    const { device } = await launchApp(firstApp.device);

    expect(device.alarmPlayer.output).toMatchObject({ causes: ['wrongAttempt'] });
  });

  it('logs that Android withheld the camera', async () => {
    const app = await restartApp(await startInBackground());

    await failScreenLock(app);

    expect(getMissedReasons(app)).toEqual(['backgroundRestricted']);
  });

  it('takes the photo from the alarm screen', async () => {
    const app = await restartApp(await startInBackground());
    enableAlarm(app);

    await failScreenLock(app);

    expect(getPhotos(app)).toHaveLength(1);
  });

  it('logs the missing photo when Android does not show the alarm screen', async () => {
    const app = await restartApp(await startInBackground());
    enableAlarm(app);
    app.device.activityControl.bringToFront = () => {};
    await failScreenLock(app);

    await app.advanceTime(CAPTURE_TIMEOUT_MS);

    expect(getMissedReasons(app)).toEqual(['backgroundRestricted']);
  });

  it('asks the owner to resume the photos', async () => {
    const app = await restartApp(await startInBackground());

    await app.advanceTime(3000);

    expect(getNotificationTitles(app)).toEqual(['Lock-screen photos are paused']);
  });

  it('removes that notification when the app is opened', async () => {
    const app = await restartApp(await startInBackground());
    await app.advanceTime(3000);

    app.device.activityControl.bringToFront();
    await flushPromises();

    expect(getNotificationTitles(app)).toEqual([]);
  });
});
