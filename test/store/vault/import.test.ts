import {
  PLAINTEXT_SEGMENT_LENGTH,
  HEADER_LENGTH,
} from '../../../src/services/encryption/fileFormat';
import { appLocked, selectIsUnlocked } from '../../../src/store/session/sessionSlice';
import { addFromFilePicker, addFromPhotoPicker } from '../../../src/store/vault/importThunks';
import { cancelTransfer } from '../../../src/store/vault/transferThunks';
import { transferProgressed } from '../../../src/store/vault/vaultSlice';
import { startApp } from '../../support/startApp';
import {
  createFile,
  DOCUMENT,
  getReport,
  hashFiles,
  hashVault,
  importAssets,
  importDocuments,
  MEBIBYTE,
  PHOTO,
  startVaultApp,
  VIDEO,
} from '../../support/vault';

const FIRST_BOUNDARY = PLAINTEXT_SEGMENT_LENGTH - HEADER_LENGTH;
const BOUNDARIES = [FIRST_BOUNDARY, FIRST_BOUNDARY + PLAINTEXT_SEGMENT_LENGTH];

function recordWrites({ device }) {
  const writtenPaths = [];
  device.privateFiles.beforeOperation = async (operation, path) => {
    if (operation === 'write') {
      writtenPaths.push(path);
    }
  };
  return writtenPaths;
}

describe('importing', () => {
  it.each([0, 1, ...BOUNDARIES.flatMap((size) => [size - 1, size, size + 1])])(
    'round-trips a file of %i bytes',
    async (sizeBytes) => {
      const app = await startVaultApp();
      const file = createFile('Data.bin', null, sizeBytes);

      await importDocuments(app, [file]);

      expect(await hashVault(app)).toEqual(hashFiles([file]));
    },
  );

  it.each([
    { reason: 'tooLarge', reportedSizeBytes: 2 ** 31 + 1, capacityBytes: 2 ** 40 },
    { reason: 'noSpace', reportedSizeBytes: null, capacityBytes: 17 * MEBIBYTE },
  ])(
    'refuses with $reason before copying',
    async ({ reason, reportedSizeBytes, capacityBytes }) => {
      const app = await startVaultApp();
      app.device.privateFiles.capacityBytes = capacityBytes;
      const writtenPaths = recordWrites(app);

      const report = await importDocuments(app, [{ ...VIDEO, reportedSizeBytes }]);

      expect(report.failures).toEqual([{ name: VIDEO.name, reason }]);
      expect(writtenPaths).toEqual([]);
    },
  );

  it('accepts a reported size of exactly 2 GB', async () => {
    const app = await startVaultApp();

    const report = await importDocuments(app, [{ ...PHOTO, reportedSizeBytes: 2 ** 31 }]);

    expect(report.completedCount).toBe(1);
  });

  it('refuses a stream that ends before its reported size', async () => {
    const app = await startVaultApp();
    const { externalFiles } = app.device;
    const openReader = externalFiles.openReader.bind(externalFiles);
    externalFiles.openReader = async (uri) => ({ ...(await openReader(uri)), sizeBytes: 0 });

    const report = await importDocuments(app, [{ ...PHOTO, reportedSizeBytes: 5000 }]);

    expect(report.failures).toEqual([{ name: PHOTO.name, reason: 'unreadable' }]);
  });

  it('continues after a failed file', async () => {
    const app = await startVaultApp();

    await importDocuments(app, [PHOTO, { ...VIDEO, reportedSizeBytes: 2 ** 32 }, DOCUMENT]);

    expect(await hashVault(app)).toEqual(hashFiles([PHOTO, DOCUMENT]));
  });

  it('imports a photo that has no thumbnail', async () => {
    const app = await startVaultApp();
    app.device.thumbnailer.createThumbnail = () => Promise.reject(new Error('Cannot decode'));

    await importAssets(app, [PHOTO]);

    expect(await hashVault(app)).toEqual(hashFiles([PHOTO]));
  });

  it('keeps only the finished files after Cancel', async () => {
    const app = await startVaultApp();
    app.device.privateFiles.beforeOperation = async (_operation, path) => {
      if (path === 'content://documents/2') {
        app.store.dispatch(cancelTransfer());
      }
    };

    await importDocuments(app, [PHOTO, VIDEO, DOCUMENT]);

    expect(await hashVault(app)).toEqual(hashFiles([PHOTO]));
  });

  it('reports progress that rises to 100 %', async () => {
    const app = await startVaultApp();

    await importDocuments(app, [PHOTO, VIDEO]);

    const percents = app.actions
      .filter(transferProgressed.match)
      .map(({ payload }) => payload.percent);
    expect([...new Set(percents)]).toEqual([0, 25, 50, 74, 75, 99, 100]);
  });

  it('finishes after a relock', async () => {
    const app = await startApp();
    app.device.privateFiles.beforeOperation = async () => void app.store.dispatch(appLocked());

    const report = await importDocuments(app, [PHOTO, DOCUMENT]);

    expect(report.completedCount).toBe(2);
  });

  it('holds a wake lock while it runs', async () => {
    const app = await startVaultApp();
    const demands = [];
    app.device.privateFiles.beforeOperation = async () =>
      void demands.push(app.store.getState().guard.demands.vault);

    await importDocuments(app, [PHOTO]);

    expect([demands[0], app.store.getState().guard.demands.vault]).toEqual([
      { needsWakeLock: true },
      null,
    ]);
  });

  it('reports a picker that fails', async () => {
    const app = await startVaultApp();
    app.device.documentPicker.chooseDocuments = () => Promise.reject(new Error('No activity'));

    await app.store.dispatch(addFromFilePicker());

    expect(getReport(app).fatalReason).toBe('unreadable');
  });
});

describe('45 s in the picker', () => {
  async function pickSlowly() {
    const app = await startApp();
    const { activityControl, documentPicker } = app.device;
    let closePicker;
    documentPicker.chooseDocuments = () => new Promise((resolve) => (closePicker = resolve));
    const importing = app.store.dispatch(addFromFilePicker());
    activityControl.moveToBack();
    await app.advanceTime(45_000);
    activityControl.bringToFront();
    closePicker([DOCUMENT]);
    return { app, importing };
  }

  it('relocks the app', async () => {
    const { app } = await pickSlowly();

    expect(selectIsUnlocked(app.store.getState())).toBe(false);
  });

  it('imports the selection after unlock', async () => {
    const { app, importing } = await pickSlowly();

    await app.unlockApp();
    await importing;

    expect(await hashVault(app)).toEqual(hashFiles([DOCUMENT]));
  });
});

describe('a picker that returns copies', () => {
  it('leaves no copy of a document, imported or refused', async () => {
    const app = await startVaultApp();
    app.device.externalFiles.arePickedDocumentsCopies = true;

    await importDocuments(app, [DOCUMENT, { ...VIDEO, reportedSizeBytes: 2 ** 32 }]);

    expect(app.device.externalFiles.files.size).toBe(0);
  });

  it('leaves only the original of a photo', async () => {
    const app = await startVaultApp();
    const asset = app.device.gallery.addAsset(PHOTO);

    await app.store.dispatch(addFromPhotoPicker());

    expect([...app.device.externalFiles.files.keys()]).toEqual([asset.id]);
  });
});
