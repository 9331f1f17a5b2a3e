import { base64 } from '@scure/base';

import type { FakePrivateFiles } from './fakePrivateFiles';
import type { MediaViewer } from '../../src/ports/mediaViewer';

/** The components draw nothing. The preview replaces them with browser elements. */
export class FakeMediaViewer implements MediaViewer {
  AssetImage: MediaViewer['AssetImage'] = () => null;
  VideoPlayer: MediaViewer['VideoPlayer'] = () => null;
  /** Stands for the other app: it resolves when the owner returns, and rejects when none exists. */
  showDocument: (bytes: Uint8Array, mimeType: string) => Promise<void> = async () => {};

  constructor(private readonly privateFiles: FakePrivateFiles) {}

  createDataUri(bytes: Uint8Array, mimeType: string): string {
    return `data:${mimeType};base64,${base64.encode(bytes)}`;
  }

  async openDocument(uri: string, mimeType: string): Promise<void> {
    const bytes = this.privateFiles.getBytesAtUri(uri);
    if (!bytes) {
      throw new Error(`No file at uri ${uri}`);
    }
    await this.showDocument(bytes, mimeType);
  }
}
