import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../../src/constants/time';
import { MAX_CONTACT_COUNT } from '../../../src/services/sms/trustedContact';
import { saveContact } from '../../../src/store/sms/contactThunks';
import {
  enterPin,
  enterText,
  openTab,
  pressButton,
  renderApp,
  runAndSettle,
} from '../../support/renderApp';
import {
  createTestDevice,
  restartApp,
  startApp,
  TEST_PIN,
  WRONG_PIN,
} from '../../support/startApp';
import { receiveSms, receiveWrongPassphrases, startSmsApp } from '../../support/startSmsApp';

async function openSection(app) {
  await renderApp(app);
  await openTab('Anti-Theft');
  return app;
}

/** Opens the section in a new process, after a passed test and then `changeDevice`. */
async function openSectionAfter(changeDevice) {
  const previousApp = await startSmsApp();
  await receiveSms(previousApp, 'SEC blue42 STOP');
  changeDevice(previousApp.device);
  const app = await restartApp(previousApp);
  await app.unlockApp();
  return openSection(app);
}

async function openCommands(pin = TEST_PIN) {
  const app = await openSection(await startSmsApp());
  await pressButton(/SMS commands/);
  await enterPin(pin);
  return app;
}

function deletePassphrase({ keystore }) {
  keystore.entries.delete('smsPassphrase');
}

describe('the section', () => {
  it('is absent on iOS', async () => {
    await openSection(await startApp(createTestDevice('ios')));

    expect(screen.queryByText('Trusted contacts')).toBeNull();
  });

  it.each([
    ['sms', 'Allow SMS to receive commands.'],
    ['deviceAdmin', 'LOCK needs Lapwing to be a device admin.'],
  ])('asks for the missing %s permission', async (kind, expected) => {
    await openSectionAfter(({ permissions }) => permissions.setStatus(kind, 'denied'));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it.each([
    ['the passphrase is lost', deletePassphrase],
    [
      'the contacts are unreadable',
      ({ keyValueStorage }) => keyValueStorage.entries.set('lapwing.sms', '{'),
    ],
  ])('says that commands do not work when %s', async (_description, changeDevice) => {
    await openSectionAfter(changeDevice);

    expect(screen.getByText('Commands do not work')).toBeOnTheScreen();
  });

  it('shows no contact as tested when the passphrase is lost', async () => {
    await openSectionAfter(deletePassphrase);

    expect(screen.getByText('Not tested')).toBeOnTheScreen();
  });

  it.each([
    [HOUR_MS - 1, 'Ignored'],
    [HOUR_MS, 'Not tested'],
  ])('%i ms into a lockout labels the contact "%s"', async (delayMs, expected) => {
    const app = await openSection(await startSmsApp());

    await runAndSettle(() => receiveWrongPassphrases(app, 5));
    await runAndSettle(() => app.advanceTime(delayMs));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('refuses a contact beyond the limit', async () => {
    const app = await startApp();
    for (let index = 0; index < MAX_CONTACT_COUNT; index += 1) {
      app.store.dispatch(saveContact({ label: 'Sam', phoneText: `+1${2025550100 + index}` }));
    }
    await openSection(app);

    await pressButton('Add');

    expect(screen.getByText('The list is full')).toBeOnTheScreen();
  });

  it("leads to the remote alarm's settings", async () => {
    await openSection(await startSmsApp());

    await pressButton(/Remote alarm/);

    expect(screen.getByRole('heading', { name: 'Remote alarm' })).toBeOnTheScreen();
  });
});

describe('the contact form', () => {
  it('gives the reason for refusing a duplicate', async () => {
    await openSection(await startSmsApp());
    await pressButton('Add');

    await enterText('Mobile number', '555 0100');
    await pressButton('Save');

    expect(screen.getByText('This number is already a trusted contact.')).toBeOnTheScreen();
  });

  it('points out a number with a missing digit', async () => {
    await openSection(await startApp());
    await pressButton('Add');

    await enterText('Mobile number', '202 555 014');

    expect(screen.getByText(/does not look like a mobile number/)).toBeOnTheScreen();
  });

  it('keeps typed text when the owner declines to discard it', async () => {
    await openSection(await startApp());
    await pressButton('Add');
    await enterText('Name', 'Sam');

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam');
  });

  it('deletes a contact after confirmation', async () => {
    await openSection(await startSmsApp());
    await pressButton(/Home/);

    await pressButton('Delete contact');
    await pressButton('Delete');

    expect(screen.getByText('Reach this phone if it is lost')).toBeOnTheScreen();
  });
});

describe('the commands screen', () => {
  it('hides the passphrase after a wrong PIN', async () => {
    await openCommands(WRONG_PIN);

    expect(screen.queryByText(/blue42/, { includeHiddenElements: true })).toBeNull();
  });

  it('shows a changed passphrase at once', async () => {
    await openCommands();

    await pressButton('Change passphrase');
    await enterText('Passphrase', 'green77');
    await pressButton('Save');

    expect(screen.getByText('SEC green77 ALARM')).toBeOnTheScreen();
  });

  it('shares the instructions', async () => {
    const { device } = await openCommands();

    await pressButton('Share instructions');

    expect(device.textSharing.sharedTexts).toEqual([expect.stringContaining('SEC blue42 ALARM')]);
  });

  it('reports a share sheet that fails to open', async () => {
    const { device } = await openCommands();
    device.textSharing.shouldFail = true;

    await pressButton('Share instructions');

    expect(screen.getByText(/could not be shared/)).toBeOnTheScreen();
  });
});
