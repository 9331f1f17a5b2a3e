import { triggerAlarm } from '../../../src/store/alarms/alarmThunks';
import { selectIsUnlocked } from '../../../src/store/session/sessionSlice';
import { getVaultSession } from '../../../src/store/vault/vaultSession';
import type { TestApp } from '../../support/startApp';
import { receiveSms, startSmsApp } from '../../support/startSmsApp';
import { DOCUMENT, hashFiles, hashVault, importDocuments, PHOTO } from '../../support/vault';

describe.each([
  ['an SMS LOCK', (app: TestApp) => receiveSms(app, 'SEC blue42 LOCK')],
  ['a theft alarm', (app: TestApp) => app.store.dispatch(triggerAlarm('motion'))],
])('%s during an import', (_name, lockApp) => {
  async function lockDuringImport() {
    const app = await startSmsApp();
    app.device.privateFiles.beforeOperation = async (operation) => {
      if (operation === 'write' && selectIsUnlocked(app.store.getState())) {
        await lockApp(app);
      }
    };
    await importDocuments(app, [PHOTO, DOCUMENT]);
    return app;
  }

  it('leaves the app locked', async () => {
    const { store } = await lockDuringImport();

    expect(selectIsUnlocked(store.getState())).toBe(false);
  });

  it('leaves no decrypted index', async () => {
    const { store } = await lockDuringImport();

    expect(store.dispatch(getVaultSession()).getSnapshot().index).toBeNull();
  });

  it('loses no file', async () => {
    const app = await lockDuringImport();

    await app.unlockApp();

    expect(await hashVault(app)).toEqual(hashFiles([PHOTO, DOCUMENT]));
  });
});
