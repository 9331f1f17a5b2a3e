import { expect, test } from './preview';

test('the alarms can be armed from their tab', async ({ preview }) => {
  await preview.openDemo();
  await preview.openTab('Anti-Theft');
  await preview.checkScreen('anti-theft', '1 alarm armed');
  await preview.pressControl('switch', 'Charger alarm');
  await preview.checkScreen('anti-theft-not-charging', 'Plug in the charger first');
  await preview.pressButton('OK');
  await preview.advanceTime(2);
  await preview.pressSimulatorButton('Clap three times');
  await preview.advanceTime(5);
  await preview.checkScreen('alarm-clap', 'Lapwing heard three claps');
  await preview.pressButton('Stop alarm');
  await preview.setSimulatorCheckbox('Sensors deliver', false);
  await preview.setSimulatorCheckbox('overlay', false);
  await preview.setSimulatorCheckbox('Alarms muted', true);
  await preview.advanceTime(8);
  await preview.checkScreen('anti-theft-faults', 'Clap to find will not ring');
  await preview.setSimulatorCheckbox('Alarms muted', false);
  await preview.pressControl('switch', 'Motion alarm');
  await preview.advanceTime(3);
  await preview.checkScreen('anti-theft-countdown', 'Set your phone down');
});

test('a theft alarm explains a failing keystore', async ({ preview }) => {
  await preview.openDemo();
  await preview.setSimulatorCheckbox('batteryExemption', false);
  await preview.setSimulatorCheckbox('Plugged in', true);
  await preview.openTab('Anti-Theft');
  await preview.pressControl('switch', 'Charger alarm');
  await preview.checkScreen('anti-theft-countdown-permission', 'Leave it plugged in');
  await preview.pressSimulatorButton('Skip 10 s');
  await preview.getText('Lapwing is locked').waitFor();
  await preview.setSimulatorCheckbox('Plugged in', false);
  await preview.setSimulatorCheckbox('Keystore fails', true);
  await preview.getText('This phone was unplugged').waitFor();
  await preview.enterPin();
  await preview.checkScreen('alarm-unreadable', 'secure storage has failed');
});

test('an alarm can be customized', async ({ preview }) => {
  await preview.openDemo();
  await preview.openTab('Anti-Theft');
  await preview.pressButton('Motion alarm settings');
  await preview.checkScreen('alarm-settings', 'Move the phone to try it');
  await preview.pressSimulatorButton('Skip 10 s');
  await preview.pressSimulatorButton('Move the phone');
  await preview.advanceTime(1);
  await preview.checkScreen('alarm-settings-meter', 'That would set off the alarm');
  await preview.pressButton(/^Siren/);
  await preview.pressControl('radio', 'Klaxon');
  const fileChooser = preview.page.waitForEvent('filechooser');
  await preview.pressButton('Choose a file');
  await (
    await fileChooser
  ).setFiles({ name: 'notes.mp3', mimeType: 'audio/mpeg', buffer: Buffer.from('text') });
  await preview.checkScreen('alarm-settings-sound', 'not a sound that this phone can play');
  await preview.pressButton('Done');
  await preview.pressButton('Test alarm');
  await expect(preview.simulator).toContainText('Ringing: klaxon');
  await preview.pressButton('Back');
  await preview.pressButton('Pocket alarm settings');
  await preview.checkScreen('alarm-settings-pocket', 'Time to unlock');
});
