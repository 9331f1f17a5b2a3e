import { test } from './preview';

test('the owner restores a message and edits the rules', async ({ preview }) => {
  await preview.openDemo();
  await preview.openTab('More');
  await preview.pressButton(/Spam Filter/);
  await preview.checkScreen('spam-log', 'Likely scam');

  await preview.pressButton('How it works');
  await preview.checkScreen('spam-about', 'No rules needed');
  await preview.pressButton('Done');

  await preview.pressButton(/Your parcel is on hold/);
  await preview.checkScreen('spam-item', 'Claims a delivery problem');
  await preview.pressButton('Restore');
  await preview.checkScreen('spam-restored', 'Back in your notifications');
  await preview.pressButton('Not now');

  await preview.pressControl('radio', /Rules/);
  await preview.checkScreen('spam-rules', 'timeshare');
  await preview.pressButton('Add a rule');
  await preview.pressButton('Save');
  await preview.checkScreen('spam-rule-blank', 'Type something');
  await preview.pressButton('Cancel');
  await preview.pressButton(/timeshare/);
  await preview.checkScreen('spam-rule-edit', 'Edit rule');
  await preview.pressButton('Cancel');
  for (const ruleName of [/timeshare/, /PIZZAGO/, /Harbour Bank/]) {
    await preview.pressButton(ruleName);
    await preview.pressButton('Delete');
    await preview.getText('Delete this rule?').waitFor();
    await preview.pressButton('Delete');
  }
  await preview.checkScreen('spam-rules-empty', 'No rules yet');

  await preview.pressControl('radio', /Blocked/);
  await preview.pressSimulatorButton('Receive 20 scam texts');
  await preview.getText('Blocked (25)').waitFor();
  await preview.setSimulatorCheckbox('contacts', false);
  await preview.checkScreen('spam-permission', 'Permission needed');
});

test('a cleared log offers to turn the filter on', async ({ preview }) => {
  await preview.openDemo();
  await preview.openTab('More');
  await preview.pressButton(/Spam Filter/);
  await preview.pressButton('Clear list');
  await preview.pressButton('Clear');
  await preview.getText('Nothing blocked').waitFor();
  await preview.pressControl('switch', /Text messages/);
  await preview.pressControl('switch', /App notifications/);
  await preview.checkScreen('spam-off', 'Filter my texts');
});

test('a pasted message can be checked on iOS', async ({ preview }) => {
  await preview.openDemo('ios');
  await preview.openTab('More');
  await preview.pressButton(/Is this a scam/);
  await preview.checkScreen('scam-check', 'Common warning signs');
  await preview.pressButton('Paste');
  await preview.getText('Nothing to paste').waitFor();

  for (const [screenName, text, expectedTitle] of [
    [
      'scam-check-scam',
      'Your account is locked. Confirm your details immediately at https://paypa1.com/login',
      'This looks like a scam',
    ],
    ['scam-check-careful', 'bit.ly/x1', 'Be careful'],
    ['scam-check-no-signs', 'See you at eight', 'No warning signs found'],
  ] as const) {
    await preview.submitSimulatorText('Copy on the phone', text);
    await preview.pressButton('Paste');
    await preview.pressButton('Check');
    await preview.checkScreen(screenName, expectedTitle);
    await preview.pressButton('Check another');
  }

  await preview.phone
    .getByRole('textbox', { name: 'Message or link' })
    .fill('A long letter. '.repeat(400));
  await preview.pressButton('Check');
  await preview.checkScreen('scam-check-too-long', 'longer than 5,000 characters');
});
