import { expect, test, type Preview } from './preview';

async function openHardwareMonitor(preview: Preview) {
  await preview.openTab('Privacy');
  await preview.pressButton(/^Hardware Monitor/);
}

test('a week of camera and microphone use can be reviewed', async ({ preview }) => {
  await preview.openDemo();
  await openHardwareMonitor(preview);
  await preview.checkScreen('hardware', 'uses seen');
  await preview.phone.getByRole('img', { name: /seen in the last 7 days/ }).click();
  await preview.checkScreen('hardware-readout', /day: \d+ uses?$/);
  await preview.pressButton(/^Flashlight Pro/);
  await expect(preview.simulator).toContainText('settings of com.example.flashlightpro');
  await preview.pressSimulatorButton('Record 11 times');
  await expect(preview.simulator).toContainText('An app keeps using the camera or microphone');
  await preview.scrollToText(/^Flagged$/, 'start');
  await preview.checkScreen('hardware-apps', '13 likely background uses');
  await preview.pressButton(/^Unknown app/);
  await preview.checkScreen('hardware-explanation', 'Likely, never certain');
  await preview.pressButton('Open privacy settings');
  await preview.pressSimulatorButton('Unknown app records');
  await preview.pressSimulatorButton('Camera app takes a photo');
  await preview.pressControl('radio', 'History');
  await preview.scrollToText(/^Today$/, 'start');
  await preview.checkScreen('hardware-history', 'Likely, on screen');
});

test('monitoring starts without a history', async ({ preview }) => {
  await preview.openDemo();
  await preview.pressSimulatorButton('Erase the sensor history');
  await preview.restartApp();
  await openHardwareMonitor(preview);
  await preview.getText('Apps with access').waitFor();
  await preview.checkScreen('hardware-off', 'No history yet');
  await preview.setSimulatorCheckbox('usageAccess', false);
  await preview.pressButton('Turn on monitoring');
  await preview.checkScreen('hardware-permission', 'Permission needed');
  await preview.pressButton('Allow');
  await preview.pressControl('radio', 'History');
  await preview.checkScreen('hardware-history-empty', 'Nothing logged yet');
  await preview.setSimulatorCheckbox('Permission holders unreadable', true);
  await preview.pressButton('Back');
  await preview.pressButton(/^Hardware Monitor/);
  await preview.checkScreen('hardware-error', 'Some apps could not be read');
  await preview.pressSimulatorButton('System stops monitoring');
  await preview.advanceTime(3);
  await preview.checkScreen('hardware-stopped', 'Monitoring has stopped');
});
