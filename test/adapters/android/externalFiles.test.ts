import { createAndroidExternalFiles } from '../../../src/adapters/android/externalFiles';

function createAdapter(bindingOverrides = {}, pickDirectoryAsync = jest.fn()) {
  const binding = {
    openStream: jest.fn(async () => ({ handle: 7, sizeBytes: 2 ** 31 })),
    readStream: jest.fn(async () => Uint8Array.of(1, 2)),
    writeStream: jest.fn(async () => {}),
    closeStream: jest.fn(async () => {}),
    createDocument: jest.fn(async () => 'content://tree/new'),
    deleteDocument: jest.fn(async () => {}),
    ...bindingOverrides,
  };
  const deletedFileUris = [];
  const fileSystem = {
    Directory: { pickDirectoryAsync },
    File: jest.fn((uri) => ({ delete: () => deletedFileUris.push(uri) })),
  };
  return { binding, deletedFileUris, files: createAndroidExternalFiles(binding, fileSystem) };
}

describe('createAndroidExternalFiles', () => {
  it('reports a size beyond 32 bits', async () => {
    const { files } = createAdapter();

    expect((await files.openReader('content://a')).sizeBytes).toBe(2 ** 31);
  });

  it('reads through the handle that it opened', async () => {
    const { binding, files } = createAdapter();

    await (await files.openReader('content://a')).readBytes(100);

    expect(binding.readStream).toHaveBeenCalledWith(7, 100);
  });

  it.each([
    ['openReader', false],
    ['openWriter', true],
  ])('closes the stream of %s with shouldSync %s', async (methodName, shouldSync) => {
    const { binding, files } = createAdapter();

    await (await files[methodName]('content://a')).close();

    expect(binding.closeStream).toHaveBeenCalledWith(7, shouldSync);
  });

  it.each([
    ['createFile', 'application/octet-stream'],
    ['createDirectory', 'vnd.android.document/directory'],
  ])('implements %s with the type %s', async (methodName, mimeType) => {
    const { binding, files } = createAdapter();

    await files[methodName]('content://tree', 'name');

    expect(binding.createDocument).toHaveBeenCalledWith('content://tree', mimeType, 'name');
  });

  it('deletes a document through its provider', async () => {
    const { binding, files } = createAdapter();

    await files.deleteEntry('content://a');

    expect(binding.deleteDocument).toHaveBeenCalledWith('content://a');
  });

  it("deletes the photo picker's copy from the cache", async () => {
    const { deletedFileUris, files } = createAdapter();

    await files.deleteEntry('file:///cache/ImagePicker/a.jpg');

    expect(deletedFileUris).toEqual(['file:///cache/ImagePicker/a.jpg']);
  });

  it('rejects a read that returns no bytes object', async () => {
    const { files } = createAdapter({ readStream: async () => 'AQI=' });

    await expect((await files.openReader('content://a')).readBytes(2)).rejects.toThrow(
      'Uint8Array',
    );
  });

  it('rejects a malformed listing', async () => {
    const { files } = createAdapter({ listDocuments: async () => [{ name: 'a' }] });

    await expect(files.listDirectory('content://tree')).rejects.toThrow('uri');
  });

  it('resolves to null when the picker is dismissed', async () => {
    const { files } = createAdapter(
      {},
      jest.fn().mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' }),
    );

    expect(await files.pickDirectory()).toBeNull();
  });

  it('rejects when the picker fails', async () => {
    const { files } = createAdapter({}, jest.fn().mockRejectedValue(new Error('No activity')));

    await expect(files.pickDirectory()).rejects.toThrow('No activity');
  });
});
