import type { MediaKind } from './gallery';

export interface Thumbnailer {
  /** Resolves to a small JPEG. Rejects when the file at `uri` cannot be decoded. */
  createThumbnail(uri: string, kind: MediaKind): Promise<Uint8Array>;
}
