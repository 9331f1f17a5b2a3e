import { createTestEventQueue } from './fakeBindings';
import { createPackageInventory } from '../../../src/adapters/android/packageInventory';
import { createSystemInspector } from '../../../src/adapters/android/systemInspector';
import { createWifiInspector } from '../../../src/adapters/android/wifiInspector';
import { createInstalledApp } from '../../builders';

describe('createPackageInventory', () => {
  function readApp(overrides) {
    const nativeApp = overrides && {
      ...createInstalledApp(),
      initiatingPackageName: null,
      installingPackageName: 'com.android.vending',
      ...overrides,
    };
    const binding = { getPackage: async () => nativeApp };
    return createPackageInventory(binding, createTestEventQueue().eventQueue).getApp(
      'com.example.notes',
    );
  }

  it.each([
    ['com.android.shell', 'com.android.shell'],
    [null, 'com.android.vending'],
  ])('with the initiator %s reports the installer %s', async (initiatingPackageName, expected) => {
    expect((await readApp({ initiatingPackageName })).installerPackageName).toBe(expected);
  });

  it.each([
    [0x08, []],
    [0x40, ['camera']],
    [0xc8, ['camera', 'microphone']],
  ])('maps typeFlags %i to %j', async (typeFlags, expected) => {
    const app = await readApp({ services: [{ className: 'a.B', permission: null, typeFlags }] });

    expect(app.services[0].foregroundServiceTypes).toEqual(expected);
  });

  it('resolves to null for a package that is not installed', async () => {
    expect(await readApp(null)).toBeNull();
  });

  it('rejects a malformed package', async () => {
    await expect(readApp({ certificateDigests: null })).rejects.toThrow('certificateDigests');
  });

  it.each([
    ['ADDED', false, ['added']],
    ['ADDED', true, ['updated']],
    ['REMOVED', false, ['removed']],
    ['REMOVED', true, []],
  ])('maps PACKAGE_%s with isReplacing %s to %j', (actionName, isReplacing, expected) => {
    const { eventQueue, enqueueEvent } = createTestEventQueue();
    const types = [];
    createPackageInventory({ startPackageReceiver: jest.fn() }, eventQueue).onPackageChange(
      ({ type }) => types.push(type),
    );
    eventQueue.startDelivery();

    enqueueEvent('packageChanged', {
      action: `android.intent.action.PACKAGE_${actionName}`,
      packageName: 'a.b',
      isReplacing,
    });

    expect(types).toEqual(expected);
  });
});

describe('createWifiInspector', () => {
  const CONNECTION = {
    ssid: '"Home"',
    bssid: '02:00:5E:10:00:01',
    securityType: 4,
    capabilities: null,
    hasProxy: false,
    userCertificateCount: 0,
  };

  it.each([
    [{}, { ssid: 'Home', bssid: '02:00:5e:10:00:01', reportedSecurity: 'wpa3' }],
    [
      { ssid: '<unknown ssid>', bssid: '02:00:00:00:00:00' },
      { ssid: null, bssid: null },
    ],
    [{ ssid: '"<unknown ssid>"' }, { ssid: '<unknown ssid>' }],
    [{ securityType: 0 }, { reportedSecurity: 'open' }],
    [{ securityType: -1 }, { reportedSecurity: 'unknown' }],
    [{ securityType: 99 }, { reportedSecurity: 'unknown' }],
  ])('maps %j to %j', async (overrides, expected) => {
    const binding = { getConnection: async () => ({ ...CONNECTION, ...overrides }) };

    expect(await createWifiInspector(binding).getConnection()).toMatchObject(expected);
  });

  it('resolves to null without Wi-Fi', async () => {
    expect(
      await createWifiInspector({ getConnection: async () => null }).getConnection(),
    ).toBeNull();
  });
});

describe('createSystemInspector', () => {
  const QUERY = { androidPaths: ['/sbin/su'], packageNames: ['a.b'] };

  it('passes the query to the binding', async () => {
    const readSystemState = async (existingPaths, installedPackageNames) => ({
      existingPaths,
      installedPackageNames,
      buildTags: '',
      mountTable: '',
    });

    const state = await createSystemInspector({ readSystemState }).readSystemState(QUERY);

    expect(state).toMatchObject({ existingPaths: ['/sbin/su'], installedPackageNames: ['a.b'] });
  });

  it('rejects an incomplete state', async () => {
    const inspector = createSystemInspector({ readSystemState: async () => ({}) });

    await expect(inspector.readSystemState(QUERY)).rejects.toThrow('existingPaths');
  });
});
