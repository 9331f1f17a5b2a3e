import { DIRECTORIES } from '../../src/constants/directories';
import { DAY_MS, SECOND_MS } from '../../src/constants/time';
import { loadRecoveryCode } from '../../src/store/session/recoveryThunks';
import { backUpVault } from '../../src/store/vault/backupThunks';
import {
  addFromFilePicker,
  addGalleryAssets,
  deleteImportedOriginals,
} from '../../src/store/vault/importThunks';
import type { FakeDevice } from '../../test/fakes/fakeDevice';
import type { FakeMedia } from '../../test/fakes/fakeGallery';
import { connectBrowserMedia } from '../browserMedia';
import { drawLandscape } from '../drawLandscape';
import type { PreviewFeature, SimulatorSection } from '../previewFeature';
import { createButton, createCheckbox, waitWhile } from '../simulatorControls';

const CAPACITY_BYTES = 64 * 1024 ** 3;
const DEMO_DOCUMENTS = [
  { name: 'Insurance claim.txt', text: 'Claim 20417: cracked screen, reported on 3 March.' },
  { name: 'Flat inventory.txt', text: 'Two keys, one fob, meter reading 48210.' },
];

const storageFaults = { isHanging: false, isFailing: false };
let demoBackupCode: string | null = null;

function createMedia(firstSeed: number, count: number): FakeMedia[] {
  return Array.from({ length: count }, (_, index) => {
    const seed = firstSeed + index;
    const bytes = drawLandscape(seed);
    return seed % 6 === 1
      ? {
          name: `VID_${2040 + seed}.mp4`,
          mimeType: 'video/mp4',
          bytes,
          durationMs: (35 + 7 * seed) * SECOND_MS,
        }
      : { name: `IMG_${2040 + seed}.jpg`, mimeType: 'image/jpeg', bytes };
  });
}

function listBackupUris({ externalFiles }: FakeDevice): string[] {
  return [...externalFiles.directoryUris].filter((uri) =>
    externalFiles.files.has(`${uri}/recovery.json`),
  );
}

/** Flips one bit in the most recently written `content` file. */
function damageLastContent(files: Map<string, Uint8Array>): void {
  const bytes = [...files].filter(([path]) => path.endsWith('/content')).at(-1)?.[1];
  bytes?.set([(bytes.at(-1) ?? 0) ^ 1], bytes.length - 1);
}

/** Stores the vault's present files where "Start again" would have moved them. */
function copyVaultToArchive(files: Map<string, Uint8Array>): void {
  for (const [path, bytes] of [...files].filter(([path]) => /^(keys|vault)\//.test(path))) {
    files.set(`${DIRECTORIES.archive}/1/${path}`, bytes.slice());
  }
}

function getVaultSection(device: FakeDevice): SimulatorSection {
  const { externalFiles, gallery, privateFiles } = device;
  const backupUris = listBackupUris(device);
  return {
    title: 'Vault',
    status: [
      `Gallery assets: ${gallery.assets.length}`,
      `Backups on the drive: ${backupUris.length}`,
      demoBackupCode && `Code of the demo backup: ${demoBackupCode}`,
    ].join('\n'),
    controls: [
      createButton('Take 150 photos', () =>
        createMedia(100, 150).forEach((media) => gallery.addAsset(media)),
      ),
      createButton('Damage a vault item', () => damageLastContent(privateFiles.files)),
      createButton('Damage the backup', () => damageLastContent(externalFiles.files)),
      createButton('Delete older backups', () =>
        Promise.all(backupUris.slice(0, -1).map((uri) => externalFiles.deleteEntry(uri))),
      ),
      createButton('Add an old vault', () => copyVaultToArchive(privateFiles.files)),
      createButton('Edit the newest photo', () =>
        gallery.assets
          .slice(0, 1)
          .forEach(({ id }) => externalFiles.files.set(id, drawLandscape(99))),
      ),
      createCheckbox('Gallery deletion allowed', gallery, 'isDeletionAllowed'),
      createCheckbox('Limited photo access', gallery, 'hasLimitedAccess'),
      createCheckbox('Files hang', storageFaults, 'isHanging'),
      createCheckbox('Files fail', storageFaults, 'isFailing'),
      {
        type: 'checkbox',
        label: 'No space for files',
        isChecked: privateFiles.capacityBytes === 0,
        onChange: (isFull) => (privateFiles.capacityBytes = isFull ? 0 : CAPACITY_BYTES),
      },
    ],
  };
}

export const vaultPreview: PreviewFeature = {
  setUpDevice: (device) => {
    const { externalFiles, gallery, platform, privateFiles } = device;
    connectBrowserMedia(device);
    externalFiles.arePickedDocumentsCopies = platform === 'ios';
    gallery.needsMediaPermission = platform === 'ios';
    createMedia(20, 14).forEach((media) => gallery.addAsset(media));
    privateFiles.beforeOperation = async (operation, path) => {
      if (storageFaults.isFailing) {
        throw new Error(`EIO: ${operation} of path ${path} failed`);
      }
      // A transfer lists the export journal before it reports its first item.
      await waitWhile(() => storageFaults.isHanging && !path.endsWith('/exports'));
    };
  },
  addDemoData: async ({ clock, documentPicker, gallery }, { dispatch }) => {
    async function hideMedia(mediaFiles: FakeMedia[]): Promise<void> {
      await dispatch(addGalleryAssets(mediaFiles.map((media) => gallery.addAsset(media))));
      await dispatch(deleteImportedOriginals());
    }

    clock.wallTimeMs -= 20 * DAY_MS;
    const documents = DEMO_DOCUMENTS.map(({ name, text }) => ({
      name,
      mimeType: 'text/plain',
      bytes: new TextEncoder().encode(text),
    }));
    documentPicker.chooseDocuments = () => Promise.resolve(documents);
    await dispatch(addFromFilePicker());
    await hideMedia(createMedia(6, 7));
    await dispatch(backUpVault());
    demoBackupCode = await dispatch(loadRecoveryCode());

    clock.wallTimeMs += 20 * DAY_MS;
    await hideMedia(createMedia(0, 6));
  },
  getSimulatorSections: (device) => [getVaultSection(device)],
};
