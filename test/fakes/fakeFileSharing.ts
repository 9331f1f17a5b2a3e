import type { FakePrivateFiles } from './fakePrivateFiles';
import type { FileSharing } from '../../src/ports/fileSharing';
import { createEmitter } from '../../src/utils/emitter';

export interface SharedFile {
  uri: string;
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export class FakeFileSharing implements FileSharing {
  readonly sharedFiles: SharedFile[] = [];
  shouldFail = false;
  private readonly shareEmitter = createEmitter<SharedFile>();

  readonly onFileShared = this.shareEmitter.subscribe;

  constructor(private readonly privateFiles: FakePrivateFiles) {}

  async shareFile(uri: string, mimeType: string): Promise<void> {
    const bytes = this.privateFiles.getBytesAtUri(uri);
    if (this.shouldFail || !bytes) {
      throw new Error(`Cannot share the file at uri ${uri}`);
    }
    const file = { uri, fileName: uri.slice(uri.lastIndexOf('/') + 1), mimeType, bytes };
    this.sharedFiles.push(file);
    this.shareEmitter.emit(file);
  }
}
