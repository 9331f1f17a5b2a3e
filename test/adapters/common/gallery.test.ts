import path from 'node:path';

import { createGallery } from '../../../src/adapters/common/gallery';
import { addLivePhotoSupport } from '../../../src/adapters/ios/livePhotos';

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
      Directory: jest.fn((_parent, name) => ({
        ...createEntry(name),
        list: () => ['1.MOV', 'other.tmp'].map(createEntry),
      })),
      File: jest.fn((_parent, name) => ({ type: MIME_TYPES[path.extname(name).toLowerCase()] })),
      Paths: { basename: path.basename, extname: path.extname, document: {} },
    },
    imagePicker: {
      launchImageLibraryAsync: jest.fn(async () => ({ assets: null })),
      UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
    },
    mediaLibrary: {
      Asset: Object.assign(Asset, { delete: jest.fn() }),
      AssetField: {},
      MediaSubtype: { LIVE_PHOTO: 'livePhoto' },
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
});

describe('addLivePhotoSupport', () => {
  function createLiveGallery(subtypes, videoUri) {
    const libraries = createLibraries({
      getMediaSubtypes: async () => subtypes,
      getLivePhotoVideoUri: async () => videoUri,
    });
    const gallery = addLivePhotoSupport(
      createGallery(libraries),
      libraries.mediaLibrary,
      libraries.fileSystem,
    );
    return { gallery, deletedPaths: libraries.deletedPaths };
  }

  it('adds the video of a Live Photo as a temporary copy', async () => {
    const { gallery } = createLiveGallery(['livePhoto'], 'file:///tmp/1.MOV');

    expect(await gallery.getAssetFiles(ASSET)).toMatchObject([
      { name: 'Café 01.HEIC', isTemporaryCopy: false },
      { name: 'Café 01.MOV', mimeType: 'video/quicktime', isTemporaryCopy: true },
    ]);
  });

  it('adds nothing to a still photo', async () => {
    expect(await createLiveGallery([], null).gallery.getAssetFiles(ASSET)).toHaveLength(1);
  });

  it('rejects when the video is unavailable', async () => {
    await expect(
      createLiveGallery(['livePhoto'], null).gallery.getAssetFiles(ASSET),
    ).rejects.toThrow('unavailable');
  });

  it('deletes the plaintext that each library leaves', async () => {
    const { gallery, deletedPaths } = createLiveGallery([], null);

    await gallery.deleteCopies();

    expect(deletedPaths).toEqual(['ImagePicker', 'ImageManipulator', '1.MOV']);
  });
});
