import { fireEvent, screen } from '@testing-library/react-native';

import { getDotCenter } from '../../src/services/appLock/pattern';
import { enableBiometrics } from '../../src/store/session/biometricThunks';
import { loadRecoveryCode } from '../../src/store/session/recoveryThunks';
import {
  BROWSER,
  getVisibleNames,
  NOTES,
  openApp,
  SETTINGS,
  startWithApps,
  startWithLocks,
  TEST_PATTERN,
  WALLET,
  WRONG_PATTERN,
} from '../support/appLock';
import {
  enterPin,
  enterText,
  openTab,
  pressButton,
  pressRadio,
  pressSwitch,
  renderApp,
  runAndSettle,
} from '../support/renderApp';
import { restartApp, TEST_PIN } from '../support/startApp';

const CELL_SIZE = 100;
const PAD_OFFSET = 40;

function createTouch(dotIndex) {
  const { x, y } = getDotCenter(dotIndex);
  const [locationX, locationY] = [x * CELL_SIZE, y * CELL_SIZE];
  const [pageX, pageY] = [locationX + PAD_OFFSET, locationY + PAD_OFFSET];
  return { nativeEvent: { locationX, locationY, pageX, pageY } };
}

async function dragPattern(pattern) {
  const surface = screen.getByTestId('patternSurface');
  const touches = pattern.map(createTouch);
  fireEvent(surface, 'responderGrant', touches[0]);
  touches.forEach((touch) => fireEvent(surface, 'responderMove', touch));
  fireEvent(surface, 'responderRelease', touches.at(-1));
  await runAndSettle();
}

async function openPatternSetup(app, label) {
  await renderApp(app);
  await openTab('Privacy');
  await pressButton(/App Lock/);
  await pressSwitch(label);
  await pressRadio(/Pattern/);
}

/** Starts a new process, so that the prompt is the only screen to render. */
async function renderPrompt(firstApp, packageName) {
  const app = await restartApp(firstApp);
  await openApp(app, packageName);
  return renderApp(app);
}

async function recoverCredential(recoveryCode) {
  await enterText('Recovery code', recoveryCode);
  await pressButton('Continue');
  await enterPin('7359');
  await enterPin('7359');
}

describe('opening a browser that is locked with a pattern', () => {
  async function openLockedBrowser() {
    const app = await startWithApps();
    await openPatternSetup(app, 'Browser');
    await dragPattern(TEST_PATTERN);
    await dragPattern(TEST_PATTERN);
    await runAndSettle(() => openApp(app, BROWSER));
    return app;
  }

  it('shows the Lock overlay', async () => {
    await openLockedBrowser();

    expect(screen.getByText('Browser is locked')).toBeOnTheScreen();
  });

  it('opens the browser at the correct pattern', async () => {
    const app = await openLockedBrowser();

    await dragPattern(TEST_PATTERN);

    expect(getVisibleNames(app)).toEqual([BROWSER]);
  });
});

describe('the Lock overlay', () => {
  it.each([
    [WRONG_PATTERN, 'Wrong pattern'],
    [[0, 1, 4], 'Connect at least 4 dots.'],
  ])('answers the pattern %j with %j', async (pattern, expectedMessage) => {
    await renderPrompt(await startWithLocks(), BROWSER);

    await dragPattern(pattern);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('accepts a pattern entered dot by dot, as with a screen reader', async () => {
    const app = await renderPrompt(await startWithLocks(), BROWSER);

    for (const name of ['Dot 1', 'Dot 2', 'Dot 5', 'Dot 9', 'Confirm']) {
      await pressButton(name);
    }

    expect(getVisibleNames(app)).toEqual([BROWSER]);
  });

  it('accepts the Lapwing PIN in place of the pattern', async () => {
    const app = await renderPrompt(await startWithLocks(), BROWSER);

    await pressButton('Use Lapwing PIN');
    await enterPin(TEST_PIN);

    expect(getVisibleNames(app)).toEqual([BROWSER]);
  });

  it('asks for the PIN when the pattern is lost', async () => {
    const { device } = await renderPrompt(await startWithLocks(), BROWSER);
    const { entries } = device.keystore;
    entries.delete([...entries.keys()].find((name) => name.startsWith('pattern.')));

    await dragPattern(TEST_PATTERN);

    expect(screen.getByText(/Your pattern can’t be checked/)).toBeOnTheScreen();
  });

  it('asks for the fingerprint of a fingerprint lock by itself', async () => {
    const app = await startWithLocks();
    await app.store.dispatch(enableBiometrics());

    await renderPrompt(app, WALLET);

    expect(getVisibleNames(app)).toEqual([WALLET]);
  });

  it('offers no fingerprint for a PIN lock', async () => {
    const app = await startWithLocks();
    await app.store.dispatch(enableBiometrics());

    await renderPrompt(app, SETTINGS);

    expect(screen.queryByRole('button', { name: 'Fingerprint' })).toBeNull();
  });

  it('accepts the recovery code for a forgotten PIN', async () => {
    const app = await startWithLocks();
    const recoveryCode = await app.store.dispatch(loadRecoveryCode());
    await renderPrompt(app, SETTINGS);

    await pressButton('Forgot PIN?');
    await recoverCredential(recoveryCode);

    expect(getVisibleNames(app)).toEqual([SETTINGS]);
  });

  it('accepts the recovery code after the keystore was erased', async () => {
    const app = await startWithLocks();
    const recoveryCode = await app.store.dispatch(loadRecoveryCode());
    app.device.keystore.entries.clear();
    await renderPrompt(app, BROWSER);

    await recoverCredential(recoveryCode);

    expect(getVisibleNames(app)).toEqual([BROWSER]);
  });
});

describe('creating a pattern', () => {
  it('starts again when the second drawing differs', async () => {
    await openPatternSetup(await startWithApps(), 'Browser');

    await dragPattern(TEST_PATTERN);
    await dragPattern(WRONG_PATTERN);

    expect(screen.getByText('The patterns didn’t match. Start again.')).toBeOnTheScreen();
  });

  it('can reuse the pattern of another app', async () => {
    const app = await startWithLocks();
    await openPatternSetup(app, 'Notes');
    await pressButton('Use the same pattern as Browser');
    await runAndSettle(() => openApp(app, NOTES));

    await dragPattern(TEST_PATTERN);

    expect(getVisibleNames(app)).toEqual([NOTES]);
  });
});
