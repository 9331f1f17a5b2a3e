import { expect, test, type Preview } from './preview';

async function openIntruders(preview: Preview) {
  await preview.openTab('More');
  await preview.pressButton(/^Intruders/);
}

async function failScreenLock(preview: Preview) {
  for (let attemptIndex = 0; attemptIndex < 3; attemptIndex += 1) {
    await preview.pressSimulatorButton('Wrong phone PIN');
  }
}

async function dragLeft({ page }: Preview) {
  const frame = await page.locator('.phone').boundingBox();
  await page.mouse.move(frame.x + 320, frame.y + 400);
  await page.mouse.down();
  await page.mouse.move(frame.x + 100, frame.y + 400, { steps: 8 });
  await page.mouse.up();
}

test('the owner reviews the intruder photos', async ({ preview }) => {
  await preview.openDemo();
  await preview.openTab('More');
  await preview.checkScreen('intruders-row', '1 new');
  await preview.pressButton(/^Intruders/);
  await preview.checkScreen('intruders-gallery', '4 photos, encrypted');

  await preview.pressSimulatorButton('Stop the foreground service');
  await preview.checkScreen('intruders-paused', 'Lock-screen photos are paused');
  await preview.pressSimulatorButton('Leave the app for 30 s');
  await preview.enterPin();

  await preview.pressButton(/Lock screen/);
  await preview.checkScreen('intruders-viewer', '1 of 4');
  await preview.phone.getByRole('img', { name: 'Lock screen' }).dblclick();
  await expect(preview.getText('300%')).toBeVisible();
  await dragLeft(preview);
  await preview.pressButton('Zoom out');
  await preview.checkScreen('intruders-zoom', '200%');
  await preview.pressButton('Zoom out');
  await dragLeft(preview);
  await expect(preview.getText('2 of 4')).toBeVisible();

  const download = preview.page.waitForEvent('download');
  await preview.pressButton('Share');
  expect((await download).suggestedFilename()).toMatch(/^lapwing-intruder-.*\.jpg$/);

  await preview.pressButton('Delete');
  await preview.checkScreen('intruders-delete', 'Delete this photo?');
  await preview.pressButton('Cancel');
  await preview.pressSimulatorButton('Corrupt intruder photos');
  await preview.pressButton('Next');
  await preview.pressButton('Next');
  await preview.checkScreen('intruders-damaged', 'This photo can’t be opened');

  await preview.pressButton('Back');
  await preview.pressButton('Delete all photos');
  await preview.pressButton('Delete');
  await preview.checkScreen('intruders-empty', 'No intruder photos');

  await preview.setSimulatorCheckbox('Camera busy', true);
  await failScreenLock(preview);
  await preview.setSimulatorCheckbox('camera', false);
  await failScreenLock(preview);
  await preview.checkScreen('intruders-permission', 'Permission needed');
});

test('an attempt without a photo is listed above older photos', async ({ preview }) => {
  await preview.openDemo();
  await preview.setSimulatorCheckbox('Camera busy', true);
  await failScreenLock(preview);

  await openIntruders(preview);

  await expect(preview.getText('Attempts without a photo')).toBeInViewport();
  await preview.checkScreen('intruders-missed', 'No photo: the camera was busy');
});

test('a full gallery says so', async ({ preview }) => {
  await preview.openDemo();
  await preview.pressSimulatorButton('Corrupt intruder photos');
  await preview.pressSimulatorButton('Fill Intruders (then restart)');
  await preview.simulator.getByText('200 stored').waitFor();
  await preview.restartApp();

  await openIntruders(preview);

  await preview.checkScreen('intruders-full', 'No room for new photos');
  await preview.phone
    .getByRole('button', { name: /Lock screen/ })
    .first()
    .click();
  await preview.pressButton('Delete');
  await preview.getText('Delete this photo?').waitFor();
  await preview.pressButton('Delete');
  await preview.pressButton('Back');
  await preview.checkScreen('intruders-almost-full', '199 of 200 photos used');
});

test('a gallery that cannot be listed loads at the next try', async ({ preview }) => {
  await preview.openDemo();
  await preview.setSimulatorCheckbox('Photo list fails', true);
  await preview.restartApp();
  await openIntruders(preview);
  await preview.checkScreen('intruders-unlistable', 'The photos can’t be listed');

  await preview.setSimulatorCheckbox('Photo list fails', false);
  await preview.setSimulatorCheckbox('Photo list hangs', true);
  await preview.pressButton('Try again');
  await expect(preview.getText('The photos can’t be listed')).toBeHidden();
  await preview.checkScreen('intruders-loading', 'Photos after wrong attempts');
  await preview.setSimulatorCheckbox('Photo list hangs', false);

  await expect(preview.getText('4 photos, encrypted')).toBeVisible();
});
