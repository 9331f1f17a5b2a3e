import { deleteItems, unhideItems } from '../../../src/store/vault/itemThunks';
import { cancelTransfer } from '../../../src/store/vault/transferThunks';
import { flushPromises } from '../../support/startApp';
import {
  createFile,
  DOCUMENT,
  findItem,
  flipLastByte,
  getReport,
  hashBytes,
  hashDrive,
  hashFiles,
  hashGallery,
  hashVault,
  listItems,
  MEBIBYTE,
  PHOTO,
  restartVaultApp,
  startWithItems,
  VIDEO,
} from '../../support/vault';

async function unhideAll(app, destination) {
  await app.store.dispatch(unhideItems(await listItems(app), destination));
}

describe.each([
  { destination: 'gallery', hashDestination: hashGallery },
  { destination: 'directory', hashDestination: hashDrive },
])('unhiding to the $destination', ({ destination, hashDestination }) => {
  it('writes identical bytes under the original name', async () => {
    const app = await startWithItems([PHOTO, VIDEO]);

    await unhideAll(app, destination);

    expect(hashDestination(app)).toEqual(hashFiles([PHOTO, VIDEO]));
  });

  it('removes the item from the vault', async () => {
    const app = await startWithItems([PHOTO]);

    await unhideAll(app, destination);

    expect(await listItems(app)).toEqual([]);
  });

  it('adds a suffix only to the second of two files named Café 01.jpg', async () => {
    const files = ['2019:05:04 10:00:00', '2019:05:04 10:00:07'].map((takenAt) => ({
      ...createFile('Café 01.jpg'),
      bytes: new Uint8Array(Buffer.from(`\xff\xd8\xff\xe1\0\x1bExif\0\0${takenAt}`, 'latin1')),
    }));
    const app = await startWithItems(files);

    await unhideAll(app, destination);

    expect(Object.entries(hashDestination(app)).sort()).toEqual([
      [expect.stringMatching(/^Café 01 \(\d\)\.jpg$/), hashBytes(files[1].bytes)],
      ['Café 01.jpg', hashBytes(files[0].bytes)],
    ]);
  });

  it.each(['../../keys/recovery.json', '..', '', 'a\\b:c?.jpg', `${'🐦'.repeat(200)}.jpg`])(
    'exports unusual name %#',
    async (name) => {
      const file = createFile(name);
      const app = await startWithItems([file]);

      await unhideAll(app, destination);

      expect(Object.values(hashDestination(app))).toEqual([hashBytes(file.bytes)]);
    },
  );

  it.each([
    ['changes', flipLastByte],
    ['truncates', (bytes) => bytes.subarray(0, -1)],
    ['extends', (bytes) => Uint8Array.of(...bytes, 0)],
  ])('keeps the item when the storage %s the copy', async (_fault, transformWrite) => {
    const app = await startWithItems([PHOTO]);
    app.device.externalFiles.transformWrite = transformWrite;

    await unhideAll(app, destination);

    expect(await hashVault(app)).toEqual(hashFiles([PHOTO]));
  });

  it('leaves no partial export after Cancel', async () => {
    const app = await startWithItems([VIDEO]);
    app.device.externalFiles.transformWrite = (bytes) => {
      app.store.dispatch(cancelTransfer());
      return bytes;
    };

    await unhideAll(app, destination);

    expect(app.device.externalFiles.files.size).toBe(0);
  });
});

describe('unhiding', () => {
  it('sends a document to a directory even when photos go to the gallery', async () => {
    const app = await startWithItems([PHOTO, DOCUMENT]);

    await unhideAll(app, 'gallery');

    expect([hashGallery(app), hashDrive(app)]).toEqual([hashFiles([PHOTO]), hashFiles([DOCUMENT])]);
  });

  it('changes nothing when the directory picker is dismissed', async () => {
    const app = await startWithItems([PHOTO, DOCUMENT]);
    app.device.externalFiles.chooseDirectory = async () => null;

    await unhideAll(app, 'gallery');

    expect(await hashVault(app)).toEqual(hashFiles([PHOTO, DOCUMENT]));
  });

  it('reports a gallery that alters the file while publishing it', async () => {
    const app = await startWithItems([PHOTO]);
    app.device.gallery.copyDraft = flipLastByte;

    await unhideAll(app, 'gallery');

    expect(getReport(app).failures).toEqual([{ name: PHOTO.name, reason: 'unverified' }]);
  });
});

describe('the process ends halfway through unhiding a long video', () => {
  const video = createFile('Wedding.mp4', 'video/mp4', 6 * MEBIBYTE);
  const files = [PHOTO, createFile('Garden.jpg'), video];

  async function interruptUnhide() {
    const app = await startWithItems(files);
    const { externalFiles, privateFiles } = app.device;
    privateFiles.beforeOperation = async (_operation, uri) => {
      if (externalFiles.files.get(uri)?.length > video.bytes.length / 2) {
        await new Promise(() => {});
      }
    };
    void app.store.dispatch(unhideItems([await findItem(app, video)], 'gallery'));
    await flushPromises();
    return restartVaultApp(app);
  }

  it('keeps all three items', async () => {
    expect(await hashVault(await interruptUnhide())).toEqual(hashFiles(files));
  });

  it('leaves no partial export', async () => {
    expect((await interruptUnhide()).device.externalFiles.files.size).toBe(0);
  });
});

describe('the process ends while unhiding to a directory', () => {
  it('leaves no partial export when access to the directory ends with the process', async () => {
    const app = await startWithItems([DOCUMENT]);
    const { externalFiles, privateFiles } = app.device;
    privateFiles.beforeOperation = async (operation) =>
      operation === 'sync' && new Promise(() => {});
    void unhideAll(app, 'directory');
    await flushPromises();
    const resolveBookmark = jest.spyOn(externalFiles, 'resolveBookmark');
    const listDirectory = externalFiles.listDirectory.bind(externalFiles);
    externalFiles.listDirectory = (uri) =>
      resolveBookmark.mock.calls.length > 0
        ? listDirectory(uri)
        : Promise.reject(new Error('EPERM'));

    expect(hashDrive(await restartVaultApp(app))).toEqual({});
  });
});

describe('deleting', () => {
  it('removes every file of the item', async () => {
    const app = await startWithItems([PHOTO]);

    await app.store.dispatch(deleteItems(await listItems(app)));

    const paths = [...app.device.privateFiles.files.keys()];
    expect(paths.filter((path) => /^(vault|staging)\//.test(path))).toEqual(['vault/index']);
  });

  it('keeps the other items', async () => {
    const app = await startWithItems([PHOTO, DOCUMENT]);

    await app.store.dispatch(deleteItems([await findItem(app, PHOTO)]));

    expect(await hashVault(app)).toEqual(hashFiles([DOCUMENT]));
  });
});
