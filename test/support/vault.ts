import { createHash } from 'node:crypto';

import { createTestDevice, flushPromises, launchApp, type TestApp } from './startApp';
import { decryptToMemory } from '../../src/services/vault/vaultFiles';
import { loadRecoveryCode } from '../../src/store/session/recoveryThunks';
import { unlockApp } from '../../src/store/session/sessionThunks';
import { settingsChanged } from '../../src/store/settings/settingsSlice';
import { backUpVault, pickBackup, restoreWithCode } from '../../src/store/vault/backupThunks';
import { addFromFilePicker, addGalleryAssets } from '../../src/store/vault/importThunks';
import { getUnlockedVault, openVault } from '../../src/store/vault/indexThunks';
import { getVaultSession } from '../../src/store/vault/vaultSession';
import type { FakeDevice } from '../fakes/fakeDevice';

/** Occurs in the content of every file from `createFile`. */
export const MARKER = 'PLANTED-MARKER';
export const MEBIBYTE = 1024 * 1024;

export function createFile(name: string, mimeType = 'image/jpeg', sizeBytes = 200) {
  return { name, mimeType, bytes: new Uint8Array(Buffer.alloc(sizeBytes, `${MARKER} ${name} `)) };
}

export const PHOTO = createFile('Beach.jpg');
export const VIDEO = createFile('Party.mp4', 'video/mp4', MEBIBYTE + 1000);
export const DOCUMENT = createFile('Lease.pdf', 'application/pdf');

export function hashBytes(bytes: Uint8Array) {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Returns content hashes by name: Jest compares large arrays slowly. */
export function hashFiles(files: { name: string; bytes: Uint8Array }[]) {
  return Object.fromEntries(files.map(({ name, bytes }) => [name, hashBytes(bytes)]));
}

export function flipLastByte(bytes: Uint8Array) {
  const changedBytes = bytes.slice();
  changedBytes[bytes.length - 1] ^= 1;
  return changedBytes;
}

/** Starts an unlocked app with a confirmed recovery code. It sets no PIN, since scrypt is slow. */
export async function startVaultApp(
  device: FakeDevice = createTestDevice(),
  masterKey = device.cryptography.getRandomBytes(32),
) {
  const app = await launchApp(device);
  app.store.dispatch(unlockApp(masterKey));
  await app.store.dispatch(loadRecoveryCode());
  await flushPromises();
  app.store.dispatch(settingsChanged({ isRecoveryCodeConfirmed: true }));
  return { ...app, masterKey };
}

export function restartVaultApp(app: Awaited<ReturnType<typeof startVaultApp>>) {
  app.endProcess();
  app.device.privateFiles.beforeOperation = async () => {};
  return startVaultApp(app.device, app.masterKey);
}

export function getReport({ store }: TestApp) {
  return store.dispatch(getVaultSession()).getSnapshot().report;
}

export async function listItems({ store }: TestApp) {
  await store.dispatch(openVault());
  return store.dispatch(getVaultSession()).getSnapshot().index.items;
}

export async function findItem(app: TestApp, { name }: { name: string }) {
  return (await listItems(app)).find((item) => item.name === name);
}

export function damageFile(files: Map<string, Uint8Array>, path: string) {
  files.set(path, flipLastByte(files.get(path)));
}

export async function damageItem(app: TestApp, file: { name: string }) {
  damageFile(app.device.privateFiles.files, `vault/${(await findItem(app, file)).id}/content`);
}

export async function importDocuments(app: TestApp, files) {
  app.device.documentPicker.chooseDocuments = async () => files;
  await app.store.dispatch(addFromFilePicker());
  return getReport(app);
}

export async function importAssets(app: TestApp, files) {
  await app.store.dispatch(
    addGalleryAssets(files.map((file) => app.device.gallery.addAsset(file))),
  );
  return getReport(app);
}

/** Starts an app whose vault holds the only copy of `files`. */
export async function startWithItems(files) {
  const app = await startVaultApp();
  await importDocuments(app, files);
  app.device.externalFiles.files.clear();
  return app;
}

/** Resolves to each item's content hash, or to the reason why it does not decrypt, by name. */
export async function hashVault(app: TestApp) {
  const vault = app.store.dispatch(getUnlockedVault());
  const hashes = {};
  for (const { id, name } of await listItems(app)) {
    hashes[name] = await decryptToMemory(vault, id, 'content').then(
      hashBytes,
      ({ reason }) => reason,
    );
  }
  return hashes;
}

export function hashGallery({ device: { gallery } }: TestApp) {
  return hashFiles(gallery.assets.map(({ id, name }) => ({ name, bytes: gallery.getBytes(id) })));
}

export function hashDrive({ device }: TestApp) {
  return hashFiles(
    [...device.externalFiles.getDriveFiles()].map(([name, bytes]) => ({ name, bytes })),
  );
}

/** Backs up `files` on a phone of their own. `driveFiles` holds the backup's bytes by path. */
export async function createBackup(files) {
  const app = await startWithItems(files);
  await app.store.dispatch(backUpVault());
  const driveFiles = app.device.externalFiles.getDriveFiles();
  const [directoryName] = [...driveFiles.keys()][0].split('/');
  const items = await listItems(app);
  return {
    code: await app.store.dispatch(loadRecoveryCode()),
    directoryName,
    driveFiles,
    getItemPath: (file, role = 'content') =>
      `${directoryName}/${items.find(({ name }) => name === file.name).id}/${role}`,
  };
}

export function connectDrive({ device }: TestApp, driveFiles: Map<string, Uint8Array>) {
  driveFiles.forEach((bytes, path) => device.externalFiles.addFile(path, bytes));
}

export async function restoreBackup(app: TestApp, { code, driveFiles }) {
  connectDrive(app, driveFiles);
  const { source } = await app.store.dispatch(pickBackup());
  return app.store.dispatch(restoreWithCode(source, code));
}
