import { expect, test } from './preview';

const PERMISSION_STEP_COUNT = 8;

test('a new owner gets from onboarding to a stopped charger alarm', async ({ preview }) => {
  await preview.openFreshInstall();
  await preview.checkScreen('onboarding-intro', 'Lapwing keeps watch');
  await preview.pressButton('Get started');
  for (let stepNumber = 1; stepNumber <= PERMISSION_STEP_COUNT; stepNumber += 1) {
    await preview.checkScreen(`onboarding-permission-${stepNumber}`, `${stepNumber} of 8`);
    await preview.pressButton(/^(Allow|Activate|Agree) /);
  }
  await preview.checkScreen('onboarding-pin', 'Choose a PIN');
  await preview.pressButton('Use a password instead');
  await preview.checkScreen('onboarding-password', 'Choose a password');
  await preview.pressButton('Use a PIN instead');
  await preview.enterPin('4821');
  await preview.enterPin('4821');
  await preview.checkScreen('onboarding-fingerprint', 'Unlock with a touch');
  await preview.pressButton('Use fingerprint');
  await preview.checkScreen('onboarding-recovery-code', 'Save your recovery code');
  const code = await preview.phone.getByRole('group', { name: 'Recovery code' }).innerText();
  await preview.pressButton('Check my copy');
  await preview.phone.getByRole('textbox').fill(code);
  await preview.checkScreen('onboarding-recovery-check', 'Type the code from your copy');
  await preview.pressButton('Continue');
  await preview.checkScreen('home-empty', 'Nothing has happened yet');

  await preview.setSimulatorCheckbox('Plugged in', true);
  await preview.pressControl('switch', /Charger alarm/);
  await preview.pressSimulatorButton('Skip 10 s');
  await preview.checkScreen('unlock', 'Lapwing is locked');
  await preview.setSimulatorCheckbox('Plugged in', false);
  await expect(preview.simulator).toContainText('Ringing: siren at 100%');
  await preview.checkScreen('alarm-theft', 'This phone was unplugged');
  await preview.enterPin('4821');
  await preview.checkScreen('home-after-alarm', 'Charger alarm rang');
  await expect(preview.simulator).not.toContainText('Ringing');
});

test('an owner with a backup can skip every optional step', async ({ preview }) => {
  await preview.openFreshInstall();
  await preview.pressButton('Restore from a backup');
  await preview.checkScreen('onboarding-restore-notice', 'First, set up this phone');
  await preview.pressButton('Continue');
  for (let stepNumber = 1; stepNumber <= PERMISSION_STEP_COUNT; stepNumber += 1) {
    await expect(preview.getText(`${stepNumber} of 8`)).toBeVisible();
    await preview.pressButton('Skip for now');
  }
  await preview.enterPin('4821');
  await preview.enterPin('4821');
  await preview.pressButton('Skip for now');
  await preview.pressButton('Check it later');
  await preview.checkScreen('onboarding-restore', 'Find your backup');
  await preview.pressButton('Skip for now');
  await preview.checkScreen('home-no-permissions', 'Run your first scan');

  await preview.openTab('Privacy');
  await preview.pressButton(/^Uninstall Guard/);
  await preview.checkScreen('appLock-guardOff', 'Apps to protect');
  await preview.pressControl('switch', 'Ask before uninstalling');
  await preview.checkScreen('appLock-codeRequired', 'Check your recovery code first');
});
