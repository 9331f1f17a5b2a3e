import type * as FileSystem from 'expo-file-system';

import type { IosDevice } from '../../../modules/lapwing/src/iosDevice';
import type { ExternalFiles } from '../../ports/externalFiles';
import { pickDirectory } from '../common/directoryPicker';
import {
  type NativeFiles,
  openFileReader,
  openFileWriter,
  runAsPromise,
} from '../common/fileHandles';

export function createIosExternalFiles(
  fileSystem: Pick<typeof FileSystem, 'Directory' | 'File' | 'FileMode'>,
  nativeFiles: NativeFiles & Pick<IosDevice, 'createBookmark' | 'resolveBookmark'>,
): ExternalFiles {
  const { Directory, File } = fileSystem;

  function getEntry(uri: string): FileSystem.Directory | FileSystem.File {
    const directory = new Directory(uri);
    return directory.exists ? directory : new File(uri);
  }

  return {
    arePickedDocumentsCopies: true,
    pickDirectory: () => pickDirectory(Directory),
    // A provider that refuses a bookmark must not block an export. Its URI works once picked again.
    createBookmark: (directoryUri) =>
      nativeFiles.createBookmark(directoryUri).catch(() => directoryUri),
    resolveBookmark: async (bookmark) =>
      bookmark.startsWith('file:') ? bookmark : await nativeFiles.resolveBookmark(bookmark),
    listDirectory: (uri) =>
      runAsPromise(() =>
        new Directory(uri).list().map((entry) => ({
          name: entry.name,
          uri: entry.uri,
          isDirectory: entry instanceof Directory,
        })),
      ),
    createDirectory: (parentUri, name) =>
      runAsPromise(() => new Directory(parentUri).createDirectory(name).uri),
    createFile: (parentUri, name) =>
      runAsPromise(() => new Directory(parentUri).createFile(name, null).uri),
    openReader: (uri) => runAsPromise(() => openFileReader(fileSystem, uri)),
    openWriter: (uri) => runAsPromise(() => openFileWriter(fileSystem, nativeFiles, uri)),
    renameEntry: (uri, name) => runAsPromise(() => getEntry(uri).rename(name)),
    deleteEntry: (uri) => runAsPromise(() => getEntry(uri).delete()),
  };
}
