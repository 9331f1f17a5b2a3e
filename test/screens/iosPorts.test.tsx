import { screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp } from '../support/renderApp';
import { createTestDevice, startApp } from '../support/startApp';

async function openIosTab(tabName: string) {
  await renderApp(await startApp(createTestDevice('ios')));
  await openTab(tabName);
}

describe('with the iOS ports', () => {
  it.each([
    ['Anti-Theft', 'Trusted contacts'],
    ['Privacy', 'App Lock'],
    ['Privacy', 'Hardware Monitor'],
    ['Privacy', 'Uninstall Guard'],
    ['Scan', 'App scan'],
    ['More', 'Link Protection'],
    ['More', 'Spam Filter'],
  ])('the %s tab omits %s', async (tabName, rowTitle) => {
    await openIosTab(tabName);

    expect(screen.queryByText(rowTitle)).toBeNull();
  });

  it.each([
    ['Home', 'See all', 'Activity'],
    ['Home', 'Protection status', 'Protection status'],
    ['Anti-Theft', 'Clap to find settings', 'Clap to find'],
    ['Anti-Theft', 'Motion alarm settings', 'Motion alarm'],
    ['Anti-Theft', 'Pocket alarm settings', 'Pocket alarm'],
    ['Anti-Theft', 'Charger alarm settings', 'Charger alarm'],
    ['Privacy', 'Vault', 'Vault'],
    ['More', 'Is this a scam?', 'Is this a scam?'],
    ['More', 'Intruders', 'Intruders'],
    ['More', 'Battery', 'Battery'],
    ['More', 'Courses', 'Courses'],
    ['More', 'Settings', 'Settings'],
  ])('the %s tab opens %s', async (tabName, rowName, expectedHeading) => {
    await openIosTab(tabName);

    await pressButton(rowName);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it.each([
    ['Root check', 'No signs of rooting'],
    ['Wi-Fi check', 'Encrypted'],
  ])('the Scan tab runs %s', async (rowName, expectedResult) => {
    await openIosTab('Scan');

    await pressButton(rowName);

    expect(screen.getByText(expectedResult)).toBeOnTheScreen();
  });

  it.each([
    ['Change PIN or password', 'Confirm that it’s you'],
    ['Recovery code', 'Confirm that it’s you'],
    [/alarm settings$/, 'Test alarm'],
    ['Export data', 'Confirm that it’s you'],
    [/^About/, /Named after the bird/],
  ])('Settings opens %s', async (rowName, expectedText) => {
    await openIosTab('More');
    await pressButton('Settings');

    await pressButton(rowName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
