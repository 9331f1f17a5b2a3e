import type { ComponentType } from 'react';

export interface AssetImageProps {
  assetId: string;
}

export interface VideoPlayerProps {
  uri: string;
  /** Playback pauses when this becomes false. */
  isVisible: boolean;
  onError: () => void;
}

/** Each component fills its parent. */
export interface MediaViewer {
  /** The preview of a gallery asset. It is never cached on disk. */
  AssetImage: ComponentType<AssetImageProps>;
  /** Starts playing when it mounts. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
  /** Encodes natively: Hermes would interpret a loop over every byte of a full-size photo. */
  createDataUri(bytes: Uint8Array, mimeType: string): string;
  /** Opens a private file in another app and resolves on return. Rejects when no app opens it. */
  openDocument(uri: string, mimeType: string): Promise<void>;
}
