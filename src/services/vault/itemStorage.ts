import type { DirectoryEntry, ExternalFiles } from '../../ports/externalFiles';
import type { FileReader, PrivateFiles } from '../../ports/privateFiles';
import { type FileRole, isItemId } from '../encryption/fileFormat';

/** Read access to a directory of `index` and `<itemId>/<role>`: the vault, an archive or a backup. */
export interface ItemStorage {
  listItemIds(): Promise<string[]>;
  /** Resolves to null when the file does not exist. */
  openFile(itemId: string, role: FileRole): Promise<FileReader | null>;
}

export function createPrivateStorage(privateFiles: PrivateFiles, rootPath: string): ItemStorage {
  return {
    listItemIds: async () => (await privateFiles.listDirectory(rootPath)).filter(isItemId),
    openFile: async (itemId, role) => {
      const path = role === 'index' ? `${rootPath}/${role}` : `${rootPath}/${itemId}/${role}`;
      return (await privateFiles.hasPath(path)) ? privateFiles.openReader(path) : null;
    },
  };
}

/** `rootEntries` is the listing of the backup's directory. Entries with other names are ignored. */
export function createExternalStorage(
  externalFiles: ExternalFiles,
  rootEntries: readonly DirectoryEntry[],
): ItemStorage {
  const urisByItemId = new Map(
    rootEntries
      .filter((entry) => entry.isDirectory && isItemId(entry.name))
      .map((entry) => [entry.name.toLowerCase(), entry.uri]),
  );

  async function listItemFiles(itemId: string): Promise<DirectoryEntry[]> {
    const directoryUri = urisByItemId.get(itemId);
    return directoryUri === undefined ? [] : externalFiles.listDirectory(directoryUri);
  }

  return {
    listItemIds: () => Promise.resolve([...urisByItemId.keys()]),
    openFile: async (itemId, role) => {
      const entries = role === 'index' ? rootEntries : await listItemFiles(itemId);
      // A FAT drive can return a short name in upper case.
      const file = entries.find((entry) => entry.name.toLowerCase() === role);
      return file ? externalFiles.openReader(file.uri) : null;
    },
  };
}
