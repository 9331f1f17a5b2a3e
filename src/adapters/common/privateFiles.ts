import type * as FileSystem from 'expo-file-system';

import { type NativeFiles, openFileReader, openFileWriter, runAsPromise } from './fileHandles';
import type { PrivateFiles } from '../../ports/privateFiles';
import { createTaskQueue } from '../../utils/taskQueue';

type FileSystemLibrary = Pick<typeof FileSystem, 'Directory' | 'File' | 'FileMode' | 'Paths'>;

const ROOT_DIRECTORY_NAME = 'private';

/** Beside the root, so that what a crash leaves of it appears in no listing. */
const REPLACEMENT_FILE_NAME = 'replacement.tmp';

export function createPrivateFiles(
  fileSystem: FileSystemLibrary,
  nativeFiles: NativeFiles,
): PrivateFiles {
  const { Directory, File, Paths } = fileSystem;
  // Replacements run one at a time, so they can share a temporary file and the last call wins.
  const enqueueReplacement = createTaskQueue();

  function getUri(path: string): string {
    if (path.split('/').includes('..')) {
      throw new RangeError(`path ${path} contains a '..' segment`);
    }
    return Paths.join(Paths.document, ROOT_DIRECTORY_NAME, path);
  }

  function findEntry(path: string): FileSystem.Directory | FileSystem.File | undefined {
    const uri = getUri(path);
    return [new File(uri), new Directory(uri)].find((entry) => entry.exists);
  }

  function createParentDirectory(path: string): void {
    new Directory(Paths.dirname(getUri(path))).create({ intermediates: true, idempotent: true });
  }

  async function renameUri(sourceUri: string, destinationPath: string): Promise<void> {
    createParentDirectory(destinationPath);
    await nativeFiles.renamePath(sourceUri, getUri(destinationPath));
  }

  async function writeReplacement(path: string, bytes: Uint8Array): Promise<void> {
    const file = new File(Paths.document, REPLACEMENT_FILE_NAME);
    const writer = openFileWriter(fileSystem, nativeFiles, file.uri);
    try {
      await writer.writeBytes(bytes);
    } finally {
      await writer.close();
    }
    await renameUri(file.uri, path);
  }

  return {
    getUri,
    getFreeBytes: () => runAsPromise(() => Paths.availableDiskSpace),
    hasPath: (path) => runAsPromise(() => findEntry(path) !== undefined),
    listDirectory: (path) =>
      runAsPromise(() =>
        findEntry(path) ? new Directory(getUri(path)).list().map((entry) => entry.name) : [],
      ),
    readFile: async (path) => (findEntry(path) ? await new File(getUri(path)).bytes() : null),
    replaceFile: (path, bytes) => enqueueReplacement(() => writeReplacement(path, bytes)),
    openReader: (path) => runAsPromise(() => openFileReader(fileSystem, getUri(path))),
    openWriter: (path) => runAsPromise(() => openFileWriter(fileSystem, nativeFiles, getUri(path))),
    copyFromUri: async (sourceUri, path) => {
      createParentDirectory(path);
      await new File(sourceUri).copy(new File(getUri(path)), { overwrite: true });
      await nativeFiles.syncFile(getUri(path));
    },
    renamePath: async (sourcePath, destinationPath) =>
      renameUri(getUri(sourcePath), destinationPath),
    deletePath: (path) => runAsPromise(() => findEntry(path)?.delete()),
  };
}
