/** Unencrypted storage for slices. Both methods reject when the storage fails. */
export interface KeyValueStorage {
  /** Resolves to null when `key` was never written. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}
