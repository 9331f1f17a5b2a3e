import { createThumbnailer } from '../../../src/adapters/common/thumbnailer';

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8);

function createAdapter(size = { width: 4000, height: 3000 }) {
  const file = { bytes: jest.fn(async () => JPEG_BYTES), delete: jest.fn() };
  const image = {
    ...size,
    saveAsync: async () => ({ uri: 'file:///cache/a.jpg' }),
    release: jest.fn(),
  };
  const context = {
    renderAsync: async () => image,
    resize: jest.fn(() => context),
    release: jest.fn(),
  };
  const player = {
    replaceAsync: jest.fn(async () => {}),
    generateThumbnailsAsync: async () => [{ release: jest.fn() }],
    release: jest.fn(),
  };
  const thumbnailer = createThumbnailer({
    fileSystem: { File: jest.fn(() => file) },
    manipulator: { ImageManipulator: { manipulate: () => context }, SaveFormat: { JPEG: 'jpeg' } },
    video: { createVideoPlayer: () => player },
  });
  return { context, file, player, thumbnailer };
}

describe('createThumbnailer', () => {
  it.each(['photo', 'video'])('resolves to the JPEG of a %s', async (kind) => {
    expect(await createAdapter().thumbnailer.createThumbnail('file:///a', kind)).toBe(JPEG_BYTES);
  });

  it.each([
    [{ width: 4000, height: 3000 }, { height: 360 }],
    [{ width: 3000, height: 4000 }, { width: 360 }],
  ])('scales the short side of %j', async (size, expectedSize) => {
    const { context, thumbnailer } = createAdapter(size);

    await thumbnailer.createThumbnail('file:///a', 'photo');

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  it('deletes the plaintext file when reading it fails', async () => {
    const { file, thumbnailer } = createAdapter();
    file.bytes.mockRejectedValue(new Error('EIO'));

    await expect(thumbnailer.createThumbnail('file:///a', 'photo')).rejects.toThrow('EIO');

    expect(file.delete).toHaveBeenCalled();
  });

  it('releases the player of a video that does not load', async () => {
    const { player, thumbnailer } = createAdapter();
    player.replaceAsync.mockRejectedValue(new Error('No decoder'));

    await expect(thumbnailer.createThumbnail('file:///a', 'video')).rejects.toThrow('No decoder');

    expect(player.release).toHaveBeenCalled();
  });
});
