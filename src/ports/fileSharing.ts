export interface FileSharing {
  /**
   * Opens the system share sheet for the `file://` URI. Resolves when the sheet closes, also after
   * a cancellation. On Android the receiving app can read the file later than that.
   */
  shareFile(uri: string, mimeType: string): Promise<void>;
}
