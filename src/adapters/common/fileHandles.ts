import type * as FileSystem from 'expo-file-system';

import type { FileReader, FileWriter } from '../../ports/privateFiles';

type FileLibrary = Pick<typeof FileSystem, 'File' | 'FileMode'>;

/** expo-file-system has no fsync, and its move deletes the destination first. */
export interface NativeFiles {
  syncFile(uri: string): Promise<void>;
  renamePath(sourceUri: string, destinationUri: string): Promise<void>;
}

/** Most of expo-file-system is synchronous; this turns its exceptions into rejections. */
export function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

export function openFileReader({ File, FileMode }: FileLibrary, uri: string): FileReader {
  const file = new File(uri);
  const sizeBytes = file.size;
  const handle = file.open(FileMode.ReadOnly);
  return {
    sizeBytes,
    readBytes: (byteCount) => runAsPromise(() => handle.readBytes(byteCount)),
    close: () => runAsPromise(() => handle.close()),
  };
}

/** Creates or truncates the file at `uri`. */
export function openFileWriter(
  { File, FileMode }: FileLibrary,
  nativeFiles: NativeFiles,
  uri: string,
): FileWriter {
  const file = new File(uri);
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
