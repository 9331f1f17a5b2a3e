import { selectUninstallGuardStatus } from '../../../src/store/appLock/appLockSelectors';
import { saveLock } from '../../../src/store/appLock/lockThunks';
import {
  MAX_PROTECTED_APP_COUNT,
  uninstallGuardToggled,
} from '../../../src/store/appLock/uninstallGuardSlice';
import { enableUninstallGuard, protectApp } from '../../../src/store/appLock/uninstallGuardThunks';
import { refreshPermissions } from '../../../src/store/permissions/permissionThunks';
import { settingsChanged } from '../../../src/store/settings/settingsSlice';
import { OWN_PACKAGE_NAME } from '../../fakes/fakePackageInventory';
import {
  createAdminWindow,
  createUninstallWindow,
  createWindow,
  SYSTEM_PACKAGES,
} from '../../fakes/fakeWindowMonitor';
import {
  createOtherApp,
  getPrompt,
  getVisibleNames,
  NOTES,
  openApp,
  SETTINGS,
  showWindows,
  startWithApps,
  submitPin,
  WALLET,
} from '../../support/appLock';
import { flushPromises, restartApp } from '../../support/startApp';
import { STORAGE_BUDGET_BYTES } from '../../support/storageBudgets';

const REMOVAL_EVENT = { kind: 'protectedAppRemoved', label: 'Wallet' };

function createSettingsWindow(className) {
  const activityName = `com.android.settings.${className}`;
  return createWindow(SETTINGS, { activityName, namedPackageNames: [WALLET] });
}

async function enableGuard(app) {
  app.store.dispatch(settingsChanged({ isRecoveryCodeConfirmed: true }));
  app.store.dispatch(enableUninstallGuard());
  app.store.dispatch(protectApp(createOtherApp(WALLET)));
  await flushPromises();
  return app;
}

async function startWithGuard() {
  return enableGuard(await startWithApps());
}

describe('turning the guard on', () => {
  it('needs a confirmed recovery code', async () => {
    const { store } = await startWithApps();

    store.dispatch(enableUninstallGuard());

    expect(selectUninstallGuardStatus(store.getState())).toBe('off');
  });

  it.each([
    ['granted', 'on'],
    ['denied', 'permissionNeeded'],
  ])('with the device admin request %s gives the status %s', async (outcome, expectedStatus) => {
    const app = await startWithApps();
    app.device.permissions.setStatus('deviceAdmin', 'denied');
    app.device.permissions.requestOutcome = outcome;

    await enableGuard(app);

    expect(selectUninstallGuardStatus(app.store.getState())).toBe(expectedStatus);
  });
});

describe('the guard', () => {
  it.each([
    ['the uninstall dialog of a protected app', createUninstallWindow(WALLET), WALLET],
    ['its App info page', createSettingsWindow('applications.InstalledAppDetailsTop'), WALLET],
    ['the uninstall dialog of Lapwing', createUninstallWindow(OWN_PACKAGE_NAME), OWN_PACKAGE_NAME],
    ['the admin deactivation of Lapwing', createAdminWindow(), OWN_PACKAGE_NAME],
  ])('prompts at %s', async (_title, window, packageName) => {
    const app = await startWithGuard();

    await showWindows(app, window);

    expect(getPrompt(app)).toEqual({ kind: 'uninstall', packageName });
  });

  it.each([
    ['the uninstall dialog of another app', createUninstallWindow(NOTES)],
    ['a Settings list that names a protected app', createSettingsWindow('SubSettings')],
    ['the protected app itself', createWindow(WALLET)],
    ['the admin page that Lapwing opened', { ...createAdminWindow(), isInLapwingTask: true }],
  ])('does not prompt at %s', async (_title, window) => {
    const app = await startWithGuard();

    await showWindows(app, window);

    expect(getVisibleNames(app)).toEqual([window.packageName]);
  });

  it('does not prompt while it is off', async () => {
    const app = await startWithGuard();
    app.store.dispatch(uninstallGuardToggled(false));

    await showWindows(app, createUninstallWindow(WALLET));

    expect(getPrompt(app)).toBeNull();
  });

  it('covers the dialog until the prompt is in front', async () => {
    const app = await startWithGuard();
    jest.spyOn(app.device.activityControl, 'bringToFront').mockImplementation(() => {});

    await showWindows(app, createUninstallWindow(WALLET));

    expect(getVisibleNames(app)).toEqual([]);
  });

  it('lets the owner remove Lapwing after one PIN', async () => {
    const app = await startWithGuard();
    await showWindows(app, createAdminWindow());
    await submitPin(app);

    await showWindows(app, createUninstallWindow(OWN_PACKAGE_NAME));

    expect(getVisibleNames(app)).toEqual([SYSTEM_PACKAGES.installer]);
  });

  it('prompts inside a Settings app whose own lock was opened', async () => {
    const app = await startWithGuard();
    app.store.dispatch(saveLock(createOtherApp(SETTINGS), { method: 'pin' }));
    await openApp(app, SETTINGS);
    await submitPin(app);

    await showWindows(app, createAdminWindow());

    expect(getPrompt(app)).toMatchObject({ kind: 'uninstall' });
  });

  it('prompts although its slice is unreadable', async () => {
    const firstApp = await startWithGuard();
    firstApp.device.keyValueStorage.entries.set('lapwing.uninstallGuard', '{');
    const app = await restartApp(firstApp);

    await showWindows(app, createUninstallWindow(WALLET));

    expect(getPrompt(app)).toEqual({ kind: 'uninstall', packageName: WALLET });
  });

  it('logs the loss of device admin rights', async () => {
    const app = await startWithGuard();

    app.device.permissions.setStatus('deviceAdmin', 'denied');
    await app.store.dispatch(refreshPermissions());

    expect(app.getEventDetails()).toEqual([{ kind: 'guardAdminDeactivated' }]);
  });
});

describe('a protected app that is removed anyway', () => {
  it('is logged once', async () => {
    const app = await startWithGuard();

    app.device.packageInventory.removeApp(WALLET);
    app.device.packageInventory.removeApp(NOTES);
    await flushPromises();

    expect(app.getEventDetails()).toEqual([REMOVAL_EVENT]);
  });

  it('is named in a notification', async () => {
    const { device } = await startWithGuard();

    device.packageInventory.removeApp(WALLET);
    await flushPromises();

    expect(device.notifier.notifications).toMatchObject([{ title: 'Wallet was uninstalled' }]);
  });

  it('is logged at the next start when Lapwing was not running', async () => {
    const app = await startWithGuard();

    app.device.packageInventory.apps.delete(WALLET);

    expect((await restartApp(app)).getEventDetails()).toEqual([REMOVAL_EVENT]);
  });
});

describe('a full list of protected apps', () => {
  async function fillList() {
    const app = await startWithApps();
    for (let index = 0; index < MAX_PROTECTED_APP_COUNT; index += 1) {
      const packageName = `a${index}`.padEnd(255, 'x');
      app.store.dispatch(protectApp({ packageName, label: '🔒'.repeat(5000) }));
    }
    await flushPromises();
    return app;
  }

  it('refuses another app', async () => {
    const { store } = await fillList();

    expect(store.dispatch(protectApp(createOtherApp(NOTES)))).toBe('limitReached');
  });

  it('is stored in less than the storage budget', async () => {
    const { device } = await fillList();

    const text = device.keyValueStorage.entries.get('lapwing.uninstallGuard');
    expect(Buffer.byteLength(text)).toBeLessThan(STORAGE_BUDGET_BYTES.uninstallGuard);
  });
});
