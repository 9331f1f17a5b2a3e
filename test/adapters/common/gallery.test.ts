import path from 'node:path';

import { createGallery } from '../../../src/adapters/common/gallery';
import { addAssetResources } from '../../../src/adapters/ios/assetResources';
import { FakePrivateFiles } from '../../fakes/fakePrivateFiles';

const MIME_TYPES = { '.jpg': 'image/jpeg', '.heic': 'image/heic', '.mov': 'video/quicktime' };
const ASSET = { id: 'ph://1', kind: 'photo', name: 'Café 01.HEIC', durationMs: null };

function createLibraries(assetMethods = {}, metadata = []) {
  const deletedPaths = [];
  const createEntry = (name) => ({ name, exists: true, delete: () => deletedPaths.push(name) });
  const query = {
    within: () => query,
    orderBy: () => query,
    limit: () => query,
    exeForMetadata: async () => metadata,
  };
  const Asset = jest.fn((id) => ({
    id,
    getUri: async () => 'file:///DCIM/1.heic',
    ...assetMethods,
  }));
  return {
    deletedPaths,
    fileSystem: {
      Directory: jest.fn((_parent, name) => createEntry(name)),
      File: jest.fn((_parent, name) => ({ type: MIME_TYPES[path.extname(name).toLowerCase()] })),
      Paths: { basename: path.basename, cache: { uri: 'file:///cache/' }, extname: path.extname },
    },
    imagePicker: {
      launchImageLibraryAsync: jest.fn(async () => ({ assets: null })),
      UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
    },
    mediaLibrary: {
      Asset: Object.assign(Asset, { delete: jest.fn() }),
      AssetField: {},
      MediaType: { IMAGE: 'image', VIDEO: 'video' },
      Query: jest.fn(() => query),
    },
  };
}

describe('createGallery', () => {
  it('lists a video with its duration', async () => {
    const metadata = [{ id: 'ph://2', filename: 'a.mov', mediaType: 'video', duration: 4200 }];

    expect(await createGallery(createLibraries({}, metadata)).listAssets(10)).toEqual([
      { id: 'ph://2', kind: 'video', name: 'a.mov', durationMs: 4200 },
    ]);
  });

  it('lists an Android 10 asset under the volume that includes memory cards', async () => {
    const metadata = [{ id: 'content://media/external_primary/images/media/7' }];

    expect(await createGallery(createLibraries({}, metadata)).listAssets(10)).toMatchObject([
      { id: 'content://media/external/images/media/7' },
    ]);
  });

  it.each([
    ['file:///DCIM/Caf%C3%A9%2001.heic', 'Café 01.HEIC', 'image/heic'],
    ['file:///Adjustments/FullSizeRender.jpg', 'Café 01.jpg', 'image/jpeg'],
  ])('describes the file %s as %s', async (uri, name, mimeType) => {
    const gallery = createGallery(createLibraries({ getUri: async () => uri }));

    expect(await gallery.getAssetFiles(ASSET)).toMatchObject([
      { uri, name, mimeType, isTemporaryCopy: false },
    ]);
  });

  it('reports a deleted asset as absent', async () => {
    const gallery = createGallery(
      createLibraries({ getFilename: () => Promise.reject(new Error('Not found')) }),
    );

    expect(await gallery.hasAsset(ASSET.id)).toBe(false);
  });

  it.each([
    [0, []],
    [2001, [2000, 1]],
  ])('deletes %i assets in requests of %j', async (assetCount, expectedCounts) => {
    const libraries = createLibraries();

    await createGallery(libraries).deleteAssets(Array(assetCount).fill(ASSET.id));

    expect(libraries.mediaLibrary.Asset.delete.mock.calls.map(([assets]) => assets.length)).toEqual(
      expectedCounts,
    );
  });

  it.each([
    [null, []],
    [[{ uri: 'file:///cache/x.jpg' }], [{ name: 'x.jpg', isTemporaryCopy: true }]],
  ])('maps the picker result %j to temporary copies', async (assets, expectedFiles) => {
    const libraries = createLibraries();
    libraries.imagePicker.launchImageLibraryAsync.mockResolvedValue({ assets });

    expect(await createGallery(libraries).pickCopies()).toMatchObject(expectedFiles);
  });

  it.each(['content://documents/document/7', 'file:///storage/emulated/0/DCIM/1.raw'])(
    'does not mark the picked original %s for deletion',
    async (uri) => {
      const libraries = createLibraries();
      const assets = [{ type: null, uri }];
      libraries.imagePicker.launchImageLibraryAsync.mockResolvedValue({ assets });

      expect(await createGallery(libraries).pickCopies()).toMatchObject([
        { uri, isTemporaryCopy: false, isLocationRedacted: true },
      ]);
    },
  );

  it('deletes the plaintext that each library leaves', async () => {
    const libraries = createLibraries();

    await createGallery(libraries).deleteCopies();

    expect(libraries.deletedPaths).toEqual(['ImagePicker', 'ImageManipulator']);
  });
});

describe('addAssetResources', () => {
  const VIDEO_ASSET = { ...ASSET, kind: 'video', name: 'Clip.mov' };

  /** `extensionsByType` has one resource for each `PHAssetResourceType` value. */
  function createIosGallery(extensionsByType) {
    const libraries = createLibraries();
    const privateFiles = new FakePrivateFiles();
    const resources = Object.entries(extensionsByType).map(([type, extension]) => ({
      type: Number(type),
      uri: `file:///export/${type}.${extension}`,
    }));
    const device = {
      countAssetResources: async () => resources.length,
      exportAssetResources: async (_localId, types) =>
        resources.filter(({ type }) => types.includes(type)),
    };
    const gallery = addAssetResources(
      createGallery(libraries),
      device,
      libraries.fileSystem,
      privateFiles,
    );
    return { device, gallery, privateFiles };
  }

  it.each([
    ['a photo', ASSET, { 1: 'heic' }, ['Café 01.HEIC']],
    ['a Live Photo', ASSET, { 1: 'heic', 9: 'mov' }, ['Café 01.HEIC', 'Café 01.mov']],
    ['a RAW pair', ASSET, { 1: 'heic', 4: 'dng' }, ['Café 01.HEIC', 'Café 01.dng']],
    [
      'an edited photo',
      ASSET,
      { 1: 'heic', 5: 'jpg', 7: 'plist' },
      ['Café 01.HEIC', 'Café 01 (edited).jpg'],
    ],
    [
      'an edited video',
      VIDEO_ASSET,
      { 2: 'mov', 6: 'mov', 7: 'plist' },
      ['Clip.mov', 'Clip (edited).mov'],
    ],
  ])(
    'exports every media file of %s as a temporary copy',
    async (_kind, asset, resources, expectedNames) => {
      const files = await createIosGallery(resources).gallery.getAssetFiles(asset);

      expect(files).toMatchObject(expectedNames.map((name) => ({ name, isTemporaryCopy: true })));
    },
  );

  it('reads an unedited video in place', async () => {
    const files = await createIosGallery({ 2: 'mov' }).gallery.getAssetFiles(VIDEO_ASSET);

    expect(files).toMatchObject([{ isTemporaryCopy: false }]);
  });

  it('rejects an asset whose original is unavailable', async () => {
    const { gallery } = createIosGallery({ 5: 'jpg' });

    await expect(gallery.getAssetFiles(ASSET)).rejects.toThrow('no original resource');
  });

  it('deletes what a failed export has written', async () => {
    const { device, gallery, privateFiles } = createIosGallery({});
    device.exportAssetResources = async () => {
      await privateFiles.replaceFile('staging/assetResources/1.heic', Uint8Array.of(1));
      throw new Error('The network is offline');
    };

    await Promise.allSettled([gallery.getAssetFiles(ASSET)]);

    expect(privateFiles.files.size).toBe(0);
  });
});
