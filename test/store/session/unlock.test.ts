import { triggerAlarm, dismissClapAlarm } from '../../../src/store/alarms/alarmThunks';
import { enableBiometrics, unlockWithBiometrics } from '../../../src/store/session/biometricThunks';
import {
  changeCredential,
  unlockWithCredential,
  verifyCredential,
} from '../../../src/store/session/credentialThunks';
import { loadRecoveryCode } from '../../../src/store/session/recoveryThunks';
import { selectIsUnlocked } from '../../../src/store/session/sessionSlice';
import { restartApp, startApp, TEST_PIN, WRONG_PIN } from '../../support/startApp';

function isUnlocked(app) {
  return selectIsUnlocked(app.store.getState());
}

async function restartWithBiometrics() {
  const app = await startApp();
  await app.store.dispatch(enableBiometrics());
  return restartApp(app);
}

describe('unlocking', () => {
  it('is needed at launch', async () => {
    expect(isUnlocked(await restartApp(await startApp()))).toBe(false);
  });

  it.each([
    [TEST_PIN, true],
    [WRONG_PIN, false],
    ['48210', false],
    ['', false],
  ])('with PIN "%s" gives %s', async (pin, expected) => {
    const app = await restartApp(await startApp());

    await app.store.dispatch(unlockWithCredential(pin));

    expect(isUnlocked(app)).toBe(expected);
  });

  it.each(['cafe\u0301 noir', 'café noir '])('accepts the password typed as %j', async (secret) => {
    const { store } = await startApp();
    await store.dispatch(changeCredential({ method: 'password', secret: 'café noir' }));

    expect(await store.dispatch(unlockWithCredential(secret))).toBe('accepted');
  });

  it('does not follow from verifying the PIN for another lock', async () => {
    const app = await restartApp(await startApp());

    await app.store.dispatch(verifyCredential(TEST_PIN, 'appLock'));

    expect(isUnlocked(app)).toBe(false);
  });

  it.each([
    ['success', true],
    ['cancelled', false],
    ['unavailable', false],
  ])('with a fingerprint prompt that ends as %s gives %s', async (promptOutcome, expected) => {
    const app = await restartWithBiometrics();
    app.device.biometrics.promptOutcome = promptOutcome;

    await app.store.dispatch(unlockWithBiometrics());

    expect(isUnlocked(app)).toBe(expected);
  });

  it('works with the PIN after the biometric entry reads null', async () => {
    const { device, store } = await restartWithBiometrics();
    device.biometrics.secret = null;
    await store.dispatch(unlockWithBiometrics());

    expect(await store.dispatch(unlockWithCredential(TEST_PIN))).toBe('accepted');
  });
});

describe('relocking', () => {
  it.each([
    [29_999, true],
    [30_000, false],
  ])('after %i ms away leaves isUnlocked %s', async (awayMs, expected) => {
    const app = await startApp();

    app.device.activityControl.moveToBack();
    await app.advanceTime(awayMs);
    app.device.activityControl.bringToFront();

    expect(isUnlocked(app)).toBe(expected);
  });

  it('happens on return when the process was frozen', async () => {
    const app = await startApp();

    app.device.activityControl.moveToBack();
    app.device.clock.skipTime(30_000);
    app.device.activityControl.bringToFront();

    expect(isUnlocked(app)).toBe(false);
  });

  it('is not postponed by an overlay that raised the app', async () => {
    const app = await startApp();
    app.device.activityControl.moveToBack();
    await app.advanceTime(20_000);

    app.store.dispatch(triggerAlarm('clap'));
    app.store.dispatch(dismissClapAlarm());
    await app.advanceTime(10_000);

    expect(isUnlocked(app)).toBe(false);
  });

  it('drops masterKey', async () => {
    const app = await startApp();

    app.device.activityControl.moveToBack();
    await app.advanceTime(30_000);

    await expect(app.store.dispatch(loadRecoveryCode())).rejects.toThrow(
      'masterKey is unavailable',
    );
  });
});
