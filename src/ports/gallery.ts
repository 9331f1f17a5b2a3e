import type { PickedDocument } from './documentPicker';
import type { Subscribe } from './subscription';

export type MediaKind = 'photo' | 'video';

export interface GalleryAsset {
  id: string;
  kind: MediaKind;
  name: string;
  durationMs: number | null;
}

/** A file that `ExternalFiles` can read. */
export interface SourceFile extends PickedDocument {
  durationMs: number | null;
  /** True for a plaintext copy that was made for the app, which the caller must delete. */
  isTemporaryCopy: boolean;
  /** True when the system hides location tags from the reader, so that only the original has them. */
  isLocationRedacted?: boolean;
}

/** The phone's photos and videos. All but `pickCopies` and `deleteCopies` need `media` access. */
export interface Gallery {
  /** Resolves to the `limit` newest assets, newest first. */
  listAssets(limit: number): Promise<GalleryAsset[]>;
  onChange: Subscribe<void>;
  /** Resolves to every file of the asset, in a stable order. An edited or Live Photo has several. */
  getAssetFiles(asset: GalleryAsset): Promise<SourceFile[]>;
  hasAsset(assetId: string): Promise<boolean>;
  /** Shows the system's confirmation, and rejects when the owner refuses it. */
  deleteAssets(assetIds: string[]): Promise<void>;
  /** Resolves to whether the owner has shared only some assets with the app. */
  isAccessLimited(): Promise<boolean>;
  /** Opens the system's list of the assets that are shared with the app. */
  extendAccess(): Promise<void>;
  /** Opens the system's photo picker. Resolves to an empty array when it is dismissed. */
  pickCopies(): Promise<SourceFile[]>;
  /** Deletes the temporary copies that an earlier process left. */
  deleteCopies(): Promise<void>;
}
