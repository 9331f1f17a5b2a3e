import path from 'node:path';

import { replaceRecoveryCode } from '../../../src/store/session/recoveryThunks';
import { settingsChanged } from '../../../src/store/settings/settingsSlice';
import { backUpVault } from '../../../src/store/vault/backupThunks';
import { openVault } from '../../../src/store/vault/indexThunks';
import { cancelTransfer } from '../../../src/store/vault/transferThunks';
import { selectVaultSummary } from '../../../src/store/vault/vaultSlice';
import { DRIVE_URI } from '../../fakes/fakeExternalFiles';
import {
  createBackup,
  damageItem,
  DOCUMENT,
  flipLastByte,
  getReport,
  importDocuments,
  PHOTO,
  restartVaultApp,
  startVaultApp,
  startWithItems,
  VIDEO,
} from '../../support/vault';

const FILES = [PHOTO, VIDEO, DOCUMENT];

async function countWithoutBackup({ store }) {
  await store.dispatch(openVault());
  return selectVaultSummary(store.getState()).withoutBackupCount;
}

describe('a backup', () => {
  it('holds only ciphertext beside the recovery slot', async () => {
    const { driveFiles } = await createBackup([PHOTO]);

    const fileNames = [...driveFiles.keys()].map((filePath) => path.basename(filePath));

    expect(fileNames.sort()).toEqual([
      'content',
      'index',
      'metadata',
      'recovery-copy.json',
      'recovery.json',
      'thumbnail',
    ]);
  });

  it('goes into a new directory each time', async () => {
    const app = await startWithItems([PHOTO]);

    await app.store.dispatch(backUpVault());
    await app.store.dispatch(backUpVault());

    expect(await app.device.externalFiles.listDirectory(DRIVE_URI)).toHaveLength(2);
  });

  it('needs a confirmed recovery code', async () => {
    const app = await startWithItems([PHOTO]);
    app.store.dispatch(settingsChanged({ isRecoveryCodeConfirmed: false }));

    await expect(app.store.dispatch(backUpVault())).rejects.toThrow('isRecoveryCodeConfirmed');
  });

  it.each(['content', 'metadata', 'thumbnail', 'index', 'recovery.json'])(
    'fails when the drive corrupts %s',
    async (fileName) => {
      const app = await startWithItems([PHOTO]);
      app.device.externalFiles.transformWrite = (bytes, uri) =>
        uri.endsWith(fileName) ? flipLastByte(bytes) : bytes;

      await app.store.dispatch(backUpVault());

      expect(getReport(app)).toMatchObject({ completedCount: 0, fatalReason: 'unverified' });
    },
  );

  it.each(['content', 'recovery.json'])('fails when the drive renames %s', async (fileName) => {
    const app = await startWithItems([PHOTO]);
    const { externalFiles } = app.device;
    const createFile = externalFiles.createFile.bind(externalFiles);
    externalFiles.createFile = (parentUri, name) =>
      createFile(parentUri, name === fileName ? `${name}.bin` : name);

    await app.store.dispatch(backUpVault());

    expect(getReport(app).fatalReason).toBe('unverified');
  });

  it('leaves nothing on the drive when every item is damaged', async () => {
    const app = await startWithItems([PHOTO]);
    await damageItem(app, PHOTO);

    await app.store.dispatch(backUpVault());

    expect(await app.device.externalFiles.listDirectory(DRIVE_URI)).toEqual([]);
  });

  it('fails when the recovery slot belongs to another key', async () => {
    const app = await startWithItems([PHOTO]);
    const otherSlot = (await startVaultApp()).device.privateFiles.files.get('keys/recovery.json');
    app.device.privateFiles.files.set('keys/recovery.json', otherSlot);

    await app.store.dispatch(backUpVault());

    expect(getReport(app).fatalReason).toBe('unverified');
  });

  it('leaves nothing on the drive after Cancel', async () => {
    const app = await startWithItems(FILES);
    app.device.privateFiles.beforeOperation = async (operation) => {
      if (operation === 'sync') {
        app.store.dispatch(cancelTransfer());
      }
    };

    await app.store.dispatch(backUpVault());

    expect(await app.device.externalFiles.listDirectory(DRIVE_URI)).toEqual([]);
  });

  it('leaves out a damaged item by name', async () => {
    const app = await startWithItems(FILES);
    await damageItem(app, VIDEO);

    await app.store.dispatch(backUpVault());

    expect(getReport(app)).toMatchObject({
      completedCount: 2,
      failures: [{ name: VIDEO.name, reason: 'damaged' }],
    });
  });
});

describe('the count of items without a backup', () => {
  async function startBackedUp() {
    const app = await startWithItems([PHOTO, DOCUMENT]);
    await app.store.dispatch(backUpVault());
    return app;
  }

  it('stays 0 across a restart', async () => {
    const app = await restartVaultApp(await startBackedUp());

    expect(await countWithoutBackup(app)).toBe(0);
  });

  it('includes an item added later', async () => {
    const app = await startBackedUp();

    await importDocuments(app, [VIDEO]);

    expect(await countWithoutBackup(app)).toBe(1);
  });

  it.each([
    ['at once', async (app) => app],
    ['after a restart', restartVaultApp],
  ])('includes every item under a new recovery code, %s', async (_when, continueApp) => {
    const app = await startBackedUp();

    await app.store.dispatch(replaceRecoveryCode());

    expect(await countWithoutBackup(await continueApp(app))).toBe(2);
  });
});
