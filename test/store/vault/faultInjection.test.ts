import { loadRecoveryCode } from '../../../src/store/session/recoveryThunks';
import { backUpVault, pickBackup, restoreWithCode } from '../../../src/store/vault/backupThunks';
import {
  addFromPhotoPicker,
  addGalleryAssets,
  deleteImportedOriginals,
} from '../../../src/store/vault/importThunks';
import { unhideItems } from '../../../src/store/vault/itemThunks';
import { selectVaultSummary } from '../../../src/store/vault/vaultSlice';
import { DRIVE_URI } from '../../fakes/fakeExternalFiles';
import { flushPromises } from '../../support/startApp';
import {
  connectDrive,
  createBackup,
  hashDrive,
  hashFiles,
  hashGallery,
  hashVault,
  listItems,
  MARKER,
  PHOTO,
  restartVaultApp,
  restoreBackup,
  startVaultApp,
  startWithItems,
  VIDEO,
} from '../../support/vault';

/** Each prepares a phone that has `file` once, and returns the transfer to interrupt. */
const SCENARIOS = [
  {
    scenario: 'import with deletion of the original',
    file: VIDEO,
    prepare: async (file) => {
      const app = await startVaultApp();
      const asset = app.device.gallery.addAsset(file);
      const transfer = async (dispatch) => {
        await dispatch(addGalleryAssets([asset]));
        await dispatch(deleteImportedOriginals());
      };
      return { app, transfer };
    },
  },
  {
    scenario: 'import of a picker copy',
    file: PHOTO,
    prepare: async (file) => {
      const app = await startVaultApp();
      app.device.gallery.addAsset(file);
      return { app, transfer: addFromPhotoPicker() };
    },
  },
  ...['gallery', 'directory'].map((destination) => ({
    scenario: `unhide to the ${destination}`,
    file: VIDEO,
    prepare: async (file) => {
      const app = await startWithItems([file]);
      return { app, transfer: unhideItems(await listItems(app), destination) };
    },
  })),
  {
    scenario: 'backup',
    file: PHOTO,
    prepare: async (file) => {
      const app = await startWithItems([file]);
      return { app, code: await app.store.dispatch(loadRecoveryCode()), transfer: backUpVault() };
    },
  },
  {
    scenario: 'restore',
    file: PHOTO,
    prepare: async (file) => {
      const { code, driveFiles } = await createBackup([file]);
      const app = await startVaultApp();
      connectDrive(app, driveFiles);
      const transfer = async (dispatch) => {
        const { source } = await dispatch(pickBackup());
        return source && dispatch(restoreWithCode(source, code));
      };
      return { app, code, transfer };
    },
  },
];

const FAULTS = {
  'an I/O error': () => Promise.reject(new Error('EIO')),
  'the end of the process': (app) => {
    app.endProcess();
    return new Promise(() => {});
  },
  'a full disk': async ({ device }) => {
    device.privateFiles.capacityBytes -= await device.privateFiles.getFreeBytes();
    device.externalFiles.transformWrite = () => {
      throw new Error('ENOSPC');
    };
  },
};

/** Resolves to the files on the drive; when `code` is given, to the items that it restores. */
async function hashDriveCopies(app, code) {
  const driveFiles = app.device.externalFiles.getDriveFiles();
  if (!code || driveFiles.size === 0) {
    return hashDrive(app);
  }
  const otherApp = await startVaultApp();
  await restoreBackup(otherApp, { code, driveFiles });
  return hashVault(otherApp);
}

function findLeftoverPaths({ device: { externalFiles, gallery, privateFiles } }) {
  const privatePaths = [...privateFiles.files]
    .filter(([path, bytes]) => /^staging|partial/.test(path) || Buffer.from(bytes).includes(MARKER))
    .map(([path]) => path);
  const isPublished = (uri) =>
    uri.startsWith(DRIVE_URI)
      ? !uri.includes('.partial')
      : gallery.assets.some(({ id }) => id === uri);
  const externalUris = [...externalFiles.files.keys(), ...externalFiles.directoryUris];
  return [...privatePaths, ...externalUris.filter((uri) => !isPublished(uri))];
}

/** Runs the transfer with `injectFault` at one file operation, then starts the app again. */
async function interruptTransfer({ app, code, transfer }, faultIndex, injectFault) {
  const operations = [];
  app.device.privateFiles.beforeOperation = async (operation, path) => {
    operations.push(`${operation} ${path}`);
    if (operations.length === faultIndex + 1) {
      await injectFault(app);
    }
  };
  void app.store.dispatch(transfer);
  await flushPromises();

  const nextApp = await restartVaultApp(app);
  const driveCopies = await hashDriveCopies(nextApp, code);
  const copies = [await hashVault(nextApp), hashGallery(nextApp), driveCopies];
  const { itemCount, withoutBackupCount } = selectVaultSummary(nextApp.store.getState());
  return {
    operationCount: operations.length,
    outcome: {
      faultedOperation: operations[faultIndex],
      distinctCopies: [...new Set(copies.flatMap(Object.entries).map(String))],
      leftoverPaths: findLeftoverPaths(nextApp),
      isBackupOverstated: itemCount - withoutBackupCount > Object.keys(driveCopies).length,
    },
  };
}

describe.each(SCENARIOS)('$scenario', ({ file, prepare }) => {
  it.each(Object.entries(FAULTS))(
    'leaves only complete copies after %s at any file operation',
    async (_fault, injectFault) => {
      const { operationCount } = await interruptTransfer(await prepare(file), -1, injectFault);
      expect(operationCount).toBeGreaterThan(20);

      for (let faultIndex = 0; faultIndex < operationCount; faultIndex += 1) {
        const { outcome } = await interruptTransfer(await prepare(file), faultIndex, injectFault);

        expect(outcome).toEqual({
          faultedOperation: expect.any(String),
          distinctCopies: Object.entries(hashFiles([file])).map(String),
          leftoverPaths: [],
          isBackupOverstated: false,
        });
      }
    },
  );
});
