import type { FileReader, FileWriter } from './privateFiles';

export interface DirectoryEntry {
  name: string;
  uri: string;
  isDirectory: boolean;
}

/** Files outside the app's private storage. URIs are opaque. Every I/O failure rejects. */
export interface ExternalFiles {
  /** True when `DocumentPicker` returns a plaintext copy in place of the original, as on iOS. */
  arePickedDocumentsCopies: boolean;
  /** Resolves to the directory's URI; to null when the picker is dismissed. */
  pickDirectory(): Promise<string | null>;
  /** Resolves to opaque text with which a later process regains access to a picked directory. */
  createBookmark(directoryUri: string): Promise<string>;
  /** Regains access to the directory, and resolves to its current URI. */
  resolveBookmark(bookmark: string): Promise<string>;
  listDirectory(directoryUri: string): Promise<DirectoryEntry[]>;
  /** Resolves to the URI of the new directory. */
  createDirectory(parentUri: string, name: string): Promise<string>;
  /** Resolves to the URI of the new, empty file. */
  createFile(parentUri: string, name: string): Promise<string>;
  /** The reader's `sizeBytes` is 0 when the provider streams a file of unknown size. */
  openReader(uri: string): Promise<FileReader>;
  /** `uri` is an empty file. */
  openWriter(uri: string): Promise<FileWriter>;
  /** Never replaces another entry. `uri` is invalid afterwards. */
  renameEntry(uri: string, name: string): Promise<void>;
  /** Deletes recursively. */
  deleteEntry(uri: string): Promise<void>;
}
