import { test, type Preview } from './preview';

async function openResults(preview: Preview, platform = 'android') {
  await preview.openDemo(platform);
  await preview.openTab('Scan');
}

async function resetScanResults(preview: Preview) {
  await preview.pressSimulatorButton('Erase the scan results');
  await preview.restartApp();
  await preview.openTab('Scan');
}

test('an owner finds stalkerware and removes it safely', async ({ preview }) => {
  await openResults(preview);
  await preview.checkScreen('scan-results', 'apps checked');
  await resetScanResults(preview);
  await preview.checkScreen('scan-intro', 'Check this phone');

  await preview.setSimulatorCheckbox('Pause the scan at Weather', true);
  await preview.pressButton('Full scan');
  await preview.checkScreen('scan-progress', 'Checking Weather');
  await preview.pressButton('Stop scan');
  await preview.checkScreen('scan-stopped', 'Some apps were not checked');
  await preview.openTab('Home');
  await preview.checkScreen('scan-home-partial', 'Incomplete');
  await preview.setSimulatorCheckbox('Pause the scan at Weather', false);

  await preview.pressSimulatorButton('Install stalkerware');
  await preview.pressSimulatorButton('Install a disguised app');
  await preview.pressButton('Scan now');
  await preview.checkScreen('scan-dangerous', 'Matches known stalkerware');
  await preview.pressButton(/^Sync Service/);
  await preview.checkScreen('scan-app-detail', 'About this app');
  await preview.pressButton('Ignore Sync Service');
  await preview.checkScreen('scan-ignore-dialog', 'Ignore a dangerous app?');
  await preview.pressButton('Cancel');
  await preview.pressButton('Uninstall Sync Service');
  await preview.checkScreen('scan-safe-removal', 'Whoever installed it may notice');
  await preview.pressButton('Uninstall Sync Service');
  await preview.checkScreen('scan-removed', 'Change your passwords');
  await preview.pressButton('Done');

  await preview.pressButton('Ignore Earshot Podcasts');
  await preview.pressButton(/^App scan/);
  await preview.checkScreen('scan-app-list', 'To review');
  await preview.phone.getByLabel('Search apps').fill('zebra');
  await preview.checkScreen('scan-app-search', 'No app found');
});

test('an owner checks Wi-Fi and rooting', async ({ preview }) => {
  await openResults(preview);
  await preview.pressButton(/^Wi-Fi check/);
  await preview.checkScreen('scan-wifi', 'Wi-Fi is encrypted');
  await preview.pressSimulatorButton('Fake home Wi-Fi');
  await preview.pressButton('Check again');
  await preview.checkScreen('scan-wifi-spoof', 'fake copy of a network');
  await preview.setSimulatorCheckbox('location', false);
  await preview.checkScreen('scan-wifi-location', 'Location needed to read network name');
  await preview.pressSimulatorButton('No Wi-Fi');
  await preview.pressButton('Check again');
  await preview.checkScreen('scan-wifi-disconnected', 'Join a network');
  await preview.pressButton('Back');

  await preview.pressButton(/^Root check/);
  await preview.checkScreen('scan-root', 'good sign but not proof');
  await preview.setSimulatorCheckbox('Rooted', true);
  await preview.pressButton('Check again');
  await preview.checkScreen('scan-root-found', 'An app with root access');
  await preview.setSimulatorCheckbox('Scan checks fail', true);
  await preview.pressButton('Check again');
  await preview.checkScreen('scan-root-failed', 'The check did not finish');
});

test('Home explains the score', async ({ preview }) => {
  async function checkScoreAfterScan(screenName: string, expectedText: string) {
    await preview.pressButton('Scan now');
    await preview.openTab('Home');
    await preview.checkScreen(screenName, expectedText);
  }

  await preview.openDemo();
  await preview.checkScreen('score-clean', 'Nothing to fix');
  await preview.setSimulatorCheckbox('accessibility', false);
  await preview.checkScreen('score-one-finding', 'One thing to fix');
  await resetScanResults(preview);
  await preview.openTab('Home');
  await preview.checkScreen('score-not-scanned', 'Run your first scan');

  await preview.pressSimulatorButton('Open Wi-Fi');
  await checkScoreAfterScan('score-two-findings', '2 things to fix');
  await preview.pressSimulatorButton('Install a disguised app');
  await preview.checkScreen('score-three-findings', 'Apps to review');
  await preview.setSimulatorCheckbox('Rooted', true);
  await preview.pressSimulatorButton('Install stalkerware');
  await checkScoreAfterScan('score-five-findings', '5 things to fix');
});

test('iOS has the root check and the Wi-Fi check', async ({ preview }) => {
  await openResults(preview, 'ios');
  await preview.checkScreen('scan-ios', 'No signs of rooting');
  await preview.pressButton(/^Root check/);
  await preview.checkScreen('scan-ios-root', 'No traces found');
});
