/** Adds an asset in two steps, so that the gallery never shows a partial file. */
export interface GalleryWriter {
  needsMediaPermission: boolean;
  /** Resolves to the `ExternalFiles` URI of an empty file that other apps cannot see. */
  createDraft(name: string, mimeType: string): Promise<string>;
  /**
   * Resolves to the URI of the asset's file, which differs from `draftUri` when the system copies
   * the draft. The system adds a suffix to `name` on a collision.
   */
  publishDraft(draftUri: string, name: string): Promise<string>;
  /** Deletes every draft, including those of earlier processes. Published assets stay. */
  deleteDrafts(): Promise<void>;
}
