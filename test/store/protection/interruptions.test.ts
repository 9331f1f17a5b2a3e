import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/constants/time';
import { linkProtectionToggled } from '../../../src/store/links/linksSlice';
import { selectInterruptionEvents } from '../../../src/store/protection/protectionSelectors';
import { selectIsOutageConfirmed } from '../../../src/store/protection/protectionSlice';
import { armAlarm, changePermission, changeSystemSetting } from '../../support/protection';
import {
  createTestDevice,
  flushPromises,
  launchApp,
  restartApp,
  startApp,
  type TestApp,
} from '../../support/startApp';
import { startSmsApp } from '../../support/startSmsApp';

function getInterruptions({ store }: TestApp) {
  return selectInterruptionEvents(store.getState()).map(({ interruption }) => interruption);
}

async function startWithLinkProtection() {
  const app = await startApp();
  app.store.dispatch(linkProtectionToggled(true));
  await flushPromises();
  return app;
}

async function relaunchAfter(app: TestApp, downtimeMs: number, changeDevice = () => {}) {
  await flushPromises();
  app.endProcess();
  app.device.clock.skipTime(downtimeMs);
  changeDevice();
  return launchApp(app.device);
}

describe('an interruption while the process runs', () => {
  it('is logged with its times', async () => {
    const app = await startWithLinkProtection();
    const startMs = app.device.clock.wallTimeMs;

    await changePermission(app, 'accessibility', 'denied');
    await app.advanceTime(HOUR_MS);
    await changePermission(app, 'accessibility', 'granted');

    expect(getInterruptions(app)).toMatchObject([
      { cause: 'accessibility', featureIds: ['linkProtection'], startMs, endMs: startMs + HOUR_MS },
    ]);
  });

  it('keeps its start across a restart', async () => {
    const app = await startWithLinkProtection();
    const startMs = app.device.clock.wallTimeMs;
    await changePermission(app, 'accessibility', 'denied');
    await app.advanceTime(HOUR_MS);

    const restartedApp = await restartApp(app);
    await restartedApp.advanceTime(HOUR_MS);
    await changePermission(restartedApp, 'accessibility', 'granted');

    expect(getInterruptions(restartedApp)).toMatchObject([
      { startMs, endMs: startMs + 2 * HOUR_MS },
    ]);
  });

  it('is not ended by a restart that has yet to read the keystore', async () => {
    const app = await startSmsApp();
    app.device.keystore.entries.delete('smsPassphrase');
    const interruptedApp = await restartApp(app);
    await interruptedApp.advanceTime(HOUR_MS);

    expect(getInterruptions(await restartApp(interruptedApp))).toEqual([]);
  });

  it('is ended by a restart that can read the keystore again', async () => {
    const app = await startSmsApp();
    await changeSystemSetting(app, () => (app.device.keystore.shouldFailReads = true));
    await app.advanceTime(HOUR_MS);

    app.device.keystore.shouldFailReads = false;

    expect(getInterruptions(await restartApp(app))).toMatchObject([
      { cause: 'passphraseUnavailable' },
    ]);
  });

  it('cannot be hidden by setting the clock back', async () => {
    const app = await startWithLinkProtection();
    await changePermission(app, 'accessibility', 'denied');
    await app.advanceTime(HOUR_MS);

    app.device.clock.wallTimeMs -= 5 * HOUR_MS;
    await changePermission(app, 'accessibility', 'granted');

    expect(getInterruptions(app).map(({ startMs, endMs }) => endMs - startMs)).toEqual([HOUR_MS]);
  });

  it('is not logged for a service that connects within a minute', async () => {
    const app = await startWithLinkProtection();

    await changePermission(app, 'accessibility', 'denied');
    await app.advanceTime(59 * SECOND_MS);
    await changePermission(app, 'accessibility', 'granted');

    expect(getInterruptions(app)).toEqual([]);
  });

  it('is not logged for the time that setting a feature up takes', async () => {
    const app = await startApp();
    await changePermission(app, 'accessibility', 'denied');

    app.store.dispatch(linkProtectionToggled(true));
    await app.advanceTime(5 * MINUTE_MS);
    await changePermission(app, 'accessibility', 'granted');

    expect(getInterruptions(app)).toEqual([]);
  });

  it('is not logged for a phone call', async () => {
    const app = await startApp();
    await armAlarm(app, 'clap');

    app.device.telephony.setInCall(true);
    app.device.sensorSource.isMicrophoneSilenced = true;
    await app.advanceTime(2 * MINUTE_MS);
    app.device.telephony.setInCall(false);
    app.device.sensorSource.isMicrophoneSilenced = false;
    await app.advanceTime(10 * SECOND_MS);

    expect(getInterruptions(app)).toEqual([]);
  });

  it('is logged on iOS for the time outside the app', async () => {
    const app = await startApp(createTestDevice('ios'));
    await armAlarm(app, 'charger');

    app.device.appLifecycle.moveToBack();
    app.device.clock.skipTime(HOUR_MS);
    app.device.appLifecycle.bringToFront();

    expect(getInterruptions(app)).toMatchObject([
      { cause: 'foregroundNeeded', featureIds: ['charger'] },
    ]);
  });

  it.each([
    [2, false],
    [3, true],
  ])('after %i seconds has isOutageConfirmed %s', async (seconds, expected) => {
    const app = await startWithLinkProtection();

    await changePermission(app, 'accessibility', 'denied');
    await app.advanceTime(seconds * SECOND_MS);

    expect(selectIsOutageConfirmed(app.store.getState())).toBe(expected);
  });
});

describe('the time without a process', () => {
  it('starts at the recorded exit', async () => {
    const app = await startWithLinkProtection();
    await app.advanceTime(20 * MINUTE_MS);
    const startMs = app.device.clock.wallTimeMs;
    app.device.backgroundPolicy.exitReason = 'stoppedByUser';

    expect(getInterruptions(await relaunchAfter(app, HOUR_MS))).toMatchObject([
      {
        cause: 'stoppedByUser',
        featureIds: ['screenLockAttempts', 'linkProtection'],
        startMs,
        endMs: startMs + HOUR_MS,
        isStartEstimated: false,
      },
    ]);
  });

  it('starts at the last heartbeat without an exit record', async () => {
    const app = await startWithLinkProtection();
    const startMs = app.device.clock.wallTimeMs + 15 * MINUTE_MS;
    await app.advanceTime(20 * MINUTE_MS);
    app.device.backgroundPolicy.exitReason = null;

    expect(getInterruptions(await relaunchAfter(app, HOUR_MS))).toMatchObject([
      { cause: 'notRunning', startMs, isStartEstimated: true },
    ]);
  });

  it('starts at the last screen event when the phone is switched off', async () => {
    const app = await startWithLinkProtection();
    const { backgroundPolicy, clock, screenMonitor } = app.device;
    await app.advanceTime(20 * MINUTE_MS);
    screenMonitor.emitEvent('screenOn');
    const startMs = clock.wallTimeMs;
    backgroundPolicy.exitReason = null;

    const restartedApp = await relaunchAfter(app, HOUR_MS, () => clock.rebootDevice());

    expect(getInterruptions(restartedApp)).toMatchObject([
      { cause: 'deviceRestarted', startMs, endMs: startMs + HOUR_MS },
    ]);
  });

  it('is logged once', async () => {
    const app = await relaunchAfter(await startWithLinkProtection(), HOUR_MS);

    expect(getInterruptions(await restartApp(app))).toHaveLength(1);
  });

  it('is not logged when Android restarts the process at once', async () => {
    const app = await startWithLinkProtection();
    await app.advanceTime(10 * MINUTE_MS);

    expect(getInterruptions(await relaunchAfter(app, 5 * SECOND_MS))).toEqual([]);
  });

  it('is not logged when no feature needs the process', async () => {
    const device = createTestDevice();
    device.permissions.setStatus('deviceAdmin', 'denied');

    expect(getInterruptions(await relaunchAfter(await startApp(device), HOUR_MS))).toEqual([]);
  });
});
