import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { loadRecoveryCode } from '../../../src/store/session/recoveryThunks';
import { backUpVault, pickBackup } from '../../../src/store/vault/backupThunks';
import { loadThumbnailUri } from '../../../src/store/vault/viewThunks';
import { BACKUP_V1 } from '../../support/backupFixture';
import {
  connectDrive,
  createBackup,
  damageFile,
  damageItem,
  DOCUMENT,
  findItem,
  getReport,
  hashFiles,
  hashVault,
  listItems,
  PHOTO,
  restoreBackup,
  startVaultApp,
  startWithItems,
  VIDEO,
} from '../../support/vault';

const FILES = [PHOTO, VIDEO, DOCUMENT];

describe('restoring on a new phone', () => {
  async function restoreOnNewPhone(backup) {
    const app = await startVaultApp();
    await restoreBackup(app, backup);
    return app;
  }

  it('opens every item under the new masterKey', async () => {
    const app = await restoreOnNewPhone(await createBackup(FILES));

    expect(await hashVault(app)).toEqual(hashFiles(FILES));
  });

  it('restores thumbnails', async () => {
    const app = await restoreOnNewPhone(await createBackup([PHOTO]));

    const uri = await app.store.dispatch(loadThumbnailUri((await findItem(app, PHOTO)).id));

    expect(uri).toMatch(/^data:image\/jpeg;base64,./);
  });

  it('restores the committed backup of format version 1', async () => {
    const driveFiles = new Map(
      readdirSync(BACKUP_V1.directory, { recursive: true })
        .filter((name) => statSync(path.join(BACKUP_V1.directory, name)).isFile())
        .map((name) => [
          name.replaceAll(path.sep, '/'),
          readFileSync(path.join(BACKUP_V1.directory, name)),
        ]),
    );

    const app = await restoreOnNewPhone({ code: BACKUP_V1.code, driveFiles });

    expect(await hashVault(app)).toEqual(hashFiles(BACKUP_V1.files));
  });

  describe('with one ciphertext byte of the second item changed', () => {
    async function restoreDamagedBackup() {
      const backup = await createBackup(FILES);
      damageFile(backup.driveFiles, backup.getItemPath(VIDEO));
      return restoreOnNewPhone(backup);
    }

    it('restores the other two', async () => {
      expect(await hashVault(await restoreDamagedBackup())).toEqual(hashFiles([PHOTO, DOCUMENT]));
    });

    it('names the second as damaged', async () => {
      expect(getReport(await restoreDamagedBackup()).failures).toEqual([
        { name: VIDEO.name, reason: 'damaged' },
      ]);
    });
  });

  it('names an item that an incomplete copy lacks', async () => {
    const backup = await createBackup(FILES);
    ['content', 'metadata'].forEach((role) =>
      backup.driveFiles.delete(backup.getItemPath(DOCUMENT, role)),
    );

    const app = await restoreOnNewPhone(backup);

    expect(getReport(app).failures).toEqual([{ name: DOCUMENT.name, reason: 'missing' }]);
  });

  it.each(['index', 'metadata', 'thumbnail', 'recovery.json', 'recovery-copy.json'])(
    'loses nothing to a damaged %s',
    async (fileName) => {
      const backup = await createBackup([PHOTO]);
      damageFile(
        backup.driveFiles,
        [...backup.driveFiles.keys()].find((filePath) => filePath.endsWith(fileName)),
      );

      expect(await hashVault(await restoreOnNewPhone(backup))).toEqual(hashFiles([PHOTO]));
    },
  );

  it('ignores the files that computers add', async () => {
    const backup = await createBackup([PHOTO]);
    const itemDirectory = path.posix.dirname(backup.getItemPath(PHOTO));
    const strayNames = [
      '.DS_Store',
      'Thumbs.db',
      '._content',
      '._recovery.json',
      '__MACOSX/index',
      `._${path.basename(itemDirectory)}`,
    ];
    for (const directory of [backup.directoryName, itemDirectory]) {
      strayNames.forEach((name) =>
        backup.driveFiles.set(`${directory}/${name}`, Uint8Array.of(0, 5)),
      );
    }

    const app = await restoreOnNewPhone(backup);

    expect(getReport(app)).toMatchObject({ completedCount: 1, failures: [] });
  });

  it('adds no duplicates when repeated', async () => {
    const backup = await createBackup(FILES);
    const app = await restoreOnNewPhone(backup);

    await restoreBackup(app, backup);

    expect(await listItems(app)).toHaveLength(3);
  });

  it.each([
    ['accepted', (code) => ` ${code.toLowerCase().replaceAll('-', ' ')}\n`],
    ['wrong', () => '0'.repeat(26)],
    ['malformed', (code) => code.slice(1)],
  ])('judges a typed code as %s', async (expectedStatus, typeCode) => {
    const backup = await createBackup([PHOTO]);

    const status = await restoreBackup(await startVaultApp(), {
      ...backup,
      code: typeCode(backup.code),
    });

    expect(status).toBe(expectedStatus);
  });

  it.each([
    ['notFound', ['Holiday/a.jpg']],
    ['severalFound', ['Lapwing backup 1/recovery.json', 'Lapwing backup 2/recovery.json']],
    ['unreadable', ['recovery.json']],
  ])('reports %s for a directory with %j', async (expectedStatus, filePaths) => {
    const app = await startVaultApp();
    connectDrive(app, new Map(filePaths.map((filePath) => [filePath, Uint8Array.of(1)])));

    expect(await app.store.dispatch(pickBackup())).toEqual({ status: expectedStatus });
  });
});

describe('restoring on the same phone', () => {
  it('repairs a damaged item', async () => {
    const app = await startWithItems(FILES);
    await app.store.dispatch(backUpVault());
    await damageItem(app, VIDEO);

    await restoreBackup(app, {
      code: await app.store.dispatch(loadRecoveryCode()),
      driveFiles: new Map(),
    });

    expect(await hashVault(app)).toEqual(hashFiles(FILES));
  });
});
