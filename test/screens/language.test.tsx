import { screen } from '@testing-library/react-native';

import { pressButton, pressRadio, renderApp, runAndSettle } from '../support/renderApp';
import { createTestDevice, startApp, type TestApp } from '../support/startApp';

async function chooseHindi() {
  const app = await renderApp(await startApp());
  await pressButton('Settings');
  await pressRadio('हिन्दी');
  return app;
}

async function startOnHindiPhone() {
  const device = createTestDevice();
  device.deviceLocale.languageCodes = ['hi', 'en'];
  return startApp(device);
}

/** Causes the notification about wrong attempts at the phone's screen lock. */
async function unlockAfterThreeFailures({ device }: TestApp) {
  for (const outcome of ['failed', 'failed', 'failed', 'succeeded'] as const) {
    await runAndSettle(() => device.deviceAdmin.attemptScreenLock(outcome));
  }
}

const HINDI_NOTIFICATION = expect.objectContaining({
  title: 'किसी ने आपका फ़ोन खोलने की कोशिश की',
});

describe('choosing हिन्दी', () => {
  it('translates the open screen', async () => {
    await chooseHindi();

    expect(screen.getByText('पिन या पासवर्ड बदलें')).toBeVisible();
  });

  it('translates a screen that was mounted earlier', async () => {
    await chooseHindi();

    await pressButton('वापस');

    expect(screen.getByText('हाल की गतिविधि')).toBeVisible();
  });

  it('translates the next notification', async () => {
    const app = await chooseHindi();

    await unlockAfterThreeFailures(app);

    expect(app.device.notifier.notifications).toContainEqual(HINDI_NOTIFICATION);
  });
});

describe('the default setting on a Hindi phone', () => {
  it('translates the screens', async () => {
    await renderApp(await startOnHindiPhone());

    expect(screen.getByRole('tab', { name: 'होम' })).toBeVisible();
  });

  it('translates a notification while no screen is mounted', async () => {
    const app = await startOnHindiPhone();

    await unlockAfterThreeFailures(app);

    expect(app.device.notifier.notifications).toContainEqual(HINDI_NOTIFICATION);
  });
});
