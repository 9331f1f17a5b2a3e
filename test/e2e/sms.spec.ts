import { expect, test, type Preview } from './preview';
import { MAX_CONTACT_COUNT } from '../../src/services/sms/trustedContact';

const DEMO_CONTACT_COUNT = 2;

async function fillField(preview: Preview, label: string, text: string) {
  await preview.phone.getByLabel(label, { exact: true }).fill(text);
}

test('the owner edits, deletes and adds trusted contacts', async ({ preview }) => {
  await preview.openDemo();
  await preview.openTab('Anti-Theft');
  await preview.setSimulatorCheckbox('sms', false);
  await preview.checkScreen('sms-permission-needed', 'Allow SMS to receive commands.');
  await preview.pressButton('Allow');
  await preview.checkScreen('sms-contacts', 'Work phone');

  await preview.pressButton(/^Work phone/);
  await preview.checkScreen('sms-contact-edit', 'Edit contact');
  await preview.pressButton('Delete contact');
  await preview.checkScreen('sms-contact-delete', 'Delete Work phone?');
  await preview.pressButton('Delete');
  await preview.pressButton(/^Home/);
  await preview.pressButton('Delete contact');
  await preview.pressButton('Delete');
  await preview.checkScreen('sms-contacts-empty', 'Reach this phone if it is lost');

  await preview.pressButton('Add a contact');
  await fillField(preview, 'Mobile number', '2025');
  await preview.pressButton('Save');
  await preview.checkScreen('sms-contact-errors', 'Enter a name.');
  await preview.pressButton('Cancel');
  await preview.checkScreen('sms-contact-discard', 'Discard changes?');
  await preview.pressButton('Keep editing');
  await fillField(preview, 'Name', 'Grandmother’s phone at the summer house');
  await fillField(preview, 'Mobile number', '(202) 555-0143');
  await preview.checkScreen('sms-contact-add', 'Full number: +1 202 555 0143');
  await preview.pressButton('Save');

  for (let failureCount = 0; failureCount < 5; failureCount += 1) {
    await preview.submitSimulatorText('SMS from +12025550143', 'SEC green7 ALARM');
  }
  await preview.checkScreen('sms-contacts-locked-out', 'Ignored');
  await preview.pressButton(/^Grandmother/);
  await preview.checkScreen('sms-contact-locked-out', 'Ignored until');
});

test('the owner replaces a lost passphrase, which then rings the phone', async ({ preview }) => {
  await preview.openDemo();
  await preview.openTab('Anti-Theft');
  await preview.pressSimulatorButton('Lose the passphrase');
  await preview.submitSimulatorText('SMS from +12025550143', 'SEC blue42 ALARM');
  await preview.checkScreen('sms-passphrase-lost', 'Commands do not work');

  await preview.pressButton('Set');
  await preview.enterPin();
  await preview.checkScreen('sms-commands-no-passphrase', 'Choose a passphrase');
  await preview.pressButton('Set passphrase');
  await fillField(preview, 'Passphrase', 'green 77');
  await preview.pressButton('Save');
  await preview.checkScreen('sms-passphrase-error', 'A passphrase cannot contain spaces.');
  await fillField(preview, 'Passphrase', 'green77');
  await preview.pressButton('Save');
  await preview.checkScreen('sms-commands', 'SEC green77 ALARM');
  await preview.pressButton('Share instructions');
  await expect(preview.simulator).toContainText('SEC green77 LOCK');
  await preview.pressButton('Back');

  await preview.submitSimulatorText('SMS from +12025550143', 'SEC green77 ALARM');
  await preview.checkScreen('sms-alarm', 'The owner is looking for this phone');
  await expect(preview.simulator).toContainText('To +12025550143: OK ALARM');
  await preview.setSimulatorCheckbox('Replies fail', true);
  await preview.submitSimulatorText('SMS from +12025550143', 'SEC green77 STOP');
  await preview.getText('Lapwing is locked').waitFor();
  await preview.enterPin();
  await preview.openTab('Home');
  await preview.checkScreen('sms-events', 'Reply not sent');
});

test('a full contact list refuses another contact', async ({ preview }) => {
  await preview.openDemo();
  await preview.openTab('Anti-Theft');
  for (let index = DEMO_CONTACT_COUNT; index < MAX_CONTACT_COUNT; index += 1) {
    await preview.pressButton('Add');
    await fillField(preview, 'Name', `Colleague ${index}`);
    await fillField(preview, 'Mobile number', String(2025550100 + index));
    await preview.pressButton('Save');
  }

  await preview.pressButton('Add');

  await preview.checkScreen('sms-contacts-full', 'The list is full');
});

test('an unreadable contact list says that commands do not work', async ({ preview }) => {
  await preview.openDemo();
  await preview.pressSimulatorButton('Corrupt the contacts (then restart)');
  await preview.restartApp();

  await preview.openTab('Anti-Theft');

  await preview.getText('Commands do not work').scrollIntoViewIfNeeded();
  await preview.checkScreen('sms-contacts-unreadable', 'Your trusted contacts could not be read.');
});
