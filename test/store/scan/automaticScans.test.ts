import { HOUR_MS } from '../../../src/constants/time';
import { getAppStatus } from '../../../src/services/scan/appResult';
import { selectGuardDemands } from '../../../src/store/guard/guardSlice';
import { selectAppResult, selectCheckStatus } from '../../../src/store/scan/scanSelectors';
import { appIgnoreChanged, backgroundScanChanged } from '../../../src/store/scan/scanSlice';
import { updateSignatureList } from '../../../src/store/signatures/signatureThunks';
import { createInstalledApp, createSignature, createSignatureList } from '../../builders';
import { OWN_PACKAGE_NAME } from '../../fakes/fakePackageInventory';
import {
  blockAppRead,
  runFullScan,
  SIDELOADED_APP,
  STALKERWARE_APP,
  startWithApps,
  STORE_APP,
} from '../../support/scanSetup';
import { flushPromises, restartApp } from '../../support/startApp';

const LATER_MS = STORE_APP.updatedAtMs + 1;
const PUZZLE_SIGNATURES = [createSignature({ value: SIDELOADED_APP.packageName })];

async function startScannedPhone(installedApps = [STORE_APP]) {
  return runFullScan(await startWithApps(installedApps));
}

function getStatus({ store }, { packageName }) {
  const result = selectAppResult(store.getState(), packageName);
  return result && getAppStatus(result);
}

async function installApp({ device }, installedApp) {
  device.packageInventory.installApp(installedApp);
  await flushPromises();
}

async function listPuzzleAsStalkerware({ device, store }) {
  device.signatureSource.latestList = { version: 20270201, items: PUZZLE_SIGNATURES };
  await store.dispatch(updateSignatureList());
  await flushPromises();
}

describe('a newly installed app', () => {
  it('is scanned before any full scan', async () => {
    const app = await startWithApps([]);

    await installApp(app, STALKERWARE_APP);

    expect(getStatus(app, STALKERWARE_APP)).toBe('dangerous');
  });

  it('is not named in the notification when it is stalkerware', async () => {
    const app = await startScannedPhone();

    await installApp(app, STALKERWARE_APP);

    expect(app.device.notifier.notifications).toMatchObject([
      { title: 'An app needs your attention', body: 'Open Lapwing to review it.' },
    ]);
  });

  it('causes no notification when it is only sideloaded', async () => {
    const app = await startScannedPhone();

    await installApp(app, SIDELOADED_APP);

    expect(app.device.notifier.notifications).toEqual([]);
  });

  it.each([
    ['hides its icon', { hasLauncherIcon: false }],
    ['gets accessibility access', { isAccessibilityEnabled: true }],
  ])('is reported when it %s afterwards', async (_description, change) => {
    const app = await startScannedPhone();
    await installApp(app, SIDELOADED_APP);
    app.device.packageInventory.addApps([{ ...SIDELOADED_APP, ...change }]);

    await app.advanceTime(HOUR_MS);

    expect(app.getEventDetails()).toContainEqual({ kind: 'suspiciousAppsFound', appCount: 1 });
  });

  it('is scanned at the next start when the process was not running', async () => {
    const app = await startScannedPhone();
    app.device.packageInventory.addApps([STALKERWARE_APP]);

    expect(getStatus(await restartApp(app), STALKERWARE_APP)).toBe('dangerous');
  });

  it('makes the app scan incomplete when it is unreadable', async () => {
    const app = await startScannedPhone();
    app.device.packageInventory.unreadablePackageNames.add(STALKERWARE_APP.packageName);

    await installApp(app, STALKERWARE_APP);

    expect(selectCheckStatus(app.store.getState(), 'apps')).toBe('incomplete');
  });
});

it('reports at the next start that an older sideloaded app has hidden its icon', async () => {
  const app = await startScannedPhone([SIDELOADED_APP]);
  app.device.packageInventory.addApps([{ ...SIDELOADED_APP, hasLauncherIcon: false }]);

  expect((await restartApp(app)).getEventDetails()).toContainEqual({
    kind: 'suspiciousAppsFound',
    appCount: 1,
  });
});

it('does not load the signature list at a start with no changed app', async () => {
  const app = await startScannedPhone([STORE_APP, SIDELOADED_APP]);
  app.device.bundledSignatures.listLoadCount = 0;

  await restartApp(app);

  expect(app.device.bundledSignatures.listLoadCount).toBe(0);
});

it('drops an app that is uninstalled after a running scan has read it', async () => {
  const app = await startWithApps([STALKERWARE_APP, STORE_APP]);
  const releaseRead = blockAppRead(app, STORE_APP.packageName);
  const scan = runFullScan(app);
  await flushPromises();

  app.device.packageInventory.removeApp(STALKERWARE_APP.packageName);
  await flushPromises();
  releaseRead();

  expect(getStatus(await scan, STALKERWARE_APP)).toBeUndefined();
});

it('scans every app again after a signature update', async () => {
  const app = await startScannedPhone([SIDELOADED_APP]);

  await listPuzzleAsStalkerware(app);

  expect(getStatus(app, SIDELOADED_APP)).toBe('dangerous');
});

it('scans every app again after an update of Lapwing', async () => {
  const ownApp = createInstalledApp({ packageName: OWN_PACKAGE_NAME });
  const app = await startScannedPhone([ownApp, SIDELOADED_APP]);
  app.device.packageInventory.addApps([{ ...ownApp, updatedAtMs: LATER_MS }]);
  app.device.bundledSignatures.signatureList = createSignatureList(PUZZLE_SIGNATURES);

  expect(getStatus(await restartApp(app), SIDELOADED_APP)).toBe('dangerous');
});

describe('an ignored app', () => {
  async function ignorePuzzle() {
    const app = await startScannedPhone([SIDELOADED_APP]);
    app.store.dispatch(
      appIgnoreChanged({ packageName: SIDELOADED_APP.packageName, isIgnored: true }),
    );
    return app;
  }

  it('stays ignored in a scan after a restart', async () => {
    const app = await runFullScan(await restartApp(await ignorePuzzle()));

    expect(getStatus(app, SIDELOADED_APP)).toBe('ignored');
  });

  it('is reported again when it updates', async () => {
    const app = await ignorePuzzle();

    await installApp(app, { ...SIDELOADED_APP, updatedAtMs: LATER_MS });

    expect(getStatus(app, SIDELOADED_APP)).toBe('unknown');
  });

  it('is reported again when it turns out to be stalkerware', async () => {
    const app = await ignorePuzzle();

    await listPuzzleAsStalkerware(app);

    expect(getStatus(app, SIDELOADED_APP)).toBe('dangerous');
  });
});

it.each([
  [true, {}],
  [false, null],
])('with background scans set to %s, demands %j of the service', async (isEnabled, expected) => {
  const { store } = await startScannedPhone();

  store.dispatch(backgroundScanChanged(isEnabled));

  expect(selectGuardDemands(store.getState()).scan).toEqual(expected);
});
