import {
  enableAlarm,
  enterWrongPins,
  failScreenLock,
  getMissedReasons,
  getPhotos,
} from './intruderActions';
import { recordFailure } from '../../../src/store/attempts/attemptThunks';
import { CAPTURE_TIMEOUT_MS } from '../../../src/store/intruders/captureListeners';
import {
  selectIsCaptureRunning,
  selectIsLatestPhotoMissed,
} from '../../../src/store/intruders/intruderSelectors';
import { createTestDevice, flushPromises, restartApp, startApp } from '../../support/startApp';

async function startWithHangingCamera() {
  const app = await startApp();
  app.device.foregroundCamera.outcome = 'hanging';
  return app;
}

describe('wrong attempts in the app', () => {
  it.each([
    [2, 0],
    [3, 1],
    [5, 1],
    [6, 2],
    [9, 3],
  ])('leaves, after %i failures, %i photos', async (failureCount, expectedPhotoCount) => {
    const app = await startApp();

    for (let index = 0; index < failureCount; index += 1) {
      await app.store.dispatch(recordFailure('credential', 'appUnlock'));
    }
    await flushPromises();

    expect(getPhotos(app)).toHaveLength(expectedPhotoCount);
  });

  it.each(['android', 'ios'])('describes the photo on %s', async (platform) => {
    const app = await startApp(createTestDevice(platform));

    await enterWrongPins(app);

    expect(getPhotos(app)).toMatchObject([
      { trigger: 'appUnlock', takenAtMs: app.device.clock.wallTimeMs },
    ]);
  });

  it('names a locked app as the trigger of wrong patterns', async () => {
    const app = await startApp();

    await Promise.all([1, 2, 3].map(() => app.store.dispatch(recordFailure('pattern', 'appLock'))));
    await flushPromises();

    expect(getPhotos(app)).toMatchObject([{ trigger: 'appLock' }]);
  });

  it('logs an event that refers to the photo', async () => {
    const app = await startApp();

    await enterWrongPins(app);

    expect(app.store.getState().events).toMatchObject([
      { type: 'intruder', referenceId: getPhotos(app)[0].id },
    ]);
  });

  it('counts from zero after a success', async () => {
    const app = await startApp();
    await enterWrongPins(app, 2);
    await app.unlockApp();

    await enterWrongPins(app, 2);

    expect(getPhotos(app)).toEqual([]);
  });

  it('takes exactly one photo when the process ends between the failures', async () => {
    const firstApp = await startApp();
    await enterWrongPins(firstApp, 2);
    const app = await restartApp(firstApp);

    await enterWrongPins(app, 1);

    expect(getPhotos(app)).toHaveLength(1);
  });

  it('sounds no alarm by default', async () => {
    const app = await startApp();

    await enterWrongPins(app);

    expect(app.device.alarmPlayer.output).toBeNull();
  });

  it('closes the camera after the photo', async () => {
    const app = await startApp();

    await enterWrongPins(app);

    expect(app.device.foregroundCamera.isOpen).toBe(false);
  });
});

describe('a camera that gives no photo', () => {
  it.each(['refused', 'busy', 'failed'])('logs the reason %s', async (outcome) => {
    const app = await startApp();
    app.device.foregroundCamera.outcome = outcome;

    await enterWrongPins(app);

    expect(getMissedReasons(app)).toEqual([outcome]);
  });

  it.each([
    [['captured', 'busy'], true],
    [['busy', 'captured'], false],
  ])(
    'after the outcomes %j, reports the latest photo as missed: %s',
    async (outcomes, expected) => {
      const app = await startApp();

      for (const outcome of outcomes) {
        app.device.backgroundCamera.outcome = outcome;
        app.device.clock.wallTimeMs += 1;
        await failScreenLock(app);
      }

      expect(selectIsLatestPhotoMissed(app.store.getState())).toBe(expected);
    },
  );

  it('logs a missing permission as a refusal', async () => {
    const device = createTestDevice();
    device.permissions.setStatus('camera', 'denied');
    const app = await startApp(device);

    await enterWrongPins(app);

    expect(getMissedReasons(app)).toEqual(['refused']);
  });
});

describe('a hanging camera', () => {
  it('does not delay the sound', async () => {
    const app = await startWithHangingCamera();
    enableAlarm(app);
    await enterWrongPins(app, 2);

    void app.store.dispatch(recordFailure('credential', 'appUnlock'));

    expect(app.device.alarmPlayer.output).toMatchObject({ causes: ['wrongAttempt'] });
  });

  it('does not delay the unlock that stops the sound', async () => {
    const app = await startWithHangingCamera();
    enableAlarm(app);
    await enterWrongPins(app);

    await app.unlockApp();

    expect(app.device.alarmPlayer.output).toBeNull();
  });

  it('shows in the state as a running capture', async () => {
    const app = await startWithHangingCamera();

    await enterWrongPins(app);

    expect(selectIsCaptureRunning(app.store.getState())).toBe(true);
  });

  it('is logged at the timeout', async () => {
    const app = await startWithHangingCamera();
    await enterWrongPins(app);

    await app.advanceTime(CAPTURE_TIMEOUT_MS);

    expect(getMissedReasons(app)).toEqual(['timeout']);
  });

  it('is closed at the timeout', async () => {
    const app = await startWithHangingCamera();
    await enterWrongPins(app);

    await app.advanceTime(CAPTURE_TIMEOUT_MS);

    expect(app.device.foregroundCamera.isOpen).toBe(false);
  });

  it('is replaced by the background camera when the intruder leaves the app', async () => {
    const app = await startWithHangingCamera();
    await enterWrongPins(app);

    app.device.activityControl.moveToBack();
    await flushPromises();

    expect(getPhotos(app)).toMatchObject([{ trigger: 'appUnlock' }]);
  });

  it('is logged once when the process ends during the capture', async () => {
    const firstApp = await startWithHangingCamera();
    await enterWrongPins(firstApp);

    const app = await restartApp(await restartApp(firstApp));

    expect(getMissedReasons(app)).toEqual(['interrupted']);
  });
});
