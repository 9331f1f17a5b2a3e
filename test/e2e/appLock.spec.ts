import { expect, test, type Preview } from './preview';

const DEMO_DOTS = [1, 2, 5, 9];
const OTHER_DOTS = [7, 4, 1, 2, 3];

async function getDotPositions(preview: Preview, dotNumbers: number[]) {
  const positions = [];
  for (const dotNumber of dotNumbers) {
    const dot = preview.phone.getByRole('button', { name: `Dot ${dotNumber}`, exact: true });
    await expect(dot).toBeEnabled();
    const box = await dot.boundingBox();
    positions.push({ x: box!.x + box!.width / 2, y: box!.y + box!.height / 2 });
  }
  return positions;
}

async function dragPattern(preview: Preview, dotNumbers: number[]) {
  const { mouse } = preview.page;
  const positions = await getDotPositions(preview, dotNumbers);
  await mouse.move(positions[0]!.x, positions[0]!.y);
  await mouse.down();
  for (const { x, y } of positions) {
    await mouse.move(x, y, { steps: 2 });
  }
  await mouse.up();
}

async function tapDots(preview: Preview, dotNumbers: number[]) {
  for (const { x, y } of await getDotPositions(preview, dotNumbers)) {
    await preview.page.mouse.click(x, y);
  }
}

test('the owner chooses which apps to lock', async ({ preview }) => {
  await preview.openDemo();
  await preview.openTab('Privacy');
  await preview.setSimulatorCheckbox('Apps can be listed', false);
  await preview.pressButton(/^App Lock/);
  await preview.checkScreen('appLock-error', 'Your apps could not be listed');
  await preview.setSimulatorCheckbox('Apps can be listed', true);
  await preview.pressButton('Try again');
  await preview.checkScreen('appLock-list', /^3 of \d+ apps locked/);

  const searchField = preview.phone.getByLabel('Search apps');
  await searchField.fill('zebra');
  await preview.checkScreen('appLock-noMatch', 'No app found');
  await searchField.fill('PHÖT');
  await preview.pressControl('switch', 'Photos');
  await preview.checkScreen('appLock-method', 'Lock Photos with');
  await preview.pressControl('radio', /^Pattern/);
  await preview.checkScreen('appLock-patternSetup', 'Draw a pattern');
  await dragPattern(preview, OTHER_DOTS);
  await tapDots(preview, OTHER_DOTS);
  await preview.checkScreen('appLock-patternRepeat', 'Draw it again');
  await preview.pressButton('Confirm');
  await expect(preview.getText(/^4 of \d+ apps locked/)).toBeVisible();

  await preview.pressButton('Clear search');
  await preview.setSimulatorCheckbox('accessibility', false);
  await preview.checkScreen('appLock-permission', 'Locks are not working');
});

test('a locked app asks for its pattern or the PIN', async ({ preview }) => {
  await preview.openDemo();
  await preview.pressSimulatorButton('Open Browser');
  await dragPattern(preview, OTHER_DOTS);
  await preview.checkScreen('appLock-promptPattern', 'Wrong pattern');
  await dragPattern(preview, DEMO_DOTS);
  await expect(preview.getText('Browser is open')).toBeVisible();

  await preview.advanceTime(2);
  await preview.pressSimulatorButton('Screen off and on');
  await preview.pressButton('Use Lapwing PIN');
  await preview.checkScreen('appLock-promptPin', 'Enter your Lapwing PIN');
  await preview.pressButton('Close');
  await expect(preview.getText('Home screen is open')).toBeVisible();
});

test('Uninstall Guard explains the accessibility permission', async ({ preview }) => {
  await preview.openDemo();
  await preview.openTab('Privacy');
  await preview.pressButton(/^Uninstall Guard/);
  await preview.setSimulatorCheckbox('accessibility', false);
  await preview.pressButton('Allow');
  await preview.checkScreen('appLock-disclosure', 'Sees open apps and links');
  await preview.pressButton('Cancel');
  await preview.pressButton('Setting greyed out or restricted?');
  await preview.checkScreen('appLock-restricted', 'Android holds this setting back');
});

test('Uninstall Guard protects the chosen apps', async ({ preview }) => {
  await preview.openDemo();
  await preview.openTab('Privacy');
  await preview.pressButton(/^Uninstall Guard/);
  await preview.checkScreen('appLock-guard', 'Protected apps');
  await preview.pressButton('Choose apps');
  await preview.pressControl('switch', 'Chatter');
  await preview.checkScreen('appLock-guardApps', '3 apps chosen');
  await preview.pressButton('Back');
  await preview.setSimulatorCheckbox('deviceAdmin', false);
  await preview.checkScreen('appLock-guardPermission', /^Activate Lapwing as a device admin so/);

  await preview.pressSimulatorButton('Try to uninstall Harbour Bank');
  await preview.checkScreen('appLock-guardPrompt', 'Harbour Bank is protected');
  await preview.enterPin();
  await expect(preview.getText('A system screen is open')).toBeVisible();
});
