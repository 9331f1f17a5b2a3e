export interface TextSharing {
  /** Opens the system's share sheet, and rejects when it cannot be opened. */
  shareText(text: string): Promise<void>;
}
