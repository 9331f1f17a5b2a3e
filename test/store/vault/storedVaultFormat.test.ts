import { loadArchives, restoreWithCode } from '../../../src/store/vault/backupThunks';
import { openVault } from '../../../src/store/vault/indexThunks';
import { selectVaultSummary } from '../../../src/store/vault/vaultSlice';
import { loadThumbnailUri } from '../../../src/store/vault/viewThunks';
import fixture from '../../fixtures/vault/files.v1.json';
import { createTestDevice } from '../../support/startApp';
import {
  createFile,
  findItem,
  hashDrive,
  hashFiles,
  hashVault,
  startVaultApp,
} from '../../support/vault';

const STORED_PHOTO = createFile('Café 01.jpg', 'image/jpeg', 60);
const STORED_FILES = [
  STORED_PHOTO,
  createFile('Clip.mp4', 'video/mp4', 60),
  createFile('Lease.pdf', 'application/pdf', 60),
];
const ARCHIVED_FILE = createFile('Old.pdf', 'application/pdf', 60);

function startWithFixture(changeDevice = (_device) => {}) {
  const device = createTestDevice();
  for (const [path, content] of Object.entries(fixture.files)) {
    device.privateFiles.files.set(path, Uint8Array.from(Buffer.from(content, 'base64')));
  }
  changeDevice(device);
  return startVaultApp(device, Buffer.from(fixture.masterKey, 'base64'));
}

describe('the version 1 vault', () => {
  it('decrypts every item', async () => {
    expect(await hashVault(await startWithFixture())).toEqual(hashFiles(STORED_FILES));
  });

  it('names its items from their metadata without the index', async () => {
    const app = await startWithFixture((device) => device.privateFiles.files.delete('vault/index'));

    expect(await hashVault(app)).toEqual(hashFiles(STORED_FILES));
  });

  it('decrypts a thumbnail', async () => {
    const app = await startWithFixture();

    const { id } = await findItem(app, STORED_PHOTO);

    expect(await app.store.dispatch(loadThumbnailUri(id))).toMatch(/^data:image\/jpeg/);
  });

  it('reads the last backup from the index', async () => {
    const { store } = await startWithFixture();

    await store.dispatch(openVault());

    expect(selectVaultSummary(store.getState()).withoutBackupCount).toBe(1);
  });

  it('deletes the partial export that its journal names', async () => {
    const recordPath = Object.keys(fixture.files).find((path) => path.startsWith('vault/exports/'));

    const app = await startWithFixture((device) =>
      device.externalFiles.addFile(recordPath.split('/').at(-1), STORED_PHOTO.bytes),
    );

    expect(hashDrive(app)).toEqual({});
  });

  it('restores its archive with the old code', async () => {
    const app = await startWithFixture();
    const [archive] = await app.store.dispatch(loadArchives());

    await app.store.dispatch(restoreWithCode(archive, fixture.archiveCode));

    expect(await hashVault(app)).toMatchObject(hashFiles([ARCHIVED_FILE]));
  });
});
