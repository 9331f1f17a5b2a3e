import { test } from './preview';

test('the Privacy tab counts only protection that works', async ({ preview }) => {
  await preview.openDemo();
  await preview.openTab('Privacy');
  await preview.checkScreen('privacy', 'To review');

  await preview.pressSimulatorButton('Erase the sensor history');
  await preview.restartApp();
  await preview.openTab('Privacy');
  await preview.checkScreen('privacy-monitorOff', 'Not checked');

  await preview.pressButton(/^Hardware Monitor/);
  await preview.pressButton('Turn on monitoring');
  await preview.pressButton('Back');
  await preview.setSimulatorCheckbox('usageAccess', false);
  await preview.setSimulatorCheckbox('accessibility', false);
  await preview.checkScreen('privacy-permission', '0 of 3');
});

test('the Privacy tab of iOS shows only the vault', async ({ preview }) => {
  await preview.openDemo('ios');
  await preview.openTab('Privacy');
  await preview.checkScreen('privacy-ios', 'Backed up');
});
