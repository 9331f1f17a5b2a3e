import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createIosExternalFiles } from '../../../src/adapters/ios/externalFiles';
import { createNodeFileSystem } from '../common/nodeFileSystem';

let directory: string;

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'lapwing-external-'));
});

afterEach(() => fs.rmSync(directory, { recursive: true }));

async function writeFile() {
  const syncFile = jest.fn();
  const files = createIosExternalFiles(createNodeFileSystem(directory), { syncFile });
  const uri = path.join(directory, 'backup', 'content');
  const writer = await files.openWriter(uri);
  await writer.writeBytes(Uint8Array.of(1, 2, 3));
  await writer.close();
  return { files, syncFile, uri };
}

describe('createIosExternalFiles', () => {
  it('reads back what it wrote', async () => {
    const { files, uri } = await writeFile();

    const reader = await files.openReader(uri);
    const bytes = await reader.readBytes(10);
    await reader.close();

    expect(bytes).toEqual(Uint8Array.of(1, 2, 3));
  });

  it('syncs a file on close', async () => {
    const { syncFile, uri } = await writeFile();

    expect(syncFile).toHaveBeenCalledWith(uri);
  });

  it.each(['backup', 'backup/content'])('deletes the entry %s', async (relativePath) => {
    const { files } = await writeFile();

    await files.deleteEntry(path.join(directory, relativePath));

    expect(fs.existsSync(path.join(directory, relativePath))).toBe(false);
  });

  it.each([
    ['the current URI', () => Promise.resolve('Ym9vaw=='), 'file:///moved/'],
    [
      'the picked URI when the provider refuses one',
      () => Promise.reject(new Error('EPERM')),
      'file:///picked/',
    ],
  ])('resolves a bookmark to %s', async (_result, createBookmark, expectedUri) => {
    const files = createIosExternalFiles(createNodeFileSystem(directory), {
      createBookmark,
      resolveBookmark: async () => 'file:///moved/',
    });

    const bookmark = await files.createBookmark('file:///picked/');

    expect(await files.resolveBookmark(bookmark)).toBe(expectedUri);
  });

  it('turns an exception of the library into a rejection', async () => {
    const { files } = await writeFile();

    await expect(files.listDirectory(path.join(directory, 'absent'))).rejects.toThrow('ENOENT');
  });
});
