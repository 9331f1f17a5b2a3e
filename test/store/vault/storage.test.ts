import { createCredential } from '../../../src/store/session/credentialThunks';
import { loadRecoveryCode, recoverWithCode } from '../../../src/store/session/recoveryThunks';
import { appLocked } from '../../../src/store/session/sessionSlice';
import { backUpVault, loadArchives, restoreWithCode } from '../../../src/store/vault/backupThunks';
import { openVault } from '../../../src/store/vault/indexThunks';
import { unhideItems } from '../../../src/store/vault/itemThunks';
import { getVaultSession } from '../../../src/store/vault/vaultSession';
import { selectVaultItemCount } from '../../../src/store/vault/vaultSlice';
import {
  loadPhotoUri,
  loadThumbnailUri,
  openInOtherApp,
} from '../../../src/store/vault/viewThunks';
import { flushPromises, restartApp, startApp } from '../../support/startApp';
import {
  createFile,
  DOCUMENT,
  findItem,
  flipLastByte,
  hashBytes,
  hashDrive,
  hashFiles,
  hashVault,
  importDocuments,
  listItems,
  MARKER,
  MEBIBYTE,
  PHOTO,
  restartVaultApp,
  startWithItems,
  VIDEO,
} from '../../support/vault';

const FILES = [PHOTO, VIDEO, DOCUMENT];
const NEW_PIN = { method: 'pin', secret: '7305' };

describe('every item is recovered', () => {
  async function startFilledApp() {
    const app = await startApp();
    await importDocuments(app, FILES);
    return app;
  }

  async function eraseKeystore() {
    const app = await startFilledApp();
    const code = await app.store.dispatch(loadRecoveryCode());
    app.device.keystore.entries.clear();
    return { app: await restartApp(app), code };
  }

  it.each([
    ['AsyncStorage erased', ({ keyValueStorage }) => keyValueStorage.entries.clear()],
    ['the index erased', ({ privateFiles }) => privateFiles.files.delete('vault/index')],
    ['the index damaged', ({ privateFiles }) => privateFiles.files.get('vault/index').fill(7, 70)],
  ])('with %s', async (_loss, applyLoss) => {
    const firstApp = await startFilledApp();
    await flushPromises();
    applyLoss(firstApp.device);

    const app = await restartApp(firstApp);
    await app.unlockApp();

    expect(await hashVault(app)).toEqual(hashFiles(FILES));
  });

  it('with a stale index on a full disk', async () => {
    const app = await startWithItems([PHOTO]);
    const { privateFiles } = app.device;
    const staleIndex = privateFiles.files.get('vault/index');
    await importDocuments(app, [VIDEO, DOCUMENT]);
    privateFiles.files.set('vault/index', staleIndex);
    privateFiles.capacityBytes = 0;

    expect(await hashVault(await restartVaultApp(app))).toEqual(hashFiles(FILES));
  });

  it('with the keystore erased, through the recovery code', async () => {
    const { app, code } = await eraseKeystore();

    await app.store.dispatch(recoverWithCode(code, NEW_PIN));

    expect(await hashVault(app)).toEqual(hashFiles(FILES));
  });

  describe('after "Start again"', () => {
    async function restoreArchive() {
      const { app, code } = await eraseKeystore();
      await app.store.dispatch(createCredential(NEW_PIN));
      const [archive] = await app.store.dispatch(loadArchives());
      await app.store.dispatch(restoreWithCode(archive, code));
      return app;
    }

    it('through the old code', async () => {
      expect(await hashVault(await restoreArchive())).toEqual(hashFiles(FILES));
    });

    it('which ends the offer of the archive', async () => {
      expect(await (await restoreArchive()).store.dispatch(loadArchives())).toEqual([]);
    });
  });
});

describe('a tampered item', () => {
  const video = createFile('Long.mp4', 'video/mp4', 3 * MEBIBYTE + 500);
  const getSegment = (bytes, index) =>
    bytes.subarray(index === 0 ? 0 : 25 + index * MEBIBYTE, 25 + (index + 1) * MEBIBYTE);
  const joinSegments = (bytes, indexes) =>
    Buffer.concat(indexes.map((index) => getSegment(bytes, index)));

  it.each([
    ['changed', flipLastByte],
    ['truncated by a byte', (bytes) => bytes.subarray(0, -1)],
    ['truncated by a segment', (bytes) => joinSegments(bytes, [0, 1, 2])],
    ['extended', (bytes) => Buffer.concat([bytes, Uint8Array.of(0)])],
    ['reordered', (bytes) => joinSegments(bytes, [0, 2, 1, 3])],
    ['swapped', (_bytes, otherItemBytes) => otherItemBytes],
  ])('is the only one refused when %s', async (_change, tamper) => {
    const app = await startWithItems([PHOTO, video]);
    const { files } = app.device.privateFiles;
    const [photoPath, videoPath] = (await listItems(app)).map(({ id }) => `vault/${id}/content`);

    files.set(videoPath, tamper(files.get(videoPath), files.get(photoPath)));

    expect(await hashVault(app)).toEqual({ ...hashFiles([PHOTO]), [video.name]: 'damaged' });
  });

  it('can be unhidden with neither metadata nor index', async () => {
    const firstApp = await startWithItems([PHOTO]);
    const { files } = firstApp.device.privateFiles;
    files.delete(`vault/${(await findItem(firstApp, PHOTO)).id}/metadata`);
    files.delete('vault/index');
    const app = await restartVaultApp(firstApp);

    await app.store.dispatch(unhideItems(await listItems(app), 'directory'));

    expect(Object.values(hashDrive(app))).toEqual([hashBytes(PHOTO.bytes)]);
  });
});

describe('a marker planted in contents and names', () => {
  it('appears in no stored byte, path, action or state', async () => {
    const app = await startWithItems(FILES.map((file) => ({ ...file, name: MARKER + file.name })));
    await app.store.dispatch(backUpVault());
    await app.store.dispatch(loadPhotoUri((await listItems(app))[0]));
    await flushPromises();
    const { externalFiles, keystore, keyValueStorage, privateFiles } = app.device;

    const storedValues = [
      ...[
        privateFiles.files,
        externalFiles.files,
        keystore.entries,
        keyValueStorage.entries,
      ].flatMap((entries) => [...entries].flat()),
      JSON.stringify([app.actions, app.store.getState()]),
    ];

    expect(storedValues.filter((value) => Buffer.from(value).includes(MARKER))).toHaveLength(0);
  });
});

describe('a relock', () => {
  it('drops everything that was decrypted', async () => {
    const app = await startWithItems([PHOTO]);
    await app.store.dispatch(loadThumbnailUri((await findItem(app, PHOTO)).id));

    app.store.dispatch(appLocked());

    const session = app.store.dispatch(getVaultSession());
    expect([session.getSnapshot().index, session.thumbnailUris.size]).toEqual([null, 0]);
  });

  it('discards an index that was still loading', async () => {
    const { store } = await restartVaultApp(await startWithItems([PHOTO]));

    const opening = store.dispatch(openVault());
    store.dispatch(appLocked());
    await opening;

    expect(store.dispatch(getVaultSession()).getSnapshot().index).toBeNull();
  });

  it('keeps the item count', async () => {
    const { store } = await startWithItems(FILES);

    store.dispatch(appLocked());

    expect(selectVaultItemCount(store.getState())).toBe(3);
  });
});

describe('opening a document in another app', () => {
  async function openDocument(showDocument) {
    const app = await startWithItems([DOCUMENT]);
    app.device.mediaViewer.showDocument = showDocument;
    const viewing = app.store.dispatch(openInOtherApp(await findItem(app, DOCUMENT)));
    await flushPromises();
    return { app, viewing };
  }

  it('hands over the plaintext', async () => {
    const showDocument = jest.fn(async () => {});

    await openDocument(showDocument);

    expect(showDocument).toHaveBeenCalledWith(DOCUMENT.bytes, DOCUMENT.mimeType);
  });

  it('deletes the temporary file on return', async () => {
    const { app } = await openDocument(async () => {});

    expect(await app.device.privateFiles.hasPath('staging')).toBe(false);
  });

  it('deletes the temporary file at the next start when the owner never returns', async () => {
    const { app } = await openDocument(() => new Promise(() => {}));

    await restartVaultApp(app);

    expect(await app.device.privateFiles.hasPath('staging')).toBe(false);
  });

  it('reports that no app opens it', async () => {
    const { viewing } = await openDocument(() => Promise.reject(new Error('No activity')));

    expect(await viewing).toBe('noViewer');
  });
});
