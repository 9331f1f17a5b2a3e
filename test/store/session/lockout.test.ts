import { DAY_MS } from '../../../src/constants/time';
import { selectFailureRecords } from '../../../src/store/attempts/attemptsSlice';
import { enableBiometrics, unlockWithBiometrics } from '../../../src/store/session/biometricThunks';
import { unlockWithCredential } from '../../../src/store/session/credentialThunks';
import { restartApp, startApp, TEST_PIN, WRONG_PIN } from '../../support/startApp';

function submitWrongPins({ store }, attemptCount) {
  return Promise.all(
    Array.from({ length: attemptCount }, () => store.dispatch(unlockWithCredential(WRONG_PIN))),
  );
}

async function startLockedOutApp() {
  const app = await startApp();
  await app.store.dispatch(enableBiometrics());
  await submitWrongPins(app, 5);
  return app;
}

describe('the lockout after five failures', () => {
  it('applies to attempts that are submitted at once', async () => {
    const results = await submitWrongPins(await startApp(), 6);

    expect(results).toEqual([...Array(5).fill('rejected'), 'lockedOut']);
  });

  it('ends after 30 s', async () => {
    const app = await startLockedOutApp();

    await app.advanceTime(30_000);

    expect(await app.store.dispatch(unlockWithCredential(TEST_PIN))).toBe('accepted');
  });

  it.each([
    ['a restart', () => {}],
    ['a reboot', (clock) => clock.rebootDevice()],
    ['a change of the date', (clock) => (clock.wallTimeMs += DAY_MS)],
  ])('survives %s', async (_name, changeClock) => {
    const app = await startLockedOutApp();
    changeClock(app.device.clock);

    const { store } = await restartApp(app);

    expect(await store.dispatch(unlockWithCredential(TEST_PIN))).toBe('lockedOut');
  });

  it('applies when the count cannot be stored', async () => {
    const app = await startApp();
    app.device.keystore.shouldFailWrites = true;

    const results = await submitWrongPins(app, 6);

    expect(results.at(-1)).toBe('lockedOut');
  });

  it('leaves the fingerprint working', async () => {
    const { store } = await startLockedOutApp();

    expect(await store.dispatch(unlockWithBiometrics())).toBe('success');
  });
});

describe('the failure count', () => {
  it('resets at the right PIN', async () => {
    const app = await startApp();
    await submitWrongPins(app, 2);

    await app.unlockApp();

    expect(selectFailureRecords(app.store.getState())).toEqual({});
  });

  it('ignores an attempt that could not be checked', async () => {
    const app = await startApp();
    app.device.keystore.shouldFailReads = true;

    await submitWrongPins(app, 1);

    expect(selectFailureRecords(app.store.getState())).toEqual({});
  });
});
