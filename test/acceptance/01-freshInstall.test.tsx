import { screen } from '@testing-library/react-native';

import { enterPin, pressButton, renderApp } from '../support/renderApp';
import { createTestDevice, launchApp } from '../support/startApp';

const PERMISSION_STEP_COUNT = 8;

async function completeOnboarding() {
  const device = createTestDevice();
  device.permissions.denyAll();
  await renderApp(await launchApp(device));
  await pressButton('Get started');
  for (let stepIndex = 0; stepIndex < PERMISSION_STEP_COUNT; stepIndex += 1) {
    await pressButton('Skip for now');
  }
  await enterPin('4821');
  await enterPin('4821');
  await pressButton('Skip for now');
  await pressButton('Check it later');
}

describe('a fresh install onboarded with PIN 4821', () => {
  it('shows a score without the credential deduction', async () => {
    await completeOnboarding();

    expect(screen.getByLabelText(/^Security score \d+ of 100$/)).toBeOnTheScreen();
    expect(screen.queryByText(/No PIN or password/)).toBeNull();
  });

  it('has an empty activity list', async () => {
    await completeOnboarding();

    expect(screen.getByText('Nothing has happened yet')).toBeOnTheScreen();
  });
});
