/** Small secrets, readable after the phone's first unlock. Names match `[A-Za-z0-9._-]+`. */
export interface Keystore {
  /** Resolves to null when the entry is absent or can no longer be decrypted. */
  getEntry(name: string): Promise<string | null>;
  /** Rejects unless `value` reads back after the write. */
  setEntry(name: string, value: string): Promise<void>;
  deleteEntry(name: string): Promise<void>;
}
