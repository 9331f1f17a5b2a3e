import { expect, test } from './preview';

test('the warning explains each kind of threat', async ({ preview }) => {
  await preview.openDemo();
  await preview.pressSimulatorButton('Open in the browser');
  await preview.checkScreen('link-warning', 'This site is an imitation');
  await preview.pressButton('Go back');
  await preview.advanceTime(3);
  await preview.pressSimulatorButton('Show link in a chat');
  await preview.checkScreen('link-warning-message', 'A link in WhatsApp');
  await preview.pressButton('Go back');
  await preview.advanceTime(3);
  await preview.submitSimulatorText(
    'Open in the browser',
    `${'customer-service-centre.'.repeat(4)}parcel-redelivery.example`,
  );
  await preview.checkScreen('link-warning-long-host', 'This is a known scam site');
  await preview.pressButton('Go back');
  await preview.pressSimulatorButton('Skip 10 s');
  await preview.pressSimulatorButton('Redirect four times');
  await expect(preview.getText('This link hid where it leads')).toBeVisible();
  await preview.pressButton('Proceed anyway');
  await preview.advanceTime(1);
  await expect(preview.getText('Recent activity')).toBeVisible();
});

test('the blocked list stops at its limit', async ({ preview }) => {
  await preview.openDemo();
  await preview.pressSimulatorButton('Fill the blocked links');
  await preview.pressButton('Go back');
  await preview.advanceTime(3);
  await preview.openTab('More');
  await preview.pressButton(/Link Protection/);
  await preview.checkScreen('links-blocked-full', 'Blocked (150)');
});

test('the owner manages the blocked links and the allowlist', async ({ preview }) => {
  await preview.openDemo();
  await preview.openTab('More');
  await preview.pressButton(/Link Protection/);
  await preview.checkScreen('links-blocked', 'Look-alike letters');
  await preview.pressButton(/Imitates a known site/);
  await preview.checkScreen('links-details', 'It imitates');
  await preview.pressButton('Always allow this site');
  await preview.checkScreen('links-allow-dialog', 'Always allow this site?');
  await preview.pressButton('Allow');

  await preview.pressControl('radio', 'Allowed (2)');
  await preview.checkScreen('links-allowed', 'netflix-billing.example');
  await preview.pressButton('Add a site');
  await preview.phone.getByRole('textbox').fill('co.uk');
  await preview.pressButton('Allow site');
  await preview.checkScreen('links-add-error', 'Anyone can have a site with this ending');
  await preview.phone.getByRole('textbox').fill(' HTTPS://www.Example.org/shop ');
  await preview.pressButton('Allow site');
  for (const domain of [
    'example.org',
    'netflix-billing.example',
    'intranet.harbourclinic.example',
  ]) {
    await preview.pressButton(`Remove ${domain}`);
  }
  await preview.checkScreen('links-allowed-empty', 'No allowed sites');

  await preview.pressControl('radio', 'Blocked (4)');
  await preview.pressButton('Clear list');
  await preview.pressButton('Clear');
  await preview.setSimulatorCheckbox('accessibility', false);
  await preview.checkScreen('links-permission-needed', 'Not checking');
  await preview.setSimulatorCheckbox('accessibility', true);
  await preview.pressControl('switch', /Check links/);
  await preview.checkScreen('links-off', 'Stop scam links');
  await preview.pressButton(/How it works/);
  await preview.checkScreen('links-coverage', 'Keeps nothing else');
});
