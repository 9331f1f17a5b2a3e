import { screen } from '@testing-library/react-native';

import { enterPin, openTab, pressButton, renderApp } from '../support/renderApp';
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

  it.each([
    ['events', 'Home', 'Nothing has happened yet'],
    ['trusted contacts', 'Anti-Theft', 'Reach this phone if it is lost'],
    ['scan results', 'Scan', 'Check this phone'],
  ])('has no %s', async (_listName, tabName, expectedText) => {
    await completeOnboarding();

    await openTab(tabName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['interruptions', 'Home', /^Protection status/, 'None recorded'],
    ['locked apps', 'Privacy', /^App Lock/, /^0 of \d+ apps? locked$/],
    ['vault items', 'Privacy', /^Vault/, 'Nothing hidden yet'],
    ['sensor uses', 'Privacy', /^Hardware Monitor/, 'No history yet'],
    ['blocked links', 'More', /^Link Protection/, 'Blocked (0)'],
    ['allowed sites', 'More', /^Link Protection/, 'Allowed (0)'],
    ['blocked messages', 'More', /^Spam Filter/, 'Blocked (0)'],
    ['spam rules', 'More', /^Spam Filter/, 'Rules (0)'],
    ['intruder photos', 'More', /^Intruders/, 'No intruder photos'],
    ['battery samples', 'More', /^Battery/, 'No drain measured yet'],
    ['completed lessons', 'More', /^Courses/, 'Start learning'],
  ])('has no %s', async (_listName, tabName, rowName, expectedText) => {
    await completeOnboarding();
    await openTab(tabName);

    await pressButton(rowName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('has no protected apps', async () => {
    await completeOnboarding();
    await openTab('Privacy');
    await pressButton(/^Uninstall Guard/);

    await pressButton('Choose apps');

    expect(screen.getByText('0 apps chosen')).toBeOnTheScreen();
  });
});
