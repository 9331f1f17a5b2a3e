import { settingsChanged } from '../../../src/store/settings/settingsSlice';
import { deleteImportedOriginals } from '../../../src/store/vault/importThunks';
import { cancelTransfer } from '../../../src/store/vault/transferThunks';
import {
  DOCUMENT,
  findItem,
  flipLastByte,
  getReport,
  hashFiles,
  hashGallery,
  importAssets,
  importDocuments,
  PHOTO,
  startVaultApp,
  VIDEO,
} from '../../support/vault';

describe.each([
  ['a gallery asset', importAssets],
  ['a picked document', importDocuments],
])('the original of %s', (_source, importFiles) => {
  async function importPhoto() {
    const app = await startVaultApp();
    await importFiles(app, [PHOTO]);
    const { files } = app.device.externalFiles;
    const [uri] = files.keys();
    return { app, files, uri };
  }

  it('is deleted', async () => {
    const { app, files } = await importPhoto();

    await app.store.dispatch(deleteImportedOriginals());

    expect(files.size).toBe(0);
  });

  it.each([
    ['been edited', flipLastByte(PHOTO.bytes)],
    ['grown', Uint8Array.of(...PHOTO.bytes, 0)],
    ['shrunk', PHOTO.bytes.slice(0, -1)],
  ])('is kept when it has %s since the import', async (_change, changedBytes) => {
    const { app, files, uri } = await importPhoto();
    files.set(uri, changedBytes);

    await app.store.dispatch(deleteImportedOriginals());

    expect(files.has(uri)).toBe(true);
  });

  it('is named when it has changed', async () => {
    const { app, files, uri } = await importPhoto();
    files.set(uri, flipLastByte(PHOTO.bytes));

    await app.store.dispatch(deleteImportedOriginals());

    expect(getReport(app).failures).toEqual([{ name: PHOTO.name, reason: 'changed' }]);
  });

  it('is kept when its copy has been damaged', async () => {
    const { app, files, uri } = await importPhoto();
    const storedFiles = app.device.privateFiles.files;
    const contentPath = `vault/${(await findItem(app, PHOTO)).id}/content`;
    storedFiles.set(contentPath, flipLastByte(storedFiles.get(contentPath)));

    await app.store.dispatch(deleteImportedOriginals());

    expect(files.has(uri)).toBe(true);
  });

  it('is reported as deleted after a double tap', async () => {
    const { app } = await importPhoto();

    await Promise.all([
      app.store.dispatch(deleteImportedOriginals()),
      app.store.dispatch(deleteImportedOriginals()),
    ]);

    expect(getReport(app).completedCount).toBe(1);
  });
});

describe('the file picker without photo access, where Android redacts location tags', () => {
  async function importWithoutAccess(file, requestOutcome) {
    const app = await startVaultApp();
    const { permissions } = app.device;
    permissions.setStatus('media', 'denied');
    permissions.requestOutcome = requestOutcome;
    const { originals } = await importDocuments(app, [file]);
    return { originals, requestedKinds: permissions.requestedKinds };
  }

  it.each([
    { file: PHOTO, expectedKinds: ['media'] },
    { file: DOCUMENT, expectedKinds: [] },
  ])('requests $expectedKinds for $file.name', async ({ file, expectedKinds }) => {
    const { requestedKinds } = await importWithoutAccess(file, 'granted');

    expect(requestedKinds).toEqual(expectedKinds);
  });

  it.each([
    { file: PHOTO, requestOutcome: 'granted', expectedCount: 1 },
    { file: PHOTO, requestOutcome: 'denied', expectedCount: 0 },
    { file: DOCUMENT, requestOutcome: 'denied', expectedCount: 1 },
  ])(
    'offers to delete $expectedCount originals of $file.name when access is $requestOutcome',
    async ({ file, requestOutcome, expectedCount }) => {
      const { originals } = await importWithoutAccess(file, requestOutcome);

      expect(originals).toHaveLength(expectedCount);
    },
  );
});

describe('deleting originals', () => {
  it('is not offered when the stored copy fails verification', async () => {
    const app = await startVaultApp();
    const { privateFiles } = app.device;
    privateFiles.beforeOperation = async (operation, path) => {
      if (operation === 'sync' && path.endsWith('/content')) {
        privateFiles.files.set(path, flipLastByte(privateFiles.files.get(path)));
      }
    };

    const report = await importAssets(app, [VIDEO]);

    expect(report).toMatchObject({ originals: [], failures: [{ reason: 'unverified' }] });
  });

  it('is not offered when the second file of an asset fails', async () => {
    const app = await startVaultApp();
    const { gallery } = app.device;
    const getAssetFiles = gallery.getAssetFiles.bind(gallery);
    gallery.getAssetFiles = async (asset) => {
      const [file] = await getAssetFiles(asset);
      return [file, { ...file, uri: 'file:///absent.mov' }];
    };

    const report = await importAssets(app, [PHOTO]);

    expect(report.originals).toEqual([]);
  });

  it('keeps an original whose copy has left the vault', async () => {
    const app = await startVaultApp();
    await importAssets(app, [PHOTO]);
    await app.device.privateFiles.deletePath('vault');

    await app.store.dispatch(deleteImportedOriginals());

    expect(hashGallery(app)).toEqual(hashFiles([PHOTO]));
  });

  it('needs a confirmed recovery code', async () => {
    const app = await startVaultApp();
    await importAssets(app, [PHOTO]);
    app.store.dispatch(settingsChanged({ isRecoveryCodeConfirmed: false }));

    await expect(app.store.dispatch(deleteImportedOriginals())).rejects.toThrow(
      'isRecoveryCodeConfirmed',
    );
  });

  it('counts an asset that the gallery still lists as remaining', async () => {
    const app = await startVaultApp();
    await importAssets(app, [PHOTO]);
    app.device.gallery.deleteAssets = async () => {};

    await app.store.dispatch(deleteImportedOriginals());

    expect(getReport(app).remainingCount).toBe(1);
  });

  it('does not count an asset that is no longer shared with the app as deleted', async () => {
    const app = await startVaultApp();
    await importAssets(app, [PHOTO]);
    app.device.gallery.assets = [];

    await app.store.dispatch(deleteImportedOriginals());

    expect(getReport(app).completedCount).toBe(0);
  });

  it('deletes nothing after Cancel', async () => {
    const app = await startVaultApp();
    await importAssets(app, [PHOTO, VIDEO]);
    const [videoAsset] = app.device.gallery.assets;
    app.device.privateFiles.beforeOperation = async (_operation, uri) => {
      if (uri === videoAsset.id) {
        app.store.dispatch(cancelTransfer());
      }
    };

    await app.store.dispatch(deleteImportedOriginals());

    expect(hashGallery(app)).toEqual(hashFiles([PHOTO, VIDEO]));
  });
});
