import {
  selectAppLockStatus,
  selectIsAccessibilityConnected,
  selectLockedAppCount,
} from '../../../src/store/appLock/appLockSelectors';
import {
  locksLoaded,
  MAX_LOCKED_APP_COUNT,
  selectLockedApp,
} from '../../../src/store/appLock/appLockSlice';
import { createAppReference } from '../../../src/store/appLock/appReference';
import {
  findLockRefusal,
  removeLock,
  saveLock,
  savePatternLock,
} from '../../../src/store/appLock/lockThunks';
import { authenticateWithPattern } from '../../../src/store/appLock/promptThunks';
import { storageRepairRequested } from '../../../src/store/persistence/persistenceSlice';
import { settingsChanged } from '../../../src/store/settings/settingsSlice';
import { OWN_PACKAGE_NAME } from '../../fakes/fakePackageInventory';
import { SYSTEM_PACKAGES } from '../../fakes/fakeWindowMonitor';
import {
  BROWSER,
  createOtherApp,
  getVisibleNames,
  NOTES,
  openApp,
  SETTINGS,
  startWithApps,
  startWithLocks,
  TEST_PATTERN,
  WALLET,
  WRONG_PATTERN,
} from '../../support/appLock';
import { flushPromises, restartApp } from '../../support/startApp';
import { STORAGE_BUDGET_BYTES } from '../../support/storageBudgets';

function getEnforcedNames({ device }) {
  return device.windowMonitor.getStoredPolicy().lockedPackageNames;
}

/** Android limits a package name to 255 bytes. */
async function startAtLockLimit() {
  const app = await startWithApps();
  const locks = Array.from({ length: MAX_LOCKED_APP_COUNT }, (_, index) => ({
    ...createAppReference({ packageName: `a${index}`.padEnd(255, 'x'), label: '🔒'.repeat(500) }),
    method: 'pattern',
    patternId: app.ports.cryptography.createUuid(),
    lockedAtMs: app.device.clock.wallTimeMs,
  }));
  app.store.dispatch(locksLoaded(locks));
  await flushPromises();
  return app;
}

describe('a new lock', () => {
  it.each([
    [NOTES, null],
    [SETTINGS, 'recoveryCodeRequired'],
    [SYSTEM_PACKAGES.dialer, 'notLockable'],
    [SYSTEM_PACKAGES.launcher, 'notLockable'],
    [OWN_PACKAGE_NAME, 'notLockable'],
  ])('on %s has the refusal %s', async (packageName, expectedRefusal) => {
    const { store } = await startWithApps();

    expect(store.dispatch(findLockRefusal(packageName))).toBe(expectedRefusal);
  });

  it('is allowed on Settings once the recovery code is confirmed', async () => {
    const { store } = await startWithApps();

    store.dispatch(settingsChanged({ isRecoveryCodeConfirmed: true }));

    expect(store.dispatch(findLockRefusal(SETTINGS))).toBeNull();
  });

  it('is refused at the limit', async () => {
    const { store } = await startAtLockLimit();

    expect(store.dispatch(findLockRefusal(NOTES))).toBe('limitReached');
  });
});

describe('a stored pattern', () => {
  function submitTestPattern({ store }, packageName) {
    return store.dispatch(authenticateWithPattern(packageName, TEST_PATTERN));
  }

  it('survives a restart', async () => {
    const app = await restartApp(await startWithLocks());

    expect(await submitTestPattern(app, BROWSER)).toBe('accepted');
  });

  it('stays below the 2,048-byte limit of a keystore entry among 20 others', async () => {
    const { device, store } = await startWithLocks();

    for (let index = 0; index < 20; index += 1) {
      const app = { packageName: `com.example.app${index}`, label: 'App' };
      await store.dispatch(savePatternLock(app, TEST_PATTERN));
    }

    const entrySizes = [...device.keystore.entries.values()].map((text) => Buffer.byteLength(text));
    expect(Math.max(...entrySizes)).toBeLessThan(2048);
  });

  it('is deleted with its last lock', async () => {
    const { device, store } = await startWithLocks();

    store.dispatch(removeLock(BROWSER));

    expect([...device.keystore.entries.keys()].join()).not.toContain('pattern');
  });

  it('is kept for another lock that shares it', async () => {
    const app = await startWithLocks();
    const { patternId } = selectLockedApp(app.store.getState(), BROWSER);
    app.store.dispatch(saveLock(createOtherApp(NOTES), { method: 'pattern', patternId }));

    app.store.dispatch(removeLock(BROWSER));

    expect(await submitTestPattern(app, NOTES)).toBe('accepted');
  });

  it('is kept when its replacement cannot be saved', async () => {
    const app = await startWithLocks();
    app.device.keystore.shouldFailWrites = true;

    await Promise.allSettled([
      app.store.dispatch(savePatternLock(createOtherApp(BROWSER), WRONG_PATTERN)),
    ]);

    expect(await submitTestPattern(app, BROWSER)).toBe('accepted');
  });
});

describe('the stored locks', () => {
  async function restartWithStoredText(text) {
    const app = await startWithLocks();
    app.device.keyValueStorage.entries.set('lapwing.appLock', text);
    return restartApp(app);
  }

  it('stay below the storage budget at the limit', async () => {
    const { device } = await startAtLockLimit();

    const text = device.keyValueStorage.entries.get('lapwing.appLock');
    expect(Buffer.byteLength(text)).toBeLessThan(STORAGE_BUDGET_BYTES.appLock);
  });

  it.each([
    ['malformed', '{'],
    ['from a newer release', '{"version":99,"data":[]}'],
    ['missing', null],
  ])('stay enforced when their slice is %s', async (_title, text) => {
    expect(getEnforcedNames(await restartWithStoredText(text))).toEqual([
      BROWSER,
      WALLET,
      SETTINGS,
    ]);
  });

  it('become PIN locks once an unreadable slice is set aside', async () => {
    const app = await restartWithStoredText('{');

    app.store.dispatch(storageRepairRequested());
    await flushPromises();

    const { data } = JSON.parse(app.device.keyValueStorage.entries.get('lapwing.appLock'));
    expect(data[0]).toMatchObject({ packageName: BROWSER, label: 'Browser', method: 'pin' });
  });
});

describe('the lock of an uninstalled app', () => {
  async function uninstallBrowser() {
    const app = await startWithLocks();
    app.device.packageInventory.removeApp(BROWSER);
    await flushPromises();
    return app;
  }

  it('is not counted', async () => {
    expect(selectLockedAppCount((await uninstallBrowser()).store.getState())).toBe(2);
  });

  it('stays enforced for a reinstallation', async () => {
    expect(getEnforcedNames(await uninstallBrowser())).toContain(BROWSER);
  });
});

describe('opening a locked app after the overlay permission was revoked', () => {
  async function openWithoutOverlayPermission() {
    const app = await startWithLocks();
    await openApp(app, NOTES);
    app.device.permissions.setStatus('overlay', 'denied');
    // Some phones then refuse to start the activity from the background.
    jest.spyOn(app.device.activityControl, 'bringToFront').mockImplementation(() => {});
    await openApp(app, BROWSER);
    return app;
  }

  it('still hides it', async () => {
    expect(getVisibleNames(await openWithoutOverlayPermission())).toEqual([]);
  });

  it('logs one event for several prompts', async () => {
    const app = await openWithoutOverlayPermission();

    await openApp(app, WALLET);

    expect(app.getEventDetails()).toEqual([{ kind: 'lockOverlayDenied' }]);
  });

  it('reports that a permission is needed', async () => {
    const { store } = await openWithoutOverlayPermission();

    expect(selectAppLockStatus(store.getState())).toBe('permissionNeeded');
  });
});

describe('a disconnected accessibility service', () => {
  async function disconnectService(app) {
    app.device.windowMonitor.setConnected(false);
    await app.advanceTime(60_000);
    return app;
  }

  it('shows in the state', async () => {
    const { store } = await disconnectService(await startWithApps());

    expect(selectIsAccessibilityConnected(store.getState())).toBe(false);
  });

  it('logs an event', async () => {
    const app = await disconnectService(await startWithLocks());

    expect(app.getEventDetails()).toEqual([{ kind: 'lockServiceStopped' }]);
  });

  it.each([
    ['notifies the owner of locked apps', startWithLocks, ['Your apps are not protected']],
    ['notifies nobody without a lock', startWithApps, []],
  ])('%s', async (_title, startScenario, expectedTitles) => {
    const { device } = await disconnectService(await startScenario());

    expect(device.notifier.notifications.map(({ title }) => title)).toEqual(expectedTitles);
  });
});
