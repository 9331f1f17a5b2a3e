import { selectLockMethod } from '../../../src/store/appLock/appLockSelectors';
import {
  authenticateWithBiometrics,
  authenticateWithPattern,
} from '../../../src/store/appLock/promptThunks';
import { selectIntruderPhotos } from '../../../src/store/intruders/intruderSelectors';
import { enableBiometrics } from '../../../src/store/session/biometricThunks';
import { appLocked, selectIsUnlocked } from '../../../src/store/session/sessionSlice';
import {
  BROWSER,
  getPrompt,
  getVisibleNames,
  openApp,
  startWithLocks,
  submitPin,
  TEST_PATTERN,
  WALLET,
  WRONG_PATTERN,
} from '../../support/appLock';
import { flushPromises, WRONG_PIN } from '../../support/startApp';

async function startAtPrompt(packageName = BROWSER) {
  const app = await startWithLocks();
  await app.store.dispatch(enableBiometrics());
  app.store.dispatch(appLocked());
  await openApp(app, packageName);
  return app;
}

function submitPattern({ store }, pattern) {
  return store.dispatch(authenticateWithPattern(BROWSER, pattern));
}

async function repeatAttempt(attemptCount, runAttempt) {
  for (let index = 0; index < attemptCount; index += 1) {
    await runAttempt();
  }
  await flushPromises();
}

describe.each([
  ['the pattern', BROWSER, (app) => submitPattern(app, TEST_PATTERN)],
  ['the PIN on a pattern lock', BROWSER, (app) => submitPin(app)],
  ['a fingerprint', WALLET, (app) => app.store.dispatch(authenticateWithBiometrics(WALLET))],
])('%s', (_title, packageName, authenticate) => {
  it('opens the locked app', async () => {
    const app = await startAtPrompt(packageName);

    await authenticate(app);
    await flushPromises();

    expect(getVisibleNames(app)).toEqual([packageName]);
  });

  it('leaves Lapwing locked', async () => {
    const app = await startAtPrompt(packageName);

    await authenticate(app);

    expect(selectIsUnlocked(app.store.getState())).toBe(false);
  });
});

describe.each([
  ['pattern', (app) => submitPattern(app, WRONG_PATTERN)],
  ['PIN', (app) => submitPin(app, WRONG_PIN)],
])('a wrong %s', (_title, failAttempt) => {
  it('keeps the prompt', async () => {
    const app = await startAtPrompt();

    await failAttempt(app);

    expect(getPrompt(app)).toEqual({ kind: 'app', packageName: BROWSER });
  });

  it('leads to an intruder photo at the third attempt', async () => {
    const app = await startAtPrompt();

    await repeatAttempt(3, () => failAttempt(app));

    expect(selectIntruderPhotos(app.store.getState())).toMatchObject([{ trigger: 'appLock' }]);
  });
});

it('refuses even the right pattern after five wrong ones', async () => {
  const app = await startAtPrompt();
  await repeatAttempt(5, () => submitPattern(app, WRONG_PATTERN));

  expect(await submitPattern(app, TEST_PATTERN)).toBe('lockedOut');
});

it('does not open the app that took over the prompt while a pattern was checked', async () => {
  const app = await startAtPrompt();

  const attempt = submitPattern(app, TEST_PATTERN);
  await openApp(app, WALLET);
  await attempt;

  expect(getPrompt(app)).toEqual({ kind: 'app', packageName: WALLET });
});

describe('a pattern that the keystore cannot supply', () => {
  it('opens nothing', async () => {
    const app = await startAtPrompt();
    app.device.keystore.entries.clear();

    await submitPattern(app, TEST_PATTERN);

    expect(getPrompt(app)).toEqual({ kind: 'app', packageName: BROWSER });
  });

  it('changes its lock to the PIN when the entry is lost', async () => {
    const app = await startAtPrompt();
    app.device.keystore.entries.clear();

    await submitPattern(app, TEST_PATTERN);

    expect(selectLockMethod(app.store.getState(), BROWSER)).toBe('pin');
  });

  it('is kept when the keystore only fails to answer', async () => {
    const app = await startAtPrompt();
    app.device.keystore.shouldFailReads = true;

    await submitPattern(app, TEST_PATTERN);

    expect(selectLockMethod(app.store.getState(), BROWSER)).toBe('pattern');
  });
});
