import { expect, test, type Preview } from './preview';

async function openBattery(preview: Preview) {
  await preview.openTab('More');
  await preview.pressButton(/^Battery/);
}

test('a week of battery use can be reviewed', async ({ preview }) => {
  await preview.openDemo();
  await openBattery(preview);
  await preview.checkScreen('battery', /^About \d+ hours left$/);
  await preview.pressControl('radio', '7 days');
  await preview.phone.getByRole('img', { name: /^Drain in the last 7 days/ }).click();
  await preview.checkScreen('battery-week', /day: [\d.]+% an hour/);
  await preview.pressButton(/^Battery use by app/);
  await expect(preview.simulator).toContainText('Opened battery use by app');
  await preview.pressButton(/^Battery health/);
  const capacityField = preview.phone.getByRole('textbox', { name: 'Capacity when new (mAh)' });
  await capacityField.fill('45');
  await preview.pressButton('Save');
  await preview.checkScreen('battery-capacity', 'Enter a number from 1,000 to 30,000.');
  await capacityField.fill('');
  await preview.pressButton('Save');
  await preview.checkScreen('battery-alerts', 'Add its capacity when new');
  await preview.setSimulatorCheckbox('Battery at 47 °C', true);
  await expect(preview.simulator).toContainText('Battery reached 47 °C');
  await preview.getText('The battery is too hot').scrollIntoViewIfNeeded();
  await preview.checkScreen('battery-hot', 'The battery is too hot');
  for (const isHot of [false, true, false, true, false]) {
    await preview.setSimulatorCheckbox('Battery at 47 °C', isHot);
    await expect(preview.getText('The battery is too hot')).toBeVisible({ visible: isHot });
  }
  await preview.pressButton('See all');
  await preview.getText('Battery reached 46 °C').scrollIntoViewIfNeeded();
  await preview.checkScreen('battery-all-alerts', 'Battery reached 46 °C');
});

test('the battery screen starts without a history', async ({ preview }) => {
  await preview.openDemo();
  await preview.setSimulatorCheckbox('notifications', false);
  await preview.pressSimulatorButton('Erase the battery history');
  await preview.restartApp();
  await openBattery(preview);
  await preview.checkScreen('battery-empty', 'Permission needed');
  await preview.pressButton('Allow');
  await preview.setSimulatorCheckbox('Battery unreadable', true);
  await preview.checkScreen('battery-error', 'No battery reading');
});

test('iOS explains the gaps in its chart', async ({ preview }) => {
  await preview.openDemo('ios');
  await openBattery(preview);
  await preview.checkScreen('battery-ios', 'Measured while Lapwing is open');
});
