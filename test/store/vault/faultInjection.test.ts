import { createStore } from '../../../src/store/createStore';
import { loadRecoveryCode } from '../../../src/store/session/recoveryThunks';
import { unlockApp } from '../../../src/store/session/sessionThunks';
import { settingsChanged } from '../../../src/store/settings/settingsSlice';
import { backUpVault, pickBackup, restoreWithCode } from '../../../src/store/vault/backupThunks';
import {
  addFromPhotoPicker,
  addGalleryAssets,
  deleteImportedOriginals,
} from '../../../src/store/vault/importThunks';
import { unhideItems } from '../../../src/store/vault/itemThunks';
import { selectVaultSummary } from '../../../src/store/vault/vaultSlice';
import { startFakeProcess } from '../../fakes/fakeDevice';
import { DRIVE_URI } from '../../fakes/fakeExternalFiles';
import { createTestDevice, flushPromises } from '../../support/startApp';
import {
  connectDrive,
  createBackup,
  getReport,
  hashBytes,
  hashDrive,
  hashFiles,
  hashGallery,
  hashVault,
  listItems,
  MARKER,
  PHOTO,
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

async function fillDisks({ externalFiles, privateFiles }) {
  privateFiles.capacityBytes -= await privateFiles.getFreeBytes();
  externalFiles.transformWrite = () => {
    throw new Error('ENOSPC');
  };
}

/** Each resolves to one phone per file operation, as the fault at that operation leaves it. */
const FAULTS = {
  'an I/O error': (setup) => failEachOperation(setup, () => Promise.reject(new Error('EIO'))),
  'a full disk': (setup) => failEachOperation(setup, fillDisks),
  'the end of the process': copyBeforeEachOperation,
};

/** Copies what outlives a process. The fakes never change stored bytes in place. */
function copyDevice(device) {
  const copy = createTestDevice();
  const copyEntries = (source, destination) =>
    source.forEach((value, key) => destination.set(key, value));
  copyEntries(device.privateFiles.files, copy.privateFiles.files);
  copyEntries(device.externalFiles.files, copy.externalFiles.files);
  copyEntries(device.keystore.entries, copy.keystore.entries);
  copyEntries(device.keyValueStorage.entries, copy.keyValueStorage.entries);
  device.externalFiles.directoryUris.forEach((uri) => copy.externalFiles.directoryUris.add(uri));
  copy.gallery.copyAssetsFrom(device.gallery);
  return copy;
}

/** Returns equal text for two phones that have stored the same data. */
function serializeStorage({ externalFiles, gallery, keystore, keyValueStorage, privateFiles }) {
  const files = [...privateFiles.files, ...externalFiles.files];
  return JSON.stringify([
    files.map(([path, bytes]) => [path, hashBytes(bytes)]),
    [...externalFiles.directoryUris, ...keystore.entries, ...keyValueStorage.entries],
    gallery.assets,
    privateFiles.capacityBytes,
  ]);
}

/** Runs the transfer on a copy of the prepared phone, and resolves to that copy. */
async function runTransfer({ app, transfer }, beforeOperation) {
  const device = copyDevice(app.device);
  const { endProcess, ports } = startFakeProcess(device);
  // A transfer depends on no listener, and starting them all would take most of the run time.
  const store = createStore(ports);
  store.dispatch(unlockApp(app.masterKey));
  store.dispatch(settingsChanged({ isRecoveryCodeConfirmed: true }));
  let operationIndex = 0;
  device.privateFiles.beforeOperation = async (operation, path) =>
    beforeOperation({ device, index: operationIndex++, operation: `${operation} ${path}` });
  await store.dispatch(transfer);
  await flushPromises();
  endProcess();
  device.privateFiles.beforeOperation = async () => {};
  return device;
}

async function copyBeforeEachOperation(setup) {
  const interruptions = [];
  await runTransfer(setup, ({ device, operation }) =>
    interruptions.push({ device: copyDevice(device), operation }),
  );
  return interruptions;
}

async function failEachOperation(setup, injectFault) {
  const operations = [];
  await runTransfer(setup, ({ operation }) => operations.push(operation));

  const interruptions = [];
  for (const [faultIndex, operation] of operations.entries()) {
    const device = await runTransfer(
      setup,
      (step) => step.index === faultIndex && injectFault(step.device),
    );
    interruptions.push({ device, operation });
  }
  return interruptions;
}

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

/** Starts the app again on `device`, and resolves to what remains. */
async function inspectNextStart({ app, code }, device) {
  const nextApp = await startVaultApp(device, app.masterKey);
  const driveCopies = await hashDriveCopies(nextApp, code);
  const copies = [await hashVault(nextApp), hashGallery(nextApp), driveCopies];
  const { itemCount, withoutBackupCount } = selectVaultSummary(nextApp.store.getState());
  return {
    distinctCopies: [...new Set(copies.flatMap(Object.entries).map(String))],
    leftoverPaths: findLeftoverPaths(nextApp),
    isBackupOverstated: itemCount - withoutBackupCount > Object.keys(driveCopies).length,
  };
}

describe.each(SCENARIOS)('$scenario', ({ file, prepare }) => {
  it('completes without a fault', async () => {
    const { app, transfer } = await prepare(file);

    await app.store.dispatch(transfer);

    expect(getReport(app).completedCount).toBe(1);
  });

  it.each(Object.entries(FAULTS))(
    'leaves only complete copies after %s at any file operation',
    async (_fault, interruptEachOperation) => {
      const setup = await prepare(file);

      const interruptions = await interruptEachOperation(setup);

      expect(interruptions.length).toBeGreaterThan(20);
      // The next start depends only on what is stored, so equal states need one start.
      const interruptionsByState = new Map(
        interruptions.map((interruption) => [serializeStorage(interruption.device), interruption]),
      );
      for (const { device, operation } of interruptionsByState.values()) {
        expect({ operation, ...(await inspectNextStart(setup, device)) }).toEqual({
          operation,
          distinctCopies: Object.entries(hashFiles([file])).map(String),
          leftoverPaths: [],
          isBackupOverstated: false,
        });
      }
    },
  );
});
