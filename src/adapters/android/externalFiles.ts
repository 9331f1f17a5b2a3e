import type * as FileSystem from 'expo-file-system';
import { z } from 'zod';

import type { FilesBinding } from '../../../modules/lapwing/src/files';
import type { ExternalFiles } from '../../ports/externalFiles';
import { pickDirectory } from '../common/directoryPicker';
import { runAsPromise } from '../common/fileHandles';

const DIRECTORY_MIME_TYPE = 'vnd.android.document/directory';
/** With any other type, a provider appends that type's extension to the name. */
const FILE_MIME_TYPE = 'application/octet-stream';

const uriSchema = z.string().min(1);
const bytesSchema = z.instanceof(Uint8Array);
const streamSchema = z.object({ handle: z.int(), sizeBytes: z.int().nonnegative() });
const entriesSchema = z.array(
  z.object({ name: z.string(), uri: uriSchema, isDirectory: z.boolean() }),
);

export function createAndroidExternalFiles(
  binding: FilesBinding,
  { Directory, File }: Pick<typeof FileSystem, 'Directory' | 'File'>,
): ExternalFiles {
  return {
    arePickedDocumentsCopies: false,
    pickDirectory: () => pickDirectory(Directory),
    // The picker takes a persistable permission, so the URI itself stays valid.
    createBookmark: (directoryUri) => Promise.resolve(directoryUri),
    resolveBookmark: (bookmark) => Promise.resolve(bookmark),
    listDirectory: async (uri) => entriesSchema.parse(await binding.listDocuments(uri)),
    createDirectory: async (parentUri, name) =>
      uriSchema.parse(await binding.createDocument(parentUri, DIRECTORY_MIME_TYPE, name)),
    createFile: async (parentUri, name) =>
      uriSchema.parse(await binding.createDocument(parentUri, FILE_MIME_TYPE, name)),
    openReader: async (uri) => {
      const { handle, sizeBytes } = streamSchema.parse(await binding.openStream(uri, 'r'));
      return {
        sizeBytes,
        readBytes: async (byteCount) =>
          bytesSchema.parse(await binding.readStream(handle, byteCount)),
        close: () => binding.closeStream(handle, false),
      };
    },
    openWriter: async (uri) => {
      const { handle } = streamSchema.parse(await binding.openStream(uri, 'w'));
      return {
        writeBytes: (bytes) => binding.writeStream(handle, bytes),
        close: () => binding.closeStream(handle, true),
      };
    },
    renameEntry: (uri, name) => binding.renameDocument(uri, name),
    // The photo picker's copy is a file in the cache, which has no document provider.
    deleteEntry: (uri) =>
      uri.startsWith('file:')
        ? runAsPromise(() => new File(uri).delete())
        : binding.deleteDocument(uri),
  };
}
