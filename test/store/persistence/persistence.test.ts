import { selectActiveOverlay } from '../../../src/store/overlay/overlaySelectors';
import {
  selectHasSliceStatus,
  storageRepairRequested,
} from '../../../src/store/persistence/persistenceSlice';
import { selectSettings, settingsChanged } from '../../../src/store/settings/settingsSlice';
import { flushPromises, restartApp, startApp } from '../../support/startApp';

const SETTINGS_KEY = 'lapwing.settings';

async function chooseDarkAppearance({ store }) {
  store.dispatch(settingsChanged({ appearance: 'dark' }));
  await flushPromises();
}

async function getStoredAppearance(app) {
  const { store } = await restartApp(app);
  return selectSettings(store.getState()).appearance;
}

async function restartWithFault(injectFault) {
  const app = await startApp();
  injectFault(app.device.keyValueStorage);
  return restartApp(app);
}

describe('a changed slice', () => {
  it('survives a restart', async () => {
    const app = await startApp();

    await chooseDarkAppearance(app);

    expect(await getStoredAppearance(app)).toBe('dark');
  });
});

describe.each([
  ['is not JSON', (storage) => storage.entries.set(SETTINGS_KEY, '{"version":1,"da')],
  ['breaks its schema', (storage) => storage.entries.set(SETTINGS_KEY, '{"version":1,"data":7}')],
  [
    'has a newer version',
    (storage) =>
      storage.entries.set(
        SETTINGS_KEY,
        storage.entries.get(SETTINGS_KEY).replace('"version":1', '"version":2'),
      ),
  ],
  ['cannot be read', (storage) => (storage.shouldFailReads = true)],
])('a stored slice that %s', (_name, injectFault) => {
  it('leaves the app locked', async () => {
    const { store } = await restartWithFault(injectFault);

    expect(selectActiveOverlay(store.getState())).toBe('unlock');
  });

  it('is reported', async () => {
    const { store } = await restartWithFault(injectFault);

    expect(selectHasSliceStatus(store.getState(), 'unreadable')).toBe(true);
  });

  it('is never overwritten', async () => {
    const app = await restartWithFault(injectFault);
    const storedText = app.device.keyValueStorage.entries.get(SETTINGS_KEY);

    await chooseDarkAppearance(app);

    expect(app.device.keyValueStorage.entries.get(SETTINGS_KEY)).toBe(storedText);
  });
});

describe('repairing a malformed slice', () => {
  async function repairSettings() {
    const app = await restartWithFault((storage) => storage.entries.set(SETTINGS_KEY, '{'));
    app.store.dispatch(storageRepairRequested());
    await flushPromises();
    return app;
  }

  it('keeps a copy of its value', async () => {
    const { device } = await repairSettings();

    expect(device.keyValueStorage.entries.get(`${SETTINGS_KEY}.unreadable`)).toBe('{');
  });

  it('resumes saving', async () => {
    const app = await repairSettings();

    await chooseDarkAppearance(app);

    expect(await getStoredAppearance(app)).toBe('dark');
  });
});

describe('a write to full storage', () => {
  async function failWrite() {
    const app = await startApp();
    app.device.keyValueStorage.shouldFailWrites = true;
    await chooseDarkAppearance(app);
    return app;
  }

  it('is reported', async () => {
    const { store } = await failWrite();

    expect(selectHasSliceStatus(store.getState(), 'writeFailed')).toBe(true);
  });

  it('is retried once there is space', async () => {
    const app = await failWrite();

    app.device.keyValueStorage.shouldFailWrites = false;
    await app.advanceTime(30_000);

    expect(await getStoredAppearance(app)).toBe('dark');
  });
});
