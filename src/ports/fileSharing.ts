export interface FileSharing {
  /**
   * Opens the system share sheet for the `file://` URI. Resolves when the sheet closes, also after
   * a cancellation. On Android the receiving app can read the file later than that.
   */
  shareFile(uri: string, mimeType: string): Promise<void>;
}

/** Exists where the share sheet is drawn inside the app, above the security overlay. */
export interface ShareSheetControl {
  /** Cancels the open share sheet, if there is one. Never throws. */
  dismissShareSheet(): void;
}
