import { HOUR_MS } from '../../src/constants/time';
import type { InstalledApp } from '../../src/ports/packageInventory';
import { startFullScan } from '../../src/store/scan/scanThunks';
import { createInstalledApp, createWifiConnection } from '../../test/builders';
import type { FakeDevice } from '../../test/fakes/fakeDevice';
import { PREVIEW_APPS, PREVIEW_THREAT_APPS } from '../previewApps';
import type { PreviewFeature, SimulatorControl, SimulatorSection } from '../previewFeature';
import { createButton, waitWhile } from '../simulatorControls';

/** About the time that a phone takes to read one package. */
const READ_DELAY_MS = 40;
const BULK_APP_COUNT = 200;
const ROOTED_PATHS = ['/system/xbin/su', '/var/jb'];

const NETWORKS = {
  'Home Wi-Fi': createWifiConnection({ ssid: 'Home 5G', reportedSecurity: 'wpa3' }),
  'Open Wi-Fi': createWifiConnection({
    ssid: 'Station Free WiFi',
    bssid: '02:00:5e:10:00:02',
    reportedSecurity: 'open',
  }),
  'Fake home Wi-Fi': createWifiConnection({
    ssid: 'Home 5G',
    bssid: '02:00:5e:10:00:03',
    reportedSecurity: 'open',
  }),
  'Wi-Fi with a proxy': createWifiConnection({ ssid: 'Office', hasProxy: true }),
  'No Wi-Fi': null,
};

let isScanPaused = false;

async function waitForRead(packageName: string): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, READ_DELAY_MS));
  await waitWhile(() => isScanPaused && packageName === PREVIEW_APPS.weather.packageName);
}

function getAppSection({ clock, keyValueStorage, packageInventory }: FakeDevice): SimulatorSection {
  function createInstallButton(label: string, app: InstalledApp): SimulatorControl {
    const onPress = (): void =>
      packageInventory.installApp({
        ...app,
        installedAtMs: clock.wallTimeMs,
        updatedAtMs: clock.wallTimeMs,
      });
    return createButton(label, onPress);
  }

  function addBulkApps(): void {
    const apps = Array.from({ length: BULK_APP_COUNT }, (_, index) =>
      createInstalledApp({
        packageName: `com.example.puzzle${index + 1}`,
        label: `Puzzle Pack ${index + 1}`,
        installerPackageName: null,
      }),
    );
    packageInventory.addApps(apps);
  }

  return {
    title: 'Installed apps',
    status: `${packageInventory.apps.size} apps`,
    controls: [
      createInstallButton('Install stalkerware', PREVIEW_THREAT_APPS.stalkerware),
      createInstallButton('Install a disguised app', PREVIEW_THREAT_APPS.disguised),
      createInstallButton('Install a monitoring app', PREVIEW_THREAT_APPS.monitoring),
      createInstallButton('Reinstall Flashlight Pro', PREVIEW_APPS.flashlight),
      { type: 'button', label: `Sideload ${BULK_APP_COUNT} apps`, onPress: addBulkApps },
      createButton('Erase the scan results', () => keyValueStorage.entries.delete('lapwing.scan')),
      {
        type: 'checkbox',
        label: 'Pause the scan at Weather',
        isChecked: isScanPaused,
        onChange: (isPaused) => (isScanPaused = isPaused),
      },
    ],
  };
}

function getCheckSection({
  packageInventory,
  systemInspector,
  wifiInspector,
}: FakeDevice): SimulatorSection {
  function setChecksFailing(shouldFail: boolean): void {
    packageInventory.shouldFailListing = shouldFail;
    systemInspector.shouldFail = shouldFail;
    wifiInspector.shouldFail = shouldFail;
  }

  return {
    title: 'Wi-Fi and root',
    status: wifiInspector.connection?.ssid ?? 'Not connected',
    controls: [
      ...Object.entries(NETWORKS).map(([label, connection]) =>
        createButton(label, () => (wifiInspector.connection = connection)),
      ),
      {
        type: 'checkbox',
        label: 'Rooted',
        isChecked: systemInspector.paths.length > 0,
        onChange: (isRooted) => (systemInspector.paths = isRooted ? ROOTED_PATHS : []),
      },
      {
        type: 'checkbox',
        label: 'Scan checks fail',
        isChecked: systemInspector.shouldFail,
        onChange: setChecksFailing,
      },
    ],
  };
}

export const scanPreview: PreviewFeature = {
  setUpDevice: ({ packageInventory, platform, systemInspector, wifiInspector }) => {
    systemInspector.platform = platform;
    packageInventory.addApps(Object.values(PREVIEW_APPS));
    for (const app of Object.values({ ...PREVIEW_APPS, ...PREVIEW_THREAT_APPS })) {
      packageInventory.iconUris.set(app.packageName, app.iconUri);
    }
    packageInventory.waitBeforeRead = waitForRead;
    wifiInspector.connection = NETWORKS['Home Wi-Fi'];
  },
  addDemoData: async ({ clock, packageInventory }, { dispatch }) => {
    clock.wallTimeMs -= 3 * HOUR_MS;
    packageInventory.waitBeforeRead = () => Promise.resolve();
    await dispatch(startFullScan());
    packageInventory.waitBeforeRead = waitForRead;
  },
  getSimulatorSections: (device) =>
    device.platform === 'android'
      ? [getAppSection(device), getCheckSection(device)]
      : [getCheckSection(device)],
};
