import { expect, test, type Preview } from './preview';

async function scrollAndCheck(preview: Preview, screenName: string, text: string | RegExp) {
  await preview.scrollToText(text);
  await preview.checkScreen(screenName, text);
}

test('a stopped feature is found from Home and fixed', async ({ preview }) => {
  await preview.openDemo();
  await preview.checkScreen('home-demo', /features are on and working/);
  await preview.pressButton(/^Protection status/);
  await preview.checkScreen('protection-working', 'Everything that Lapwing can check is in order.');
  await scrollAndCheck(preview, 'protection-history', /^The phone was off or restarted$/);
  await preview.pressButton('Back');
  await preview.setSimulatorCheckbox('Made by Xiaomi', true);
  await preview.setSimulatorCheckbox('camera', false);
  await preview.advanceTime(3);
  await scrollAndCheck(preview, 'home-not-working', 'The camera is not allowed');
  await preview.pressButton('Fix');
  await preview.checkScreen('protection-permission', 'Not working: Intruder photos');
  await preview.pressButton('Allow the camera');
  await preview.pressButton('Open the phone’s settings');
  await expect(preview.simulator).toContainText('Opened the autostart settings');
  await preview.pressSimulatorButton('Kill the guard service');
  await scrollAndCheck(preview, 'protection-service', /^Not working: Clap to find/);
  await scrollAndCheck(preview, 'protection-features', /^Uninstall Guard$/);
  await preview.pressButton('Start it again');
  await preview.setSimulatorCheckbox('batteryExemption', false);
  await scrollAndCheck(preview, 'protection-limited', /^Nothing has stopped/);
});

test('Home reports activity and storage faults', async ({ preview }) => {
  await preview.openDemo();
  await scrollAndCheck(preview, 'home-activity', 'Recent activity');
  await preview.pressButton(/^See all/);
  await preview.checkScreen('activity-full', /^\d+ events$/);
  await preview.pressSimulatorButton('Corrupt the event log');
  await preview.setSimulatorCheckbox('Storage full', true);
  await preview.restartApp();
  await expect(preview.getText('Changes are not being saved')).toBeVisible();
  await preview.checkScreen('home-storage', 'Some saved data can’t be read');
  await preview.setSimulatorCheckbox('Storage full', false);
  await preview.pressButton('Repair');
  await preview.checkScreen('home-storage-repair', 'Repair saved data?');
  await preview.pressButton('Continue');
  await preview.pressButton(/^See all/);
  await preview.checkScreen('activity-empty', 'Arm an alarm');
});

test('iOS lists only its own features', async ({ preview }) => {
  await preview.openDemo('ios');
  await preview.pressButton(/^Protection status/);
  await preview.checkScreen('protection-ios', '2 features are on and working');
  await preview.pressButton('Back');
  await preview.pressControl('switch', /^Clap/);
  await preview.setSimulatorCheckbox('camera', false);
  await preview.pressButton(/^Protection status/);
  await preview.pressButton('Leave “Intruder photos” off');
  await preview.checkScreen('protection-empty', 'Each feature appears here once you turn it on.');
});
