import {
  MAX_BSSIDS_PER_NETWORK,
  MAX_KNOWN_NETWORK_COUNT,
} from '../../../src/services/scan/wifiCheck';
import { linkProtectionToggled, selectLinkWarning } from '../../../src/store/links/linksSlice';
import {
  selectAppsByStatus,
  selectCheckStatus,
  selectLastScanAtMs,
  selectScanScoreInputs,
} from '../../../src/store/scan/scanSelectors';
import {
  scanProgressed,
  scanRecordLoaded,
  scanStopped,
  selectScanRecord,
  selectScanRun,
} from '../../../src/store/scan/scanSlice';
import { startFullScan, startScan } from '../../../src/store/scan/scanThunks';
import { createInstalledApp, createWifiConnection } from '../../builders';
import { FAKE_THREATS } from '../../fakes/fakeSignatures';
import {
  blockAppRead,
  getScore,
  runFullScan,
  SIDELOADED_APP,
  STALKERWARE_APP,
  startWithApps,
  STORE_APP,
} from '../../support/scanSetup';
import { createTestDevice, flushPromises, restartApp, startApp } from '../../support/startApp';
import { STORAGE_BUDGET_BYTES } from '../../support/storageBudgets';

const OPEN_NETWORK = createWifiConnection({ bssid: '02:00:5e:10:00:99', reportedSecurity: 'open' });

const FAILURES = [
  ['apps', 'the listing fails', (device) => (device.packageInventory.shouldFailListing = true)],
  [
    'apps',
    'one app is unreadable',
    (device) => device.packageInventory.unreadablePackageNames.add(STALKERWARE_APP.packageName),
  ],
  ['root', 'the system is unreadable', (device) => (device.systemInspector.shouldFail = true)],
  ['wifi', 'the connection is unreadable', (device) => (device.wifiInspector.shouldFail = true)],
];

function getScoreInputs(app) {
  return selectScanScoreInputs(app.store.getState());
}

function createApps(appCount) {
  return Array.from({ length: appCount }, (_, index) =>
    createInstalledApp({ packageName: `com.example.app${index}`, label: 'ऐप'.repeat(40) }),
  );
}

async function startCompromisedPhone() {
  const app = await startWithApps([STORE_APP, STALKERWARE_APP]);
  app.device.systemInspector.buildTags = 'test-keys';
  app.device.wifiInspector.connection = OPEN_NETWORK;
  return app;
}

async function startBlockedScan() {
  const app = await startWithApps([STALKERWARE_APP, STORE_APP, SIDELOADED_APP]);
  const releaseRead = blockAppRead(app, STORE_APP.packageName);
  void app.store.dispatch(startFullScan());
  await flushPromises();
  return { app, releaseRead };
}

describe('a full scan', () => {
  it.each(['android', 'ios'])('completes on %s', async (platform) => {
    const app = await runFullScan(await startApp(createTestDevice(platform)));

    expect(getScore(app).rating).toBe('safe');
  });

  it('completes without a Wi-Fi connection', async () => {
    const app = await startApp();
    app.device.wifiInspector.connection = null;

    expect(getScoreInputs(await runFullScan(app)).hasScanned).toBe(true);
  });

  it('records its time', async () => {
    const { store, device } = await runFullScan(await startApp());

    expect(selectLastScanAtMs(store.getState())).toBe(device.clock.wallTimeMs);
  });

  it('keeps its findings after a restart', async () => {
    const app = await restartApp(await runFullScan(await startCompromisedPhone()));

    expect(getScoreInputs(app)).toEqual({
      dangerousAppCount: 1,
      isRooted: true,
      isWifiInsecure: true,
      hasScanned: true,
    });
  });

  it('logs each finding once when it is repeated', async () => {
    const app = await runFullScan(await runFullScan(await startCompromisedPhone()));

    expect(app.getEventDetails()).toEqual([
      { kind: 'unsafeWifiDetected', ssid: 'Home', isPossibleSpoof: false },
      { kind: 'dangerousAppsFound', appCount: 1 },
      { kind: 'rootDetected' },
    ]);
  });

  it('reports the app that it is reading', async () => {
    const { app } = await startBlockedScan();

    expect(selectScanRun(app.store.getState()).appProgress).toEqual({
      checkedCount: 1,
      totalCount: 3,
      threatCount: 1,
      currentLabel: STORE_APP.label,
    });
  });

  it('limits its progress updates for 1,000 apps', async () => {
    const { actions } = await runFullScan(await startWithApps(createApps(1000)));

    expect(
      actions.filter((action) => scanProgressed.match(action) && action.payload.appProgress),
    ).toHaveLength(100);
  });
});

it.each([
  ['spaces', '  '],
  ['invisible characters', '\u200b\u3164\u2800'],
])('names an app by its package when its label is only %s', async (_description, label) => {
  const { store } = await runFullScan(await startWithApps([{ ...STALKERWARE_APP, label }]));

  expect(selectScanRecord(store.getState()).apps[0].label).toBe(STALKERWARE_APP.packageName);
});

describe('after a visit to a listed spyware website, with no matching app', () => {
  async function scanAfterVisit() {
    const app = await startWithApps([STORE_APP]);
    app.store.dispatch(linkProtectionToggled(true));
    app.device.linkSource.openUrl(FAKE_THREATS.spywareDomain);
    await flushPromises();
    return runFullScan(app);
  }

  it('warns about the link', async () => {
    expect(selectLinkWarning((await scanAfterVisit()).store.getState())).not.toBeNull();
  });

  it('finds no dangerous app', async () => {
    expect(getScoreInputs(await scanAfterVisit()).dangerousAppCount).toBe(0);
  });

  it('deducts nothing', async () => {
    expect(getScore(await scanAfterVisit()).deductions).toEqual([]);
  });
});

it.each(['root', 'apps', 'wifi'])(
  'does not rate the phone after only the %s check',
  async (kind) => {
    const app = await startWithApps([STORE_APP]);

    await app.store.dispatch(startScan([kind]));

    expect(getScore(app).rating).toBe('notScanned');
  },
);

describe.each(FAILURES)('the %s check, when %s,', (kind, _description, causeFailure) => {
  async function scanWithFailure() {
    const app = await runFullScan(await startCompromisedPhone());
    causeFailure(app.device);
    return runFullScan(app);
  }

  it('is incomplete', async () => {
    const { store } = await scanWithFailure();

    expect(selectCheckStatus(store.getState(), kind)).toBe('incomplete');
  });

  it('keeps the earlier findings', async () => {
    expect(getScoreInputs(await scanWithFailure())).toMatchObject({
      dangerousAppCount: 1,
      isRooted: true,
      isWifiInsecure: true,
    });
  });

  it('does not count as a scan for the score', async () => {
    expect(getScoreInputs(await scanWithFailure()).hasScanned).toBe(false);
  });
});

describe('stopping a scan', () => {
  async function stopScan() {
    const { app, releaseRead } = await startBlockedScan();
    app.store.dispatch(scanStopped());
    releaseRead();
    await flushPromises();
    return app.store.getState();
  }

  it('keeps the threats found so far', async () => {
    expect(selectAppsByStatus(await stopScan()).dangerous).toHaveLength(1);
  });

  it('reads no further app', async () => {
    expect(selectAppsByStatus(await stopScan()).unknown).toEqual([]);
  });

  it.each([
    ['root', 'complete'],
    ['apps', 'incomplete'],
    ['wifi', 'incomplete'],
  ])('leaves the %s check %s', async (kind, expected) => {
    expect(selectCheckStatus(await stopScan(), kind)).toBe(expected);
  });

  it('does not disturb a scan that starts right afterwards', async () => {
    const { app, releaseRead } = await startBlockedScan();
    app.store.dispatch(scanStopped());
    app.device.packageInventory.waitBeforeRead = async () => {};
    await runFullScan(app);

    releaseRead();
    await flushPromises();

    expect(getScoreInputs(app).hasScanned).toBe(true);
  });
});

it('treats a scan that the end of the process interrupted as incomplete', async () => {
  const app = await runFullScan(await startWithApps([STORE_APP]));
  blockAppRead(app, STORE_APP.packageName);
  void app.store.dispatch(startFullScan());

  expect(getScore(await restartApp(app)).rating).toBe('notScanned');
});

describe('the Wi-Fi check', () => {
  it('is incomplete when the encryption is unknown', async () => {
    const app = await startApp();
    app.device.wifiInspector.connection = createWifiConnection({ reportedSecurity: 'unknown' });

    await runFullScan(app);

    expect(selectCheckStatus(app.store.getState(), 'wifi')).toBe('incomplete');
  });

  it('recognizes a spoof of a network from an earlier process', async () => {
    const app = await runFullScan(await startApp());
    app.device.wifiInspector.connection = OPEN_NETWORK;

    const { getEventDetails } = await restartApp(app);

    expect(getEventDetails()).toEqual([
      { kind: 'unsafeWifiDetected', ssid: 'Home', isPossibleSpoof: true },
    ]);
  });

  it('drops the deduction when the owner returns without that network', async () => {
    const app = await runFullScan(await startCompromisedPhone());
    app.device.activityControl.moveToBack();
    app.device.wifiInspector.connection = null;

    app.device.activityControl.bringToFront();
    await flushPromises();

    expect(getScoreInputs(app).isWifiInsecure).toBe(false);
  });
});

describe('with 3,000 apps and the most known networks', () => {
  async function scanLargestRecord() {
    const app = await startWithApps([...createApps(3000), STALKERWARE_APP]);
    const knownNetworks = Array.from({ length: MAX_KNOWN_NETWORK_COUNT }, (_, index) => ({
      ssid: String(index).padEnd(64, 'f'),
      security: 'anyWpa',
      bssids: new Array(MAX_BSSIDS_PER_NETWORK).fill('02:00:5e:10:00:01'),
    }));
    app.store.dispatch(
      scanRecordLoaded({ ...selectScanRecord(app.store.getState()), knownNetworks }),
    );
    await runFullScan(app);
    return { app, storedText: app.device.keyValueStorage.entries.get('lapwing.scan') };
  }

  it('stores less than the storage budget', async () => {
    expect(Buffer.byteLength((await scanLargestRecord()).storedText)).toBeLessThan(
      STORAGE_BUDGET_BYTES.scan,
    );
  });

  it('stores the dangerous app', async () => {
    expect((await scanLargestRecord()).storedText).toContain(STALKERWARE_APP.packageName);
  });

  it('has every result again after a restart', async () => {
    const { store } = await restartApp((await scanLargestRecord()).app);

    expect(selectScanRecord(store.getState()).apps).toHaveLength(3001);
  });
});
