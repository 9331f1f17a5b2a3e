import type * as FileSystem from 'expo-file-system';

import type { FileReader, FileWriter, PrivateFiles } from '../../ports/privateFiles';

type FileSystemLibrary = Pick<typeof FileSystem, 'Directory' | 'File' | 'FileMode' | 'Paths'>;

/** expo-file-system has no fsync, and its move deletes the destination first. */
export interface NativeFiles {
  syncFile(uri: string): Promise<void>;
  renamePath(sourceUri: string, destinationUri: string): Promise<void>;
}

const ROOT_DIRECTORY_NAME = 'private';

/** Beside the root, so that what a crash leaves of it appears in no listing. */
const REPLACEMENT_FILE_NAME = 'replacement.tmp';

/** Most of expo-file-system is synchronous; this turns its exceptions into rejections. */
function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

export function createPrivateFiles(
  { Directory, File, FileMode, Paths }: FileSystemLibrary,
  nativeFiles: NativeFiles,
): PrivateFiles {
  let lastReplacement: Promise<unknown> = Promise.resolve();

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

  function openReader(file: FileSystem.File): FileReader {
    const sizeBytes = file.size;
    const handle = file.open(FileMode.ReadOnly);
    return {
      sizeBytes,
      readBytes: (byteCount) => runAsPromise(() => handle.readBytes(byteCount)),
      close: () => runAsPromise(() => handle.close()),
    };
  }

  function openWriter(file: FileSystem.File): FileWriter {
    if (!file.exists) {
      file.create({ intermediates: true });
    }
    const handle = file.open(FileMode.Truncate);
    return {
      writeBytes: (bytes) => runAsPromise(() => handle.writeBytes(bytes)),
      close: async () => {
        handle.close();
        await nativeFiles.syncFile(file.uri);
      },
    };
  }

  async function renameUri(sourceUri: string, destinationPath: string): Promise<void> {
    createParentDirectory(destinationPath);
    await nativeFiles.renamePath(sourceUri, getUri(destinationPath));
  }

  async function writeReplacement(path: string, bytes: Uint8Array): Promise<void> {
    const file = new File(Paths.document, REPLACEMENT_FILE_NAME);
    const writer = openWriter(file);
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
    replaceFile: (path, bytes) => {
      // Replacements run one at a time, so they can share a temporary file and the last call wins.
      const replacement = lastReplacement.then(() => writeReplacement(path, bytes));
      lastReplacement = Promise.allSettled([replacement]);
      return replacement;
    },
    openReader: (path) => runAsPromise(() => openReader(new File(getUri(path)))),
    openWriter: (path) => runAsPromise(() => openWriter(new File(getUri(path)))),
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
