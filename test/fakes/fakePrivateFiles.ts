import type { FileReader, FileWriter, PrivateFiles } from '../../src/ports/privateFiles';

const ROOT_URI = 'file:///private/';

export type FileOperation = 'list' | 'read' | 'write' | 'sync' | 'copy' | 'rename' | 'delete';

export class FakePrivateFiles implements PrivateFiles {
  /** Private files, by path. */
  readonly files = new Map<string, Uint8Array>();
  /** Files outside the app, such as picked documents, by URI. */
  readonly externalFiles = new Map<string, Uint8Array>();
  capacityBytes = 64 * 1024 ** 3;
  /** Awaited before each operation. Reject to inject a fault. */
  beforeOperation: (operation: FileOperation, path: string) => Promise<void> = async () => {};

  getUri(path: string): string {
    return ROOT_URI + path;
  }

  /** Returns the content of a private or external file. */
  getBytesAtUri(uri: string): Uint8Array | undefined {
    return uri.startsWith(ROOT_URI)
      ? this.files.get(uri.slice(ROOT_URI.length))
      : this.externalFiles.get(uri);
  }

  async getFreeBytes(): Promise<number> {
    return this.capacityBytes - this.getUsedBytes();
  }

  async hasPath(path: string): Promise<boolean> {
    await this.beforeOperation('list', path);
    return this.findPaths(path).length > 0;
  }

  async listDirectory(path: string): Promise<string[]> {
    await this.beforeOperation('list', path);
    const childNames = this.findPaths(path).map((childPath) =>
      childPath.slice(path.length + 1).replace(/\/.*/, ''),
    );
    return [...new Set(childNames)];
  }

  async readFile(path: string): Promise<Uint8Array | null> {
    await this.beforeOperation('read', path);
    return this.files.get(path)?.slice() ?? null;
  }

  async replaceFile(path: string, bytes: Uint8Array): Promise<void> {
    await this.beforeOperation('write', path);
    this.storeFile(path, bytes.slice());
  }

  async openReader(path: string): Promise<FileReader> {
    const bytes = await this.readFile(path);
    if (!bytes) {
      throw new Error(`No file at path ${path}`);
    }
    let offset = 0;
    return {
      sizeBytes: bytes.length,
      readBytes: async (byteCount) => {
        await this.beforeOperation('read', path);
        offset += byteCount;
        return bytes.slice(offset - byteCount, offset);
      },
      close: async () => {},
    };
  }

  async openWriter(path: string): Promise<FileWriter> {
    let content = new Uint8Array();
    await this.replaceFile(path, content);
    return {
      writeBytes: async (bytes) => {
        await this.beforeOperation('write', path);
        const extendedContent = new Uint8Array(content.length + bytes.length);
        extendedContent.set(content);
        extendedContent.set(bytes, content.length);
        this.storeFile(path, extendedContent);
        content = extendedContent;
      },
      close: () => this.beforeOperation('sync', path),
    };
  }

  async copyFromUri(sourceUri: string, path: string): Promise<void> {
    await this.beforeOperation('copy', path);
    const bytes = this.getBytesAtUri(sourceUri);
    if (!bytes) {
      throw new Error(`No file at sourceUri ${sourceUri}`);
    }
    this.storeFile(path, bytes.slice());
  }

  async renamePath(sourcePath: string, destinationPath: string): Promise<void> {
    await this.beforeOperation('rename', sourcePath);
    const entries = [...this.files].filter(([path]) => isWithin(path, sourcePath));
    if (entries.length === 0) {
      throw new Error(`No file at sourcePath ${sourcePath}`);
    }
    if (this.findPaths(destinationPath).some((path) => path !== destinationPath)) {
      throw new Error(`The directory at destinationPath ${destinationPath} is not empty`);
    }
    for (const [path, bytes] of entries) {
      this.files.delete(path);
      this.files.set(destinationPath + path.slice(sourcePath.length), bytes);
    }
  }

  async deletePath(path: string): Promise<void> {
    await this.beforeOperation('delete', path);
    this.findPaths(path).forEach((filePath) => this.files.delete(filePath));
  }

  private findPaths(rootPath: string): string[] {
    return [...this.files.keys()].filter((path) => isWithin(path, rootPath));
  }

  private getUsedBytes(): number {
    return [...this.files.values()].reduce((sum, bytes) => sum + bytes.length, 0);
  }

  private storeFile(path: string, bytes: Uint8Array): void {
    const addedBytes = bytes.length - (this.files.get(path)?.length ?? 0);
    if (this.getUsedBytes() + addedBytes > this.capacityBytes) {
      throw new Error(`ENOSPC: no space left for path ${path}`);
    }
    this.files.set(path, bytes);
  }
}

function isWithin(path: string, rootPath: string): boolean {
  return path === rootPath || path.startsWith(`${rootPath}/`);
}
