import { createAndroidGalleryWriter } from '../../../src/adapters/android/galleryWriter';

const COLLISION = new Error('IllegalStateException: Failed to build unique file: /DCIM a.jpg');

function createAdapter() {
  const binding = {
    createMediaDraft: jest.fn().mockResolvedValue('content://media/1'),
    publishMediaDraft: jest.fn().mockResolvedValue(undefined),
  };
  const cryptography = { createUuid: () => '0a1b2c3d-0000' };
  return { binding, writer: createAndroidGalleryWriter(binding, cryptography) };
}

describe('createAndroidGalleryWriter', () => {
  it('publishes a draft under its own name', async () => {
    const { binding, writer } = createAdapter();

    await writer.publishDraft('content://media/1', 'a.jpg');

    expect(binding.publishMediaDraft.mock.calls).toEqual([['content://media/1', null]]);
  });

  it('prefixes the name when insertion runs out of suffixes', async () => {
    const { binding, writer } = createAdapter();
    binding.createMediaDraft.mockRejectedValueOnce(COLLISION);

    await writer.createDraft('a.jpg', 'image/jpeg');

    expect(binding.createMediaDraft).toHaveBeenLastCalledWith('0a1b2c3d a.jpg', 'image/jpeg');
  });

  it('prefixes the name when publishing runs out of suffixes', async () => {
    const { binding, writer } = createAdapter();
    binding.publishMediaDraft.mockRejectedValueOnce(COLLISION);

    await writer.publishDraft('content://media/1', 'a.jpg');

    expect(binding.publishMediaDraft).toHaveBeenLastCalledWith(
      'content://media/1',
      '0a1b2c3d a.jpg',
    );
  });

  it('rejects on any other failure', async () => {
    const { binding, writer } = createAdapter();
    binding.publishMediaDraft.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(writer.publishDraft('content://media/1', 'a.jpg')).rejects.toThrow('ENOSPC');
  });
});
