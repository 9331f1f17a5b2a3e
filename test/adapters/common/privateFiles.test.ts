import { mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createNodeFileSystem } from './nodeFileSystem';
import { createPrivateFiles } from '../../../src/adapters/common/privateFiles';

const PATH = 'keys/slot';
const OLD_BYTES = Uint8Array.of(1, 2, 3);
const NEW_BYTES = Uint8Array.of(4);

let documentDirectory;
let files;
let syncFile;

beforeEach(async () => {
  documentDirectory = await mkdtemp(join(tmpdir(), 'lapwing-files-'));
  syncFile = jest.fn(async () => {});
  files = createPrivateFiles(createNodeFileSystem(documentDirectory), {
    syncFile,
    renamePath: rename,
  });
  await files.replaceFile(PATH, OLD_BYTES);
});

afterEach(() => rm(documentDirectory, { recursive: true }));

it.each([
  ['hasPath', false],
  ['listDirectory', []],
  ['readFile', null],
  ['deletePath', undefined],
])('resolves %s of an absent path to %j', async (methodName, expected) => {
  expect(await files[methodName]('absent')).toEqual(expected);
});

it('rejects a path that leaves the root', async () => {
  await expect(files.deletePath('keys/../..')).rejects.toThrow("contains a '..' segment");
});

it('does not report an unreadable path as absent', async () => {
  await expect(files.readFile('keys')).rejects.toMatchObject({ code: 'EISDIR' });
});

it('lets the last of two concurrent replacements win', async () => {
  await Promise.all([
    files.replaceFile(PATH, Uint8Array.of(9, 9)),
    files.replaceFile(PATH, NEW_BYTES),
  ]);

  expect(await files.readFile(PATH)).toEqual(NEW_BYTES);
});

describe('a replacement whose sync fails', () => {
  let failure;

  beforeEach(async () => {
    syncFile.mockRejectedValueOnce(new Error('ENOSPC'));
    failure = await files.replaceFile(PATH, NEW_BYTES).catch((error) => error);
  });

  it('rejects', () => {
    expect(failure).toEqual(new Error('ENOSPC'));
  });

  it('keeps the old content', async () => {
    expect(await files.readFile(PATH)).toEqual(OLD_BYTES);
  });

  it('leaves nothing in the directory', async () => {
    expect(await files.listDirectory('keys')).toEqual(['slot']);
  });

  it('does not block the next replacement', async () => {
    await files.replaceFile(PATH, NEW_BYTES);

    expect(await files.readFile(PATH)).toEqual(NEW_BYTES);
  });
});

it('reads a file in chunks', async () => {
  const reader = await files.openReader(PATH);

  const chunks = [await reader.readBytes(2), await reader.readBytes(2), await reader.readBytes(2)];
  await reader.close();

  expect(chunks.map((chunk) => [...chunk])).toEqual([[1, 2], [3], []]);
});

it.each([PATH, 'staging/item/content'])('writes %s from its start', async (path) => {
  const writer = await files.openWriter(path);

  await writer.writeBytes(NEW_BYTES);
  await writer.close();

  expect(await files.readFile(path)).toEqual(NEW_BYTES);
});

it('syncs a file when its writer closes', async () => {
  await (await files.openWriter(PATH)).close();

  expect(syncFile).toHaveBeenLastCalledWith(files.getUri(PATH));
});

it('copies a URI into a new directory', async () => {
  await files.copyFromUri(files.getUri(PATH), 'sounds/custom');

  expect(await files.readFile('sounds/custom')).toEqual(OLD_BYTES);
});

it('renames a directory into a new parent', async () => {
  await files.renamePath('keys', 'archive/keys');

  expect(await files.readFile('archive/keys/slot')).toEqual(OLD_BYTES);
});

it('deletes a directory with its content', async () => {
  await files.deletePath('keys');

  expect(await files.listDirectory('')).toEqual([]);
});
