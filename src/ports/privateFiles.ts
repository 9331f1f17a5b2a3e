export interface FileReader {
  sizeBytes: number;
  /** Resolves to the next `byteCount` bytes; to fewer only at the end of the file. */
  readBytes(byteCount: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  writeBytes(bytes: Uint8Array): Promise<void>;
  /** Closes the file and syncs it to the disk. */
  close(): Promise<void>;
}

/**
 * Files in the app's private storage, excluded from system backup. Paths are relative to its root
 * and separated by `/`. Writing creates parent directories. Every I/O failure rejects.
 */
export interface PrivateFiles {
  /** Returns the URI by which players and other ports open `path`. It can change between runs. */
  getUri(path: string): string;
  getFreeBytes(): Promise<number>;
  hasPath(path: string): Promise<boolean>;
  /** Resolves to the names of the children; to an empty array when `path` does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Resolves to null when `path` does not exist. */
  readFile(path: string): Promise<Uint8Array | null>;
  /** Replaces `path` atomically: after a crash it holds the old or the new content, whole. */
  replaceFile(path: string, bytes: Uint8Array): Promise<void>;
  openReader(path: string): Promise<FileReader>;
  /** Truncates `path` when it exists. */
  openWriter(path: string): Promise<FileWriter>;
  /** Copies a `file://` or document URI to `path`. */
  copyFromUri(sourceUri: string, path: string): Promise<void>;
  /** Renames a file or directory atomically and durably, replacing a file at `destinationPath`. */
  renamePath(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes recursively. An absent `path` is not an error. */
  deletePath(path: string): Promise<void>;
}
