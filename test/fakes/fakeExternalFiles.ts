import type { FakePrivateFiles } from './fakePrivateFiles';
import type { DirectoryEntry, ExternalFiles } from '../../src/ports/externalFiles';
import type { FileReader, FileWriter } from '../../src/ports/privateFiles';
import { createMemorySink, createMemorySource } from '../../src/services/encryption/memoryStreams';

export const DRIVE_URI = 'content://drive';

const BOOKMARK_PREFIX = 'bookmark:';
const MAX_NAME_SIZE_BYTES = 255;

/** Throws unless a FAT drive accepts `name`. */
export function validateFileName(name: string): void {
  const isTooLong = new TextEncoder().encode(name).length > MAX_NAME_SIZE_BYTES;
  if (isTooLong || /^\.*$|[\p{Cc}"*/:<>?\\|]/u.test(name)) {
    throw new Error(`Invalid name ${name}`);
  }
}

/** Shares the `externalFiles` and the `beforeOperation` hook of `FakePrivateFiles`. */
export class FakeExternalFiles implements ExternalFiles {
  arePickedDocumentsCopies = false;
  readonly files: Map<string, Uint8Array>;
  readonly directoryUris = new Set([DRIVE_URI]);
  /** Stands for the owner's choice in the directory picker. */
  chooseDirectory: () => Promise<string | null> = async () => DRIVE_URI;
  /** Returns what a faulty drive stores in place of `bytes`. Throw to refuse the write. */
  transformWrite: (bytes: Uint8Array, uri: string) => Uint8Array = (bytes) => bytes;

  constructor(private readonly privateFiles: FakePrivateFiles) {
    this.files = privateFiles.externalFiles;
  }

  /** Adds a file and its parent directories, as another app or a computer would. */
  addFile(path: string, bytes: Uint8Array): void {
    let uri = DRIVE_URI;
    for (const name of path.split('/')) {
      this.directoryUris.add(uri);
      uri = `${uri}/${name}`;
    }
    this.files.set(uri, bytes);
  }

  /** Returns the files on the drive, by relative path. */
  getDriveFiles(): Map<string, Uint8Array> {
    const entries = [...this.files].filter(([uri]) => uri.startsWith(`${DRIVE_URI}/`));
    return new Map(entries.map(([uri, bytes]) => [uri.slice(DRIVE_URI.length + 1), bytes]));
  }

  pickDirectory(): Promise<string | null> {
    return this.chooseDirectory();
  }

  async createBookmark(directoryUri: string): Promise<string> {
    return BOOKMARK_PREFIX + directoryUri;
  }

  async resolveBookmark(bookmark: string): Promise<string> {
    return bookmark.slice(BOOKMARK_PREFIX.length);
  }

  async listDirectory(directoryUri: string): Promise<DirectoryEntry[]> {
    await this.privateFiles.beforeOperation('list', directoryUri);
    return this.findTree(directoryUri)
      .map((uri) => ({
        uri,
        name: uri.slice(directoryUri.length + 1),
        isDirectory: this.directoryUris.has(uri),
      }))
      .filter(({ name }) => name !== '' && !name.includes('/'));
  }

  async createDirectory(parentUri: string, name: string): Promise<string> {
    await this.privateFiles.beforeOperation('write', parentUri);
    const uri = this.getUnusedUri(parentUri, name);
    this.directoryUris.add(uri);
    return uri;
  }

  async createFile(parentUri: string, name: string): Promise<string> {
    await this.privateFiles.beforeOperation('write', parentUri);
    const uri = this.getUnusedUri(parentUri, name);
    this.files.set(uri, new Uint8Array());
    return uri;
  }

  async openReader(uri: string): Promise<FileReader> {
    await this.privateFiles.beforeOperation('read', uri);
    const bytes = this.files.get(uri);
    if (!bytes) {
      throw new Error(`No file at uri ${uri}`);
    }
    const source = createMemorySource(bytes);
    return {
      sizeBytes: bytes.length,
      readBytes: async (byteCount) => {
        await this.privateFiles.beforeOperation('read', uri);
        return source.readBytes(byteCount);
      },
      close: async () => {},
    };
  }

  async openWriter(uri: string): Promise<FileWriter> {
    await this.privateFiles.beforeOperation('write', uri);
    const sink = createMemorySink();
    return {
      writeBytes: async (bytes) => {
        await this.privateFiles.beforeOperation('write', uri);
        await sink.writeBytes(this.transformWrite(bytes, uri));
        this.files.set(uri, sink.getBytes());
      },
      close: () => this.privateFiles.beforeOperation('sync', uri),
    };
  }

  async renameEntry(uri: string, name: string): Promise<void> {
    await this.privateFiles.beforeOperation('rename', uri);
    const newRootUri = this.getUnusedUri(uri.slice(0, uri.lastIndexOf('/')), name);
    for (const oldUri of this.findTree(uri)) {
      const newUri = newRootUri + oldUri.slice(uri.length);
      const bytes = this.files.get(oldUri);
      if (bytes) {
        this.files.set(newUri, bytes);
      } else {
        this.directoryUris.add(newUri);
      }
    }
    this.deleteTree(uri);
  }

  async deleteEntry(uri: string): Promise<void> {
    await this.privateFiles.beforeOperation('delete', uri);
    this.deleteTree(uri);
  }

  private deleteTree(rootUri: string): void {
    for (const uri of this.findTree(rootUri)) {
      this.files.delete(uri);
      this.directoryUris.delete(uri);
    }
  }

  private findTree(rootUri: string): string[] {
    const uris = [...this.directoryUris, ...this.files.keys()];
    if (!uris.includes(rootUri)) {
      throw new Error(`No entry at uri ${rootUri}`);
    }
    return uris.filter((uri) => `${uri}/`.startsWith(`${rootUri}/`));
  }

  private getUnusedUri(parentUri: string, name: string): string {
    validateFileName(name);
    const uri = `${parentUri}/${name}`;
    if (this.findTree(parentUri).some((other) => other.toLowerCase() === uri.toLowerCase())) {
      throw new Error(`An entry exists at uri ${uri}`);
    }
    return uri;
  }
}
