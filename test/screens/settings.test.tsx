import { screen, within } from '@testing-library/react-native';

import { i18n } from '../../src/i18n';
import { verifyCredential } from '../../src/store/session/credentialThunks';
import { checkRecoveryCode } from '../../src/store/session/recoveryThunks';
import { appLocked } from '../../src/store/session/sessionSlice';
import { settingsChanged } from '../../src/store/settings/settingsSlice';
import { enterPin, pressButton, pressRadio, renderApp, runAndSettle } from '../support/renderApp';
import { createTestDevice, startApp, TEST_PIN, WRONG_PIN } from '../support/startApp';

const NEW_PIN = '135790';

async function openSettings(device = createTestDevice()) {
  const app = await renderApp(await startApp(device));
  await pressButton('Settings');
  return app;
}

async function openGatedScreen(rowName) {
  const app = await openSettings();
  await pressButton(rowName);
  await enterPin(TEST_PIN);
  return app;
}

describe('changing the PIN', () => {
  it.each([
    ['accepts the new PIN', NEW_PIN, NEW_PIN, true],
    ['refuses the old PIN', NEW_PIN, TEST_PIN, false],
    ['keeps the old PIN when the repetition differs', '135791', TEST_PIN, true],
  ])('%s', async (_description, repeatedPin, attemptedPin, isAccepted) => {
    const { store } = await openGatedScreen(/^Change PIN/);

    await enterPin(NEW_PIN);
    await enterPin(repeatedPin);

    await runAndSettle(async () => {
      const result = await store.dispatch(verifyCredential(attemptedPin, 'appUnlock'));
      expect(result === 'accepted').toBe(isAccepted);
    });
  });
});

describe.each([
  [/^Change PIN/, 'Choose a PIN'],
  [/^Recovery code/, 'Save your recovery code'],
  [/^Export data/, 'Take your data with you'],
])('the credential gate of %s', (rowName, gatedText) => {
  it('stays closed after a wrong PIN', async () => {
    await openSettings();
    await pressButton(rowName);

    await enterPin(WRONG_PIN);

    expect(screen.queryByText(gatedText)).toBeNull();
  });

  it('closes again after a relock', async () => {
    const { store } = await openGatedScreen(rowName);
    expect(screen.getByText(gatedText)).toBeVisible();

    await runAndSettle(() => store.dispatch(appLocked()));
    await enterPin(TEST_PIN);

    expect(screen.getByText('Confirm that it’s you')).toBeVisible();
    expect(screen.queryByText(gatedText)).toBeNull();
  });
});

describe('replacing the recovery code', () => {
  function readShownCode() {
    const groups = within(screen.getByLabelText('Recovery code')).getAllByText(/./);
    return groups.map((group) => group.props.children).join('-');
  }

  async function replaceConfirmedCode() {
    const { store } = await openGatedScreen(/^Recovery code/);
    await runAndSettle(() => store.dispatch(settingsChanged({ isRecoveryCodeConfirmed: true })));
    const oldCode = readShownCode();
    await pressButton('Get a new code');
    await pressButton('Continue');
    return { store, oldCode };
  }

  it('shows a code that works', async () => {
    const { store } = await replaceConfirmedCode();

    expect(await store.dispatch(checkRecoveryCode(readShownCode()))).toBe('accepted');
  });

  it('invalidates the old code', async () => {
    const { store, oldCode } = await replaceConfirmedCode();

    expect(await store.dispatch(checkRecoveryCode(oldCode))).toBe('wrong');
  });

  it('asks the owner to check their copy again', async () => {
    await replaceConfirmedCode();

    expect(screen.getByRole('button', { name: 'Check my copy' })).toBeVisible();
  });
});

describe('the language', () => {
  it.each([
    [['hi', 'en'], 'hi'],
    [['ta', 'hi'], 'hi'],
    [['ta'], 'en'],
  ])('"Automatic" resolves the phone languages %j to %s', async (languageCodes, expected) => {
    const { device } = await openSettings();
    await pressRadio('English');
    device.deviceLocale.languageCodes = languageCodes;

    await pressRadio('Automatic');

    expect(i18n.language).toBe(expected);
  });

  it("overrides the phone's language once chosen", async () => {
    await openSettings();

    await pressRadio('हिन्दी');

    expect(i18n.language).toBe('hi');
  });
});

it.each([
  ['fingerprint', /^Fingerprint/],
  ['face', /^Face unlock/],
])('names the %s sensor', async (kind, name) => {
  const device = createTestDevice();
  device.biometrics.kind = kind;

  await openSettings(device);

  expect(screen.getByRole('switch', { name })).toBeVisible();
});

it('has no link warning sound on iOS', async () => {
  await openSettings(createTestDevice('ios'));

  expect(screen.queryByText('Link warning sound')).toBeNull();
});

it('shows the notice that the Unicode licence requires', async () => {
  await openSettings();
  await pressButton(/^About/);

  await pressButton(/^Unicode confusables/);

  expect(screen.getByText(/this copyright and permission notice appear/)).toBeVisible();
});
