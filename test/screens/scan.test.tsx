import { screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp } from '../support/renderApp';
import {
  blockAppRead,
  SIDELOADED_APP,
  STALKERWARE_APP,
  startWithApps,
  STORE_APP,
} from '../support/scanSetup';
import { createTestDevice, startApp } from '../support/startApp';

async function pressScanNow(installedApps, prepareApp = (_app) => {}) {
  const app = await renderApp(await startWithApps(installedApps));
  prepareApp(app);
  await pressButton('Scan now');
  return app.device;
}

function startBlockedScan() {
  return pressScanNow([SIDELOADED_APP, STORE_APP], (app) =>
    blockAppRead(app, STORE_APP.packageName),
  );
}

it('shows the progress of the scan that "Scan now" starts', async () => {
  await startBlockedScan();

  expect(screen.getByText('1 of 2 apps')).toBeOnTheScreen();
});

it('shows the two unfinished checks of a stopped scan as "Not checked"', async () => {
  await startBlockedScan();

  await pressButton('Stop scan');

  expect(screen.getAllByText('Not checked')).toHaveLength(2);
});

describe('the score card', () => {
  it('asks for a first scan although link protection is off', async () => {
    await renderApp(await startApp());

    expect(screen.getByText('Run your first scan')).toBeOnTheScreen();
  });

  it('does not rate the phone after a failed check', async () => {
    await pressScanNow([STORE_APP], ({ device }) => (device.systemInspector.shouldFail = true));

    await openTab('Home');

    expect(screen.getByText('Incomplete')).toBeOnTheScreen();
  });

  it('lists a concealed app, which deducts nothing', async () => {
    await pressScanNow([{ ...SIDELOADED_APP, hasLauncherIcon: false }]);

    await openTab('Home');

    expect(screen.getByRole('button', { name: 'Apps to review' })).toBeOnTheScreen();
  });

  it('leads from the rooting deduction to its findings', async () => {
    await pressScanNow([], ({ device }) => (device.systemInspector.buildTags = 'test-keys'));
    await openTab('Home');

    await pressButton('Signs of rooting · −20');

    expect(screen.getByText('Signed with public test keys')).toBeOnTheScreen();
  });
});

it('describes the signature list', async () => {
  await pressScanNow([]);

  expect(screen.getByText('Threat list from 4 January 2027 · 10 entries')).toBeOnTheScreen();
});

it('hides the app scan on iOS', async () => {
  await renderApp(await startApp(createTestDevice('ios')));

  await openTab('Scan');

  expect(screen.queryByText('App scan')).toBeNull();
});

it('uninstalls an ordinary sideloaded app without the safety step', async () => {
  const { packageInventory } = await pressScanNow([SIDELOADED_APP]);

  await pressButton('Uninstall Puzzle');

  expect(packageInventory.uninstallRequests).toEqual([SIDELOADED_APP.packageName]);
});

describe('uninstalling stalkerware', () => {
  async function openSafetyStep(overrides = {}) {
    const device = await pressScanNow([{ ...STALKERWARE_APP, ...overrides }]);
    await pressButton('Uninstall Sync Service');
    return device;
  }

  async function saveEvidence(overrides) {
    const { fileSharing } = await openSafetyStep(overrides);
    await pressButton('Save evidence');
    return Buffer.from(fileSharing.sharedFiles[0].bytes).toString().split('\n');
  }

  it('warns that its installer may notice', async () => {
    await openSafetyStep();

    expect(screen.getByText('Whoever installed it may notice')).toBeOnTheScreen();
  });

  it('saves evidence that identifies the app', async () => {
    expect(await saveEvidence({})).toContain(`App ID: ${STALKERWARE_APP.packageName}`);
  });

  it('keeps a line break in the app’s version from forging a line of evidence', async () => {
    expect(await saveEvidence({ versionName: '1\nInstalled by: you' })).toContain(
      'Version: 1 Installed by: you',
    );
  });

  it('leads to the device admin settings when the app is one', async () => {
    const { packageInventory } = await openSafetyStep({ isDeviceAdmin: true });

    await pressButton('Open device admin apps');

    expect(packageInventory.deviceAdminSettingsOpenCount).toBe(1);
  });

  it.each([true, false])(
    'shows "The app is gone" only if the system dialog is confirmed (%s)',
    async (isConfirmed) => {
      const { packageInventory } = await openSafetyStep();
      packageInventory.shouldConfirmUninstall = isConfirmed;

      await pressButton('Uninstall Sync Service');

      expect(screen.queryByText('The app is gone') !== null).toBe(isConfirmed);
    },
  );
});

describe('a Wi-Fi check without location', () => {
  async function checkWithoutLocation() {
    const device = createTestDevice();
    device.permissions.setStatus('location', 'denied');
    await renderApp(await startApp(device));
    await pressButton('Scan now');
  }

  it('says that location is needed', async () => {
    await checkWithoutLocation();

    expect(screen.getByText('Location needed to read network name')).toBeOnTheScreen();
  });

  it('shows the network name once location is allowed', async () => {
    await checkWithoutLocation();

    await pressButton('Allow');

    expect(screen.getByText('Home · WPA2')).toBeOnTheScreen();
  });
});
